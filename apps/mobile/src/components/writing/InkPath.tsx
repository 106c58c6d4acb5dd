/** Finished strokes as one filled path, for use inside an InkLayer. */
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { buildOutline, type InkStroke } from '../../game/writing/outline';

const outlineCache = new WeakMap<InkStroke, string>();

function getOutline(stroke: InkStroke): string {
  const outline = outlineCache.get(stroke) ?? buildOutline(stroke);
  outlineCache.set(stroke, outline);
  return outline;
}

interface InkPathProps {
  strokes: readonly InkStroke[];
  color: string;
  opacity?: number;
}

function InkPathView({ strokes, color, opacity = 1 }: InkPathProps): ReactElement | null {
  if (strokes.length === 0) {
    return null;
  }
  return <Path d={strokes.map(getOutline).join('')} fill={color} fillOpacity={opacity} />;
}

export const InkPath = memo(InkPathView);

/** One stroke of a growing list, so that a new stroke leaves the paths before it alone. */
export const StrokePath = memo(function StrokePathView({
  stroke,
  ...appearance
}: Omit<InkPathProps, 'strokes'> & { stroke: InkStroke }): ReactElement {
  return <InkPathView strokes={[stroke]} {...appearance} />;
});
