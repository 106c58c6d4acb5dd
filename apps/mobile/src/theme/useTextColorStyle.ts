/** Text colours as constant styles, which cost less to apply than a new object for each text. */
import { StyleSheet, type TextStyle } from 'react-native';
import { PALETTES, type ColorRole, type Palette } from './tokens';
import { useThemeName } from './usePalette';

function createColorStyles(palette: Palette): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(palette).map(([role, color]) => [role, { color }])),
  );
}

const COLOR_STYLES = {
  light: createColorStyles(PALETTES.light),
  dark: createColorStyles(PALETTES.dark),
};

export function useTextColorStyle(role: ColorRole): TextStyle {
  return COLOR_STYLES[useThemeName()][role];
}
