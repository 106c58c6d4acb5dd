/** Interface text. */
import { Children, isValidElement, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  JAPANESE_FONT_SIZES,
  MAX_FONT_SCALE,
  MIN_JAPANESE_LINE_HEIGHT_RATIO,
  TEXT_STYLES,
  type ColorRole,
} from '../theme/tokens';
import { useTextColorStyle } from '../theme/useTextColorStyle';
import { applyJapaneseFont, containsJapanese } from './applyJapaneseFont';

const MIN_JAPANESE_LINE_HEIGHT = JAPANESE_FONT_SIZES.small * MIN_JAPANESE_LINE_HEIGHT_RATIO;

const textStyles = StyleSheet.create(TEXT_STYLES);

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
  const colorStyle = useTextColorStyle(color);
  const textStyle = textStyles[variant];
  const parts = Children.toArray(children);
  const hasJapanese = parts.some(containsJapanese);
  // A screen reader gets the text without the word joiners of `applyJapaneseFont`.
  const plainText = hasJapanese && !parts.some(isValidElement) ? parts.join('') : undefined;
  // Set on the whole text, because iOS takes a paragraph's line height from its first character.
  const japaneseStyle = hasJapanese && {
    lineHeight: Math.max(textStyle.lineHeight, MIN_JAPANESE_LINE_HEIGHT),
  };
  return (
    <Text
      aria-label={plainText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, japaneseStyle, colorStyle, style]}
      {...textProps}
    >
      {hasJapanese ? applyJapaneseFont(children, textStyle.fontSize) : children}
    </Text>
  );
}
