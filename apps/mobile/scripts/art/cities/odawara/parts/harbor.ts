/** Hayakawa harbour: the lantern lighthouse, fishing boats and the market shed. */
import {
  clipToShape,
  COLORS,
  drawArch,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawLettering,
  drawPath,
  drawPlaque,
  drawRailing,
  drawRect,
  drawStroke,
  drawWater,
  HIGHLIGHT,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

const FLAG_TEXTS = ['大漁', '早川', '満船'];

/** The lighthouse in the shape of an Odawara lantern, 130 wide and 340 high. */
export function drawLanternLighthouse(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGlow(0, -312, 60, '#D6FFD8'),
    drawRect(-9, -322, 18, 26, '#9BE0B0', 6),
    drawPath('M-14 -320L0 -334L14 -320zM-14 -300h28l6 28h-40z', COLORS.white),
    drawRailing({ left: -50, right: 50, y: -272, height: 20, color: COLORS.white }),
    drawRect(-44, -44, 88, 44, COLORS.concrete),
    drawRect(22, -44, 22, 44, SHADOW),
    drawArch(-11, -32, 22, 32, COLORS.steel),
    repeatBetween(-252, -62, 12, y => [
      drawRect(-54, y - 6.5, 108, 13, '#DDD0D6', 6),
      drawRect(-54, y - 6.5, 86, 11.6, '#FFF8EC', 6),
    ]),
    [-274, -64].map(y => [
      drawRect(-60, y, 120, 24, '#43394A', 3),
      drawRect(-52, y, 14, 24, HIGHLIGHT),
    ]),
    drawLettering('小田原港', { x: -3, y: -157, size: 43, isVertical: true, weight: 0.05 }),
  );
}

export function drawBreakwater(span: Span): Markup {
  return placeAcross(span, width => [
    drawRect(0, -34, width, 34, '#B5AAB0'),
    drawRect(0, -38, width + 4, 8, '#F0DDCE'),
    repeatBetween(0, width + 20, 30, (x, index) =>
      placeAt(
        { x, y: -4 - (index % 2) * 6, rotation: index * 47 },
        drawStroke('M0 0v-14M0 0l12 8M0 0l-12 8', index % 2 ? '#8E8A9C' : '#CFC2C0', 10),
      ),
    ),
  ]);
}

/** Tairyō-bata: the flag of a big catch, hoisted at its top left corner. */
function drawCatchFlag({
  color,
  text,
  ...placement
}: Placement & { color: string; text: string }): Markup {
  const cloth = drawPath('M0 0q22 -6 44 0t44 0v56q-22 6 -44 0t-44 0z', color);
  return placeAt(
    placement,
    cloth,
    clipToShape(
      cloth,
      drawCircle(78, 6, 17, COLORS.gold),
      repeatBetween(0, 88, 18, x => [
        drawCircle(x, 57, 13, COLORS.white),
        drawCircle(x + 1, 60, 11, COLORS.indigo),
      ]),
    ),
    drawLettering(text, { x: 36, y: 23, size: 28, color: COLORS.white, weight: 0.07 }),
  );
}

/** 320 long and 350 high, dressed with catch flags in `flagColors`. */
export function drawFishingBoat({
  flagColors,
  ...placement
}: Placement & { flagColors: readonly string[] }): Markup {
  return placeAt(
    placement,
    drawEllipse(0, 2, 156, 8, SHADOW),
    drawStroke('M-140 -44L10 -340L160 -76', '#5A5670', 1.2),
    drawRect(7, -350, 5, 310, COLORS.white),
    flagColors.map((color, index) =>
      drawCatchFlag({ x: 12, y: -338 + index * 68, color, text: FLAG_TEXTS[index] }),
    ),
    drawPath('M-136 -60V-190l-32 112z', COLORS.teal),
    drawStroke('M-136 -44V-194M-50 -124v-20m-16 0h32M-90 -124l-8 -50', COLORS.white, 4),
    drawPath('M-96 -40V-120H-10l12 80z', '#F6EEE6'),
    drawRect(-102, -127, 100, 9, COLORS.blue, 3),
    [-87, -62, -37].map(x => drawRect(x, -110, 20, 22, '#4E6C8C', 3)),
    drawCircle(-66, -64, 13, COLORS.orange),
    drawCircle(-66, -64, 7, '#F6EEE6'),
    [36, 58, 80].map(x => drawCircle(x, -58, 12, COLORS.orange)),
    drawPath('M-150 -46H20Q110 -50 168 -80Q150 -30 118 0H-142z', COLORS.white),
    drawPath('M-144 -13H131L118 0H-142z', COLORS.red),
    drawStroke('M-148 -45H20Q110 -49 165 -77', COLORS.blue, 7),
    [-100, -40, 20].map(x => [
      drawCircle(x, -29, 10, COLORS.steel),
      drawCircle(x, -29, 4.5, COLORS.white),
    ]),
  );
}

