/** A layer with the teacher's vermilion correction, which shows what a tip says. */
import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';
import { getReferencePoints, type Point, type Stroke, type Tip } from '../../game/strokes';
import { getLastPoint } from '../../game/strokes/geometry';
import { usePalette } from '../../theme/usePalette';
import { Arrow } from './Arrow';
import { InkLayer } from './InkLayer';

const LINE_WIDTH = 1.1;
const TARGET_RADIUS = 4.6;
const END_FAULTS: readonly Tip['kind'][] = ['end-offset', 'too-short', 'too-long'];

function findModelStroke(glyph: string, tip: Tip): Stroke | undefined {
  if (!('strokeIndex' in tip) || tip.kind === 'extra-stroke') {
    return undefined;
  }
  const modelIndex = tip.kind === 'out-of-order' ? tip.expectedIndex : tip.strokeIndex;
  return getReferencePoints(glyph)[modelIndex];
}

/** Rings the point that was missed, and links it to where the brush was. */
function MissedPoint({ actual, expected }: { actual: Point; expected: Point }): ReactElement {
  const pen = { stroke: usePalette().vermilion, strokeWidth: LINE_WIDTH, fill: 'none' };
  return (
    <>
      <Line
        x1={actual.x}
        y1={actual.y}
        x2={expected.x}
        y2={expected.y}
        strokeDasharray={[LINE_WIDTH, 2 * LINE_WIDTH]}
        strokeLinecap="round"
        {...pen}
      />
      <Circle cx={expected.x} cy={expected.y} r={TARGET_RADIUS} {...pen} />
    </>
  );
}

interface CorrectionProps {
  glyph: string;
  tip: Tip;
  /** The player's stroke that the tip is about, if there is one. */
  stroke?: Stroke;
  /** False keeps the stroke's path a secret, and shows only a missed start or end. */
  isPathShown?: boolean;
}

export function Correction({
  glyph,
  tip,
  stroke,
  isPathShown = true,
}: CorrectionProps): ReactElement | null {
  const { vermilion } = usePalette();
  const model = findModelStroke(glyph, tip);
  if (!model) {
    return null;
  }
  return (
    <InkLayer testID="correction">
      {isPathShown && (
        <>
          <Circle cx={model[0].x} cy={model[0].y} r={1.5 * LINE_WIDTH} fill={vermilion} />
          <Arrow points={model} color={vermilion} lineWidth={LINE_WIDTH} />
        </>
      )}
      {stroke && tip.kind === 'start-offset' && (
        <MissedPoint actual={stroke[0]} expected={model[0]} />
      )}
      {stroke && END_FAULTS.includes(tip.kind) && (
        <MissedPoint actual={getLastPoint(stroke)} expected={getLastPoint(model)} />
      )}
    </InkLayer>
  );
}
