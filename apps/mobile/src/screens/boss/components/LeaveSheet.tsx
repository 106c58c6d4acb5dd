/** Asks before an unfinished duel is left. */
import type { ReactElement } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { useTranslation } from '../../../i18n/useTranslation';

export function LeaveSheet({ onStay, onLeave }: { onStay(): void; onLeave(): void }): ReactElement {
  const { t } = useTranslation('boss');
  return (
    <BottomSheet title={t('leave.title')} onClose={onStay}>
      <Typography color="muted">{t('leave.message')}</Typography>
      <Button label={t('leave.stay')} onPress={onStay} />
      <Button label={t('leave.confirm')} variant="destructive" onPress={onLeave} />
    </BottomSheet>
  );
}
