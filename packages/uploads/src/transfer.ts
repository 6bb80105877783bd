import type { Photo, UploadProgress } from '@gallery/contract';
import { type Api, ApiError, errorFromReply } from '@gallery/contract/client';
import { isFromServer, RefusedError } from './failure';
import type { Ledger } from './ledger';
import type { Pace } from './pace';
import type { FileStore, Send, SendRequest, UploadItem } from './types';
import { type Clock, StalledError, watched } from '@gallery/contract/clock';

const STALL_MS = 30_000;
/** An older ticket is asked for again: meanwhile the same bytes may have arrived from elsewhere. */
const TICKET_FRESH_MS = 2000;
/** An expired URL, and an offset that the server disagrees with. A new ticket mends both. */
const STALE_TICKET_STATUSES = [403, 409];
const TOO_LARGE = 413;
const MAX_RENEWALS_IN_A_ROW = 2;

export interface Ticket {
  photo: Photo;
  /** Null when the server has confirmed that it holds these bytes. */
  uploadUrl: string | null;
  received: number;
  issuedAt: number;
}

export interface TransferParts {
  api: Api;
  files: FileStore;
  send: Send;
  clock: Clock;
  ledger: Ledger;
  pace: Pace;
  /** True while the app may be suspended at any moment, when only a request that is already running goes on. */
  wholeFiles(): boolean;
}

async function requireFile(files: FileStore, { id, name, byteSize }: UploadItem): Promise<void> {
  const size = await files.size(id);
  if (size === byteSize) return;
  const fault = size === null ? 'is no longer on this device' : 'is damaged on this device';
  throw new RefusedError(`${name} ${fault}. Import it again from the camera's card.`);
}

/** Tells the server about a file, and learns where its bytes go. Safe to repeat. */
export async function announce(parts: TransferParts, id: string, signal: AbortSignal): Promise<Ticket> {
  const { api, files, clock, ledger } = parts;
  const item = ledger.get(id)!;
  let { sha256 } = item;
  if (!sha256) {
    await requireFile(files, item);
    sha256 = await files.sha256(id);
    ledger.show(id, { sha256 });
  }
  const { eventId, name, byteSize } = item;
  const capturedAt = new Date(item.capturedAt).toISOString();
  const body = { id, eventId, cameraFileName: name, byteSize, sha256, capturedAt };
  const reply = await watched({ clock, silenceMs: STALL_MS, signal }, (signal) =>
    api('POST /photos', { body, signal }),
  );

  // A hotel's sign-in page also answers 200, so only the server's own record of the hash counts.
  if (!reply.photo) throw new Error('Something other than the server answered.');
  const held = reply.photo.files.some((file) => file.sha256 === sha256 && file.uploadState === 'uploaded');
  if (!reply.uploadUrl && !held) throw new Error('The server did not confirm the file.');

  ledger.emit({ type: 'announced', photo: reply.photo });
  if (item.photoId !== reply.photo.id) ledger.save(id, { photoId: reply.photo.id });
  return { ...reply, issuedAt: clock.now() };
}

async function sendPiece(
  { send, clock, ledger, pace, wholeFiles }: TransferParts,
  { id, byteSize }: UploadItem,
  { url, received, signal }: { url: string; received: number; signal: AbortSignal },
): Promise<UploadProgress> {
  const start = wholeFiles() || received >= byteSize ? 0 : received;
  const end = wholeFiles() ? byteSize : Math.min(byteSize, start + pace.pieceBytes);
  const whole = end - start === byteSize;
  const request: Omit<SendRequest, 'signal' | 'onProgress'> = {
    url,
    method: whole ? 'PUT' : 'PATCH',
    headers: { 'content-type': 'application/octet-stream', ...(whole ? {} : { 'upload-offset': String(start) }) },
    fileId: id,
    start,
    end,
  };
  const began = clock.now();
  let reported = 0;
  ledger.show(id, { state: 'uploading', sentBytes: start });

  const { status, body } = await watched({ clock, silenceMs: STALL_MS, signal }, (inner, alive) =>
    send({
      ...request,
      signal: inner,
      onProgress(bytes) {
        if (inner.aborted || bytes <= reported) return;
        alive();
        reported = bytes;
        ledger.show(id, { sentBytes: start + bytes });
      },
    }),
  )
    .catch((error: unknown) => {
      if (!signal.aborted) pace.dropped();
      throw error instanceof StalledError ? error : new Error('The connection was lost.', { cause: error });
    })
    .finally(() => (reported = Infinity));

  if (status < 200 || status >= 300) {
    const error = errorFromReply(status, body);
    // A proxy in front of the server may allow only small requests.
    if (status === TOO_LARGE && !isFromServer(error)) pace.stayBelow(end - start);
    throw error;
  }
  const progress = (body.startsWith('{') ? JSON.parse(body) : {}) as Partial<UploadProgress>;
  const { uploaded = false, received: confirmed = 0 } = progress;
  if (!uploaded && (confirmed <= start || confirmed >= byteSize)) {
    throw new Error('The server did not confirm the file.');
  }
  pace.confirmed(end - start, clock.now() - began);
  return { uploaded, received: confirmed };
}

/** One attempt at the rest of a file. Resolves once the server has its hash: with the photo, if it had it before. */
export async function upload(
  parts: TransferParts,
  id: string,
  earlier: Ticket,
  signal: AbortSignal,
): Promise<Photo | null> {
  const item = parts.ledger.get(id)!;
  const isFresh = parts.clock.now() - earlier.issuedAt < TICKET_FRESH_MS;
  let ticket = isFresh ? earlier : await announce(parts, id, signal);
  let renewals = 0;

  while (ticket.uploadUrl) {
    await requireFile(parts.files, item);
    try {
      const progress = await sendPiece(parts, item, { url: ticket.uploadUrl, received: ticket.received, signal });
      if (progress.uploaded) return null;
      ticket = { ...ticket, received: progress.received };
      renewals = 0;
    } catch (error) {
      const isStale = error instanceof ApiError && STALE_TICKET_STATUSES.includes(error.status);
      if (!isStale || ++renewals > MAX_RENEWALS_IN_A_ROW) throw error;
      ticket = await announce(parts, id, signal);
    }
  }
  return ticket.photo;
}
