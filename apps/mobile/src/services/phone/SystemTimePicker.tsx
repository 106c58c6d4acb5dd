/** The system's time picker: a dialog on Android, a wheel in a sheet on iOS. */
import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { TimePickerProps } from '../reminders';

const TIME_FORMAT = 'HH:mm';

export function SystemTimePicker({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => moment(initialTime, TIME_FORMAT).toDate());
  const confirmDate = (picked: Date): void => onConfirm(moment(picked).format(TIME_FORMAT));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        value={date}
        onValueChange={(_, picked) => confirmDate(picked)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <BottomSheet title={t('pickTime')} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={date}
        onValueChange={(_, picked) => setDate(picked)}
      />
      <Button label={t('done')} onPress={() => confirmDate(date)} />
    </BottomSheet>
  );
}
