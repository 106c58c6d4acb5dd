/** Interface text. */
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES, type ColorRole } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { applyJapaneseFont } from './applyJapaneseFont';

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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: palette[color] }, style]}
      {...textProps}
    >
      {applyJapaneseFont(children, TEXT_STYLES[variant].fontSize)}
    </Text>
  );
}
