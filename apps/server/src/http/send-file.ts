import type { Readable } from 'node:stream';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { MediaStore } from '../store/media-store';

const IMAGE_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  heif: 'image/heif',
};

export interface SendOptions {
  /** Makes it a download. */
  fileName?: string;
  /** Defaults to the key's extension. */
  extension?: string;
  cacheControl?: string;
}

export async function sendStored(
  store: MediaStore,
  reply: FastifyReply,
  key: string,
  { fileName, extension = key.split('.').at(-1)!, cacheControl = 'private, no-cache' }: SendOptions = {},
): Promise<FastifyReply> {
  const { stream, size } = await store.open(key);
  // A RAW has no type of its own, and would be compressed for nothing.
  reply.request.headers['x-no-compression'] = 'true';
  if (fileName) reply.header('content-disposition', contentDisposition(fileName));
  return reply
    .type(IMAGE_TYPES[extension] ?? 'application/octet-stream')
    .headers({ 'content-length': size, 'cache-control': cacheControl })
    .send(stream);
}

export function sendZip(reply: FastifyReply, fileName: string, open: () => Readable): FastifyReply {
  reply
    .type('application/zip')
    .headers({ 'content-disposition': contentDisposition(fileName), 'cache-control': 'no-store' });
  // A download manager's HEAD would otherwise make the whole ZIP, only to drop it.
  return reply.send(reply.request.method === 'HEAD' ? undefined : open());
}
