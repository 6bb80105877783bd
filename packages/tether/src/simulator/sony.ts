import {
  SONY_QUEUE_HANDLE,
  SONY_READY,
  SONY_VERSION,
  SonyDestination,
  SonyOp,
  SonyProp,
} from '../dialects/sony-properties';
import { Writer } from '../ptp/bytes';
import { Op, Status } from '../ptp/codes';
import { type Answer, Body, bytesAnswer, type Faults, type Operations } from './body';
import type { Description } from './description';
import type { StoredObject } from './objects';

/** Other clients look for this before they treat a body as remotely controlled. */
const PRESS_CONTROL = 0x9207;
const OBJECT_ADDED = 0xc201;
const Type = { I8: 1, U16: 4 };
const Form = { None: 0, Range: 1, List: 2 };
const PROPERTIES = [SonyProp.FilesWaiting, SonyProp.Battery, SonyProp.Destination];
const BATTERY = 71;
const LAST_HANDSHAKE_STEP = 3;

export class SonyBody extends Body {
  readonly brand = 'sony';
  readonly identity = { manufacturer: 'Sony Corporation', model: 'ILCE-7M4', extensionId: 0x11 };
  destination: number;
  /** While set, waiting files are counted but not ready. */
  stillWriting = false;
  /** A real body can crash when its queue is read before it is ready. */
  crashed = false;
  readonly queue: StoredObject[] = [];
  private isRemote = false;
  private polls = 0;

  constructor(faults: Faults, now?: () => number) {
    super(faults, now);
    this.destination = faults.hostOnly ? SonyDestination.Host : SonyDestination.Both;
  }

  override takeOn(description: Description): void {
    super.takeOn(description);
    this.destination = description.values.get(SonyProp.Destination) ?? this.destination;
  }

  protected record(object: StoredObject): void {
    if (!this.isRemote || this.destination !== SonyDestination.Host) this.card.set(object.handle, object);
    if (!this.isRemote || this.destination === SonyDestination.Card) return;
    this.queue.push(object);
    this.pushEvent({ code: OBJECT_ADDED, params: [SONY_QUEUE_HANDLE] });
  }

  protected override find(handle: number): StoredObject | undefined {
    return handle === SONY_QUEUE_HANDLE && !this.stillWriting ? this.queue[0] : undefined;
  }

  protected override withObject(handle: number | undefined, answer: (object: StoredObject) => Answer): Answer {
    this.crashed ||= handle === SONY_QUEUE_HANDLE && !this.find(handle);
    return super.withObject(handle, answer);
  }

  override disconnected(): void {
    super.disconnected();
    this.isRemote = false;
    this.polls = 0;
  }

  private allProperties(): Answer {
    const waiting = this.queue.length + (this.queue.length > 0 && !this.stillWriting ? SONY_READY : 0);
    const destinations = Object.values(SonyDestination);
    // Older bodies lack the last one.
    const hasDestination = this.describes(SonyProp.Destination);
    const data = new Writer().u32(PROPERTIES.length - Number(!hasDestination), 0);
    data.u16(SonyProp.FilesWaiting, Type.U16).u8(0, 2).u16(0, waiting).u8(Form.Range).u16(0, 0xffff, 1);
    data.u16(SonyProp.Battery, Type.I8).u8(0, 2, 0xff, BATTERY, Form.None);
    if (hasDestination) {
      data.u16(SonyProp.Destination, Type.U16).u8(1, 1).u16(0, this.destination).u8(Form.List);
      data.u16(destinations.length, ...destinations);
    }
    if (++this.polls > 2) this.clientIsWatching();
    return bytesAnswer(data);
  }

  protected vendorOperations(): Operations {
    if (this.faults.wrongMode) return {};
    return {
      [Op.GetStorageIds]: () => bytesAnswer(new Writer().array(4, [])),
      [Op.GetObjectHandles]: () => ({ status: Status.StoreUnavailable }),
      [Op.GetObject]: ([handle]) => this.withObject(handle, (data) => ({ data, sent: () => this.queue.shift() })),
      [SonyOp.Connect]: ([step]) => {
        this.isRemote = step === LAST_HANDSHAKE_STEP;
        return bytesAnswer(new Writer().u64(0));
      },
      [SonyOp.GetExtensions]: () =>
        bytesAnswer(new Writer().u16(SONY_VERSION).array(2, PROPERTIES).array(2, [PRESS_CONTROL])),
      [SonyOp.GetAllProps]: () => this.allProperties(),
      [SonyOp.SetProp]: ([code], data) => {
        if (code === SonyProp.Destination && this.faults.hostOnly !== 'stuck') this.destination = data.u16();
        return {};
      },
      [PRESS_CONTROL]: () => ({}),
    };
  }
}
