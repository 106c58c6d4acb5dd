/** Measures the time for which a question has been open, without its pauses. */
import { useCallback, useLayoutEffect, useRef } from 'react';
import type { Question } from '../../game/questions/types';
import { useServices } from '../../hooks/useServices';

/** Returns a getter of the elapsed milliseconds. A new `question` resets them. */
export function useStopwatch(question: Question, isRunning: boolean): () => number {
  const { clock } = useServices();
  const accumulatedMs = useRef(0);
  const startedAt = useRef<number | null>(null);

  const getElapsedMs = useCallback((): number => {
    const runningMs = startedAt.current === null ? 0 : clock.getNow() - startedAt.current;
    return accumulatedMs.current + Math.max(0, runningMs);
  }, [clock]);

  useLayoutEffect(() => {
    accumulatedMs.current = 0;
  }, [question]);

  useLayoutEffect(() => {
    startedAt.current = isRunning ? clock.getNow() : null;
    return () => {
      accumulatedMs.current = getElapsedMs();
    };
  }, [clock, getElapsedMs, isRunning, question]);

  return getElapsedMs;
}
