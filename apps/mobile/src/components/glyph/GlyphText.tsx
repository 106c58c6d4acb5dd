/** One character at a fixed size: in the bundled font, or from its strokes if the font lacks it. */
import type { ReactElement } from 'react';
import { isMissingFromFont } from '../../data/fontCoverage';
import {
  JAPANESE_FONT_SIZES,
  JAPANESE_LINE_HEIGHT_RATIO,
  type ColorRole,
} from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { JapaneseLabel, type JapaneseSize } from '../JapaneseLabel';
import { ModelGlyph } from '../writing/ModelGlyph';

interface GlyphTextProps {
  glyph: string;
  size?: JapaneseSize;
  color?: ColorRole;
}

export function GlyphText({ glyph, size = 'medium', color = 'ink' }: GlyphTextProps): ReactElement {
  const palette = usePalette();
  if (isMissingFromFont(glyph)) {
    const lineHeight = Math.round(JAPANESE_FONT_SIZES[size] * JAPANESE_LINE_HEIGHT_RATIO);
    return <ModelGlyph glyph={glyph} size={lineHeight} color={palette[color]} />;
  }
  return (
    <JapaneseLabel size={size} color={color} allowFontScaling={false}>
      {glyph}
    </JapaneseLabel>
  );
}
