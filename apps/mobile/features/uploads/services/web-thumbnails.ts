// A browser decodes an <img> at full size and holds up the page meanwhile: 96 MB for each 24 MP tile.
import { type Decoded, decodeReduced, decodeWhole } from './web-decode';

const EDGE = 480;
/** A camera's frame at an eighth of its size, which the JPEG decoder yields at a third of the cost. */
const DECODE_EDGE = 640;
const QUALITY = 0.8;
const KEPT = 200;

function draw({ source, width, height }: Decoded): string {
  const scale = Math.min(1, EDGE / Math.min(width, height));
  const canvas = Object.assign(document.createElement('canvas'), { width: width * scale, height: height * scale });
  canvas.getContext('2d', { willReadFrequently: true })!.drawImage(source, 0, 0, canvas.width, canvas.height);
  source.close();
  return canvas.toDataURL('image/jpeg', QUALITY);
}

const made = new Map<string, Promise<string | null>>();
let line: Promise<string | null> = Promise.resolve(null);

function keep(id: string, file: Blob, reduced: Promise<Decoded>): Promise<string | null> {
  const picture = reduced.catch(() => decodeWhole(file, { resizeWidth: EDGE, resizeQuality: 'medium' }));
  const uri = picture.then(draw).catch(() => null);
  made.set(id, uri);
  if (made.size > KEPT) made.delete(made.keys().next().value!);
  return uri;
}

/** One at a time. Null for a file that the browser cannot decode, and for a tile that has scrolled away meanwhile. */
export function thumbnailOf(
  id: string,
  read: () => Promise<Blob | undefined>,
  signal: AbortSignal,
): Promise<string | null> {
  async function make(): Promise<string | null> {
    const file = signal.aborted ? undefined : await read().catch(() => undefined);
    if (!file) return null;
    const reduce = async (): Promise<Decoded> => decodeReduced(await file.arrayBuffer(), DECODE_EDGE);
    return made.get(id) ?? keep(id, file, reduce());
  }
  return made.get(id) ?? (line = line.then(make));
}

export interface ArrivingThumbnail {
  write(bytes: Uint8Array): void;
  /** With no file when the shot was given up. */
  end(file?: Blob): void;
}

/** A camera's shot is about to be looked at, so it is decoded while its bytes arrive. */
export function beginThumbnail(id: string): ArrivingThumbnail {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const writer = writable.getWriter();
  // The decoder stops reading a file that is no JPEG.
  const ignore = (): void => {};
  const reduced = decodeReduced(readable, DECODE_EDGE);
  reduced.catch(ignore);
  return {
    write: (bytes) => void writer.write(bytes).catch(ignore),
    end(file) {
      writer.close().catch(ignore);
      if (file) void keep(id, file, reduced);
      else reduced.then(({ source }) => source.close(), ignore);
    },
  };
}
