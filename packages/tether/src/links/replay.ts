import type { Brand } from '@gallery/contract/rules';
import type { CameraLink } from '../camera-link';

export interface ReplayOptions {
  brand: Brand;
  files: readonly { name: string; load(): Promise<Uint8Array> }[];
  intervalMs: number;
}

/** Plays files as if a camera were shooting them, with no protocol beneath. A new connection carries on. */
export function replayLink({ brand, files, intervalMs }: ReplayOptions): CameraLink {
  let played = 0;
  return {
    brand,
    kind: 'usb',
    open: async ({ scope }) => ({
      brand,
      model: 'File replay',
      catchesUp: true,
      status: () => ({ battery: null, notices: [] }),
      async poll(save) {
        await scope.sleep(intervalMs);
        const file = files[played];
        if (!file) return;
        const bytes = await file.load();
        const capturedAt = scope.clock.now();
        await save({ name: file.name, size: bytes.length, capturedAt, read: async (write) => write(bytes) });
        played++;
      },
      leave: async () => {},
    }),
  };
}
