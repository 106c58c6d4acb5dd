/** The number of days in a row with answers. Shows nothing without a streak. */
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { useStreak } from '../../../hooks/useReviewStatistics';
import { useTranslation } from '../../../i18n/useTranslation';

export function StreakBadge(): ReactElement | null {
  const { t } = useTranslation('review');
  const count = useStreak();
  if (count === 0) {
    return null;
  }
  return (
    <View className="mx-2 flex-row items-center gap-1 rounded-full bg-reward-tint px-3 py-1.5">
      <Icon source={Flame} size="small" color="reward-ink" fill="reward" />
      <Typography variant="label" color="reward-ink">
        {t('streak', { count })}
      </Typography>
    </View>
  );
}
