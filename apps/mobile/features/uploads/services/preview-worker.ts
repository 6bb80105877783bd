// Runs in a browser's worker: reducing a 24 MP picture would hold the page for a third of a second.
import { PREVIEW_EDGE } from '@gallery/contract/rules';
import { encodeWithinBudget, fitPreview } from '@gallery/uploads/preview-budget';

type Picture = { source: ImageBitmap | VideoFrame; width: number; height: number };

/** The JPEG decoder works in eighths and rounds down, so this leaves a camera's frame just above the preview's size. */
const DECODE_EDGE = Math.round(PREVIEW_EDGE * 1.45);

async function decodeReduced(file: Blob): Promise<Picture> {
  const data = await file.arrayBuffer();
  const decoder = new ImageDecoder({ data, type: 'image/jpeg', desiredWidth: DECODE_EDGE, desiredHeight: DECODE_EDGE });
  const { image } = await decoder.decode().finally(() => decoder.close());
  return { source: image, width: image.displayWidth, height: image.displayHeight };
}

/** For other formats, and for plain HTTP, where browsers withhold `ImageDecoder`. */
async function decodeWhole(file: Blob): Promise<Picture> {
  const source = await createImageBitmap(file);
  return { source, width: source.width, height: source.height };
}

async function shrink(file: Blob): Promise<Uint8Array> {
  const picture = await decodeReduced(file).catch(() => decodeWhole(file));
  const { width, height } = fitPreview(picture);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture.source, 0, 0, width, height);
  picture.source.close();
  return encodeWithinBudget(async (quality) => {
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return new Uint8Array(await jpeg.arrayBuffer());
  });
}

self.onmessage = ({ data, ports: [reply] }: MessageEvent<Blob>) =>
  void shrink(data).then(
    (jpeg) => reply!.postMessage(jpeg),
    () => reply!.postMessage(null),
  );
