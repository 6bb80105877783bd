import type { Hold, UploadItem } from '@gallery/uploads';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface UploadStore {
  /** The signed-in account's files, of all events, and a second shooter's. Progress alone does not replace this list. */
  items: readonly UploadItem[];
  /** Bytes sent of each file that has been begun. */
  sent: Record<string, number>;
  holds: readonly Hold[];
  bytesPerSecond: number;
  freeBytes: number | null;
}

export const NO_UPLOADS: UploadStore = { items: [], sent: {}, holds: [], bytesPerSecond: 0, freeBytes: null };

export const useUploads = create<UploadStore>(() => NO_UPLOADS);

export const useUploadSettings = create(
  persist(() => ({ paused: false, mobileData: true, originalsOnWifi: false }), {
    name: 'upload-settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
