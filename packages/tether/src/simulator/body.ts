// What the four simulated brands share: a card, properties, faults and the standard operations.
import type { Brand } from '@gallery/contract/rules';
import { NO_BYTES, Reader, Writer } from '../ptp/bytes';
import { Format, Op, ROOT_FOLDER, Status, StoreType } from '../ptp/codes';
import type { Message, Request } from '../transport/transport';
import type { Description, Store } from './description';
import {
  type Content,
  contentOf,
  encodeObjectInfo,
  formatOf,
  type SimulatedFile,
  STORAGE_ID,
  type StoredObject,
} from './objects';

export interface Answer {
  /** OK when absent. */
  status?: number;
  params?: number[];
  data?: Content;
  /** Runs once all of the answer has left the camera. */
  sent?(): void;
}

export type Operations = Record<number, (params: readonly number[], data: Reader) => Answer>;

export interface Faults {
  /** Sony's MTP mode, Nikon's picture transfer, Fujifilm's card reader; a Canon that lacks remote operations. */
  wrongMode?: boolean;
  /** The body starts set to send shots to the host only; a `stuck` one ignores requests to change that. */
  hostOnly?: boolean | 'stuck';
  /** Refuses every GUID, as a camera does that is paired with another device. */
  unpaired?: boolean;
  /** A status to answer with instead, such as busy or access denied. */
  refuse?(request: Request, fileName: string | undefined): number | undefined;
  /** The length of the next piece written, to split packets anywhere. */
  pieceLength?(): number;
  /** Called before each piece is written; true breaks the link there. */
  drop?(pieceLength: number): boolean;
  /** What an app that was killed left behind on the cable: an unread answer, half a file, or a session that will not end. */
  leftOver?: 'answer' | 'transfer' | 'session';
  /** The camera's clock runs ahead by this much. */
  clockErrorMs?: number;
}

export interface Identity {
  manufacturer: string;
  model: string;
  extensionId: number;
}

const DCIM_HANDLE = 0x90000000;
const FIRST_FILE_HANDLE = 0x91900001;
const EMPTY_SLOT = 0x00020000;
const CARD_BYTES = 128e9;
const DCF_LAYOUT = 3;
const PTP_VERSION = 100;

export const bytesAnswer = (data: Writer): Answer => ({ data: contentOf(data.done()) });

export abstract class Body {
  abstract readonly brand: Brand;
  abstract readonly identity: Identity;
  serial = '0123456789';
  readonly card = new Map<number, StoredObject>();
  /** Bare values, by property code. */
  readonly properties = new Map<number, Uint8Array>();
  /** How often each operation was asked for. */
  readonly requestCounts = new Map<number, number>();
  pushEvent: (event: Message) => void = () => {};
  protected inSession = false;
  protected description: Description | null = null;
  protected emptySlots = [EMPTY_SLOT];
  private nextHandle = FIRST_FILE_HANDLE;
  private watching = false;
  private readonly waitingForClient: (() => void)[] = [];

  constructor(
    readonly faults: Faults,
    private readonly now: () => number = Date.now,
  ) {
    this.insertEmptyCard();
  }

  protected abstract vendorOperations(): Operations;
  /** Puts one new file wherever the body's settings send it. */
  protected abstract record(object: StoredObject): void;

  /** Takes a real camera's name and settings, and from then on refuses what that camera does not list. */
  takeOn(description: Description): void {
    const { manufacturer, model, values } = (this.description = description);
    Object.assign(this.identity, { manufacturer, model });
    for (const [code, { length }] of this.properties) {
      if (!this.describes(code)) this.properties.delete(code);
      else if (values.has(code) && length > 0 && length <= 4) {
        this.properties.set(code, new Writer().u32(values.get(code)!).done().slice(0, length));
      }
    }
  }

  protected describes(property: number): boolean {
    const { properties, refused } = this.description ?? {};
    return (properties?.includes(property) ?? true) && !refused?.includes(property);
  }

  protected stores(): Store[] {
    return [{ id: STORAGE_ID, isRemovable: true }];
  }

  get time(): number {
    return this.now() + (this.faults.clockErrorMs ?? 0);
  }

  /** One press of the shutter; several files are its RAW and JPEG. */
  shoot(files: readonly SimulatedFile[]): void {
    const capturedAt = this.time;
    for (const file of files) this.record(this.describe(file, capturedAt));
  }

  /** Puts a file on the card without announcing it. */
  preload(file: SimulatedFile, capturedAt: number): void {
    const object = this.describe(file, capturedAt);
    this.card.set(object.handle, object);
  }

  insertEmptyCard(): void {
    const folder = { ...contentOf(NO_BYTES), name: 'DCIM', format: Format.Folder, capturedAt: 0 };
    this.card.clear();
    this.card.set(DCIM_HANDLE, { ...folder, handle: DCIM_HANDLE, storage: STORAGE_ID, parent: 0 });
  }

  /** As after a battery swap: the same files under other handles. */
  renumber(): void {
    for (const object of [...this.card.values()].filter(({ format }) => format !== Format.Folder)) {
      const handle = this.nextHandle++;
      this.card.delete(object.handle);
      this.card.set(handle, { ...object, handle });
    }
  }

