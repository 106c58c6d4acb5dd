/** Interface text. */
import { Children, isValidElement, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  JAPANESE_FONT_SIZES,
  MAX_FONT_SCALE,
  MIN_JAPANESE_LINE_HEIGHT_RATIO,
  TEXT_STYLES,
  type ColorRole,
} from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { applyJapaneseFont, containsJapanese } from './applyJapaneseFont';

const MIN_JAPANESE_LINE_HEIGHT = JAPANESE_FONT_SIZES.small * MIN_JAPANESE_LINE_HEIGHT_RATIO;

interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorRole;
}

export function Typography({
  variant = 'body',
  color = 'ink',
  style,
  children,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  const textStyle = TEXT_STYLES[variant];
  const parts = Children.toArray(children);
  const hasJapanese = parts.some(containsJapanese);
  // A screen reader gets the text without the word joiners of `applyJapaneseFont`.
  const plainText = hasJapanese && !parts.some(isValidElement) ? parts.join('') : undefined;
  // Set on the whole text, because iOS takes a paragraph's line height from its first character.
  const lineHeight = hasJapanese
    ? Math.max(textStyle.lineHeight, MIN_JAPANESE_LINE_HEIGHT)
    : textStyle.lineHeight;
  return (
    <Text
      aria-label={plainText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, { lineHeight, color: palette[color] }, style]}
      {...textProps}
    >
      {applyJapaneseFont(children, textStyle.fontSize)}
    </Text>
  );
}
