/** The objects at Fushimi Inari. */
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawRect,
  drawStoneWall,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';
import { SHRINE_RED } from './shrine';

const FOX_STONE = '#D5D4CC';

/** A seated fox in a red bib with the granary key in its mouth, 100 wide and 134 high. */
export function drawStoneFox(placement: Placement): Markup {
  const shade = shadeColor(FOX_STONE);
  return placeAt(
    placement,
    drawPath('M-20 -4q-36 -10 -32 -52q2 -26 16 -46q0 18 9 34q8 22 -1 38z', shade),
    drawPath('M-30 0q-8 -36 14 -54q10 -12 12 -40h24q10 30 4 52v34q10 0 10 8z', FOX_STONE),
    drawPath('M8 0v-38q-8 14 -8 38z', shadeColor(FOX_STONE, 0.4)),
    drawStroke('M-18 -36q20 2 14 30', shade, 2.4),
    drawPath('M8 -110l8 -25l8 27z', shade),
    drawPath('M-6 -90q-3 -12 0 -20l2 -26l16 22q12 2 17 11l19 7q-2 8 -22 11z', FOX_STONE),
    drawPath('M-2 -112l1 -15l8 13z', COLORS.red),
    drawStroke('M15 -105l9 4', COLORS.ink, 2),
    drawCircle(47, -96, 2.4, COLORS.ink),
    drawStroke('M20 -90h22v9h-6v-4', COLORS.gold, 3),
    drawPath('M-8 -86q16 6 32 0q10 20 0 36q-26 -8 -32 -36z', COLORS.red),
  );
}

/** 104 wide and 128 high. */
export function drawFoxPedestal(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 124),
    drawRect(-36, -118, 72, 80, COLORS.stone),
    drawRect(24, -118, 12, 80, SHADOW),
    drawRect(-48, -128, 96, 13, COLORS.concrete, 2),
    drawStoneWall({ left: -52, right: 52, y: 0, height: 44, stoneSize: 20 }),
    drawLettering('奉納', { x: -4, y: -80, size: 24, isVertical: true, color: COLORS.steel }),
  );
}

/** A bell and its red and white rope, which hang 170 from the placement. */
export function drawShrineBell(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-3, 0, 6, 12, COLORS.ochre),
    repeatTimes(11, index =>
      placeAt(
        { x: 0, y: 60 + index * 8, rotation: -25 },
        drawEllipse(0, 0, 8, 5.5, index % 2 ? COLORS.white : COLORS.red),
      ),
    ),
    drawPath('M-7 146h14l6 26h-26z', COLORS.red),
    drawRect(-9, 140, 18, 12, COLORS.paleWood, 2),
    drawCircle(0, 33, 26, shadeColor(COLORS.gold)),
    drawCircle(-3, 31, 23, COLORS.gold),
    drawRect(-28, 28, 56, 5, tintColor(COLORS.gold, 0.5), 2),
    drawStroke('M-12 46h24', COLORS.interior, 3),
    mirrorHorizontally(drawCircle(13, 45, 4, COLORS.interior)),
  );
}

/** A flight that narrows as it climbs, 170 wide and 168 high. */
export function drawStoneStairway(placement: Placement): Markup {
  return placeAt(
    placement,
    repeatTimes(12, step => {
      const halfWidth = 78 - step * 3.4;
      return [
        drawRect(-halfWidth, -14 - step * 14, halfWidth * 2, 14.5, shadeColor(COLORS.stone, 0.14)),
        drawRect(-halfWidth, -14 - step * 14, halfWidth * 2, 5, '#E6E1D6'),
      ];
    }),
    mirrorHorizontally(drawPath('M74 0L36 -168h8L88 0z', COLORS.stone)),
  );
}

/** Fumi's unsent card, centred on its placement: 40 wide and 56 high. */
export function drawOldPostcard(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-18, -26, 40, 56, SHADOW, 2),
    drawRect(-20, -28, 40, 56, COLORS.paper, 2),
    drawRect(-16, -24, 10, 13, COLORS.teal),
    repeatTimes(4, index => drawRect(index * 5 - 2, -23, 3.6, 5, '#E19A88')),
    drawLettering('母', { x: 1, y: 6, size: 20 }),
  );
}

/** A votive tablet or a cracker in the shape of a fox's face, 28 wide. */
export function drawFoxFace(color: string): Markup {
  return [
    drawPath('M0 0L-14 -16l2 -18l8 9h8l8 -9l2 18z', color),
    mirrorHorizontally(
      drawStroke('M3 -13l6 -4', COLORS.ink, 1.5),
      drawStroke('M10 -28v5', COLORS.red, 2),
    ),
  ];
}

/** 130 wide and 190 high. */
export function drawVotiveRack(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-58, -166, 116, 124, COLORS.darkWood),
    mirrorHorizontally(drawRect(54, -170, 8, 170, SHRINE_RED)),
    [-122, -85, -48].map(y =>
      repeatBetween(-52, 52, 34, x => placeAt({ x, y }, drawFoxFace(COLORS.white))),
    ),
    drawTiledRoof({ left: -74, right: 74, y: -168, height: 18, roofColor: COLORS.copper }),
  );
}