  private describe(file: SimulatedFile, capturedAt: number): StoredObject {
    return {
      ...file,
      handle: this.nextHandle++,
      storage: STORAGE_ID,
      parent: DCIM_HANDLE,
      format: formatOf(file.name),
      capturedAt,
    };
  }

  /** Resolves once a client is set up and polling for shots. */
  connected(): Promise<void> {
    return this.watching ? Promise.resolve() : new Promise((resolve) => this.waitingForClient.push(resolve));
  }

  protected clientIsWatching(): void {
    this.watching = true;
    for (const resolve of this.waitingForClient.splice(0)) resolve();
  }

  /** The link has gone, politely or not. */
  disconnected(): void {
    this.inSession = false;
    this.watching = false;
    this.pushEvent = () => {};
  }

  handle(request: Request): Answer {
    const { code, params, data = NO_BYTES } = request;
    this.requestCounts.set(code, (this.requestCounts.get(code) ?? 0) + 1);
    const operation = this.operations()[code];
    const isListed = this.description?.operations?.includes(code) ?? true;
    if (!operation || !isListed) return { status: Status.OperationNotSupported };
    if (this.faults.leftOver === 'session') return { status: Status.InvalidTransactionId };
    if (!this.inSession && code !== Op.OpenSession && code !== Op.GetDeviceInfo) {
      return { status: Status.SessionNotOpen };
    }
    const status = this.faults.refuse?.(request, this.find(params[0] ?? 0)?.name);
    return status ? { status } : operation(params, new Reader(data));
  }

  protected find(handle: number): StoredObject | undefined {
    return this.card.get(handle);
  }

  protected withObject(handle: number | undefined, answer: (object: StoredObject) => Answer): Answer {
    const object = this.find(handle ?? 0);
    return object ? answer(object) : { status: Status.InvalidHandle };
  }

  protected partialObject([handle, offset = 0, limit = 0]: readonly number[]): Answer {
    return this.withObject(handle, (object) => {
      if (offset > object.size) return { status: Status.InvalidParameter };
      const size = Math.min(limit, object.size - offset);
      return { params: [size], data: { size, read: (from, length) => object.read(offset + from, length) } };
    });
  }

  protected getProperty(code: number): Uint8Array | undefined {
    return this.properties.get(code);
  }

  protected setProperty(code: number, value: Uint8Array): Answer {
    if (!this.properties.has(code)) return { status: Status.PropNotSupported };
    this.properties.set(code, Uint8Array.from(value));
    return {};
  }

  private listCard([storage, , parent = 0]: readonly number[]): Answer {
    if (storage === EMPTY_SLOT) return { status: Status.StoreUnavailable };
    const folder = parent === ROOT_FOLDER ? 0 : parent;
    const objects = [...this.card.values()].filter((object) => parent === 0 || object.parent === folder);
    const handles = objects.map(({ handle }) => handle);
    return bytesAnswer(new Writer().array(4, handles));
  }

  private deviceInfo(): Answer {
    const { manufacturer, model, extensionId } = this.identity;
    const info = new Writer().u16(PTP_VERSION).u32(extensionId).u16(PTP_VERSION).string('').u16(0);
    const operations = this.description?.operations ?? Object.keys(this.operations()).map(Number);
    const properties = this.description?.properties ?? [...this.properties.keys()];
    for (const codes of [operations, [], properties, [Format.Jpeg], [Format.Jpeg]]) {
      info.array(2, codes);
    }
    return bytesAnswer(info.string(manufacturer).string(model).string('1.0').string(this.serial));
  }

  private operations(): Operations {
    return {
      [Op.GetDeviceInfo]: () => this.deviceInfo(),
      [Op.OpenSession]: () => {
        const status = this.inSession ? Status.SessionAlreadyOpen : Status.Ok;
        this.inSession = true;
        return { status };
      },
      [Op.CloseSession]: () => {
        this.inSession = this.watching = false;
        return {};
      },
      [Op.GetStorageIds]: () =>
        bytesAnswer(new Writer().array(4, [...this.stores().map(({ id }) => id), ...this.emptySlots])),
      [Op.GetStorageInfo]: ([id]) => {
        const store = this.stores().find((other) => other.id === id);
        if (!store) return { status: Status.StoreUnavailable };
        const type = store.isRemovable ? StoreType.RemovableRam : StoreType.BuiltInRam;
        return bytesAnswer(new Writer().u16(type, DCF_LAYOUT, 0).u64(CARD_BYTES).u64(CARD_BYTES).u32(0).u8(0, 0));
      },
      [Op.GetObjectHandles]: (params) => this.listCard(params),
      [Op.GetObjectInfo]: ([handle]) =>
        this.withObject(handle, (object) => ({ data: contentOf(encodeObjectInfo(object)) })),
      [Op.GetObject]: ([handle]) => this.withObject(handle, (data) => ({ data })),
      [Op.DeleteObject]: ([handle = 0]) => (this.card.delete(handle) ? {} : { status: Status.InvalidHandle }),
      [Op.GetPropValue]: ([code = 0]) => {
        const value = this.getProperty(code);
        return value ? { data: contentOf(value) } : { status: Status.PropNotSupported };
      },
      [Op.SetPropValue]: ([code = 0], data) => this.setProperty(code, data.bytes(data.remaining)),
      ...this.vendorOperations(),
    };
  }
}
