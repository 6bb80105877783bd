import { wrongMode } from '../advice';
import type { Camera, Notice, SaveFile } from '../camera-link';
import { Reader, Writer } from '../ptp/bytes';
import { isRefusal, optional } from '../ptp/client';
import { ALL_STORAGES, Op, Status, StoreType } from '../ptp/codes';
import { Alarm, every } from '../waiting';
import {
  cameraFile,
  cardNotices,
  type DialectContext,
  isPhoto,
  percentage,
  pollPace,
  skippedNotices,
  STATUS_EVERY_MS,
  unreadableNotices,
} from './dialect';
import { Retries } from './retries';

export const FujiProp = {
  Priority: 0xd207,
  CardSaving: 0xd20c,
  KeepAlive: 0xd21c,
  Battery: 0xd36b,
} as const;
/** The other priority disables the shutter button and the dials. */
const FUJI_CAMERA_PRIORITY = 1;
export const FUJI_SAVE_RAW_AND_JPEG = 1;
const FUJI_LIVE_VIEW_HANDLE = 0x80000001;

const CARD_UNKNOWN: Notice = {
  kind: 'card-unknown',
  message: 'This camera does not say whether tethered shots also reach its card. Take one, and look for it there.',
};

/** Whether each store is the transfer queue, which is built-in memory. A card can have the same id in another mode. */
async function readStores({ client }: DialectContext): Promise<Map<number, boolean>> {
  const stores = new Map<number, boolean>();
  // A camera that is only busy must not be taken for a card reader.
  const unlessAbsent = (error: unknown): null => {
    if (isRefusal(error) && error.status !== Status.Busy) return null;
    throw error;
  };
  for (const id of (await client.ids(Op.GetStorageIds).catch(unlessAbsent)) ?? []) {
    const info = await client.call(Op.GetStorageInfo, [id]).catch(unlessAbsent);
    stores.set(id, Boolean(info?.length && new Reader(info).u16() === StoreType.BuiltInRam));
  }
  return stores;
}

export async function startFujifilm(context: DialectContext): Promise<Camera> {
  const { client, device, scope, link, calledBack } = context;
  const alarm = new Alarm(scope);
  const pace = pollPace(scope.clock);
  const retries = new Retries(scope.clock);
  const statusIsDue = every(scope.clock, STATUS_EVERY_MS);
  /** Queue slots that we have dealt with but not freed. */
  const kept = new Set<number>();
  let stores = new Map<number, boolean>();
  /** Null on a body that lacks the setting. */
  let savesToCard: boolean | null = null;
  let battery: number | null = null;
  let skipped: string | null = null;

  const read = async (code: number): Promise<number | undefined> => (await client.property(code))?.u16();
  const write = (code: number, value: number): Promise<unknown> =>
    optional(client.call(Op.SetPropValue, [code], new Writer().u16(value).done()));

  /** Only its wireless tether mode calls back, so there a camera that lists no stores shows nothing but its queue. */
  const isQueue = (store: number): boolean => stores.get(store) ?? (calledBack && stores.size === 0);

  async function readCardSaving(): Promise<boolean | null> {
    const setting = await read(FujiProp.CardSaving);
    if (setting === undefined) return savesToCard;
    const isOn = setting === FUJI_SAVE_RAW_AND_JPEG;
    // Slots are only ever freed straight after a save, so those left meanwhile are fetched once more.
    if (isOn && !savesToCard) kept.clear();
    return (savesToCard = isOn);
  }

  /** The only place that sends DeleteObject. On a card it would erase the original, so the store is looked at afresh. */
  async function freeSlot(handle: number, store: number): Promise<void> {
    stores = await readStores(context);
    if (isQueue(store) && (await readCardSaving()) !== false) await client.call(Op.DeleteObject, [handle]);
    else kept.add(handle);
  }

  async function listQueue(): Promise<number[]> {
    const ids = [...stores.keys()];
    const handles: number[] = [];
    for (const id of ids.every(isQueue) ? [ALL_STORAGES] : ids.filter(isQueue)) {
      handles.push(...(await client.ids(Op.GetObjectHandles, [id, 0, 0])));
    }
    return handles;
  }

  async function refreshStatus(): Promise<void> {
    stores = await readStores(context);
    if (!(stores.size > 0 ? [...stores.values()].includes(true) : calledBack)) throw wrongMode('fujifilm');
    if ((await read(FujiProp.Priority)) !== FUJI_CAMERA_PRIORITY) await write(FujiProp.Priority, FUJI_CAMERA_PRIORITY);
    if ((await readCardSaving()) === false) {
      await write(FujiProp.CardSaving, FUJI_SAVE_RAW_AND_JPEG);
      await readCardSaving();
    }
    if (link === 'wifi') await write(FujiProp.KeepAlive, 0);
    battery = percentage(parseInt((await client.property(FujiProp.Battery))?.string() ?? '', 10));
  }

  async function fetch(handle: number, save: SaveFile): Promise<void> {
    try {
      const info = await client.objectInfo(handle);
      if (!isQueue(info.storage)) kept.add(handle);
      else if (isPhoto(info)) {
        await save(cameraFile(info, (writePiece) => client.readWhole(handle, info.size, writePiece)));
        await freeSlot(handle, info.storage);
      } else {
        skipped = info.name;
        kept.add(handle);
      }
      retries.forget(handle);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      retries.fail(handle);
    }
  }

  client.transport.onEvent = () => alarm.ring();
  if (statusIsDue()) await refreshStatus();

  return {
    brand: 'fujifilm',
    model: device.model,
    catchesUp: false,
    status: () => ({
      battery,
      notices: [
        ...(savesToCard === null ? [CARD_UNKNOWN] : cardNotices('fujifilm', savesToCard)),
        ...unreadableNotices('fujifilm', retries.stuck),
        ...skippedNotices(skipped),
      ],
    }),
    async poll(save) {
      if (statusIsDue()) await optional(refreshStatus());
      const queue = await optional(listQueue());
      if (queue) {
        // The camera gives a freed slot's handle to a later shot.
        const listed = new Set(queue);
        for (const handle of [...kept]) if (!listed.has(handle)) kept.delete(handle);
        retries.keepOnly(listed);
      }
      const next = queue?.find(
        (handle) => handle !== FUJI_LIVE_VIEW_HANDLE && !kept.has(handle) && retries.isDue(handle),
      );
      if (next === undefined) return alarm.wait(pace.pause());
      await fetch(next, save);
      pace.active();
    },
    leave: () => client.closeSession(),
  };
}
