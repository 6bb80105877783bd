import type { Photo } from '@gallery/contract';
import { useMemo } from 'react';
import { useEventTimeZone } from '@/features/events/hooks/use-event-time-zone';

type Timed = Pick<Photo, 'capturedAt'>;

export interface EventClock {
  time(photo: Timed): string;
  /** From the first photo to the last, with their days if those differ. */
  span(photos: Timed[]): string;
}

/** Times as the clocks at the event showed them, wherever the book is made. */
export function useEventClock(eventId: string): EventClock {
  const timeZone = useEventTimeZone(eventId);
  return useMemo(() => {
    const formatter = (options: Intl.DateTimeFormatOptions): ((photo: Timed) => string) => {
      const format = new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
      return ({ capturedAt }) => format.format(new Date(capturedAt));
    };
    const time = formatter({ hour: '2-digit', minute: '2-digit' });
    const day = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
    return {
      time,
      span(photos) {
        const [first, last] = [photos[0], photos.at(-1)];
        if (!first || !last) return '';
        if (day(first) !== day(last)) return `${day(first)} to ${day(last)}`;
        return time(first) === time(last) ? `At ${time(first)}` : `${time(first)} to ${time(last)}`;
      },
    };
  }, [timeZone]);
}
