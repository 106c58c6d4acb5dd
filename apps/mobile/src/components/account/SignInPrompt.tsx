/** Asks a signed-out player to sign in before a score is posted. */
import type { ReactElement } from 'react';
import { useProfile } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Typography } from '../Typography';

interface SignInPromptProps {
  onChoose(routeName: 'SignIn' | 'Register'): void;
  onClose(): void;
}

export function SignInPrompt({ onChoose, onClose }: SignInPromptProps): ReactElement {
  const { t } = useTranslation(['account', 'leaderboard']);
  const { backend } = useServices();
  const { displayName } = useProfile();
  if (!backend) {
    return (
      <BottomSheet title={t('unavailable.title')} onClose={onClose}>
        <Typography color="muted">{t('unavailable.message')}</Typography>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={t('leaderboard:post.promptTitle')} onClose={onClose}>
      <Typography color="muted">{t('leaderboard:post.promptMessage', { displayName })}</Typography>
      <Button label={t('signIn.title')} onPress={() => onChoose('SignIn')} />
      <Button
        variant="secondary"
        label={t('register.title')}
        onPress={() => onChoose('Register')}
      />
    </BottomSheet>
  );
}
