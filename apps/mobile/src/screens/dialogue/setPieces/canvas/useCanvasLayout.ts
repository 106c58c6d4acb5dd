/**
 * Fits a set piece's canvas to the window. Play happens in an area of 320 by 240 units, where a
 * unit is at least one point. Artwork continues into the margins around that area.
 */
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompact } from '../../../../hooks/useIsCompact';
import { RADII, SIZES } from '../../../../theme/tokens';

export const PLAY_AREA = { width: 320, height: 240 };
const MAX_WINDOW_HEIGHT_RATIO = 0.42;

/** All lengths are in points. `width` and `height` include the margins. */
interface CanvasLayout {
  /** Points per unit. */
  scale: number;
  width: number;
  height: number;
  marginLeft: number;
  marginTop: number;
}

export function useCanvasLayout(): CanvasLayout {
  const { width, height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxScale = (windowHeight * MAX_WINDOW_HEIGHT_RATIO) / PLAY_AREA.height;
  const scale = Math.max(1, Math.min(width / PLAY_AREA.width, maxScale));
  // On a compact screen, the screen's buttons overlap the top corners of the play area.
  const marginTop = insets.top + (useIsCompact() ? 0 : SIZES.row);
  return {
    scale,
    width,
    height: marginTop + PLAY_AREA.height * scale + RADII.sheet,
    marginLeft: (width - PLAY_AREA.width * scale) / 2,
    marginTop,
  };
}
