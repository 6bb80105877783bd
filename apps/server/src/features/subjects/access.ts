import type { Db } from '../../db/tables';
import { findCurrentSubject, findMergedParts, findSubject } from './repository/subjects';

/** What a subject link or a remembered match holds. */
export interface SubjectGrant {
  subjectId: string;
  accessEpoch: number;
}

/** A device may still hold the id of a subject that has since been merged into another. */
export async function currentSubjectId(db: Db, eventId: string, subjectId: string): Promise<string> {
  return (await findCurrentSubject(db, eventId, subjectId))?.id ?? subjectId;
}

/** Null for a subject that is hidden or unknown. */
export async function grantAccess(db: Db, eventId: string, subjectId: string): Promise<SubjectGrant | null> {
  const subject = await findCurrentSubject(db, eventId, subjectId);
  return subject && !subject.hidden ? { subjectId: subject.id, accessEpoch: subject.accessEpoch } : null;
}

/** Null unless the subject's latest merge can still be undone, which would end this grant and no earlier one. */
export async function grantDuringMerge(db: Db, eventId: string, subjectId: string): Promise<SubjectGrant | null> {
  const grant = await grantAccess(db, eventId, subjectId);
  return grant && (await findMergedParts(db, grant.subjectId)) && grant;
}

/** The subject that a grant now leads to. It follows merges, and ends for good with a split, hiding or erasing. */
export async function resolveAccess(db: Db, eventId: string, grant: SubjectGrant): Promise<string | null> {
  const subject = await findSubject(db, eventId, grant.subjectId);
  if (!subject || ![subject.accessEpoch, ...subject.earlierEpochs].includes(grant.accessEpoch)) return null;
  if (!subject.mergedInto) return subject.hidden ? null : subject.id;
  return resolveAccess(db, eventId, { subjectId: subject.mergedInto, accessEpoch: subject.mergedAtEpoch! });
}
