/** Kyoto in mid-May: green maples, wisteria, azaleas and the hills around the city. */
import {
  COLORS,
  drawCircle,
  drawForegroundBed,
  drawGroundShadow,
  drawHills,
  drawLeafMass,
  drawPlasterWall,
  drawRect,
  drawStroke,
  drawTree,
  mixColors,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  tintColor,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

const WISTERIA_COLORS = ['#8E6CC4', '#AE8FDC', '#CDB6EE'];

export function drawGreenMaple(placement: Placement): Markup {
  return drawTree({ ...placement, species: 'maple', foliage: 'spring' });
}

function drawWisteriaRaceme(placement: Placement, color: string): Markup {
  return placeAt(
    placement,
    repeatTimes(9, row => [
      drawCircle(row * 0.45 - 4, row * 7, 6 - row * 0.45, tintColor(color, 0.2)),
      drawCircle(4 - row * 0.45, row * 7 + 3, 6 - row * 0.45, color),
    ]),
  );
}

/** A pergola in flower, 235 high. */
export function drawWisteriaTrellis(span: Span): Markup {
  return placeAcross(span, width => [
    drawGroundShadow(width / 2, 0, width),
    [12, width - 20].map(x => drawRect(x, -204, 8, 204, COLORS.darkWood)),
    drawStroke('M28 -2q-26 -40 -6 -76t-8 -70q0 -40 50 -56', '#7A5C48', 7),
    drawLeafMass(
      [0.08, 0.25, 0.42, 0.59, 0.76, 0.92].map(fraction => ({
        x: width * fraction,
        y: -214,
        radius: 32,
      })),
      'spring',
    ),
    drawRect(-8, -204, width + 16, 6, COLORS.wood),
    repeatBetween(-4, width + 4, 15, (x, index) =>
      drawWisteriaRaceme(
        { x, y: -200, scale: 0.7 + ((index * 7) % 5) * 0.12 },
        WISTERIA_COLORS[index % 3],
      ),
    ),
  ]);
}

export function drawAzaleaBed(width: number): Markup {
  return drawForegroundBed({
    left: 0,
    right: width,
    foliage: 'spring',
    flowerColors: ['#E0609C', COLORS.white, WISTERIA_COLORS[0]],
    grassColor: '#7FAA5E',
  });
}

/** Three ridges that fade towards `hazeColor`. */
export function drawBasinHills(span: Span, hazeColor: string): Markup {
  return repeatTimes(3, index =>
    drawHills({
      ...span,
      left: span.left - index * 130,
      height: 390 - index * 62,
      peakSpacing: 430 - index * 70,
      color: mixColors('#57937A', hazeColor, 0.74 - index * 0.19),
    }),
  );
}

/** Five white lines mark the wall of a temple or palace of the highest rank. */
export function drawLinedWall(span: Span & { height: number }): Markup {
  return [
    drawPlasterWall({ ...span, wallColor: '#DDB883' }),
    placeAcross(span, width =>
      repeatTimes(5, index =>
        drawRect(0, -span.height * (0.34 + index * 0.09), width, span.height / 50, COLORS.white),
      ),
    ),
  ];
}
