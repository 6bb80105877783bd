// A browser decodes an <img> at full size and holds up the page meanwhile: 96 MB for each 24 MP tile.

const EDGE = 480;
/** A camera's frame at an eighth of its size, which the JPEG decoder yields at a third of the cost. */
const DECODE_SIZE = { desiredWidth: 640, desiredHeight: 640 };
const QUALITY = 0.8;
const KEPT = 200;

type Picture = { source: ImageBitmap | VideoFrame; width: number; height: number };

async function decodeReduced(file: Blob): Promise<Picture> {
  const data = await file.arrayBuffer();
  const decoder = new ImageDecoder({ data, type: 'image/jpeg', ...DECODE_SIZE });
  const { image } = await decoder.decode().finally(() => decoder.close());
  return { source: image, width: image.displayWidth, height: image.displayHeight };
}

/** For other formats, and for plain HTTP, where browsers withhold `ImageDecoder`. */
async function decodeWhole(file: Blob): Promise<Picture> {
  const source = await createImageBitmap(file, { resizeWidth: EDGE, resizeQuality: 'medium' });
  return { source, width: source.width, height: source.height };
}

async function draw(file: Blob): Promise<string> {
  const { source, width, height } = await decodeReduced(file).catch(() => decodeWhole(file));
  const scale = Math.min(1, EDGE / Math.min(width, height));
  const canvas = Object.assign(document.createElement('canvas'), { width: width * scale, height: height * scale });
  canvas.getContext('2d', { willReadFrequently: true })!.drawImage(source, 0, 0, canvas.width, canvas.height);
  source.close();
  return canvas.toDataURL('image/jpeg', QUALITY);
}

const made = new Map<string, string | null>();
let line: Promise<string | null> = Promise.resolve(null);

/** One at a time. Null for a file that the browser cannot decode, and for a tile that has scrolled away meanwhile. */
export function thumbnailOf(
  id: string,
  read: () => Promise<Blob | undefined>,
  signal?: AbortSignal,
): Promise<string | null> {
  async function make(): Promise<string | null> {
    if (!made.has(id) && !signal?.aborted) {
      made.set(
        id,
        await read()
          .then((file) => (file ? draw(file) : null))
          .catch(() => null),
      );
      if (made.size > KEPT) made.delete(made.keys().next().value!);
    }
    return made.get(id) ?? null;
  }
  return made.has(id) ? make() : (line = line.then(make));
}
