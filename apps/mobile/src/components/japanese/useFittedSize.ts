/** Steps a size down until a word of `characterCount` characters fits one row of the screen. */
import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '../../hooks/useContentWidth';
import { JAPANESE_FONT_SIZES, MAX_FONT_SCALE } from '../../theme/tokens';
import type { JapaneseSize } from '../JapaneseLabel';

const DESCENDING_SIZES: JapaneseSize[] = ['giant', 'huge', 'large', 'medium'];

/** `reservedWidth` is taken by whatever stands beside the word. */
export function useFittedSize(
  maxSize: JapaneseSize,
  characterCount: number,
  reservedWidth = 0,
): JapaneseSize {
  const { fontScale } = useWindowDimensions();
  const rowWidth = useContentWidth() - reservedWidth;
  const fittingFontSize = rowWidth / characterCount / Math.min(fontScale, MAX_FONT_SCALE);
  const maxFontSize = Math.min(fittingFontSize, JAPANESE_FONT_SIZES[maxSize]);
  return DESCENDING_SIZES.find(size => JAPANESE_FONT_SIZES[size] <= maxFontSize) ?? 'small';
}
