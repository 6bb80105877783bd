import type { KeyHolder } from '@gallery/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyStorage } from '../services/key-storage';

export interface Shooter extends KeyHolder {
  key: string;
  /** The key's own, which need not be the one that this device signs in to. */
  server: string;
}

interface ShooterStore {
  shooter: Shooter | null;
  /** Files that this device has made safe in the event. */
  safe: number;
  /** The key was revoked, or its event deleted. */
  hasEnded: boolean;
}

export const NO_SHOOTER: ShooterStore = { shooter: null, safe: 0, hasEnded: false };

export const useShooter = create(
  persist(() => NO_SHOOTER, { name: 'shooter', storage: createJSONStorage(() => keyStorage) }),
);
