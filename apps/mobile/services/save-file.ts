import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { saveToLibraryAsync } from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { mediaUrl } from './api';
import { onSessionEnd } from './session';

/** From Android 13 on, adding a photo needs no permission. */
const FREE_TO_ADD_API_LEVEL = 33;

function removeOutgoing(): Directory {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  return folder;
}

onSessionEnd(() => void removeOutgoing());

/** The last file goes only now: the app that received it may still have been reading when the share sheet closed. */
function outgoingFile(name: string): File {
  const folder = removeOutgoing();
  folder.create();
  return new File(folder, name.replace(/[^\p{L}\p{N} ._-]/gu, '_'));
}

/** Not `File.downloadFileAsync`: on Android it holds the one thread that also starts each read from the camera. */
async function download(url: string, name: string): Promise<string> {
  const { uri } = outgoingFile(name);
  const options = { sessionType: FileSystemSessionType.FOREGROUND };
  const reply = await createDownloadResumable(mediaUrl(url), uri, options).downloadAsync();
  if (reply?.status !== 200) throw new Error('The server did not send the file. Try again.');
  return uri;
}

/** Downloads a file from the server and offers it to Files, Photos and other apps. */
export async function saveUrl(url: string, name: string): Promise<void> {
  await Sharing.shareAsync(await download(url, name));
}

/**
 * True when it went straight into the phone's photos, which Android's share sheet does not offer. On iOS the sheet's
 * "Save Image" keeps the file as it is, where the library call would encode it again without its credits.
 */
export async function savePhoto(url: string, name: string): Promise<boolean> {
  const isDirect = Platform.OS === 'android' && Platform.Version >= FREE_TO_ADD_API_LEVEL;
  await (isDirect ? saveToLibraryAsync : Sharing.shareAsync)(await download(url, name));
  return isDirect;
}

export async function saveFile(
  content: string | Uint8Array<ArrayBuffer>,
  name: string,
  mimeType: string,
): Promise<void> {
  const file = outgoingFile(name);
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
}

/** `copied` where there is no share sheet. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: url });
  return 'shared';
}
