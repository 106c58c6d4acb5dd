/** What stands on the snowy plaza outside Kanazawa Station. */
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawPicture,
  drawRect,
  drawStroke,
  drawWater,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  shadeColor,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawSnowCap, drawSnowDrift } from './winter';

/** Two snowballs under a bucket, 150 high. */
export function drawSnowman(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 110),
    mirrorHorizontally(drawStroke('M34 -58l26 -24m-10 9l13 2', COLORS.darkWood, 3.4)),
    [
      [-42, 44],
      [-100, 31],
    ].map(([y, radius]) => [
      drawCircle(0, y, radius, '#B9C8E2'),
      drawCircle(-2.5, y - 2, radius - 4, '#FFFFFF'),
    ]),
    drawPath('M-16 -130l10 -22l26 8l0 25z', COLORS.blue),
    drawStroke('M-24 -77q24 12 48 0m-10 5l6 24', COLORS.teal, 9),
    [
      [-11, -105],
      [10, -105],
      [-2, -50],
      [-2, -32],
    ].map(([x, y]) => drawCircle(x, y, 3.8, COLORS.ink)),
    drawPath('M-2 -101l18 5l-18 4z', COLORS.orange),
    drawStroke('M-9 -88q8 5 16 0', COLORS.ink, 2),
  );
}

/** Hangs by its cord from its placement: 54 wide and 78 long. */
export function drawMitten(placement: Placement): Markup {
  const color = '#E23C40';
  return placeAt(
    placement,
    drawStroke('M0 0v14', COLORS.paper, 2),
    drawRect(-19, 20, 38, 58, color, 18),
    drawStroke('M12 38l15 14', color, 14),
    drawRect(-18, 12, 36, 16, COLORS.white, 5),
    drawStroke('M0 42v20M-9 47l18 10M9 47l-18 10', COLORS.white, 2.2),
  );
}

/** A three-day forecast, 156 wide and 212 high. */
export function drawWeatherBoard(placement: Placement): Markup {
  return placeAt(
    placement,
    mirrorHorizontally(drawRect(54, -80, 8, 80, COLORS.steel)),
    drawRect(-75, -202, 150, 128, COLORS.indigo, 6),
    drawLettering('天気予報', { x: 0, y: -177, size: 23, color: COLORS.white, weight: 0.04 }),
    ['snowflake', 'cloud-with-rain', 'sun'].map((picture, index) =>
      placeAt(
        { x: (index - 1) * 47, y: -82 },
        drawRect(-22, -76, 44, 76, '#1C2848', 4),
        drawPicture(picture, { x: 0, y: -32, size: 42 }),
        drawLettering(`${'０３６'[index]}度`, { x: -1, y: -14, size: 16, color: COLORS.white }),
      ),
    ),
    drawSnowCap({ left: -75, right: 75, y: -202 }),
  );
}

/** A rack of umbrellas to borrow, 120 wide and 130 high. */
export function drawUmbrellaRack(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 130),
    [COLORS.red, COLORS.gold, COLORS.teal, COLORS.purple, COLORS.blue].map((color, index) =>
      placeAt(
        { x: index * 22 - 44, y: 0, rotation: index * 2 - 4 },
        drawStroke('M0 -4V-114q6 -12 12 0', COLORS.darkWood, 3),
        drawPath('M0 -8L-11 -90l11 -6l11 6z', color),
      ),
    ),
    drawStroke('M-58 0V-52H58V0M-58 -10H58', COLORS.steel, 4),
  );
}

/** The road along the bottom edge, kept clear by sprinklers in its centre line. */
export function drawSprinklerRoad(width: number): Markup {
  return [
    drawWater({ x: 0, y: 724, width, height: 76 }, { color: '#5C6478', farColor: '#7E889C' }),
    drawSnowDrift({ left: -20, right: width + 20, y: 724 }),
    repeatBetween(0, width, 130, x =>
      placeAt(
        { x, y: 778 },
        drawEllipse(0, 1, 54, 8, '#B4C8E050'),
        drawEllipse(0, 0, 7, 3, COLORS.concrete),
        mirrorHorizontally(drawStroke('M0 0Q20 -52 42 0M0 0Q9 -40 20 5', '#E2F0FCD0', 2)),
      ),
    ),
  ];
}

/** A duffel coat on a hanger, which hangs from its placement: 100 wide and 140 long. */
export function drawWinterCoat(placement: Placement): Markup {
  const color = '#DDA45A';
  return placeAt(
    placement,
    drawStroke('M0 0v16', COLORS.concrete, 2.4),
    mirrorHorizontally(
      drawStroke('M26 32Q40 56 41 98', shadeColor(color, 0.14), 17),
      drawPath('M0 18L30 24L36 140H0z', color),
      drawRect(13, 100, 17, 20, shadeColor(color, 0.14), 3),
      drawStroke('M2 36Q22 26 14 16H0', COLORS.paper, 10),
    ),
    drawRect(-1, 40, 2, 100, shadeColor(color, 0.3)),
    [54, 72, 90].map(y => drawStroke(`M-11 ${y}h22m-8 -4v8`, COLORS.darkWood, 2.6)),
  );
}
