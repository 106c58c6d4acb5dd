/** The accuracy of each day. A day without answers is a gap. */
import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from '../../../components/BarChart';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import type { DailyAccuracy } from '../../../game/review/statistics';
import { usePercentFormatter } from '../../../hooks/usePercentFormatter';
import { useTranslation } from '../../../i18n/useTranslation';

const CHART_HEIGHT = 112;
/** From the top down. */
const AXIS_FRACTIONS = [1, 0.5, 0];

function formatDay(date: string): string {
  return moment(date).format('D MMM');
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Typography variant="note" color="muted">
      {text}
    </Typography>
  );
}

export function AccuracyChart({ days }: { days: readonly DailyAccuracy[] }): ReactElement {
  const { t } = useTranslation(['progress', 'review']);
  const formatPercent = usePercentFormatter();
  const title = t('trend.title', { days: days.length });
  const dayDescriptions = days.flatMap(({ date, accuracy }) =>
    accuracy === null ? [] : `${formatDay(date)}: ${formatPercent(accuracy)}`,
  );

  if (dayDescriptions.length === 0) {
    return (
      <Section title={title}>
        <Typography variant="note" color="muted">
          {t('trend.none')}
        </Typography>
      </Section>
    );
  }
  return (
    <Section title={title}>
      <View className="flex-row gap-2 py-2.5">
        <View aria-hidden className="-my-2 min-w-9 items-end justify-between">
          {AXIS_FRACTIONS.map(fraction => (
            <AxisLabel key={fraction} text={formatPercent(fraction)} />
          ))}
        </View>
        <View className="flex-1">
          <View className="absolute inset-0 justify-between">
            {AXIS_FRACTIONS.map(fraction => (
              <View key={fraction} className="h-px bg-line" />
            ))}
          </View>
          <BarChart
            bars={days.map(day => ({ value: day.accuracy, isHighlighted: true }))}
            description={dayDescriptions.join(', ')}
            maxValue={1}
            height={CHART_HEIGHT}
          />
        </View>
      </View>
      <View aria-hidden className="flex-row justify-between pl-11">
        <AxisLabel text={formatDay(days[0].date)} />
        <AxisLabel text={t('review:forecast.today')} />
      </View>
    </Section>
  );
}
