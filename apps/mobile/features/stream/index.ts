export { PhotoGrid } from './components/photo-grid';
export { useEventPhotos, useEventStream } from './hooks/use-event-photos';
export { usePhotoActions } from './hooks/use-photo-actions';
export { clearCachedPhotos } from './services/photo-cache';
