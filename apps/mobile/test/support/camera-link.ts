// Stands in for the Kotlin and the Swift of modules/camera-link, on a phone with no camera in reach.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { pathOf } from './file-system';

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
  usbDevices: async () => [],
  browse: async () => [],
};
