/** Odawara's keep, and the lantern racks and stands in its grounds. */
import {
  clipToShape,
  COLORS,
  drawBalustrade,
  drawCircle,
  drawCrest,
  drawGable,
  drawGlow,
  drawGroundShadow,
  drawLattice,
  drawLettering,
  drawPaperLantern,
  drawPath,
  drawPlanks,
  drawPlaque,
  drawRect,
  drawShachihoko,
  drawStoneWall,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';
import { drawKeep, type KeepTier } from './keep';
import { drawHydrangea } from './rainySeason';

const KEEP_TIERS: KeepTier[] = [
  {
    width: 250,
    wallHeight: 72,
    roofHeight: 28,
    gables: [-60, 60].map(x => ({ x, width: 96, shape: 'pointed' })),
  },
  { width: 196, wallHeight: 44, roofHeight: 26, gables: [{ x: 0, width: 104, shape: 'arched' }] },
  { width: 140, wallHeight: 50, roofHeight: 46, gables: [{ x: 0, width: 78, shape: 'arched' }] },
];
const PAINT_COLORS = [COLORS.red, COLORS.blue, COLORS.leaf, COLORS.purple, COLORS.orange];

/** Stands on its stone base: 340 wide and 390 high. */
export function drawOdawaraKeep(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStoneWall({
      left: -170,
      right: 170,
      y: 0,
      height: 96,
      slope: 0.42,
      stoneSize: 15,
      color: '#B4B2B8',
    }),
    drawKeep({ x: 0, y: -96, tiers: KEEP_TIERS, roofColor: COLORS.tile }),
    drawBalustrade({ left: -82, right: 82, y: -266, height: 14, color: COLORS.steel }),
    drawRect(-36, -124, 76, 32, SHADOW),
    drawLattice({ x: -36, y: -124, width: 72, height: 26 }, COLORS.white),
    drawGable({ x: 0, y: -126, width: 92, shape: 'pointed' }),
    mirrorHorizontally(drawShachihoko({ x: 50, y: -369, scale: 0.7, color: COLORS.copper })),
  );
}

/** A lit Odawara lantern with a hand-painted flower, wave or fish, chosen by `index`. */
function drawPaintedLantern(x: number, y: number, index: number): Markup {
  const color = PAINT_COLORS[index % PAINT_COLORS.length];
  const motifs = [
    drawCrest(0, 33, 11, color),
    drawStroke('M-10 28q5 -7 10 0t10 0M-10 39q5 -7 10 0t10 0', color, 3),
    drawPath('M0 15Q17 29 2 42l6 8H-8l6 -8Q-17 29 0 15z', color),
  ];
  return placeAt(
    { x, y, scale: 0.85 },
    drawPaperLantern({ x: 0, y: 0, shape: 'cylinder', color: '#FFE6AC' }),
    drawGlow(0, 33, 32, '#FFF3C4'),
    motifs[index % motifs.length],
  );
}

/** A frame of painted lanterns: 60 high a row, above legs of 70. */
export function drawLanternRack({ rowCount, ...span }: Span & { rowCount: number }): Markup {
  const top = -70 - rowCount * 60;
  return placeAcross(span, width => [
    drawPlanks({ x: 0, y: top, width, height: rowCount * 60 }, '#2A2440'),
    [0, width].map(x => drawRect(x - 3, top - 8, 6, 8 - top, COLORS.darkWood)),
    repeatTimes(rowCount, row => [
      drawRect(-10, top + row * 60 - 3, width + 20, 5, COLORS.wood),
      repeatBetween(6, width - 6, 42, (x, index) =>
        drawPaintedLantern(x, top + row * 60, index + row * 7),
      ),
    ]),
  ]);
}

/** A booth with a large ticket on its front, 130 wide and 205 high. */
export function drawTicketStand(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPlanks({ x: -54, y: -176, width: 108, height: 176 }, COLORS.wood),
    drawRect(-44, -132, 88, 66, COLORS.lamplight),
    drawRect(-58, -68, 116, 8, COLORS.paleWood),
    drawTiledRoof({ left: -66, right: 66, y: -178, height: 22 }),
    drawPlaque('きっぷ', { x: 0, y: -152, size: 20 }),
    placeAt(
      { x: 0, y: -98, rotation: -8 },
      drawPath('M-38 -20h76v14a6 6 0 0 0 0 12v14h-76v-14a6 6 0 0 0 0 -12z', COLORS.red),
      drawLettering('入場券', { x: -7, y: 0, size: 15, color: COLORS.white, weight: 0.05 }),
      repeatBetween(-20, 20, 6, y => drawCircle(21, y, 1.3, COLORS.white)),
    ),
  );
}

/** A prize hydrangea in a glazed pot, 130 wide and 130 high. */
export function drawPottedHydrangea(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 80),
    drawPath('M-36 -48h72Q38 -10 22 0h-44Q-38 -10 -36 -48z', COLORS.white),
    drawStroke('M-28 -20q7 -9 14 0t14 0t14 0t14 0', COLORS.blue, 4),
    drawHydrangea({ x: 0, y: -40, scale: 1.2, color: '#5C9CF4' }),
  );
}

/** A soft-serve cone in a holder, 44 wide and 106 high. */
export function drawSoftServe({ color, ...placement }: Placement & { color: string }): Markup {
  const cone = drawPath('M-18 -56h36L3 -4h-6z', '#E2A85C');
  return placeAt(
    placement,
    cone,
    clipToShape(
      cone,
      repeatBetween(-60, 20, 9, x =>
        drawStroke(`M${x} -56l50 50M${-x} -56l-50 50`, '#BC7E40', 1.2),
      ),
    ),
    drawPath('M-9 -18h18l8 18h-34z', COLORS.white),
    drawPath('M-9 -86q2 -12 13 -20q-1 10 6 20z', color),
    [12, 18, 23].map((halfWidth, index) => [
      drawRect(-halfWidth, -91 + index * 12, halfWidth * 2, 15, shadeColor(color, 0.14), 7),
      drawRect(-halfWidth, -89 + index * 12, halfWidth * 2 - 4, 11, color, 6),
    ]),
  );
}
