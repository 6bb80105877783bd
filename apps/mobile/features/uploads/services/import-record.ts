// A page loses its picked files when it is reloaded, and so does an app that is killed. This remembers how many.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sleep } from '@/utils/sleep';

/** Long enough for an import in another tab to have moved on. */
const STILL_MS = 1500;

export interface ImportRecord {
  left: number;
  total: number;
}

const keyOf = (eventId: string): string => `import:${eventId}`;

export function recordImport(eventId: string, record: ImportRecord | null): void {
  const key = keyOf(eventId);
  (record?.left ? AsyncStorage.setItem(key, JSON.stringify(record)) : AsyncStorage.removeItem(key)).catch(() => {});
}

export async function abandonedImport(eventId: string): Promise<ImportRecord | null> {
  const text = await AsyncStorage.getItem(keyOf(eventId));
  if (!text) return null;
  await sleep(STILL_MS);
  return (await AsyncStorage.getItem(keyOf(eventId))) === text ? (JSON.parse(text) as ImportRecord) : null;
}
