/** A kanji's on and kun readings. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { JapaneseLabel } from '../JapaneseLabel';
import { Section } from '../Section';
import { Typography } from '../Typography';
import type { KanjiReference } from '../../data/kanjiReference';
import { toRomaji } from '../../game/language';

/** KANJIDIC puts a dot before the okurigana and a hyphen on an affix. た.べる is shown as た(べる). */
function ReadingText({ reading }: { reading: string }): ReactElement {
  return (
    <View className="items-center">
      <JapaneseLabel size="small">{reading.replace(/\.([^-]+)/, '($1)')}</JapaneseLabel>
      <Typography variant="note" color="muted">
        {toRomaji(reading.replace(/[.-]/g, ''))}
      </Typography>
    </View>
  );
}

function ReadingRow({
  label,
  readings,
}: {
  label: string;
  readings: readonly string[];
}): ReactElement | null {
  if (readings.length === 0) {
    return null;
  }
  return (
    <View className="flex-row gap-3 border-b border-line py-2.5">
      <Typography variant="strong" className="min-w-target pt-0.5">
        {label}
      </Typography>
      <View className="flex-1 flex-row flex-wrap gap-x-5 gap-y-2">
        {readings.map(reading => (
          <ReadingText key={reading} reading={reading} />
        ))}
      </View>
    </View>
  );
}

export function ReadingSection({
  onReadings,
  kunReadings,
}: Pick<KanjiReference, 'onReadings' | 'kunReadings'>): ReactElement {
  const { t } = useTranslation('glyph');
  return (
    <Section title={t('readings')}>
      <ReadingRow label={t('on')} readings={onReadings} />
      <ReadingRow label={t('kun')} readings={kunReadings} />
      <Typography variant="note" color="muted" className="pt-2">
        {t('readingsNote')}
      </Typography>
    </Section>
  );
}
