import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { takeOpenedPath } from '@/services/opened-link';
import { useSession } from '@/services/session';

let waiting: string | null = null;

// A link that met a working session has been followed already, and is dropped.
useSession.subscribe((now, before) => {
  if (now.token === before.token) return;
  const path = takeOpenedPath();
  waiting = before.status === 'signed-out' ? path : null;
});

/** Mounted at sign-in: goes on to the screen that a link was opened for while signed out. */
export function useReturnToLink(): void {
  useEffect(() => {
    if (waiting) router.navigate(waiting as Href);
    waiting = null;
  }, []);
}
