import type { Generated, Selectable } from 'kysely';
import type { OptionalJson } from '../../db/tables';
import type { SubjectGrant } from '../subjects/access';

export interface ClientLinksTable {
  id: Generated<string>;
  eventId: string;
  slug: string;
  name: string;
  /** Null for the whole event. */
  grants: OptionalJson<SubjectGrant[] | null>;
  fullSize: Generated<boolean>;
  pickLimit: number | null;
  version: Generated<number>;
  sentAt: Date | null;
  /** Sent, and the photographer has not looked yet. */
  unseen: Generated<boolean>;
  bookId: string | null;
  createdAt: Generated<Date>;
}
export type ClientLinkRow = Selectable<ClientLinksTable>;

declare module '../../db/tables' {
  interface Tables {
    /** One Find Me search. It holds nothing of the selfie, and nothing about the guest. */
    guestMatches: {
      id: Generated<string>;
      eventId: string;
      clusterId: string | null;
      accessEpoch: Generated<number>;
      createdAt: Generated<Date>;
    };
    subjectLinks: { slug: string; eventId: string; subjectId: string; accessEpoch: number };
    clientLinks: ClientLinksTable;
    /** Stored copies that can be made again. A key that ends in a slash is a whole folder of them. */
    guestCopies: { key: string; eventId: string; bytes: number; madeAt: Generated<Date> };
  }
}
