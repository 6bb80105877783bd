import { FUJI_SAVE_RAW_AND_JPEG, FujiProp } from '../dialects/fujifilm';
import { Reader, Writer } from '../ptp/bytes';
import { ALL_STORAGES, Op, Status } from '../ptp/codes';
import { type Answer, Body, bytesAnswer, type Faults, type Operations } from './body';
import type { Description, Store } from './description';
import { STORAGE_ID, type StoredObject } from './objects';

const HOST_PRIORITY = 2;
const SAVE_NOTHING = 4;
/** Real bodies give this id to the queue when tethered, and to the card otherwise. */
const FIRST_STORE = 0x10000001;
const LIVE_VIEW_STORE = 0x10000002;
/** What clients of Fujifilm's phone-app mode ask for before they poll the same queue. */
const PhoneApp = { Changes: 0xd212, Function: 0xdf01, Version: 0xdf24, StartCapture: 0x101c };

const u16 = (value: number): Uint8Array => new Writer().u16(value).done();

/** With `wrongMode` it is a card reader: handles are the card's, and DeleteObject erases from it. */
export class FujifilmBody extends Body {
  readonly brand = 'fujifilm';
  readonly identity = { manufacturer: 'FUJIFILM', model: 'X-T4', extensionId: 0x0e };
  readonly queue = new Map<number, StoredObject>();
  /** Lists its card beside its queue. */
  showsCard = false;

  constructor(faults: Faults, now?: () => number) {
    super(faults, now);
    this.emptySlots = [];
    this.properties.set(FujiProp.Priority, u16(HOST_PRIORITY));
    this.properties.set(FujiProp.CardSaving, u16(faults.hostOnly ? SAVE_NOTHING : FUJI_SAVE_RAW_AND_JPEG));
    this.properties.set(FujiProp.KeepAlive, u16(0));
    this.properties.set(FujiProp.Battery, new Writer().string('93,0,0').done());
    this.properties.set(PhoneApp.Changes, u16(0));
    this.properties.set(PhoneApp.Function, u16(0));
    this.properties.set(PhoneApp.Version, new Writer().u32(1).done());
  }

  setting(code: number): number | undefined {
    const value = this.properties.get(code);
    return value && new Reader(value).u16();
  }

  override takeOn(description: Description): void {
    super.takeOn(description);
    this.faults.wrongMode = !description.stores?.some(({ isRemovable }) => !isRemovable);
  }

  protected override stores(): Store[] {
    if (this.faults.wrongMode) return [{ id: FIRST_STORE, isRemovable: true }];
    const builtIn = [FIRST_STORE, LIVE_VIEW_STORE].map((id) => ({ id, isRemovable: false }));
    return this.description?.stores ?? [...builtIn, ...(this.showsCard ? super.stores() : [])];
  }

  protected record(object: StoredObject): void {
    const isTethered = this.inSession && !this.faults.wrongMode;
    if (!isTethered || this.setting(FujiProp.CardSaving) !== SAVE_NOTHING) this.card.set(object.handle, object);
    if (!isTethered) return;
    // The lowest free slot, so that handles repeat.
    let handle = 1;
    while (this.queue.has(handle)) handle++;
    this.queue.set(handle, { ...object, handle, storage: FIRST_STORE, parent: 0 });
  }

  protected override find(handle: number): StoredObject | undefined {
    const onCard = super.find(handle);
    if (this.faults.wrongMode) return onCard && { ...onCard, storage: FIRST_STORE };
    return this.queue.get(handle) ?? (this.showsCard ? onCard : undefined);
  }

  protected override setProperty(code: number, value: Uint8Array): Answer {
    const isStuck = code === FujiProp.CardSaving && this.faults.hostOnly === 'stuck';
    return isStuck ? {} : super.setProperty(code, value);
  }

  protected vendorOperations(): Operations {
    if (this.faults.wrongMode) return {};
    return {
      [PhoneApp.StartCapture]: () => ({}),
      [Op.GetObjectHandles]: ([store]) => {
        this.clientIsWatching();
        const queued = store === FIRST_STORE || store === ALL_STORAGES ? this.queue.keys() : [];
        const onCard = this.showsCard && (store === STORAGE_ID || store === ALL_STORAGES) ? this.card.keys() : [];
        return bytesAnswer(new Writer().array(4, [...queued, ...onCard]));
      },
      [Op.DeleteObject]: ([handle = 0]) =>
        this.queue.delete(handle) || (this.showsCard && this.card.delete(handle))
          ? {}
          : { status: Status.InvalidHandle },
    };
  }
}
