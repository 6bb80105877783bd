import { useEffect, useRef, type ReactElement } from 'react';
import { useColors } from '@/hooks/use-theme';
import type { SliderTrackProps } from './slider';

/** The browser's own slider, which the keyboard and screen readers can work. */
export function SliderTrack({ label, onChange, onCommit, ...props }: SliderTrackProps): ReactElement {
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
      style={{ height: 44, margin: 0, cursor: 'pointer', accentColor: useColors().primary }}
      {...props}
    />
  );
}
