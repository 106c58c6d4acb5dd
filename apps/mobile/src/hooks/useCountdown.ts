/** Counts down the time of a stopwatch. It renders ten times a second, so use it in a leaf. */
import { useEffect, useEffectEvent, useState } from 'react';
import { SECOND_MS } from '../lib/time';

const TICK_MS = 100;

/** Returns the remaining seconds, and calls `onTimeout` once when they reach zero. */
export function useCountdown(
  limitSec: number,
  getElapsedMs: () => number,
  onTimeout: () => void,
): number {
  const [remainingSec, setRemainingSec] = useState(limitSec);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSec(Math.max(0, limitSec - getElapsedMs() / SECOND_MS)),
      TICK_MS,
    );
    return () => clearInterval(interval);
  }, [limitSec, getElapsedMs]);

  useEffect(() => {
    if (remainingSec === 0) {
      handleTimeout();
    }
  }, [remainingSec]);

  return remainingSec;
}
