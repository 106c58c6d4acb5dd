/** The moon, the heron and the night class's things in the castle grounds. */
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  placeAt,
  repeatTimes,
  type Markup,
  type Placement,
} from '../../../kit';

/** 92 across and centred on its placement. */
export function drawFullMoon(placement: Placement): Markup {
  return placeAt(
    placement,
    drawCircle(0, 0, 46, '#FFF3C4'),
    [
      [-14, -16, 13],
      [8, -22, 8],
      [-22, 8, 8],
      [18, 4, 11],
      [2, 26, 5],
    ].map(([x, y, radius]) => drawCircle(x, y, radius, '#F3E0A4')),
  );
}

/** A great egret standing, 90 wide and 124 high. */
export function drawWhiteHeron(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-6 -44L-8 -22L-5 0h9M2 -44L10 -28L-4 -20', COLORS.ink, 2.4),
    drawPath('M-44 -34Q-26 -78 6 -74Q24 -66 14 -50Q0 -36 -44 -34z', '#FFFFFF'),
    drawPath('M-42 -35Q-10 -42 4 -62Q8 -40 -42 -35z', '#CFD8EC'),
    drawStroke('M10 -64Q28 -78 12 -94Q2 -112 16 -116', '#FFFFFF', 8),
    drawPath('M24 -120L48 -113L24 -112z', COLORS.gold),
    drawEllipse(18, -116, 10, 6, '#FFFFFF'),
    drawStroke('M12 -120Q0 -122 -8 -112', '#FFFFFF', 1.6),
    drawCircle(21, -117, 1.5, COLORS.ink),
  );
}

/** A pyramid of moon-viewing dumplings on a wooden stand, 66 high. */
export function drawMoonDumplings(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-16, -24, 32, 24, COLORS.paleWood),
    drawCircle(0, -11, 5, COLORS.darkWood),
    repeatTimes(3, row =>
      repeatTimes(3 - row, index =>
        drawCircle(index * 14 + row * 7 - 14, -36 - row * 12, 7.4, COLORS.white),
      ),
    ),
    drawRect(-26, -31, 52, 8, COLORS.ochre, 2),
  );
}

/** Andon: a lit paper floor lamp, 62 high. */
export function drawFloorLamp(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, 0, 54, 9, '#FFD98A30'),
    drawGlow(0, -36, 66),
    drawRect(-14, -58, 28, 46, '#FFEDB8'),
    drawStroke('M-14 0V-60H14V0M-14 -12H14', COLORS.darkWood, 3),
  );
}
