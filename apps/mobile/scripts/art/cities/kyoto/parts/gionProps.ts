/** The objects at Gion's crossroads. */
import {
  COLORS,
  drawCircle,
  drawGlassWindow,
  drawGlow,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawPlaque,
  drawRect,
  drawStroke,
  drawTiledRoof,
  drawTorii,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawTojiPagoda } from './tojiTemple';

/** A kōban with its red lamp and gold badge, 190 wide and 290 high. */
export function drawPoliceBox(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-80, -240, 160, 240, COLORS.plaster),
    drawRect(-80, -40, 160, 40, COLORS.stone),
    drawRect(68, -240, 12, 240, SHADOW),
    [-68, -32].map(x => drawGlassWindow({ x, y: -136, width: 36, height: 134 }, COLORS.steel)),
    drawRect(16, -126, 48, 66, COLORS.pine, 2),
    [20, 42].map(x => [
      drawRect(x, -120, 18, 26, COLORS.white),
      drawRect(x, -90, 18, 24, COLORS.lamplight),
    ]),
    drawPlaque('交番', {
      x: 0,
      y: -168,
      size: 30,
      color: COLORS.indigo,
      textColor: COLORS.white,
      frameColor: COLORS.white,
    }),
    mirrorHorizontally(
      drawGlow(60, -170, 26, '#FF6A55'),
      drawCircle(60, -170, 11, '#E5382E'),
      drawRect(53, -185, 14, 5, COLORS.steel, 2),
    ),
    repeatTimes(5, index =>
      placeAt(
        { x: 0, y: -209, rotation: index * 72 },
        drawPath('M0 2l-7 -8l7 -8l7 8z', COLORS.gold),
      ),
    ),
    drawTiledRoof({
      left: -96,
      right: 96,
      y: -240,
      height: 44,
      inset: 36,
      roofColor: COLORS.copper,
    }),
  );
}

/** A granite waymark to the Kiyomizu road, 170 high. */
export function drawStoneSignpost(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 76),
    drawPath('M-24 0v-158l24 -12l26 12V0z', '#DAD6CC'),
    drawPath('M16 0v-158L0 -170l26 12V0z', SHADOW),
    drawStroke('M-16 -144h24l-8 -7m8 7l-8 7', COLORS.red, 3),
    drawLettering('清水道', { x: -4, y: -78, size: 32, isVertical: true }),
    drawRect(-33, -14, 68, 14, shadeColor(COLORS.stone), 3),
  );
}

/** Its arm reaches 120 to the left, and it is 320 high. */
export function drawTrafficLight(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M0 -3V-316M0 -298H-30', COLORS.darkWood, 7),
    drawRect(-104, -316, 92, 36, COLORS.concrete, 18),
    ['#2FD0A0', '#E5B23C', '#D8453A'].map((color, index) => [
      drawCircle(index * 28 - 86, -299, 13, COLORS.ink),
      drawCircle(index * 28 - 86, -297, 10.5, color),
    ]),
    drawPlaque('祇園', {
      x: -30,
      y: -260,
      size: 16,
      color: COLORS.white,
      textColor: COLORS.blue,
      frameColor: COLORS.blue,
    }),
    drawRect(-34, -208, 30, 58, COLORS.concrete, 4),
    ['#8C3A36', '#1FA982'].map((color, index) =>
      placeAt(
        { x: -19, y: index * 27 - 193 },
        drawRect(-12, -12, 24, 24, color, 2),
        drawCircle(0, -7, 2.6, COLORS.white),
        drawStroke('M-4 9l4 -7l4 7M0 2v-5M-4 1l4 -4l4 4', COLORS.white, 2),
      ),
    ),
  );
}

/** A dancer's open fan, 90 wide. */
export function drawFoldingFan(placement: Placement): Markup {
  return placeAt(
    placement,
    repeatTimes(11, index =>
      placeAt(
        { x: 0, y: -6, rotation: index * 12 - 60 },
        drawStroke('M0 5V-24', COLORS.darkWood, 1.8),
        drawPath('M-2.4 -20L-5.8 -52H5.8L2.4 -20z', index % 2 ? COLORS.gold : '#F9DC88'),
        drawRect(-5.6, -52, 11.2, 5, COLORS.purple),
      ),
    ),
    drawCircle(0, -39, 9, COLORS.red),
  );
}

/** A wall map of the city's grid, palace and river, 150 wide and 104 high. */
export function drawGridMap(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-75, -104, 150, 104, COLORS.paper),
    drawPath('M-75 -20v-84H75v84q-16 -30 -20 -66q-56 -14 -110 0q-4 36 -20 66z', COLORS.grass),
    repeatBetween(-56, 56, 14, x => drawRect(x, -82, 1.4, 76, COLORS.paleWood)),
    repeatBetween(-84, -4, 13, y => drawRect(-54, y, 108, 1.4, COLORS.paleWood)),
    drawRect(-5, -76, 14, 24, COLORS.pine),
    drawStroke('M8 -101L28 -76L42 -101M28 -76q6 40 -4 73', COLORS.blue, 4),
    drawTorii({ x: 48, y: -30, scale: 0.07 }),
    drawTojiPagoda({ x: -30, y: -6, scale: 0.08 }),
  );
}
