import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'server-address';

/** A browser has no choice: it talks to the server that served it. */
export const CAN_CHOOSE_SERVER: boolean = true;

let address = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** An origin without a closing slash, or empty before one has been chosen. */
export function serverUrl(): string {
  return address;
}

export async function loadServerUrl(): Promise<void> {
  address = (await AsyncStorage.getItem(KEY)) ?? address;
}

export async function saveServerUrl(url: string): Promise<void> {
  address = url;
  await AsyncStorage.setItem(KEY, url);
}
