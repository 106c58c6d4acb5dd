/** The top layer of a canvas: it takes the touches and draws the live ink. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { findWritingBrush, getBrushInk } from '../../game/writing/brush';
import { buildOutline } from '../../game/writing/outline';
import { usePalette } from '../../theme/usePalette';
import { MovingInk } from './MovingInk';
import { useBrushGesture, type BrushGestureOptions } from './useBrushGesture';

function BrushLayerView(props: BrushGestureOptions): ReactElement {
  const { size, brushes, liftedOutline } = props;
  const palette = usePalette();
  const gesture = useBrushGesture(props);
  const liveOutline = useDerivedValue(() => {
    const brush = findWritingBrush(brushes.get());
    return liftedOutline.get() + (brush ? buildOutline(getBrushInk(brush)) : '');
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width: size, height: size }}>
        <MovingInk testID="live-ink" outline={liveOutline} color={palette.ink} />
      </View>
    </GestureDetector>
  );
}

/** Memoised, so that the gesture is not configured again after each stroke. */
export const BrushLayer = memo(BrushLayerView);
