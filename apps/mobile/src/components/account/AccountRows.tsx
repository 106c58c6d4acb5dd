/** The account's rows: sign in, or sync, sign out and delete. */
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useSession } from '../../hooks/useAccount';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { signOut } from '../../store/account/actions';
import { postToast } from '../../store/toast';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { SyncRow } from './SyncRow';

export function AccountRows(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useStackNavigation();
  const { backend } = useServices();
  const account = useAccount();
  const session = useSession();
  const hasExpired = useStore(account.sessions.state, state => state.hasExpired);
  useDoubleTapGuard(session === null);

  if (!backend) {
    return (
      <Row
        leading={<Icon source={CloudOff} />}
        title={t('unavailable.title')}
        detail={t('unavailable.message')}
      />
    );
  }
  if (!session) {
    return (
      <Row
        leading={<Icon source={LogIn} />}
        title={t('signIn.title')}
        detail={t(hasExpired ? 'sessionExpired' : 'benefits')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <View>
      <SyncRow />
      <Row
        leading={<Icon source={LogOut} />}
        title={t('signOut.action')}
        detail={session.email}
        onPress={() => signOut(account).then(() => postToast(t('signOut.done')))}
      />
      <Row
        leading={<Icon source={UserRoundX} />}
        title={t('deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </View>
  );
}
