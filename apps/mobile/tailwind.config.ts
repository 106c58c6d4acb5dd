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
  theme: {
    colors: { transparent: 'transparent', ...roleColors },
    extend: { borderRadius: convertToPixels(RADII), spacing: convertToPixels(SIZES) },
  },
} satisfies Config;
