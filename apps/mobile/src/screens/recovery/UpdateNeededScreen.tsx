/** Shown in place of the game when the save comes from a newer version of the app. */
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';

export function UpdateNeededScreen(): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <Screen>
      <EmptyState
        icon={Download}
        title={t('updateNeeded.title')}
        message={t('updateNeeded.message')}
      />
    </Screen>
  );
}
