/** The player's own best rank, or how to get one. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Game, Leaderboard } from '../../../../../server/src/contract/leaderboard';
import { PostScoreButton } from '../../../components/account/PostScoreButton';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { useSession } from '../../../hooks/useAccount';
import { useRecord } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

export function OwnRank({ game, entry }: { game: Game; entry: Leaderboard['me'] }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const navigation = useStackNavigation();
  const session = useSession();
  const best = useRecord('scores', game);
  const hasScoreToPost = best?.posted === false && (!entry || best.score > entry.score);

  if (entry) {
    return (
      <>
        <View className="min-h-8 flex-row items-center justify-between gap-3">
          <Typography variant="strong" className="shrink">
            {t('ownRank', { rank: entry.rank })}
          </Typography>
          <Typography variant="strong">{entry.score}</Typography>
        </View>
        {hasScoreToPost && <PostScoreButton game={game} />}
      </>
    );
  }
  if (hasScoreToPost) {
    return <PostScoreButton game={game} />;
  }
  if (!session) {
    return (
      <Button
        variant="secondary"
        label={t('signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <Typography color="muted" className="text-center">
      {t('unranked')}
    </Typography>
  );
}
