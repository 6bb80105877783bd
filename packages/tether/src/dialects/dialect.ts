import type { Clock } from '@gallery/contract/clock';
import { plural } from '@gallery/contract/plural';
import { type Brand, kindOfName, MAX_FILE_BYTES } from '@gallery/contract/rules';
import { CARD_ADVICE, MODE_ADVICE } from '../advice';
import type { Attempt, Camera, CameraFile, LinkKind, Notice } from '../camera-link';
import type { Journal } from '../platform';
import type { PtpClient } from '../ptp/client';
import { Format } from '../ptp/codes';
import { type DeviceInfo, type ObjectInfo, parseDate } from '../ptp/datasets';

export interface DialectContext extends Attempt {
  client: PtpClient;
  device: DeviceInfo;
  link: LinkKind;
  eventId: string;
  journal: Journal;
  /** The camera called back, which a Fujifilm does only in its wireless tether mode. */
  calledBack: boolean;
}

/** Prepares a camera whose session is open. */
export type Dialect = (context: DialectContext) => Promise<Camera>;

/** Thrown when the camera restarts its network as part of starting up: connect again. */
export class Reconnect extends Error {}

export const STATUS_EVERY_MS = 10_000;
/** For bodies that push an event when there is something to poll for. */
export const IDLE_POLL_MS = 250;
const QUICK_POLL_MS = 25;
const SHOOTING_PAUSE_MS = 60_000;

/** For bodies that push nothing: poll quickly while the photographer is shooting, and spare the batteries otherwise. */
export function pollPace(clock: Clock): { active(): void; pause(): number } {
  let lastActive = clock.now();
  return {
    active: () => void (lastActive = clock.now()),
    pause: () => (clock.now() - lastActive < SHOOTING_PAUSE_MS ? QUICK_POLL_MS : IDLE_POLL_MS),
  };
}

export function percentage(value: number | null | undefined): number | null {
  return typeof value === 'number' && value >= 0 && value <= 100 ? value : null;
}

export function isPhoto({ name, format, size }: ObjectInfo): boolean {
  if (format === Format.Folder || size > MAX_FILE_BYTES) return false;
  return kindOfName(name) !== null || format === Format.Jpeg;
}

export function cameraFile(info: ObjectInfo, read: CameraFile['read']): CameraFile {
  const name = kindOfName(info.name) ? info.name : `${info.name || 'IMG'}.JPG`;
  return { name, size: info.size, capturedAt: parseDate(info.captureDate), read };
}

export function cardNotices(brand: Brand, savesToCard: boolean): Notice[] {
  if (savesToCard) return [];
  return [{ kind: 'card-off', message: `Shots may not be reaching the camera’s card. ${CARD_ADVICE[brand]}` }];
}

export function unreadableNotices(brand: Brand, count: number): Notice[] {
  if (count === 0) return [];
  const message = `The camera will not hand over ${plural(count, 'file')}. Still trying. ${MODE_ADVICE[brand]}`;
  return [{ kind: 'unreadable', message }];
}

export function skippedNotices(lastName: string | null): Notice[] {
  if (lastName === null) return [];
  return [
    {
      kind: 'skipped',
      message: `${lastName} was not fetched: only JPEG, HEIF and RAW photos up to ${MAX_FILE_BYTES / 1024 ** 2} MB are.`,
    },
  ];
}
