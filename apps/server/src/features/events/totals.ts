import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/tables';
import { addUpEvent, type EventSummary, type EventTotals } from './repository';

// A studio's years of events hold a million photos, and only today's event changes. Each change has a new version.
const known = new LRUCache<string, { version: number; totals: EventTotals }>({ max: 50_000 });

export async function totalsOf(db: Db, { id, version }: EventSummary): Promise<EventTotals> {
  if (version === null) return { photoCount: 0, originalBytes: 0 };
  const last = known.get(id);
  if (last?.version === version) return last.totals;
  const totals = await addUpEvent(db, id);
  known.set(id, { version, totals });
  return totals;
}
