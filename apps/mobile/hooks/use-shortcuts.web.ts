import { useEffect } from 'react';
import type { Shortcuts } from './use-shortcuts';
import { useStableCallback } from './use-stable-callback';

export const HAS_KEYBOARD: boolean = matchMedia('(pointer: fine)').matches;

export function useShortcuts(shortcuts: Shortcuts, dialog?: string): void {
  const onKey = useStableCallback((event: KeyboardEvent) => {
    const target = event.target as Element;
    const topDialog = Array.from(document.querySelectorAll('[aria-modal="true"]')).at(-1)?.getAttribute('aria-label');
    if (event.altKey || (topDialog ?? undefined) !== dialog || target.closest('input, textarea')) return;
    const action = shortcuts[`${event.ctrlKey || event.metaKey ? 'mod+' : ''}${event.key.toLowerCase()}`];
    if (!action) return;
    event.preventDefault();
    // A key that is held down must not judge one photo after another.
    if (!event.repeat || event.key.startsWith('Arrow')) action();
  });
  useEffect(() => {
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [onKey]);
}
