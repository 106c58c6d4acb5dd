/** Azuma Bridge: three red steel arches that recede from the near bank to the far one. */
import {
  COLORS,
  drawCircle,
  drawGroundShadow,
  drawPath,
  drawPlaque,
  drawRailing,
  drawRect,
  drawShoji,
  drawStoneWall,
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

const RED = '#D8402F';
const ARCH_LENGTH = 420;
const BRIDGE_LENGTH = ARCH_LENGTH * 3;
const DECK_HEIGHT = 128;
const NEAR_END = { x: 170, y: 574 };
const VANISHING_POINT = { x: 1330, y: 372 };

/** The point `distance` along the bridge and `height` above the water, with its perspective scale. */
function projectPoint(distance: number, height: number): { x: number; y: number; scale: number } {
  const scale = 1 / (1 + (1.5 * distance) / BRIDGE_LENGTH);
  return {
    x: VANISHING_POINT.x + (NEAR_END.x - VANISHING_POINT.x) * scale,
    y: VANISHING_POINT.y + (NEAR_END.y - height - VANISHING_POINT.y) * scale,
    scale,
  };
}

function drawProjectedShape(points: number[][], color: string): Markup {
  const projected = points.map(([distance, height]) => projectPoint(distance, height));
  return drawPath(`M${projected.map(({ x, y }) => `${x} ${y}`).join('L')}z`, color);
}

function drawBeam(
  start: number,
  length: number,
  bottom: number,
  height: number,
  color: string,
): Markup {
  return drawProjectedShape(
    [
      [start, bottom],
      [start + length, bottom],
      [start + length, bottom + height],
      [start, bottom + height],
    ],
    color,
  );
}

function drawSteelArch(start: number): Markup {
  const curve = Array.from({ length: 25 }, (_, index) => [
    start + (index / 24) * ARCH_LENGTH,
    26 + (84 * index * (24 - index)) / 144,
  ]);
  return [
    curve.map(([distance, height]) =>
      drawBeam(distance - 2, 4, height, DECK_HEIGHT - height, shadeColor(RED, 0.25)),
    ),
    drawProjectedShape(
      [...curve, ...curve.toReversed().map(([distance, height]) => [distance, height + 15])],
      RED,
    ),
    drawBeam(start + ARCH_LENGTH - 18, 36, -4, DECK_HEIGHT, COLORS.concrete),
    drawBeam(start + ARCH_LENGTH + 6, 12, -4, DECK_HEIGHT, SHADOW),
    drawBeam(start + ARCH_LENGTH - 28, 56, -6, 30, COLORS.stone),
  ];
}

function drawBridgeLamp(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-3, -112, 6, 112, RED),
    drawRect(-20, -92, 40, 4, RED),
    mirrorHorizontally(
      drawRect(11, -112, 14, 20, '#FFF2C8', 2),
      drawPath('M7 -111l11 -9l11 9z', RED),
    ),
  );
}

export function drawAzumaBridge(): Markup {
  return [
    drawBeam(0, BRIDGE_LENGTH, -16, 18, '#1F4A7A24'),
    repeatTimes(3, index => drawSteelArch((2 - index) * ARCH_LENGTH)),
    repeatBetween(0, BRIDGE_LENGTH, 12, distance => drawBeam(distance, 2.5, DECK_HEIGHT, 36, RED)),
    drawBeam(0, BRIDGE_LENGTH, DECK_HEIGHT - 6, 15, RED),
    drawBeam(0, BRIDGE_LENGTH, DECK_HEIGHT + 6, 3, tintColor(RED, 0.4)),
    drawBeam(0, BRIDGE_LENGTH, DECK_HEIGHT + 34, 5, RED),
    repeatBetween(0, BRIDGE_LENGTH, 210, distance =>
      drawBridgeLamp(projectPoint(distance, DECK_HEIGHT)),
    ),
    drawStoneWall({
      left: -20,
      right: NEAR_END.x + 16,
      y: 584,
      height: 140,
      slope: 0.06,
      color: '#C4B8A6',
    }),
    drawRect(0, 436, NEAR_END.x + 12, 11, COLORS.concrete),
    drawRailing({ left: -10, right: NEAR_END.x, y: 437, height: 32, color: RED }),
    drawBridgeLamp({ x: 80, y: 437, scale: 1.1 }),
  ];
}

/** The stone post that carries the bridge's name. */
export function drawBridgePost(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 76),
    drawRect(-30, -16, 60, 16, COLORS.stone, 2),
    drawRect(-23, -128, 46, 112, RED),
    drawRect(15, -128, 8, 112, SHADOW),
    drawPlaque('吾妻橋', { x: -1, y: -72, size: 22, isVertical: true, frameColor: COLORS.gold }),
    drawRect(-28, -135, 56, 9, shadeColor(RED), 2),
    drawShoji({ x: -16, y: -163, width: 32, height: 28 }, RED, '#FFF2C8'),
    drawPath('M-26 -162L0 -180L26 -162z', shadeColor(RED)),
    drawCircle(0, -182, 4, COLORS.gold),
  );
}
