import { router, usePathname } from 'expo-router';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { runShooter } from '../services/shooting';
import { useShooter } from '../stores/shooter-store';

/** Keeps a second shooter's uploads going on every screen, with or without an account. */
export function ShooterWork(): null {
  const shooter = useShooter((state) => state.shooter);
  // Before any screen's effect, such as the one that resumes tethering into this queue.
  useLayoutEffect(() => (shooter ? runShooter(shooter) : undefined), [shooter]);

  // Whoever has a key and no account opens the app to shoot, not to sign in.
  const path = usePathname();
  const hasOpened = useRef(false);
  useEffect(() => {
    if (!shooter || hasOpened.current || path === '/') return;
    hasOpened.current = true;
    if (path === '/sign-in') router.push('/shoot');
  }, [shooter, path]);
  return null;
}
