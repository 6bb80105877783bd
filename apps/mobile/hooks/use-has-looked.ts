import { useEffect, useState } from 'react';

const LOOK_MS = 450;

/** False for a moment after another question takes the last one's place, so that a double tap cannot answer it unseen. */
export function useHasLooked(question: string | undefined): boolean {
  const [seen, setSeen] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSeen(question), LOOK_MS);
    return () => clearTimeout(timer);
  }, [question]);
  return seen === question;
}
