import { join } from 'node:path';
import type { Config } from '../config';
import { createFileStore } from './file-store';
import type { MediaStore } from './media-store';
import type { Scratch } from './scratch';

export async function openStore(config: Config, scratch: Scratch): Promise<MediaStore> {
  if (!config.S3_BUCKET) return createFileStore(join(config.DATA_DIR, 'media'), scratch);
  // Loaded only when used: the SDK would slow every start on one machine.
  const { openS3Store } = await import('./s3-store');
  return openS3Store(config, config.S3_BUCKET, scratch);
}
