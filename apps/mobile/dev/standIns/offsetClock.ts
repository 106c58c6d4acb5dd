/** The preview's clock: real time plus an offset that survives a reload. */
import type { Clock } from '../../src/services/clock';

export const OFFSET_KEY = 'dev.clockOffsetMs';

function getOffsetMs(): number {
  return Number(localStorage.getItem(OFFSET_KEY));
}

export const offsetClock: Clock = { getNow: () => Date.now() + getOffsetMs() };

export function advanceClock(durationMs: number): void {
  localStorage.setItem(OFFSET_KEY, String(getOffsetMs() + durationMs));
}
