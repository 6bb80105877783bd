import type { CameraFile } from '../camera-link';
import { messageOf, TetherError } from '../errors';

export interface ShotWriter {
  write(bytes: Uint8Array): Promise<void>;
  /** Once this resolves, the file survives a kill. */
  commit(): Promise<unknown>;
  /** Leaves nothing behind. */
  abort(): Promise<void>;
}

export type BeginShot = (shot: { name: string; capturedAt?: number }) => Promise<ShotWriter>;

/** Tells this device's failures apart from the camera's. */
export function storing<T>(work: Promise<T>): Promise<T> {
  return work.catch((error: unknown) => {
    throw new TetherError('storage', `This device could not save a shot. Free some space. (${messageOf(error)})`);
  });
}

/** The camera sends the next piece while the last one is being written, and never gets further ahead than that. */
export async function saveFile(file: CameraFile, beginShot: BeginShot): Promise<void> {
  const writer = await storing(beginShot({ name: file.name, capturedAt: file.capturedAt ?? undefined }));
  let writing = Promise.resolve();
  try {
    await file.read(async (piece) => {
      await writing;
      writing = storing(writer.write(piece));
      // Reported by the next await of it.
      writing.catch(() => {});
    });
    await writing;
    await storing(writer.commit());
  } catch (error) {
    await Promise.allSettled([writing]);
    await Promise.allSettled([writer.abort()]);
    throw error;
  }
}
