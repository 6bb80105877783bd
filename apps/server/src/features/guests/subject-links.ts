import type { SubjectLink } from '@gallery/contract';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { Refusal } from '../../errors';
import { inEvent } from '../events/repository';
import { newSlug } from '../events/slug';
import { grantFor, resolveAccess } from '../subjects/access';
import { findCurrentSubject, findMergedParts } from '../subjects/repository/subjects';
import type { SubjectRow } from '../subjects/tables';
import { deleteSubjectLinks, findSubjectLinks, keepSubjectLink } from './repository';

/** Under the event's lock, so that no merge or undoing changes midway whose link it is. */
async function withSubject(
  { db, site }: Context,
  eventId: string,
  subjectId: string,
  slugOf: (tx: Tx, subject: SubjectRow) => Promise<string | null>,
): Promise<SubjectLink> {
  const slug = await inEvent(db, eventId, async (tx) => {
    // A device may still hold the id of a subject that has since been merged into another.
    const subject = await findCurrentSubject(tx, eventId, subjectId);
    return subject ? slugOf(tx, subject) : null;
  });
  // Never on a custom domain, which serves only the gallery's own link.
  return { url: slug && `${site.url}/g/${slug}` };
}

/** The link of the subject's present epoch, made if there is none. A hidden subject gets none. */
async function presentSlug(tx: Tx, subject: SubjectRow): Promise<string | null> {
  const grant = grantFor(subject);
  return grant && keepSubjectLink(tx, { slug: newSlug(), eventId: subject.eventId, ...grant });
}

async function slugToOffer(tx: Tx, subject: SubjectRow): Promise<string | null> {
  for (const link of await findSubjectLinks(tx, subject.eventId, subject.id)) {
    if (!(await resolveAccess(tx, subject.eventId, link))) continue;
    // An earlier link outlives the undoing of a merge, and would then show one person's photos to the other.
    return (await findMergedParts(tx, subject.id)) ? presentSlug(tx, subject) : link.slug;
  }
  return null;
}

export function describeSubjectLink(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  return withSubject(context, eventId, subjectId, slugToOffer);
}

export async function ensureSubjectLink(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  const link = await withSubject(
    context,
    eventId,
    subjectId,
    async (tx, subject) => (await slugToOffer(tx, subject)) ?? presentSlug(tx, subject),
  );
  if (!link.url) throw new Refusal('conflict', 'no_link', 'A subject who is hidden or erased cannot have a link.');
  return link;
}

/** Links follow a merge, so several may lead to one subject's photos. All of them end. */
export function revokeSubjectLinks(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  return withSubject(context, eventId, subjectId, async (tx, { id }) => {
    const slugs = (await findSubjectLinks(tx, eventId, id)).map(({ slug }) => slug);
    await deleteSubjectLinks(tx, slugs);
    return null;
  });
}
