import { type Look, lookOf } from '@gallery/vision';

export const encodeVector = (vector: Float32Array): Buffer =>
  Buffer.from(vector.buffer, vector.byteOffset, vector.byteLength);

/** Copies, since a driver's buffer need not be aligned for floats. */
export const decodeVector = (bytes: Uint8Array): Float32Array => new Float32Array(new Uint8Array(bytes).buffer);

/** The number of looks, then each look's count and sum. */
export function encodeLooks(looks: readonly Look[]): Buffer | null {
  if (looks.length === 0) return null;
  return encodeVector(Float32Array.from([looks.length, ...looks.flatMap(({ count, sum }) => [count, ...sum])]));
}

export function decodeLooks(bytes: Uint8Array): Look[] {
  const values = decodeVector(bytes);
  const length = values[0]!;
  const stride = (values.length - 1) / length;
  return Array.from({ length }, (_, index) => {
    const start = 1 + index * stride;
    return lookOf(values.subarray(start + 1, start + stride), values[start]);
  });
}
