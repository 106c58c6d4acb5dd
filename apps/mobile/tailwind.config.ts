import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { PALETTES, RADII, SIZES } from './src/theme/tokens';

function convertToPixels(values: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

const roleColors = Object.fromEntries(
  Object.keys(PALETTES.light).map(role => [role, `var(--${role})`]),
);

export default {
  content: ['./App.tsx', './src/**/*.tsx'],
  presets: [nativewindPreset],
  // The app uses none of these, and together they set about fifty variables on every view.
  corePlugins: {
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    colors: { transparent: 'transparent', ...roleColors },
    extend: { borderRadius: convertToPixels(RADII), spacing: convertToPixels(SIZES) },
  },
} satisfies Config;
