// iOS: ImageCaptureCore runs each transaction and returns its parts.
import { watchdog } from '@gallery/contract/clock';
import type { Attempt } from '../camera-link';
import { malformed, TetherError } from '../errors';
import type { UsbPassThrough } from '../platform';
import { Reader } from '../ptp/bytes';
import { fellSilent } from '../waiting';
import {
  Container,
  CONTAINER_HEADER_BYTES,
  messageContainer,
  parseContainerHeader,
  pumpEvents,
  transactionIds,
} from './containers';
import type { Incoming, Message, Request, Transport } from './transport';

/** A whole file arrives in one answer with no sign of life before it, so this is longer than the silence limit. */
const ANSWER_LIMIT_MS = 90_000;
const CATALOGUE_POLL_MS = 500;
const CATALOGUE_DONE = 100;
const CATALOGUE_STALL_MS = 120_000;
const STALLED = 'iOS has stopped reading the card. Unplug the camera and plug it in again, or try an emptier card.';

function isContainer(bytes: Uint8Array, type: number, code?: number): boolean {
  if (bytes.length < CONTAINER_HEADER_BYTES) return false;
  const header = parseContainerHeader(bytes);
  const fits = header.bodyLength === bytes.length - CONTAINER_HEADER_BYTES;
  return fits && header.type === type && (code === undefined || header.code === code);
}

export async function passThroughTransport({ scope, report }: Attempt, device: UsbPassThrough): Promise<Transport> {
  const idOf = transactionIds();

  async function run(request: Request, incoming: Incoming): Promise<Message> {
    const answered = scope.closeAfter(ANSWER_LIMIT_MS, fellSilent());
    const container = messageContainer(Container.Request, request, idOf(request));
    const parts = await scope.guard(device.send(container, request.data ?? null)).finally(answered);
    // Apple does not say which part is which, and the system may rewrite transaction ids.
    const inOrder = isContainer(parts.response, Container.Response);
    const [data, response] = inOrder ? [parts.data, parts.response] : [parts.response, parts.data];
    if (!isContainer(response, Container.Response)) throw malformed('an answer without a response');

    const payload = isContainer(data, Container.Data, request.code) ? data.subarray(CONTAINER_HEADER_BYTES) : data;
    if (payload.length > incoming.limit) throw malformed('a packet with an impossible length');
    if (payload.length > 0) await incoming.write(payload);
    return { code: parseContainerHeader(response).code, params: new Reader(response, CONTAINER_HEADER_BYTES).params() };
  }

  const transport: Transport = { run, onEvent: () => {}, sharedWithSystem: true };
  pumpEvents(scope, transport, () => device.nextEvent());

  // A full card takes minutes, so only standing still ends this.
  const stall = watchdog(scope.clock, CATALOGUE_STALL_MS, () => scope.close(new TetherError('link', STALLED)));
  let before = -1;
  try {
    for (;;) {
      const percent = await scope.guard(device.cataloguePercent());
      if (percent >= CATALOGUE_DONE) return transport;
      if (percent !== before) stall.alive();
      before = percent;
      report({ label: 'iOS is reading the card', fraction: percent / CATALOGUE_DONE });
      await scope.sleep(CATALOGUE_POLL_MS);
    }
  } finally {
    stall.stop();
  }
}
