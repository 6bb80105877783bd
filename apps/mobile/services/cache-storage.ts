import { File, Paths } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';

const fileOf = (key: string): File => new File(Paths.cache, `${key}.json`);

/** Files, because AsyncStorage on Android holds only 2 MB a value and the upload queue needs its room. */
export const cacheStorage = {
  async getItem(key: string): Promise<string | null> {
    const file = fileOf(key);
    return file.exists ? file.text() : null;
  },
  // `File.write` would block the JavaScript thread.
  setItem: (key: string, value: string): Promise<void> => writeAsStringAsync(fileOf(key).uri, value),
  async removeItem(key: string): Promise<void> {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },
};
