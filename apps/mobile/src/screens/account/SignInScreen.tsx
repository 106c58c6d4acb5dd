/** Signs in with an email and a password. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HTTP_STATUS } from '../../api/errors';
import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { useSaveSelector } from '../../hooks/useSave';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { signIn } from '../../store/account/actions';
import { hasProfile } from '../../store/profile';
import { AccountFormScreen } from './components/AccountFormScreen';
import { useAccountForm } from './useAccountForm';
import { useFinishSignIn } from './useFinishSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useStackNavigation();
  const account = useAccount();
  const finishSignIn = useFinishSignIn();
  // An account takes its name from the avatar, so registering needs a profile.
  const isInGame = useSaveSelector(hasProfile);
  const form = useAccountForm({
    fieldNames: ['email', 'password'],
    refusalMessages: { [HTTP_STATUS.unauthorized]: t('signIn.refused') },
    async onSubmit({ email, password }) {
      await signIn(account, { email, password });
      finishSignIn();
    },
  });

  return (
    <AccountFormScreen
      form={form}
      title={t('signIn.title')}
      intro={t(isInGame ? 'benefits' : 'signIn.restoreIntro')}
      submitLabel={t('signIn.title')}
    >
      <View className="gap-2">
        {isInGame && (
          <Button
            variant="secondary"
            label={t('register.title')}
            onPress={() => navigation.navigate('Register', { email: form.values.email })}
          />
        )}
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
        />
      </View>
    </AccountFormScreen>
  );
}
