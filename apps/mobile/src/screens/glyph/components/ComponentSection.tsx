/** A kanji's components, drawn from its own strokes because the font lacks some of them. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { ModelGlyph } from '../../../components/writing/ModelGlyph';
import { Paper } from '../../../components/writing/Paper';
import { getGlyph, type GlyphComponent } from '../../../data/glyphs';
import { findKanjiReference } from '../../../data/kanjiReference';
import { findGlyphCaption } from '../../../game/writing/charts';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePalette } from '../../../theme/usePalette';

const PAPER_SIZE = 80;
const TILE_STYLE = { width: PAPER_SIZE };

/** A component that is a jōyō kanji is named by its meaning, and opens its own detail. */
function ComponentTile({
  glyph,
  element,
  strokeIndices,
}: GlyphComponent & { glyph: string }): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useStackNavigation();
  const palette = usePalette();
  const isKanji = findKanjiReference(element) !== undefined;
  const caption = isKanji
    ? findGlyphCaption(element)
    : t('strokeCount', { count: strokeIndices.length });
  const tileProps = { 'aria-label': `${element}, ${caption}`, style: TILE_STYLE };
  const content = (
    <>
      <Paper size={PAPER_SIZE}>
        <ModelGlyph
          glyph={glyph}
          size={PAPER_SIZE}
          color={palette['paper-line']}
          highlightedStrokeIndices={strokeIndices}
        />
      </Paper>
      <Typography
        variant="note"
        color={isKanji ? 'ink' : 'muted'}
        className={`pt-1 text-center ${isKanji ? 'underline' : ''}`}
      >
        {caption}
      </Typography>
    </>
  );
  return isKanji ? (
    <Touchable {...tileProps} onPress={() => navigation.push('Glyph', { glyph: element })}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" {...tileProps}>
      {content}
    </View>
  );
}

export function ComponentSection({ glyph }: { glyph: string }): ReactElement | null {
  const { t } = useTranslation('glyph');
  const { components } = getGlyph(glyph);
  if (components.length === 0) {
    return null;
  }
  return (
    <Section title={t('components')}>
      <View className="flex-row flex-wrap gap-2.5 pt-1">
        {components.map(component => (
          <ComponentTile key={component.strokeIndices.join()} glyph={glyph} {...component} />
        ))}
      </View>
    </Section>
  );
}
