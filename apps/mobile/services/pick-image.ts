import * as ImagePicker from 'expo-image-picker';

export interface PickedImage {
  /** For showing it. */
  uri: string;
  name: string;
  /** For `FormData.append`. */
  part: Blob;
}

/** Null when the user cancels. The system's picker needs no permission. */
export async function pickImage(): Promise<PickedImage | null> {
  const asset = (await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;
  const name = asset.fileName ?? 'image';
  // A browser gives a file. React Native's FormData reads one from disk by this description.
  const part = asset.file ?? ({ uri: asset.uri, name, type: asset.mimeType ?? 'image/jpeg' } as unknown as Blob);
  return { uri: asset.uri, name, part };
}
