/** The end of a round: the score, the personal best and what to do next. */
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game } from '../../../../../server/src/contract/leaderboard';
import { PostScoreButton } from '../../../components/account/PostScoreButton';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { Typography } from '../../../components/Typography';
import { Hanamaru } from '../../../components/writing/Hanamaru';
import type { Tally } from '../../../game/minigames/scoring';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useRecord } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTimeout } from '../../../hooks/useTimeout';
import { useTranslation } from '../../../i18n/useTranslation';

/** The actions appear where the player was tapping, so they ignore touches for this long. */
const ACTION_LOCK_MS = 1200;
const HANAMARU_SIZES = { compact: 56, regular: 132 };

const styles = StyleSheet.create({ locked: { opacity: 0.4, pointerEvents: 'none' } });

interface ResultsViewProps {
  game: Game;
  tally: Tally;
  isNewBest: boolean;
  onPlayAgain(): void;
}

function ResultActions({
  game,
  onPlayAgain,
}: Pick<ResultsViewProps, 'game' | 'onPlayAgain'>): ReactElement {
  const { t } = useTranslation(['games', 'leaderboard']);
  const navigation = useStackNavigation();
  const isPosted = useRecord('scores', game)?.posted;
  const [isLocked, setIsLocked] = useState(true);
  useTimeout(() => setIsLocked(false), ACTION_LOCK_MS);
  return (
    <View className="gap-2" style={isLocked && styles.locked}>
      <PostScoreButton game={game} />
      <View className="flex-row flex-wrap gap-2">
        {/* Once the score is posted, PostScoreButton opens the Leaderboard. */}
        {!isPosted && (
          <Button
            variant="secondary"
            label={t('leaderboard:title')}
            className="grow"
            onPress={() => navigation.navigate('Leaderboard', { game })}
          />
        )}
        <Button
          icon={RotateCcw}
          label={t('results.playAgain')}
          className="grow"
          onPress={onPlayAgain}
        />
      </View>
    </View>
  );
}

export function ResultsView({
  game,
  tally,
  isNewBest,
  onPlayAgain,
}: ResultsViewProps): ReactElement {
  const { t } = useTranslation(['games', 'leaderboard']);
  const isCompact = useIsCompact();
  const bestScore = useRecord('scores', game)?.score ?? tally.score;
  return (
    <Screen
      header={<TopBar leading="close" title={t(`leaderboard:games.${game}`)} />}
      footer={<ResultActions game={game} onPlayAgain={onPlayAgain} />}
    >
      <View className={`grow items-center justify-center ${isCompact ? 'gap-1' : 'gap-3'}`}>
        {isNewBest ? (
          <Hanamaru isAnimated size={HANAMARU_SIZES[isCompact ? 'compact' : 'regular']} />
        ) : (
          <Icon source={Timer} size="large" />
        )}
        <Typography role="heading" variant="title" className="text-center">
          {t(isNewBest ? 'results.newBest' : 'results.timeUp')}
        </Typography>
        <Typography
          testID="final-score"
          variant="score"
          aria-label={t('scoreLabel', { score: tally.score })}
        >
          {String(tally.score)}
        </Typography>
        {!isNewBest && (
          <Badge tone="reward" label={t('results.personalBest', { score: bestScore })} />
        )}
      </View>
      <Card>
        <FigureRow
          figures={[
            { label: t('results.correct'), value: String(tally.correctCount) },
            { label: t('results.wrong'), value: String(tally.wrongCount) },
            { label: t('results.longestStreak'), value: String(tally.longestStreak) },
          ]}
        />
      </Card>
    </Screen>
  );
}
