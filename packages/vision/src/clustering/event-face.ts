/** A stored face, with what its photo and the photographer say of it. */
export interface EventFace {
  id: string;
  photoId: string;
  subjectId: string | null;
  /** Placed by hand. */
  confirmed: boolean;
  quality: number;
  embedding: Float32Array;
  appearance: Float32Array | null;
  /** The capture time in milliseconds. */
  time: number | null;
  /** Subjects that the photographer has said this face is not. */
  excluded: ReadonlySet<string>;
}

export interface Appearance {
  /** How surely this is a face that can be recognised, from 0 to 1. Unlike its quality, whichever way it is turned. */
  legibility: number;
  hair: Float32Array;
  clothes: Float32Array;
}

export const packAppearance = ({ legibility, hair, clothes }: Appearance): Float32Array =>
  Float32Array.of(legibility, hair.length, ...hair, ...clothes);

export function unpackAppearance(values: Float32Array): Appearance {
  const end = 2 + values[1]!;
  return { legibility: values[0]!, hair: values.subarray(2, end), clothes: values.subarray(end) };
}
