/** August in Nagoya: towering clouds, sunflowers and morning glories. */
import {
  clipToShape,
  COLORS,
  createRandomFrom,
  drawCircle,
  drawForegroundBed,
  drawGradient,
  drawPath,
  drawPlanks,
  drawRect,
  drawStroke,
  mixColors,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

/** Billows as x, y and radius, from the back to the front. */
const THUNDERHEAD_BILLOWS = [
  [14, -330, 44],
  [-30, -296, 42],
  [52, -280, 46],
  [-4, -250, 56],
  [-66, -218, 48],
  [80, -200, 54],
  [10, -166, 66],
  [-112, -146, 54],
  [134, -122, 56],
  [-50, -100, 70],
  [62, -76, 76],
  [-160, -60, 62],
  [190, -46, 52],
  [-50, -20, 84],
];

/** Nyūdōgumo: a cumulonimbus, 460 wide and 375 high. */
export function drawThunderhead({
  color = '#FFFFFF',
  shadowColor = '#D3E2F4',
  ...placement
}: Placement & { color?: string; shadowColor?: string }): Markup {
  return placeAt(
    placement,
    THUNDERHEAD_BILLOWS.map(([x, y, radius]) =>
      clipToShape(
        [
          drawCircle(x, y, radius, color),
          drawCircle(x - radius * 0.7, y - radius * 0.3, radius * 0.5, color),
        ],
        drawGradient(
          { x: x - radius * 1.2, y: y - radius, width: radius * 2.2, height: radius * 2 },
          [color, mixColors(color, shadowColor, 0.45), shadowColor],
        ),
      ),
    ),
  );
}

function drawSunflower(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M0 0V-100', '#4C8A4C', 3.5),
    drawPath(
      'M0 -58q12 -20 30 -2q-16 16 -30 2zM0 -44q-12 -20 -32 0q18 16 32 0zM0 -24q14 -18 32 2q-18 14 -32 -2z',
      '#5FA052',
    ),
    repeatTimes(14, index =>
      placeAt(
        { x: 0, y: -100, rotation: (index * 360) / 14 },
        drawPath('M0 -7q-8 -9 0 -18q8 9 0 18z', index % 2 ? '#F5B31E' : '#FFD23C'),
      ),
    ),
    drawCircle(0, -100, 10.5, '#7A4A28'),
    drawCircle(-1, -101, 6, '#58341F'),
  );
}

/** Up to 135 high. */
export function drawSunflowerRow({ left, right, y }: Span): Markup {
  const random = createRandomFrom(left, right);
  return repeatBetween(left, right, 42, x =>
    drawSunflower({
      x,
      y,
      scale: 0.76 + random() * 0.32,
      rotation: random() * 14 - 7,
      flip: random() < 0.5,
    }),
  );
}

/** The planting along the bottom edge of a scene. */
export function drawSunflowerBed(width: number): Markup {
  return [
    drawForegroundBed({ left: 0, right: width, flowerColors: [], grassColor: '#6FA85A' }),
    drawSunflowerRow({ left: 0, right: width, y: 850 }),
  ];
}

/** Morning glories on a bamboo trellis. */
export function drawMorningGlories({ height, ...span }: Span & { height: number }): Markup {
  const colors = ['#4E6FDC', '#C95CB4', '#7F5AD0'];
  const random = createRandomFrom(span.left, height);
  return placeAcross(span, width => [
    drawRect(0, 24 - height, width, height - 24, '#2F6446', 10),
    repeatBetween(0, width, 26, x => drawRect(x - 1.5, -height, 3, height, COLORS.ochre)),
    repeatBetween(-height, 0, 34, y => drawRect(0, y, width, 3, COLORS.ochre)),
    repeatBetween(14 - height, -14, 19, y =>
      repeatBetween(0, width, 22, x =>
        placeAt(
          { x: x + random() * 12 - 6, y, rotation: random() * 100 - 50 },
          drawPath(
            'M0 -6q14 -10 12 4L0 15L-12 -2q-2 -14 12 -4z',
            random() < 0.5 ? '#43864F' : '#6CAE5C',
          ),
        ),
      ),
    ),
    repeatBetween(10 - height, -24, 34, y =>
      repeatBetween(0, width, 38, x =>
        placeAt(
          { x: x + random() * 20 - 10, y: y + random() * 20 - 10 },
          drawCircle(0, 0, 10, colors[Math.floor(random() * colors.length)]),
          drawPath('M0 -7l2 5h5l-4 3l1 5l-4 -3l-4 3l1 -5l-4 -3h5z', COLORS.white),
        ),
      ),
    ),
    drawPlanks({ x: 0, y: -20, width, height: 20 }, COLORS.wood),
  ]);
}
