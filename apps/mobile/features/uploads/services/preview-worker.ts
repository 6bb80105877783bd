// Runs in a browser's worker: reducing a 24 MP picture would hold the page for a third of a second.
import { PREVIEW_EDGE } from '@gallery/contract/rules';
import { encodeWithinBudget, fitPreview } from '@gallery/uploads/preview-budget';
import { decodeReduced, decodeWhole } from './web-decode';

/** Leaves a camera's frame just above the preview's size. */
const DECODE_EDGE = Math.round(PREVIEW_EDGE * 1.45);

async function shrink(file: Blob): Promise<Uint8Array> {
  const picture = await decodeReduced(await file.arrayBuffer(), DECODE_EDGE).catch(() => decodeWhole(file));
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
