import type { SubjectLink } from '@gallery/contract';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { HttpError } from '../../errors';
import { inEvent } from '../events/repository';
import { newSlug } from '../events/service';
import { currentSubjectId, grantAccess, grantDuringMerge, resolveAccess } from '../subjects/access';
import { deleteSubjectLinks, findSubjectLinks, keepSubjectLink } from './repository';

/** Under the event's lock, so that no merge or undoing changes midway whose link it is. */
async function withSubject(
  { db, site }: Context,
  eventId: string,
  subjectId: string,
  slugOf: (tx: Tx, currentId: string) => Promise<string | null>,
): Promise<SubjectLink> {
  const slug = await inEvent(db, eventId, async (tx) => slugOf(tx, await currentSubjectId(tx, eventId, subjectId)));
  // Never on a custom domain, which serves only the gallery's own link.
  return { url: slug && `${site.url}/g/${slug}` };
}

async function slugToOffer(tx: Tx, eventId: string, subjectId: string): Promise<string | null> {
  for (const link of await findSubjectLinks(tx, eventId, subjectId)) {
    if (!(await resolveAccess(tx, eventId, link))) continue;
    // An earlier link outlives an undoing, and would then show one person's photos to the other.
    const grant = await grantDuringMerge(tx, eventId, subjectId);
    return grant ? keepSubjectLink(tx, { slug: newSlug(), eventId, ...grant }) : link.slug;
  }
  return null;
}

export function describeSubjectLink(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  return withSubject(context, eventId, subjectId, (tx, id) => slugToOffer(tx, eventId, id));
}

export function ensureSubjectLink(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  return withSubject(context, eventId, subjectId, async (tx, id) => {
    const grant = await grantAccess(tx, eventId, id);
    if (!grant) throw new HttpError(409, 'no_link', 'A subject who is hidden or erased cannot have a link.');
    return (await slugToOffer(tx, eventId, id)) ?? keepSubjectLink(tx, { slug: newSlug(), eventId, ...grant });
  });
}

/** Links follow a merge, so several may lead to one subject's photos. All of them end. */
export function revokeSubjectLinks(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  return withSubject(context, eventId, subjectId, async (tx, id) => {
    const slugs = (await findSubjectLinks(tx, eventId, id)).map(({ slug }) => slug);
    await deleteSubjectLinks(tx, slugs);
    return null;
  });
}
