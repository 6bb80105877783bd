import { encodeWithinBudget, fitPreview } from '@gallery/uploads';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Takes a `file:` URI on a phone, and the file itself in a browser. The library turns the picture upright. */
export async function shrinkPicture(source: Blob | string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(source as string);
  let image = await context.renderAsync().catch((error: unknown) => {
    context.release();
    throw error;
  });
  try {
    const target = fitPreview(image).width;
    // Android's scaling skips pixels past a factor of two, which would make a soft photo look sharp.
    while (image.width > target) {
      const smaller = await context.resize({ width: Math.max(target, Math.round(image.width / 2)) }).renderAsync();
      image.release();
      image = smaller;
    }
    return await encodeWithinBudget(async (quality) => {
      const saved = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 })).uri);
      return saved.bytes().finally(() => saved.delete());
    });
  } finally {
    // The pixels are native memory, which the garbage collector would free too late.
    image.release();
    context.release();
  }
}
