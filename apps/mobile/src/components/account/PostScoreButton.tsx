/** Posts the personal best of a minigame, after sign-in if need be, and then opens the leaderboard. */
import Trophy from 'lucide-react-native/icons/trophy';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Game } from '../../../../server/src/contract/leaderboard';
import { useAccount, useSession, useSyncState } from '../../hooks/useAccount';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRecord, useSaveSelector } from '../../hooks/useSave';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { findQueuedScore, queueBestScore } from '../../store/scores';
import { Button } from '../Button';
import { Typography } from '../Typography';
import { SignInPrompt } from './SignInPrompt';

function StatusNote({ text }: { text: string }): ReactElement {
  return (
    <Typography aria-live="polite" variant="note" color="muted" className="text-center">
      {text}
    </Typography>
  );
}

export function PostScoreButton({ game }: { game: Game }): ReactElement | null {
  const { t } = useTranslation('leaderboard');
  const navigation = useStackNavigation();
  const { save, sync } = useAccount();
  const session = useSession();
  const { isSyncing, outcome } = useSyncState();
  const best = useRecord('scores', game);
  const queuedId = useSaveSelector(current => findQueuedScore(current, game)?.id);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  useDoubleTapGuard(best?.posted);

  function postBestScore(): void {
    queueBestScore(save, game);
    sync.requestSync();
  }

  function openAccountForm(routeName: 'SignIn' | 'Register'): void {
    postBestScore();
    setIsPromptOpen(false);
    navigation.navigate(routeName);
  }

  if (!best) {
    return null;
  }
  if (best.posted) {
    return (
      <View className="gap-2">
        <StatusNote text={t('post.posted', { score: best.score })} />
        <Button
          variant="secondary"
          icon={Trophy}
          label={t('title')}
          onPress={() => navigation.navigate('Leaderboard', { game })}
        />
      </View>
    );
  }
  const isQueued = session !== null && queuedId === best.id;
  return (
    <View className="gap-2">
      {isQueued && !isSyncing && (
        <StatusNote text={t(outcome?.kind === 'offline' ? 'post.queuedOffline' : 'post.queued')} />
      )}
      <Button
        variant="secondary"
        icon={Upload}
        label={t('post.action')}
        isBusy={isQueued && isSyncing}
        onPress={session ? postBestScore : () => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <SignInPrompt onChoose={openAccountForm} onClose={() => setIsPromptOpen(false)} />
      )}
    </View>
  );
}
