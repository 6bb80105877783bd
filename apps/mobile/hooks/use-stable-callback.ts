import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, which calls the latest `callback`. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => void (latest.current = callback));
  return useCallback((...args) => latest.current(...args), []);
}
