/** The flower circle that a teacher draws on excellent work: a spiral, then petals, in one stroke. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { GLYPH_SIZE } from '../../data/glyphs';
import type { InkPoint } from '../../game/strokes';
import { taperStroke } from '../../game/writing/brush';
import { createLazy } from '../../lib/lazy';
import { usePalette } from '../../theme/usePalette';
import { AnimatedStroke } from './AnimatedStroke';
import { InkLayer } from './InkLayer';
import { InkPath } from './InkPath';

const SPIRAL = { turnCount: 2.9, pointCount: 56, startRadius: 3, endRadius: 31 };
const PETALS = { count: 7, pointCount: 12, height: 18, roundness: 0.022 };
const LINE_WIDTH = 3.8;
const TAPER_LENGTH = 20;
const DRAWING_SPEED = 8;

function createPolarPoint(turns: number, radius: number, width: number): InkPoint {
  const angle = 2 * Math.PI * turns;
  const center = GLYPH_SIZE / 2;
  return { x: center + radius * Math.cos(angle), y: center + radius * Math.sin(angle), width };
}

const getHanamaruStroke = createLazy(() => {
  const spiral = Array.from({ length: SPIRAL.pointCount }, (_, index) => {
    const progress = index / SPIRAL.pointCount;
    const radius = SPIRAL.startRadius + (SPIRAL.endRadius - SPIRAL.startRadius) * progress;
    return createPolarPoint(SPIRAL.turnCount * progress, radius, LINE_WIDTH);
  });
  const petals = Array.from({ length: PETALS.count * PETALS.pointCount + 1 }, (_, index) => {
    const petalProgress = index / PETALS.pointCount;
    const rise = Math.abs(Math.sin(Math.PI * petalProgress));
    const bulge = PETALS.roundness * Math.sin(2 * Math.PI * petalProgress);
    const turns = SPIRAL.turnCount + petalProgress / PETALS.count - bulge;
    const width = LINE_WIDTH * (0.8 + 0.35 * rise);
    return createPolarPoint(turns, SPIRAL.endRadius + PETALS.height * rise, width);
  });
  return taperStroke([...spiral, ...petals], TAPER_LENGTH, 1);
});

interface HanamaruProps {
  size: number;
  /** Draws itself when mounted. */
  isAnimated?: boolean;
}

export function Hanamaru({ size, isAnimated = false }: HanamaruProps): ReactElement {
  const { vermilion } = usePalette();
  const isMotionReduced = useReducedMotion();
  const stroke = getHanamaruStroke();
  return (
    <View testID="hanamaru" style={{ width: size, height: size }}>
      {isAnimated && !isMotionReduced ? (
        <AnimatedStroke stroke={stroke} color={vermilion} speed={DRAWING_SPEED} />
      ) : (
        <InkLayer>
          <InkPath strokes={[stroke]} color={vermilion} />
        </InkLayer>
      )}
    </View>
  );
}
