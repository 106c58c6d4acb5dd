/** Durations, and the two date formats of the save. */
import moment from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** ISO 8601 in UTC. Two such strings compare in time order. */
export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Earlier first, and null before any time. Several times faster than parsing each timestamp. */
export function compareTimestamps(first: string | null, second: string | null): number {
  if (first === second) {
    return 0;
  }
  return (first ?? '') < (second ?? '') ? -1 : 1;
}

/** The calendar date in the device's time zone. */
export function formatLocalDate(epochMs: number): string {
  return moment(epochMs).format(LOCAL_DATE_FORMAT);
}

/** Calendar arithmetic, unaffected by time zones and daylight saving. */
export function addDays(localDate: string, dayCount: number): string {
  // A date parses as midnight UTC.
  return formatTimestamp(Date.parse(localDate) + dayCount * DAY_MS).slice(
    0,
    LOCAL_DATE_FORMAT.length,
  );
}
