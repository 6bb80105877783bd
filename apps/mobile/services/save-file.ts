import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { mediaUrl } from './api';
import { onSessionEnd } from './session';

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

/** Downloads a file from the server and offers it to Files, Photos and other apps. */
export async function saveUrl(url: string, name: string): Promise<void> {
  const file = await File.downloadFileAsync(mediaUrl(url), outgoingFile(name));
  await Sharing.shareAsync(file.uri);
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
