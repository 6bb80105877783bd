import type { Photo } from '@gallery/contract';
import type { Context } from '../../context';
import type { PhotoRow } from '../photos/tables';
import { photoView } from '../photos/view';
import type { Sender } from './announce';
import { hashesSentWith } from './repository';

const NO_PICTURES = {
  thumbUrl: null,
  previewUrl: null,
  storageKey: '',
  candidates: [],
  currentEditId: null,
  editError: null,
};

/** What is left of another sender's photo, whose very bytes a key has offered: that they are held, or on their way. */
function blank({ id, eventId, uploadState }: Photo): Photo {
  return {
    id,
    eventId,
    uploadState,
    ...NO_PICTURES,
    version: 0,
    cameraFileName: '',
    capturedAt: new Date(0).toISOString(),
    width: 0,
    height: 0,
    uploadAttempts: 0,
    files: [],
    shown: null,
    stage: 'announced',
    analysis: 'pending',
    cameraId: null,
    camera: null,
    shooter: null,
    rating: null,
    label: null,
    analysisError: null,
    scores: null,
    cullState: 'pending',
    cullReason: null,
    cullScore: 0,
    userOverride: false,
    burstId: null,
    hidden: false,
    deleted: false,
    mergedInto: null,
  };
}

/** A key sees the state of its own photos, and nothing else. */
export async function senderViews(
  { db, signer }: Pick<Context, 'db' | 'signer'>,
  sender: Sender,
  rows: PhotoRow[],
): Promise<Photo[]> {
  const photos = rows.map((row) => photoView(signer, row));
  if (!sender) return photos;
  const own = await hashesSentWith(
    db,
    sender.id,
    rows.map(({ id }) => id),
  );
  return photos.map((photo) => {
    const files = photo.files.filter(({ sha256 }) => own.has(sha256));
    return files.length > 0 || photo.mergedInto ? { ...photo, ...NO_PICTURES, files } : blank(photo);
  });
}
