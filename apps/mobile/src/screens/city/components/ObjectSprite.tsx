/** A scene object's picture. It sparkles until it is found, and reacts to each tap. */
import { memo, useEffect, type ReactElement } from 'react';
import { Image } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SceneSprite } from '../../../data/sceneTypes';
import type { SceneObject } from '../../../data/types';
import { Sparkle } from './Sparkle';
import type { ObjectTap } from './useObjectTap';

/** Each array holds evenly spaced keyframes, and starts and ends at rest. Offsets are scene units. */
interface Reaction {
  durationMs: number;
  x?: number[];
  y?: number[];
  degrees?: number[];
  zoom?: number[];
  opacity?: number[];
}

const LEAVE_AND_RETURN = [1, 1, 1, 1, 0, 0, 0, 0, 1];

const REACTIONS: Record<NonNullable<SceneObject['reaction']> | 'pulse', Reaction> = {
  pulse: { durationMs: 300, zoom: [1, 1.05, 1.06, 1.03, 1] },
  swing: { durationMs: 1200, degrees: [0, 9, 11, 3, -7, -8, -2, 5, 5, 1, -2, -2, 0] },
  slide: { durationMs: 1400, x: [0, 10, 24, 30, 30, 30, 24, 10, 0] },
  bounce: { durationMs: 650, y: [0, -15, -22, -22, -15, 0, -7, -9, -7, 0] },
  run: {
    durationMs: 1800,
    x: [0, 30, 80, 140, 200, 200, 0, 0, 0],
    y: [0, -10, 0, -10, 0, 0, 0, 0, 0],
    opacity: LEAVE_AND_RETURN,
  },
  fly: {
    durationMs: 1800,
    x: [0, 15, 50, 100, 160, 160, 0, 0, 0],
    y: [0, -40, -75, -120, -180, -180, 0, 0, 0],
    opacity: LEAVE_AND_RETURN,
  },
};

interface ObjectSpriteProps {
  sprite: SceneSprite;
  reaction: SceneObject['reaction'];
  scale: number;
  hasSparkle: boolean;
  /** Each new value plays the reaction. */
  tap: ObjectTap | null;
}

function sampleKeyframes(
  keyframes: number[] | undefined,
  progress: number,
  restValue: number,
): number {
  'worklet';
  if (!keyframes) {
    return restValue;
  }
  const times = keyframes.map((_, index) => index / (keyframes.length - 1));
  return interpolate(progress, times, keyframes);
}

export const ObjectSprite = memo(function ObjectSpriteView({
  sprite,
  reaction,
  scale,
  hasSparkle,
  tap,
}: ObjectSpriteProps): ReactElement {
  const { durationMs, x, y, degrees, zoom, opacity } = REACTIONS[reaction ?? 'pulse'];
  const progress = useSharedValue(0);
  const size = { width: sprite.width * scale, height: sprite.height * scale };
  const transformOrigin = [sprite.pivot.x * size.width, sprite.pivot.y * size.height, 0];

  useEffect(() => {
    if (tap) {
      progress.set(0);
      progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
    }
  }, [durationMs, progress, tap]);

  const motion = useAnimatedStyle(() => ({
    opacity: sampleKeyframes(opacity, progress.get(), 1),
    transform: [
      { translateX: sampleKeyframes(x, progress.get(), 0) * scale },
      { translateY: sampleKeyframes(y, progress.get(), 0) * scale },
      { rotate: `${sampleKeyframes(degrees, progress.get(), 0)}deg` },
      { scale: sampleKeyframes(zoom, progress.get(), 1) },
    ],
  }));

  return (
    <>
      <Animated.View style={[{ transformOrigin }, motion]}>
        <Image
          aria-hidden
          source={sprite.source}
          resizeMode="stretch"
          fadeDuration={0}
          style={size}
        />
      </Animated.View>
      {hasSparkle && <Sparkle />}
    </>
  );
});
