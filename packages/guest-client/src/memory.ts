/** `localStorage` and AsyncStorage both fit. */
export interface DeviceStorage {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, value: string): void | Promise<void>;
}

/** A client's heart or note that the server has not confirmed. */
export type Change = { key: string; photoId: string } & ({ picked: boolean } | { note: string });

/** What this device keeps about one gallery. Never the password, and never the selfie. */
export interface Memory {
  device: string;
  pass?: string;
  matchId?: string;
  /** Sealed by the server, for "Keep looking for me". */
  ticket?: string;
  unsent?: Change[];
}

export interface DeviceMemory {
  recall(): Promise<Memory>;
  remember(change: Partial<Memory> | ((known: Memory) => Partial<Memory>)): Promise<void>;
}

export const randomKey = (): string => Math.random().toString(36).slice(2);

/** Other tabs share the storage, so it is read afresh for every use. */
export function createMemory(storage: () => DeviceStorage, key: string): DeviceMemory {
  const fresh = { device: randomKey() };
  // With storage blocked or full, changes last as long as the page.
  let unsaved: Partial<Memory> = {};
  let writing = Promise.resolve();

  async function read(): Promise<Memory> {
    try {
      return { ...fresh, ...(JSON.parse((await storage().getItem(key)) ?? '{}') as Partial<Memory>), ...unsaved };
    } catch {
      return { ...fresh, ...unsaved };
    }
  }

  async function write(decide: Parameters<DeviceMemory['remember']>[0]): Promise<void> {
    const known = await read();
    const change = typeof decide === 'function' ? decide(known) : decide;
    try {
      await storage().setItem(key, JSON.stringify({ ...known, ...change }));
      unsaved = {};
    } catch {
      unsaved = { ...unsaved, ...change };
    }
  }

  return { recall: () => writing.then(read), remember: (change) => (writing = writing.then(() => write(change))) };
}
