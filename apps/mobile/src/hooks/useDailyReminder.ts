/** Keeps the system's one scheduled reminder equal to the profile's. */
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { TaskQueue } from '../lib/TaskQueue';
import { findProfile } from '../store/profile';
import { getNextTriggerAt, useNotificationPermission } from '../store/reminder';
import { useIsForeground } from './useIsForeground';
import { useSaveSelector } from './useSave';
import { useServices } from './useServices';

export function useDailyReminder(): void {
  const { t } = useTranslation('profile');
  const { reminders, clock, crashReporter } = useServices();
  const time = useSaveSelector(save => findProfile(save)?.reminderTime ?? null);
  const isDenied = useNotificationPermission(state => state.isDenied);
  const isForeground = useIsForeground();
  const [queue] = useState(() => new TaskQueue());
  const hasCheckedPermission = useRef(false);

  // Runs on each return to the foreground, when the permission or time zone may have changed.
  useEffect(() => {
    async function checkPermission(): Promise<boolean> {
      // A restored profile can have a reminder on a device that was never asked.
      const mayPrompt = time !== null && !hasCheckedPermission.current;
      hasCheckedPermission.current = true;
      const isGranted =
        (await reminders.hasPermission()) || (mayPrompt && (await reminders.requestPermission()));
      useNotificationPermission.setState({ isDenied: !isGranted });
      return isGranted;
    }

    async function updateSchedule(): Promise<void> {
      const isGranted = (time !== null || isDenied) && (await checkPermission());
      if (time === null || !isGranted) {
        return reminders.cancelReminder();
      }
      return reminders.scheduleReminder({
        firstTriggerAt: getNextTriggerAt(time, clock.getNow()),
        title: t('reminder.notificationTitle'),
        body: t('reminder.notificationBody'),
        channelName: t('reminder.title'),
      });
    }

    if (isForeground) {
      queue.addTask(updateSchedule).catch(error => crashReporter.reportError(error, 'reminder'));
    }
  }, [time, isDenied, isForeground, t, queue, reminders, clock, crashReporter]);
}
