/** Trees with a shape of their own: pine, willow and bamboo. */
import type { Markup } from '../types';
import { COLORS, shadeColor, tintColor } from './color';
import {
  createRandomFrom,
  drawEllipse,
  drawPath,
  drawRect,
  drawStroke,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  scatterItems,
  type Placement,
  type Span,
} from './svg';

const PINE_BARK = '#59423E';
/** Needle pads as x, y and half width. */
const PINE_PADS = [
  [-74, -112, 46],
  [78, -138, 52],
  [-52, -176, 50],
  [52, -202, 42],
  [0, -238, 48],
];

function drawPinePad(x: number, y: number, halfWidth: number, topColor: string): Markup {
  const drawMounds = (offset: number, inset: number, color: string): Markup =>
    repeatBetween(inset - halfWidth, halfWidth - inset * 2, 15, moundX =>
      drawEllipse(
        x + moundX,
        y - offset - 14 * Math.cos((moundX / halfWidth) * 1.5),
        14,
        10,
        color,
      ),
    );
  return [
    drawEllipse(x, y, halfWidth + 6, 11, shadeColor(COLORS.pine, 0.28)),
    drawEllipse(x, y - 6, halfWidth, 9, COLORS.pine),
    drawMounds(3, 0, COLORS.pine),
    drawMounds(7, 10, topColor),
    repeatBetween(-halfWidth, halfWidth, 17, (tuftX, index) =>
      drawStroke(
        `M${x + tuftX - 5} ${y - 7 - (index % 2) * 5}l5 5v-7m0 7l5 -5`,
        tintColor(COLORS.pine, 0.3),
        1,
      ),
    ),
  ];
}

/** A trained black pine, about 270 wide and 270 high. */
export function drawPine({
  hasSnow = false,
  ...placement
}: Placement & { hasSnow?: boolean }): Markup {
  return placeAt(
    placement,
    drawPath(
      'M-18 0Q-14 -44 8 -84Q20 -112 -6 -152Q-20 -190 -2 -236h8Q-6 -192 10 -158Q40 -112 26 -76Q10 -40 16 0z',
      PINE_BARK,
    ),
    drawStroke(
      'M16 -90Q-30 -88 -70 -110M22 -116Q50 -118 76 -136M0 -156Q-24 -160 -50 -174M-2 -186Q24 -186 50 -200',
      PINE_BARK,
      6,
    ),
    drawStroke(
      'M-6 -14l2 -12M2 -42l5 -12M16 -76l3 -10M12 -124l-5 -10',
      tintColor(PINE_BARK, 0.2),
      3,
    ),
    PINE_PADS.map(([x, y, halfWidth]) =>
      drawPinePad(x, y, halfWidth, hasSnow ? '#F6F9FD' : '#5C9562'),
    ),
  );
}

/** Yukitsuri: the cone of ropes that carries a pine's snow. Give it the pine's placement. */
export function drawSnowRopes(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-2.5, -390, 5, 390, COLORS.paleWood),
    repeatBetween(-155, 155, 22, x =>
      drawStroke(`M0 -380L${x} ${-84 - Math.abs(x) * 0.14}`, '#DDB96E', 1.3),
    ),
    drawPath('M-8 -372l5 -30h6l5 30z', COLORS.ochre),
  );
}

/** About 240 wide and 310 high. */
export function drawWillow({
  color = '#8DBA62',
  ...placement
}: Placement & { color?: string }): Markup {
  const random = createRandomFrom(placement.x);
  const drawFronds = (spacing: number, frondColor: string): Markup =>
    repeatBetween(-120, 120, spacing, x => {
      const top = -292 + (x * x) / 190 + random() * 22;
      const length = 90 + random() * 70;
      return [
        drawStroke(
          `M${x * 0.2} -256Q${x} ${top - 44} ${x} ${top + 20}v${length - 20}`,
          frondColor,
          1.8,
        ),
        repeatBetween(top, top + length, 9, (y, index) =>
          drawEllipse(x + (index % 2 ? 2.6 : -2.6), y, 2.8, 8, frondColor),
        ),
      ];
    });
  return placeAt(
    placement,
    drawFronds(11, shadeColor(color)),
    drawPath(
      'M-14 0Q4 -90 -8 -170L-30 -250l6 -2L2 -190L22 -262l6 2L10 -168Q20 -80 14 0z',
      PINE_BARK,
    ),
    drawFronds(19, color),
    drawFronds(33, tintColor(color, 0.3)),
  );
}

export function drawBambooGrove({ height, ...span }: Span & { height: number }): Markup {
  const random = createRandomFrom(span.left, height);
  const drawCulm = (x: number, color: string): Markup =>
    placeAt(
      { x, y: 0, rotation: random() * 6 - 3, scale: 0.85 + random() * 0.15 },
      drawRect(-5, -height, 10, height, color, 4),
      repeatBetween(-height, 0, 46, y => drawRect(-6, y, 12, 2.5, tintColor(color, 0.4))),
      scatterItems(
        { x: -26, y: -height, width: 52 + random(), height: height * 0.45 },
        7,
        (leafX, leafY) =>
          repeatTimes(3, index =>
            placeAt(
              { x: leafX, y: leafY, rotation: index * 36 + (leafX < 0 ? 100 : 0) },
              drawPath('M0 0q16 -7 34 0q-18 6 -34 0z', color),
            ),
          ),
      ),
    );
  return placeAcross(span, width =>
    ['#3F7A55', '#5F9C5A', '#8DBE68'].map((color, depth) =>
      repeatBetween(0, width, 26 + depth * 14, x => drawCulm(x + random() * 16 - 8, color)),
    ),
  );
}
