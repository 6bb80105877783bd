// Stands in for the Kotlin and the Swift of modules/camera-link, on a phone with no camera in reach.
import { createHash } from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';
import { pathOf } from './file-system';

/** A picker's content:// address names the file of the same path. */
const sourceOf = (uri: string) => pathOf(uri.replace(/^content:\/\/[^/]*/, 'file://'));

const sleepers = new Map<number, () => void>();

export const cameraLink = {
  sleep: (id: number, ms: number) =>
    new Promise<void>((resolve) => {
      sleepers.set(id, resolve);
      // A native sleep is no timer of the app's, and must not keep Jest from exiting.
      (setTimeout(resolve, ms) as any).unref();
    }),
  wake: async (id: number) => sleepers.get(id)?.(),
  keepRunning: async () => {},
  sha256File: async (uri: string) =>
    createHash('sha256')
      .update(readFileSync(pathOf(uri)))
      .digest('hex'),
  syncFile: async () => {},
  readStart: async (uri: string, length: number) => new Uint8Array(readFileSync(sourceOf(uri)).subarray(0, length)),
  copyFile: async (from: string, to: string) => copyFileSync(sourceOf(from), pathOf(to)),
  keepOutOfBackups: async (_folder: string) => {},
  routeUploads: async (_healthUrl: string) => false,
  usbDevices: async () => [],
  browse: async () => [],
};
