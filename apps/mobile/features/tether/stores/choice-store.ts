import type { Brand } from '@gallery/contract/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Link } from '../wording';

interface CameraChoice {
  brand: Brand;
  link: Link;
  /** The last address that worked, for each brand. */
  addresses: Partial<Record<Brand, string>>;
}

export const useCameraChoice = create<CameraChoice>()(
  persist((): CameraChoice => ({ brand: 'canon', link: 'usb', addresses: {} }), {
    name: 'camera-choice',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
