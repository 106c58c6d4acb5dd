/** A seal that comes down on the paper, with its sound, when it mounts. */
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAudio } from '../../hooks/useAudio';
import { useTimeout } from '../../hooks/useTimeout';
import { MOTION } from '../../theme/tokens';
import { Seal } from './Seal';

const RAISED_SCALE = 2.2;

export function StampedSeal(props: ComponentProps<typeof Seal>): ReactElement {
  const audio = useAudio();
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [RAISED_SCALE, 1]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION.mediumMs, easing: Easing.in(Easing.quad) }));
  }, [progress]);
  useTimeout(() => audio.playSound('seal'), MOTION.mediumMs);

  return (
    <Animated.View style={style}>
      <Seal {...props} />
    </Animated.View>
  );
}
