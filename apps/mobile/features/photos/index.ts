export { useEventPhotos } from './hooks/use-event-photos';
export { clearCachedPhotos } from './services/photo-cache';
