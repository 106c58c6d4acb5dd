/** The Boss Fight: the challenge, the duel, and the defeat or the seal that follows. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getBoss, getCity } from '../../data/story';
import { getScore } from '../../game/boss/fight';
import { useSave } from '../../hooks/useSave';
import { findUnheardStoryCity } from '../../store/boss';
import { ChallengeView } from './components/ChallengeView';
import { DefeatView } from './components/DefeatView';
import { DuelView } from './components/DuelView';
import { VictoryView } from './components/VictoryView';
import { useFight } from './useFight';

type Phase = 'challenge' | 'duel' | 'result';

export function BossFightScreen({ route }: StaticScreenProps<{ cityId: string }>): ReactElement {
  const save = useSave();
  const city = getCity(route.params.cityId);
  const boss = getBoss(city.bossId);
  const [phase, setPhase] = useState<Phase>(() =>
    findUnheardStoryCity(save) === city ? 'result' : 'challenge',
  );
  const { fight, actions } = useFight(boss, phase === 'challenge');

  function startDuel(): void {
    actions.beginFight();
    setPhase('duel');
  }

  if (phase === 'challenge') {
    return <ChallengeView boss={boss} onStart={startDuel} />;
  }
  if (fight && phase === 'duel') {
    return (
      <DuelView boss={boss} fight={fight} actions={actions} onFinish={() => setPhase('result')} />
    );
  }
  if (fight && getScore(fight).outcome === 'lost') {
    return <DefeatView boss={boss} fight={fight} onRetry={startDuel} />;
  }
  return <VictoryView boss={boss} />;
}
