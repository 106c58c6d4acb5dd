/** The daily reminder: its switch, its time, and the note for a refused permission. */
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Typography } from '../../../components/Typography';
import { useProfile, useSave } from '../../../hooks/useSave';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { REMINDER_TIME_FORMAT } from '../../../services/reminders';
import { updateProfile } from '../../../store/profile';
import { enableReminder, useNotificationPermission } from '../../../store/reminder';
import { postToast } from '../../../store/toast';
import { SwitchRow } from './SwitchRow';

export function ReminderRows(): ReactElement {
  const { t } = useTranslation('profile');
  const { reminders, TimePicker, crashReporter } = useServices();
  const save = useSave();
  const { reminderTime } = useProfile();
  const isDenied = useNotificationPermission(state => state.isDenied);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOn = reminderTime !== null && !isDenied;

  function reportFailure(error: unknown): void {
    crashReporter.reportError(error, 'reminder');
    postToast(t('reminder.failed'), 'error');
  }

  function switchReminder(shouldBeOn: boolean): void {
    if (shouldBeOn) {
      enableReminder(save, reminders).catch(reportFailure);
    } else {
      updateProfile(save, { reminderTime: null });
    }
  }

  function changeTime(time: string): void {
    setIsPickerOpen(false);
    updateProfile(save, { reminderTime: time });
  }

  return (
    <>
      <SwitchRow
        title={t('reminder.title')}
        detail={t('reminder.detail')}
        isOn={isOn}
        onChange={switchReminder}
      />
      {isOn && (
        <Row
          title={t('reminder.time')}
          trailing={
            <Typography color="muted">
              {moment.utc(reminderTime, REMINDER_TIME_FORMAT).format('LT')}
            </Typography>
          }
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isOn && isPickerOpen && (
        <TimePicker
          initialTime={reminderTime}
          onConfirm={changeTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
      {isDenied && (
        <View className="gap-2 border-b border-line py-3">
          <Typography role="alert" variant="note">
            {t('reminder.denied')}
          </Typography>
          <Button
            isSmall
            variant="secondary"
            label={t('reminder.openSettings')}
            onPress={() => reminders.openSystemSettings().catch(reportFailure)}
          />
        </View>
      )}
    </>
  );
}
