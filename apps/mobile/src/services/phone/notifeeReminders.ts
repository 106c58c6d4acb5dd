/** The daily reminder, on Notifee. */
import notifee, {
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Reminders } from '../reminders';

/** Scheduling with the same id replaces the earlier notification. */
const REMINDER_ID = 'daily-review';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export const notifeeReminders: Reminders = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  async scheduleReminder({ firstTriggerAt, title, body, channelName }) {
    const channelId = await notifee.createChannel({ id: REMINDER_ID, name: channelName });
    await notifee.createTriggerNotification(
      {
        id: REMINDER_ID,
        title,
        body,
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstTriggerAt,
        repeatFrequency: RepeatFrequency.DAILY,
      },
    );
  },
  cancelReminder: () => notifee.cancelTriggerNotification(REMINDER_ID),
  openSystemSettings: () => Linking.openSettings(),
};
