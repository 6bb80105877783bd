import type { GuestPhoto } from '@gallery/contract';
import { PREVIEW_EDGE } from '@gallery/contract/rules';
import PhotoSwipe, { type SlideData } from 'photoswipe';
import 'photoswipe/style.css';

const LOAD_AHEAD = 10;
const DOWNLOAD_ICON =
  '<svg class="pswp__icn" viewBox="-4 -4 32 32" aria-hidden="true" style="fill:none;stroke:#fff;stroke-width:2;stroke-linecap:round;stroke-linejoin:round"><path d="M12 4v11m-5-5 5 5 5-5M5 20h14"/></svg>';

export interface ViewerSource {
  photos: GuestPhoto[];
  loadMore?: () => void;
}

function toSlide(photo: GuestPhoto, index: number): SlideData {
  const scale = Math.min(1, PREVIEW_EDGE / Math.max(photo.width, photo.height));
  return {
    src: photo.previewUrl,
    msrc: photo.thumbUrl,
    width: Math.round(photo.width * scale),
    height: Math.round(photo.height * scale),
    alt: `Photo ${index + 1}`,
  };
}

/** Photos that arrive above do not shift the slides; later pages are added at the end. */
export function openViewer(startId: string, source: () => ViewerSource): () => void {
  let { photos } = source();
  const viewer = new PhotoSwipe({
    index: photos.findIndex((photo) => photo.id === startId),
    loop: false,
    counter: false,
    bgOpacity: 1,
    showHideAnimationType: 'fade',
    showAnimationDuration: 200,
    hideAnimationDuration: 200,
    errorMsg: 'This photo cannot be loaded. You may be offline, or it has been removed.',
  });
  viewer.addFilter('numItems', () => photos.length);
  viewer.addFilter('itemData', (_, index) => (photos[index] ? toSlide(photos[index], index) : {}));
  viewer.on('change', () => {
    if (viewer.currIndex < photos.length - LOAD_AHEAD) return;
    const latest = source();
    const end = latest.photos.findIndex((photo) => photo.id === photos.at(-1)?.id);
    if (end >= 0) photos = [...photos, ...latest.photos.slice(end + 1)];
    if (viewer.currIndex >= photos.length - LOAD_AHEAD) latest.loadMore?.();
  });
  viewer.on('uiRegister', () => {
    viewer.element?.setAttribute('aria-label', 'Photo viewer');
    viewer.ui?.registerElement({
      name: 'download',
      title: 'Download',
      order: 8,
      isButton: true,
      tagName: 'a',
      html: DOWNLOAD_ICON,
      onInit(link) {
        link.setAttribute('download', '');
        viewer.on('change', () => link.setAttribute('href', photos[viewer.currIndex]?.downloadUrl ?? ''));
      },
    });
  });

  // A phone's Back button closes the viewer instead of leaving the gallery.
  const close = (): void => viewer.close();
  history.pushState('viewer', '');
  addEventListener('popstate', close);
  viewer.on('destroy', () => {
    removeEventListener('popstate', close);
    if (history.state === 'viewer') history.back();
  });
  viewer.init();
  return () => viewer.isOpen && viewer.destroy();
}
