/** A round of either minigame: the clock, the score and the pause. */
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Game } from '../../../../../server/src/contract/leaderboard';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { RemovalGuard } from '../../../components/RemovalGuard';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { EMPTY_TALLY, scoreAnswer, type Tally } from '../../../game/minigames/scoring';
import { useAudio } from '../../../hooks/useAudio';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useGoBack } from '../../../hooks/useGoBack';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useStopwatch } from '../../../hooks/useStopwatch';
import { useTranslation } from '../../../i18n/useTranslation';
import type { BoardProps } from './boardProps';
import { KanaRushBoard } from './KanaRushBoard';
import { KanjiMatchBoard } from './KanjiMatchBoard';
import { RoundTimer } from './RoundTimer';
import { ScoreRow } from './ScoreRow';

const BOARDS = { kana: KanaRushBoard, kanji: KanjiMatchBoard };

interface RoundViewProps extends Pick<BoardProps, 'pool' | 'context'> {
  game: Game;
  onFinish(tally: Tally): void;
}

export function RoundView({ game, pool, context, onFinish }: RoundViewProps): ReactElement {
  const { t } = useTranslation('games');
  const goBack = useGoBack();
  const audio = useAudio();
  const isForeground = useIsForeground();
  const [tally, setTally] = useState(EMPTY_TALLY);
  const [isPaused, setIsPaused] = useState(false);
  const getElapsedMs = useStopwatch(!isPaused);
  const Board = BOARDS[game];

  // The pause outlasts the background, so that the clock restarts only when the player is ready.
  if (!isForeground && !isPaused) {
    setIsPaused(true);
  }
  useDoubleTapGuard(isPaused);

  function handleAnswer(isCorrect: boolean): void {
    audio.playSound(isCorrect ? 'correct' : 'wrong');
    setTally(current => scoreAnswer(current, isCorrect));
  }

  const header = (
    <TopBar leading="close">
      <RoundTimer getElapsedMs={getElapsedMs} onTimeout={() => onFinish(tally)} />
    </TopBar>
  );
  return (
    <Screen layout="fixed" header={header}>
      <RemovalGuard isActive={!isPaused} onPrevent={() => setIsPaused(true)} />
      <ScoreRow tally={tally} />
      {/* Hidden rather than unmounted, so that a pause does not deal a new board. */}
      <View className={isPaused ? 'hidden' : 'flex-1'}>
        <View className="flex-1 px-5 pb-5 pt-3">
          <Board pool={pool} context={context} onAnswer={handleAnswer} />
        </View>
      </View>
      {isPaused && (
        <EmptyState icon={Pause} title={t('pause.title')} message={t('pause.message')}>
          <Button label={t('pause.resume')} onPress={() => setIsPaused(false)} />
          <Button label={t('pause.quit')} variant="text" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
