/** One character of the notebook: its first writing beside its best. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphText } from '../../../components/glyph/GlyphText';
import { InkComparison } from '../../../components/glyph/InkComparison';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { describeGlyph } from '../../../components/writing/describeGlyph';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

const PAPER_WIDTH_SHARE = 0.34;

export function NotebookRow({ glyph }: { glyph: string }): ReactElement {
  const { t } = useTranslation('writing');
  const navigation = useStackNavigation();
  const paperSize = Math.floor(useContentWidth() * PAPER_WIDTH_SHARE);
  return (
    <Touchable
      testID={`notebook-${glyph}`}
      feedback="dim"
      className="flex-row items-center gap-2 border-b border-line py-3"
      onPress={() => navigation.navigate('Glyph', { glyph })}
    >
      <View className="flex-1 items-start">
        <GlyphText glyph={glyph} size="large" />
        <Typography variant="note" color="muted" numberOfLines={3}>
          {describeGlyph(t, glyph).title}
        </Typography>
      </View>
      <InkComparison glyph={glyph} paperSize={paperSize} />
    </Touchable>
  );
}
