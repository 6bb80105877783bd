import type { Journal } from '../platform';
import type { DeviceInfo } from '../ptp/datasets';
import { storing } from './saving';

const MAX_NAME_CHARS = 64;

export type Entry = [kind: string, value: string];

export function cameraKey({ model, serial }: DeviceInfo): string {
  return `${model}-${serial}`.replace(/[^a-z0-9]+/gi, '-').slice(0, MAX_NAME_CHARS);
}

/** Each entry is a line between newlines, so one torn by a crash is ignored. */
export async function readEntries(journal: Journal, name: string): Promise<Entry[]> {
  const lines = (await journal.read(name)).matchAll(/^(\w+) (.*);$/gm);
  return [...lines].map(([, kind, value]) => [kind!, value!]);
}

export function appendEntries(journal: Journal, name: string, entries: readonly Entry[]): Promise<void> {
  const lines = entries.map(([kind, value]) => `${kind} ${value.replace(/\s/g, ' ')};`);
  return storing(journal.append(name, `\n${lines.join('\n')}\n`));
}
