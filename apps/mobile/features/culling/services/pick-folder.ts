import type { Folder } from '@gallery/contract/sidecars';

/** A phone holds no catalogue of RAW files. */
export const pickFolder: (() => Promise<Folder | null>) | null = null;
