/** Whether the screen is short enough to need the compact layout. */
import { useWindowDimensions } from 'react-native';
import { COMPACT_HEIGHT } from '../theme/tokens';

export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
