import type { Journal } from '@gallery/tether';
import { Directory, File, Paths } from 'expo-file-system';

// Files, because a full card's baseline would crowd Android's 6 MB of AsyncStorage.
const folder = (): Directory => new Directory(Paths.document, 'tether');

export const journal: Journal = {
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.text() : '';
  },
  async append(name, text) {
    const file = new File(folder(), name);
    if (!file.exists) file.create({ intermediates: true });
    file.write(text, { append: true });
  },
};
