/** The canvas of a session: the guide for its level, the ink so far, marks and help. */
import { useCallback, type ReactElement } from 'react';
import { getReferencePoints } from '../../game/strokes';
import { getBrushWidth, getModelInk } from '../../game/writing/modelInk';
import type { InkStroke } from '../../game/writing/outline';
import { findLatestFault, getHelp, hasAllStrokes } from '../../game/writing/session';
import { usePalette } from '../../theme/usePalette';
import { Deferred } from '../Deferred';
import { AnimatedStroke } from './AnimatedStroke';
import { Correction } from './Correction';
import { InkLayer } from './InkLayer';
import { MarkedInk } from './MarkedInk';
import { ModelGuide } from './ModelGuide';
import { StartMarker } from './StartMarker';
import type { SessionControl } from './useWritingSession';
import { WritingCanvas } from './WritingCanvas';

const MISS_OPACITY = 0.35;
const DEMONSTRATION_OPACITY = 0.45;
/** Shares of the brush width. */
const MARKER_LINE_RATIO = 0.2;
const MARKER_DOT_RATIO = 0.5;

export function SessionCanvas({
  session,
  dispatch,
  size,
}: SessionControl & { size: number }): ReactElement {
  const palette = usePalette();
  const { glyph, level, strokes, marks, miss, helpCount } = session;
  const brushWidth = getBrushWidth(glyph);
  const help = getHelp(session);
  const fault = findLatestFault(session);
  const addStroke = useCallback(
    (stroke: InkStroke) => dispatch({ type: 'stroke', stroke }),
    [dispatch],
  );
  const checkWriting = useCallback(() => dispatch({ type: 'check' }), [dispatch]);
  return (
    <WritingCanvas
      size={size}
      brushWidth={brushWidth}
      onStroke={addStroke}
      onIdle={hasAllStrokes(session) ? checkWriting : undefined}
    >
      {/* The guide to the next stroke follows the mark by a frame. */}
      <Deferred phase="update">
        {level === 'trace' && (
          <ModelGuide glyph={glyph} tint={{ strokeIndices: [strokes.length], color: 'accent' }} />
        )}
        {level === 'outline' && <ModelGuide glyph={glyph} isFaint />}
      </Deferred>
      <MarkedInk strokes={strokes} marks={marks} />
      {miss && <MarkedInk strokes={[miss.stroke]} marks={[miss.mark]} opacity={MISS_OPACITY} />}
      {help === 'demonstration' && (
        <AnimatedStroke
          key={helpCount}
          testID="demonstration"
          stroke={getModelInk(glyph)[strokes.length]}
          color={palette.accent}
          opacity={DEMONSTRATION_OPACITY}
        />
      )}
      {fault && <Correction glyph={glyph} tip={fault} stroke={miss?.stroke} isPathShown={!miss} />}
      <Deferred>
        {help !== 'none' && (
          <InkLayer testID="start-marker">
            <StartMarker
              stroke={getReferencePoints(glyph)[strokes.length]}
              color={palette.accent}
              lineWidth={brushWidth * MARKER_LINE_RATIO}
              dotRadius={brushWidth * MARKER_DOT_RATIO}
            />
          </InkLayer>
        )}
      </Deferred>
    </WritingCanvas>
  );
}
