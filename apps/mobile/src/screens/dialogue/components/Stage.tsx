/** The part of the screen above the sheet: the speaker's portrait, or a keepsake. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInLeft, FadeInRight, ZoomIn } from 'react-native-reanimated';
import { Portrait } from '../../../components/people';
import { PLAYER_ID } from '../../../data/types';
import { getCurrentUtterance } from '../../../game/dialogue/flow';
import type { FlowState } from '../../../game/dialogue/flowTypes';
import { MOTION } from '../../../theme/tokens';
import { useSpeaker } from '../hooks/useSpeaker';
import { KeepsakeArt } from './KeepsakeArt';

const FIGURE_HEIGHT_RATIO = 0.9;
const CHARACTER_ENTRANCE = FadeInLeft.duration(MOTION.shortMs);
const PLAYER_ENTRANCE = FadeInRight.duration(MOTION.shortMs);
const KEEPSAKE_ENTRANCE = ZoomIn.duration(MOTION.mediumMs);

interface StageProps {
  state: FlowState;
  height: number;
}

export function Stage({ state, height }: StageProps): ReactElement {
  const { speakerId, expression } = getCurrentUtterance(state);
  const { look } = useSpeaker(speakerId);
  const size = Math.round(height * FIGURE_HEIGHT_RATIO);
  if (state.step.kind === 'keepsake') {
    return (
      <View className="items-center justify-center" style={{ height }}>
        <Animated.View key={state.step.keepsake} entering={KEEPSAKE_ENTRANCE}>
          <KeepsakeArt keepsake={state.step.keepsake} size={size} />
        </Animated.View>
      </View>
    );
  }
  return (
    <View className="items-center justify-end" style={{ height }}>
      <Animated.View
        key={speakerId}
        entering={speakerId === PLAYER_ID ? PLAYER_ENTRANCE : CHARACTER_ENTRANCE}
      >
        <Portrait look={look} expression={expression} size={size} hasBackdrop={false} />
      </Animated.View>
    </View>
  );
}
