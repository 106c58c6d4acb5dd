/** Stands in for the system's time picker: the time is typed. */
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/TextField';
import { useTranslation } from '../../src/i18n/useTranslation';
import type { TimePickerProps } from '../../src/services/reminders';

export function TypedTimePicker({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialTime);
  const time = moment(text.trim(), ['HH:mm', 'H:mm'], true);
  return (
    <BottomSheet title={t('pickTime')} onClose={onCancel}>
      <TextField label="HH:MM" value={text} onChangeText={setText} />
      <Button
        label={t('done')}
        disabled={!time.isValid()}
        onPress={() => onConfirm(time.format('HH:mm'))}
      />
    </BottomSheet>
  );
}
