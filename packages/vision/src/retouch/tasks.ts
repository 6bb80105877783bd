import type { EditParams, PremiumEditSetting } from '@gallery/contract';
import { PREVIEW_EDGE } from '@gallery/contract/rules';
import { LRUCache } from 'lru-cache';
import { encodeDelivery, encodePreview, encodeThumbnail } from '../image/encode';
import { decodeImage, openImage } from '../image/open';
import type { ImageSource } from '../image/source';
import { reduceImage } from './crop';
import { retouch } from './retouch';
import { needsStudy, STUDY_EDGE, studyScene, type Study } from './study';

const OPEN_PHOTOS = 3;
const OPEN_FOR_MS = 10 * 60_000;

export interface RenderedEdit {
  full: Uint8Array;
  preview: Uint8Array;
  thumb: Uint8Array;
  /** The steps that found no face to work on. */
  idle: PremiumEditSetting[];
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
}

/** Null when the photo is not open in this thread and no `source` was given: ask again with one. */
export async function previewEdit({
  key,
  params,
  source,
}: PreviewRequest): Promise<Pick<RenderedEdit, 'preview' | 'idle'> | null> {
  let study = openPhotos.get(key);
  if (!study) {
    if (source === undefined) return null;
    study = { reduced: await decodeImage(source, { maxEdge: STUDY_EDGE }) };
    openPhotos.set(key, study);
  }
  const copy = { ...study.reduced, data: new Uint8Array(study.reduced.data) };
  const idle = await retouch(copy, params, study);
  return { preview: await encodePreview(copy), idle };
}
