/** One player on the leaderboard. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Row';
import { Typography } from '../../../components/Typography';
import { useTranslation } from '../../../i18n/useTranslation';

const PODIUM_SIZE = 3;

interface RankRowProps {
  rank: number;
  displayName: string;
  score: number;
  isOwn: boolean;
}

export function RankRow({ rank, displayName, score, isOwn }: RankRowProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const isOnPodium = rank <= PODIUM_SIZE;
  return (
    <View accessible testID="rank-row" className={`px-5 ${isOwn ? 'bg-accent-tint' : 'bg-page'}`}>
      <Row
        leading={
          <View
            className={`min-h-8 min-w-8 items-center justify-center rounded-full ${isOnPodium ? 'bg-reward' : 'bg-transparent'}`}
          >
            <Typography variant="label" color={isOnPodium ? 'on-reward' : 'muted'}>
              {rank}
            </Typography>
          </View>
        }
        title={
          <View className="flex-row items-center gap-1">
            <Typography numberOfLines={1} className="shrink">
              {displayName}
            </Typography>
            {isOwn && <Badge tone="accent" label={t('you')} />}
          </View>
        }
        trailing={<Typography variant="strong">{score}</Typography>}
      />
    </View>
  );
}
