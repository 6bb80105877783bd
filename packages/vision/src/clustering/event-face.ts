import type { Box } from '../faces/geometry';

/** A stored face, with what its photo and the photographer say of it. */
export interface EventFace {
  id: string;
  photoId: string;
  subjectId: string | null;
  /** Placed by hand. */
  confirmed: boolean;
  box: Box;
  quality: number;
  embedding: Float32Array;
  appearance: Float32Array | null;
  /** The capture time in milliseconds. */
  time: number | null;
  cameraId: string | null;
  /** Subjects that the photographer has said this face is not. */
  excluded: ReadonlySet<string>;
}
