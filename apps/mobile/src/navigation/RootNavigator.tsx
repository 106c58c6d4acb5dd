/** Renders the root stack in the app's theme. */
import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { PALETTES, type ThemeName } from '../theme/tokens';
import { useThemeName } from '../theme/usePalette';
import { RootStack } from './RootStack';
import { useIdleTracking } from './useIdleTracking';

function createNavigationTheme(themeName: ThemeName): Theme {
  const { accent, page, ink, line, vermilion } = PALETTES[themeName];
  return {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: {
      primary: accent,
      background: page,
      card: page,
      text: ink,
      border: line,
      notification: vermilion,
    },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  return (
    <DoubleTapGuard>
      <Navigation
        theme={NAVIGATION_THEMES[useThemeName()]}
        documentTitle={{ enabled: false }}
        onStateChange={useIdleTracking()}
      />
    </DoubleTapGuard>
  );
}
