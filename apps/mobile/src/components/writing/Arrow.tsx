/** A line along `points` that ends in an arrowhead, for use inside an InkLayer. */
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Stroke } from '../../game/strokes';
import { formatPoint, getDirection, getNormal, movePoint } from '../../game/writing/outline';

/** Sizes of the arrowhead, in line widths. */
const HEAD_LENGTH = 2.2;
const HEAD_HALF_WIDTH = 1.7;

function formatPolyline(points: Stroke): string {
  return `M${points.map(formatPoint).join('L')}`;
}

interface ArrowProps {
  /** At least two. */
  points: Stroke;
  color: string;
  lineWidth: number;
}

export function Arrow({ points, color, lineWidth }: ArrowProps): ReactElement {
  const [previous, tip] = points.slice(-2);
  const direction = getDirection(previous, tip);
  const base = movePoint(tip, direction, -HEAD_LENGTH * lineWidth);
  const [left, right] = [1, -1].map(side =>
    movePoint(base, getNormal(direction), side * HEAD_HALF_WIDTH * lineWidth),
  );
  return (
    <Path
      d={formatPolyline(points) + formatPolyline([left, tip, right])}
      fill="none"
      stroke={color}
      strokeWidth={lineWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
