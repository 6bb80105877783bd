export { systemClock } from './clock';
export { type QueueOptions, UploadQueue } from './queue';
export * from './screening';
export * from './summary';
export type * from './types';
