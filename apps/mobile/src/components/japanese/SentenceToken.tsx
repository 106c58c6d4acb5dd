/** One token of a sentence, with its underline or highlight and its tap target. */
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { joinSegmentTexts } from '../../data/segments';
import { PALETTES, SIZES, type Palette } from '../../theme/tokens';
import { useThemeName } from '../../theme/usePalette';
import { Touchable } from '../Touchable';
import { RubyText } from './RubyText';

export type TokenEmphasis = 'none' | 'tappable' | 'highlighted' | 'gap';

function createWordStyles(palette: Palette): Record<TokenEmphasis, ViewStyle> {
  const shape = { borderBottomWidth: 2, borderTopLeftRadius: 4, borderTopRightRadius: 4 };
  return StyleSheet.create({
    none: { ...shape, borderBottomColor: 'transparent' },
    tappable: { ...shape, borderBottomColor: palette.line },
    highlighted: {
      ...shape,
      borderBottomColor: palette.reward,
      backgroundColor: palette['reward-tint'],
    },
    gap: { ...shape, borderBottomColor: palette.outline, backgroundColor: palette.inset },
  });
}

const WORD_STYLES = {
  light: createWordStyles(PALETTES.light),
  dark: createWordStyles(PALETTES.dark),
};

interface SentenceTokenProps extends Omit<ComponentProps<typeof RubyText>, 'wordStyle'> {
  emphasis: TokenEmphasis;
  /** What a screen reader says of `onPress`. */
  pressHint?: string;
  onPress?(): void;
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.target, justifyContent: 'flex-end', flexShrink: 1, marginRight: 2 },
});

export function SentenceToken({
  emphasis,
  pressHint,
  onPress,
  ...rubyProps
}: SentenceTokenProps): ReactElement {
  const word = <RubyText {...rubyProps} wordStyle={WORD_STYLES[useThemeName()][emphasis]} />;
  if (!onPress) {
    return word;
  }
  const text = joinSegmentTexts(rubyProps.segments);
  return (
    <Touchable
      aria-label={text}
      accessibilityLanguage="ja"
      accessibilityHint={pressHint}
      feedback="dim"
      style={styles.target}
      onPress={onPress}
    >
      {word}
    </Touchable>
  );
}
