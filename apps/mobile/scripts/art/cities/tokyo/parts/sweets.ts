/** The sweets of blossom season, drawn above the origin as goods for a shelf. */
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  placeAt,
  type Markup,
} from '../../../kit';

/** Two skewers of three-coloured dumplings. */
export function drawDango(): Markup {
  return [-6, 6].map(x =>
    placeAt(
      { x, y: 0, rotation: x },
      drawRect(-0.8, -12, 1.6, 12, COLORS.wood),
      ['#7FB15E', COLORS.white, '#F08AA6'].map((color, index) =>
        drawCircle(0, -10 - index * 8, 4.8, color),
      ),
    ),
  );
}

export function drawSakuraMochi(): Markup {
  return [
    drawEllipse(0, -10, 11, 7.5, '#F59AB2'),
    drawPath('M-5 -3q-3 -12 8 -15q8 8 2 15z', '#6E8E45'),
    drawRect(-13, -3.5, 26, 3.5, COLORS.white, 2),
  ];
}
