import fc from 'fast-check';
import moment from 'moment';
import { HOUR_MS } from '../../src/lib/time';
import { getNextTriggerAt } from '../../src/store/reminder';

test('the first trigger is the next occurrence of the local time', () => {
  // Daylight saving can skip a time before 04:00.
  const times = fc
    .integer({ min: 4 * 60, max: 24 * 60 - 1 })
    .map(minutes => moment.utc(minutes * 60_000).format('HH:mm'));
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(times, instants, (time, now) => {
      const triggerAt = getNextTriggerAt(time, now);
      expect(moment(triggerAt).format('HH:mm:ss')).toBe(`${time}:00`);
      expect(triggerAt).toBeGreaterThan(now);
      expect(triggerAt).toBeLessThan(now + 26 * HOUR_MS);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a time that is one second away triggers tomorrow', () => {
  const now = new Date(2027, 0, 11, 18, 59, 59).getTime();
  expect(getNextTriggerAt('19:00', now)).toBe(new Date(2027, 0, 12, 19).getTime());
});
