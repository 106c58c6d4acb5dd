/** The Review tab's main card: the due count and Start, or the next due time and a smart test. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon, type IconSource } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import type { ItemProgress } from '../../../game/review/schedule';
import { estimateMinutes, MAX_SESSION_SIZE } from '../../../game/review/sessionCards';
import { countDue, findNextDueAt } from '../../../game/review/statistics';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { formatDueTime } from '../../../lib/dueTime';

function CardHeading({ icon, children }: { icon: IconSource; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accent-tint">
        <Icon source={icon} color="accent" />
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}

interface DueCardProps {
  collection: readonly ItemProgress[];
  now: number;
}

export function DueCard({ collection, now }: DueCardProps): ReactElement | null {
  const { t } = useTranslation('review');
  const navigation = useStackNavigation();
  const dueCount = countDue(collection, now);
  if (dueCount > 0) {
    return (
      <Card testID="due-card" className="gap-4">
        <CardHeading icon={Layers}>
          <Typography variant="title">{t('due.count', { count: dueCount })}</Typography>
          <Typography color="muted">
            {dueCount > MAX_SESSION_SIZE
              ? t('due.batch', { size: MAX_SESSION_SIZE })
              : t('due.minutes', { count: estimateMinutes(dueCount) })}
          </Typography>
        </CardHeading>
        <Button
          label={t('due.start')}
          onPress={() => navigation.navigate('ReviewSession', { mode: 'review' })}
        />
      </Card>
    );
  }
  const nextDueAt = findNextDueAt(collection);
  if (nextDueAt === undefined) {
    return null;
  }
  return (
    <Card testID="due-card" className="gap-3">
      <CardHeading icon={CircleCheck}>
        <Typography variant="subtitle">
          {t('nothingDue', { time: formatDueTime(nextDueAt, now) })}
        </Typography>
      </CardHeading>
      <Button
        label={t('smartTest.start')}
        onPress={() => navigation.navigate('ReviewSession', { mode: 'smart-test' })}
      />
      <Typography variant="note" color="muted" className="text-center">
        {t('smartTest.note')}
      </Typography>
    </Card>
  );
}
