/** The width inside a screen's side padding. It needs no layout pass, so a first render can use it. */
import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme/tokens';

/** The `px-5` of a screen. */
export const SIDE_PADDING = 20;

export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZES.content) - 2 * SIDE_PADDING;
}
