import { useState, type DragEvent, type ReactElement } from 'react';
import type { MovableProps } from './movable';

const TYPE = 'application/x-book-photo';

export function Movable({ id, onDrop, children }: MovableProps): ReactElement {
  const [isOver, setOver] = useState(false);
  function over(event: DragEvent): void {
    if (!event.dataTransfer.types.includes(TYPE)) return;
    event.preventDefault();
    setOver(true);
  }
  function drop(event: DragEvent): void {
    const dropped = event.dataTransfer.getData(TYPE);
    setOver(false);
    if (!dropped) return;
    event.preventDefault();
    onDrop(dropped);
  }
  return (
    <div
      draggable
      onDragStart={(event) => event.dataTransfer.setData(TYPE, id)}
      onDragOver={over}
      onDragLeave={() => setOver(false)}
      onDrop={drop}
      style={{ display: 'flex', flexDirection: 'column', flexGrow: 1, opacity: isOver ? 0.5 : 1 }}
    >
      {children}
    </div>
  );
}
