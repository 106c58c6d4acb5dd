/** A clock that moves only when it is told to. */
import type { Clock } from '../../src/services/clock';

export class ManualClock implements Clock {
  constructor(private now: number = Date.UTC(2027, 0, 11, 12)) {}

  getNow(): number {
    return this.now;
  }

  advanceTime(durationMs: number): void {
    this.now += durationMs;
  }
}
