import type { GuestPhoto } from '@gallery/contract';
import { PREVIEW_EDGE } from '@gallery/contract/rules';
import PhotoSwipe, { type SlideData } from 'photoswipe';
import 'photoswipe/style.css';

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

/** Room for a row of buttons, which never covers the photo unless the screen is low. */
const BAR = 64;
const LOW_SCREEN = 500;

interface SlidesListeners {
  /** `frame` is where controls can be put. */
  onShow(photoId: string, frame: HTMLElement): void;
  onClose(): void;
}

export interface Slides {
  /** Takes the gallery's latest list. */
  update(photos: GuestPhoto[]): void;
  destroy(): void;
}

export function openSlides(first: GuestPhoto[], startId: string, { onShow, onClose }: SlidesListeners): Slides {
  let photos = first;

  function open(index: number): PhotoSwipe {
    const opened = new PhotoSwipe({
      index,
      loop: false,
      counter: false,
      zoom: false,
      bgOpacity: 1,
      paddingFn: ({ y }) => ({ top: y > LOW_SCREEN ? BAR : 0, bottom: y > LOW_SCREEN ? BAR : 0, left: 0, right: 0 }),
      // It ignores keys and Back until an opening animation has ended.
      showHideAnimationType: 'none',
      errorMsg: 'This photo cannot be loaded. You may be offline, or it has been removed.',
    });
    opened.addFilter('numItems', () => photos.length);
    opened.addFilter('itemData', (_, at) => (photos[at] ? toSlide(photos[at], at) : {}));
    opened.on('change', () => onShow(photos[opened.currIndex]!.id, opened.element!));
    opened.on('keydown', (event) => void (opened.element?.querySelector('dialog[open]') && event.preventDefault()));
    opened.on('close', () => void (opened === viewer && onClose()));
    opened.init();
    opened.element?.setAttribute('aria-label', 'Photo viewer');
    return opened;
  }

  function destroy(): void {
    const closing = viewer;
    viewer = null;
    closing?.close();
  }

  let viewer: PhotoSwipe | null = null;
  viewer = open(
    Math.max(
      0,
      photos.findIndex(({ id }) => id === startId),
    ),
  );

  /** Photos that arrive above do not shift the slides, and later pages are added at the end. One that has gone goes. */
  function update(latest: GuestPhoto[]): void {
    if (!viewer) return;
    const places = new Map(latest.map(({ id }, index) => [id, index]));
    const remains = ({ id }: GuestPhoto): boolean => places.has(id);
    if (photos.every(remains)) {
      photos = [
        ...photos.map(({ id }) => latest[places.get(id)!]!),
        ...latest.slice(places.get(photos.at(-1)!.id)! + 1),
      ];
      return;
    }
    const next = photos.slice(viewer.currIndex).find(remains) ?? photos.filter(remains).at(-1);
    if (!next) return onClose();
    destroy();
    photos = latest;
    viewer = open(places.get(next.id)!);
  }

  return { update, destroy };
}
