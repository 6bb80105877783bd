import { describeFaces, type FaceRecord } from '../faces/describe';
import { findFaces } from '../faces/find-faces';
import { encodePreview, encodeThumbnail } from '../image/encode';
import { openImage } from '../image/open';
import { smallCopy } from '../image/small-copy';
import type { ImageSource } from '../image/source';
import type { Embedder } from '../models/manifest';
import { assess, type Assessment } from './assess';
import { ANALYSIS_VERSION } from './version';
import { workingCopy } from './working-copy';

export interface AnalyseInput {
  source: ImageSource;
  /** Null when the event's face matching is off: no embedding is then computed. */
  embedder: Embedder | null;
}

export interface Analysis extends Assessment {
  version: number;
  /** Upright and at full size. */
  width: number;
  height: number;
  /** A JPEG. */
  preview: Uint8Array;
  /** Replaces one that came from the file's screen copy, which an editor may have left as it was. */
  thumb: Uint8Array | null;
  faces: FaceRecord[];
}

/** One decode serves the preview, culling and face matching. */
export async function analyse({ source, embedder }: AnalyseInput): Promise<Analysis> {
  const opened = await openImage(source);
  const image = await workingCopy(opened);
  const small = await smallCopy(image);
  const faces = await findFaces(image, small);
  return {
    version: ANALYSIS_VERSION,
    width: opened.width,
    height: opened.height,
    preview: await encodePreview(image),
    thumb: opened.screenCopy() && (await encodeThumbnail(small)),
    ...(await assess(image, faces, small)),
    faces: embedder ? await describeFaces(image, faces, embedder) : [],
  };
}
