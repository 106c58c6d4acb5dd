/** Asks before one account's progress and queued scores are used by another. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { useAccount } from '../../../hooks/useAccount';
import { useProfile } from '../../../hooks/useSave';
import { signOut } from '../../../store/account/actions';
import type { SyncQuestion } from '../../../store/sync/types';

export function OtherOwnerSheet({ question }: { question: SyncQuestion }): ReactElement {
  const { t } = useTranslation(['sync', 'account']);
  const account = useAccount();
  const { save, sync } = account;
  const { displayName } = useProfile();
  return (
    <BottomSheet title={t('otherOwner.title')} onClose={() => sync.dismissQuestion()}>
      <Typography color="muted">{t('otherOwner.message', { displayName })}</Typography>
      {save.getMeta().dirty && <Typography variant="label">{t('otherOwner.unsynced')}</Typography>}
      <Button
        variant="secondary"
        label={t('otherOwner.keep')}
        onPress={() => sync.answerQuestion(question, 'device')}
      />
      <Button
        variant="secondary"
        label={t('otherOwner.remove')}
        onPress={() => sync.answerQuestion(question, 'cloud')}
      />
      <Button variant="text" label={t('account:signOut.action')} onPress={() => signOut(account)} />
    </BottomSheet>
  );
}
