import type { PickedImage } from '@/services/pick-image';

export interface SelfieCameraProps {
  /** Null when the guest backs out. */
  onShot(selfie: PickedImage | null): void;
  onFailure(error: unknown): void;
}
