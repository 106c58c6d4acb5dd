/** The due count on the Review tab's button. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { countDue } from '../../../game/review/statistics';
import { useNow } from '../../../hooks/useNow';
import { useCollection } from '../../../hooks/useReviewStatistics';
import { useTranslation } from '../../../i18n/useTranslation';

const MAX_SHOWN_COUNT = 99;

export function DueBadge(): ReactElement | null {
  const { t } = useTranslation('review');
  const count = countDue(useCollection(), useNow());
  if (count === 0) {
    return null;
  }
  return (
    <View className="pointer-events-none absolute left-1/2 top-0.5 ml-1 w-10 items-start">
      <View
        testID="due-badge"
        role="img"
        aria-label={t('dueBadge', { count })}
        className="min-w-4 items-center rounded-full bg-reward px-1"
      >
        <Typography variant="badge" color="on-reward" allowFontScaling={false}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count)}
        </Typography>
      </View>
    </View>
  );
}
