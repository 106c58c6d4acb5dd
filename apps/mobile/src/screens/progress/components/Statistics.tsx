/** The figures, the chart and the meters of the Progress screen. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Deferred } from '../../../components/Deferred';
import { FigureRow } from '../../../components/FigureRow';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { listItems } from '../../../data/items';
import { JLPT_LEVELS, type ItemKind } from '../../../data/types';
import { countLearned, getOverallAccuracy, TREND_DAY_COUNT } from '../../../game/progress/summary';
import { listDailyAccuracy } from '../../../game/review/statistics';
import { useNow } from '../../../hooks/useNow';
import { usePercentFormatter } from '../../../hooks/usePercentFormatter';
import { useStreak } from '../../../hooks/useReviewStatistics';
import { useSave, useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { AccuracyChart } from './AccuracyChart';
import { LearnedRow } from './LearnedRow';

const ITEM_KINDS: ItemKind[] = ['kana', 'kanji', 'word', 'grammar'];

export function Statistics(): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const formatPercent = usePercentFormatter();
  const save = useSave();
  const progress = useTable('items');
  const streak = useStreak();
  const now = useNow();
  const catalog = listItems();
  const days = listDailyAccuracy(date => save.getRecord('dailyTotals', date), now, TREND_DAY_COUNT);
  const accuracy = getOverallAccuracy(days);
  return (
    <View testID="statistics" className="gap-4 pb-4">
      <Card>
        <FigureRow
          figures={[
            { label: t('figures.learned'), value: String(countLearned(catalog, progress)) },
            { label: t('figures.streak'), value: String(streak) },
            {
              label: t('figures.accuracy'),
              value: accuracy === null ? '–' : formatPercent(accuracy),
            },
          ]}
        />
      </Card>
      <Deferred>
        <AccuracyChart days={days} />
        <Section title={t('learned.byType')}>
          {ITEM_KINDS.map(kind => (
            <LearnedRow
              key={kind}
              label={t(`common:itemKind.${kind}`)}
              items={catalog.filter(item => item.kind === kind)}
            />
          ))}
        </Section>
        <Section title={t('learned.byLevel')}>
          {JLPT_LEVELS.map(level => (
            <LearnedRow
              key={level}
              label={level}
              items={catalog.filter(item => item.jlptLevel === level)}
            />
          ))}
          <Typography variant="note" color="muted" className="pt-2">
            {t('learned.note')}
          </Typography>
        </Section>
      </Deferred>
    </View>
  );
}
