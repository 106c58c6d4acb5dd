/** The current theme, which ThemeScope takes from the system. */
import { createContext, useContext } from 'react';
import { PALETTES, type Palette, type ThemeName } from './tokens';

export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

/** For props that take no class name, such as an icon's or an SVG shape's colour. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
