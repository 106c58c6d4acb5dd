/** How many items each box holds, and how long they rest in it. */
import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Meter } from '../../../components/Meter';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { BOX_INTERVALS_MS, MAX_BOX, type ItemProgress } from '../../../game/review/schedule';
import { countByBox } from '../../../game/review/statistics';
import { useTranslation } from '../../../i18n/useTranslation';

export function BoxCounts({ collection }: { collection: readonly ItemProgress[] }): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Section title={t('boxes.title')}>
      {countByBox(collection).map((itemCount, box) => (
        <View
          key={box}
          testID={`box-${box}`}
          className="flex-row items-center gap-3 border-b border-line py-2.5"
        >
          <View className="w-5/12 flex-row flex-wrap items-baseline gap-x-2">
            <Typography variant="label">{t('box', { box })}</Typography>
            <Typography variant="note" color="muted">
              {box === 0 ? t('boxes.new') : moment.duration(BOX_INTERVALS_MS[box]).humanize()}
            </Typography>
          </View>
          <View className="flex-1">
            <Meter
              fraction={itemCount / collection.length}
              label={t('box', { box })}
              color={box === MAX_BOX ? 'reward' : 'outline'}
            />
          </View>
          <Typography variant="label" className="min-w-8 text-right">
            {String(itemCount)}
          </Typography>
        </View>
      ))}
      <Typography variant="note" color="muted" className="pt-3">
        {t('boxes.note')}
      </Typography>
    </Section>
  );
}
