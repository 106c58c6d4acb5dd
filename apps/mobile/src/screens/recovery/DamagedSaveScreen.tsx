/** Shown in place of the game when the save cannot be read. */
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { discardDamagedSave } from '../../store/save/openSave';
import { postToast } from '../../store/toast';

export function DamagedSaveScreen({ onReplaced }: { onReplaced(): void }): ReactElement {
  const { t } = useTranslation('recovery');
  const { storage, crashReporter } = useServices();

  function startAgain(): void {
    try {
      discardDamagedSave(storage);
      onReplaced();
    } catch (error) {
      crashReporter.reportError(error, 'save');
      postToast(t('write-failed'), 'error');
    }
  }

  return (
    <Screen footer={<Button label={t('damaged.startAgain')} onPress={startAgain} />}>
      <EmptyState icon={FileX} title={t('damaged.title')} message={t('damaged.message')} />
    </Screen>
  );
}
