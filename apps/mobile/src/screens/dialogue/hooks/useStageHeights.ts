/** The stage is tall while someone speaks, and gives way to answers that need the room. */
import { useWindowDimensions } from 'react-native';
import type { FlowState } from '../../../game/dialogue/flowTypes';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { SIZES } from '../../../theme/tokens';

/** Fractions of the window's height. */
const REGULAR_RATIOS = { tall: 0.4, short: 0.25, minimal: 0.1 };
const COMPACT_RATIOS = { tall: 0.26, short: 0.11, minimal: 0.1 };
const TABLET_RATIOS = { tall: 0.52, short: 0.38, minimal: 0.18 };
const MIN_TABLET_HEIGHT = 1000;

function getStageSize({ step, line }: FlowState): keyof typeof REGULAR_RATIOS {
  if (step.kind === 'question') {
    return line.choices || line.activity?.kind === 'tiles' ? 'short' : 'minimal';
  }
  return step.kind === 'summary' ? 'short' : 'tall';
}

export function useStageHeights(state: FlowState): { height: number; maxHeight: number } {
  const windowHeight = useWindowDimensions().height;
  const fullRatios = windowHeight >= MIN_TABLET_HEIGHT ? TABLET_RATIOS : REGULAR_RATIOS;
  const ratios = useIsCompact() ? COMPACT_RATIOS : fullRatios;
  return {
    height: Math.max(Math.round(windowHeight * ratios[getStageSize(state)]), SIZES.row),
    maxHeight: Math.round(windowHeight * ratios.tall),
  };
}
