import type { PhotoFace, Subject, SubjectDetails } from '@gallery/contract';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import type { Signer } from '../../signer';
import { subjectLabel } from './label';
import { type ShownFace, showFaces } from './repository/faces';
import {
  findCurrentSubject,
  findMergedParts,
  findSubject,
  type SubjectSummary,
  summariseSubjects,
} from './repository/subjects';

export const CROP_LINK_SECONDS = 24 * 3600;

export const cropUrl = (signer: Signer, faceId: string, query: { framing?: 'body' } = {}): string =>
  signer.signUrl(`/faces/${faceId}/crop`, query, CROP_LINK_SECONDS);

export function subjectView(signer: Signer, { coverFaceId, model, ...subject }: SubjectSummary): Subject {
  return {
    ...subject,
    label: subjectLabel(subject),
    coverUrl: coverFaceId && cropUrl(signer, coverFaceId),
    embeddingRef: model ?? '',
  };
}

export function faceView(signer: Signer, face: ShownFace): PhotoFace {
  const { id, photoId, box, confirmed, subjectId, name, number, hidden } = face;
  return {
    id,
    photoId,
    box,
    confirmed,
    cropUrl: box && cropUrl(signer, id),
    subject: subjectId ? { id: subjectId, label: subjectLabel({ name, number: number! }), hidden: hidden! } : null,
  };
}

export async function showSubject(
  { db, signer }: Pick<Context, 'db' | 'signer'>,
  eventId: string,
  subjectId: string,
): Promise<SubjectDetails> {
  const subject = await findCurrentSubject(db, eventId, subjectId);
  const [summary] = subject ? await summariseSubjects(db, eventId, subject.id) : [];
  if (!summary) throw notFound('The subject');
  const faces = (await showFaces(db, 'subjectId', [summary.id])).filter(({ deleted }) => !deleted);
  const [, ...parts] = (await findMergedParts(db, summary.id)) ?? [];
  const lastMerged: SubjectDetails['lastMerged'] = [];
  for (const { id, name } of parts) {
    lastMerged.push({ id, label: subjectLabel({ ...(await findSubject(db, eventId, id))!, name }) });
  }
  return { ...subjectView(signer, summary), lastMerged, faces: faces.map((face) => faceView(signer, face)) };
}
