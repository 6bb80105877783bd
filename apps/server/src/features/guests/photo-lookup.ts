import { setTimeout } from 'node:timers/promises';
import type { Db } from '../../db/tables';
import { openGallery, type Gallery } from './gallery';
import { findVisible, type VisiblePhoto } from './visible-photos';

const GATHER_MS = 4;

type PhotoLookup = (slug: string, photoId: string) => Promise<{ gallery: Gallery; photo: VisiblePhoto | undefined }>;

interface Batch {
  ids: string[];
  found: Promise<{ gallery: Gallery; photos: Map<string, VisiblePhoto> }>;
}

/**
 * Image requests that arrive together share their two queries, which are most of a thumbnail's cost. This is no cache:
 * a batch is closed before its queries start, so no request is answered from anything read before it arrived.
 */
export function createPhotoLookup(db: Db): PhotoLookup {
  const open = new Map<string, Batch>();

  async function run(slug: string, ids: string[]): Batch['found'] {
    await setTimeout(GATHER_MS);
    open.delete(slug);
    const gallery = await openGallery(db, slug);
    const photos = await findVisible(db, gallery, ids);
    return { gallery, photos: new Map(photos.map((photo) => [photo.id, photo])) };
  }

  return async (slug, photoId) => {
    const ids: string[] = [];
    const batch = open.get(slug) ?? { ids, found: run(slug, ids) };
    open.set(slug, batch);
    batch.ids.push(photoId);
    const { gallery, photos } = await batch.found;
    return { gallery, photo: photos.get(photoId) };
  };
}
