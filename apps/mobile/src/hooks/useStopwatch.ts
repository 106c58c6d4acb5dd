/** Measures elapsed time, without its pauses. */
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useServices } from './useServices';

/** Returns a getter of the elapsed milliseconds. A new `resetKey` resets them. */
export function useStopwatch(isRunning: boolean, resetKey?: unknown): () => number {
  const { clock } = useServices();
  const accumulatedMs = useRef(0);
  const lastReadAt = useRef<number | null>(null);

  const getElapsedMs = useCallback((): number => {
    // Adding at each read limits the effect of a clock that is set backwards to that one interval.
    if (lastReadAt.current !== null) {
      const now = clock.getNow();
      accumulatedMs.current += Math.max(0, now - lastReadAt.current);
      lastReadAt.current = now;
    }
    return accumulatedMs.current;
  }, [clock]);

  useLayoutEffect(() => {
    accumulatedMs.current = 0;
  }, [resetKey]);

  useLayoutEffect(() => {
    lastReadAt.current = isRunning ? clock.getNow() : null;
    return () => {
      accumulatedMs.current = getElapsedMs();
    };
  }, [clock, getElapsedMs, isRunning, resetKey]);

  return getElapsedMs;
}
