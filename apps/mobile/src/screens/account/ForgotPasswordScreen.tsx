/** Asks the server to mail a reset code. */
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { HTTP_STATUS } from '../../api/errors';
import { useAccount } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { AccountFormScreen } from './components/AccountFormScreen';
import { useAccountForm } from './useAccountForm';

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useStackNavigation();
  const { sessions } = useAccount();
  const form = useAccountForm({
    fieldNames: ['email'],
    initialEmail: route.params.email,
    refusalMessages: { [HTTP_STATUS.notImplemented]: t('forgotPassword.unavailable') },
    async onSubmit({ email }) {
      await sessions.getBackend().requestPasswordReset(email);
      if (navigation.isFocused()) {
        navigation.navigate('ResetPassword', { email });
      }
    },
  });

  return (
    <AccountFormScreen
      form={form}
      title={t('forgotPassword.title')}
      intro={t('forgotPassword.intro')}
      submitLabel={t('forgotPassword.submit')}
    />
  );
}
