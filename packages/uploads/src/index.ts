export { type Clock, systemClock } from '@gallery/contract/clock';
export { type QueueOptions, UploadQueue } from './queue';
export * from './screening';
export * from './summary';
export type * from './types';
