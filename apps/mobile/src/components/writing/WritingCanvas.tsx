/** The paper that takes handwriting. Its children are the layers under the live ink. */
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { isTap } from '../../game/strokes';
import type { Brush } from '../../game/writing/brush';
import type { InkStroke } from '../../game/writing/outline';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { BrushLayer } from './BrushLayer';
import { Paper } from './Paper';

const IDLE_TIMEOUT_MS = 1000;

interface WritingCanvasProps {
  size: number;
  /** In box units. */
  brushWidth: number;
  /** Not called for a tap or a resting finger. Should be memoised. */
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
  const navigation = useStackNavigation();
  const brushes = useSharedValue<Brush[]>([]);
  // A lifted stroke stays in the live layer until React has rendered it, so that it never blinks.
  const liftedOutline = useSharedValue('');
  const [deliveredCount, setDeliveredCount] = useState(0);
  useEffect(() => liftedOutline.set(''), [deliveredCount, liftedOutline]);

  const deliverStroke = useCallback(
    (stroke: InkStroke): void => {
      setDeliveredCount(count => count + 1);
      if (!isTap(stroke)) {
        onStroke(stroke);
      }
    },
    [onStroke],
  );

  // From iOS 26 the back swipe starts anywhere on the screen, so it would take a stroke like 一.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  useEffect(() => {
    if (!onIdle) {
      return;
    }
    const timer = setInterval(() => {
      if (brushes.get().length === 0) {
        onIdle();
      }
    }, IDLE_TIMEOUT_MS);
    return () => clearInterval(timer);
  }, [brushes, deliveredCount, onIdle]);

  return (
    <View accessible role="img" aria-label={t('canvas')} testID="writing-canvas">
      <Paper size={size}>
        {children}
        <BrushLayer
          size={size}
          brushWidth={brushWidth}
          brushes={brushes}
          liftedOutline={liftedOutline}
          onStroke={deliverStroke}
        />
      </Paper>
    </View>
  );
}
