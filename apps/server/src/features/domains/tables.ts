import type { DomainState } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';

interface DomainsTable {
  eventId: string;
  hostname: string;
  state: Generated<Exclude<DomainState, 'none'>>;
  checkUntil: Date;
  checkedAt: Date | null;
  problem: string | null;
}

export type DomainRow = Selectable<DomainsTable>;

declare module '../../db/tables' {
  interface Tables {
    domains: DomainsTable;
  }
}
