/** Nagoya's keep with its golden shachihoko, the Honmaru Palace and the deer of the dry moat. */
import {
  clipToShape,
  COLORS,
  drawCircle,
  drawCrest,
  drawCurvedRoof,
  drawEllipse,
  drawGable,
  drawLattice,
  drawPath,
  drawPine,
  drawPlanks,
  drawRect,
  drawShoji,
  drawSteps,
  drawStoneWall,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  shadeColor,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawKeep, type KeepTier } from '../../odawara/parts/keep';

export const COPPER_ROOF = '#63B49C';
const SHINGLE_COLOR = '#A98460';
const CYPRESS_COLOR = '#E9C890';
const KEEP_TIERS: KeepTier[] = [
  { width: 262, wallHeight: 40, roofHeight: 12, gables: [] },
  {
    width: 256,
    wallHeight: 38,
    roofHeight: 26,
    gables: [
      { x: 0, width: 104, shape: 'pointed' },
      { x: -92, width: 66, shape: 'arched' },
      { x: 92, width: 66, shape: 'arched' },
    ],
  },
  {
    width: 200,
    wallHeight: 37,
    roofHeight: 24,
    gables: [-48, 48].map(x => ({ x, width: 82, shape: 'pointed' })),
  },
  { width: 154, wallHeight: 37, roofHeight: 22, gables: [{ x: 0, width: 74, shape: 'pointed' }] },
  { width: 118, wallHeight: 40, roofHeight: 40, gables: [] },
];

/** A detailed shachihoko, 64 wide and 104 high, facing left. */
export function drawGoldenShachihoko(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath(
      'M8 -66Q-18 -72 -22 -96q16 0 24 10q0 -14 10 -20q8 12 5 24q8 -6 16 -4q-2 16 -15 22zM24 -56l12 2l-5 8l10 6l-9 6l7 10l-12 2z',
      '#E8A422',
    ),
    drawPath('M-32 0v-8l12 -4l-14 -6q2 -18 24 -18Q12 -42 4 -70h14Q42 -36 24 0z', '#FFD040'),
    [
      [12, -54],
      [10, -42],
      [20, -40],
      [4, -30],
      [16, -28],
    ].map(([x, y]) => drawStroke(`M${x - 3} ${y}q4 -5 8 0`, '#D08E1C', 1.6)),
    drawPath('M-2 -10q8 -16 26 -12q-4 16 -26 12z', '#E8A422'),
    drawCircle(-16, -24, 5, COLORS.white),
    drawCircle(-17, -24, 2.6, COLORS.ink),
  );
}

/** Stands on its fan-curved stone base: 380 wide and 460 high. */
export function drawNagoyaKeep(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStoneWall({
      left: -190,
      right: 190,
      y: 0,
      height: 96,
      slope: 0.6,
      stoneSize: 14,
      color: '#C9B69C',
    }),
    drawKeep({ x: 0, y: -96, tiers: KEEP_TIERS, roofColor: COPPER_ROOF }),
    mirrorHorizontally(drawGoldenShachihoko({ x: 41, y: -418, scale: 0.4 })),
  );
}

/** The palace's carriage porch and gabled hall, 460 wide and 380 high. */
export function drawHonmaruPalace(placement: Placement): Markup {
  const roof = { roofColor: SHINGLE_COLOR, eaveColor: CYPRESS_COLOR };
  return placeAt(
    placement,
    drawRect(-200, -214, 400, 214, COLORS.white),
    drawShoji({ x: -200, y: -150, width: 400, height: 104 }, CYPRESS_COLOR, COLORS.white),
    drawPlanks({ x: -200, y: -46, width: 400, height: 46 }, CYPRESS_COLOR),
    repeatBetween(-232, 232, 66, x => drawRect(x - 4, -214, 8, 214, COLORS.paleWood)),
    drawCurvedRoof({ ...roof, x: 0, y: -212, width: 470, topWidth: 250, height: 62 }),
    drawGable({ ...roof, x: 0, y: -262, width: 290, shape: 'pointed' }),
    clipToShape(
      drawPath('M-92 -264L0 -346L92 -264z', COLORS.ink),
      drawLattice({ x: -92, y: -346, width: 184, height: 82 }, CYPRESS_COLOR),
    ),
    drawCrest(0, -350, 14, COLORS.gold),
    drawRect(-80, -170, 160, 170, '#F2C450'),
    drawPine({ x: 0, y: -24, scale: 0.46 }),
    mirrorHorizontally(
      drawRect(76, -176, 15, 176, CYPRESS_COLOR),
      drawRect(75, -40, 17, 22, COLORS.ink),
    ),
    drawGable({ ...roof, x: 0, y: -180, width: 260, shape: 'arched', wallColor: COLORS.ink }),
    drawStroke(
      'M-130 -184C-58 -184 -65 -242 0 -242S58 -184 130 -184',
      shadeColor(SHINGLE_COLOR),
      13,
    ),
    drawRect(-100, -180, 200, 14, CYPRESS_COLOR),
    [
      [0, -204, 13],
      [-44, -194, 8],
      [44, -194, 8],
    ].map(([x, y, radius]) => drawCrest(x, y, radius, COLORS.gold)),
    drawSteps({ left: -104, right: 104, y: 2, stepCount: 2 }),
  );
}

/** A sika deer in its summer coat, 80 long. */
export function drawMoatDeer(placement: Placement): Markup {
  const color = '#B87642';
  return placeAt(
    placement,
    drawStroke('M-22 -36l-4 18l2 18M-14 -34V0M14 -34V0M20 -36l3 36', shadeColor(color), 3.6),
    drawEllipse(-28, -47, 5, 7, COLORS.white),
    drawEllipse(0, -43, 28, 13, color),
    drawPath('M12 -50L24 -74l-7 -12l12 7q8 -2 20 10q-2 5 -14 3L27 -38z', color),
    drawCircle(35, -73, 1.5, COLORS.ink),
    repeatBetween(-20, 16, 7, (x, index) =>
      drawCircle(x, -49 + (index % 2) * 6, 1.6, COLORS.paper),
    ),
  );
}
