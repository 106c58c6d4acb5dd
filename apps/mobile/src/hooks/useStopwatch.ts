/** Measures elapsed time, without its pauses. */
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useServices } from './useServices';

/** Returns a getter of the elapsed milliseconds. A new `resetKey` resets them. */
export function useStopwatch(isRunning: boolean, resetKey?: unknown): () => number {
  const { clock } = useServices();
  const accumulatedMs = useRef(0);
  const startedAt = useRef<number | null>(null);

  const getElapsedMs = useCallback((): number => {
    const runningMs = startedAt.current === null ? 0 : clock.getNow() - startedAt.current;
    return accumulatedMs.current + Math.max(0, runningMs);
  }, [clock]);

  useLayoutEffect(() => {
    accumulatedMs.current = 0;
  }, [resetKey]);

  useLayoutEffect(() => {
    startedAt.current = isRunning ? clock.getNow() : null;
    return () => {
      accumulatedMs.current = getElapsedMs();
    };
  }, [clock, getElapsedMs, isRunning, resetKey]);

  return getElapsedMs;
}
