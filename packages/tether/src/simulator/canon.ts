import { CANON_HOST_ONLY, CanonOp, CanonProp, CanonRecord } from '../dialects/canon-events';
import { Writer } from '../ptp/bytes';
import { Op, Prop, Status } from '../ptp/codes';
import { type Answer, Body, bytesAnswer, type Faults, type Operations } from './body';
import { STORAGE_ID, type StoredObject } from './objects';

/** Other clients look for these before they treat a body as an EOS. */
const EosOp = { GetStorageIds: 0x9101, GetStorageInfo: 0x9102, RemoteReleaseOn: 0x9128 };
const LIVE_VIEW_OUTPUT = 0xd1b0;
const CARD = 2;
const CARD_AND_HOST = 6;
const BATTERY_THREE_QUARTERS = 4;
const LIST_FORM = 3;
const RECORD_HEADER_BYTES = 8;
const LONG_NAME_AT = 0x38;

export class CanonBody extends Body {
  readonly brand = 'canon';
  readonly identity = { manufacturer: 'Canon.Inc', model: 'Canon EOS R6 Mark III', extensionId: 6 };
  /** Which generation's record announces a shot. */
  announcesWith: number = CanonRecord.Added;
  /** Replaces the file's name in that record. */
  announcedName: string | null = null;
  destination: number;
  remoteModes: number[] = [];
  private readonly memory = new Map<number, StoredObject>();
  private records: Writer | null = null;
  private polls = 0;

  constructor(faults: Faults, now?: () => number) {
    super(faults, now);
    this.destination = faults.hostOnly ? CANON_HOST_ONLY : CARD;
    this.properties.set(Prop.BatteryLevel, Uint8Array.of(82));
  }

  private report(code: number, body: Writer): void {
    const bytes = body.done();
    this.records?.u32(RECORD_HEADER_BYTES + bytes.length, code).bytes(bytes);
  }

  private addedRecord({ handle, format, size, parent, name }: StoredObject): Writer {
    const shown = this.announcedName ?? name;
    const ascii = new TextEncoder().encode(`${shown}\0`);
    const body = new Writer().u32(handle, STORAGE_ID, format, 0, 0);
    if (this.announcesWith === CanonRecord.Added) return body.u32(size, parent, handle).bytes(ascii);
    body.u64(size).u32(parent, handle);
    return this.announcesWith === CanonRecord.Added64 ? body.bytes(ascii) : body.padTo(LONG_NAME_AT).utf16(shown);
  }

  protected record(object: StoredObject): void {
    // With no host to send it to, the body falls back to its card.
    if (this.destination === CANON_HOST_ONLY && this.records) {
      this.memory.set(object.handle, object);
      this.report(CanonRecord.Held, new Writer().u32(object.handle, object.format, 0, object.size, 0).u8(0));
    } else {
      this.card.set(object.handle, object);
      this.report(this.announcesWith, this.addedRecord(object));
    }
  }

  protected override find(handle: number): StoredObject | undefined {
    return this.memory.get(handle) ?? super.find(handle);
  }

  override disconnected(): void {
    super.disconnected();
    this.records = null;
  }

  private setEventMode(on: boolean): Answer {
    this.records = on ? new Writer() : null;
    this.polls = 0;
    this.report(CanonRecord.PropValue, new Writer().u32(CanonProp.Battery, BATTERY_THREE_QUARTERS));
    this.report(CanonRecord.PropValue, new Writer().u32(LIVE_VIEW_OUTPUT, 0));
    this.report(CanonRecord.PropValue, new Writer().u32(CanonProp.Destination, this.destination));
    const allowed = [CARD, CANON_HOST_ONLY, CARD_AND_HOST];
    this.report(CanonRecord.AllowedValues, new Writer().u32(CanonProp.Destination, LIST_FORM).array(4, allowed));
    return {};
  }

  private getEvents(): Answer {
    const records = this.records ?? new Writer();
    if (this.records) this.records = new Writer();
    // The first poll reads the properties, and a second may read back a changed one.
    if (++this.polls > 2) this.clientIsWatching();
    return bytesAnswer(records.u32(RECORD_HEADER_BYTES, 0));
  }

  private setDestination(value: number): Answer {
    if (value === this.destination) return { status: Status.Busy };
    if (this.faults.hostOnly !== 'stuck') this.destination = value;
    this.report(CanonRecord.PropValue, new Writer().u32(CanonProp.Destination, this.destination));
    return {};
  }

  protected vendorOperations(): Operations {
    const partial: Operations = { [Op.GetPartialObject]: (params) => this.partialObject(params) };
    if (this.faults.wrongMode) return partial;
    return {
      ...partial,
      [EosOp.GetStorageIds]: () => this.handle({ code: Op.GetStorageIds, params: [] }),
      [EosOp.GetStorageInfo]: (params) => this.handle({ code: Op.GetStorageInfo, params }),
      [EosOp.RemoteReleaseOn]: () => ({ status: Status.AccessDenied }),
      [CanonOp.SetRemoteMode]: ([mode = 0]) => {
        this.remoteModes.push(mode);
        return {};
      },
      [CanonOp.SetEventMode]: ([mode]) => this.setEventMode(mode !== 0),
      [CanonOp.GetEvent]: () => this.getEvents(),
      [CanonOp.KeepAwake]: () => ({}),
      [CanonOp.SetPropValue]: (_, data) =>
        data.skip(4).u32() === CanonProp.Destination ? this.setDestination(data.u32()) : {},
      [CanonOp.TransferComplete]: ([handle = 0]) =>
        this.memory.delete(handle) ? {} : { status: Status.InvalidHandle },
    };
  }
}
