/** The top 100 of each minigame. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { gameSchema, type Game } from '../../../../server/src/contract/leaderboard';
import { UnavailableScreen } from '../../components/account/UnavailableScreen';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { Ranking } from './components/Ranking';

export function LeaderboardScreen({ route }: StaticScreenProps<{ game: Game }>): ReactElement {
  const { t } = useTranslation('leaderboard');
  const { backend } = useServices();
  const [game, setGame] = useState(route.params.game);
  if (!backend) {
    return <UnavailableScreen title={t('title')} />;
  }
  return (
    <Screen layout="fixed" header={<TopBar leading="back" title={t('title')} />}>
      <SegmentedControl
        options={gameSchema.options.map(value => ({ value, label: t(`games.${value}`) }))}
        value={game}
        onChange={setGame}
      />
      <Ranking key={game} game={game} />
    </Screen>
  );
}
