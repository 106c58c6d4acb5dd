/** Kenrokuen's lantern and wildlife, and the white walls of the Ishikawa Gate. */
import {
  COLORS,
  drawCastleTower,
  drawCircle,
  drawCrest,
  drawEllipse,
  drawLattice,
  drawPath,
  drawRect,
  drawRock,
  drawStoneWall,
  drawStroke,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';
import { drawSnowCap, SNOW_COLOR } from './winter';

export const LEAD_ROOF = { roofColor: '#BCC4D0', ornamentColor: '#A9B2BE' };

/** The Kotoji lantern, with its long leg in the pond and its short leg on a rock: 150 wide and 200 high. */
export function drawKotojiLantern(placement: Placement): Markup {
  const color = '#A89E8E';
  return placeAt(
    placement,
    drawRock({ x: 44, y: 0, scale: 1.05, color: '#6C6E78' }),
    drawSnowCap({ left: 24, right: 66, y: -34 }),
    drawPath('M-20 -108Q-52 -76 -66 0h15Q-38 -70 -4 -100z', color),
    drawPath('M20 -108Q42 -84 52 -40H37Q28 -78 4 -100z', shadeColor(color)),
    drawPath('M-34 -118h68l-8 18h-52z', color),
    drawRect(-22, -152, 44, 35, tintColor(color)),
    drawRect(11, -152, 11, 35, SHADOW),
    drawLattice({ x: -13, y: -146, width: 20, height: 23 }, color),
    drawPath('M-58 -156L0 -178L58 -156l-6 7H-52z', shadeColor(color)),
    drawPath('M-59 -156Q-40 -188 0 -188T59 -156Q0 -164 -59 -156z', SNOW_COLOR),
    drawCircle(0, -190, 8, color),
    drawEllipse(0, -197, 8, 4, SNOW_COLOR),
  );
}

/** Nijibashi: a bridge of one curved slab, 190 long. */
export function drawSlabBridge(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-90 0Q0 -44 90 0', '#7C7470', 14),
    drawStroke('M-90 -9Q0 -53 90 -9', SNOW_COLOR, 10),
  );
}

/** A mallard afloat, 84 long. */
export function drawMallard(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, 0, 42, 4, '#FFFFFF70'),
    drawPath('M-40 -26q14 8 30 0q30 -4 38 12q0 14 -14 14H-18q-16 -6 -22 -26z', '#DCD8D0'),
    drawPath('M10 -26q18 0 18 14q0 12 -16 12q-8 -12 -2 -26z', '#8A4E34'),
    drawPath('M-28 -20q20 -12 36 0q-14 18 -36 0z', '#94806C'),
    drawStroke('M-14 -15h10', COLORS.blue, 4),
    drawPath('M28 -44l16 6q-6 5 -17 3z', COLORS.gold),
    drawStroke('M18 -30v-8', '#1E7A54', 13),
    drawCircle(20, -42, 11, '#1E7A54'),
    drawStroke('M12 -26h13', COLORS.white, 2.6),
    drawCircle(24, -44, 1.8, COLORS.ink),
  );
}

/** A twig with the year's first plum blossoms, 80 high. */
export function drawPlumBlossom(placement: Placement): Markup {
  const color = '#F2648C';
  return placeAt(
    placement,
    drawStroke('M-14 0L-4 -28L-12 -50L-4 -76M-4 -28L20 -46', '#4E3834', 4),
    [
      [-12, -52, 16],
      [18, -42, 13],
    ].map(([x, y, radius]) => [
      drawCircle(x, y, radius * 0.6, color),
      drawCrest(x, y, radius, color),
      drawCrest(x, y, radius * 0.36, COLORS.lamplight),
    ]),
    [
      [-4, -76],
      [-2, -20],
    ].map(([x, y]) => drawCircle(x, y, 4.4, color)),
  );
}

/** Namako-kabe: a band of square tiles with raised white joints. */
export function drawTiledBand({ height, ...span }: Span & { height: number }): Markup {
  return placeAcross(span, width => [
    drawRect(0, -height, width, height, COLORS.white),
    repeatBetween(-height, 0, 11, y =>
      repeatBetween(0, width, 12, x => drawRect(x - 4.6, y - 4.2, 9.2, 8.4, '#4A5062')),
    ),
  ]);
}

/** The Ishikawa turret on its rampart, 300 wide and 440 high. */
export function drawIshikawaTurret(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStoneWall({ left: -150, right: 150, y: 0, height: 200, slope: 0.24, stoneSize: 28 }),
    drawCastleTower({ ...LEAD_ROOF, x: 0, y: -232, width: 196, tierCount: 2 }),
    drawSnowCap({ left: -60, right: 60, y: -424 }),
    mirrorHorizontally(drawSnowCap({ left: 44, right: 96, y: -302 })),
    drawTiledBand({ left: -98, right: 98, y: -200, height: 33 }),
  );
}
