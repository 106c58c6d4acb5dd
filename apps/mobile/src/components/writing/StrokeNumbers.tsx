/** A layer that numbers every stroke of the model and shows its direction. */
import { memo, type ReactElement } from 'react';
import { G, Text as SvgText } from 'react-native-svg';
import { getGlyph } from '../../data/glyphs';
import { getReferencePoints } from '../../game/strokes';
import { getBrushWidth } from '../../game/writing/modelInk';
import { FONTS } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { InkLayer } from './InkLayer';
import { StartMarker } from './StartMarker';

const MIN_FONT_SIZE = 4.6;
/** Shares of the brush width. */
const LINE_WIDTH_RATIO = 0.13;
const DOT_RADIUS_RATIO = 0.2;

interface StrokeNumbersProps {
  glyph: string;
  /** How many strokes are inked. Their arrows are drawn in the colour of the paper. */
  inkedCount: number;
  currentIndex?: number;
}

function StrokeNumbersView({ glyph, inkedCount, currentIndex }: StrokeNumbersProps): ReactElement {
  const palette = usePalette();
  const brushWidth = getBrushWidth(glyph);
  const references = getReferencePoints(glyph);
  return (
    <InkLayer>
      {getGlyph(glyph).strokes.map(({ labelPosition }, index) => (
        <G key={index}>
          <StartMarker
            stroke={references[index]}
            color={index < inkedCount ? palette.paper : palette.muted}
            lineWidth={brushWidth * LINE_WIDTH_RATIO}
            dotRadius={brushWidth * DOT_RADIUS_RATIO}
          />
          <SvgText
            x={labelPosition.x}
            y={labelPosition.y}
            fontFamily={FONTS.semibold}
            fontSize={Math.max(MIN_FONT_SIZE, brushWidth)}
            fill={index === currentIndex ? palette.vermilion : palette.muted}
          >
            {index + 1}
          </SvgText>
        </G>
      ))}
    </InkLayer>
  );
}

export const StrokeNumbers = memo(StrokeNumbersView);
