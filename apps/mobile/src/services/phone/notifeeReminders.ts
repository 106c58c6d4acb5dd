/** The daily reminder, on Notifee. */
import notifee, {
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Reminder, Reminders } from '../reminders';

/** Of the notification and of its channel. Scheduling the same id again replaces the trigger. */
const REMINDER_ID = 'daily-review';
/** Without a sound, Notifee's notifications are silent. */
const SOUND = 'default';

/** Android lets the player switch off the channel while the app keeps its permission. */
async function canNotify({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(REMINDER_ID));
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  const { firstTriggerAt, title, body, channelName } = reminder;
  const channelId = await notifee.createChannel({
    id: REMINDER_ID,
    name: channelName,
    sound: SOUND,
  });
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title,
      body,
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: SOUND },
    },
    // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstTriggerAt,
      repeatFrequency: RepeatFrequency.DAILY,
    },
  );
}

export function createNotifeeReminders(): Reminders {
  // Notifee expects a background handler. A tap only opens the app, so there is nothing to handle.
  notifee.onBackgroundEvent(async () => {});
  return {
    hasPermission: async () => canNotify(await notifee.getNotificationSettings()),
    requestPermission: async () => canNotify(await notifee.requestPermission()),
    scheduleReminder,
    cancelReminder: () => notifee.cancelTriggerNotification(REMINDER_ID),
    openSystemSettings: () => Linking.openSettings(),
  };
}
