/** Kaminarimon, with its giant lantern and the gods of wind and thunder. */
import {
  applyHaze,
  clipToShape,
  COLORS,
  drawBrackets,
  drawCircle,
  drawCrest,
  drawCurvedRoof,
  drawEllipse,
  drawGlow,
  drawLattice,
  drawLettering,
  drawPath,
  drawPlaque,
  drawRect,
  drawStroke,
  drawTempleHall,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';

const LACQUER = '#D23F2C';

/** Hangs from its placement. */
export function drawGiantLantern(placement: Placement): Markup {
  const body = drawRect(-61, 16, 122, 128, '#B92823', 40);
  return placeAt(
    placement,
    mirrorHorizontally(drawRect(22, 0, 3, 10, COLORS.ink)),
    body,
    clipToShape(
      body,
      drawEllipse(-7, 78, 55, 84, '#EA4232'),
      repeatBetween(18, 142, 6, y => drawRect(-61, y, 122, 0.8, SHADOW)),
    ),
    drawLettering('雷門', {
      x: 0,
      y: 80,
      size: 55,
      isVertical: true,
      weight: 0.036,
      color: '#1F1B22',
    }),
    [7, 140].map(y => [
      drawRect(-40, y, 80, 14, COLORS.ink, 2),
      repeatBetween(-38, 38, 19, x => drawCrest(x, y + 7, 4.5, COLORS.gold)),
    ]),
    drawRect(-37, 153, 74, 7, COLORS.gold, 2),
  );
}

function drawGuardian(x: number, skinColor: string, attribute: Markup): Markup {
  return placeAt(
    { x, y: -62, flip: x > 0 },
    drawGlow(0, -70, 52),
    attribute,
    [-22, 0, 22].map(cloudX => drawCircle(cloudX, 4, 15, '#7C8E96')),
    drawStroke('M-7 -42l-11 16l3 18M7 -42l12 13l-2 21', skinColor, 9),
    drawStroke('M-13 -76l-14 -6l1 -16M13 -76l14 10l-6 12', skinColor, 8),
    drawPath('M-17 -81h34l-5 34h-24z', skinColor),
    drawStroke('M-10 -68q5 4 10 0q5 4 10 0', shadeColor(skinColor), 1.5),
    drawPath('M-14 -52h28l8 22l-22 -6l-22 6z', COLORS.gold),
    drawStroke('M-14 -52h28', COLORS.red, 4),
    drawPath('M-12 -92l-6 -15l10 3l2 -11l6 8l6 -8l2 11l10 -3l-6 15z', COLORS.ochre),
    drawCircle(0, -91, 12, skinColor),
    mirrorHorizontally(
      drawCircle(4.6, -93, 2.8, COLORS.white),
      drawCircle(4.2, -93, 1.3, COLORS.ink),
      drawStroke('M2 -96l7 -3', COLORS.ink, 1.6),
    ),
    drawRect(-5, -86, 10, 3.4, COLORS.ink, 2),
  );
}

function drawGuardians(): Markup {
  const drums = [
    drawStroke('M-30 -76a34 34 0 1 1 60 0', COLORS.gold, 2),
    [-80, -40, 0, 40, 80].map(rotation =>
      placeAt(
        { x: 0, y: -92, rotation },
        drawCircle(0, -34, 6.5, COLORS.gold),
        drawCircle(0, -34, 3, COLORS.red),
      ),
    ),
  ];
  const windBag = drawStroke('M-27 -98C-30 -140 44 -136 28 -68', COLORS.plaster, 11);
  return [drawGuardian(-119, '#D9805E', drums), drawGuardian(119, '#6FA892', windBag)];
}

/** Nakamise receding to the inner gate, seen through the middle bay. */
function drawPassageView(): Markup {
  const opening = drawRect(-72, -262, 144, 262, '#D6EBF0');
  return clipToShape(
    opening,
    opening,
    applyHaze('#D6EBF0', 0.3, drawTempleHall({ x: 0, y: -44, width: 280, scale: 0.2 })),
    drawRect(-72, -44, 144, 44, '#E3DACB'),
    mirrorHorizontally(
      drawPath('M72 -6L24 -44V-64L72 -96z', '#E2745A'),
      drawPath('M72 -92L20 -62v-6L72 -116z', COLORS.copper),
      repeatTimes(4, index =>
        drawEllipse(28 + index * 10, -58 - index * 6, 2 + index * 0.7, 3 + index, COLORS.white),
      ),
    ),
    drawRect(-72, -262, 144, 104, '#5A2428'),
  );
}

/** The lantern hangs 258 above the base. */
export function drawThunderGate(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-176, 0, 352, 14, SHADOW),
    drawPassageView(),
    mirrorHorizontally(drawRect(72, -262, 94, 262, '#4A2529')),
    drawGuardians(),
    mirrorHorizontally(
      drawLattice({ x: 78, y: -72, width: 82, height: 50 }, '#4FA080'),
      drawRect(72, -24, 94, 24, shadeColor(LACQUER, 0.12)),
      drawRect(72, -78, 94, 8, LACQUER),
      drawRect(72, -256, 94, 40, COLORS.plaster),
      drawPath('M94 -220q16 -4 25 -24q9 20 25 24z', COLORS.teal),
      drawCircle(119, -228, 4, COLORS.gold),
      drawRect(72, -220, 104, 13, LACQUER),
      [72, 165].map(pillarX => [
        drawRect(pillarX - 9, -262, 18, 262, LACQUER),
        drawRect(pillarX + 4, -262, 5, 262, SHADOW),
        drawRect(pillarX - 10, -16, 20, 14, COLORS.ink),
        drawRect(pillarX - 14, -4, 28, 7, COLORS.stone, 2),
        drawCircle(pillarX, -213, 4, COLORS.gold),
      ]),
    ),
    drawRect(-186, -272, 372, 16, LACQUER),
    mirrorHorizontally(drawRect(180, -272, 7, 16, COLORS.gold)),
    drawBrackets({ x: -174, y: -316, width: 348, height: 45 }, LACQUER),
    drawCurvedRoof({
      x: 0,
      y: -326,
      width: 424,
      topWidth: 346,
      height: 98,
      gableFraction: 0.1,
      eaveColor: LACQUER,
    }),
    // The real plaque, 金龍山, reads from right to left.
    drawPlaque('山龍金', {
      x: 0,
      y: -290,
      size: 25,
      color: '#2F6F62',
      textColor: '#F8D873',
      frameColor: COLORS.gold,
    }),
  );
}
