import type { TetherSnapshot } from '@gallery/tether';
import { create } from 'zustand';

export interface Tethering {
  eventId: string;
  sessionId: string;
  snapshot: TetherSnapshot;
}

/** This device's one session. It lives outside the screens, so it goes on while others are open. */
export const useTetherStore = create<{ current: Tethering | null }>(() => ({ current: null }));
