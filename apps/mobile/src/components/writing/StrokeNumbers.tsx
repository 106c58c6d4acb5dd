/** A layer that numbers every stroke of the model and shows its direction. */
import { memo, type ReactElement } from 'react';
import { G, Text as SvgText } from 'react-native-svg';
import { getGlyph } from '../../data/glyphs';
import { getReferencePoints } from '../../game/strokes';
import { getBrushWidth } from '../../game/writing/modelInk';
import { getDirection, movePoint } from '../../game/writing/outline';
import { FONTS } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { InkLayer } from './InkLayer';
import { StartMarker } from './StartMarker';

const MIN_FONT_SIZE = 4.6;
/** Shares of the brush width. */
const LINE_WIDTH_RATIO = 0.13;
const DOT_RADIUS_RATIO = 0.2;
/** KanjiVG places its numbers beside a thin line, so they move away from the wider brush. */
const LABEL_OFFSET_RATIO = 0.25;
/** A character with more strokes numbers only those around the current one. */
const MAX_NUMBER_COUNT = 14;
const NEIGHBOR_COUNT = 2;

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
  const isCrowded = currentIndex !== undefined && references.length > MAX_NUMBER_COUNT;
  return (
    <InkLayer>
      {getGlyph(glyph).strokes.map(({ labelPosition }, index) => {
        if (isCrowded && Math.abs(index - currentIndex) > NEIGHBOR_COUNT) {
          return null;
        }
        const color = index === currentIndex ? palette.vermilion : palette.muted;
        const outward = getDirection(references[index][0], labelPosition);
        const { x, y } = movePoint(labelPosition, outward, brushWidth * LABEL_OFFSET_RATIO);
        return (
          <G key={index}>
            <StartMarker
              stroke={references[index]}
              color={index < inkedCount ? palette.paper : color}
              lineWidth={brushWidth * LINE_WIDTH_RATIO}
              dotRadius={brushWidth * DOT_RADIUS_RATIO}
            />
            <SvgText
              x={x}
              y={y}
              fontFamily={FONTS.semibold}
              fontSize={Math.max(MIN_FONT_SIZE, brushWidth)}
              fill={color}
            >
              {index + 1}
            </SvgText>
          </G>
        );
      })}
    </InkLayer>
  );
}

export const StrokeNumbers = memo(StrokeNumbersView);
