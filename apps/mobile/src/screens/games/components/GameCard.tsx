/** A minigame on the tab, with the personal best. */
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Game } from '../../../../../server/src/contract/leaderboard';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { useRecord } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { GamePreview } from './GamePreview';

export function GameCard({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation(['games', 'leaderboard']);
  const navigation = useStackNavigation();
  const best = useRecord('scores', game);
  const name = t(`leaderboard:games.${game}`);
  return (
    <Card className="gap-3">
      <GamePreview game={game} />
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography role="heading" variant="title">
            {name}
          </Typography>
          {best ? (
            <Badge tone="reward" label={t('best', { score: best.score })} />
          ) : (
            <Badge label={t('notPlayed')} />
          )}
        </View>
        <Typography color="muted">{t(`${game}.summary`)}</Typography>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isSmall
          variant="secondary"
          icon={Trophy}
          label={t('leaderboard:title')}
          aria-label={t('leaderboardOf', { name })}
          className="grow"
          onPress={() => navigation.navigate('Leaderboard', { game })}
        />
        <Button
          isSmall
          icon={Play}
          label={t('play')}
          aria-label={t('playGame', { name })}
          className="grow basis-1/3"
          onPress={() => navigation.navigate('Minigame', { game })}
        />
      </View>
    </Card>
  );
}
