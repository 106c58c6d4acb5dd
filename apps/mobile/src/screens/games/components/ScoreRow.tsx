/** The running score, the points of the last answer and the streak. */
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { getPoints, type Tally } from '../../../game/minigames/scoring';
import { useTranslation } from '../../../i18n/useTranslation';
import { MOTION } from '../../../theme/tokens';

const MIN_SHOWN_STREAK = 2;

export function ScoreRow({ tally: { score, streak } }: { tally: Tally }): ReactElement {
  const { t } = useTranslation('games');
  return (
    <View className="flex-row items-center gap-2 px-5">
      <Typography testID="score" variant="headline" aria-label={t('scoreLabel', { score })}>
        {String(score)}
      </Typography>
      <View className="flex-1 items-start">
        {streak > 0 && (
          <Animated.View key={streak} entering={ZoomIn.duration(MOTION.shortMs)}>
            <Typography variant="subtitle" color="accent">{`+${getPoints(streak)}`}</Typography>
          </Animated.View>
        )}
      </View>
      {streak >= MIN_SHOWN_STREAK && (
        <View className="flex-row items-center gap-1">
          <Icon source={Flame} color="reward-ink" fill="reward" />
          <Typography variant="label" color="reward-ink">
            {t('streak', { streak })}
          </Typography>
        </View>
      )}
    </View>
  );
}
