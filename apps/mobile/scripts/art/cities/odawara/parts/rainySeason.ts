/** June in Odawara: hydrangeas, irises, puddles and the Hakone hills in mist. */
import {
  COLORS,
  createRandomFrom,
  drawCircle,
  drawClouds,
  drawEllipse,
  drawGradient,
  drawGround,
  drawHills,
  drawPath,
  drawRect,
  drawReeds,
  drawSteps,
  drawStroke,
  drawTreeLine,
  mirrorHorizontally,
  mixColors,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

const HYDRANGEA_COLORS = ['#6E93E0', '#9A7FD6', '#86B2EC', '#D793C8', '#7C82DA'];
const PUDDLE_PATH =
  'M-70 -2q4 -8 50 -7q44 -2 56 4q40 2 36 9q-10 8 -62 7q-30 0 -36 -6q-44 0 -44 -7z';
const FLOWER_HEAD_CENTERS = [
  [-2, -62],
  [-29, -48],
  [27, -50],
  [-2, -33],
  [-38, -20],
  [34, -22],
];

function drawFlowerHead(x: number, y: number, color: string): Markup {
  const drawFloret = (floretY: number, fill: string): Markup =>
    drawStroke(`M-1.8 ${floretY}h3.6m-1.8 -1.8v3.6`, fill, 2.8);
  return placeAt(
    { x, y },
    drawCircle(1, 1.5, 13.5, shadeColor(color, 0.2)),
    drawCircle(-0.5, -0.5, 12.5, color),
    repeatTimes(7, index =>
      placeAt(
        { x: 0, y: 0, rotation: index * 51 },
        drawFloret(9.6, mixColors(color, '#FFFFFF', index > 1 && index < 5 ? 0.5 : 0.2)),
      ),
    ),
    drawFloret(0, mixColors(color, '#FFFFFF', 0.45)),
  );
}

/** A bush in flower, 110 wide and 76 high. */
export function drawHydrangea({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawEllipse(0, -28, 46, 30, '#2F664F'),
    repeatTimes(11, index =>
      placeAt(
        { x: 0, y: -20, rotation: index * 21 - 105 },
        drawPath('M0 -26q-16 -16 0 -33q16 17 0 33z', index % 2 ? '#4C8E5E' : '#68A86A'),
      ),
    ),
    mirrorHorizontally(drawPath('M2 -20q22 -2 24 20q-22 2 -24 -20z', '#5A9C64')),
    FLOWER_HEAD_CENTERS.map(([x, y], index) =>
      drawFlowerHead(x, y, mixColors(color, '#C9B4F0', (index % 3) * 0.14)),
    ),
  );
}

export function drawHydrangeaRow({ left, right, y, scale = 1 }: Span & { scale?: number }): Markup {
  const random = createRandomFrom(left, right);
  return repeatBetween(left, right, 88 * scale, x =>
    drawHydrangea({
      x,
      y,
      scale: scale * (0.85 + random() * 0.3),
      color: HYDRANGEA_COLORS[Math.floor(random() * HYDRANGEA_COLORS.length)],
    }),
  );
}

/** The planting along the bottom edge of a scene. */
export function drawHydrangeaBed(width: number): Markup {
  return [
    drawGround({ left: 0, right: width, y: 744, surface: 'grass', color: '#55866A' }),
    drawSteps({ left: 0, right: width, y: 746, stepCount: 1, color: '#989DA8' }),
    drawHydrangeaRow({ left: -30, right: width + 30, y: 818, scale: 1.3 }),
  ];
}

export function drawIrisRow({ left, right, y }: Span): Markup {
  const colors = ['#7A58C8', '#F3EEFB', '#A58AE4', '#5E55BE'];
  return repeatBetween(left, right, 27, (x, index) =>
    placeAt(
      { x, y, scale: 0.62 + (index % 3) * 0.1 },
      drawReeds({ x: 0, y: 0 }),
      drawRect(-1, -56, 2, 56, COLORS.leaf),
      mirrorHorizontally(
        drawPath(
          'M0 -58q14 -7 14 10q-10 0 -14 -6zM0 -56q9 -8 0 -17zM0 -58q8 8 0 15z',
          colors[index % colors.length],
        ),
      ),
      drawCircle(0, -56, 1.8, COLORS.gold),
    ),
  );
}

/** Wet paving, with puddles that reflect `skyColor`. */
export function drawWetPaving(width: number, color: string, skyColor: string): Markup {
  const random = createRandomFrom(width);
  return [
    drawGround({ left: 0, right: width, surface: 'paving', color }),
    repeatBetween(0, width, 290, x =>
      placeAt(
        { x: x + random() * 90, y: 640 + random() * 56, flip: random() < 0.5 },
        placeAt({ x: 0, y: -1.5, scale: 1.05 }, drawPath(PUDDLE_PATH, SHADOW)),
        drawPath(PUDDLE_PATH, mixColors(skyColor, color, 0.25)),
        drawStroke('M-14 1a17 4 0 1 0 34 0a17 4 0 1 0 -34 0m11 0h12', '#FFFFFF90', 1),
      ),
    ),
  ];
}

export function drawMistyHills(span: Span): Markup {
  const drawMist = (y: number): Markup =>
    drawGradient({ x: span.left, y, width: span.right - span.left, height: 260 }, [
      '#EEF1F200',
      '#EEF1F2D0',
      '#EEF1F2',
    ]);
  return [
    drawHills({ ...span, y: 400, height: 260, color: '#93A9C4', peakSpacing: 250 }),
    drawMist(190),
    drawHills({ ...span, y: 440, height: 210, color: '#739CA3', peakSpacing: 190 }),
    drawClouds({ ...span, y: 250, shape: 'band' }),
    drawMist(310),
    drawTreeLine({ ...span, height: 200, color: '#83AE9C' }),
  ];
}
