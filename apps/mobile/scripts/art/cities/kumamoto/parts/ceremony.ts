/** The gathering under the great ginkgo: the curtain, the cushions and what lies near them. */
import {
  applyLight,
  COLORS,
  createRandomFrom,
  drawCircle,
  drawCrest,
  drawLeafMass,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

/** A camp curtain 130 high, with the Katō clan's ring crest. */
export function drawCampCurtain(span: Span): Markup {
  return placeAcross(span, width => [
    drawRect(0, -124, width, 118, COLORS.white),
    [-124, -28].map(y => drawRect(0, y, width, 20, '#4B3670')),
    repeatBetween(0, width, 100, (x, _, size) => [
      drawCircle(x, -68, 22, '#4B3670'),
      drawCircle(x, -68, 9, COLORS.white),
      drawPath(`M${x + size / 2} -124v118h-16z`, SHADOW),
      drawRect(x - size / 2 - 2, -136, 5, 136, COLORS.darkWood),
    ]),
    drawRect(width - 2, -136, 5, 136, COLORS.darkWood),
  ]);
}

/** A tasselled floor cushion, 66 wide and 32 high. */
export function drawCushion(placement: Placement): Markup {
  const outline = 'M-23 -30Q0 -35 23 -30Q31 -20 30 -6Q0 0 -30 -6Q-31 -20 -23 -30z';
  return placeAt(
    placement,
    placeAt({ x: 0, y: 5 }, drawPath(outline, '#3B2A5E')),
    drawPath(outline, '#7558A8'),
    drawStroke('M-5 -20l10 4M5 -20l-10 4', COLORS.gold, 1.4),
    mirrorHorizontally(drawCircle(30, -4, 2.8, COLORS.gold), drawCircle(24, -30, 2.4, COLORS.gold)),
  );
}

/** A sealed envelope, 56 wide and 36 high. */
export function drawEnvelope(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-29, -37, 59, 39, '#A88A5E', 3),
    drawRect(-28, -36, 56, 36, COLORS.paper, 2),
    drawStroke('M-27 -1L-7 -18M27 -1L7 -18', '#CDB88E', 1.4),
    drawPath('M-28 -36H28L0 -12z', '#E4D0A4'),
    drawCircle(0, -15, 5, COLORS.vermilion),
  );
}

/** A hemmed handkerchief pegged by one corner, 62 across. */
export function drawHandkerchief(placement: Placement): Markup {
  return placeAt(
    placement,
    placeAt(
      { x: 0, y: 0, rotation: 45 },
      repeatBetween(0, 46, 7, offset =>
        [0, 46].map(edge => [
          drawCircle(offset, edge, 3.4, COLORS.white),
          drawCircle(edge, offset, 3.4, COLORS.white),
        ]),
      ),
      drawRect(0, 0, 46, 46, COLORS.white),
      drawStroke('M5 5H41V41H5z', '#79AEDC', 3),
      drawCrest(29, 29, 7, COLORS.pink),
    ),
    drawRect(-2.5, -7, 5, 15, COLORS.paleWood, 2),
  );
}

/** The castle's old ginkgo, much broader than a street tree: 380 wide and 480 high. */
export function drawGreatGinkgo(placement: Placement): Markup {
  const bark = '#6E5747';
  const random = createRandomFrom(placement.x);
  const rows = [24, 66, 100, 128, 150, 164, 168, 150].map((halfWidth, row) => {
    const count = Math.round(halfWidth / 23);
    return drawLeafMass(
      Array.from({ length: count }, (_, index) => ({
        x: ((2 * index + 1) / count - 1) * halfWidth,
        y: row * 36 - 452 + random() * 28,
        radius: 28 + random() * 14,
      })),
      'gold',
    );
  });
  return placeAt(
    placement,
    applyLight('#E6D2B8', rows.slice(-2).reverse()),
    mirrorHorizontally(drawPath('M26 -102Q44 -170 122 -238Q36 -184 9 -128L0 -280V-102z', bark)),
    drawPath('M-46 2Q-24 -30 -26 -104H26Q24 -30 46 2z', bark),
    drawPath('M26 -104Q24 -30 46 2H14Q8 -50 26 -104z', SHADOW),
    rows.slice(0, -2).reverse(),
  );
}
