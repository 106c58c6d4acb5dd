/** Welcome's way to restore a cloud save without making an avatar. */
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useStackNavigation();
  const session = useSession();
  return (
    <Button
      isSmall
      variant="text"
      label={session ? t('restore.signedInAs', { email: session.email }) : t('restore.action')}
      onPress={() => navigation.navigate(session ? 'Account' : 'SignIn')}
    />
  );
}
