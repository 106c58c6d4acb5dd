/** One word: furigana centred over each run of kanji, and romaji centred under the whole. */
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { RubySegment } from '../../data/types';
import {
  JAPANESE_FONT_SIZES,
  MIN_JAPANESE_LINE_HEIGHT_RATIO,
  type ColorRole,
} from '../../theme/tokens';
import { JapaneseLabel, type JapaneseSize } from '../JapaneseLabel';
import { Typography } from '../Typography';

const NO_BREAK_SPACE = '\u00a0';
const FURIGANA_SIZE_RATIO = 0.42;

interface RubyTextProps {
  segments: readonly RubySegment[];
  hasFurigana: boolean;
  /** An empty string keeps the row's height, to align with other words. Null omits the row. */
  romaji: string | null;
  size: JapaneseSize;
  color: ColorRole;
  /** Lines the romaji up with the start of the word, for a word that stands alone in a list. */
  isStartAligned?: boolean;
  /** Applies to the Japanese and its furigana, not to the romaji. */
  wordStyle?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', flexShrink: 1 },
  startAligned: { alignItems: 'flex-start' },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    flexShrink: 1,
    maxWidth: '100%',
  },
  annotated: { alignItems: 'center' },
  plain: { flexShrink: 1, maxWidth: '100%' },
  romaji: { paddingHorizontal: 2 },
});

function getFuriganaStyle(size: JapaneseSize): { fontSize: number; lineHeight: number } {
  const fontSize = Math.max(
    JAPANESE_FONT_SIZES.furigana,
    Math.round(JAPANESE_FONT_SIZES[size] * FURIGANA_SIZE_RATIO),
  );
  return { fontSize, lineHeight: Math.round(fontSize * MIN_JAPANESE_LINE_HEIGHT_RATIO) };
}

export function RubyText({
  segments,
  hasFurigana,
  romaji,
  size,
  color,
  isStartAligned = false,
  wordStyle,
}: RubyTextProps): ReactElement {
  function renderSegment(
    { text, reading }: RubySegment,
    index: number,
    style?: StyleProp<ViewStyle>,
  ): ReactElement {
    return hasFurigana && reading !== null ? (
      <View key={index} testID="ruby" style={[styles.annotated, style]}>
        <JapaneseLabel aria-hidden color="muted" style={getFuriganaStyle(size)}>
          {reading}
        </JapaneseLabel>
        <JapaneseLabel size={size} color={color}>
          {text}
        </JapaneseLabel>
      </View>
    ) : (
      <JapaneseLabel key={index} size={size} color={color} style={[styles.plain, style]}>
        {text}
      </JapaneseLabel>
    );
  }

  // Most words are one segment, and a view less for each shortens the render of every line.
  const word =
    segments.length === 1 ? (
      renderSegment(segments[0], 0, wordStyle)
    ) : (
      <View style={[styles.segments, wordStyle]}>
        {segments.map((segment, index) => renderSegment(segment, index))}
      </View>
    );
  if (romaji === null) {
    return word;
  }
  return (
    <View style={[styles.column, isStartAligned && styles.startAligned]}>
      {word}
      <Typography aria-hidden variant="note" color="muted" style={styles.romaji}>
        {romaji || NO_BREAK_SPACE}
      </Typography>
    </View>
  );
}
