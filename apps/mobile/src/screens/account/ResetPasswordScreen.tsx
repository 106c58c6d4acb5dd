/** Sets a new password with the mailed code, and signs in with it. */
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { HTTP_STATUS } from '../../api/errors';
import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { useGoBack } from '../../hooks/useGoBack';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { signIn } from '../../store/account/actions';
import { postToast } from '../../store/toast';
import { AccountFormScreen } from './components/AccountFormScreen';
import { useAccountForm } from './useAccountForm';
import { useFinishSignIn } from './useFinishSignIn';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('account');
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const account = useAccount();
  const finishSignIn = useFinishSignIn();
  const form = useAccountForm({
    fieldNames: ['code', 'newPassword'],
    refusalMessages: { [HTTP_STATUS.badRequest]: t('resetPassword.wrongCode') },
    async onSubmit({ code, newPassword: password }) {
      await account.sessions.getBackend().confirmPasswordReset({ email, code, password });
      postToast(t('resetPassword.done'));
      // The code is spent, so a failed sign-in is retried on the sign-in form.
      await signIn(account, { email, password }).then(finishSignIn, () => {
        if (navigation.isFocused()) {
          navigation.popTo('SignIn');
        }
      });
    },
  });

  return (
    <AccountFormScreen
      form={form}
      title={t('resetPassword.title')}
      intro={t('resetPassword.intro', { email })}
      submitLabel={t('resetPassword.submit')}
    >
      <Button variant="text" label={t('resetPassword.resend')} onPress={goBack} />
    </AccountFormScreen>
  );
}
