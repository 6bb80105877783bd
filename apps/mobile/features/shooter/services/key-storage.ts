import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// Uploads go on while the phone is locked in a pocket, when the default class cannot be written.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keyStorage: StateStorage = {
  getItem: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setItem: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  removeItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
