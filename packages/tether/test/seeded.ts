import { createHash } from 'node:crypto';

export function seeded(seed: number) {
  let counter = 0;
  return () => createHash('md5').update(`${seed}:${counter++}`).digest().readUInt32LE() / 2 ** 32;
}
