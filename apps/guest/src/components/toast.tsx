import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

const SHOWN_MS = 5000;

export function TopBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <p
      role="status"
      className="pointer-events-none fixed inset-x-0 top-[var(--pinned,0px)] z-[100001] flex justify-center gap-2 bg-control px-5 py-2.5 text-sm text-ink"
    >
      {children}
    </p>
  );
}

export function toast(message: string): void {
  dispatchEvent(new CustomEvent('toast', { detail: message }));
}

export function Toasts(): ReactElement | null {
  const [shown, setShown] = useState<CustomEvent<string> | null>(null);
  useEffect(() => {
    const show = (event: Event): void => setShown(event as CustomEvent<string>);
    const timer = setTimeout(() => setShown(null), SHOWN_MS);
    addEventListener('toast', show);
    return () => {
      clearTimeout(timer);
      removeEventListener('toast', show);
    };
  }, [shown]);
  return shown && <TopBar>{shown.detail}</TopBar>;
}
