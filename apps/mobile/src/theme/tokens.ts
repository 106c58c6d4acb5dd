/** The interface's colours and sizes. Plain data, because the Tailwind config loads it in Node. */

const LIGHT_COLORS = {
  page: '#FFFFFF',
  raised: '#FFFFFF',
  inset: '#F3F4F2',
  line: '#E1E4E1',
  outline: '#838C88',
  ink: '#1B1F1E',
  muted: '#5C6461',
  accent: '#14714B',
  'accent-tint': '#E7F4ED',
  'on-accent': '#FFFFFF',
  reward: '#F5C02E',
  'reward-tint': '#FEF4D2',
  'reward-ink': '#755600',
  'on-reward': '#1B1F1E',
  error: '#BE2F2A',
  'error-tint': '#FDECEA',
  vermilion: '#CC3D17',
  paper: '#FCFAF4',
  'paper-line': '#E2DAC6',
  'faded-ink': '#84704F',
  backdrop: 'rgba(12, 16, 14, 0.55)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorRole, string>;

const DARK_COLORS: Palette = {
  page: '#141716',
  raised: '#1E2221',
  inset: '#282D2B',
  line: '#383E3C',
  outline: '#7C8581',
  ink: '#F1F3F1',
  muted: '#A9B2AE',
  accent: '#56C794',
  'accent-tint': '#16332A',
  'on-accent': '#0A2117',
  reward: '#F5C02E',
  'reward-tint': '#3B3212',
  'reward-ink': '#F7D56F',
  'on-reward': '#1B1F1E',
  error: '#FF8F85',
  'error-tint': '#3E1F1C',
  vermilion: '#FF8A63',
  paper: '#23221E',
  'paper-line': '#47443A',
  'faded-ink': '#97876A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ThemeName = keyof typeof PALETTES;

export const RADII = { input: 8, button: 12, card: 16, sheet: 24 };

export const SIZES = {
  /** Smallest touch target. */
  target: 44,
  control: 52,
  row: 56,
  /** Width of a column of text on a tablet. */
  content: 560,
};

export const ICON_SIZES = { small: 16, medium: 22, large: 32 };

/** Screens shorter than this use their compact layout. */
export const COMPACT_HEIGHT = 700;

export const SHADOWS = { floating: '0 3px 14px rgba(12, 16, 14, 0.16)' };

export const MOTION = { pressScale: 0.97, shortMs: 160, mediumMs: 280 };

/** Android selects a weight by family name, so each weight is its own family. */
export const FONTS = {
  regular: 'PretendardStd-Regular',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
  japanese: 'KleeOne-SemiBold',
};

/** Upper bound on the system's text size setting. */
export const MAX_FONT_SCALE = 1.6;

export const TEXT_STYLES = {
  score: { fontFamily: FONTS.bold, fontSize: 64, lineHeight: 72, letterSpacing: -1.5 },
  headline: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subtitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.semibold, fontSize: 10, lineHeight: 14, letterSpacing: -0.1 },
};

export const JAPANESE_FONT_SIZES = {
  furigana: 11,
  small: 20,
  medium: 26,
  large: 36,
  huge: 56,
  giant: 88,
  poster: 168,
};

export const JAPANESE_LINE_HEIGHT_RATIO = 1.35;

/** A phone clips text to its line. This fits Klee's glyphs (0.88 em) above its descent (0.29 em). */
export const MIN_JAPANESE_LINE_HEIGHT_RATIO = 1.2;
