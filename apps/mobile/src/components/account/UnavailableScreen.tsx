/** Takes the place of a screen that needs the server, in an app built without its address. */
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { TopBar } from '../TopBar';

export function UnavailableScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Screen header={<TopBar leading="back" title={title} />}>
      <EmptyState
        icon={CloudOff}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    </Screen>
  );
}
