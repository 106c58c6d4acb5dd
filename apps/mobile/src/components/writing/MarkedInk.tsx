/** A layer with the player's strokes, each with its mark beside its start. */
import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { GLYPH_SIZE } from '../../data/glyphs';
import type { StrokeMark } from '../../game/strokes';
import { getDirection, movePoint, type InkStroke } from '../../game/writing/outline';
import { clampValue } from '../../lib/math';
import { usePalette } from '../../theme/usePalette';
import { InkLayer } from './InkLayer';
import { StrokePath } from './InkPath';
import { getMarkStatus, type MarkStatus } from './markStatus';

const BADGE_RADIUS = 2.6;
const BADGE_GAP = 0.8;
/** With more strokes than this, earlier passes lose their badge so that the ink stays legible. */
const MAX_BADGE_COUNT = 6;

const BADGES = {
  passed: { color: 'accent', symbol: 'M-1.1 0.1L-0.3 0.9L1.1-0.8' },
  noted: { color: 'reward-ink', symbol: 'M-1.1 0H1.1' },
  failed: { color: 'error', symbol: 'M-0.9-0.9L0.9 0.9M0.9-0.9L-0.9 0.9' },
} as const;

function MarkBadgeView({
  stroke,
  status,
}: {
  stroke: InkStroke;
  status: MarkStatus;
}): ReactElement {
  const palette = usePalette();
  const [start] = stroke;
  const backwards = getDirection(stroke[Math.ceil((stroke.length - 1) / 4)], start);
  const center = movePoint(start, backwards, start.width / 2 + BADGE_GAP + BADGE_RADIUS);
  const [x, y] = [center.x, center.y].map(value =>
    clampValue(value, BADGE_RADIUS, GLYPH_SIZE - BADGE_RADIUS),
  );
  const { color, symbol } = BADGES[status];
  return (
    <G testID={`${status}-badge`} transform={`translate(${x} ${y})`} stroke={palette.paper}>
      <Circle r={BADGE_RADIUS} fill={palette[color]} strokeWidth={0.4} />
      <Path d={symbol} fill="none" strokeWidth={0.6} strokeLinecap="round" strokeLinejoin="round" />
    </G>
  );
}

const MarkBadge = memo(MarkBadgeView);

interface MarkedInkProps {
  strokes: readonly InkStroke[];
  /** By stroke index. May be empty. */
  marks: readonly StrokeMark[];
  opacity?: number;
}

export function MarkedInk({ strokes, marks, opacity }: MarkedInkProps): ReactElement {
  const palette = usePalette();
  const hasBadge = (mark: StrokeMark, index: number): boolean =>
    !mark.clean || marks.length <= MAX_BADGE_COUNT || index === marks.length - 1;
  return (
    <InkLayer>
      {strokes.map((stroke, index) => (
        <StrokePath
          key={index}
          stroke={stroke}
          color={marks[index]?.pass === false ? palette.error : palette.ink}
          opacity={opacity}
        />
      ))}
      {marks.map(
        (mark, index) =>
          hasBadge(mark, index) && (
            <MarkBadge key={index} stroke={strokes[index]} status={getMarkStatus(mark)} />
          ),
      )}
    </InkLayer>
  );
}
