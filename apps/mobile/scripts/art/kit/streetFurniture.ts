/** Lamps, seats, fences and the other fittings of a street. */
import type { Markup } from '../types';
import { COLORS, HIGHLIGHT, SHADOW, shadeColor, tintColor } from './color';
import { drawShrub } from './foliage';
import { drawGroundShadow } from './ground';
import {
  drawArch,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  type Placement,
  type Span,
} from './svg';

/** A cast-iron lamp with three heads, 250 high. */
export function drawStreetLamp({
  color = '#39464D',
  isLit = false,
  ...placement
}: Placement & { color?: string; isLit?: boolean }): Markup {
  const drawHead = (x: number, y: number): Markup =>
    placeAt(
      { x, y },
      isLit && drawGlow(0, -12, 44),
      drawPath('M-6 0l-4 -22h20l-4 22z', isLit ? '#FFEDB5' : COLORS.white),
      drawPath('M-13 -21l11 -10l2 -6l2 6l11 10zM-7 -1h14l-5 7h-4z', color),
    );
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 38),
    drawPath('M-10 0v-8l4 -5v-34l3 -6V-214h6V-53l3 6v34l4 5v8z', color),
    mirrorHorizontally(
      drawStroke('M0 -176q26 12 28 -10M0 -160q14 0 15 -12', color, 3),
      drawHead(28, -190),
    ),
    drawHead(0, -216),
  );
}

export function drawParkBench(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 124),
    mirrorHorizontally(drawStroke('M44 -66V-30l4 29', COLORS.steel, 5)),
    [-68, -56].map(y => drawRect(-56, y, 112, 9, COLORS.wood, 2)),
    drawRect(-60, -38, 120, 9, tintColor(COLORS.wood), 2),
  );
}

/** A pot with a shrub, 64 high. */
export function drawPlanter({
  color = COLORS.stone,
  flowerColor,
  ...placement
}: Placement & { color?: string; flowerColor?: string }): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 54),
    drawShrub({ x: 0, y: -24, scale: 0.8, flowerColor }),
    drawPath('M-25 -26h50l-6 26h-38z', color),
    drawPath('M10 -26h15l-6 26h-11z', SHADOW),
    drawRect(-28, -29, 56, 6, tintColor(color), 2),
  );
}

/** The round red postbox, 108 high. */
export function drawPostbox(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 54),
    drawRect(-22, -10, 44, 10, COLORS.stone),
    drawRect(-18, -98, 36, 88, COLORS.vermilion),
    drawPath('M-22 -94q0 -14 22 -14t22 14z', COLORS.red),
    drawRect(9, -94, 9, 84, SHADOW),
    drawArch(-13, -88, 24, 20, COLORS.red),
    drawRect(-9, -78, 16, 4, COLORS.ink, 2),
    drawRect(-9, -50, 16, 20, COLORS.white, 1),
  );
}

/** 76 wide and 150 high. */
export function drawVendingMachine({
  color = COLORS.blue,
  ...placement
}: Placement & { color?: string }): Markup {
  const drinkColors = [
    COLORS.leaf,
    COLORS.orange,
    COLORS.blue,
    COLORS.red,
    COLORS.gold,
    COLORS.darkWood,
  ];
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 92),
    drawRect(-38, -150, 76, 150, color, 4),
    drawRect(30, -150, 8, 150, SHADOW),
    drawRect(-32, -142, 58, 78, '#F2F8F8', 2),
    [-136, -112, -88].map((y, row) =>
      repeatBetween(-30, 24, 11, (x, index) => [
        drawRect(x - 3.5, y, 7, 14, drinkColors[(index + row * 2) % drinkColors.length], 2),
        drawRect(x - 3, y + 17, 6, 2, COLORS.steel),
      ]),
    ),
    drawRect(-32, -58, 34, 22, HIGHLIGHT, 2),
    drawCircle(16, -48, 5, COLORS.concrete),
    drawRect(-28, -26, 50, 14, COLORS.ink, 2),
  );
}

/** 380 high; its wires reach `wireLength` to the right, where the next pole stands. */
export function drawUtilityPole({
  wireLength,
  ...placement
}: Placement & { wireLength: number }): Markup {
  return placeAt(
    placement,
    [-364, -340, -300].map(y =>
      drawStroke(`M0 ${y}q${wireLength / 2} 50 ${wireLength} 0`, COLORS.steel, 1.2),
    ),
    drawRect(-6, -380, 12, 380, COLORS.stone),
    drawRect(2, -380, 4, 380, SHADOW),
    [-362, -338].map(y => [
      drawRect(-32, y, 64, 4, COLORS.steel),
      [-28, -16, 16, 28].map(x => drawRect(x - 2, y - 7, 4, 7, COLORS.white, 2)),
    ]),
    drawRect(6, -322, 24, 36, COLORS.concrete, 4),
    drawRect(-7, -90, 14, 60, COLORS.gold),
    repeatBetween(-88, -34, 16, y => drawPath(`M-7 ${y}l14 -6v7l-14 6z`, COLORS.ink)),
  );
}

/** An open railing of posts and bars. */
export function drawRailing({
  height = 56,
  color = COLORS.steel,
  ...span
}: Span & { height?: number; color?: string }): Markup {
  const drawPost = (x: number): Markup => [
    drawRect(x - 3.5, -height - 4, 7, height + 4, color),
    drawCircle(x, -height - 6, 5, color),
  ];
  return placeAcross(span, width => [
    repeatBetween(0, width, 13, x => drawRect(x - 1, 12 - height, 2, height - 18, color)),
    [-height, 11 - height, -9].map(y => drawRect(0, y, width, 3.5, color)),
    drawPost(0),
    repeatBetween(0, width, 92, (x, _, size) => drawPost(x + size / 2)),
  ]);
}

/** A closed fence of bamboo canes, or of boards with a darker `color`. */
export function drawFence({
  height = 90,
  color = '#CDB374',
  ...span
}: Span & { height?: number; color?: string }): Markup {
  return placeAcross(span, width => [
    drawRect(0, 4 - height, width, height - 4, shadeColor(color, 0.3)),
    repeatBetween(0, width, 9, (x, index, size) =>
      drawRect(
        x - size / 2 + 0.6,
        -height,
        size - 1.2,
        height,
        tintColor(color, (index % 3) * 0.1),
        3,
      ),
    ),
    [0.25, 0.75].map(fraction => [
      drawRect(0, -height * fraction - 3, width, 6, shadeColor(color, 0.2), 3),
      repeatBetween(0, width, 54, x =>
        drawStroke(`M${x - 3} ${-height * fraction - 4}l6 8m0 -8l-6 8`, COLORS.ink, 1.6),
      ),
    ]),
  ]);
}
