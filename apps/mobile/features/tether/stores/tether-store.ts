import type { Brand } from '@gallery/contract/rules';
import type { CameraAddress, TetherSnapshot } from '@gallery/tether';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { tabStorage } from '../services/tab-storage';

export interface TetherRequest {
  eventId: string;
  brand: Brand;
  /** Null for a cable. */
  address: CameraAddress | null;
}

export interface Tethering extends TetherRequest {
  sessionId: string;
  /** Null for a second shooter. */
  userId: string | null;
  snapshot: TetherSnapshot;
  /** Missed shots that the server has not been told of. */
  unreported: number;
  aliveAt: number;
}

interface TetherStore {
  current: Tethering | null;
  /** The session of the app's last run, until it is resumed. */
  before: Tethering | null;
}

/** This device's one session. It lives outside the screens, so it goes on while others are open. */
export const useTetherStore = create<TetherStore>()(
  persist((): TetherStore => ({ current: null, before: null }), {
    name: 'tether-session',
    storage: createJSONStorage(() => tabStorage),
    partialize: ({ current, before }) => ({ before: current ?? before }),
  }),
);
