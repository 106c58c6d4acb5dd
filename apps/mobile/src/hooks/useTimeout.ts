/** A timeout that is cancelled when the component unmounts. */
import { useEffect, useEffectEvent } from 'react';

/** Starts again whenever `delayMs` changes. Null stops it. */
export function useTimeout(onTimeout: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
