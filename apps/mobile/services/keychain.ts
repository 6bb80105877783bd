import * as SecureStore from 'expo-secure-store';

// Uploads go on while the phone is locked in a pocket, when the default class cannot be read or written.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain = {
  getItem: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, OPTIONS),
  setItem: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value, OPTIONS),
  removeItem: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, OPTIONS),
};
