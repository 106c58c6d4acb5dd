/** Shown in place of the game when the save cannot be read. It first tries the cloud save. */
import { useMutation } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactElement } from 'react';
import { RestoreIndicator } from '../../components/account/RestoreIndicator';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { SessionStore } from '../../store/account/SessionStore';
import { discardDamagedSave } from '../../store/save/openSave';
import { recoverFromCloud } from '../../store/sync/recovery';
import { postToast } from '../../store/toast';

interface DamagedSaveScreenProps {
  sessions: SessionStore;
  onReplaced(): void;
}

export function DamagedSaveScreen({ sessions, onReplaced }: DamagedSaveScreenProps): ReactElement {
  const { t } = useTranslation('recovery');
  const services = useServices();
  const { data: outcome, mutate: startRecovery } = useMutation({
    mutationFn: () => recoverFromCloud(sessions, services),
    onSuccess(result) {
      if (result === 'restored') {
        postToast(t('damaged.restored'));
        onReplaced();
      }
    },
  });

  useEffect(() => startRecovery(), [startRecovery]);

  function startAgain(): void {
    try {
      discardDamagedSave(services);
      onReplaced();
    } catch (error) {
      services.crashReporter.reportError(error, 'save');
      postToast(t('write-failed'), 'error');
    }
  }

  if (outcome === undefined || outcome === 'restored') {
    return (
      <Screen>
        <RestoreIndicator />
      </Screen>
    );
  }
  const canRetry = outcome === 'unreachable';
  const cloudNote = services.backend ? `\n\n${t(`damaged.cloud.${outcome}`)}` : '';
  return (
    <Screen
      footer={
        <>
          {canRetry && <Button label={t('damaged.retry')} onPress={() => startRecovery()} />}
          <Button
            variant={canRetry ? 'secondary' : 'primary'}
            label={t('damaged.startAgain')}
            onPress={startAgain}
          />
        </>
      }
    >
      <EmptyState
        icon={FileX}
        title={t('damaged.title')}
        message={t('damaged.message') + cloudNote}
      />
    </Screen>
  );
}
