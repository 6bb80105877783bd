import { isKnownTimeZone } from '@gallery/contract/rules';
import { useMemo } from 'react';
import { useEvent } from './use-events';

/** Undefined, which means the device's own, when an older phone does not know the zone's name. */
export function useEventTimeZone(eventId: string): string | undefined {
  const timeZone = useEvent(eventId).data?.timeZone;
  return useMemo(() => (timeZone && isKnownTimeZone(timeZone) ? timeZone : undefined), [timeZone]);
}
