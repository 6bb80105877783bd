import { join } from 'node:path';
import { z } from 'zod';

/**
 * A backup is a folder: one file of JSON lines for each table, the stored files, and a manifest that is written last.
 * Nothing in it depends on the database's version or the kind of store.
 */
export const manifest = z.object({
  format: z.literal(1),
  migrations: z.array(z.string()),
  rows: z.record(z.string().regex(/^\w+$/), z.int()),
  jobs: z.array(
    z.object({
      name: z.string(),
      data: z.looseObject({}).nullable(),
      priority: z.number(),
      key: z.string().nullable(),
      startAfter: z.coerce.date(),
    }),
  ),
  files: z.int(),
  bytes: z.int(),
});
export type Manifest = z.infer<typeof manifest>;

export const databaseDump = manifest.pick({ migrations: true, rows: true, jobs: true });
export type DatabaseDump = z.infer<typeof databaseDump>;

export const manifestPath = (dir: string): string => join(dir, 'manifest.json');
export const tablePath = (dir: string, table: string): string => join(dir, `${table}.jsonl`);
export const mediaPath = (dir: string): string => join(dir, 'media');

export type OnProgress = (files: number) => void;
