import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** A screen stays mounted beneath the next one, so its query does not run again by itself on going back. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const hasBeenSeen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenSeen.current) refetch();
      hasBeenSeen.current = true;
    }, [refetch]),
  );
}
