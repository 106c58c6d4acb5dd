/** What every Himeji district shares: mackerel clouds, cosmos, pampas grass and persimmons. */
import {
  applyOpacity,
  COLORS,
  createRandomFrom,
  drawCircle,
  drawEllipse,
  drawGround,
  drawGroundShadow,
  drawPath,
  drawSteps,
  drawStroke,
  GROUND_Y,
  placeAt,
  repeatBetween,
  repeatTimes,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

const COSMOS_COLORS = ['#F29BC0', '#D9548F', '#FFF4F6', '#EE7FB0'];

/** Slanting drifts of small cloudlets, between y 30 and 290. */
export function drawMackerelClouds({
  left,
  right,
  color = '#FFFFFF',
}: Span & { color?: string }): Markup {
  const random = createRandomFrom(left, right);
  return applyOpacity(
    0.55,
    repeatBetween(left, right, 370, (centerX, index) =>
      placeAt(
        { x: centerX, y: 120 + (index % 2) * 70, rotation: -13 },
        repeatBetween(-56, 56, 14, (y, row) =>
          repeatBetween(-200, 200, 27, x => {
            const size = 1.1 - Math.hypot(x / 210, y / 66) + random() * 0.3;
            return (
              size > 0.3 &&
              drawEllipse(
                x + (row % 2) * 13 + random() * 7,
                y + random() * 4,
                3 + size * 9,
                1 + size * 3.6,
                color,
              )
            );
          }),
        ),
      ),
    ),
  );
}

/** Cosmos on thin stalks, up to `height` high. */
export function drawCosmosRow({
  left,
  right,
  y = GROUND_Y,
  height = 64,
}: Span & { height?: number }): Markup {
  const random = createRandomFrom(left, right, y);
  return repeatBetween(left, right, 17, (x, index) => {
    const stalkHeight = height * (0.45 + random() * 0.55);
    return placeAt(
      { x, y, rotation: random() * 24 - 12 },
      drawStroke(`M0 0V${-stalkHeight}M-7 -20L0 -10L8 -22`, '#5A8F55', 1.5),
      placeAt(
        { x: 0, y: -stalkHeight, scale: 0.7 + random() * 0.45 },
        [0, 45, 90, 135].map(rotation =>
          placeAt(
            { x: 0, y: 0, rotation },
            drawEllipse(0, 0, 11, 3.4, COSMOS_COLORS[index % COSMOS_COLORS.length]),
          ),
        ),
        drawCircle(0, 0, 3, COLORS.gold),
      ),
    );
  });
}

/** The strip along the bottom edge of a scene. */
export function drawCosmosBed(span: Span): Markup {
  return [
    drawGround({ ...span, y: 728, surface: 'grass', color: '#8DB070' }),
    drawSteps({ ...span, y: 728, stepCount: 1 }),
    drawCosmosRow({ ...span, y: 806, height: 84 }),
  ];
}

/** A clump of susuki, 130 wide and 160 high. */
export function drawPampasGrass({
  plumeColor = '#F4E6C6',
  ...placement
}: Placement & { plumeColor?: string }): Markup {
  return placeAt(
    placement,
    repeatBetween(-66, 66, 10, (x, index) => {
      const tipY = Math.abs(x) * 0.8 - 96 + (index % 3) * 8;
      return drawPath(
        `M${x / 4 - 3} 0Q${x / 3} ${tipY - 14} ${x} ${tipY}Q${x / 2.4} ${tipY + 4} ${x / 4 + 3} 0z`,
        index % 2 ? '#8FA25C' : '#64834F',
      );
    }),
    repeatBetween(-24, 18, 6, (rotation, index) =>
      placeAt(
        { x: rotation / 2, y: -2, rotation, scale: 0.82 + (index % 3) * 0.1 },
        drawStroke('M0 0Q-3 -70 0 -116', '#B9AE72', 1.8),
        drawStroke(
          'M0 -112Q-2 -150 18 -156M0 -110Q2 -142 23 -144M0 -108Q6 -132 24 -131M0 -106Q8 -122 21 -118',
          plumeColor,
          3.6,
        ),
      ),
    ),
  );
}

/** A persimmon that has dropped most of its leaves, 260 wide and 290 high. */
export function drawPersimmonTree(placement: Placement): Markup {
  const random = createRandomFrom(placement.x);
  const twigEnds = [
    [-104, -168],
    [-76, -222],
    [-30, -258],
    [24, -270],
    [70, -232],
    [108, -180],
    [-40, -190],
    [30, -206],
    [66, -150],
    [-70, -136],
  ];
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 110),
    twigEnds.map(([x, y]) => drawStroke(`M0 -90Q${x * 0.25} ${y * 0.8} ${x} ${y}`, '#57423A', 4.5)),
    drawPath('M-14 0Q-2 -50 -9 -112H8Q12 -50 14 0z', '#57423A'),
    twigEnds.map(([x, y]) =>
      placeAt(
        { x, y },
        repeatTimes(17, index =>
          placeAt(
            { x: random() * 66 - 33, y: random() * 46 - 28, rotation: random() * 180 },
            drawEllipse(0, 0, 12, 6.5, ['#6E9148', '#8FA84E', '#B9AE48'][index % 3]),
          ),
        ),
      ),
    ),
    twigEnds.map(([x, y]) =>
      [-15, 14].map(offset =>
        placeAt(
          { x: x + offset, y: y + random() * 30 - 4 },
          drawEllipse(0, 0, 9, 8, '#E2601F'),
          drawEllipse(-1.5, -1, 7, 6, '#F88A2C'),
          drawEllipse(0, -7, 5, 2, COLORS.pine),
        ),
      ),
    ),
  );
}
