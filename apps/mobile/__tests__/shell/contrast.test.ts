import { PALETTES, type ColorRole } from '../../src/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;
const NEUTRAL_SURFACES: ColorRole[] = ['page', 'raised', 'inset', 'paper'];
const TINTED_SURFACES: ColorRole[] = ['accent-tint', 'reward-tint', 'error-tint'];

const SURFACES_BY_TEXT_ROLE: Partial<Record<ColorRole, ColorRole[]>> = {
  ink: [...NEUTRAL_SURFACES, ...TINTED_SURFACES],
  muted: [...NEUTRAL_SURFACES, ...TINTED_SURFACES],
  accent: [...NEUTRAL_SURFACES, ...TINTED_SURFACES],
  error: [...NEUTRAL_SURFACES, 'error-tint'],
  'reward-ink': [...NEUTRAL_SURFACES, 'reward-tint'],
  vermilion: ['page', 'raised', 'paper'],
  'faded-ink': ['paper'],
  'on-accent': ['accent'],
  'on-reward': ['reward'],
  page: ['ink', 'accent', 'error', 'vermilion'],
  paper: ['accent', 'vermilion'],
};

const TEXT_PAIRS = Object.entries(SURFACES_BY_TEXT_ROLE).flatMap(([textRole, surfaces]) =>
  surfaces.map(surface => [textRole, surface]),
);

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('#767676 on white has the published ratio of 4.54', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s theme', (_themeName, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (textRole, surface) => {
    const ratio = getContrastRatio(palette[textRole], palette[surface]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(NEUTRAL_SURFACES)('an outline icon on %s has a contrast of 3', surface => {
    const ratio = getContrastRatio(palette.outline, palette[surface]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
  });
});
