import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Dialogs are appended to the body at z-index 9999, and a toast must show above them. */
export function ToastPortal({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div style={{ position: 'fixed', top: 0, left: 0, right: 0, zIndex: 10_000 }}>{children}</div>,
    document.body,
  );
}
