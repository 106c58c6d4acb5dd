/** The paper that takes handwriting. Its children are the layers under the live ink. */
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { InkStroke } from '../../game/writing/outline';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePalette } from '../../theme/usePalette';
import { MovingInk } from './MovingInk';
import { Paper } from './Paper';
import { useBrushGesture } from './useBrushGesture';

const IDLE_TIMEOUT_MS = 1000;

interface WritingCanvasProps {
  size: number;
  /** In box units. */
  brushWidth: number;
  /** Not called for a tap or a resting finger. */
  onStroke(stroke: InkStroke): void;
  /** Called when no finger is down a second after the last stroke. Must be memoised. */
  onIdle?(): void;
  children?: ReactNode;
}

export function WritingCanvas({
  size,
  brushWidth,
  onStroke,
  onIdle,
  children,
}: WritingCanvasProps): ReactElement {
  const { t } = useTranslation('writing');
  const palette = usePalette();
  const navigation = useStackNavigation();
  const { gesture, liveOutline, isTouched, deliveredCount } = useBrushGesture({
    size,
    brushWidth,
    onStroke,
  });

  // From iOS 26 the back swipe starts anywhere on the screen, so it would take a stroke like 一.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  useEffect(() => {
    if (!onIdle) {
      return;
    }
    const timer = setInterval(() => {
      if (!isTouched.get()) {
        onIdle();
      }
    }, IDLE_TIMEOUT_MS);
    return () => clearInterval(timer);
  }, [deliveredCount, isTouched, onIdle]);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('canvas')} testID="writing-canvas">
        <Paper size={size}>
          {children}
          <MovingInk testID="live-ink" outline={liveOutline} color={palette.ink} />
        </Paper>
      </View>
    </GestureDetector>
  );
}
