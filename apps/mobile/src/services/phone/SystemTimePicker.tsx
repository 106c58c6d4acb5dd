/** The system's time picker: a dialog on Android, a wheel in a sheet on iOS. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { REMINDER_TIME_FORMAT, type TimePickerProps } from '../reminders';

const parseTime = (time: string): Date => moment(time, REMINDER_TIME_FORMAT).toDate();
const formatTime = (date: Date): string => moment(date).format(REMINDER_TIME_FORMAT);

/** Uses the imperative API, because the component resets the dialog whenever a callback changes. */
function AndroidTimeDialog({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  const confirmTime = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(initialTime),
      onValueChange: (_, date) => confirmTime(formatTime(date)),
      onDismiss: () => cancelPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [initialTime]);
  return null;
}

function IosTimeSheet({ initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => parseTime(initialTime));
  return (
    <BottomSheet title={t('pickTime')} onClose={onCancel}>
      <View className="items-center">
        <DateTimePicker
          mode="time"
          display="spinner"
          value={date}
          onValueChange={(_, pickedDate) => setDate(pickedDate)}
        />
      </View>
      <Button label={t('done')} onPress={() => onConfirm(formatTime(date))} />
    </BottomSheet>
  );
}

export const SystemTimePicker = Platform.OS === 'android' ? AndroidTimeDialog : IosTimeSheet;
