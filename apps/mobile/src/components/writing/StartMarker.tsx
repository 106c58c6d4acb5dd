/** A dot where a model stroke starts and an arrow along its way, for use inside an InkLayer. */
import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import type { Stroke } from '../../game/strokes';
import { Arrow } from './Arrow';

/** In line widths. */
const ARROW_LENGTH = 14;
const MAX_ARROW_SHARE = 0.7;

interface StartMarkerProps {
  /** A stroke of `getReferencePoints`, whose points are one box unit apart. */
  stroke: Stroke;
  color: string;
  lineWidth: number;
  dotRadius: number;
}

export function StartMarker({
  stroke,
  color,
  lineWidth,
  dotRadius,
}: StartMarkerProps): ReactElement {
  const pointCount = Math.ceil(Math.min(ARROW_LENGTH * lineWidth, stroke.length * MAX_ARROW_SHARE));
  return (
    <>
      <Arrow points={stroke.slice(0, pointCount)} color={color} lineWidth={lineWidth} />
      <Circle cx={stroke[0].x} cy={stroke[0].y} r={dotRadius} fill={color} />
    </>
  );
}
