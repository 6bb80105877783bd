import type { PersonalGallery } from '@gallery/contract';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { digest } from '../branding/mark';
import { resolveAccess } from '../subjects/access';
import type { Gallery } from './gallery';
import { fileLink, linksEdition, toGuestPhotos } from './links';
import { findMatch } from './repository';
import { listInTimeOrder, type Scope } from './visible-photos';

export function offersFindMe({ kind, event }: Gallery): boolean {
  return kind === 'shared' && event.faceMatching && event.guestsSee !== 'link';
}

export function requireSharedLink({ kind }: Gallery): void {
  if (kind !== 'shared') throw new Refusal('forbidden', 'personal_link', 'This link shows its own photos only.');
}

/** A subject's link is held to its own subject, whatever match is named. */
export async function personalScope({ db }: Context, gallery: Gallery, matchId: string | undefined): Promise<Scope> {
  if (gallery.kind === 'subject') return gallery;
  const grant = matchId && offersFindMe(gallery) && (await findMatch(db, gallery.event.id, matchId));
  const subjectId = grant && (await resolveAccess(db, gallery.event.id, grant));
  if (!subjectId) throw new Refusal('ended', 'match_ended', 'This match has ended.');
  return { ...gallery, subjectIds: [subjectId] };
}

export async function listPersonal(
  context: Context,
  gallery: Gallery,
  { matchId, revision: known }: { matchId?: string; revision?: string },
): Promise<PersonalGallery> {
  const photos = await listInTimeOrder(context.db, await personalScope(context, gallery, matchId));
  const revision = digest(linksEdition(gallery), photos);
  return {
    revision,
    photos: revision === known ? null : toGuestPhotos(context, gallery, photos, matchId),
    archiveUrl: gallery.downloads === 'off' ? null : fileLink(context, gallery, 'archive', matchId ? { matchId } : {}),
  };
}
