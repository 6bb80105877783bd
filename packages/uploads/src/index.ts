export { type QueueOptions, UploadQueue } from './queue';
export { encodeWithinBudget, fitPreview } from './preview/budget';
export { makePreview, type Shrink } from './preview/make';
export { SMALL_FILE_BYTES } from './previews';
export * from './screening';
export * from './summary';
export type * from './types';
