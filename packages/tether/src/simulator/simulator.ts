import type { Brand } from '@gallery/contract/rules';
import type { ByteStream } from '../platform';
import { Reader, Writer } from '../ptp/bytes';
import { FUJIFILM_GREETING_BYTES, FUJIFILM_GUID } from '../transport/fujifilm-wireless';
import {
  InitFailure,
  Packet,
  packet,
  PACKET_HEADER_BYTES,
  PTPIP_VERSION,
  readPacket,
} from '../transport/ptpip-packets';
import { StreamReader } from '../transport/stream-reader';
import type { Faults } from './body';
import { CanonBody } from './canon';
import type { Description } from './description';
import { FujifilmBody } from './fujifilm';
import { NikonBody } from './nikon';
import { SonyBody } from './sony';
import { answerContainer, answerPtpIp, faultySend } from './wire';

const BODIES = { canon: CanonBody, nikon: NikonBody, sony: SonyBody, fujifilm: FujifilmBody };
const GUID_BYTES = 16;
const FUJIFILM_ACK_BYTES = 68;
const NO_TRANSACTION = 0xffffffff;

export interface SimulatorOptions<B extends Brand> {
  brand: B;
  faults?: Faults;
  now?: () => number;
  /** A real camera of that brand to take on. */
  description?: Description;
}

/** A camera that serves one client at a time, over whatever streams it is handed. */
export class Simulator<B extends Brand = Brand> {
  readonly body: InstanceType<(typeof BODIES)[B]>;
  /** The GUID of each client that has greeted it. */
  readonly guids = new Set<string>();
  private reachable = true;
  private client: Set<ByteStream> | null = null;

  constructor({ brand, faults = {}, now, description }: SimulatorOptions<B>) {
    this.body = new BODIES[brand](faults, now) as InstanceType<(typeof BODIES)[B]>;
    if (description) this.body.takeOn(description);
  }

  get isReachable(): boolean {
    return this.reachable;
  }

  /** Breaks the link and keeps it broken. The camera goes on shooting. */
  unplug(): void {
    this.reachable = false;
    this.drop();
  }

  plugIn(): void {
    this.reachable = true;
  }

  drop(): void {
    const streams = this.client ?? [];
    this.client = null;
    this.body.disconnected();
    for (const stream of streams) stream.close();
  }

  /** Answers transactions until the link ends. A new client displaces one that may have vanished without a word. */
  async serve(stream: ByteStream, reader: StreamReader, answer: typeof answerContainer): Promise<void> {
    this.drop();
    const client = (this.client = new Set([stream]));
    const send = faultySend(this.body, stream);
    try {
      while (this.client === client) await answer(this.body, reader, send);
    } catch {
      if (this.client === client) this.drop();
    }
  }

  /** Takes a new network connection, whose first packet says what it is for. */
  async accept(stream: ByteStream): Promise<void> {
    const reader = new StreamReader(() => stream.read());
    try {
      const { type, body } = await readPacket(reader);
      if (!this.reachable) return;
      if (type === Packet.InitCommand) await this.serveCommands(stream, reader, body);
      if (type === Packet.InitEvent) await this.serveEvents(stream, reader);
    } catch {
      // The client went away, or was not speaking PTP.
    } finally {
      stream.close();
    }
  }

  private async serveCommands(stream: ByteStream, reader: StreamReader, greeting: Reader): Promise<void> {
    const isFujifilm = this.body.brand === 'fujifilm';
    const fits = greeting.remaining === FUJIFILM_GREETING_BYTES - PACKET_HEADER_BYTES;
    const guid = greeting.bytes(GUID_BYTES);
    this.guids.add(guid.join());
    const hasMagic = new Reader(guid).u32() === new Reader(FUJIFILM_GUID).u32();
    if (this.body.faults.unpaired || (isFujifilm && !(fits && hasMagic))) {
      return stream.write(packet(Packet.InitFail, new Writer().u32(InitFailure.Rejected)));
    }
    const named = new Writer().u32(1).bytes(new Uint8Array(GUID_BYTES)).utf16(this.body.identity.model);
    const whole = isFujifilm ? named.padTo(FUJIFILM_ACK_BYTES - PACKET_HEADER_BYTES) : named.u32(PTPIP_VERSION);
    const ack = packet(Packet.InitCommandAck, whole);

    // Some Fujifilm clients greet twice, and no request is as long as a greeting.
    const answerFujifilm: typeof answerContainer = async (body, _, send) => {
      if (new Reader(await reader.peek(4)).u32() !== FUJIFILM_GREETING_BYTES)
        return answerContainer(body, reader, send);
      await readPacket(reader);
      await send(ack);
    };
    const serving = this.serve(stream, reader, isFujifilm ? answerFujifilm : answerPtpIp);
    await stream.write(ack);
    await serving;
  }

  private async serveEvents(stream: ByteStream, reader: StreamReader): Promise<void> {
    if (!this.client) return;
    this.client.add(stream);
    this.body.pushEvent = ({ code, params }) => {
      const event = new Writer().u16(code).u32(NO_TRANSACTION, ...params);
      stream.write(packet(Packet.Event, event)).catch(() => {});
    };
    await stream.write(packet(Packet.InitEventAck));
    for (;;) if ((await readPacket(reader)).type === Packet.Probe) await stream.write(packet(Packet.ProbeReply));
  }
}
