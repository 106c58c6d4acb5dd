/** Himeji Castle's linked keeps, loopholed walls and Hishi gate. */
import {
  applyLight,
  COLORS,
  drawCastleGate,
  drawCircle,
  drawLattice,
  drawPath,
  drawPlasterWall,
  drawRect,
  drawShachihoko,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';
import { drawCurvedRampart } from '../../kumamoto/parts/blackKeeps';
import { drawKeep, type KeepTier } from '../../odawara/parts/keep';

export const MOONLIGHT = '#A9B2DE';
const ROOF_COLOR = '#98A2B4';
const RAMPART_COLOR = '#B9AE98';

const GREAT_KEEP_TIERS: KeepTier[] = [
  { width: 264, wallHeight: 48, roofHeight: 12, gables: [] },
  { width: 254, wallHeight: 48, roofHeight: 24, gables: [{ x: 0, width: 140, shape: 'arched' }] },
  {
    width: 214,
    wallHeight: 46,
    roofHeight: 26,
    gables: [-56, 56].map(x => ({ x, width: 88, shape: 'pointed' })),
  },
  { width: 172, wallHeight: 48, roofHeight: 24, gables: [{ x: 0, width: 96, shape: 'pointed' }] },
  { width: 136, wallHeight: 48, roofHeight: 42, gables: [{ x: 0, width: 66, shape: 'arched' }] },
];

const LESSER_KEEP_TIERS: KeepTier[] = [
  { width: 136, wallHeight: 48, roofHeight: 12, gables: [] },
  { width: 128, wallHeight: 44, roofHeight: 22, gables: [{ x: 0, width: 78, shape: 'arched' }] },
  { width: 94, wallHeight: 48, roofHeight: 40, gables: [] },
];

/** The great keep and its three small keeps from the south, 440 wide and 400 high with their base. */
export function drawWhiteKeeps(placement: Placement): Markup {
  const lesserKeep = { tiers: LESSER_KEEP_TIERS, roofColor: ROOF_COLOR, scale: 0.62 };
  return placeAt(
    placement,
    drawKeep({ ...lesserKeep, x: 140, y: -66 }),
    drawKeep({ ...lesserKeep, x: -150, y: -66, scale: 0.72 }),
    drawCurvedRampart({
      left: -230,
      right: 214,
      y: 0,
      height: 68,
      color: shadeColor(RAMPART_COLOR, 0.12),
    }),
    placeAt(
      { x: 20, y: -82, scale: 0.8 },
      drawKeep({ x: 0, y: 0, tiers: GREAT_KEEP_TIERS, roofColor: ROOF_COLOR }),
      drawLattice({ x: -54, y: -94, width: 108, height: 30 }, COLORS.white, COLORS.tile),
      mirrorHorizontally(drawShachihoko({ x: 50, y: -374, color: COLORS.tile, scale: 0.8 })),
    ),
    drawCurvedRampart({ left: -122, right: 162, y: 0, height: 82, color: RAMPART_COLOR }),
    drawKeep({ ...lesserKeep, x: -96, y: -52 }),
    drawCurvedRampart({ left: -162, right: -30, y: 0, height: 52, color: RAMPART_COLOR }),
  );
}

/** A white wall 74 high, with round, triangular and square loopholes. */
export function drawLoopholeWall(span: Span): Markup {
  const loopholes = [
    (color: string): Markup => drawCircle(0, 0, 8, color),
    (color: string): Markup => drawPath('M0 -10L10 7H-10z', color),
    (color: string): Markup => drawRect(-7, -7, 14, 14, color),
  ];
  return [
    drawPlasterWall({ ...span, height: 60, roofColor: ROOF_COLOR }),
    placeAcross(span, width =>
      repeatBetween(0, width, 44, (x, index) => {
        const drawLoophole = loopholes[index % loopholes.length];
        return [
          placeAt({ x, y: -25 }, drawLoophole(COLORS.concrete)),
          placeAt({ x, y: -25, scale: 0.66 }, drawLoophole(COLORS.steel)),
        ];
      }),
    ),
  ];
}

/** The kit's gatehouse, with the Hishi gate's bell-shaped windows in black lacquer and gold. */
export function drawHishiGate(placement: Placement): Markup {
  const bellOutline =
    'M-20 0Q-15 -14 -16 -24Q-14 -32 -7 -33Q-3 -34 0 -39Q3 -34 7 -33Q14 -32 16 -24Q15 -14 20 0z';
  return [
    drawCastleGate({ ...placement, roofColor: ROOF_COLOR, ornamentColor: COLORS.tile }),
    placeAt(
      placement,
      drawRect(-190, -271, 380, 43, COLORS.white),
      drawLattice({ x: -56, y: -266, width: 112, height: 34 }, COLORS.ink, COLORS.lamplight),
      mirrorHorizontally(
        placeAt(
          { x: 116, y: -232, scale: 0.92 },
          drawPath(bellOutline, COLORS.lamplight),
          drawStroke(`${bellOutline}M-7 0V-32M7 0V-32`, COLORS.ink, 4.5),
          [
            [-19, 0],
            [19, 0],
            [0, -38],
          ].map(([x, y]) => drawCircle(x, y, 2.6, COLORS.gold)),
        ),
        drawPath('M82 -188l14 -8l14 8l-14 8z', COLORS.gold),
      ),
    ),
  ];
}

/** The west bailey's long gallery, 110 high, with lamps lit behind its bars. */
export function drawLongGallery(span: Span): Markup {
  return placeAcross(span, width => [
    applyLight(
      MOONLIGHT,
      drawRect(0, -76, width, 76, COLORS.white),
      drawTiledRoof({
        left: -12,
        right: width + 12,
        y: -74,
        height: 30,
        inset: 20,
        roofColor: ROOF_COLOR,
        eaveColor: COLORS.white,
      }),
    ),
    repeatBetween(10, width - 10, 58, x =>
      [-9, -2, 5].map(offset => drawRect(x + offset, -52, 4.5, 20, COLORS.lamplight)),
    ),
  ]);
}

/** A corner turret, 190 wide and 220 high. */
export function drawWhiteTurret(placement: Placement): Markup {
  return drawKeep({ ...placement, tiers: LESSER_KEEP_TIERS, roofColor: ROOF_COLOR });
}
