/** Reminders that are kept in memory and never fire. */
import type { Reminder, Reminders } from '../../src/services/reminders';

export class MemoryReminders implements Reminders {
  scheduledReminder: Reminder | null = null;
  systemSettingsOpenCount = 0;

  constructor(public isPermissionGranted: boolean = true) {}

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    this.scheduledReminder = reminder;
  }

  async cancelReminder(): Promise<void> {
    this.scheduledReminder = null;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount++;
  }
}
