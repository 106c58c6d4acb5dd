/** Gives its children the system's theme, as CSS variables for class names and as context. */
import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PALETTES } from './tokens';
import { ThemeNameContext } from './usePalette';

const THEME_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeNameContext value={themeName}>
      <View className="flex-1" style={THEME_VARIABLES[themeName]}>
        {children}
      </View>
    </ThemeNameContext>
  );
}
