import { UPLOAD_OFFSET_HEADER } from '@gallery/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { notFound } from '../../errors';
import type { Feature } from '../../feature';
import { ownedEvent } from '../../http/guards';
import { handle } from '../../jobs/definition';
import { photoView } from '../photos/view';
import { abandonedUploadsJob, forgetAbandonedUploads } from './abandoned';
import { announceFile } from './announce';
import { receivedBytes, receivePiece, receiveWhole } from './receive';
import { findFile } from './repository';
import { tooManyBytes } from './spool';
import type { FileRow } from './tables';
import { withdrawFile } from './withdraw';

/** Long, because iOS may hold a background upload for hours. */
const UPLOAD_LINK_SECONDS = 12 * 3600;

const pieceHeaders = z.object({
  [UPLOAD_OFFSET_HEADER]: z.coerce.number().int().min(0),
  'content-length': z.coerce.number().int().min(1),
});

/** The socket stays open after a refusal, so that the client gets the reason. */
const bodyOf = (request: FastifyRequest): AsyncIterable<Buffer> => request.raw.iterator({ destroyOnReturn: false });

export const uploads: Feature = {
  jobs: (context) => [handle(abandonedUploadsJob, () => forgetAbandonedUploads(context))],

  routes(route, context) {
    async function targetOf(id: string, request: FastifyRequest): Promise<FileRow> {
      const file = await findFile(context.db, id);
      if (!file) throw notFound('The upload');
      if (Number(request.headers['content-length']) > file.byteSize) throw tooManyBytes();
      if (file.uploadState !== 'uploaded') await context.scratch.requireRoom(file.byteSize);
      return file;
    }

    route('POST /photos', async ({ user, body }) => {
      await ownedEvent(context, user, body.eventId);
      const { photo, file } = await announceFile(context.db, body);
      const isHeld = file.uploadState === 'uploaded';
      return {
        photo: photoView(context.signer, photo),
        uploadUrl: isHeld ? null : context.signer.signUrl(`/uploads/${file.id}`, {}, UPLOAD_LINK_SECONDS),
        previewUploadUrl: null,
        received: receivedBytes(file),
      };
    });

    route('DELETE /photos/:id/files/:sha256', async ({ photo, params }) =>
      photoView(context.signer, await withdrawFile(context, photo, params.sha256.toLowerCase())),
    );

    const soon = (): Promise<never> => Promise.reject(notFound('The route'));
    route('PUT /uploads/:id/preview', soon);
    route('POST /events/:id/release', soon);
    route('GET /events/:id/redo', soon);
    route('GET /photos/:id/files', soon);
    route('PUT /photos/:id/shown', soon);
    route('POST /photos/:id/place', soon);

    route('PUT /uploads/:id', async ({ params, request }) =>
      receiveWhole(context, await targetOf(params.id, request), bodyOf(request)),
    );

    route('PATCH /uploads/:id', async ({ params, request }) => {
      const { [UPLOAD_OFFSET_HEADER]: offset, 'content-length': length } = pieceHeaders.parse(request.headers);
      return receivePiece(context, await targetOf(params.id, request), { offset, length, body: bodyOf(request) });
    });
  },
};
