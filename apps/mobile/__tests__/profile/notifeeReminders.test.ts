import notifee from '@notifee/react-native';
import { createNotifeeReminders } from '../../src/services/phone/notifeeReminders';

jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AuthorizationStatus: { AUTHORIZED: 1 },
  RepeatFrequency: { DAILY: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    onBackgroundEvent: jest.fn(),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    createChannel: async ({ id }) => id,
    createTriggerNotification: jest.fn(),
  },
}));

test.each([
  { name: 'undecided', authorizationStatus: -1, isChannelBlocked: false, expected: false },
  { name: 'denied', authorizationStatus: 0, isChannelBlocked: false, expected: false },
  { name: 'authorized', authorizationStatus: 1, isChannelBlocked: false, expected: true },
  { name: 'channel off', authorizationStatus: 1, isChannelBlocked: true, expected: false },
])(
  'permission is $expected when $name',
  async ({ authorizationStatus, isChannelBlocked, expected }) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
    expect(await createNotifeeReminders().hasPermission()).toBe(expected);
  },
);

test('every reminder has the same id, so that it replaces the last', async () => {
  const reminders = createNotifeeReminders();
  for (const firstTriggerAt of [1000, 2000]) {
    await reminders.scheduleReminder({ firstTriggerAt, title: 'A', body: 'B', channelName: 'C' });
  }
  const ids = notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);
  expect(ids).toEqual(['daily-review', 'daily-review']);
});
