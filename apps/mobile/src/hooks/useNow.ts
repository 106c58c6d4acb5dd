/** The current time, for components that must stay current as time passes. */
import { useEffect, useReducer } from 'react';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 15_000;

/**
 * Reads the clock on every render, so an item that was collected a moment ago is already due. Also
 * renders the component at intervals, and when the app returns to the foreground.
 */
export function useNow(): number {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
  return clock.getNow();
}
