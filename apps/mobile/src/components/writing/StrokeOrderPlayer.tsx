/** The model written stroke by stroke, with its controls and a strip of frames. */
import { useCallback, useReducer, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getModelInk } from '../../game/writing/modelInk';
import { createPlayback, reducePlayback } from '../../game/writing/playback';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePalette } from '../../theme/usePalette';
import { Deferred } from '../Deferred';
import { AnimatedStroke } from './AnimatedStroke';
import { ModelGlyph } from './ModelGlyph';
import { ModelGuide } from './ModelGuide';
import { Paper } from './Paper';
import { PlayerControls } from './PlayerControls';
import { StrokeCaption } from './StrokeCaption';
import { StrokeNumbers } from './StrokeNumbers';
import { StrokeStrip } from './StrokeStrip';

interface StrokeOrderPlayerProps {
  glyph: string;
  /** Without it the player grows to its parent's height, from a legible minimum. */
  paperSize?: number;
}

function GlyphPlayer({ glyph, paperSize }: StrokeOrderPlayerProps): ReactElement {
  const palette = usePalette();
  const strokes = getModelInk(glyph);
  const initialPlayback = createPlayback(strokes.length, !useReducedMotion());
  const [playback, dispatch] = useReducer(reducePlayback, initialPlayback);
  const [speed, setSpeed] = useState(1);
  const [area, handleLayout, areaRef] = useLayoutSize();
  const handleStrokeEnd = useCallback(() => dispatch({ type: 'stroke-ended' }), []);
  const showStroke = useCallback(
    (index: number) => dispatch({ type: 'step', strokeIndex: index }),
    [],
  );

  const { strokeIndex, status, runId } = playback;
  const inkedCount = status === 'idle' ? strokeIndex + 1 : strokeIndex;
  const size = paperSize ?? (area && Math.floor(Math.min(area.width, area.height)));
  const isFlexible = paperSize === undefined;
  return (
    <View className={`gap-2 ${isFlexible ? 'grow' : ''}`}>
      <StrokeCaption glyph={glyph} strokeIndex={strokeIndex} />
      <View
        ref={isFlexible ? areaRef : undefined}
        testID="paper-area"
        className={`items-center justify-center ${isFlexible ? 'h-52 grow' : ''}`}
        onLayout={isFlexible ? handleLayout : undefined}
      >
        {size !== null && (
          <Paper size={size}>
            <ModelGuide glyph={glyph} />
            <ModelGlyph glyph={glyph} size={size} strokeCount={inkedCount} />
            <Deferred phase="mount">
              {status !== 'idle' && (
                <AnimatedStroke
                  key={runId}
                  testID="model-stroke"
                  stroke={strokes[strokeIndex]}
                  color={palette.ink}
                  speed={speed}
                  isPaused={status === 'paused'}
                  onEnd={handleStrokeEnd}
                />
              )}
            </Deferred>
            <Deferred>
              <StrokeNumbers glyph={glyph} inkedCount={inkedCount} currentIndex={strokeIndex} />
            </Deferred>
          </Paper>
        )}
      </View>
      <View className="min-h-target">
        <Deferred>
          <PlayerControls
            playback={playback}
            dispatch={dispatch}
            speed={speed}
            onSpeedChange={setSpeed}
          />
        </Deferred>
      </View>
      <View className="h-target">
        <Deferred>
          <StrokeStrip glyph={glyph} currentIndex={strokeIndex} onSelect={showStroke} />
        </Deferred>
      </View>
    </View>
  );
}

export function StrokeOrderPlayer(props: StrokeOrderPlayerProps): ReactElement {
  return <GlyphPlayer key={props.glyph} {...props} />;
}
