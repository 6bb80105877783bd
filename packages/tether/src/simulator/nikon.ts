import { NIKON_ADDED_IN_MEMORY, NIKON_MEMORY_HANDLE, NikonMedia, NikonOp, NikonProp } from '../dialects/nikon';
import { NO_BYTES, Writer } from '../ptp/bytes';
import { Op, Prop, PtpEventCode, Status } from '../ptp/codes';
import type { Message } from '../transport/transport';
import { type Answer, Body, bytesAnswer, type Faults, type Operations } from './body';
import type { Description } from './description';
import { formatDate, type StoredObject } from './objects';

const DEVICE_READY = 0x90c8;

export class NikonBody extends Body {
  readonly brand = 'nikon';
  readonly identity = { manufacturer: 'Nikon Corporation', model: 'Z 9', extensionId: 0x0a };
  /** Older bodies lack the extended poll, and the oldest only push events. */
  pollOperations: number[] = [NikonOp.GetEvents, NikonOp.GetEventsEx];
  /** Pushes each event as well as keeping it for the poll. */
  repeatsEvents = false;
  /** Newer bodies ask to be paired over Wi-Fi. */
  pairing: 'not-offered' | 'waiting' | 'done' = 'not-offered';
  private readonly memory: StoredObject[] = [];
  private events: Message[] = [];

  constructor(faults: Faults, now?: () => number) {
    super(faults, now);
    this.properties.set(Prop.BatteryLevel, Uint8Array.of(60));
    this.properties.set(Prop.DateTime, NO_BYTES);
    this.properties.set(NikonProp.RecordingMedia, Uint8Array.of(faults.hostOnly ? NikonMedia.Memory : NikonMedia.Card));
    this.properties.set(NikonProp.ApplicationMode, Uint8Array.of(0));
  }

  override takeOn(description: Description): void {
    super.takeOn(description);
    this.pollOperations = this.pollOperations.filter((code) => description.operations?.includes(code) ?? true);
  }

  private announce(code: number, handle: number): void {
    if (!this.inSession) return;
    const event = { code, params: [handle] };
    const canPoll = this.pollOperations.length > 0;
    if (canPoll) this.events.push(event);
    if (!canPoll || this.repeatsEvents) this.pushEvent(event);
  }

  protected record(object: StoredObject): void {
    if (this.inSession && this.properties.get(NikonProp.RecordingMedia)?.[0] === NikonMedia.Memory) {
      this.memory.push(object);
      this.announce(NIKON_ADDED_IN_MEMORY, 0);
    } else {
      this.card.set(object.handle, object);
      this.announce(PtpEventCode.ObjectAdded, object.handle);
    }
  }

  protected override find(handle: number): StoredObject | undefined {
    return handle === NIKON_MEMORY_HANDLE ? this.memory[0] : super.find(handle);
  }

  protected override withObject(handle: number | undefined, answer: (object: StoredObject) => Answer): Answer {
    return this.faults.wrongMode ? { status: Status.AccessDenied } : super.withObject(handle, answer);
  }

  protected override getProperty(code: number): Uint8Array | undefined {
    return code === Prop.DateTime && this.describes(code)
      ? new Writer().string(formatDate(this.time)).done()
      : super.getProperty(code);
  }

  protected override setProperty(code: number, value: Uint8Array): Answer {
    const isStuck = code === NikonProp.RecordingMedia && this.faults.hostOnly === 'stuck';
    return isStuck ? {} : super.setProperty(code, value);
  }

  override disconnected(): void {
    super.disconnected();
    this.events = [];
  }

  private getEvents(operation: number): Answer {
    const extended = operation === NikonOp.GetEventsEx;
    const data = extended ? new Writer().u32(this.events.length) : new Writer().u16(this.events.length);
    for (const { code, params } of this.events.splice(0)) {
      (extended ? data.u16(code, params.length) : data.u16(code)).u32(...params);
    }
    this.clientIsWatching();
    return bytesAnswer(data);
  }

  protected vendorOperations(): Operations {
    const operations: Operations = {
      [DEVICE_READY]: () => ({}),
      [Op.GetPartialObject]: (params) => this.partialObject(params),
      [Op.GetObject]: ([handle]) =>
        this.withObject(handle, (data) => ({
          data,
          sent: () => handle === NIKON_MEMORY_HANDLE && this.memory.shift(),
        })),
    };
    for (const code of this.pollOperations) operations[code] = () => this.getEvents(code);
    if (this.pairing === 'not-offered') return operations;
    return {
      ...operations,
      [NikonOp.GetPairingCode]: () => (this.pairing === 'waiting' ? bytesAnswer(new Writer().u8(4, 7, 1, 1)) : {}),
      [NikonOp.ConfirmPairing]: () => {
        this.pairing = 'done';
        return {};
      },
    };
  }
}
