import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile } from '../types';

export type ImportSource = 'library' | 'files' | 'folder';
export const IMPORT_SOURCES: ImportSource[] = ['library', 'files'];
export const CAN_DROP_FILES: boolean = false;

function picked(uri: string, name?: string | null, modifiedAt?: number): PickedFile {
  const file = new File(uri);
  return { name: name ?? file.name, byteSize: file.size, modifiedAt, source: uri };
}

/** Empty when the user cancels. */
export async function pickFiles(source: ImportSource): Promise<PickedFile[]> {
  if (Platform.OS === 'android') {
    // Its photo picker names a file by its media id and strips the location. The document picker gives the true name
    // and bytes, but would copy every file at once on the main thread, so the queue copies each in its turn.
    const type = source === 'library' ? 'image/*' : '*/*';
    const { assets } = await getDocumentAsync({ type, multiple: true, copyToCacheDirectory: false });
    // A cloud provider may not tell the size, which is then learnt by copying.
    return (assets ?? []).map(({ name, size, lastModified, uri }) => ({
      name,
      byteSize: size ?? 1,
      modifiedAt: lastModified,
      source: uri,
    }));
  }
  if (source === 'library') {
    // Full quality and the current representation give the original bytes, not a fresh JPEG.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map((asset) => picked(asset.uri, asset.fileName));
  }
  // Any type: the system does not count every RAW kind as an image.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map((asset) => picked(asset.uri, asset.name, asset.lastModified));
}

export interface DropHandlers {
  onHover(hovering: boolean): void;
  onDrop(files: Promise<PickedFile[]>): void;
}

export function watchDrops(_handlers: DropHandlers): () => void {
  return () => {};
}

export function warnBeforeLeaving(): () => void {
  return () => {};
}
