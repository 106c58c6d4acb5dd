/** The shops of Nakamise, and the fittings of Sensō-ji's courtyard. */
import {
  COLORS,
  drawAwning,
  drawCircle,
  drawCounter,
  drawCrest,
  drawCurvedRoof,
  drawEllipse,
  drawGroundShadow,
  drawLettering,
  drawPaperLantern,
  drawPath,
  drawPlaque,
  drawRect,
  drawShelves,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  SHADOW,
  tintColor,
  type ClothStyle,
  type Goods,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

/** One unit of the uniform row. Without `text`, the fascia is left for a signboard. */
export function drawNakamiseShop({
  goods,
  color,
  text,
  ...span
}: Span & ClothStyle & { goods: Goods }): Markup {
  return placeAcross(span, width => [
    drawRect(0, 0, width, 10, SHADOW),
    drawRect(0, -246, width, 246, COLORS.plaster),
    drawRect(0, -160, width, 160, COLORS.interior),
    drawShelves({ x: 14, y: -146, width: width - 28, height: 72 }, goods),
    drawCounter({ left: 16, right: width - 16, y: 4, goods, color: COLORS.paleWood }),
    [0, width - 8].map(x => drawRect(x, -246, 8, 246, COLORS.vermilion)),
    drawRect(0, -178, width, 8, COLORS.vermilion),
    drawAwning({ x: 4, y: -172, width: width - 8, height: 26 }, color),
    drawTiledRoof({
      left: -4,
      right: width + 4,
      y: -246,
      height: 38,
      inset: 0,
      roofColor: COLORS.copper,
      eaveColor: COLORS.vermilion,
    }),
    [26, width - 26].map(x =>
      drawPaperLantern({ x, y: -238, scale: 0.74, color: COLORS.white, text: '浅草' }),
    ),
    text
      ? drawPlaque(text, {
          x: width / 2,
          y: -205,
          size: 24,
          frameColor: color,
          color: COLORS.white,
        })
      : [],
  ]);
}

/** The sprays of artificial blossom that decorate the street in spring. */
export function drawBlossomSpray(placement: Placement): Markup {
  return placeAt(
    placement,
    [-48, -18, 16, 46].map(rotation =>
      placeAt(
        { x: 0, y: 0, rotation },
        drawStroke('M0 0V-74', COLORS.darkWood, 1.6),
        repeatTimes(5, index =>
          drawCrest(index % 2 ? 4 : -4, -28 - index * 12, 7.5, index % 2 ? '#FFE3EA' : COLORS.pink),
        ),
      ),
    ),
  );
}

/** Amezaiku: a candy rabbit on a stick. */
export function drawCandyRabbit({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawRect(-1.2, -40, 2.4, 40, COLORS.paper),
    drawEllipse(-2, -45, 15, 11, color),
    drawCircle(-17, -46, 4.5, color),
    drawCircle(11, -55, 9, color),
    drawStroke('M8 -62l-6 -14M13 -62l1 -15M9 -38l7 2', color, 6),
    drawStroke('M7 -65l-4 -9M13.4 -66l0.6 -9', '#F07F9A', 2),
    drawCircle(14, -56, 1.6, COLORS.red),
  );
}

export function drawCandyStand(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 76),
    drawRect(-36, -140, 72, 96, COLORS.darkWood, 5),
    drawRect(-32, -136, 64, 90, COLORS.indigo, 3),
    mirrorHorizontally(drawRect(24, -44, 6, 44, COLORS.darkWood)),
    drawRect(-38, -50, 76, 24, COLORS.red, 2),
  );
}

/** The rack to which fortunes are tied, 130 wide. */
export function drawFortuneRack(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 140),
    drawRect(-58, -160, 116, 140, '#6B3833'),
    mirrorHorizontally(drawRect(54, -164, 8, 164, COLORS.vermilion)),
    [-62, -46, -30].map((y, row) => [
      drawRect(-56, y, 112, 1.4, COLORS.concrete),
      repeatBetween(-52, 52, 11 + row, x =>
        drawStroke(`M${x - 2} ${y - 3}l4 9m0 -9l-3 6`, COLORS.white, 2.2),
      ),
    ]),
    drawTiledRoof({
      left: -76,
      right: 76,
      y: -168,
      height: 24,
      roofColor: COLORS.copper,
      eaveColor: COLORS.vermilion,
    }),
    drawPlaque('おみくじ', { x: 0, y: -178, size: 16 }),
  );
}

/** Hangs from its placement. */
export function drawFortuneSlip(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-0.8, 0, 1.6, 10, COLORS.gold),
    drawRect(-20, 8, 40, 72, COLORS.white, 1),
    drawStroke('M-16 12h32v64h-32z', COLORS.vermilion, 1.2),
    drawLettering('大吉', { x: 0, y: 44, size: 24, isVertical: true }),
  );
}

export function drawIncenseBurner(placement: Placement): Markup {
  const bronze = '#55655F';
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 110),
    drawRect(-48, -9, 96, 9, COLORS.stone),
    mirrorHorizontally(drawStroke('M22 -30l8 20', bronze, 9), drawRect(34, -128, 4, 62, bronze)),
    drawPath('M-44 -66q-2 44 44 44t44 -44z', bronze),
    drawRect(-48, -72, 96, 8, tintColor(bronze), 3),
    drawCrest(0, -45, 10, COLORS.gold),
    [-16, 2, 18].map(x => drawStroke(`M${x} -76q-10 -12 0 -24t0 -22`, '#FFFFFFA0', 6)),
    drawCurvedRoof({
      x: 0,
      y: -130,
      width: 120,
      topWidth: 10,
      height: 30,
      roofColor: COLORS.copper,
      eaveColor: bronze,
    }),
    drawCircle(0, -165, 6, COLORS.gold),
  );
}
