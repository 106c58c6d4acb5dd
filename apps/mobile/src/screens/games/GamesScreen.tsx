/** The Minigames tab. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { gameSchema } from '../../../../server/src/contract/leaderboard';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { GameCard } from './components/GameCard';

export function GamesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('tabs.games')} />}>
      {gameSchema.options.map(game => (
        <GameCard key={game} game={game} />
      ))}
    </Screen>
  );
}
