/** The player's saved ink, in any colour and size. */
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { decodeHandwriting } from '../../game/strokes';
import { usePalette } from '../../theme/usePalette';
import { InkLayer } from './InkLayer';
import { InkPath } from './InkPath';
import { InkReplay } from './InkReplay';

interface HandwritingProps {
  /** Output of `encodeHandwriting`. */
  ink: string;
  size: number;
  color?: string;
  /** The strokes are replayed each time this changes to a value above 0. */
  replayCount?: number;
}

function HandwritingView({ ink, size, color, replayCount = 0 }: HandwritingProps): ReactElement {
  const palette = usePalette();
  const strokes = useMemo(() => decodeHandwriting(ink), [ink]);
  const inkColor = color ?? palette.ink;
  return (
    <View style={{ width: size, height: size }}>
      {replayCount > 0 ? (
        <InkReplay key={replayCount} strokes={strokes} color={inkColor} />
      ) : (
        <InkLayer>
          <InkPath strokes={strokes} color={inkColor} />
        </InkLayer>
      )}
    </View>
  );
}

export const Handwriting = memo(HandwritingView);
