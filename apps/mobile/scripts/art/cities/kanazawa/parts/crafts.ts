/** The crafts on show in Higashi Chaya. */
import {
  clipToShape,
  COLORS,
  drawCircle,
  drawCrest,
  drawEllipse,
  drawPath,
  drawRect,
  drawStroke,
  placeAt,
  type Markup,
  type Placement,
} from '../../../kit';

function drawSparkle(x: number, y: number): Markup {
  return drawPath(`M${x} ${y - 9}q1 8 9 9q-8 1 -9 9q-1 -8 -9 -9q8 -1 9 -9z`, '#FFFBE0');
}

/** A rippling sheet held by bamboo tweezers, 100 wide. */
export function drawGoldLeaf(placement: Placement): Markup {
  const sheet = drawPath(
    'M-34 -76q18 -8 34 -2t32 -4q-6 20 2 36t-2 32q-18 8 -34 2t-34 4q8 -18 1 -34t1 -34z',
    '#F7C53C',
  );
  return placeAt(
    placement,
    sheet,
    clipToShape(
      sheet,
      drawStroke('M-40 -20L24 -88', '#FFEC9C', 20),
      drawStroke('M0 -4L44 -52', '#DFA226', 14),
      drawStroke('M-20 -60l14 12l-4 16M8 -58l8 16', '#D2961E', 1),
    ),
    drawStroke('M24 -22L54 -2L20 -15', '#E2D2A0', 3.4),
    drawSparkle(-38, -78),
    drawSparkle(40, -62),
  );
}

/** An open box of six tea sweets, 92 wide. */
export function drawSweetBox(placement: Placement): Markup {
  const colors = [COLORS.pink, '#A9D07A', COLORS.white, '#FFD470', '#F07C84', '#C4A4E0'];
  return placeAt(
    placement,
    drawRect(-46, -62, 92, 62, COLORS.vermilion, 4),
    drawRect(-42, -58, 84, 52, COLORS.ink, 2),
    colors.map((color, index) =>
      placeAt(
        { x: (index % 3) * 27 - 27, y: Math.floor(index / 3) * 25 - 44 },
        index % 2
          ? [
              drawEllipse(0, 1, 12, 10, color),
              drawPath('M-2 -4q4 -10 13 -5q-5 8 -13 5z', COLORS.pine),
            ]
          : [
              drawCircle(0, 0, 8, color),
              drawCrest(0, 0, 13, color),
              drawCircle(0, 0, 3, COLORS.gold),
            ],
      ),
    ),
  );
}

/** A gilded vase with one camellia, 120 high. */
export function drawGildedVase(placement: Placement): Markup {
  const body = drawPath(
    'M-14 -78h28q-10 14 -4 24Q42 -34 15 0h-30Q-42 -34 -10 -54q6 -10 -4 -24z',
    '#F5C545',
  );
  return placeAt(
    placement,
    drawStroke('M0 -76Q0 -94 10 -106', COLORS.leaf, 3),
    drawPath('M1 -88q-8 -18 -24 -12q6 16 24 12z', COLORS.leaf),
    drawCircle(11, -108, 9, COLORS.white),
    drawCrest(11, -108, 14, COLORS.white),
    drawCircle(11, -108, 4, COLORS.gold),
    body,
    clipToShape(
      body,
      drawEllipse(28, -30, 16, 50, '#D2961E'),
      drawStroke('M-14 -42q-8 10 -3 24', '#FFF2B4', 4),
      drawCrest(1, -27, 11, COLORS.red),
    ),
  );
}
