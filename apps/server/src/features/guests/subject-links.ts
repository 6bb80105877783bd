import type { SubjectLink } from '@gallery/contract';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { newSlug } from '../events/service';
import { grantAccess, grantDuringMerge, resolveAccess, type SubjectGrant } from '../subjects/access';
import { deleteSubjectLinks, findSubjectLinks, keepSubjectLink } from './repository';

/** Never on a custom domain, which serves only the gallery's own link. */
const linkTo = ({ site }: Context, slug: string): SubjectLink => ({ url: `${site.url}/g/${slug}` });

async function linkFor(context: Context, eventId: string, grant: SubjectGrant): Promise<SubjectLink> {
  return linkTo(context, await keepSubjectLink(context.db, { slug: newSlug(), eventId, ...grant }));
}

export async function describeSubjectLink(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  for (const link of await findSubjectLinks(context.db, eventId, subjectId)) {
    if (!(await resolveAccess(context.db, eventId, link))) continue;
    // An earlier link outlives an undoing, and would then show one person's photos to the other.
    const grant = await grantDuringMerge(context.db, eventId, subjectId);
    return grant ? linkFor(context, eventId, grant) : linkTo(context, link.slug);
  }
  return { url: null };
}

export async function ensureSubjectLink(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  const grant = await grantAccess(context.db, eventId, subjectId);
  if (!grant) throw new HttpError(409, 'no_link', 'A subject who is hidden or erased cannot have a link.');
  const existing = await describeSubjectLink(context, eventId, grant.subjectId);
  return existing.url ? existing : linkFor(context, eventId, grant);
}

/** Links follow a merge, so several may lead to one subject's photos. All of them end. */
export async function revokeSubjectLinks({ db }: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  const links = await findSubjectLinks(db, eventId, subjectId);
  await deleteSubjectLinks(
    db,
    links.map((link) => link.slug),
  );
  return { url: null };
}
