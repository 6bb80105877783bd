// Fujifilm's wireless tether: we announce ourselves, the camera calls back with its port, and we connect there.
import { parseHeaders, parseIpv4 } from '../address';
import type { Attempt } from '../camera-link';
import type { Address, ByteStream, Network } from '../platform';
import { Writer } from '../ptp/bytes';
import { Status } from '../ptp/codes';
import type { PairingIdentity } from '../session/identity';
import type { Scope } from '../waiting';
import { containerTransport } from './containers';
import { greet, refusal } from './ptpip';
import { Packet, packet, PACKET_HEADER_BYTES, PTPIP_PORT } from './ptpip-packets';
import type { Transport } from './transport';

export interface AnnouncePorts {
  /** The camera's UDP port. */
  announce: number;
  /** Our TCP port. */
  callback: number;
}

export const FUJIFILM_PORTS: AnnouncePorts = { announce: 51562, callback: 51560 };
export const FUJIFILM_GREETING_BYTES = 82;
export const FUJIFILM_GUID = Uint8Array.from('f2e4538fada5485d87b27f0bd3d5ded0'.match(/../g)!, (pair) =>
  parseInt(pair, 16),
);

const ANNOUNCE_EVERY_MS = 1000;
const MAX_NOTIFY_CHARS = 2048;
const MAX_NAME_CHARS = 12;
const BUSY_RETRIES = 3;
const BUSY_PAUSE_MS = 500;
const SETTLE_MS = 50;

const ascii = (text: string): Uint8Array => new TextEncoder().encode(text);

async function readNotify(scope: Scope, caller: ByteStream): Promise<Map<string, string> | null> {
  const decoder = new TextDecoder();
  let text = '';
  while (text.length < MAX_NOTIFY_CHARS) {
    const piece = await scope.guard(caller.read());
    if (!piece) return null;
    text += decoder.decode(piece);
    // The message has no length and no blank line; the port is the last header that we need.
    if (/^DSCPORT:.*\r\n/im.test(text)) return text.startsWith('NOTIFY') ? parseHeaders(text) : null;
  }
  return null;
}

/** Announces to `host`, which may be a broadcast address, until a camera calls back or the scope closes. */
export async function awaitCallback(
  parent: Scope,
  network: Network,
  { host, ports }: { host: string; ports: AnnouncePorts },
): Promise<Address & { name: string }> {
  const scope = parent.child();
  try {
    const ownHost = await scope.guard(network.localAddress(host));
    const listener = await scope.own(network.listen({ host: ownHost, port: ports.callback }));
    const socket = await scope.own(network.openDatagrams(ownHost));
    const announcement = ascii(`DISCOVERY * HTTP/1.1\r\nHOST: ${ownHost}\r\nMX: 5\r\nSERVICE: PCSS/1.0\r\n\0`);
    const announce = async (): Promise<never> => {
      for (;;) {
        await socket.send(announcement, { host, port: ports.announce });
        await scope.sleep(ANNOUNCE_EVERY_MS);
      }
    };
    announce().catch((error: Error) => scope.close(error));

    for (;;) {
      const caller = await scope.own(listener.accept().then((stream) => stream ?? Promise.reject(refusal(false))));
      const headers = await readNotify(scope, caller);
      const cameraHost = headers?.get('dsc');
      if (!headers || !cameraHost || !parseIpv4(cameraHost)) continue;
      // Another photographer's camera may be on the same network.
      if (parseIpv4(host) && !host.endsWith('.255') && cameraHost !== host) continue;
      await scope.guard(caller.write(ascii('HTTP/1.1 200 OK\r\n\0')));
      const port = Number(headers.get('dscport')) || PTPIP_PORT;
      return { host: cameraHost, port, name: headers.get('cameraname') ?? 'Fujifilm camera' };
    }
  } finally {
    scope.close();
  }
}

export async function openFujifilmWireless(
  attempt: Attempt,
  stream: ByteStream,
  { identity, ownHost }: { identity: PairingIdentity; ownHost: string },
): Promise<Transport> {
  const body = new Writer()
    .bytes(FUJIFILM_GUID)
    .bytes((parseIpv4(ownHost) ?? [0, 0, 0, 0]).reverse())
    .utf16(identity.name.slice(0, MAX_NAME_CHARS))
    .padTo(FUJIFILM_GREETING_BYTES - PACKET_HEADER_BYTES);

  for (let retry = 0; ; retry++) {
    const { accepted, value } = await greet(attempt, stream, packet(Packet.InitCommand, body));
    if (accepted) break;
    if (value !== Status.Busy || retry === BUSY_RETRIES) throw refusal(value === Status.Busy);
    await attempt.scope.sleep(BUSY_PAUSE_MS);
  }
  await attempt.scope.sleep(SETTLE_MS);
  return containerTransport(attempt.scope, stream);
}
