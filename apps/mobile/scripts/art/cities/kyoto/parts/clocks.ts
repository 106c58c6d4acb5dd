/** Clocks that show a whole hour. */
import {
  COLORS,
  drawCircle,
  drawPath,
  drawRect,
  drawStroke,
  placeAt,
  repeatTimes,
  type Markup,
  type Placement,
} from '../../../kit';

/** 64 across, centred on its placement. */
export function drawClockFace(placement: Placement, hour: number, rimColor: string): Markup {
  return placeAt(
    placement,
    drawCircle(0, 0, 32, rimColor),
    drawCircle(0, 0, 26, COLORS.white),
    repeatTimes(12, index =>
      placeAt({ x: 0, y: 0, rotation: index * 30 }, drawRect(-1, -24, 2, 4, COLORS.steel)),
    ),
    drawStroke('M0 0v-19', COLORS.ink, 2.4),
    placeAt({ x: 0, y: 0, rotation: hour * 30 }, drawStroke('M0 0v-13', COLORS.ink, 3.6)),
  );
}

/** Hangs from its placement: 44 wide and 96 long. */
export function drawPendulumClock(placement: Placement, hour: number): Markup {
  return placeAt(
    placement,
    drawPath('M-16 30h32v54l-16 12l-16 -12z', COLORS.wood),
    drawRect(-10, 48, 20, 34, COLORS.interior, 3),
    drawStroke('M0 48l3 24', COLORS.gold, 1.6),
    drawCircle(3, 73, 5, COLORS.gold),
    drawClockFace({ x: 0, y: 22, scale: 0.7 }, hour, COLORS.darkWood),
  );
}
