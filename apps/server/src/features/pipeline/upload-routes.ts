import { UPLOAD_OFFSET_HEADER } from '@gallery/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import { shooterEvent } from '../../http/guards';
import type { AddRoute } from '../../http/router';
import { requireStorage } from '../accounts/storage';
import { requireLiveKey } from '../keys/service';
import { findPhoto } from '../photos/repository';
import { announceFile, withdrawFile } from './announce';
import { takePreview } from './intake';
import { receivedBytes, receivePiece, receiveWhole } from './receive';
import { findFile, photosSentWith } from './repository';
import { senderViews } from './sender-view';
import { tooManyBytes, type Bytes } from './spool';
import type { FileRow } from './tables';

/** Long, because iOS may hold a background upload for hours. */
const UPLOAD_LINK_SECONDS = 12 * 3600;

const pieceHeaders = z.object({
  [UPLOAD_OFFSET_HEADER]: z.coerce.number().int().min(0),
  'content-length': z.coerce.number().int().min(1),
});

/** The socket stays open after a refusal, so that the client gets the reason. */
const bodyOf = (request: FastifyRequest): Bytes => request.raw.iterator({ destroyOnReturn: false });

export function uploadRoutes(route: AddRoute, context: Context): void {
  const { db, signer } = context;

  /** A link that was signed for a key ends with the key. */
  async function targetOf(id: string, request: FastifyRequest): Promise<FileRow> {
    const { keyId } = request.query as { keyId?: string };
    if (keyId) await requireLiveKey(db, keyId);
    const file = await findFile(db, id);
    if (!file) throw notFound('The upload');
    return file;
  }

  async function originalOf(id: string, request: FastifyRequest): Promise<FileRow> {
    const file = await targetOf(id, request);
    if (Number(request.headers['content-length']) > file.byteSize) throw tooManyBytes();
    return file;
  }

  route('POST /photos', async ({ shooter, body }) => {
    const { key } = shooter;
    const event = await shooterEvent(context, shooter, body.eventId);
    const { photo, file } = await announceFile(context, body, key);
    const isHeld = file.uploadState === 'uploaded';
    if (!isHeld) await requireStorage(context, event.ownerId, file.byteSize);
    const hasPicture =
      photo.shown || file.previewKey || photo.files.some((each) => each.uploadState === 'uploaded' && !each.error);
    const takesPreview = !isHeld && !hasPicture && (!key || key.id === file.keyId);
    const link = (path: string): string => signer.signUrl(path, key ? { keyId: key.id } : {}, UPLOAD_LINK_SECONDS);
    return {
      photo: (await senderViews(context, key, [photo]))[0]!,
      uploadUrl: isHeld ? null : link(`/uploads/${file.id}`),
      previewUploadUrl: takesPreview ? link(`/uploads/${file.id}/preview`) : null,
      received: receivedBytes(file),
    };
  });

  route('DELETE /photos/:id/files/:sha256', async ({ shooter, params }) => {
    let photo = await findPhoto(db, params.id);
    if (photo?.mergedInto) photo = await findPhoto(db, photo.mergedInto);
    if (!photo || photo.mergedInto) throw notFound('The photo');
    await shooterEvent(context, shooter, photo.eventId).catch(() => Promise.reject(notFound('The photo')));
    const after = await withdrawFile(context, photo, params.sha256.toLowerCase(), shooter.key);
    return (await senderViews(context, shooter.key, [after]))[0]!;
  });

  route('GET /events/:id/sent', async ({ shooter: { key }, event, query }) => ({
    photos: await senderViews(context, key, await photosSentWith(db, event.id, key?.id ?? null, query.limit)),
  }));

  route('PUT /uploads/:id', async ({ params, request }) =>
    receiveWhole(context, await originalOf(params.id, request), bodyOf(request)),
  );

  route('PATCH /uploads/:id', async ({ params, request }) => {
    const { [UPLOAD_OFFSET_HEADER]: offset, 'content-length': length } = pieceHeaders.parse(request.headers);
    return receivePiece(context, await originalOf(params.id, request), { offset, length, body: bodyOf(request) });
  });

  route('PUT /uploads/:id/preview', async ({ params, request }) => {
    await takePreview(context, await targetOf(params.id, request), bodyOf(request));
    return { ok: true };
  });
}
