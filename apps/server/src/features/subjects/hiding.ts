// Subjects that the server hides because they are probably a hidden person.
import { countFaces, likeness, type Look, lookOf, MAYBE_SAME_PERSON, similarSubjects } from '@gallery/vision';
import { type Draft, embedded } from './draft';
import { findGrants } from './repository/access';
import { findFacesWithoutLooks } from './repository/faces';
import {
  findMarkedSubjects,
  findSubject,
  type MarkedSubject,
  pairsNotKeptApart,
  type SubjectPair,
  updateSubject,
} from './repository/subjects';

/** The hidden person who this look probably is, though it falls short of joining them. */
export function hiddenLikeness(
  draft: Draft,
  marked: MarkedSubject[],
  look: Look,
  ruledOut: ReadonlySet<string>,
): string | null {
  const open = new Map(marked.filter(({ id, hidden }) => hidden && !ruledOut.has(id)).map((each) => [each.id, each]));
  const subjects = new Map([...open.keys()].map((id) => [id, draft.subjects.get(id) ?? []]));
  const [best] = similarSubjects({ ...draft, subjects }, [look], likeness, MAYBE_SAME_PERSON);
  return best ? (open.get(best.subjectId)!.hiddenWith ?? best.subjectId) : null;
}

export async function hiddenWith({ tx, eventId }: Draft, subjectId: string): Promise<string[]> {
  return (await findMarkedSubjects(tx, eventId)).filter((other) => other.hiddenWith === subjectId).map(({ id }) => id);
}

/** The lone faces and profiles that are probably this person, and that nobody has named or been given a link to. */
export async function hideStrays(draft: Draft, subjectId: string): Promise<void> {
  const { tx, eventId, subjects } = draft;
  const all = new Map(subjects);
  for (const face of embedded(draft, await findFacesWithoutLooks(tx, eventId))) {
    all.set(face.subjectId!, [...(all.get(face.subjectId!) ?? []), lookOf(face.embedding)]);
  }
  const pairs = similarSubjects({ ...draft, subjects: all }, all.get(subjectId) ?? [], likeness, MAYBE_SAME_PERSON)
    .filter((other) => other.subjectId !== subjectId && countFaces(subjects.get(other.subjectId) ?? []) <= 1)
    .map((other): SubjectPair => [subjectId, other.subjectId]);
  for (const [, id] of await pairsNotKeptApart(tx, pairs)) {
    const { name, curated, hidden } = (await findSubject(tx, eventId, id))!;
    if (name || curated || hidden || (await findGrants(tx, eventId, [id])).some(({ isMatch }) => !isMatch)) continue;
    await updateSubject(tx, id, { hidden: true, hiddenWith: subjectId });
  }
}

/** Shows a look-alike again once more photos tell them from the hidden person, or one shows the two together. */
export async function showLookAlikes(draft: Draft, changedIds: ReadonlySet<string>): Promise<void> {
  const { tx, eventId, subjects, calibration } = draft;
  for (const { id, hiddenWith: otherId } of await findMarkedSubjects(tx, eventId)) {
    const [own, other] = [subjects.get(id), subjects.get(otherId ?? '')];
    if (!changedIds.has(id) || !own || !other || countFaces(own) === 1) continue;
    const mayBeOne = (await pairsNotKeptApart(tx, [[id, otherId!]])).length > 0;
    if (mayBeOne && likeness(own, other, calibration) >= MAYBE_SAME_PERSON) continue;
    await updateSubject(tx, id, { hidden: false, hiddenWith: null });
  }
}
