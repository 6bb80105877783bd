import { wrongMode } from '../advice';
import type { Camera, SaveFile } from '../camera-link';
import { Writer } from '../ptp/bytes';
import { isRefusal, optional } from '../ptp/client';
import { ALL_STORAGES, Op } from '../ptp/codes';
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
  UsbMode: 0xd16e,
  Priority: 0xd207,
  CardSaving: 0xd20c,
  KeepAlive: 0xd21c,
  Battery: 0xd36b,
} as const;
export const FUJI_TETHER_MODE = 5;
/** The other priority disables the shutter button and the dials. */
const FUJI_CAMERA_PRIORITY = 1;
export const FUJI_SAVE_RAW_AND_JPEG = 1;
const FUJI_LIVE_VIEW_HANDLE = 0x80000001;

export async function startFujifilm(context: DialectContext): Promise<Camera> {
  const { client, device, scope, link, calledBack } = context;
  const alarm = new Alarm(scope);
  const pace = pollPace(scope.clock);
  const retries = new Retries(scope.clock);
  const statusIsDue = every(scope.clock, STATUS_EVERY_MS);
  /** Queue slots that we have dealt with but not freed. */
  const kept = new Set<number>();
  let savesToCard = false;
  let battery: number | null = null;
  let skipped: string | null = null;

  const read = async (code: number): Promise<number | undefined> => (await client.property(code))?.u16();
  const write = (code: number, value: number): Promise<unknown> =>
    optional(client.call(Op.SetPropValue, [code], new Writer().u16(value).done()));

  async function expectTetherMode(): Promise<void> {
    if (!calledBack && (await read(FujiProp.UsbMode)) !== FUJI_TETHER_MODE) throw wrongMode('fujifilm');
  }

  async function readCardSaving(): Promise<boolean> {
    const isOn = (await read(FujiProp.CardSaving)) === FUJI_SAVE_RAW_AND_JPEG;
    // Slots are only ever freed straight after a save, so those left meanwhile are fetched once more.
    if (isOn && !savesToCard) kept.clear();
    return (savesToCard = isOn);
  }

  /**
   * The only place that sends DeleteObject. In tether mode it frees a slot of the transfer queue; in card-reader mode
   * it would erase the original. So both settings are read again each time.
   */
  async function freeSlot(handle: number): Promise<void> {
    await expectTetherMode();
    if (await readCardSaving()) await client.call(Op.DeleteObject, [handle]);
    else kept.add(handle);
  }

  async function refreshStatus(): Promise<void> {
    if ((await read(FujiProp.Priority)) !== FUJI_CAMERA_PRIORITY) await write(FujiProp.Priority, FUJI_CAMERA_PRIORITY);
    if (!(await readCardSaving())) {
      await write(FujiProp.CardSaving, FUJI_SAVE_RAW_AND_JPEG);
      await readCardSaving();
    }
    if (link === 'wifi') await write(FujiProp.KeepAlive, 0);
    battery = percentage(parseInt((await client.property(FujiProp.Battery))?.string() ?? '', 10));
  }

  async function fetch(handle: number, save: SaveFile): Promise<void> {
    try {
      const info = await client.objectInfo(handle);
      if (isPhoto(info)) {
        await save(cameraFile(info, (writePiece) => client.readWhole(handle, info.size, writePiece)));
        await freeSlot(handle);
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
  await expectTetherMode();
  if (statusIsDue()) await refreshStatus();

  return {
    brand: 'fujifilm',
    model: device.model,
    catchesUp: false,
    status: () => ({
      battery,
      notices: [
        ...cardNotices('fujifilm', savesToCard),
        ...unreadableNotices('fujifilm', retries.stuck),
        ...skippedNotices(skipped),
      ],
    }),
    async poll(save) {
      if (statusIsDue()) await refreshStatus();
      const queue = await optional(client.ids(Op.GetObjectHandles, [ALL_STORAGES, 0, 0]));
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
