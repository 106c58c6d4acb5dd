/** The player's figure, which walks along the street on request. */
import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Deferred } from '../../../components/Deferred';
import { getFigureRect, getPersonSpot, scaleRect } from '../../../components/story/sceneGeometry';
import { StandingFigure } from '../../../components/story/StandingFigure';
import { getAvatarLook } from '../../../data/avatar';
import { getScene } from '../../../data/scenes';
import type { District } from '../../../data/types';
import { planWalk, type Walk } from '../../../game/story/walk';
import { useProfile } from '../../../hooks/useSave';

const STRIDE_DURATION_MS = 130;

export interface AvatarHandle {
  /** Stops `gap` away from `targetX`, in scene units. A later walk cancels `onArrive`. */
  walkToPosition(targetX: number, gap: number, onArrive?: () => void): void;
}

interface WalkingAvatarProps {
  ref: Ref<AvatarHandle>;
  district: District;
  initialX: number;
  scale: number;
  cameraLeft: SharedValue<number>;
  viewportWidth: number;
}

const styles = StyleSheet.create({ avatar: { position: 'absolute', pointerEvents: 'none' } });

export function WalkingAvatar({
  ref,
  district,
  initialX,
  scale,
  cameraLeft,
  viewportWidth,
}: WalkingAvatarProps): ReactElement {
  const navigation = useNavigation();
  const { walkLine: street } = getScene(district.id);
  const { avatar } = useProfile();
  const look = useMemo(() => getAvatarLook(avatar), [avatar]);
  const isMotionReduced = useReducedMotion();
  const x = useSharedValue(initialX);
  const [facing, setFacing] = useState<Walk['finalFacing']>(
    initialX === street.maxX ? 'left' : 'right',
  );
  const [walk, setWalk] = useState<(Walk & { onArrive?(): void }) | null>(null);
  const [isFirstStride, setIsFirstStride] = useState(true);

  useImperativeHandle(ref, () => ({
    walkToPosition(targetX, gap, onArrive): void {
      const view = {
        minX: cameraLeft.get() / scale,
        maxX: (cameraLeft.get() + viewportWidth) / scale,
      };
      const occupiedXs = district.characterIds.map(id => getPersonSpot(district, id).x);
      const plan = planWalk({ currentX: x.get(), targetX, gap, view, street, occupiedXs });
      const durationMs = isMotionReduced ? 0 : plan.durationMs;
      x.set(plan.fromX);
      x.set(withTiming(plan.toX, { duration: durationMs, easing: Easing.linear }));
      setFacing(plan.finalFacing);
      setWalk({ ...plan, durationMs, onArrive });
    },
  }));

  useEffect(() => {
    if (!walk) {
      return undefined;
    }
    const strideTimer = setInterval(
      () => setIsFirstStride(current => !current),
      STRIDE_DURATION_MS,
    );
    const arrivalTimer = setTimeout(() => {
      // A covered screen is frozen, so the cleanup below would not run until the player is back.
      clearInterval(strideTimer);
      setWalk(null);
      // The player may have opened another screen during the walk.
      if (navigation.isFocused()) {
        walk.onArrive?.();
      }
    }, walk.durationMs);
    return () => {
      clearInterval(strideTimer);
      clearTimeout(arrivalTimer);
    };
  }, [navigation, walk]);

  const frame = scaleRect(getFigureRect({ x: 0, y: street.y }), scale);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() * scale }] }));
  const stridePose = isFirstStride ? 'walk-1' : 'walk-2';
  return (
    <Animated.View testID="avatar" style={[styles.avatar, frame, position]}>
      <Deferred>
        <StandingFigure
          look={look}
          height={frame.height}
          facing={walk?.direction ?? facing}
          pose={walk ? stridePose : 'stand'}
        />
      </Deferred>
    </Animated.View>
  );
}
