import { writeFile } from 'node:fs/promises';
import { encodeThumbnail } from '@gallery/vision';
import type { Context } from '../../context';
import { SetupError } from '../../errors';
import { queueRedo } from './redo';

const EDGE = 64;

/** Runs a blank picture through both steps, so that a broken install fails at start and the first shot is quick. */
export async function warmUp({ db, jobs, scratch, vision, embedder }: Context): Promise<void> {
  const source = await encodeThumbnail({ data: new Uint8Array(EDGE * EDGE * 3), width: EDGE, height: EDGE });
  await scratch.withPath(async (path) => {
    await writeFile(path, source);
    await Promise.all([
      vision.run('describe', { path, timeZone: 'UTC' }, 'thumbnail'),
      vision.run('analyse', { source, embedder: null }, 'analysis'),
    ]);
  });
  await vision.run('loadModels', embedder, 'analysis').catch((error: Error) => {
    throw new SetupError(`The face model ${embedder.file} cannot be used: ${error.message}`);
  });
  await queueRedo(jobs, db);
}
