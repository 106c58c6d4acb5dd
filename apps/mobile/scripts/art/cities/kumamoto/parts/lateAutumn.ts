/** What every Kumamoto district shares: maples, ginkgo leaves, steam and Mount Aso. */
import {
  applyOpacity,
  drawCircle,
  drawPath,
  drawStroke,
  mirrorHorizontally,
  mixColors,
  placeAt,
  repeatTimes,
  scatterItems,
  shadeColor,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

export const MAPLE = { species: 'maple', foliage: 'red' } as const;
export const GINKGO = { species: 'ginkgo', foliage: 'gold' } as const;

/** 60 wide and 58 high, standing on its stalk. */
export function drawGinkgoLeaf({ color, ...placement }: Placement & { color: string }): Markup {
  const veinColor = mixColors(color, '#A8620F', 0.45);
  return placeAt(
    placement,
    drawPath(
      'M0 -16Q-10 -28 -31 -32Q-27 -56 -4 -58L0 -44L4 -58Q27 -56 31 -32Q10 -28 0 -16z',
      color,
    ),
    mirrorHorizontally(
      drawStroke('M0 -18L8 -52M0 -18Q8 -34 17 -47M0 -18Q10 -31 24 -38', veinColor, 1),
    ),
    drawStroke('M0 -20Q1 -8 -3 0', veinColor, 3),
  );
}

/** Small ginkgo leaves in a band that starts at `y` and is `depth` deep. */
export function drawGinkgoLeaves(
  options: Required<Span> & { depth: number; count: number },
): Markup {
  const { left, right, y: top, depth, count } = options;
  return scatterItems(
    { x: left, y: top, width: right - left, height: depth },
    count,
    (x, y, random) =>
      placeAt(
        { x, y, rotation: random() * 200 - 100, scale: 0.7 + random() * 0.5 },
        drawPath(
          'M0 5Q-1 0 -7 -2Q-5 -8 0 -6Q5 -8 7 -2Q1 0 0 5z',
          random() < 0.5 ? '#F7D04A' : '#E9AE2C',
        ),
      ),
  );
}

/** A rising plume about 70 wide and 130 high. */
export function drawSteam(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath(
      'M-12 0C-44 -24 6 -42 -16 -70C-34 -96 -4 -128 24 -130C2 -112 8 -96 22 -78C44 -48 -4 -30 14 0z',
      '#FFFFFF50',
    ),
    drawPath(
      'M-3 0C-22 -24 20 -42 0 -70C-10 -86 -8 -98 -2 -108C-2 -88 26 -72 16 -48C8 -30 -4 -20 5 0z',
      '#FFFFFF50',
    ),
  );
}

/** The five peaks, with jagged Nekodake on the left and Nakadake smoking: 900 wide, 250 high. */
export function drawMountAso({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    applyOpacity(
      0.45,
      repeatTimes(9, index =>
        drawCircle(
          60 + index * index * 1.3 + (index % 2) * 7,
          -220 - index * 10 + (index % 3) * 3,
          7 + index * 1.6,
          '#FFFFFF',
        ),
      ),
    ),
    drawPath(
      'M-450 0Q-330 -90 -270 -190l12 10l12 -28l12 18l12 -36l12 34l14 -14l14 26Q-150 -140 -110 -176L-40 -250l44 6l30 26h56l40 22l50 -18l50 30l30 -8Q340 -70 450 0z',
      color,
    ),
    drawPath(
      'M-40 -250l44 6l30 26Q40 -120 130 0H10Q-36 -110 -40 -250M-222 -226l12 34l14 -14l14 26Q-170 -80 -120 0h-70zM180 -214l50 30l30 -8Q340 -70 450 0H270z',
      shadeColor(color, 0.08),
    ),
  );
}
