import { FUJI_SAVE_RAW_AND_JPEG, FUJI_TETHER_MODE, FujiProp } from '../dialects/fujifilm';
import { Reader, Writer } from '../ptp/bytes';
import { Op, Status } from '../ptp/codes';
import { type Answer, Body, bytesAnswer, type Faults, type Operations } from './body';
import type { StoredObject } from './objects';

const HOST_PRIORITY = 2;
const SAVE_NOTHING = 4;
/** What clients of Fujifilm's phone-app mode ask for before they poll the same queue. */
const PhoneApp = { Changes: 0xd212, Function: 0xdf01, Version: 0xdf24, StartCapture: 0x101c };

const u16 = (value: number): Uint8Array => new Writer().u16(value).done();

/** With `wrongMode` it is a card reader: handles are the card's, and DeleteObject erases from it. */
export class FujifilmBody extends Body {
  readonly brand = 'fujifilm';
  readonly identity = { manufacturer: 'FUJIFILM', model: 'X-T4', extensionId: 0x0e };
  readonly queue = new Map<number, StoredObject>();

  constructor(faults: Faults, now?: () => number) {
    super(faults, now);
    this.properties.set(FujiProp.UsbMode, u16(FUJI_TETHER_MODE));
    this.properties.set(FujiProp.Priority, u16(HOST_PRIORITY));
    this.properties.set(FujiProp.CardSaving, u16(faults.hostOnly ? SAVE_NOTHING : FUJI_SAVE_RAW_AND_JPEG));
    this.properties.set(FujiProp.KeepAlive, u16(0));
    this.properties.set(FujiProp.Battery, new Writer().string('93,0,0').done());
    this.properties.set(PhoneApp.Changes, u16(0));
    this.properties.set(PhoneApp.Function, u16(0));
    this.properties.set(PhoneApp.Version, new Writer().u32(1).done());
  }

  setting(code: number): number {
    return new Reader(this.properties.get(code)!).u16();
  }

  protected record(object: StoredObject): void {
    const isTethered = this.inSession && !this.faults.wrongMode;
    if (!isTethered || this.setting(FujiProp.CardSaving) !== SAVE_NOTHING) this.card.set(object.handle, object);
    if (!isTethered) return;
    // The lowest free slot, so that handles repeat.
    let handle = 1;
    while (this.queue.has(handle)) handle++;
    this.queue.set(handle, { ...object, handle, parent: 0 });
  }

  protected override find(handle: number): StoredObject | undefined {
    return this.faults.wrongMode ? super.find(handle) : this.queue.get(handle);
  }

  protected override getProperty(code: number): Uint8Array | undefined {
    return code === FujiProp.UsbMode && this.faults.wrongMode ? undefined : super.getProperty(code);
  }

  protected override setProperty(code: number, value: Uint8Array): Answer {
    const isStuck = code === FujiProp.CardSaving && this.faults.hostOnly === 'stuck';
    return isStuck ? {} : super.setProperty(code, value);
  }

  protected vendorOperations(): Operations {
    if (this.faults.wrongMode) return {};
    return {
      [PhoneApp.StartCapture]: () => ({}),
      [Op.GetObjectHandles]: () => {
        this.clientIsWatching();
        return bytesAnswer(new Writer().array(4, [...this.queue.keys()]));
      },
      [Op.DeleteObject]: ([handle = 0]) => (this.queue.delete(handle) ? {} : { status: Status.InvalidHandle }),
    };
  }
}
