import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { SliderTrackProps } from './slider';

/** The browser's own slider, which the keyboard and screen readers can work. public/index.html styles it. */
export function SliderTrack({ label, onChange, onCommit, ...props }: SliderTrackProps): ReactElement {
  const { min, max, value } = props;
  // The track is filled from zero, which is the middle of a slider that goes both ways.
  const rest = Math.max(min, 0);
  const share = (at: number): string => `${(100 * (at - min)) / (max - min)}%`;
  const input = useRef<HTMLInputElement>(null);

  // React's onChange fires on every move; the DOM's own event fires on release.
  useEffect(() => {
    const element = input.current!;
    const commit = (): void => onCommit?.(element.valueAsNumber);
    element.addEventListener('change', commit);
    return () => element.removeEventListener('change', commit);
  }, [onCommit]);

  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ '--from': share(Math.min(rest, value)), '--to': share(Math.max(rest, value)) } as CSSProperties}
      {...props}
    />
  );
}
