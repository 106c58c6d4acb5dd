/** What the shops of Kamaboko Street sell and display. */
import {
  COLORS,
  drawArch,
  drawCircle,
  drawGlassWindow,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawRect,
  drawStroke,
  HIGHLIGHT,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Goods,
  type Markup,
  type Placement,
} from '../../../kit';

const FISH_CAKE_PINK = '#F0809C';

export const FISH_CAKE_GOODS: Goods = [COLORS.wood, FISH_CAKE_PINK, COLORS.white].map(
  color => (): Markup => [
    drawArch(-11, -21, 22, 18, color),
    drawArch(-8, -18, 16, 15, COLORS.white),
    drawRect(-12, -4, 24, 4, COLORS.darkWood),
  ],
);

/** A pink loaf on its board with one slice cut, 96 wide. */
export function drawFishCake(placement: Placement): Markup {
  const drawCutFace = (x: number): Markup => [
    drawArch(x, -46, 40, 38, FISH_CAKE_PINK),
    drawArch(x + 5, -40, 30, 32, '#FFFDF8'),
  ];
  return placeAt(
    placement,
    drawRect(-48, -9, 96, 9, '#E9C590', 1),
    drawPath('M-8 -46H24q20 2 20 22V-8H-8z', shadeColor(FISH_CAKE_PINK, 0.08)),
    drawStroke('M8 -40H26', HIGHLIGHT, 4),
    drawCutFace(-28),
    drawCutFace(-45),
  );
}

/** A table under a cloth, 110 wide and 56 high, with a plain screen behind what it holds. */
export function drawDisplayTable({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 124),
    drawRect(-54, -124, 108, 80, COLORS.paleWood, 3),
    drawRect(-50, -120, 100, 76, shadeColor(color, 0.25)),
    mirrorHorizontally(drawRect(42, -30, 8, 30, COLORS.darkWood)),
    drawRect(-57, -56, 114, 36, color, 2),
    drawRect(-57, -56, 114, 6, HIGHLIGHT, 2),
  );
}

/** A lidded box of Hakone marquetry, 80 wide. */
export function drawMarquetryBox(placement: Placement): Markup {
  const colors = [COLORS.darkWood, COLORS.brick, COLORS.wood];
  return placeAt(
    placement,
    drawRect(-40, -42, 60, 42, '#F2D9A6'),
    repeatTimes(12, index =>
      drawPath(
        `M${-40 + (index % 4) * 15} ${-7 - Math.floor(index / 4) * 14}l7.5 -7l7.5 7l-7.5 7z`,
        colors[index % colors.length],
      ),
    ),
    drawPath('M20 0V-42l20 -14v42z', COLORS.wood),
    drawPath('M-40 -42l20 -14h60l-20 14z', '#FBE9C2'),
    drawPath('M-22 -45l11 -8h33l-11 8z', COLORS.paleWood),
    drawStroke('M-40 -33H20l20 -14', COLORS.interior, 1.6),
  );
}

/** A panelled door with a brass knob, 74 wide and 154 high. */
export function drawShopDoor(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-37, -154, 74, 154, COLORS.brick),
    drawGlassWindow({ x: -22, y: -138, width: 44, height: 54 }, COLORS.plaster),
    drawStroke('M0 -138v54M-22 -111h44', COLORS.plaster, 2),
    [-25, 3].map(x => drawRect(x, -58, 22, 44, SHADOW, 2)),
    drawCircle(27, -70, 5.5, COLORS.gold),
  );
}

/** A spiral-bound exercise book, 48 wide and 58 high. */
export function drawNotebook(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-20, -56, 45, 56, COLORS.white, 2),
    drawRect(-23, -58, 45, 57, '#DDB878', 2),
    drawRect(-15, -48, 34, 17, COLORS.white, 2),
    drawLettering('ノート', { x: 2, y: -39.5, size: 10.5, weight: 0.05 }),
    drawStroke('M-10 -20h24M-10 -13h24', COLORS.wood, 1.2),
    repeatBetween(-56, -3, 7, y => drawStroke(`M-26 ${y}h7`, COLORS.concrete, 2)),
  );
}

/** A jar of pickled plums, as `Goods`. */
export function drawPlumJar(): Markup {
  return [
    drawRect(-11, -24, 22, 24, '#F7E6DC', 6),
    [
      [-5, -6],
      [5, -6],
      [0, -14],
    ].map(([x, y]) => drawCircle(x, y, 5, '#BE3A4C')),
    drawRect(-9, -28, 18, 5, COLORS.darkWood, 2),
  ];
}
