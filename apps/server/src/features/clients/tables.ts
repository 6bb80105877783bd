import type { Generated } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    /** A photo may have a note without being picked. */
    clientPicks: { linkId: string; photoId: string; picked: Generated<boolean>; note: Generated<string> };
  }
}
