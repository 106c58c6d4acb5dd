/** A person's head and shoulders in a square. The parent supplies the accessible label. */
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Expression, Look } from '../../data/types/look';
import { drawPortrait } from './drawing/figure';
import { BACKDROP_COLORS } from './drawing/palette';
import { DrawingView } from './DrawingView';
import { getCachedDrawing } from './drawingCache';

interface PortraitProps {
  look: Look;
  size: number;
  expression?: Expression;
  /** A tinted disc keeps any hair visible in both themes. Without it the bust is a cut-out. */
  hasBackdrop?: boolean;
}

function PortraitView({
  look,
  size,
  expression = 'neutral',
  hasBackdrop = true,
}: PortraitProps): ReactElement {
  const drawing = getCachedDrawing(['portrait', look, expression], () =>
    drawPortrait(look, expression),
  );
  const backdropStyle: ViewStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    overflow: 'hidden',
    backgroundColor: BACKDROP_COLORS[look.outfitColor],
  };
  return (
    <View style={hasBackdrop && backdropStyle}>
      <DrawingView drawing={drawing} width={size} height={size} />
    </View>
  );
}

export const Portrait = memo(PortraitView);
