/** Nakanoshima's objects, roses, books and festival boat. */
import {
  COLORS,
  drawBanner,
  drawBoat,
  drawCircle,
  drawGradient,
  drawGroundShadow,
  drawLeafMass,
  drawLettering,
  drawPaperLantern,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';

/** A green payphone on a stand, 84 wide and 180 high. */
export function drawPublicPhone(placement: Placement): Markup {
  const green = '#62C05C';
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 70),
    drawRect(-6, -70, 12, 70, COLORS.steel),
    drawRect(-42, -180, 84, 116, COLORS.concrete, 8),
    drawLettering('公衆電話', { x: 0, y: -166, size: 17 }),
    drawRect(-31, -152, 64, 80, green, 7),
    drawRect(-6, -144, 33, 60, COLORS.ink, 3),
    drawRect(-2, -140, 25, 10, COLORS.orange),
    repeatTimes(12, index =>
      drawCircle(1.5 + (index % 3) * 9, Math.floor(index / 3) * 10 - 121, 3.2, COLORS.white),
    ),
    drawStroke('M-16 -140q-10 0 -9 20q-1 20 9 20', shadeColor(green, 0.5), 11),
    drawStroke('M-20 -96q-14 46 2 42q8 -2 8 -18', COLORS.steel, 2.5),
  );
}

/** Hangs from its placement: 100 wide and 136 long. */
export function drawFilmPoster(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-50, 0, 100, 136, COLORS.ink, 2),
    mirrorHorizontally(repeatBetween(2, 134, 12, y => drawRect(41, y - 3, 6, 6, COLORS.white, 1))),
    drawGradient({ x: -38, y: 6, width: 76, height: 96 }, [
      COLORS.purple,
      COLORS.vermilion,
      COLORS.gold,
    ]),
    drawCircle(4, 46, 27, COLORS.lamplight),
    drawPath('M-22 46l20 -12l20 12H4l10 12l4 44h-40l5 -44l9 -12z', COLORS.ink),
    drawStroke('M-30 86L28 66', COLORS.ink, 3),
    drawLettering('上映中', { x: 0, y: 118, size: 22, color: COLORS.white }),
  );
}

/** July with a Saturday ringed. Hangs from its placement: 90 wide and 116 long. */
export function drawWallCalendar(placement: Placement): Markup {
  const columnColors = [COLORS.red, ...Array<string>(5).fill(COLORS.ink), COLORS.blue];
  return placeAt(
    placement,
    drawStroke('M-20 12L0 0l20 12', COLORS.ink, 1.6),
    drawRect(-45, 12, 90, 104, COLORS.white, 2),
    drawRect(-45, 12, 90, 28, COLORS.red, 2),
    drawLettering('七月', { x: 0, y: 26, size: 21, color: COLORS.white }),
    [...'日月火水木金土'].map((day, column) =>
      drawLettering(day, { x: column * 12 - 36, y: 49, size: 10.5, color: columnColors[column] }),
    ),
    repeatTimes(31, index =>
      drawRect(
        (index % 7) * 12 - 39,
        59 + Math.floor(index / 7) * 11,
        6,
        6,
        tintColor(columnColors[index % 7], 0.3),
        1,
      ),
    ),
    drawStroke('M29 95a7 7 0 1 1 0 1', COLORS.red, 2),
  );
}

/** 190 wide and 240 high. */
export function drawRoseArch({ color, ...placement }: Placement & { color: string }): Markup {
  const points = [
    [74, 0],
    [76, -32],
    [74, -64],
    [76, -96],
    [72, -128],
    [62, -158],
    [42, -184],
    [15, -198],
  ];
  return placeAt(
    placement,
    drawStroke('M-74 0v-136a74 74 0 0 1 148 0V0', COLORS.white, 4),
    mirrorHorizontally(
      points.map(([x, y]) => drawLeafMass([{ x, y: y - 16, radius: 22 }], 'summer')),
      points.map(([x, y], index) =>
        [-1, 1].map(side => [
          drawCircle(x + side * 10, y - 16 + side * (index % 2 ? 8 : -7), 6.5, color),
          drawCircle(x + side * 10, y - 16 + side * (index % 2 ? 8 : -7), 3, shadeColor(color)),
        ]),
      ),
    ),
  );
}

/** Four spines, as `Goods`. */
export function drawBookSpines(): Markup {
  return [COLORS.indigo, COLORS.red, COLORS.pine, COLORS.wood].map((color, index) => [
    drawRect(index * 8 - 16, (index % 3) * 3 - 29, 7.4, 29 - (index % 3) * 3, color),
    drawRect(index * 8 - 14.5, -19, 4.4, 7, COLORS.paper),
  ]);
}

/** A Tenjin Festival boat with a drum, lanterns and a banner, 250 long. */
export function drawFestivalBoat(placement: Placement): Markup {
  return placeAt(
    placement,
    drawBanner({ x: -98, y: -10, scale: 0.72, color: COLORS.purple, text: '天神祭' }),
    drawStroke('M-58 -10v-96H82v96M-58 -78H82', COLORS.darkWood, 3),
    [-106, -78].map(y =>
      repeatBetween(-56, 80, 22, x =>
        drawPaperLantern({
          x,
          y,
          scale: 0.42,
          isLit: true,
          color: y < -90 ? COLORS.vermilion : COLORS.paper,
        }),
      ),
    ),
    drawCircle(12, -32, 19, COLORS.red),
    drawCircle(12, -32, 14, COLORS.paper),
    drawBoat({ x: 0, y: 0, color: COLORS.red }),
  );
}
