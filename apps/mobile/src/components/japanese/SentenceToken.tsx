/** One token of a sentence, with its underline or highlight and its tap target. */
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinSegmentTexts } from '../../game/language/segments';
import { SIZES, type ColorRole } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Touchable } from '../Touchable';
import { RubyText } from './RubyText';

export type TokenEmphasis = 'none' | 'tappable' | 'highlighted' | 'gap';

const EMPHASIS_COLORS: Record<TokenEmphasis, { underline?: ColorRole; fill?: ColorRole }> = {
  none: {},
  tappable: { underline: 'line' },
  highlighted: { underline: 'reward', fill: 'reward-tint' },
  gap: { underline: 'outline', fill: 'inset' },
};

interface SentenceTokenProps extends Omit<ComponentProps<typeof RubyText>, 'wordStyle'> {
  emphasis: TokenEmphasis;
  /** What a screen reader says of `onPress`. */
  pressHint?: string;
  onPress?(): void;
}

const styles = StyleSheet.create({
  word: { borderBottomWidth: 2, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  target: { minHeight: SIZES.target, justifyContent: 'flex-end', flexShrink: 1, marginRight: 2 },
});

export function SentenceToken({
  emphasis,
  pressHint,
  onPress,
  ...rubyProps
}: SentenceTokenProps): ReactElement {
  const palette = usePalette();
  const { underline, fill } = EMPHASIS_COLORS[emphasis];
  const colors = {
    borderColor: underline ? palette[underline] : 'transparent',
    backgroundColor: fill && palette[fill],
  };
  const word = <RubyText {...rubyProps} wordStyle={[styles.word, colors]} />;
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
