/** A square of practice paper with a cross guide. */
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { GLYPH_SIZE } from '../../data/glyphs';
import { usePalette } from '../../theme/usePalette';
import { InkLayer } from './InkLayer';

const CENTER = GLYPH_SIZE / 2;
const CROSS_PATH = `M${CENTER} 0V${GLYPH_SIZE}M0 ${CENTER}H${GLYPH_SIZE}`;
const MIN_LARGE_SIZE = 120;

const Background = memo(function BackgroundView({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  const isLarge = size >= MIN_LARGE_SIZE;
  const unitsPerPoint = GLYPH_SIZE / size;
  const dashLength = (isLarge ? 6 : 2) * unitsPerPoint;
  return (
    <>
      <View
        className={`absolute h-full w-full border border-paper-line bg-paper ${isLarge ? 'rounded-card' : 'rounded-input'}`}
      />
      <InkLayer>
        <Path
          d={CROSS_PATH}
          stroke={palette['paper-line']}
          strokeWidth={unitsPerPoint}
          strokeDasharray={[dashLength, dashLength]}
        />
      </InkLayer>
    </>
  );
});

export function Paper({ size, children }: { size: number; children?: ReactNode }): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <Background size={size} />
      {children}
    </View>
  );
}
