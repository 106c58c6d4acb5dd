/** A desk, books and stationery. */
import {
  COLORS,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawRect,
  drawStroke,
  HIGHLIGHT,
  placeAt,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';

/** 96 wide and 58 high. */
export function drawSchoolDesk(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 104),
    drawStroke('M-40 0V-52H40V0M-40 -14H40', '#7F8B94', 4),
    drawRect(-36, -52, 72, 14, COLORS.steel, 2),
    drawRect(-48, -58, 96, 7, COLORS.paleWood, 3),
  );
}

/** An upright book 66 high, whose pages show `thickness` units deep. */
export function drawTitledBook(
  options: Placement & { title: string; color: string; thickness: number },
): Markup {
  const { title, color, thickness } = options;
  return placeAt(
    options,
    drawPath(`M-28 -62l${thickness} -7h50V-6L22 0z`, shadeColor(color)),
    drawPath(`M-24 -62l${thickness - 2} -5h45V-8L20 -2z`, COLORS.white),
    drawRect(-28, -62, 48, 62, color, 2),
    drawRect(-28, -62, 6, 62, SHADOW),
    drawRect(-13, -55, 25, 47, COLORS.paper, 2),
    drawLettering(title, { x: 0, y: -32, size: 20, isVertical: true, weight: 0.04 }),
  );
}

/** An eraser in a paper sleeve, with crumbs: 66 wide. */
export function drawEraser(placement: Placement): Markup {
  return placeAt(
    placement,
    placeAt(
      { x: 0, y: -7, rotation: -14 },
      drawRect(-32, -29, 60, 29, '#D5D9E2', 8),
      drawRect(-32, -29, 60, 23, '#FFFFFF', 8),
      drawRect(-12, -30, 44, 31, COLORS.teal, 2),
      drawLettering('けしゴム', { x: 10, y: -15, size: 10, color: COLORS.white, weight: 0.05 }),
    ),
    drawStroke('M-38 -2l4 -1M-14 -1h5M2 -2l4 1', COLORS.steel, 2),
  );
}

/** A worksheet, 46 wide and 58 high. */
export function drawHomeworkSheet(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-23 -58H23V-10L13 0H-23z', '#FFFFFF'),
    drawPath('M23 -10H13V0z', COLORS.concrete),
    drawLettering('宿題', { x: 0, y: -45, size: 16, weight: 0.04 }),
    drawStroke('M-16 -29H16M-16 -20H16M-16 -11H6', COLORS.glass, 2),
  );
}

/** A cup of coloured pencils, for a shelf. */
export function drawPencilCup(): Markup {
  return [
    [COLORS.red, COLORS.pine, COLORS.blue].map((color, index) =>
      drawPencil({ x: index * 5 - 5, y: -2, scale: 0.2, rotation: index * 12 - 12, color }),
    ),
    drawRect(-9, -13, 18, 13, COLORS.white, 2),
  ];
}

/** 22 wide and 150 high, with its point up. */
export function drawPencil({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawPath('M-11 -120L0 -150L11 -120z', COLORS.ochre),
    drawPath('M-4 -139L0 -150L4 -139z', COLORS.ink),
    drawRect(-11, -120, 22, 120, color),
    drawRect(4, -120, 7, 120, SHADOW),
    drawRect(-11, -120, 6, 120, HIGHLIGHT),
  );
}
