import type { FindMeResult } from '@gallery/contract';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { digest } from '../branding/mark';
import { latestVersion } from '../photos/repository';
import { resolveAccess, type SubjectGrant } from '../subjects/access';
import { decodeVector, encodeVector } from '../subjects/codec';
import { faceRevision, matchEmbedding, readSelfie } from '../subjects/selfie';
import type { Gallery } from './gallery';
import { reopenGallery } from './guard';
import { toGuestPhotos } from './links';
import type { Reading } from './long-poll';
import { offersFindMe, requireSharedLink } from './personal';
import { insertMatch } from './repository';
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
  requireSharedLink(gallery);
  if (!offersFindMe(gallery)) throw refusal('matching-off');
}

const TICKET = 'keep-looking';
const TICKET_SECONDS = 2 * 24 * 3600;

/** Only the guest's device holds it, and only this server can read it. */
interface Ticket {
  slug: string;
  model: string;
  embedding: string;
}

/** Someone who is only in photos that guests cannot see must look like someone who was never there. */
async function remember(context: Context, gallery: Gallery, grant: SubjectGrant | null): Promise<FindMeResult | null> {
  const { db } = context;
  const subjectId = grant && (await resolveAccess(db, gallery.event.id, grant));
  const photos = subjectId ? await listInTimeOrder(db, { ...gallery, subjectIds: [subjectId] }) : [];
  if (photos.length === 0) return null;
  const matchId = await insertMatch(db, gallery.event.id, grant);
  return { photos: toGuestPhotos(context, gallery, photos, matchId), matchId };
}

export async function findMe(
  context: Context,
  asked: Gallery,
  selfie: Buffer,
  left: AbortSignal,
): Promise<FindMeResult> {
  const eventId = asked.event.id;
  const reading = await readSelfie(context, eventId, selfie, left);
  if (reading.outcome !== 'face') throw refusal(reading.outcome);
  const gallery = await reopenGallery(context, asked);
  requireFindMe(gallery);
  const found = await remember(
    context,
    gallery,
    await matchEmbedding(context, eventId, reading.embedding, { earlier: reading.earlier }),
  );
  if (found) return found;

  await insertMatch(context.db, eventId, null);
  const embedding = Buffer.from(encodeVector(reading.embedding)).toString('base64url');
  const ticket: Ticket = { slug: gallery.slug, model: reading.model, embedding };
  return { photos: [], matchId: null, ticket: await context.signer.seal(TICKET, ticket, TICKET_SECONDS) };
}

/** Opens no picture, stores nothing until there is a match, and compares nothing while the event is as it was seen. */
export async function lookAgain(
  context: Context,
  asked: Gallery,
  { ticket: sealed, seen: before }: { ticket: string; seen?: string },
): Promise<Reading<FindMeResult & { seen: string }>> {
  const { db, signer, embedder } = context;
  const gallery = await reopenGallery(context, asked);
  const ticket = await signer.unseal<Ticket>(TICKET, sealed);
  if (ticket?.slug !== gallery.slug || ticket.model !== embedder.version || !offersFindMe(gallery)) {
    throw new Refusal('ended', 'ticket_ended', 'The search has ended.');
  }
  const { id } = gallery.event;
  const seen = digest(ticket.embedding, await faceRevision(db, id), await latestVersion(db, id), gallery.finishedOnly);
  const nothing = { photos: [], matchId: null };
  if (seen === before) return { answer: { ...nothing, seen }, matters: false };
  const embedding = decodeVector(Buffer.from(ticket.embedding, 'base64url'));
  const found = await remember(context, gallery, await matchEmbedding(context, id, embedding, { standing: true }));
  return { answer: { ...(found ?? nothing), seen }, matters: true };
}
