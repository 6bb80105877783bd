import type { ReactElement, ReactNode } from 'react';

export interface MovableProps {
  id: string;
  /** Another card was dropped on this one. */
  onDrop(id: string): void;
  children: ReactNode;
}

/** Dragging would fight a phone's scrolling, so there a card is moved with its Move button. */
export function Movable({ children }: MovableProps): ReactElement {
  return <>{children}</>;
}
