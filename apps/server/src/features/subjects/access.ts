import type { Db } from '../../db/tables';
import { findGrants } from './repository/access';
import { findCurrentSubject, findSubject } from './repository/subjects';
import type { SubjectRow } from './tables';

/** What a subject link or a remembered match holds. */
export interface SubjectGrant {
  subjectId: string;
  accessEpoch: number;
}

/** Null for a subject that is hidden. */
export function grantFor({ id, accessEpoch, hidden }: SubjectRow): SubjectGrant | null {
  return hidden ? null : { subjectId: id, accessEpoch };
}

/** Null for a subject that is hidden or unknown. */
export async function grantAccess(db: Db, eventId: string, subjectId: string): Promise<SubjectGrant | null> {
  const subject = await findCurrentSubject(db, eventId, subjectId);
  return subject ? grantFor(subject) : null;
}

/** The subject that a grant now leads to. It follows merges, and ends for good with a split, hiding or erasing. */
export async function resolveAccess(db: Db, eventId: string, grant: SubjectGrant): Promise<string | null> {
  const subject = await findSubject(db, eventId, grant.subjectId);
  if (!subject || ![subject.accessEpoch, ...subject.earlierEpochs].includes(grant.accessEpoch)) return null;
  if (!subject.mergedInto) return subject.hidden ? null : subject.id;
  return resolveAccess(db, eventId, { subjectId: subject.mergedInto, accessEpoch: subject.mergedAtEpoch! });
}

/** Whether somebody has a link or a match that leads to one of these subjects. */
export async function isAnyHeld(db: Db, eventId: string, subjectIds: string[]): Promise<boolean> {
  for (const grant of await findGrants(db, eventId, subjectIds))
    if (await resolveAccess(db, eventId, grant)) return true;
  return false;
}
