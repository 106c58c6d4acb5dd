/** A plain run of Japanese in the bundled font, without furigana or tap targets. */
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  FONTS,
  JAPANESE_FONT_SIZES,
  JAPANESE_LINE_HEIGHT_RATIO,
  MAX_FONT_SCALE,
  type ColorRole,
} from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type JapaneseSize = keyof typeof JAPANESE_FONT_SIZES;

interface JapaneseLabelProps extends TextProps {
  size?: JapaneseSize;
  color?: ColorRole;
}

export function JapaneseLabel({
  size = 'medium',
  color = 'ink',
  style,
  ...textProps
}: JapaneseLabelProps): ReactElement {
  const palette = usePalette();
  const fontSize = JAPANESE_FONT_SIZES[size];
  const lineHeight = Math.round(fontSize * JAPANESE_LINE_HEIGHT_RATIO);
  return (
    <Text
      accessibilityLanguage="ja"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ fontFamily: FONTS.japanese, fontSize, lineHeight, color: palette[color] }, style]}
      {...textProps}
    />
  );
}
