/** A character's model, written with the brush. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getModelInk } from '../../game/writing/modelInk';
import { usePalette } from '../../theme/usePalette';
import { InkLayer } from './InkLayer';
import { InkPath } from './InkPath';
import { StrokeNumbers } from './StrokeNumbers';

interface ModelGlyphProps {
  glyph: string;
  size: number;
  color?: string;
  /** Draws only this many strokes. */
  strokeCount?: number;
  highlightedStrokeIndices?: readonly number[];
  hasStartMarkers?: boolean;
}

function ModelGlyphView({
  glyph,
  size,
  color,
  strokeCount,
  highlightedStrokeIndices = [],
  hasStartMarkers = false,
}: ModelGlyphProps): ReactElement {
  const palette = usePalette();
  const strokes = getModelInk(glyph).slice(0, strokeCount);
  const highlighted = strokes.filter((_, index) => highlightedStrokeIndices.includes(index));
  const plain = strokes.filter(stroke => !highlighted.includes(stroke));
  return (
    <View style={{ width: size, height: size }}>
      <InkLayer>
        <InkPath strokes={plain} color={color ?? palette.ink} />
        <InkPath strokes={highlighted} color={palette.vermilion} />
      </InkLayer>
      {hasStartMarkers && <StrokeNumbers glyph={glyph} inkedCount={strokes.length} />}
    </View>
  );
}

export const ModelGlyph = memo(ModelGlyphView);
