/** Nagamachi's straw-wrapped walls and the Maeda family's house. */
import {
  clipToShape,
  COLORS,
  drawCrest,
  drawEllipse,
  drawGlassWindow,
  drawGradient,
  drawLattice,
  drawPath,
  drawPlanks,
  drawPlaque,
  drawRect,
  drawShoji,
  drawStoneWall,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';
import { drawSnowCap, SNOW_COLOR, SNOWY_ROOF } from './winter';

export const EARTH_COLOR = '#D2A05E';
export const STRAW_COLOR = '#E6C986';

/** An ochre wall behind komo, the straw mats that keep snow off it: 210 high. */
export function drawEarthenWall(span: Span): Markup {
  return placeAcross(span, width => [
    drawRect(0, -180, width, 180, EARTH_COLOR),
    drawStoneWall({
      left: 0,
      right: width,
      y: 0,
      height: 32,
      slope: 0,
      stoneSize: 16,
      color: '#989AA2',
    }),
    repeatBetween(0, width, 5, (x, index, size) =>
      drawRect(
        x - size / 2,
        -126,
        size + 0.4,
        99 + ((index * 5) % 7),
        shadeColor(STRAW_COLOR, ((index * 3) % 5) * 0.035),
      ),
    ),
    [-90, -54].map(y => drawRect(0, y, width, 2, COLORS.wood)),
    drawRect(0, -129, width, 5, COLORS.darkWood),
    repeatBetween(0, width, 84, x =>
      drawStroke(`M${x} -172v46l-5 12m5 -12l5 12`, COLORS.darkWood, 1.8),
    ),
    drawTiledRoof({ ...SNOWY_ROOF, left: -4, right: width + 4, y: -178, height: 22, inset: 4 }),
  ]);
}

function drawDriedPersimmons(x: number): Markup {
  return [
    drawStroke(`M${x} -190v104`, STRAW_COLOR, 1.4),
    repeatBetween(-172, -78, 19, y => drawEllipse(x, y, 6, 7.5, COLORS.orange)),
  ];
}

/** An azuma-dachi house, whose wide gable shows a grid of beams: 560 wide and 450 high. */
export function drawGabledHouse(placement: Placement): Markup {
  const roofLine = 'M-282 -286L0 -424L282 -286';
  const gable = drawPath('M-250 -190V-298L0 -420L250 -298V-190z', COLORS.white);
  return placeAt(
    placement,
    gable,
    clipToShape(
      gable,
      repeatBetween(-275, 275, 50, x => drawRect(x - 4, -420, 8, 230, COLORS.darkWood)),
      [-372, -334, -296].map(y => drawRect(-250, y, 500, 10, COLORS.darkWood)),
      drawShoji({ x: -100, y: -286, width: 200, height: 50 }, COLORS.darkWood, COLORS.lamplight),
      drawStroke(roofLine, SHADOW, 56),
    ),
    drawCrest(0, -352, 13, COLORS.gold),
    drawStroke(roofLine, SNOWY_ROOF.roofColor, 16),
    placeAt({ x: 0, y: -17 }, drawStroke(roofLine, SNOW_COLOR, 22)),
    drawPlanks({ x: -250, y: -200, width: 500, height: 200 }, '#62483C'),
    [-78, -56, -34].map(drawDriedPersimmons),
    drawRect(-250, -14, 500, 14, COLORS.stone),
    drawTiledRoof({ ...SNOWY_ROOF, left: -268, right: 268, y: -196, height: 30 }),
    repeatBetween(-250, 250, 31, (x, index) =>
      drawPath(`M${x - 3} -194h6l-3 ${12 + ((index * 5) % 4) * 6}z`, '#E2EEFA'),
    ),
  );
}

/** The house's front porch under its own gable, with the family's name: 200 wide and 256 high. */
export function drawHouseGate(placement: Placement): Markup {
  const roofLine = 'M-92 -170L0 -234L92 -170';
  return placeAt(
    placement,
    drawPath('M-76 0V-178L0 -230L76 -178V0z', COLORS.plaster),
    drawLattice({ x: -42, y: -150, width: 84, height: 150 }, COLORS.wood, COLORS.lamplight),
    drawStroke('M-76 -3V-174M76 -3V-174M-76 -156H76M0 -228V-3', COLORS.darkWood, 7),
    drawPlaque('前田', { x: 58, y: -116, size: 15, isVertical: true, frameColor: COLORS.paleWood }),
    drawStroke(roofLine, SNOWY_ROOF.roofColor, 13),
    placeAt({ x: 0, y: -13 }, drawStroke(roofLine, SNOW_COLOR, 16)),
  );
}

/** A lit four-pane window with snow on its sill, 124 wide and 104 high. */
export function drawLatticeWindow(placement: Placement): Markup {
  const pane = { x: -54, y: -98, width: 108, height: 88 };
  return placeAt(
    placement,
    drawGlassWindow(pane, COLORS.paleWood, [
      drawGradient(pane, ['#FFE9B0', '#FFC66E']),
      mirrorHorizontally(drawPath('M54 -98H22q4 50 24 88h8z', '#D9685C')),
    ]),
    drawStroke('M-56 -100H56V-8H-56zM0 -100V-8M-56 -54H56', COLORS.paleWood, 6),
    drawRect(-62, -6, 124, 8, COLORS.wood),
    drawSnowCap({ left: -58, right: 58, y: -6 }),
  );
}

/** 66 wide and 108 high. */
export function drawWoodenChair(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-28 -8V-104M10 -8V-104M-28 -98H10M-28 -82H10M-28 -66H10', '#C8965A', 6),
    drawStroke('M-12 -42V-3M28 -42V-3M-12 -20H28', '#E8BE80', 6),
    drawPath('M-31 -54H13l20 11v7H-15l-16 -11z', '#F2D098'),
  );
}

/** A brass storehouse key, 60 long and centred on its placement. */
export function drawOldKey(placement: Placement): Markup {
  const outline = 'M-8 0a10 10 0 1 0 0 0.1H28v11m-10 -11v8';
  return placeAt(
    placement,
    drawStroke(outline, '#8A5E1E', 8),
    drawStroke(outline, COLORS.gold, 4.5),
  );
}
