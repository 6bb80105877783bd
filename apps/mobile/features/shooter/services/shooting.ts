import { createApi, findKey, within } from '@gallery/contract';
import { serverField } from '@/features/auth/server-field';
import { stopTethering } from '@/features/tether';
import { runUploads } from '@/features/uploads';
import { stopImport } from '@/features/uploads/services/importer';
import { routeEvent, type Uploads, uploadsOf } from '@/features/uploads/services/queue';
import { removeUploads } from '@/features/uploads/services/removal';
import { CAN_CHOOSE_SERVER, serverUrl } from '@/services/server-address';
import { NO_SHOOTER, type Shooter, useShooter } from '../stores/shooter-store';

const JOIN_TIMEOUT_MS = 20_000;

const keysServer = (): string => useShooter.getState().shooter?.server ?? '';
const api = createApi({
  baseUrl: keysServer,
  token: () => useShooter.getState().shooter?.key ?? null,
  credentials: 'omit',
});

/** By event and not by key, so that a new key takes up what a revoked one left. */
const uploadsFor = ({ event }: Shooter): Uploads => uploadsOf(`shooter-${event.id}`, { api, serverUrl: keysServer });

function serverIn(link: string): string {
  if (!CAN_CHOOSE_SERVER) return serverUrl();
  const found = serverField.safeParse(/https?:\/\/[^/\s#]+/i.exec(link)?.[0] ?? serverUrl());
  if (!found.success) throw new Error(`Use the key's whole link. ${found.error.issues[0]!.message}`);
  return found.data;
}

/** Asks before unsent files are given up. False if they were kept. */
export async function leave(): Promise<boolean> {
  const { shooter } = useShooter.getState();
  if (!shooter) return true;
  const { queue, started } = uploadsFor(shooter);
  stopImport(shooter.event.id);
  await Promise.all([stopTethering(shooter.event.id), started]);
  const unsent = queue.items().filter(({ state }) => state !== 'uploaded');
  if (unsent.length > 0 && !(await removeUploads(unsent))) return false;
  useShooter.setState(NO_SHOOTER);
  return true;
}

/** Takes a scanned or pasted link. */
export async function join(link: string): Promise<void> {
  const key = findKey(link);
  if (!key) throw new Error("That is not a shooter's key.");
  if (!useShooter.persist.hasHydrated()) await useShooter.persist.rehydrate();
  if (useShooter.getState().shooter?.key === key) return;
  const server = serverIn(link);
  const ask = createApi({ baseUrl: () => server, token: () => key, credentials: 'omit' });
  const holder = await within(JOIN_TIMEOUT_MS, (signal) => ask('GET /key', { signal }));
  const before = useShooter.getState().shooter;
  const isSameEvent = before?.event.id === holder.event.id && before.server === server;
  if (!isSameEvent && !(await leave())) return;
  const shooter = { ...holder, key, server };
  useShooter.setState({ shooter, hasEnded: false });
  uploadsFor(shooter).queue.hold('key-ended', false);
}

/** Sends the key's files until the returned function is called. */
export function runShooter(shooter: Shooter): () => void {
  const uploads = uploadsFor(shooter);
  const { queue } = uploads;
  queue.hold('key-ended', useShooter.getState().hasEnded);
  const stops = [
    routeEvent(shooter.event.id, uploads),
    runUploads(uploads),
    queue.subscribe((event) => {
      if (event.type === 'uploaded' && !event.known) useShooter.setState(({ safe }) => ({ safe: safe + 1 }));
      if (event.type === 'holds' && event.holds.includes('key-ended')) useShooter.setState({ hasEnded: true });
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
