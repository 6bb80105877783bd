import type { EditParams } from '@gallery/contract';
import type { Generated } from 'kysely';
import type { Json } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    presets: { id: Generated<string>; ownerId: string; name: string; params: Json<EditParams> };
  }
}
