/** Kumamoto Castle's towers: black boards, white eaves and very large gables. */
import {
  COLORS,
  drawCurvedRoof,
  drawGable,
  drawPath,
  drawPlanks,
  drawPlasterWall,
  drawRect,
  drawStoneWall,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

export const BLACK_CASTLE = {
  boardColor: '#2F303B',
  roofColor: '#69707E',
  ornamentColor: '#4C5260',
};
const { boardColor, roofColor, ornamentColor } = BLACK_CASTLE;

interface Storey {
  y: number;
  width: number;
  height: number;
}

function drawBoardedWall({ y, width, height }: Storey): Markup {
  const left = -width / 2;
  return placeAt(
    { x: 0, y: y - height },
    drawRect(left, 0, width, height, COLORS.white),
    drawRect(left, 20, width, height - 20, boardColor),
    repeatBetween(left, -left, 8, x => drawRect(x, 20, 1.2, height - 20, '#484A58')),
    repeatBetween(left + 6, -left - 6, 34, x => [
      drawRect(x - 8, 23, 16, 11, '#15151D'),
      drawPath(`M${x - 8} 20h16l3 6h-22z`, '#6A6D7C'),
    ]),
    drawRect(-left - 14, 0, 14, height, SHADOW),
  );
}

function drawRoofedStorey(storey: Storey, topWidth: number, roofHeight: number): Markup {
  return [
    drawBoardedWall(storey),
    drawCurvedRoof({
      x: 0,
      y: storey.y - storey.height,
      width: storey.width + 46,
      topWidth,
      height: roofHeight,
      roofColor,
      eaveColor: COLORS.white,
    }),
  ];
}

function drawLookout(y: number, width: number): Markup {
  return [
    drawBoardedWall({ y, width, height: 50 }),
    repeatBetween(-width / 2 + 6, width / 2 - 6, 19, x =>
      drawRect(x - 6, y - 26, 12, 11, '#E9DDBE'),
    ),
    drawCurvedRoof({
      x: 0,
      y: y - 50,
      width: width + 44,
      topWidth: width * 0.8,
      height: 36,
      gableFraction: 0.42,
      roofColor,
      ornamentColor,
      eaveColor: COLORS.white,
    }),
  ];
}

function drawBoardedGable(y: number, width: number): Markup {
  return [
    drawGable({ x: 0, y, width, shape: 'pointed', roofColor }),
    drawPath(
      `M${-width * 0.24} ${y + 2}L0 ${y - width * 0.19}L${width * 0.24} ${y + 2}z`,
      boardColor,
    ),
  ];
}

/** 290 wide and 360 high. Its lowest floor overhangs the rampart on beams. */
export function drawGreatKeep(placement: Placement): Markup {
  return placeAt(
    placement,
    drawLookout(-240, 120),
    drawRoofedStorey({ y: -200, width: 124, height: 30 }, 120, 12),
    drawGable({ x: 0, y: -230, width: 84, shape: 'arched', roofColor }),
    drawRoofedStorey({ y: -120, width: 190, height: 50 }, 124, 34),
    drawBoardedGable(-174, 124),
    drawRoofedStorey({ y: -52, width: 236, height: 42 }, 190, 28),
    drawBoardedGable(-98, 156),
    drawRoofedStorey({ y: 0, width: 244, height: 44 }, 236, 11),
    repeatBetween(-122, 122, 14, x => drawRect(x - 3, 0, 6, 7, COLORS.white)),
  );
}

/** 230 wide and 240 high. */
export function drawSmallKeep(placement: Placement): Markup {
  return placeAt(
    placement,
    drawLookout(-132, 102),
    drawRoofedStorey({ y: -58, width: 164, height: 44 }, 102, 32),
    drawBoardedGable(-106, 104),
    drawRoofedStorey({ y: 0, width: 184, height: 48 }, 164, 13),
  );
}

/** Musha-gaeshi: a rampart that starts gently and ends vertical, with dressed corner stones. */
export function drawCurvedRampart({
  height,
  color = '#9B9992',
  ...span
}: Span & { height: number; color?: string }): Markup {
  const slope = 0.42;
  const lean = height * slope;
  const courseCount = Math.round(height / 15);
  return [
    drawStoneWall({ ...span, height, color, slope, stoneSize: 16 }),
    placeAcross(span, width =>
      placeAt(
        { x: width / 2, y: 0 },
        mirrorHorizontally(
          repeatTimes(courseCount, index => {
            // These points lie on the quadratic curve of drawStoneWall's edge.
            const [lower, upper] = [index + 0.08, index + 1].map(course => {
              const t = course / courseCount;
              return {
                x: lean * t * (1.7 - 0.7 * t) - width / 2,
                y: -height * t * (0.9 + 0.1 * t),
              };
            });
            return drawPath(
              `M${lower.x} ${lower.y}L${upper.x} ${upper.y}h${index % 2 ? 16 : 32}V${lower.y}z`,
              tintColor(color, 0.3),
            );
          }),
        ),
      ),
    ),
  ];
}

/** A tiled wall with black boards below white plaster, 66 high. */
export function drawLongWall(span: Span): Markup {
  return [
    drawPlasterWall({ ...span, height: 52, roofColor }),
    placeAcross(span, width => drawPlanks({ x: 0, y: -28, width, height: 28 }, boardColor)),
  ];
}
