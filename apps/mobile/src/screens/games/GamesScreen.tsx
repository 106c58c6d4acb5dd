/** The Minigames tab. */
import type { ReactElement } from 'react';
import { gameSchema } from '../../../../server/src/contract/leaderboard';
import { Incremental } from '../../components/Incremental';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useTranslation } from '../../i18n/useTranslation';
import { GameCard } from './components/GameCard';

export function GamesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('tabs.games')} />}>
      <Incremental>
        {gameSchema.options.map(game => (
          <GameCard key={game} game={game} />
        ))}
      </Incremental>
    </Screen>
  );
}
