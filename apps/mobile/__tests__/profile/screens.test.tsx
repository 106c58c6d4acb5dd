import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import { MemoryReminders } from '../../dev/standIns/MemoryReminders';
import { DAY_MS } from '../../src/lib/time';
import { updateProfile } from '../../src/store/profile';
import { useNotificationPermission } from '../../src/store/reminder';
import { leaveAndReturnToApp } from '../support/appState';
import { renderApp } from '../support/renderApp';
import { createTestSave } from '../support/testSave';

configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers();

beforeEach(() => useNotificationPermission.setState({ isDenied: false }));

async function openProfile(reminderTime: string | null, reminders = new MemoryReminders()) {
  const { save, storage, clock } = createTestSave();
  updateProfile(save, { reminderTime });
  renderApp({ storage, clock, reminders });
  await act(async () => fireEvent.press(screen.getByText('Profile')));
  return { reminders, clock };
}

const getReminderSwitch = () => screen.getByRole('switch', { name: /Daily reminder/ });
const pressReminderSwitch = () => act(async () => fireEvent.press(getReminderSwitch()));
const getScheduledTime = ({ scheduledReminder }) =>
  moment(scheduledReminder.firstTriggerAt).format('HH:mm');

test('switching the reminder on schedules it', async () => {
  const { reminders } = await openProfile(null);
  await pressReminderSwitch();
  await waitFor(() => expect(getScheduledTime(reminders)).toBe('19:00'));
});

test('switching the reminder off cancels it', async () => {
  const { reminders } = await openProfile('08:15');
  await waitFor(() => expect(reminders.scheduledReminder).not.toBeNull());
  await pressReminderSwitch();
  await waitFor(() => expect(reminders.scheduledReminder).toBeNull());
});

test('a player without a reminder is not asked for permission', async () => {
  const reminders = new MemoryReminders(false);
  const requestSpy = jest.spyOn(reminders, 'requestPermission');
  await openProfile(null, reminders);
  await leaveAndReturnToApp();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('a restored reminder asks the new device for permission and is set again', async () => {
  const reminders = new MemoryReminders(false);
  jest.spyOn(reminders, 'requestPermission').mockResolvedValue(true);
  await openProfile('08:15', reminders);
  await waitFor(() => expect(getScheduledTime(reminders)).toBe('08:15'));
});

test('returning to the app schedules the reminder from the current local time', async () => {
  const { reminders, clock } = await openProfile('08:15');
  clock.advanceTime(3 * DAY_MS);
  await leaveAndReturnToApp();
  expect(reminders.scheduledReminder.firstTriggerAt).toBeGreaterThan(clock.getNow());
});

describe('a permission that is withdrawn later', () => {
  async function withdrawPermission() {
    const { reminders } = await openProfile('08:15');
    reminders.isPermissionGranted = false;
    await leaveAndReturnToApp();
    return reminders;
  }

  test('turns the reminder off', async () => {
    const reminders = await withdrawPermission();
    expect(getReminderSwitch()).not.toBeChecked();
    expect(reminders.scheduledReminder).toBeNull();
  });

  test('offers the system settings', async () => {
    const reminders = await withdrawPermission();
    fireEvent.press(screen.getByText('Open settings'));
    expect(reminders.systemSettingsOpenCount).toBe(1);
  });

  test('brings the reminder back when it is granted again', async () => {
    const reminders = await withdrawPermission();
    reminders.isPermissionGranted = true;
    await leaveAndReturnToApp();
    expect(getScheduledTime(reminders)).toBe('08:15');
  });
});

test('a reset cancels the reminder', async () => {
  const { reminders } = await openProfile('08:15');
  fireEvent.press(screen.getByText('Reset progress'));
  fireEvent.changeText(await screen.findByLabelText('Type RESET to confirm'), 'reset');
  fireEvent.press(screen.getByText('Erase my progress'));
  await screen.findByText('Begin the journey');
  await waitFor(() => expect(reminders.scheduledReminder).toBeNull());
});

test('Credits name the stroke data’s licence', async () => {
  await openProfile(null);
  fireEvent.press(screen.getByText('Credits'));
  expect(await screen.findByText(/Ulrich Apel.*CC BY-SA 3.0/)).toBeOnTheScreen();
});
