import type { Generated } from 'kysely';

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
  }
}
