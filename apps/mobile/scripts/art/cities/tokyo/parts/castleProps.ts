/** The stone bridge over Edo Castle's moat, and the objects on the path. */
import {
  clipToShape,
  COLORS,
  drawBalustrade,
  drawEllipse,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawRect,
  drawStreetLamp,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';

/** Two arches, 440 wide, with its base on the waterline. */
export function drawStoneBridge(placement: Placement): Markup {
  const granite = '#D5CCC0';
  const face = drawPath(
    'M-220 0V-104H220V0H190a84 72 0 0 0 -168 0H-22a84 72 0 0 0 -168 0z',
    granite,
  );
  return placeAt(
    placement,
    mirrorHorizontally(
      drawPath('M20 0a86 74 0 0 1 172 0z', '#3F5560'),
      drawPath('M48 0a66 56 0 0 1 132 0z', '#6C9483'),
      drawPath('M48 1l3 -19H177l3 19z', '#A5CBB8'),
      drawStroke('M66 -11h34M118 -5h44', COLORS.paper, 1.6),
    ),
    face,
    clipToShape(
      face,
      repeatBetween(-100, 0, 13, y => drawRect(-220, y, 440, 1, SHADOW)),
      mirrorHorizontally(drawStroke('M22 0a84 72 0 0 1 168 0', tintColor(granite, 0.6), 22)),
    ),
    drawRect(-220, -100, 440, 7, SHADOW),
    drawRect(-224, -107, 448, 8, tintColor(granite, 0.6)),
    drawBalustrade({ left: -220, right: 220, y: -106, height: 20, color: granite }),
    [-208, 0, 208].map(x => [
      drawStreetLamp({ x, y: -130, scale: 0.34, isLit: true }),
      drawRect(x - 10, -134, 20, 134, tintColor(granite, 0.4)),
      drawRect(x + 5, -134, 5, 134, SHADOW),
    ]),
  );
}

/** A spare block from the ramparts, with its wedge holes and a quarry mark. */
export function drawWallStone(placement: Placement): Markup {
  const granite = '#A8A0A4';
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 104),
    drawPath('M-44 0l-2 -46l14 -16h62l16 12l-2 50z', granite),
    drawPath('M-46 -46l14 -16h62l-8 16z', tintColor(granite, 0.4)),
    drawPath('M22 -46l8 -16l16 12l-2 50H24z', shadeColor(granite)),
    repeatBetween(-40, 18, 14, x => drawRect(x - 3, -46, 6, 7, SHADOW, 1)),
    drawStroke('M-21 -20a10 10 0 1 0 0 -0.1M-21 -20h20M-11 -30v20', shadeColor(granite, 0.35), 2),
    drawEllipse(-34, -2, 14, 5, COLORS.leaf),
  );
}

/** A book in a stitched binding, standing upright. */
export function drawStitchedBook(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-21, -48, 40, 48, COLORS.paper, 2),
    drawRect(-18, -51, 40, 51, '#3A5C9C', 2),
    drawRect(-14, -46, 14, 30, COLORS.white),
    drawLettering('日本', { x: -7, y: -31, size: 12, isVertical: true }),
    drawStroke('M15 -50V-1M15 -43h6M15 -31h6M15 -19h6M15 -7h6', COLORS.paper, 1.2),
  );
}
