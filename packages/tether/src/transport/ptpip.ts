// PTP/IP: one TCP connection for commands and one for events.
import { NOT_PAIRED_ADVICE } from '../advice';
import type { Attempt } from '../camera-link';
import { malformed, TetherError } from '../errors';
import type { ByteStream } from '../platform';
import { concat, Reader, Writer } from '../ptp/bytes';
import type { PairingIdentity } from '../session/identity';
import { fellSilent, type Scope, SILENCE_LIMIT_MS, silenceGuard } from '../waiting';
import { transactionIds } from './containers';
import {
  DataPhase,
  InitFailure,
  Packet,
  packet,
  PTPIP_VERSION,
  readPacket,
  readPacketBody,
  readPacketHeader,
} from './ptpip-packets';
import { StreamReader } from './stream-reader';
import { type Incoming, MAX_STALE_ANSWERS, type Message, type Request, type Transport } from './transport';

const PAIRING_LIMIT_MS = 60_000;
/** A camera that has not answered by now is asking its owner. */
const PAIRING_HINT_MS = 1500;
const EVENT_CONNECT_RETRIES = 2;
const EVENT_CONNECT_PAUSE_MS = 100;
const ID_BYTES = 4;

function requestPackets({ code, params, data }: Request, id: number): Uint8Array {
  const phase = data ? DataPhase.Out : DataPhase.NoneOrIn;
  const body = new Writer().u32(phase).u16(code);
  const request = packet(Packet.Request, body.u32(id, ...params));
  if (!data) return request;
  const start = packet(Packet.StartData, new Writer().u32(id).u64(data.length));
  return concat([request, start, packet(Packet.EndData, new Writer().u32(id).bytes(data))]);
}

export function ptpIpTransport(scope: Scope, command: ByteStream): Transport {
  const watch = silenceGuard(scope);
  const reader = new StreamReader(() => watch(command.read()));
  const idOf = transactionIds();

  async function run(request: Request, incoming: Incoming): Promise<Message> {
    const id = idOf(request);
    const expectOwnId = (body: Reader): void => {
      if (body.u32() !== id) throw malformed('an answer to another request');
    };
    await watch(command.write(requestPackets(request, id)));

    let allowance = incoming.limit;
    let stale = 0;
    for (;;) {
      const header = await readPacketHeader(reader);
      if (header.type === Packet.Data || header.type === Packet.EndData) {
        const length = header.bodyLength - ID_BYTES;
        if (length < 0 || length > allowance) throw malformed('a packet with an impossible length');
        allowance -= length;
        expectOwnId(new Reader(await reader.take(ID_BYTES)));
        await reader.pipe(length, incoming.write);
        continue;
      }
      const body = await readPacketBody(reader, header);
      if (header.type === Packet.StartData) {
        expectOwnId(body);
        allowance = Math.min(allowance, body.u64());
      } else if (header.type === Packet.Response) {
        const code = body.u16();
        if (body.u32() === id) return { code, params: body.params() };
        if (++stale > MAX_STALE_ANSWERS) throw malformed('an answer to another request');
      } else throw malformed('a packet of an unknown kind');
    }
  }

  return { run, onEvent: () => {}, sharedWithSystem: false };
}

/** Sends an opening packet and waits for its answer, for long enough that the owner can confirm on the camera. */
export async function greet(
  { scope, report }: Attempt,
  stream: ByteStream,
  greeting: Uint8Array,
): Promise<{ accepted: boolean; value: number }> {
  const cancelHint = scope.clock.after(PAIRING_HINT_MS, () =>
    report({ label: 'Confirm the connection on the camera', fraction: null }),
  );
  const cancelLimit = scope.closeAfter(PAIRING_LIMIT_MS, new TetherError('not-paired', NOT_PAIRED_ADVICE));
  try {
    await scope.guard(stream.write(greeting));
    const { type, body } = await readPacket(new StreamReader(() => scope.guard(stream.read())));
    if (type !== Packet.InitCommandAck && type !== Packet.InitFail) throw malformed('a packet of an unknown kind');
    return { accepted: type === Packet.InitCommandAck, value: body.u32() };
  } finally {
    cancelHint();
    cancelLimit();
  }
}

export function refusal(busy: boolean): TetherError {
  const message = 'The camera is connected to another app or computer. Close that connection, then try again.';
  return new TetherError('not-paired', busy ? message : NOT_PAIRED_ADVICE);
}

async function connectForEvents(scope: Scope, connect: () => Promise<ByteStream>): Promise<ByteStream> {
  for (let retry = 0; ; retry++) {
    try {
      return await connect();
    } catch (error) {
      if (retry === EVENT_CONNECT_RETRIES) throw error;
      await scope.sleep(EVENT_CONNECT_PAUSE_MS);
    }
  }
}

export interface PtpIpOptions {
  /** Opens another connection to the camera, owned by the attempt's scope. */
  connect(): Promise<ByteStream>;
  identity: PairingIdentity;
  /** Nikon bodies stall for a second unless they are probed. */
  probeFirst: boolean;
}

export async function openPtpIp(attempt: Attempt, { connect, identity, probeFirst }: PtpIpOptions): Promise<Transport> {
  const { scope } = attempt;
  const command = await connect();
  const hello = new Writer().bytes(identity.guid).utf16(identity.name).u32(PTPIP_VERSION);
  const { accepted, value } = await greet(attempt, command, packet(Packet.InitCommand, hello));
  if (!accepted) throw refusal(value === InitFailure.Busy);

  const events = await connectForEvents(scope, connect);
  const reader = new StreamReader(() => scope.guard(events.read()));
  const answered = scope.closeAfter(SILENCE_LIMIT_MS, fellSilent());
  await scope.guard(events.write(packet(Packet.InitEvent, new Writer().u32(value))));
  if ((await readPacket(reader)).type !== Packet.InitEventAck) throw refusal(false);
  if (probeFirst) await scope.guard(events.write(packet(Packet.Probe)));
  answered();

  const transport = ptpIpTransport(scope, command);
  async function drainEvents(): Promise<never> {
    for (;;) {
      const { type, body } = await readPacket(reader);
      if (type === Packet.Probe) await events.write(packet(Packet.ProbeReply));
      if (type === Packet.Event) transport.onEvent({ code: body.u16(), params: body.skip(ID_BYTES).params() });
    }
  }
  drainEvents().catch((error: Error) => scope.close(error));
  return transport;
}
