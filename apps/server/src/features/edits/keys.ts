import { photoFolder } from '../../store/media-store';
import type { EditRow } from './tables';

export interface EditKeys {
  editOutputKey: string;
  editPreviewKey: string;
  editThumbKey: string;
}

/** Fixed by the edit's id, so a render that is repeated after a crash leaves no stray files. */
export function editKeys({ id, eventId, photoId }: EditRow): EditKeys {
  const stem = `${photoFolder(eventId, photoId)}edit-${id}`;
  return { editOutputKey: `${stem}.jpg`, editPreviewKey: `${stem}-preview.jpg`, editThumbKey: `${stem}-thumb.jpg` };
}
