/** Steps a size down until a word of `characterCount` characters fits one row of the screen. */
import { useWindowDimensions } from 'react-native';
import { JAPANESE_FONT_SIZES, MAX_FONT_SCALE, SIZES } from '../../theme/tokens';
import type { JapaneseSize } from '../JapaneseLabel';

const DESCENDING_SIZES: JapaneseSize[] = ['giant', 'huge', 'large', 'medium'];
/** Both side margins of a screen. */
const SCREEN_PADDING = 40;

/** `reservedWidth` is taken by whatever stands beside the word. */
export function useFittedSize(
  maxSize: JapaneseSize,
  characterCount: number,
  reservedWidth = 0,
): JapaneseSize {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, SIZES.content) - SCREEN_PADDING - reservedWidth;
  const fittingFontSize = rowWidth / characterCount / Math.min(fontScale, MAX_FONT_SCALE);
  const maxFontSize = Math.min(fittingFontSize, JAPANESE_FONT_SIZES[maxSize]);
  return DESCENDING_SIZES.find(size => JAPANESE_FONT_SIZES[size] <= maxFontSize) ?? 'small';
}
