/** One stroke that draws itself when mounted. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getStrokeLength } from '../../game/strokes';
import { buildOutline, sliceStroke, type InkStroke } from '../../game/writing/outline';
import { MovingInk, type MovingInkProps } from './MovingInk';

/** The brush is in the air for this long before each stroke. */
const LEAD_IN_MS = 260;
const BASE_DURATION_MS = 260;
const MS_PER_BOX_UNIT = 7;

interface AnimatedStrokeProps extends Omit<MovingInkProps, 'outline'> {
  stroke: InkStroke;
  speed?: number;
  isPaused?: boolean;
  onEnd?(): void;
}

export function AnimatedStroke({
  stroke,
  speed = 1,
  isPaused = false,
  onEnd,
  ...inkProps
}: AnimatedStrokeProps): ReactElement {
  const durationMs = BASE_DURATION_MS + getStrokeLength(stroke) * MS_PER_BOX_UNIT;
  const elapsedMs = useSharedValue(-LEAD_IN_MS);
  // A covered screen would otherwise keep drawing, and take frames from the brush above it.
  const isRunning = useIsFocused() && !isPaused;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timing = {
      duration: (durationMs - elapsedMs.get()) / speed,
      easing: Easing.linear,
      // The movement is the lesson. Callers decide whether it starts unasked.
      reduceMotion: ReduceMotion.Never,
    };
    elapsedMs.set(
      withTiming(durationMs, timing, isFinished => {
        if (isFinished && onEnd) {
          scheduleOnRN(onEnd);
        }
      }),
    );
    return () => cancelAnimation(elapsedMs);
  }, [durationMs, elapsedMs, isRunning, onEnd, speed]);

  const outline = useDerivedValue(() => {
    const progress = Math.max(0, elapsedMs.get()) / durationMs;
    const easedProgress = (1 - Math.cos(Math.PI * progress)) / 2;
    return buildOutline(sliceStroke(stroke, easedProgress));
  });

  return <MovingInk outline={outline} {...inkProps} />;
}
