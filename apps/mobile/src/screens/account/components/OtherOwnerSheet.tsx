/** Asks before one account's progress and queued scores are used by another. */
import type { ReactElement } from 'react';
import { DeferredSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { useAccount } from '../../../hooks/useAccount';
import { useProfile, useSaveSelector } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { signOut } from '../../../store/account/actions';
import type { SyncQuestion } from '../../../store/sync/types';

export function OtherOwnerSheet({ question }: { question: SyncQuestion }): ReactElement {
  const { t } = useTranslation(['sync', 'account']);
  const account = useAccount();
  const { sync } = account;
  const { displayName } = useProfile();
  const isDirty = useSaveSelector(save => save.getMeta().dirty);
  return (
    <DeferredSheet title={t('otherOwner.title')} onClose={() => sync.dismissQuestion()}>
      <Typography color="muted">{t('otherOwner.message', { displayName })}</Typography>
      {isDirty && <Typography variant="label">{t('otherOwner.unsynced')}</Typography>}
      <Button
        variant="secondary"
        label={t('otherOwner.keep')}
        onPress={() => sync.answerQuestion(question, 'device')}
      />
      <Button
        variant="destructive"
        label={t('otherOwner.remove')}
        onPress={() => sync.answerQuestion(question, 'cloud')}
      />
      <Button variant="text" label={t('account:signOut.action')} onPress={() => signOut(account)} />
    </DeferredSheet>
  );
}
