import { useEffect, useState } from 'react';

/** True once isWaiting has been true continuously for timeoutMs. */
export function useHasTimedOut(isWaiting: boolean, timeoutMs: number): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isWaiting) return;
    const timeoutId = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => {
      clearTimeout(timeoutId);
      setHasTimedOut(false);
    };
  }, [isWaiting, timeoutMs]);

  return hasTimedOut;
}
