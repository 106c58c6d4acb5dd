/** One minigame: its rules, a round and the results. It saves nothing but the best score. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Game } from '../../../../server/src/contract/leaderboard';
import { selectPool } from '../../game/minigames/pool';
import type { Tally } from '../../game/minigames/scoring';
import { hasCollected } from '../../game/questions/knowledge';
import { useAudio } from '../../hooks/useAudio';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { readQuestionContext } from '../../store/questionContext';
import { recordScore } from '../../store/scores';
import { ResultsView } from './components/ResultsView';
import { RoundView } from './components/RoundView';
import { RulesView } from './components/RulesView';

type Phase =
  { name: 'rules' } | { name: 'round' } | { name: 'results'; tally: Tally; isNewBest: boolean };

export function MinigameScreen({ route }: StaticScreenProps<{ game: Game }>): ReactElement {
  const { game } = route.params;
  const save = useSave();
  const audio = useAudio();
  const { random } = useServices();
  const [context] = useState(() => readQuestionContext(save, random));
  const [pool] = useState(() => selectPool(game, context));
  const [phase, setPhase] = useState<Phase>({ name: 'rules' });

  function startRound(): void {
    setPhase({ name: 'round' });
  }

  function finishRound(tally: Tally): void {
    const isRecorded = recordScore(save, game, tally.score);
    audio.playSound('bell');
    setPhase({ name: 'results', tally, isNewBest: isRecorded && tally.score > 0 });
  }

  switch (phase.name) {
    case 'rules':
      return (
        <RulesView
          game={game}
          newItems={pool.filter(item => !hasCollected(item.id, context))}
          onStart={startRound}
        />
      );
    case 'round':
      return <RoundView game={game} pool={pool} context={context} onFinish={finishRound} />;
    case 'results':
      return (
        <ResultsView
          game={game}
          tally={phase.tally}
          isNewBest={phase.isNewBest}
          onPlayAgain={startRound}
        />
      );
  }
}
