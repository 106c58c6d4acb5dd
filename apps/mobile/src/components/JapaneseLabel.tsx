/** A plain run of Japanese in the bundled font, without furigana or tap targets. */
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  FONTS,
  JAPANESE_FONT_SIZES,
  JAPANESE_LINE_HEIGHT_RATIO,
  MAX_FONT_SCALE,
  type ColorRole,
} from '../theme/tokens';
import { useTextColorStyle } from '../theme/useTextColorStyle';

export type JapaneseSize = keyof typeof JAPANESE_FONT_SIZES;

interface JapaneseLabelProps extends TextProps {
  size?: JapaneseSize;
  color?: ColorRole;
}

const sizeStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(JAPANESE_FONT_SIZES).map(([size, fontSize]) => {
      const lineHeight = Math.round(fontSize * JAPANESE_LINE_HEIGHT_RATIO);
      return [size, { fontFamily: FONTS.japanese, fontSize, lineHeight }];
    }),
  ),
);

export function JapaneseLabel({
  size = 'medium',
  color = 'ink',
  style,
  ...textProps
}: JapaneseLabelProps): ReactElement {
  const colorStyle = useTextColorStyle(color);
  return (
    <Text
      accessibilityLanguage="ja"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[sizeStyles[size], colorStyle, style]}
      {...textProps}
    />
  );
}
