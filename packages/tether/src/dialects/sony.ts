import { wrongMode } from '../advice';
import type { Camera, Notice, SaveFile } from '../camera-link';
import { Writer } from '../ptp/bytes';
import { isRefusal, optional } from '../ptp/client';
import { Alarm, every } from '../waiting';
import {
  cameraFile,
  cardNotices,
  type DialectContext,
  IDLE_POLL_MS,
  isPhoto,
  percentage,
  Reconnect,
  skippedNotices,
  STATUS_EVERY_MS,
  unreadableNotices,
} from './dialect';
import { Retries } from './retries';
import {
  parseSonyExtensions,
  parseSonyProperties,
  SONY_QUEUE_HANDLE,
  SONY_READY,
  SONY_VERSION,
  SonyDestination,
  SonyOp,
  SonyProp,
} from './sony-properties';

const STALE_SESSION = 0xa101;
const EXTENSION_TRIES = 20;
const EXTENSION_PAUSE_MS = 150;
/** Newer bodies ignore settings for about three seconds after connecting, and report them late. */
const SETTINGS_RETRY_MS = 1000;
const SETTINGS_EAGER_TRIES = 5;
const TransferSize = { Original: 1, Small: 2 };

const REDUCED: Notice = {
  kind: 'reduced',
  message: 'The camera is sending small copies. In PC Remote settings, set PC Save Image Size to Original.',
};

async function handshake({ client, scope }: DialectContext): Promise<void> {
  try {
    await client.call(SonyOp.Connect, [1, 0, 0]);
    await client.call(SonyOp.Connect, [2, 0, 0]);
  } catch (error) {
    if (!isRefusal(error, STALE_SESSION)) throw error;
    await client.closeSession();
    throw new Reconnect();
  }
  for (let tries = 1; ; tries++) {
    const data = await client.call(SonyOp.GetExtensions, [SONY_VERSION]);
    if (data.length > 2 && parseSonyExtensions(data).properties.length > 0) break;
    if (tries === EXTENSION_TRIES) throw wrongMode('sony');
    await scope.sleep(EXTENSION_PAUSE_MS);
  }
  await client.call(SonyOp.Connect, [3, 0, 0]);
}

export async function startSony(context: DialectContext): Promise<Camera> {
  const { client, device, scope } = context;
  const values = new Map<number, number | null>();
  const alarm = new Alarm(scope);
  const retries = new Retries(scope.clock);
  const eagerTryIsDue = every(scope.clock, SETTINGS_RETRY_MS);
  const lateTryIsDue = every(scope.clock, STATUS_EVERY_MS);
  let settingTries = 0;
  let skipped: string | null = null;

  async function readProperties(): Promise<void> {
    // A stale count must never lead to a read: reading an empty queue can crash the camera.
    values.delete(SonyProp.FilesWaiting);
    const data = await optional(client.call(SonyOp.GetAllProps));
    if (data?.length) for (const { code, value } of parseSonyProperties(data)) values.set(code, value);
  }

  async function fixSettings(): Promise<void> {
    const destination = values.get(SonyProp.Destination) ?? SonyDestination.Both;
    const isSmall = values.get(SonyProp.TransferSize) === TransferSize.Small;
    if (destination === SonyDestination.Both && !isSmall) return;
    if (!(settingTries < SETTINGS_EAGER_TRIES ? eagerTryIsDue() : lateTryIsDue())) return;
    settingTries++;
    const set = (code: number, value: Writer): Promise<unknown> =>
      optional(client.call(SonyOp.SetProp, [code], value.done()));
    if (destination !== SonyDestination.Both) await set(SonyProp.Destination, new Writer().u16(SonyDestination.Both));
    if (isSmall) await set(SonyProp.TransferSize, new Writer().u8(TransferSize.Original));
    await readProperties();
  }

  /** Reading a file takes it off the queue, so one that we cannot use is read too. */
  async function fetchNext(save: SaveFile): Promise<void> {
    try {
      const info = await client.objectInfo(SONY_QUEUE_HANDLE);
      const file = cameraFile(info, (write) => client.readWhole(SONY_QUEUE_HANDLE, info.size, write));
      if (isPhoto(info)) await save(file);
      else {
        await file.read(() => {});
        skipped = info.name;
      }
      retries.forget(SONY_QUEUE_HANDLE);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      retries.fail(SONY_QUEUE_HANDLE);
    }
  }

  function notices(): Notice[] {
    const destination = values.get(SonyProp.Destination);
    const notSent: Notice = {
      kind: 'reduced',
      message: 'The camera is keeping shots to itself. In PC Remote settings, set Still Img. Save Dest. to PC+Camera.',
    };
    return [
      // Old bodies do not report the setting, so it cannot be vouched for.
      ...cardNotices('sony', destination === SonyDestination.Both || destination === SonyDestination.Card),
      ...(destination === SonyDestination.Card ? [notSent] : []),
      ...(values.get(SonyProp.TransferSize) === TransferSize.Small ? [REDUCED] : []),
      ...unreadableNotices('sony', retries.stuck),
      ...skippedNotices(skipped),
    ];
  }

  client.transport.onEvent = () => alarm.ring();
  await handshake(context);
  await readProperties();
  await fixSettings();

  return {
    brand: 'sony',
    model: device.model,
    catchesUp: false,
    status: () => ({ battery: percentage(values.get(SonyProp.Battery)), notices: notices() }),
    async poll(save) {
      await readProperties();
      await fixSettings();
      const isWaiting = (values.get(SonyProp.FilesWaiting) ?? 0) > SONY_READY;
      if (isWaiting && retries.isDue(SONY_QUEUE_HANDLE)) await fetchNext(save);
      else await alarm.wait(IDLE_POLL_MS);
    },
    leave: () => client.closeSession(),
  };
}
