import type { SubjectLink } from '@gallery/contract';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { newSlug } from '../events/service';
import { grantAccess, resolveAccess } from '../subjects/access';
import { deleteSubjectLinks, findSubjectLinks, insertSubjectLink } from './repository';

/** Never on a custom domain, which serves only the gallery's own link. */
export async function describeSubjectLink(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  for (const link of await findSubjectLinks(context.db, eventId, subjectId)) {
    const works = await resolveAccess(context.db, eventId, link);
    if (works) return { url: `${context.site.url}/g/${link.slug}` };
  }
  return { url: null };
}

export async function ensureSubjectLink(context: Context, eventId: string, subjectId: string): Promise<SubjectLink> {
  const existing = await describeSubjectLink(context, eventId, subjectId);
  if (existing.url) return existing;
  const grant = await grantAccess(context.db, eventId, subjectId);
  if (!grant) throw new HttpError(409, 'no_link', 'A subject who is hidden or erased cannot have a link.');
  await insertSubjectLink(context.db, { slug: newSlug(), eventId, ...grant });
  return describeSubjectLink(context, eventId, grant.subjectId);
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
