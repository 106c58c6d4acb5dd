/** The account of a player who has no progress on this device yet, while it is being restored. */
import type { ReactElement } from 'react';
import { AccountRows } from '../../components/account/AccountRows';
import { RestoreIndicator } from '../../components/account/RestoreIndicator';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useSyncState } from '../../hooks/useAccount';
import { useGoBack } from '../../hooks/useGoBack';
import { useTranslation } from '../../i18n/useTranslation';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const goBack = useGoBack();
  const { isSyncing, outcome } = useSyncState();
  return (
    <Screen
      header={<TopBar leading="back" title={t('title')} />}
      footer={
        outcome?.kind === 'no-save' && <Button label={t('restore.startNew')} onPress={goBack} />
      }
    >
      {isSyncing ? <RestoreIndicator /> : <AccountRows />}
    </Screen>
  );
}