export function drawFlyingGull(placement: Placement): Markup {
  return placeAt(
    placement,
    mirrorHorizontally(
      drawPath('M0 0Q10 -20 24 -15L40 -8Q16 -12 4 6H0z', '#FFFFFF'),
      drawPath('M28 -13L41 -7l-14 -2z', COLORS.steel),
    ),
    drawEllipse(1, 3, 11, 4.5, '#FFFFFF'),
    drawPath('M11 1l7 2l-7 2z', COLORS.orange),
  );
}

function drawPendantLamp(x: number): Markup {
  return placeAt(
    { x, y: -262 },
    drawGlow(0, 38, 52),
    drawRect(-1, 0, 2, 24, COLORS.ink),
    drawCircle(0, 36, 7, '#FFF6D8'),
    drawPath('M-18 35q2 -15 18 -15t18 15z', COLORS.teal),
  );
}

/** An open steel shed of three bays, 430 high. */
export function drawMarketShed(span: Span): Markup {
  const steelColor = '#44657F';
  return placeAcross(span, width => [
    drawRect(0, 0, width, 22, SHADOW),
    drawRect(0, -310, width, 50, '#35475E'),
    repeatBetween(0, width, 50, (x, _, size) =>
      drawStroke(`M${x - size / 2} -262l${size / 2} -42l${size / 2} 42`, '#7595AC', 3),
    ),
    drawRect(0, -265, width, 8, steelColor),
    repeatTimes(4, index =>
      placeAt(
        { x: (index * width) / 3, y: 0 },
        drawRect(-9, -310, 18, 310, steelColor),
        drawRect(-9, -310, 5, 310, HIGHLIGHT),
        drawRect(-12, -44, 24, 44, COLORS.gold),
      ),
    ),
    repeatBetween(0, width, width / 3, (x, index) => [
      [-104, 104].map(offset => drawPendantLamp(x + offset)),
      drawCatchFlag({
        x: x - 53,
        y: -258,
        scale: 1.2,
        text: ['朝市', '鮮魚', '地魚'][index],
        color: [COLORS.red, COLORS.teal, COLORS.orange][index],
      }),
    ]),
    drawPath(`M-30 -306L10 -384H${width - 10}l40 78z`, '#6C9CB8'),
    repeatBetween(10, width - 10, 16, x => drawRect(x - 2, -384, 4, 78, '#8DB6C9')),
    drawRect(4, -390, width - 8, 9, steelColor, 3),
    drawRect(-32, -310, width + 64, 9, COLORS.plaster, 3),
    drawPlaque('小田原魚市場', {
      x: width / 2,
      y: -366,
      size: 42,
      color: COLORS.white,
      textColor: COLORS.indigo,
      frameColor: steelColor,
    }),
  ]);
}

/** The near edge of the quay, with bollards and water along the bottom of the scene. */
export function drawQuayEdge(width: number): Markup {
  return [
    drawWater({ x: 0, y: 750, width, height: 50 }, { color: '#6C9CB8', farColor: '#3F6488' }),
    drawRect(0, 730, width, 24, '#7E7C8E'),
    repeatBetween(0, width, 40, (x, index) =>
      drawRect(x - 20, 724, 40, 9, index % 2 ? COLORS.gold : COLORS.steel),
    ),
    repeatBetween(0, width, 300, x =>
      placeAt(
        { x, y: 726 },
        drawPath('M-14 0v-20q-10 -14 8 -14h22q10 8 -2 14V0z', COLORS.steel),
        drawStroke('M-14 -10h28Q50 60 130 78', COLORS.ochre, 4),
      ),
    ),
  ];
}
