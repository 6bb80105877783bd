import { LRUCache } from 'lru-cache';

/**
 * A HEIF takes several times as long to decode as to analyse, so its thumbnail's job leaves the converted photo here, under
 * the original's key. An analysis that runs much later, or in another process, decodes it again.
 */
const converted = new LRUCache<string, Uint8Array>({
  maxSize: 128 * 1024 * 1024,
  sizeCalculation: ({ length }) => length,
  ttl: 60_000,
  ttlAutopurge: true,
});

export function keepConverted(key: string, jpeg: Uint8Array): void {
  converted.set(key, jpeg);
}

export function takeConverted(key: string): Uint8Array | undefined {
  const jpeg = converted.get(key);
  converted.delete(key);
  return jpeg;
}
