/** A word as a row of boxes. Small kana are small because their ink and models are. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasGlyph } from '../../data/glyphs';
import { SIDE_PADDING, useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../i18n/useTranslation';
import { clampValue } from '../../lib/math';
import { usePalette } from '../../theme/usePalette';
import { Deferred } from '../Deferred';
import { JapaneseLabel } from '../JapaneseLabel';
import { Handwriting } from './Handwriting';
import { ModelGlyph } from './ModelGlyph';
import { Paper } from './Paper';

const MIN_BOX_SIZE = 30;
const BOX_GAP = 4;

const ROW_STYLE = { gap: BOX_GAP, paddingHorizontal: SIDE_PADDING };

interface WordBoxesProps {
  characters: readonly string[];
  /** The characters to write, in writing order. The others are printed. */
  blankIndices: readonly number[];
  /** The ink of the blanks that are written. */
  inks: readonly string[];
  /** Shows a pale model in each empty box. */
  hasModels: boolean;
  maxBoxSize: number;
}

function PrintedCharacter({ character, size }: { character: string; size: number }): ReactElement {
  return hasGlyph(character) ? (
    <ModelGlyph glyph={character} size={size} />
  ) : (
    <JapaneseLabel size="small">{character}</JapaneseLabel>
  );
}

export function WordBoxes({
  characters,
  blankIndices,
  inks,
  hasModels,
  maxBoxSize,
}: WordBoxesProps): ReactElement {
  const { t } = useTranslation('writing');
  const palette = usePalette();
  const rowWidth = useContentWidth();
  const fittingSize = Math.floor((rowWidth + BOX_GAP) / characters.length) - BOX_GAP;
  const size = clampValue(fittingSize, MIN_BOX_SIZE, maxBoxSize);
  return (
    <View
      accessible
      role="img"
      aria-label={t('wordProgress', { written: inks.length, total: blankIndices.length })}
      className="flex-row flex-wrap items-center justify-center"
      style={ROW_STYLE}
    >
      {characters.map((character, index) => {
        const blankIndex = blankIndices.indexOf(index);
        if (blankIndex === -1) {
          return <PrintedCharacter key={index} character={character} size={size} />;
        }
        const isWritten = blankIndex < inks.length;
        return (
          <Paper key={index} size={size}>
            {isWritten && <Handwriting ink={inks[blankIndex]} size={size} />}
            {!isWritten && hasModels && (
              <Deferred>
                <ModelGlyph glyph={character} size={size} color={palette['paper-line']} />
              </Deferred>
            )}
            {blankIndex === inks.length && (
              <View className="absolute h-full w-full rounded-input border-2 border-accent" />
            )}
          </Paper>
        );
      })}
    </View>
  );
}
