// Applies what the whole event shows, such as the same clothes in the next frame, which no single photo could.
import { settleEvent } from '@gallery/vision';
import { joinSubjects } from './consolidation';
import { correct } from './corrections';
import { type Draft, embedded, learnFaces } from './draft';
import { readEventFaces } from './event-faces';
import { type FaceContext, readIndex } from './face-index';
import { findFaces, findRejections, listFaces, updateFaces } from './repository/faces';
import { findCurrentSubject } from './repository/subjects';

/** So many changes to a transaction, so that a live shot does not wait long for the event's lock. */
const CHANGES_A_STEP = 20;

async function join(draft: Draft, { faceId, subjectId }: { faceId: string; subjectId: string }): Promise<void> {
  const { tx, eventId, revision } = draft;
  const [face] = embedded(draft, await findFaces(tx, 'id', [faceId]));
  const subject = await findCurrentSubject(tx, eventId, subjectId);
  if (!face || face.subjectId || !subject) return;
  const ruledOut = [...(await findRejections(tx, [faceId])), ...(await listFaces(tx, 'photoId', [face.photoId]))];
  if (ruledOut.some((other) => other.subjectId === subject.id)) return;
  await updateFaces(tx, [faceId], { subjectId: subject.id, inferred: true, revision });
  await learnFaces(draft, subject.id, [face]);
}

async function merge(draft: Draft, pair: [string, string]): Promise<void> {
  const [a, b] = [
    await findCurrentSubject(draft.tx, draft.eventId, pair[0]),
    await findCurrentSubject(draft.tx, draft.eventId, pair[1]),
  ];
  if (a && b && a.id !== b.id) await joinSubjects(draft, [[a.id, b.id]], { inferred: true });
}

/** It is worked out on a copy, outside the lock, so each change is checked again as it is made. */
export async function settleNow(context: FaceContext, eventId: string): Promise<void> {
  const index = await readIndex(context, eventId);
  if (index.subjects.size === 0) return;
  const { merges, joins } = settleEvent(index, await readEventFaces(context, eventId));
  const changes = [
    ...merges.map((pair) => (draft: Draft) => merge(draft, pair)),
    ...joins.map((each) => (draft: Draft) => join(draft, each)),
  ];
  while (changes.length > 0) {
    const step = changes.splice(0, CHANGES_A_STEP);
    await correct(context, eventId, async (draft) => {
      for (const change of step) await change(draft);
    });
  }
}
