/** A layer with the pale model that writing is laid over. */
import type { ReactElement } from 'react';
import { getModelInk } from '../../game/writing/modelInk';
import type { ColorRole } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { InkLayer } from './InkLayer';
import { InkPath } from './InkPath';

const FAINT_OPACITY = 0.45;
const TINT_OPACITY = 0.28;

interface ModelGuideProps {
  glyph: string;
  isFaint?: boolean;
  /** Strokes that stand out from the rest. */
  tint?: { strokeIndices: readonly number[]; color: ColorRole };
}

export function ModelGuide({ glyph, isFaint = false, tint }: ModelGuideProps): ReactElement {
  const palette = usePalette();
  const strokes = getModelInk(glyph);
  return (
    <InkLayer testID="model-guide">
      <InkPath
        strokes={strokes}
        color={palette['paper-line']}
        opacity={isFaint ? FAINT_OPACITY : 1}
      />
      {tint && (
        <InkPath
          strokes={strokes.filter((_, index) => tint.strokeIndices.includes(index))}
          color={palette[tint.color]}
          opacity={TINT_OPACITY}
        />
      )}
    </InkLayer>
  );
}
