import { splitFileName } from './rules';

export const MAX_GAP_SHOTS = 3000;
export const MAX_GAPS = 200;
export const LAST_NUMBER = 9999;

/** Shots that a camera numbered and never sent: the `count` before the file that came `next`. */
export interface ShotGap {
  count: number;
  next: { name: string; byteSize: number };
}

/** Without extensions, oldest first. A camera's names end in four digits, which run from 0001 to 9999 and round again. */
export function namesInGap({ count, next }: ShotGap): string[] {
  const [, prefix, digits] = /^(.*)(\d{4})$/.exec(splitFileName(next.name).stem) ?? [];
  if (prefix === undefined) return [];
  return Array.from({ length: count }, (_, index) => {
    const number = ((Number(digits) - count + index - 1 + LAST_NUMBER) % LAST_NUMBER) + 1;
    return prefix + String(number).padStart(4, '0');
  });
}
