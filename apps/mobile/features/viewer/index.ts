export { PhotoViewer } from './components/photo-viewer';
