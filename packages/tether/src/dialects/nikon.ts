import type { Camera, SaveFile } from '../camera-link';
import { NO_BYTES, Reader, Writer } from '../ptp/bytes';
import { isRefusal, optional } from '../ptp/client';
import { Op, Prop, PtpEventCode, Status } from '../ptp/codes';
import { cameraKey } from '../session/entries';
import type { Message } from '../transport/transport';
import { Alarm, every } from '../waiting';
import { CardWatch } from './card-watch';
import {
  cameraFile,
  cardNotices,
  type DialectContext,
  IDLE_POLL_MS,
  isPhoto,
  percentage,
  pollPace,
  Reconnect,
  STATUS_EVERY_MS,
} from './dialect';
import { Retries } from './retries';

export const NikonOp = {
  GetEvents: 0x90c7,
  GetEventsEx: 0x941c,
  ConfirmPairing: 0x935a,
  SetApplicationMode: 0x9435,
  GetPairingCode: 0x952b,
} as const;
export const NikonProp = { RecordingMedia: 0xd10b, ApplicationMode: 0xd1f0 } as const;
export const NikonMedia = { Card: 0, Memory: 1 } as const;
export const NIKON_ADDED_IN_MEMORY = 0xc101;
export const NIKON_MEMORY_HANDLE = 0xffff0001;

const PAIRING_POLLS = 10;
const PAIRING_PAUSE_MS = 300;
const PAIRED_JOURNAL = 'nikon-paired';

export function parseNikonEvents(data: Uint8Array, operation: number): Message[] {
  if (data.length === 0) return [];
  const reader = new Reader(data);
  const extended = operation === NikonOp.GetEventsEx;
  const count = reader.u16();
  if (extended) reader.skip(2);
  const events: Message[] = [];
  while (events.length < count) {
    const code = reader.u16();
    events.push({ code, params: reader.list(extended ? reader.u16() : 1, 4) });
  }
  return events;
}

/** Newer bodies pair once over Wi-Fi, and restart their network when the owner confirms. */
async function pair({ client, device, link, journal, scope, report }: DialectContext): Promise<void> {
  if (link !== 'wifi' || !device.operations.includes(NikonOp.GetPairingCode)) return;
  const key = cameraKey(device);
  if ((await journal.read(PAIRED_JOURNAL)).split('\n').includes(key)) return;
  for (let polls = 0; polls < PAIRING_POLLS; polls++) {
    if ((await optional(client.call(NikonOp.GetPairingCode)))?.length) {
      await client.call(NikonOp.ConfirmPairing, [Status.Ok]);
      await journal.append(PAIRED_JOURNAL, `\n${key}\n`);
      report({ label: 'Confirm the pairing on the camera', fraction: null });
      throw new Reconnect();
    }
    await scope.sleep(PAIRING_PAUSE_MS);
  }
}

/** Without application mode the body's playback button is dead while it is connected. */
async function allowPlayback({ client, device }: DialectContext): Promise<void> {
  if (device.operations.includes(NikonOp.SetApplicationMode)) {
    await optional(client.call(NikonOp.SetApplicationMode, [1]));
  } else await optional(client.call(Op.SetPropValue, [NikonProp.ApplicationMode], new Writer().u8(1).done()));
}

export async function startNikon(context: DialectContext): Promise<Camera> {
  const { client, device, scope } = context;
  const pollOperation = [NikonOp.GetEventsEx, NikonOp.GetEvents].find((code) => device.operations.includes(code));
  const alarm = new Alarm(scope);
  const pace = pollPace(scope.clock);
  const retries = new Retries(scope.clock);
  const statusIsDue = every(scope.clock, STATUS_EVERY_MS);
  const pushed: Message[] = [];
  const inMemory: number[] = [];
  let savesToCard = true;
  let battery: number | null = null;

  async function refreshStatus(): Promise<void> {
    const toMemory = async (): Promise<boolean> =>
      (await client.property(NikonProp.RecordingMedia))?.u8() === NikonMedia.Memory;
    savesToCard = !(await toMemory());
    if (!savesToCard) {
      await optional(client.call(Op.SetPropValue, [NikonProp.RecordingMedia], new Writer().u8(NikonMedia.Card).done()));
      savesToCard = !(await toMemory());
    }
    battery = percentage((await client.property(Prop.BatteryLevel))?.u8());
  }

  /** Shots in memory share one handle and one name: each read takes the oldest. */
  async function fetchFromMemory(save: SaveFile): Promise<boolean> {
    const handle = inMemory[0];
    if (handle === undefined || !retries.isDue(handle)) return false;
    try {
      const info = await client.objectInfo(handle);
      if (isPhoto(info)) await save(cameraFile(info, (write) => client.readWhole(handle, info.size, write)));
      else await client.readWhole(handle, info.size, () => {});
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.status !== Status.InvalidHandle) {
        retries.fail(handle);
        return true;
      }
    }
    inMemory.shift();
    retries.forget(handle);
    return true;
  }

  client.transport.onEvent = (event) => {
    pushed.push(event);
    alarm.ring();
  };
  await pair(context);
  await allowPlayback(context);
  if (statusIsDue()) await refreshStatus();
  const card = await CardWatch.start(context, 'nikon');

  return {
    brand: 'nikon',
    model: device.model,
    catchesUp: true,
    status: () => ({
      battery,
      notices: [...cardNotices('nikon', savesToCard), ...card.notices()],
      heldBack: card.heldBack(),
    }),
    answerHeldBack: (belong) => card.answerHeldBack(belong),
    async poll(save) {
      const data = (pollOperation && (await optional(client.call(pollOperation)))) || NO_BYTES;
      for (const { code, params } of [...pushed.splice(0), ...parseNikonEvents(data, pollOperation ?? 0)]) {
        const [handle = 0] = params;
        if (code === PtpEventCode.ObjectAdded) card.announce(handle);
        if (code === NIKON_ADDED_IN_MEMORY) inMemory.push(handle || NIKON_MEMORY_HANDLE);
        if (code === PtpEventCode.StoreAdded || code === PtpEventCode.StoreRemoved) card.cardChanged();
      }
      if (statusIsDue()) await refreshStatus();
      if ((await fetchFromMemory(save)) || (await card.step(save))) pace.active();
      // In application mode nothing is pushed.
      else await alarm.wait(pollOperation ? pace.pause() : IDLE_POLL_MS);
    },
    leave: () => client.closeSession(),
  };
}
