export { runUploads, useUnsafeCount, useUploadQueue } from './hooks/use-upload-queue';
export { apiOfEvent, beginShot } from './services/queue';
