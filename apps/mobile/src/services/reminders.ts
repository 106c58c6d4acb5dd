/** The daily review reminder and the system picker for its time. */
import type { ComponentType } from 'react';

export const REMINDER_TIME_FORMAT = 'HH:mm';

export interface Reminder {
  /** Epoch milliseconds of the first notification. It repeats daily from then on. */
  firstTriggerAt: number;
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface TimePickerProps {
  /** `HH:mm`. */
  initialTime: string;
  onConfirm(time: string): void;
  onCancel(): void;
}

/** Open while it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
