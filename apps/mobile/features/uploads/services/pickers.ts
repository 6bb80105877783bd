import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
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
