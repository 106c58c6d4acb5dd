/** The glint on an object that has not been tapped yet. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { PALETTES } from '../../../theme/tokens';

const SIZE = 32;
const STARS_PATH =
  'M10 5Q11 14 19 15 11 16 10 25 9 16 1 15 9 14 10 5ZM20 1Q20.5 5.5 25 6 20.5 6.5 20 11 19.5 6.5 15 6 19.5 5.5 20 1Z';

const TWINKLE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0.7, transform: [{ scale: 0.7 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 1100,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

const styles = StyleSheet.create({ sparkle: { position: 'absolute', top: 0, right: '4%' } });

export function Sparkle(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { raised, reward } = PALETTES.light;
  return (
    <Animated.View testID="sparkle" style={[styles.sparkle, !isMotionReduced && TWINKLE_ANIMATION]}>
      <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 26 26">
        <Path
          d={STARS_PATH}
          fill={reward}
          stroke={raised}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}
