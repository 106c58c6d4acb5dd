/** Layers that write `strokes` one after another when mounted. */
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import type { InkStroke } from '../../game/writing/outline';
import { AnimatedStroke } from './AnimatedStroke';
import { InkLayer } from './InkLayer';
import { InkPath } from './InkPath';

const REPLAY_SPEED = 1.8;

interface InkReplayProps {
  strokes: readonly InkStroke[];
  color: string;
  /** Layers that appear after the last stroke. */
  children?: ReactNode;
}

export function InkReplay({ strokes, color, children }: InkReplayProps): ReactElement {
  const [drawnCount, setDrawnCount] = useState(0);
  const handleEnd = useCallback(() => setDrawnCount(drawnCount + 1), [drawnCount]);
  return (
    <>
      <InkLayer>
        <InkPath strokes={strokes.slice(0, drawnCount)} color={color} />
      </InkLayer>
      {drawnCount < strokes.length ? (
        <AnimatedStroke
          key={drawnCount}
          testID="replayed-stroke"
          stroke={strokes[drawnCount]}
          color={color}
          speed={REPLAY_SPEED}
          onEnd={handleEnd}
        />
      ) : (
        children
      )}
    </>
  );
}
