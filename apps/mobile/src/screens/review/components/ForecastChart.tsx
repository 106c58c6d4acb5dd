/** How many items fall due on each of the next seven days. */
import moment from 'moment';
import type { ReactElement } from 'react';
import { BarChart } from '../../../components/BarChart';
import { Section } from '../../../components/Section';
import type { ItemProgress } from '../../../game/review/schedule';
import { getForecast } from '../../../game/review/statistics';
import { useTranslation } from '../../../i18n/useTranslation';

interface ForecastChartProps {
  collection: readonly ItemProgress[];
  now: number;
}

export function ForecastChart({ collection, now }: ForecastChartProps): ReactElement {
  const { t } = useTranslation('review');
  const bars = getForecast(collection, now).map(({ date, dueCount }, index) => ({
    value: dueCount,
    valueLabel: String(dueCount),
    label: index === 0 ? t('forecast.today') : moment(date).format('ddd'),
    isHighlighted: index === 0,
  }));
  return (
    <Section title={t('forecast.title')}>
      <BarChart bars={bars} description={bars.map(bar => `${bar.label} ${bar.value}`).join(', ')} />
    </Section>
  );
}
