/** Osaka's street food, and the giant models of it over the shops. */
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatTimes,
  scatterItems,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawNeonTube, NEON } from './nightStreet';

const BATTER = '#EBB060';
const SAUCE = '#7E3E22';

/** One ball, 24 across, centred on its placement. */
function drawTakoyaki(placement: Placement): Markup {
  return placeAt(
    placement,
    drawCircle(0, 0, 12, BATTER),
    drawPath('M-11 -3a11.4 11.4 0 0 1 22 0q-4 6 -8 2q-6 6 -14 -2z', SAUCE),
    drawStroke('M-7 -5l4 -3l2 5l4 -5l3 4', COLORS.paper, 1.2),
    [-5, 1, 6].map((x, index) => drawCircle(x, index % 2 ? -9 : -2, 1, COLORS.grass)),
  );
}

/** A tilted iron pan of twelve balls, 136 wide. */
export function drawTakoyakiPan(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-68 -8l12 -62H56l12 62v8H-68z', COLORS.ink),
    drawRect(-68, -8, 136, 8, COLORS.steel),
    repeatTimes(3, row =>
      repeatTimes(4, column =>
        drawTakoyaki({
          x: (column - 1.5) * (26 + row * 2),
          y: row * 18 - 58,
          scale: 0.86 + row * 0.07,
        }),
      ),
    ),
    drawStroke('M44 -44l20 -32', COLORS.wood, 2.4),
  );
}

/** On its griddle with a spatula, 140 wide. */
export function drawOkonomiyaki(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-70, -70, 140, 70, COLORS.steel, 8),
    drawEllipse(-8, -31, 53, 26, shadeColor(BATTER, 0.15)),
    drawEllipse(-8, -39, 53, 26, BATTER),
    drawEllipse(-8, -41, 45, 21, SAUCE),
    drawStroke('M-44 -38l18 -18l-6 29l24 -32l-6 35l24 -33l-4 31l20 -24', COLORS.paper, 2.2),
    scatterItems({ x: -38, y: -54, width: 60, height: 26 }, 26, (x, y, random) =>
      drawCircle(x, y, 1.7, random() < 0.7 ? COLORS.grass : COLORS.pink),
    ),
    drawPath('M42 -8l4 -22h16l4 22z', COLORS.concrete),
    drawStroke('M54 -32v-28', COLORS.paleWood, 6),
  );
}

/** A straw-wrapped cask, 96 wide and 106 high. */
export function drawSakeBarrel(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 104),
    drawRect(-48, -102, 96, 102, COLORS.paper, 18),
    drawRect(30, -98, 18, 94, SHADOW, 12),
    drawEllipse(0, -99, 40, 7, COLORS.paleWood),
    drawCircle(0, -50, 29, COLORS.red),
    drawLettering('酒', { x: 0, y: -50, size: 40, color: COLORS.white, weight: 0.04 }),
    drawStroke(
      'M-46 -88q46 10 92 0M-46 -16q46 10 92 0M-36 -96q-6 46 0 92M36 -96q6 46 0 92',
      '#B98F52',
      4.5,
    ),
  );
}

/** A bottle of sake, as `Goods`. */
export function drawSakeBottle(color: string): Markup {
  return [drawPath('M-7 0v-18l4 -8v-8h6v8l4 8V0z', color), drawRect(-5, -16, 10, 12, COLORS.white)];
}

/** Three fried skewers, as `Goods`. */
export function drawSkewers(): Markup {
  return [-20, 0, 20].map(rotation =>
    placeAt(
      { x: 0, y: 0, rotation },
      drawStroke('M0 0v-14', COLORS.paper, 1.2),
      drawRect(-3.8, -32, 7.6, 20, '#D08A38', 3.8),
      [-28, -24, -20, -16].map((y, index) =>
        drawCircle(index % 2 ? 1.4 : -1.4, y, 0.8, COLORS.lamplight),
      ),
    ),
  );
}

/** A model octopus in a headband, 340 wide and 170 high. */
export function drawGiantOctopus(placement: Placement): Markup {
  const skin = '#F0523E';
  const arms = [
    'M30 -34q50 20 78 -16t44 -26',
    'M30 -22q70 34 106 10t26 44q-6 20 -18 12',
    'M14 -24q10 34 50 24',
  ];
  return placeAt(
    placement,
    drawGlow(0, -70, 170),
    mirrorHorizontally(
      arms.map(arm => drawStroke(arm, skin, 20)),
      [
        [66, -26],
        [88, -30],
        [106, -43],
        [122, -60],
        [104, 0],
        [126, -3],
        [162, 2],
        [165, 22],
      ].map(([x, y]) => drawCircle(x, y, 4, COLORS.paper)),
      drawTakoyaki({ x: 146, y: -108, scale: 2.2 }),
    ),
    drawEllipse(0, -18, 48, 24, skin),
    drawEllipse(0, -86, 68, 70, shadeColor(skin, 0.14)),
    drawEllipse(-6, -88, 62, 67, skin),
    drawStroke('M-58 -118q58 -22 116 0l16 -16m-16 16l20 6', COLORS.white, 10),
    mirrorHorizontally(
      drawEllipse(25, -86, 15, 17, COLORS.white),
      drawCircle(22, -83, 8, COLORS.ink),
    ),
    drawCircle(0, -50, 17, tintColor(skin, 0.35)),
    drawCircle(0, -50, 8, SAUCE),
  );
}

/** A plate of model gyōza, 270 wide, centred on its placement. */
export function drawGiantDumplings(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, 0, 136, 66, COLORS.blue),
    drawEllipse(0, 0, 127, 58, COLORS.white),
    [-84, -42, 0, 42, 84].map(x =>
      placeAt(
        { x, y: 0, rotation: 14, scale: 1 - Math.abs(x) / 500 },
        drawPath('M-8 -52q58 52 0 104q-22 -52 0 -104z', '#F0D49A'),
        drawPath('M-8 -48q20 48 0 96q-20 -48 0 -96z', '#BC7030'),
        drawStroke('M4 -28l7 -2M7 -14l10 -2M8 0h11M7 14l10 2M4 28l7 2', COLORS.paleWood, 2.4),
      ),
    ),
  );
}

/** Two crossed model spatulas, 190 wide, centred on their placement. */
export function drawGiantSpatulas(placement: Placement): Markup {
  return placeAt(
    placement,
    drawCircle(0, 0, 80, COLORS.gold),
    drawNeonTube('M-86 0a86 86 0 1 1 0 1', NEON.orange),
    mirrorHorizontally(
      placeAt(
        { x: 0, y: 14, rotation: 38 },
        drawPath('M-34 -108h68l-4 50L7 -34V20H-7v-54l-23 -24z', '#EEF0F4'),
        drawPath('M16 -108h18l-4 50L7 -34V20H2v-58l14 -22z', SHADOW),
        drawRect(-10, 16, 20, 66, SAUCE, 8),
      ),
    ),
  );
}

/** Three wisps, 60 high. */
export function drawGrillSteam(placement: Placement): Markup {
  return placeAt(
    placement,
    [-14, 0, 14].map(x =>
      drawStroke(`M${x} ${-Math.abs(x) / 2}q-9 -13 0 -26t0 -26`, '#FFFFFFB0', 4),
    ),
  );
}
