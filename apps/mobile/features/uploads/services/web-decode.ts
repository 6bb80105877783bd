export interface Decoded {
  source: ImageBitmap | VideoFrame;
  width: number;
  height: number;
}

/** JPEGs only. The decoder works in eighths of the full size, and rounds down from `edge`. */
export async function decodeReduced(data: ArrayBuffer | ReadableStream<Uint8Array>, edge: number): Promise<Decoded> {
  const decoder = new ImageDecoder({ data, type: 'image/jpeg', desiredWidth: edge, desiredHeight: edge });
  const { image } = await decoder.decode().finally(() => decoder.close());
  return { source: image, width: image.displayWidth, height: image.displayHeight };
}

/** For other formats, and for plain HTTP, where browsers withhold `ImageDecoder`. */
export async function decodeWhole(file: Blob, options?: ImageBitmapOptions): Promise<Decoded> {
  const source = await createImageBitmap(file, options);
  return { source, width: source.width, height: source.height };
}
