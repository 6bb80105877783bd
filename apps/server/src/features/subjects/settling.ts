// Applies what the whole event shows, such as the same clothes in the next frame, which no single photo could.
import { joined, lookOf } from '@gallery/vision';
import { isAnyHeld } from './access';
import { joinSubjects } from './consolidation';
import { correct } from './corrections';
import { type Draft, embedded, learnFaces, startSubject } from './draft';
import { asErased, erasedPeople, recallErased } from './erased';
import { readEvidence } from './event-faces';
import type { FaceContext } from './face-index';
import { hiddenLikeness } from './hiding';
import { ERASED, findFaces, findRejections, idsOf, listFaces, updateFaces } from './repository/faces';
import { findCurrentSubject, findMarkedSubjects } from './repository/subjects';
import type { SubjectRow } from './tables';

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

async function isClaimed({ tx, eventId }: Draft, { id, name, curated }: SubjectRow): Promise<boolean> {
  return name !== null || curated || isAnyHeld(tx, eventId, [id]);
}

/** Two galleries that are each somebody's already are left to "Same person?": a mistake would show each the other's. */
async function merge(draft: Draft, pair: [string, string]): Promise<void> {
  const [a, b] = [
    await findCurrentSubject(draft.tx, draft.eventId, pair[0]),
    await findCurrentSubject(draft.tx, draft.eventId, pair[1]),
  ];
  if (!a || !b || a.id === b.id || ((await isClaimed(draft, a)) && (await isClaimed(draft, b)))) return;
  await joinSubjects(draft, [[a.id, b.id]], { inferred: true });
}

/** Somebody who was seen only turned away. Together their faces may show them to be a hidden or erased person. */
async function start(context: FaceContext, draft: Draft, faceIds: string[]): Promise<void> {
  const { tx, eventId, revision } = draft;
  const faces = embedded(draft, await findFaces(tx, 'id', faceIds));
  if (faces.length === 0 || faces.some(({ subjectId }) => subjectId)) return;
  const look = faces.map(({ embedding }) => lookOf(embedding)).reduce(joined);
  const erased = await erasedPeople(context, tx, eventId, draft.erasures);
  if (asErased(draft, erased, look)) return updateFaces(tx, idsOf(faces), { ...ERASED, revision });

  const ruledOut = new Set((await findRejections(tx, faceIds)).map(({ subjectId }) => subjectId));
  const hiddenWith = hiddenLikeness(draft, await findMarkedSubjects(tx, eventId), look, ruledOut);
  const subjectId = await startSubject(draft, { hidden: hiddenWith !== null, hiddenWith });
  await updateFaces(tx, idsOf(faces), { subjectId, inferred: true, revision });
  await learnFaces(draft, subjectId, faces);
}

/** It is worked out on a copy, outside the lock, so each change is checked again as it is made. */
export async function settleNow(context: FaceContext, eventId: string, signal?: AbortSignal): Promise<void> {
  await recallErased(context, eventId);
  const evidence = await readEvidence(context, eventId);
  if (evidence.faces.length === 0) return;
  const { merges, joins, starts } = await context.vision.run('settleFaces', evidence, 'bulk', signal);
  const changes = [
    ...merges.map((pair) => (draft: Draft) => merge(draft, pair)),
    ...joins.map((each) => (draft: Draft) => join(draft, each)),
    ...starts.map((faceIds) => (draft: Draft) => start(context, draft, faceIds)),
  ];
  while (changes.length > 0) {
    const step = changes.splice(0, CHANGES_A_STEP);
    await correct(context, eventId, async (draft) => {
      for (const change of step) await change(draft);
    });
  }
}
