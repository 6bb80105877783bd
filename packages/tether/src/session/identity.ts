import type { Journal } from '../platform';

export interface PairingIdentity {
  guid: Uint8Array;
  /** Shown on the camera when it asks its owner to confirm. */
  name: string;
}

const GUID_BYTES = 16;
const JOURNAL_NAME = 'identity';

/** Made once and kept: a camera refuses a GUID other than the one that it paired with. */
export async function loadIdentity(journal: Journal, randomUuid: () => string): Promise<PairingIdentity> {
  const find = async (): Promise<string | undefined> => /^[0-9a-f]{32}$/m.exec(await journal.read(JOURNAL_NAME))?.[0];
  if (!(await find())) await journal.append(JOURNAL_NAME, `\n${randomUuid().replace(/-/g, '').toLowerCase()}\n`);
  // Read back, so that two first starts at once agree.
  const digits = (await find())!;
  const guid = Uint8Array.from({ length: GUID_BYTES }, (_, at) => parseInt(digits.slice(at * 2, at * 2 + 2), 16));
  return { guid, name: `Gallery ${digits.slice(0, 4).toUpperCase()}` };
}
