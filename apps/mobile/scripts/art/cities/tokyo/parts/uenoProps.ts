/** The objects of a blossom picnic, and the Aoki family's umbrella shop. */
import {
  clipToShape,
  COLORS,
  drawCircle,
  drawCrest,
  drawGroundShadow,
  drawLattice,
  drawMachiya,
  drawPaperUmbrella,
  drawPath,
  drawPlanks,
  drawRect,
  drawStroke,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

const UMBRELLA_COLORS = [COLORS.purple, COLORS.gold, COLORS.red, COLORS.teal, COLORS.indigo];

/** A spray of large blossoms that hangs from its placement. */
export function drawCherryBranch(placement: Placement): Markup {
  const blossoms = [
    [-8, 30, 12],
    [20, 40, 11],
    [-30, 54, 13],
    [4, 62, 15],
    [34, 68, 12],
    [-16, 86, 13],
    [16, 96, 12],
  ];
  return placeAt(
    placement,
    drawStroke(
      'M0 0q-8 40 14 92M-2 28q-14 8 -28 26M0 40q20 6 34 28M4 60q-10 10 -20 26',
      '#5F4247',
      4,
    ),
    blossoms.map(([x, y, radius]) =>
      placeAt(
        { x, y, scale: radius / 12, rotation: x * 3 },
        drawCrest(0.6, 1, 14, '#D9678C'),
        repeatTimes(5, petal =>
          placeAt(
            { x: 0, y: 0, rotation: petal * 72 },
            drawPath('M0 0q-8 -7 -2.4 -13l2.4 2.6l2.4 -2.6q5.6 6 -2.4 13z', '#FFF0F2'),
          ),
        ),
        drawCircle(0, 0, 3.4, '#E8789A'),
        drawCircle(0, 0, 1.4, COLORS.gold),
      ),
    ),
  );
}

export function drawLunchBox(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 74),
    drawRect(-33, -20, 66, 20, COLORS.ink, 3),
    drawCrest(0, -8, 5, COLORS.gold),
    drawPath('M-33 -16l5 -22h56l5 22z', COLORS.red),
    drawPath('M-28 -19l4 -16h48l4 16z', '#7A2A2A'),
    [8, 16, 23].map(x => drawCircle(x, -35, 5.5, COLORS.leaf)),
    [-19, -5].map(x => [
      drawPath(`M${x - 10} -22q6 -22 10 -22t10 22q0 3 -10 3t-10 -3z`, COLORS.white),
      drawRect(x - 4, -29, 8, 10, '#2C4238'),
    ]),
    [7, 13].map(x => drawRect(x, -31, 5.4, 12, '#F8D254', 2)),
    drawCircle(23, -24, 5, COLORS.vermilion),
  );
}

/** An open paper umbrella that rests on its rim and handle. */
export function drawRestingUmbrella(placement: Placement): Markup {
  const canopy = drawPath('M-58 0Q-34 -30 0 -34Q34 -30 58 0Q0 10 -58 0z', COLORS.vermilion);
  return placeAt(
    placement,
    drawGroundShadow(-4, 0, 96),
    placeAt(
      { x: -6, y: -42, rotation: -44 },
      drawPath('M-58 0Q0 24 58 0z', shadeColor(COLORS.vermilion, 0.35)),
      drawStroke('M-24 6L0 26L24 6', COLORS.gold, 1.5),
      drawStroke('M0 0V58', COLORS.darkWood, 4),
      canopy,
      clipToShape(
        canopy,
        drawStroke('M-50 -20Q0 -4 50 -20', COLORS.white, 8),
        repeatBetween(-60, 60, 12, x => drawStroke(`M0 -34Q${x * 0.6} -26 ${x} 6`, SHADOW, 1.2)),
      ),
      drawRect(-5, -41, 10, 9, COLORS.ink, 2),
    ),
  );
}

function drawUmbrellaStand(placement: Placement): Markup {
  return placeAt(
    placement,
    UMBRELLA_COLORS.map((color, index) =>
      placeAt(
        { x: index * 8 - 16, y: -4, rotation: index * 6 - 12 },
        drawPath('M-6 -20L-3 -96h6L6 -20z', color),
        drawRect(-3.5, -102, 7, 8, COLORS.ink, 2),
        drawRect(-4.5, -66, 9, 7, COLORS.white),
      ),
    ),
    drawPlanks({ x: -26, y: -38, width: 52, height: 38 }, COLORS.paleWood),
    [-31, -10].map(y => drawRect(-27, y, 54, 3, COLORS.darkWood)),
  );
}

export function drawUmbrellaShop(span: Span): Markup {
  return [
    drawMachiya({
      ...span,
      upperFloor: 'blank',
      wallColor: COLORS.ochre,
      noren: { color: COLORS.indigo },
    }),
    placeAcross(span, width => [
      [22, width - 66].map(x => drawLattice({ x, y: -282, width: 44, height: 62 }, COLORS.wood)),
      drawRect(114, -152, width - 124, 112, '#E8C48C'),
      repeatBetween(116, width - 12, 52, (x, index) =>
        drawPaperUmbrella({
          x,
          y: index % 2 ? -76 : -116,
          scale: 0.72,
          color: UMBRELLA_COLORS[index],
        }),
      ),
      drawUmbrellaStand({ x: -6, y: 16 }),
    ]),
  ];
}
