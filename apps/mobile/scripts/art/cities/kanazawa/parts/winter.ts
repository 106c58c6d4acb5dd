/** January in Kanazawa: snow on roofs, trees and the ground, and red camellias. */
import type { RandomSource } from '../../../../../src/lib/random';
import {
  applyOpacity,
  COLORS,
  createRandomFrom,
  drawCircle,
  drawCrest,
  drawEllipse,
  drawGround,
  drawParticles,
  drawPath,
  drawPine,
  drawRect,
  drawScallopedEllipse,
  drawSnowRopes,
  drawStroke,
  GROUND_Y,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

export const SNOW_COLOR = '#F8FAFD';
const SNOW_SHADOW_COLOR = '#CFDAEC';
/** Kanazawa's glazed black tiles, under snow. */
export const SNOWY_ROOF = { roofColor: '#383B48', hasSnow: true };
const CAMELLIA_CENTERS = [
  [-32, -26],
  [-12, -50],
  [4, -22],
  [22, -46],
  [36, -18],
  [-16, -10],
];

/** Snow lying along a ledge at `y`. */
export function drawSnowCap(span: Span): Markup {
  return placeAcross(span, width => [
    drawRect(-3, -10, width + 6, 12, SNOW_COLOR, 6),
    repeatBetween(2, width - 2, 26, (x, index, size) =>
      drawEllipse(x, 0, size * 0.56, 4 + (index % 3) * 1.6, SNOW_COLOR),
    ),
  ]);
}

/** Snow heaped along the foot of a wall. */
export function drawSnowDrift({ left, right, y = GROUND_Y }: Span): Markup {
  const random = createRandomFrom(left, right);
  return repeatBetween(left, right, 74, x =>
    placeAt(
      { x, y, scale: 0.7 + random() * 0.5 },
      drawPath('M-62 6Q-30 -20 0 -20T62 6Q0 13 -62 6z', SNOW_SHADOW_COLOR),
      drawPath('M-62 6Q-30 -20 0 -20Q26 -16 30 0Q-10 9 -62 6z', SNOW_COLOR),
    ),
  );
}

/** 110 wide and 90 high. */
export function drawCamellia(placement: Placement): Markup {
  return placeAt(
    placement,
    drawScallopedEllipse({ x: 0, y: -26, radius: 50 }, '#274E44'),
    drawScallopedEllipse({ x: -3, y: -48, radius: 42 }, '#376A54'),
    drawPath(
      'M-46 -52Q-40 -88 0 -88T44 -54q-8 6 -18 -6q-12 8 -24 -4q-14 4 -24 -2q-10 18 -24 14z',
      SNOW_COLOR,
    ),
    drawPath('M44 -54q-8 6 -18 -6q-12 8 -24 -4q22 2 26 -17q14 9 16 27z', SNOW_SHADOW_COLOR),
    CAMELLIA_CENTERS.map(([x, y]) => [
      drawCircle(x, y, 5.5, '#B82434'),
      drawCrest(x, y, 8.5, '#E03A44'),
      drawCircle(x, y, 2.4, COLORS.gold),
    ]),
  );
}

function drawSnowyBranch(length: number, remainingForks: number, random: RandomSource): Markup {
  const branch = `M0 0q${random() * 16 - 8} ${-length / 2} 0 ${-length}`;
  const thickness = 1.5 * 1.55 ** remainingForks;
  return [
    placeAt({ x: -2, y: -2 }, drawStroke(branch, SNOW_COLOR, thickness + 1.5)),
    remainingForks > 0 &&
      [-1, 1].map(side =>
        placeAt(
          { x: 0, y: -length, rotation: side * (14 + random() * 20) },
          drawSnowyBranch(length * (0.6 + random() * 0.2), remainingForks - 1, random),
        ),
      ),
    drawStroke(branch, '#54464A', thickness),
  ];
}

/** A bare tree with snow on every twig, about 300 wide and 340 high. */
export function drawSnowyTree(placement: Placement): Markup {
  return placeAt(placement, drawSnowyBranch(116, 6, createRandomFrom(placement.x)));
}

/** A pine under its cone of ropes, 310 wide and 402 high. */
export function drawRopedPine(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPine({ x: 0, y: 0, hasSnow: true }),
    drawSnowRopes({ x: 0, y: 0 }),
    drawStroke('M-145 -104Q0 -68 145 -104', COLORS.paleWood, 2.4),
  );
}

/** Snow-covered ground with a trail of footprints. */
export function drawSnowyGround(width: number): Markup {
  return [
    drawGround({ left: 0, right: width, surface: 'snow', color: '#E9EFF8' }),
    repeatBetween(0, width, 30, (x, index) =>
      drawEllipse(x, 672 + Math.sin(x / 170) * 16 + (index % 2) * 8, 8, 2.8, '#BFCCE2'),
    ),
  ];
}

/** The planting along the bottom edge of a scene. */
export function drawCamelliaBed(width: number): Markup {
  return [
    drawSnowDrift({ left: 0, right: width, y: 764 }),
    repeatBetween(0, width, 128, (x, index) =>
      drawCamellia({ x, y: 808, scale: 0.8 + (index % 3) * 0.16, flip: index % 2 === 0 }),
    ),
  ];
}

/** Flakes avoid y 360 to 490, where one beside a shop's kana would read as a diacritic. */
export function drawSnowfall(width: number, flakeCount: number): Markup {
  return [
    drawParticles('snow', { x: 0, y: 0, width, height: 360 }, flakeCount),
    drawParticles('snow', { x: 0, y: 490, width, height: 310 }, flakeCount / 2),
  ];
}

/** Distant houses under snow. */
export function drawSnowyRooftops({ color, ...span }: Span & { color: string }): Markup {
  return placeAcross(span, width =>
    repeatBetween(0, width, 84, (x, index) =>
      placeAt(
        { x, y: -((index * 7) % 4) * 11 },
        drawRect(-43, 0, 86, 260, color),
        drawPath('M-52 2l20 -28h64l20 28z', '#EEF2F9'),
        drawRect(-52, 1, 104, 4, shadeColor(color)),
        [-26, 8].map((offset, side) =>
          drawRect(offset, 16, 18, 14, (index + side) % 3 ? shadeColor(color) : COLORS.lamplight),
        ),
      ),
    ),
  );
}

/** Banks of snow cloud that hang from the top of the sky. */
export function drawLowClouds({ left, right }: Span, color: string): Markup {
  const random = createRandomFrom(left, right);
  return [150, 80].map(y =>
    applyOpacity(
      0.3,
      drawRect(left, 0, right - left, y, color),
      repeatBetween(left, right, 130, x =>
        drawEllipse(x, y, 100 + random() * 30, 22 + random() * 34, color),
      ),
    ),
  );
}
