import { once } from 'node:events';
import { MAX_SELFIE_BYTES } from '@gallery/contract';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../errors';
import { readForm } from '../../http/read-form';
import { MAX_GALLERY_SELFIE_BYTES, MAX_WAITING_SELFIE_BYTES, SELFIE_SILENCE_MS } from './limits';

type WithSelfie = <Result>(
  request: FastifyRequest,
  eventId: string,
  left: AbortSignal,
  use: (selfie: Buffer) => Promise<Result>,
) => Promise<Result>;

/** Holds selfies in memory while they are used. It counts the bytes that arrive, not those that a sender declares. */
export function createSelfieUploads(): WithSelfie {
  const held = new Set<{ eventId: string; bytes: number }>();

  function hasRoom(eventId: string): boolean {
    let [all, own] = [0, 0];
    for (const upload of held) {
      all += upload.bytes;
      if (upload.eventId === eventId) own += upload.bytes;
    }
    return all <= MAX_WAITING_SELFIE_BYTES && own <= MAX_GALLERY_SELFIE_BYTES;
  }

  return async (request, eventId, left, use) => {
    if (!hasRoom(eventId)) {
      throw new Refusal('too-often', 'busy', 'Many guests are searching just now. Try again in a moment.');
    }
    left.throwIfAborted();
    const { raw } = request;
    const upload = { eventId, bytes: 0 };
    held.add(upload);
    const silence = setTimeout(() => raw.destroy(), SELFIE_SILENCE_MS);
    try {
      const reading = readForm(request, 'selfie', MAX_SELFIE_BYTES);
      raw.on('data', ({ length }: Buffer) => {
        silence.refresh();
        upload.bytes = Math.min(upload.bytes + length, MAX_SELFIE_BYTES);
        if (!hasRoom(eventId)) raw.destroy();
      });
      // The form's reader never notices a connection that was cut from this side.
      const { fields, file } = await Promise.race([
        reading,
        once(left, 'abort').then(() => Promise.reject(left.reason)),
      ]);
      clearTimeout(silence);
      if (String(fields.get('consent')).trim().toLowerCase() !== 'true') {
        throw new Refusal('invalid', 'consent_required', 'Find Me needs your consent.');
      }
      if (!file) throw new Refusal('invalid', 'invalid', 'Add a selfie.');
      return await use(file);
    } finally {
      clearTimeout(silence);
      held.delete(upload);
    }
  };
}
