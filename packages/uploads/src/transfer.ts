import type { Photo, UploadProgress } from '@gallery/contract';
import { type Api, ApiError, errorFromReply } from '@gallery/contract/client';
import { type Clock, StalledError, watched } from '@gallery/contract/clock';
import { EventGoneError, isFromServer, RefusedError } from './failure';
import type { Ledger } from './ledger';
import type { Link, Request } from './link';
import type { FileStore, Send, SendRequest, UploadItem } from './types';

const STALL_MS = 30_000;
/** An expired URL, a withdrawn file, and an offset that the server disagrees with. A new ticket mends each. */
const STALE_TICKET_STATUSES = [403, 404, 409];
const NOT_FOUND = 404;
const TOO_LARGE = 413;
const MAX_RENEWALS_IN_A_ROW = 2;
const UNCONFIRMED = 'The server did not confirm the file.';

export interface Ticket {
  photo: Photo;
  /** Null when the server has confirmed that it holds these bytes. */
  uploadUrl: string | null;
  previewUploadUrl: string | null;
  received: number;
  issuedAt: number;
  /** Set once a piece has been sent with it. */
  isUsed?: boolean;
  renewals?: number;
}

export interface TransferParts {
  api: Api;
  files: FileStore;
  send: Send;
  clock: Clock;
  ledger: Ledger;
  link: Link;
}

async function requireFile(files: FileStore, { id, name, byteSize }: UploadItem): Promise<void> {
  const size = await files.size(id);
  if (size === byteSize) return;
  const fault = size === null ? 'is no longer on this device' : 'is damaged on this device';
  throw new RefusedError(`${name} ${fault}. Import it again from the camera's card.`);
}

/** Tells the server about a file, and learns where its bytes go. Safe to repeat. */
export async function announce(parts: TransferParts, id: string, signal: AbortSignal): Promise<Ticket> {
  const { api, files, clock, ledger, link } = parts;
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
  const began = clock.now();
  const reply = await watched({ clock, silenceMs: STALL_MS, signal }, (signal) =>
    api('POST /photos', { body, signal }),
  ).catch((error: unknown) => {
    throw error instanceof ApiError && error.status === NOT_FOUND && isFromServer(error) ? new EventGoneError() : error;
  });

  // A hotel's sign-in page also answers 200, so only the server's own record of the hash counts.
  if (!reply.photo) throw new Error('Something other than the server answered.');
  const held = reply.photo.files.some((file) => file.sha256 === sha256 && file.uploadState === 'uploaded');
  if (!reply.uploadUrl && !held) throw new Error(UNCONFIRMED);

  link.answeredIn(clock.now() - began);
  ledger.emit({ type: 'announced', photo: reply.photo });
  const live = !reply.previewUploadUrl;
  if (item.photoId !== reply.photo.id || Boolean(item.live) !== live) {
    ledger.save(id, { photoId: reply.photo.id, live });
  }
  return { ...reply, issuedAt: clock.now() };
}

type Outgoing = Omit<SendRequest, 'signal' | 'onProgress'>;

/** Resolves with the server's JSON. */
async function transmit<Reply>(
  { send, clock, link }: TransferParts,
  onTheWay: Request,
  outgoing: Outgoing,
  { signal, onProgress }: { signal: AbortSignal; onProgress?: (bytes: number) => void },
): Promise<Partial<Reply>> {
  let reported = 0;
  const { status, body } = await watched({ clock, silenceMs: STALL_MS, signal }, (inner, alive) =>
    send({
      ...outgoing,
      signal: inner,
      onProgress(bytes) {
        if (inner.aborted || bytes <= reported) return;
        alive();
        onProgress?.((reported = bytes));
      },
    }),
  )
    .catch((error: unknown) => {
      link.end(onTheWay, signal.aborted ? 'stopped' : 'dropped');
      throw error instanceof StalledError ? error : new Error('The connection was lost.', { cause: error });
    })
    .finally(() => (reported = Infinity));

  const isAccepted = status >= 200 && status < 300;
  link.end(onTheWay, isAccepted && body.startsWith('{') ? 'confirmed' : 'stopped');
  if (!isAccepted) {
    const error = errorFromReply(status, body);
    // A proxy in front of the server may allow only small requests.
    if (status === TOO_LARGE && !isFromServer(error)) link.stayBelow(onTheWay.bytes);
    throw error;
  }
  if (!body.startsWith('{')) throw new Error(UNCONFIRMED);
  return JSON.parse(body) as Partial<Reply>;
}

const BYTES = { 'content-type': 'application/octet-stream' };

export async function sendPreview(
  parts: TransferParts,
  id: string,
  { url, bytes, signal }: { url: string; bytes: Uint8Array; signal: AbortSignal },
): Promise<void> {
  const outgoing: Outgoing = { url, method: 'PUT', headers: BYTES, fileId: id, start: 0, end: bytes.length, bytes };
  await transmit(parts, parts.link.begin('preview', id, bytes.length), outgoing, { signal });
}

/** Sends the next piece, or the whole file. Resolves with the ticket to go on with, or null once the file is safe. */
export async function sendPiece(
  parts: TransferParts,
  item: UploadItem,
  { ticket, size, signal }: { ticket: Ticket; size: number | 'whole'; signal: AbortSignal },
): Promise<Ticket | null> {
  const { ledger, link, files } = parts;
  const { id, byteSize } = item;
  const start = size === 'whole' || ticket.received >= byteSize ? 0 : ticket.received;
  const end = size === 'whole' ? byteSize : Math.min(byteSize, start + size);
  const whole = end - start === byteSize;
  const headers = whole ? BYTES : { ...BYTES, 'upload-offset': String(start) };
  const outgoing: Outgoing = {
    url: ticket.uploadUrl!,
    method: whole ? 'PUT' : 'PATCH',
    headers,
    fileId: id,
    start,
    end,
  };
  const onTheWay = link.begin('original', id, end - start);
  const onProgress = (bytes: number): void => void ledger.show(id, { sentBytes: start + bytes });

  try {
    await requireFile(files, item);
    if (!signal.aborted) ledger.show(id, { state: 'uploading', sentBytes: start });
    const { uploaded, received = 0 } = await transmit<UploadProgress>(parts, onTheWay, outgoing, {
      signal,
      onProgress,
    });
    if (uploaded) return null;
    if (received <= start || received >= byteSize) throw new Error(UNCONFIRMED);
    return { ...ticket, received, isUsed: true, renewals: 0 };
  } catch (error) {
    link.end(onTheWay, 'stopped');
    const renewals = (ticket.renewals ?? 0) + 1;
    const isStale = error instanceof ApiError && STALE_TICKET_STATUSES.includes(error.status);
    if (!isStale || renewals > MAX_RENEWALS_IN_A_ROW) throw error;
    return { ...(await announce(parts, id, signal)), renewals };
  }
}
