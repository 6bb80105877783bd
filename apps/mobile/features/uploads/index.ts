export { runUploads, useUnsafeCount, useUploadQueue } from './hooks/use-upload-queue';
export { apiOfEvent, beginShot, discardUploads } from './services/queue';
