import type { Subject } from '@gallery/contract';

export interface Covered {
  id: string;
  subject: Subject;
  picks: number;
}

const groupOf = ({ name, inBackground }: Subject): number => (name ? 0 : inBackground ? 2 : 1);

/** Everyone who is not hidden: named people first and passers-by last, and within each the fewest picks first. */
export function coverageOf(subjects: Iterable<Subject>, pickIds: string[]): Covered[] {
  const picked = new Set(pickIds);
  return [...subjects]
    .filter(({ hidden }) => !hidden)
    .map((subject) => ({ id: subject.id, subject, picks: subject.photoIds.filter((id) => picked.has(id)).length }))
    .sort(
      (a, b) =>
        groupOf(a.subject) - groupOf(b.subject) ||
        a.picks - b.picks ||
        b.subject.keptCount - a.subject.keptCount ||
        a.subject.number - b.subject.number,
    );
}
