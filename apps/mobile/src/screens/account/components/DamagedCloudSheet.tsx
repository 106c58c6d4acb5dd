/** Asks before this device's progress replaces a cloud save that cannot be read. */
import type { ReactElement } from 'react';
import { DeferredSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { useAccount } from '../../../hooks/useAccount';
import { useTranslation } from '../../../i18n/useTranslation';
import type { SyncQuestion } from '../../../store/sync/types';

export function DamagedCloudSheet({ question }: { question: SyncQuestion }): ReactElement {
  const { t } = useTranslation('sync');
  const { sync } = useAccount();
  return (
    <DeferredSheet title={t('damaged.title')} onClose={() => sync.dismissQuestion()}>
      <Typography color="muted">{t('damaged.message')}</Typography>
      <Button
        label={t('damaged.replace')}
        onPress={() => sync.answerQuestion(question, 'device')}
      />
      <Button variant="text" label={t('damaged.later')} onPress={() => sync.dismissQuestion()} />
    </DeferredSheet>
  );
}
