/** The objects on the station plaza, and the brick viaduct beside it. */
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawRect,
  drawStroke,
  HIGHLIGHT,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  scatterItems,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

export const VIADUCT_HEIGHT = 232;

export function drawStationClock(placement: Placement): Markup {
  return placeAt(
    placement,
    drawCircle(0, 0, 33, '#6E493C'),
    drawCircle(0, 0, 30, COLORS.gold),
    drawCircle(0, 0, 27, COLORS.white),
    repeatTimes(12, hour =>
      placeAt(
        { x: 0, y: 0, rotation: hour * 30 },
        drawRect(-1, -25, 2, hour % 3 ? 3.5 : 6.5, COLORS.ink),
      ),
    ),
    drawStroke('M-13 -1L0 0L17 -11', COLORS.ink, 2.8),
    drawCircle(0, 0, 3, COLORS.red),
  );
}

export function drawStationSign(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 110),
    mirrorHorizontally(
      drawRect(38, -70, 6, 70, COLORS.steel),
      drawRect(34, -6, 14, 6, COLORS.steel, 2),
    ),
    drawRect(-54, -122, 108, 62, COLORS.steel, 5),
    drawRect(-50, -118, 100, 54, COLORS.white, 2),
    drawRect(-50, -76, 100, 8, '#3E9B5B'),
    drawLettering('東京駅', { x: 0, y: -97, size: 30 }),
  );
}

export function drawTravelBag({ color, ...placement }: Placement & { color: string }): Markup {
  const strapColor = shadeColor(color, 0.45);
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 68),
    drawStroke('M-11 -42q0 -14 11 -14t11 14', strapColor, 4),
    drawPath('M-24 -44h48q7 0 8 10l1 26q0 8 -8 8h-50q-8 0 -8 -8l1 -26q1 -10 8 -10z', color),
    drawRect(-31, -44, 62, 15, HIGHLIGHT, 7),
    mirrorHorizontally(
      drawRect(14, -44, 6, 44, strapColor),
      drawRect(12.5, -30, 9, 7, COLORS.gold, 1),
    ),
    drawPath('M0 -38l9 3l-4 14l-9 -3z', COLORS.paper),
  );
}

export function drawBalloon({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawStroke('M0 16q-5 14 0 24t-1 22', COLORS.white, 1.2),
    drawEllipse(0, 0, 14, 17, color),
    drawPath('M0 14l4 7h-8z', color),
    drawEllipse(-5, -6, 3.4, 5.5, '#FFFFFF80'),
  );
}

/** `drawInfill` fills each arch, about the arch's bottom centre. */
export function drawViaduct(span: Span, drawInfill: (index: number) => Markup): Markup {
  const brick = '#A85A48';
  return placeAcross(span, width => [
    repeatBetween(0, width, 250, x =>
      drawStroke(`M${x} ${-VIADUCT_HEIGHT}v-122m-22 12h44`, '#77879A', 3.5),
    ),
    drawRect(0, -VIADUCT_HEIGHT - 97, width, 1.4, '#77879A'),
    drawRect(0, -VIADUCT_HEIGHT, width, VIADUCT_HEIGHT, brick),
    scatterItems({ x: 0, y: -210, width: width - 14, height: 200 }, 200, (x, y, random) =>
      drawRect(
        x,
        Math.round(y / 7) * 7,
        14,
        5,
        random() < 0.5 ? tintColor(brick, 0.12) : shadeColor(brick, 0.1),
      ),
    ),
    drawRect(0, -VIADUCT_HEIGHT, width, 20, SHADOW),
    drawRect(0, -VIADUCT_HEIGHT, width, 13, COLORS.concrete),
    repeatBetween(0, width, 240, (x, index) =>
      placeAt(
        { x, y: 0 },
        drawPath('M-108 0V-130a108 76 0 0 1 216 0V0z', '#E3D3BE'),
        drawPath('M-98 0V-130a98 66 0 0 1 196 0V0z', COLORS.interior),
        drawPath('M-9 -211h18l-3 19h-12z', COLORS.white),
        drawInfill(index),
      ),
    ),
  ]);
}
