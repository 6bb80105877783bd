import { z } from 'zod';
import { done, id, text } from '../fields';
import type { RouteTable } from '../route';
import { photo, sha256 } from './photos';

export const newPhoto = z.object({
  id,
  eventId: id,
  cameraFileName: text('The file name', 1, 255),
  byteSize: z.int().min(1, 'The file is empty.'),
  sha256,
  capturedAt: z.iso
    .datetime({ offset: true, error: 'Give capturedAt with its offset, such as 2027-06-19T14:00:00Z.' })
    .nullish(),
});
export type NewPhoto = z.infer<typeof newPhoto>;

export const UPLOAD_OFFSET_HEADER = 'upload-offset';

const uploadProgress = z.object({ received: z.int(), uploaded: z.boolean() });
export type UploadProgress = z.infer<typeof uploadProgress>;

export const uploadRoutes = {
  'POST /photos': {
    summary: "Announce a file. Safe to repeat; keep the reply's `photo.id`",
    access: 'shooter',
    body: newPhoto,
    reply: z.object({
      photo,
      uploadUrl: z.string().nullable().describe('Null when the event already holds these bytes'),
      previewUploadUrl: z.string().nullable().describe('Null when the shot has a picture already'),
      received: z.int().describe('Bytes confirmed so far: where the next piece starts'),
    }),
  },
  'DELETE /photos/:id/files/:sha256': {
    summary: 'Take back the announcement of a file that will not be sent. An uploaded file stays',
    access: 'shooter',
    reply: photo,
  },
  'GET /events/:id/sent': {
    summary: 'The state of the newest photos that the caller sent. A key gets no pictures, here or anywhere',
    access: 'event-shooter',
    query: z.object({ limit: z.coerce.number().int().min(1).max(2000).default(200) }),
    reply: z.object({ photos: z.array(photo) }),
  },
  'PUT /uploads/:id': {
    summary: 'Send the whole file to its `uploadUrl`. A 2xx means that it is stored durably and its hash matches',
    access: 'signed',
    body: 'bytes',
    reply: uploadProgress,
  },
  'PUT /uploads/:id/preview': {
    summary: 'Send an upright JPEG of about 2048 px with the file’s metadata. It makes the shot live, not safe',
    access: 'signed',
    body: 'bytes',
    reply: done,
  },
  'PATCH /uploads/:id': {
    summary: 'Send the piece that starts at the `Upload-Offset` header. The file is safe once `uploaded` is true',
    access: 'signed',
    body: 'bytes',
    reply: uploadProgress,
  },
} as const satisfies RouteTable;
