export { useUnsafeCount, useUploadQueue } from './hooks/use-upload-queue';
export { beginShot, discardUploads } from './services/queue';
