import { basename } from 'node:path/posix';
import { photoFolder } from '../../store/media-store';
import type { EditRow } from './tables';

export interface EditKeys {
  editOutputKey: string;
  editPreviewKey: string;
  editThumbKey: string;
}

export type KeyedEdit = Pick<EditRow, 'id' | 'eventId' | 'photoId' | 'remadeFrom'>;

/**
 * Fixed by the edit, so a render that is repeated after a crash leaves no stray files. One that is made again from
 * another original gets new names, since devices and the guests' copies keep a picture by its name.
 */
export function editKeys({ id, eventId, photoId, remadeFrom }: KeyedEdit): EditKeys {
  const stem = `${photoFolder(eventId, photoId)}edit-${id}${remadeFrom ? `-${basename(remadeFrom)}` : ''}`;
  return { editOutputKey: `${stem}.jpg`, editPreviewKey: `${stem}-preview.jpg`, editThumbKey: `${stem}-thumb.jpg` };
}
