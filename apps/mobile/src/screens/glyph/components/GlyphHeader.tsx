/** A character with its sound or meanings, its stroke count, its levels and where it is collected. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { describeKanjiGroup } from '../../../components/glyph/describeKanjiGroup';
import { GlyphText } from '../../../components/glyph/GlyphText';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Typography } from '../../../components/Typography';
import { describeGlyph } from '../../../components/writing/describeGlyph';
import { getGlyph } from '../../../data/glyphs';
import { findGlyphItem } from '../../../data/items';
import { findKanjiReference } from '../../../data/kanjiReference';
import { getCity } from '../../../data/story';
import type { Item } from '../../../data/types';
import { useRecord } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

function CollectionBadge({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('glyph');
  return useRecord('items', item.id)?.collected ? (
    <Badge tone="reward" label={t('collected')} />
  ) : (
    <Badge label={t('taughtIn', { city: getCity(item.cityId).name })} />
  );
}

export function GlyphHeader({ glyph }: { glyph: string }): ReactElement {
  const { t } = useTranslation('writingHub');
  const { t: translateTeacher } = useTranslation('teacher');
  const { t: translateWriting } = useTranslation('writing');
  const item = findGlyphItem(glyph);
  const reference = findKanjiReference(glyph);
  const title = reference
    ? (item ?? reference).meanings.join(', ')
    : describeGlyph(translateWriting, glyph).title;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-4">
        <GlyphText glyph={glyph} size="huge" />
        <Typography role="heading" variant="title" className="flex-1">
          {title}
        </Typography>
        {item?.kind === 'kana' && item.audio !== null && <SpeakerButton path={item.audio} />}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={translateTeacher('strokeCount', { count: getGlyph(glyph).strokes.length })} />
        {reference && <Badge label={describeKanjiGroup(t, reference.jlptLevel)} />}
        {reference && <Badge label={describeKanjiGroup(t, reference.grade)} />}
        {item && <CollectionBadge item={item} />}
      </View>
    </View>
  );
}
