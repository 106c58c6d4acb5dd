/** How many of a group of items are learned. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Meter } from '../../../components/Meter';
import { Typography } from '../../../components/Typography';
import type { Item } from '../../../data/types';
import { countLearned } from '../../../game/progress/summary';
import { useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

export function LearnedRow({ label, items }: { label: string; items: Item[] }): ReactElement {
  const { t } = useTranslation('progress');
  const learnedCount = countLearned(items, useTable('items'));
  return (
    <View testID="learned-row" className="gap-1.5 py-2">
      <View className="flex-row items-baseline justify-between gap-3">
        <Typography variant="strong">{label}</Typography>
        <Typography variant="note" color="muted">
          {t('learned.count', { learned: learnedCount, total: items.length })}
        </Typography>
      </View>
      <Meter fraction={learnedCount / items.length} label={label} />
    </View>
  );
}
