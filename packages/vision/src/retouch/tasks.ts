import type { EditParams, IdleStep } from '@gallery/contract';
import { PREVIEW_EDGE } from '@gallery/contract/rules';
import { LRUCache } from 'lru-cache';
import { encodeDelivery, encodePreview, encodeThumbnail } from '../image/encode';
import { decodeImage, openImage, toSharp } from '../image/open';
import type { ImageSource } from '../image/source';
import { reduceImage } from './crop';
import type { Size } from './plane';
import { retouch } from './retouch';
import { needsStudy, STUDY_EDGE, studyScene, type Study } from './study';

const FULL_SIZE_PREVIEW = { quality: 88, optimiseCoding: false };
const OPEN_PHOTOS = 3;
const OPEN_FOR_MS = 10 * 60_000;

export interface RenderedEdit {
  full: Uint8Array;
  preview: Uint8Array;
  thumb: Uint8Array;
  idle: IdleStep[];
}

export async function renderEdit({
  source,
  params,
}: {
  source: ImageSource;
  params: EditParams;
}): Promise<RenderedEdit> {
  const original = await openImage(source);
  const study = async (): Promise<Study> =>
    studyScene({ reduced: await original.decode({ maxEdge: STUDY_EDGE }) }, params);
  // The full size decodes on another thread while the small copy is studied.
  const [image, studied] = await Promise.all([original.decode(), needsStudy(params) ? study() : undefined]);
  const idle = await retouch(image, params, studied);
  const reducing = reduceImage(image, PREVIEW_EDGE);
  const [full, preview, thumb] = await Promise.all([
    encodeDelivery(image, { credits: original.metadata.credits, marks: original.metadata.marks }),
    reducing.then(encodePreview),
    reducing.then(encodeThumbnail),
  ]);
  return { full, preview, thumb, idle };
}

/** The photos that this thread has open in somebody's editor. */
const openPhotos = new LRUCache<string, Study>({
  max: OPEN_PHOTOS,
  ttl: OPEN_FOR_MS,
  ttlAutopurge: true,
  updateAgeOnGet: true,
});

export interface PreviewRequest {
  /** Names the original's bytes. */
  key: string;
  params: EditParams;
  source?: ImageSource;
  fullSize?: boolean;
}

/** Null when this thread needs the original and no `source` was given: ask again with one. */
export async function previewEdit({
  key,
  params,
  source,
  fullSize,
}: PreviewRequest): Promise<(Pick<RenderedEdit, 'preview' | 'idle'> & Size) | null> {
  let study = openPhotos.get(key);
  if ((!study || fullSize) && source === undefined) return null;
  study ??= { reduced: await decodeImage(source!, { maxEdge: STUDY_EDGE }) };
  openPhotos.set(key, study);
  const image = fullSize ? await decodeImage(source!) : { ...study.reduced, data: new Uint8Array(study.reduced.data) };
  if (needsStudy(params)) await studyScene(study, params);
  // Skin is studied for one output size.
  const idle = await retouch(image, params, fullSize ? { ...study, skin: undefined } : study);
  const preview = await (fullSize ? toSharp(image).jpeg(FULL_SIZE_PREVIEW).toBuffer() : encodePreview(image));
  return { preview, idle, width: image.width, height: image.height };
}
