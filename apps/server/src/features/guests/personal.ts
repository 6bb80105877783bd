import type { GuestPhoto, PersonalGallery } from '@gallery/contract';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { digest } from '../branding/mark';
import { resolveAccess } from '../subjects/access';
import { matchSelfie } from '../subjects/selfie';
import { requireWholeGallery } from './browse';
import type { Gallery } from './gallery';
import { fileLink, linksEdition, toGuestPhotos } from './links';
import { deleteMatch, findMatch, insertMatch } from './repository';
import { listInTimeOrder } from './visible-photos';

const REFUSALS = {
  'no-face': ['unusable', 'no_face', 'No face was found in that picture. Face the camera, in good light.'],
  'several-faces': ['unusable', 'several_faces', 'That picture shows more than one person. Take a selfie on your own.'],
  unreadable: ['unusable', 'unreadable', 'That file cannot be read as a photo. Choose another, or take a selfie.'],
  'matching-off': ['forbidden', 'matching_off', 'Find Me is switched off for this gallery.'],
} as const;

function refusal(outcome: keyof typeof REFUSALS): Refusal {
  const [kind, code, message] = REFUSALS[outcome];
  return new Refusal(kind, code, message);
}

export function requireFindMe(gallery: Gallery): void {
  requireWholeGallery(gallery);
  if (!gallery.event.faceMatching) throw refusal('matching-off');
}

export async function findMe(
  context: Context,
  gallery: Gallery,
  selfie: Buffer,
): Promise<{ photos: GuestPhoto[]; matchId: string | null }> {
  const { db } = context;
  const eventId = gallery.event.id;
  const result = await matchSelfie(context, eventId, selfie);
  if (result.outcome !== 'match' && result.outcome !== 'no-match') throw refusal(result.outcome);
  const grant = result.outcome === 'match' ? result.grant : null;
  const subjectId = grant && (await resolveAccess(db, eventId, grant));
  const photos = subjectId ? await listInTimeOrder(db, { ...gallery, subjectId }) : [];
  // Someone who is only in photos that guests cannot see must look like someone who was never there.
  const found = photos.length > 0;
  const matchId = await insertMatch(db, eventId, found ? grant : null);
  return { photos: toGuestPhotos(context, gallery, photos), matchId: found ? matchId : null };
}

/** A subject's link is held to its own subject, whatever match is named. */
export async function personalScope(
  { db }: Context,
  gallery: Gallery,
  matchId: string | undefined,
): Promise<Gallery & { subjectId: string }> {
  if (gallery.subjectId) return { ...gallery, subjectId: gallery.subjectId };
  const grant = matchId && (await findMatch(db, gallery.event.id, matchId));
  const subjectId = grant && (await resolveAccess(db, gallery.event.id, grant));
  if (!subjectId) throw new Refusal('ended', 'match_ended', 'This match has ended. Take a new selfie.');
  return { ...gallery, subjectId };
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
    photos: revision === known ? null : toGuestPhotos(context, gallery, photos),
    archiveUrl: fileLink(context, gallery, 'archive', matchId ? { matchId } : {}),
  };
}

export function forgetMatch({ db }: Context, gallery: Gallery, matchId: string): Promise<void> {
  requireWholeGallery(gallery);
  return deleteMatch(db, gallery.event.id, matchId);
}
