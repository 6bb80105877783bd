import type { BrandingForm } from '@gallery/contract';
import type { Json } from '../../db/tables';

export interface StoredPicture {
  key: string;
  width: number;
  height: number;
}

export interface BrandSettings extends BrandingForm {
  watermark: StoredPicture | null;
  banner: StoredPicture | null;
}

declare module '../../db/tables' {
  interface Tables {
    brandings: { eventId: string; settings: Json<BrandSettings> };
  }
}
