/** Formats the time at which an item is due, in the interface language. */
import moment from 'moment';

/** "in 10 minutes", "in 3 days". */
export function formatTimeUntil(timestamp: string, now: number): string {
  return moment(Date.parse(timestamp)).from(now);
}

/** The time of day, followed by the date unless it is today's. */
export function formatDueTime(timestamp: string, now: number): string {
  const time = moment(timestamp);
  return time.format(time.isSame(now, 'day') ? 'LT' : 'LT, ddd D MMM');
}
