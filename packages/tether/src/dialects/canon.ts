import type { Camera, SaveFile } from '../camera-link';
import { NO_BYTES, Writer } from '../ptp/bytes';
import { isRefusal, optional } from '../ptp/client';
import { Format, Op, Prop, ROOT_FOLDER, Status } from '../ptp/codes';
import type { ObjectInfo } from '../ptp/datasets';
import { Alarm, every } from '../waiting';
import { CANON_HOST_ONLY, CanonOp, CanonProp, parseCanonEvents } from './canon-events';
import { CardWatch, storageIds } from './card-watch';
import {
  cameraFile,
  cardNotices,
  type DialectContext,
  isPhoto,
  percentage,
  pollPace,
  STATUS_EVERY_MS,
  unreadableNotices,
} from './dialect';
import { Retries } from './retries';

const FIRST_POLL_TRIES = 10;
const FIRST_POLL_PAUSE_MS = 50;
const REMOTE_MODE = { off: 0, on: 1, compact: 0x15 };
const COMPACT_MODELS = /^Canon EOS M(?!6 Mark II)/;
const SET_PROP_BYTES = 12;
const BATTERY_STEPS: Record<number, number> = { 0: 5, 5: 25, 1: 50, 4: 75, 2: 100 };
const EXTENSIONS: Record<number, string> = { [Format.Jpeg]: 'JPG', 0xb103: 'CR2', 0xb108: 'CR3', 0xb10b: 'HIF' };

export async function startCanon(context: DialectContext): Promise<Camera> {
  const { client, device, scope } = context;
  const values = new Map<number, number>();
  const held = new Map<number, ObjectInfo>();
  const retries = new Retries(scope.clock);
  const alarm = new Alarm(scope);
  const pace = pollPace(scope.clock);
  const statusIsDue = every(scope.clock, STATUS_EVERY_MS);
  const announcedEarly: number[] = [];
  let card: CardWatch | null = null;
  let destinations: number[] = [];
  let battery: number | null = null;

  async function readEvents(): Promise<number> {
    const events = parseCanonEvents((await optional(client.call(CanonOp.GetEvent))) ?? NO_BYTES);
    for (const event of events) {
      if (event.kind === 'added' && card) card.announce(event.handle);
      else if (event.kind === 'added') announcedEarly.push(event.handle);
      else if (event.kind === 'held') {
        const name = `IMG_${event.handle.toString(16)}.${EXTENSIONS[event.format] ?? 'BIN'}`;
        held.set(event.handle, { name, storage: 0, format: event.format, size: event.size, captureDate: '' });
      } else if (event.kind === 'value') values.set(event.property, event.value);
      else if (event.kind === 'allowed' && event.property === CanonProp.Destination) destinations = event.values;
      else if (event.kind === 'sleepy') await optional(client.call(CanonOp.KeepAwake));
      else if (event.kind === 'card-changed') card?.cardChanged();
    }
    return events.length;
  }

  /** Rewriting the current value answers busy, so only "host only" is changed. The next poll reads it back. */
  async function saveToCard(): Promise<void> {
    const toCard = destinations.find((value) => value !== CANON_HOST_ONLY);
    if (values.get(CanonProp.Destination) !== CANON_HOST_ONLY || toCard === undefined) return;
    const data = new Writer().u32(SET_PROP_BYTES, CanonProp.Destination, toCard).done();
    await optional(client.call(CanonOp.SetPropValue, [], data));
    await readEvents();
  }

  async function refreshStatus(): Promise<void> {
    await optional(client.call(CanonOp.KeepAwake));
    await saveToCard();
    const level = device.properties.includes(Prop.BatteryLevel) ? await client.property(Prop.BatteryLevel) : null;
    battery = percentage(level?.u8());
  }

  async function fetchHeld(save: SaveFile): Promise<boolean> {
    const next = [...held].find(([handle]) => retries.isDue(handle));
    if (!next) return false;
    const [handle, announced] = next;
    try {
      // The record's own name is unreliable.
      const described = await optional(client.objectInfo(handle));
      const info = described && isPhoto(described) && described.size > 0 ? described : announced;
      if (isPhoto(info)) await save(cameraFile(info, (write) => client.readInChunks(handle, info.size, write)));
      await optional(client.call(CanonOp.TransferComplete, [handle]));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.status !== Status.InvalidHandle) {
        retries.fail(handle);
        return true;
      }
    }
    held.delete(handle);
    retries.forget(handle);
    return true;
  }

  client.transport.onEvent = () => alarm.ring();
  const [mode, otherMode] = COMPACT_MODELS.test(device.model)
    ? [REMOTE_MODE.compact, REMOTE_MODE.on]
    : [REMOTE_MODE.on, REMOTE_MODE.compact];
  if (!(await optional(client.call(CanonOp.SetRemoteMode, [mode]))))
    await client.call(CanonOp.SetRemoteMode, [otherMode]);
  await client.call(CanonOp.SetEventMode, [1]);
  for (let tries = 1; (await readEvents()) === 0 && tries < FIRST_POLL_TRIES; tries++) {
    await scope.sleep(FIRST_POLL_PAUSE_MS);
  }
  if (statusIsDue()) await refreshStatus();
  // The 1500D hangs unless each card's root is listed first.
  for (const storage of await storageIds(context)) {
    await optional(client.call(Op.GetObjectHandles, [storage, 0, ROOT_FOLDER]));
  }
  const watch = (card = await CardWatch.start(context, 'canon'));
  for (const handle of announcedEarly) watch.announce(handle);

  return {
    brand: 'canon',
    model: device.model,
    catchesUp: true,
    status: () => ({
      battery: battery ?? BATTERY_STEPS[values.get(CanonProp.Battery) ?? -1] ?? null,
      notices: [
        ...cardNotices('canon', values.get(CanonProp.Destination) !== CANON_HOST_ONLY),
        ...unreadableNotices('canon', retries.stuck),
        ...watch.notices(),
      ],
      heldBack: watch.heldBack(),
    }),
    answerHeldBack: (belong) => watch.answerHeldBack(belong),
    async poll(save) {
      await readEvents();
      if (statusIsDue()) await refreshStatus();
      if ((await fetchHeld(save)) || (await watch.step(save))) pace.active();
      else await alarm.wait(pace.pause());
    },
    async leave() {
      // Off and on again gives the body its display back.
      await optional(client.call(CanonOp.SetRemoteMode, [REMOTE_MODE.off]));
      await optional(client.call(CanonOp.SetRemoteMode, [REMOTE_MODE.on]));
      await optional(client.call(CanonOp.SetEventMode, [0]));
      await client.closeSession();
    },
  };
}
