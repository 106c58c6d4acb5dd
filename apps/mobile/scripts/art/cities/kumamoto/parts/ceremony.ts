/** The gathering under the great ginkgo: the curtain, the cushions and what lies near them. */
import {
  COLORS,
  drawCircle,
  drawCrest,
  drawEllipse,
  drawPath,
  drawRect,
  drawSacredRope,
  drawStroke,
  drawTree,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';
import { GINKGO } from './lateAutumn';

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

/** A tasselled floor cushion, 68 wide and 26 high. */
export function drawCushion(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-32, -12, 64, 13, '#B8862E', 6),
    drawPath('M-24 -25Q0 -29 24 -25L33 -7Q0 -2 -33 -7z', '#F0C75A'),
    drawEllipse(0, -16, 4, 1.6, '#B8862E'),
    mirrorHorizontally(drawStroke('M32 -7l3 8', COLORS.white, 2.4)),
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

/** The castle's old ginkgo, much broader than a street tree: 400 wide and 500 high. */
export function drawGreatGinkgo(placement: Placement): Markup {
  return placeAt(
    placement,
    [-17, 17].map(rotation =>
      drawTree({ ...GINKGO, x: rotation / 2, y: -8, scale: 1.12, rotation }),
    ),
    drawTree({ ...GINKGO, x: 0, y: 0, scale: 1.34 }),
    drawPath('M-44 2Q-24 -30 -32 -110L-12 -84L0 -120L12 -84L32 -110Q24 -30 44 2z', '#6E5747'),
    drawPath('M32 -110Q24 -30 44 2H14Q10 -50 32 -110z', SHADOW),
    drawSacredRope({ left: -30, right: 30, y: -70 }),
  );
}
