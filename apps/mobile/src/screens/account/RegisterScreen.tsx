/** Creates an account under the avatar's name. */
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { HTTP_STATUS } from '../../api/errors';
import { useAccount } from '../../hooks/useAccount';
import { useProfile } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { registerAccount } from '../../store/account/actions';
import { AccountFormScreen } from './components/AccountFormScreen';
import { useAccountForm } from './useAccountForm';
import { useFinishSignIn } from './useFinishSignIn';

type RegisterScreenProps = StaticScreenProps<{ email: string } | undefined>;

export function RegisterScreen({ route }: RegisterScreenProps): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();
  const { displayName } = useProfile();
  const finishSignIn = useFinishSignIn();
  const form = useAccountForm({
    fieldNames: ['email', 'newPassword'],
    initialEmail: route.params?.email,
    refusalMessages: { [HTTP_STATUS.conflict]: t('register.emailTaken') },
    async onSubmit({ email, newPassword }) {
      await registerAccount(account, { email, password: newPassword, displayName });
      finishSignIn();
    },
  });

  return (
    <AccountFormScreen
      form={form}
      title={t('register.title')}
      intro={t('register.intro', { displayName })}
      submitLabel={t('register.submit')}
    />
  );
}
