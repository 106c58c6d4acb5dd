/** The daily reminder: its time is in the profile, and the permission belongs to the device. */
import moment from 'moment';
import { create } from 'zustand';
import { REMINDER_TIME_FORMAT, type Reminders } from '../services/reminders';
import { getProfile, updateProfile } from './profile';
import type { SaveStore } from './save/SaveStore';

const DEFAULT_REMINDER_TIME = '19:00';
/** The trigger must still be in the future when the system receives it. */
const MIN_TRIGGER_DELAY_MS = 5000;

/** Outside the save, so that a refusal on one device does not switch off another's reminder. */
export const useNotificationPermission = create(() => ({ isDenied: false }));

/** The next occurrence of `time` in the device's current time zone, in epoch milliseconds. */
export function getNextTriggerAt(time: string, now: number): number {
  const { hours, minutes } = moment.utc(time, REMINDER_TIME_FORMAT).toObject();
  const earliest = now + MIN_TRIGGER_DELAY_MS;
  const getOccurrence = (dayOffset: number): number =>
    moment(earliest).add(dayOffset, 'days').startOf('day').set({ hours, minutes }).valueOf();
  const today = getOccurrence(0);
  return today >= earliest ? today : getOccurrence(1);
}

export async function enableReminder(save: SaveStore, reminders: Reminders): Promise<void> {
  const isGranted = await reminders.requestPermission();
  useNotificationPermission.setState({ isDenied: !isGranted });
  if (isGranted && getProfile(save).reminderTime === null) {
    updateProfile(save, { reminderTime: DEFAULT_REMINDER_TIME });
  }
}
