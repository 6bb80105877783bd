import { countFaces, type Ranked, type Roster } from '@gallery/vision';
import type { MarkedSubject } from './repository/subjects';

/** A stray must be this much likelier than the subject that it left, to count as somebody else. */
export const STRAY_LEAD = 0.1;

/**
 * "Not this person" may have been a slip, and the lone face then resembles its own person as much as their subject does.
 * These are the strays among `ranked` that yield to the subject they were taken from, which is ranked too.
 */
export function yieldingStrays({ subjects }: Roster, marked: MarkedSubject[], ranked: Ranked[]): string[] {
  const similarityOf = (id: string | null): number | undefined =>
    ranked.find(({ subjectId }) => subjectId === id)?.similarity;
  return marked
    .filter(({ id, takenFrom, hidden }) => {
      const [own, former] = [similarityOf(id), similarityOf(takenFrom)];
      if (hidden || own === undefined || former === undefined) return false;
      return countFaces(subjects.get(id) ?? []) === 1 && own - former < STRAY_LEAD;
    })
    .map(({ id }) => id);
}
