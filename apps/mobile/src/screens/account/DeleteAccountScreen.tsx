/** Deletes the account, its cloud save and its scores, after asking for the password. */
import { useEffect, type ReactElement } from 'react';
import { HTTP_STATUS } from '../../api/errors';
import { useAccount, useSession } from '../../hooks/useAccount';
import { useGoBack } from '../../hooks/useGoBack';
import { useTranslation } from '../../i18n/useTranslation';
import { deleteAccount } from '../../store/account/actions';
import { postToast } from '../../store/toast';
import { AccountFormScreen } from './components/AccountFormScreen';
import { useAccountForm } from './useAccountForm';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const goBack = useGoBack();
  const account = useAccount();
  const session = useSession();
  const form = useAccountForm({
    fieldNames: ['password'],
    refusalMessages: {
      [HTTP_STATUS.forbidden]: t('deleteAccount.wrongPassword'),
      [HTTP_STATUS.unauthorized]: t('sessionExpired'),
    },
    async onSubmit({ password }) {
      await deleteAccount(account, password);
      postToast(t('deleteAccount.done'));
    },
  });

  // The session ends when the account is deleted, and also when its token expires.
  useEffect(() => {
    if (!session) {
      goBack();
    }
  }, [goBack, session]);

  return (
    <AccountFormScreen
      isDestructive
      form={form}
      title={t('deleteAccount.title')}
      intro={t('deleteAccount.intro')}
      submitLabel={t('deleteAccount.submit')}
    />
  );
}
