/** Mount Shosha with Engyō-ji's Maniden and the ropeway, and the rice fields below. */
import {
  COLORS,
  createRandomFrom,
  drawBalustrade,
  drawCircle,
  drawCurvedRoof,
  drawPath,
  drawRect,
  drawScallopedEllipse,
  drawStoneWall,
  drawStroke,
  drawTempleWall,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  tintColor,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

const OLD_TIMBER = '#7A563E';
const FOREST_COLORS = [
  '#6C9A72',
  '#7FA878',
  '#5E8E6E',
  '#8FB07A',
  '#6C9A72',
  '#C9B264',
  '#7FA878',
  '#CF8F5C',
];

/** A wooded mountain, 1,400 wide and 370 high. */
export function drawMountShosha(placement: Placement): Markup {
  const random = createRandomFrom(placement.x);
  return placeAt(
    placement,
    drawPath('M-700 0L-100 -340H100L700 0z', FOREST_COLORS[2]),
    repeatTimes(13, row => {
      const halfWidth = 130 + row * 48;
      return repeatBetween(-halfWidth, halfWidth, 50, x =>
        drawScallopedEllipse(
          { x: x + random() * 20, y: row * 27 - 338 + random() * 16, radius: 30 + random() * 10 },
          FOREST_COLORS[Math.floor(random() ** 1.8 * FOREST_COLORS.length)],
        ),
      );
    }),
  );
}

/** The hall on its lattice of stilts, 340 wide and 270 high. */
export function drawManiden(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-126, -112, 252, 104, '#3F403C'),
    [-88, -62, -36].map(y => drawRect(-140, y, 280, 5, OLD_TIMBER)),
    repeatBetween(-144, 144, 32, x => drawRect(x - 4, -112, 8, 106, tintColor(OLD_TIMBER))),
    drawStoneWall({ left: -156, right: 156, y: 10, height: 28, stoneSize: 13 }),
    drawTempleWall(230, -114, 70, OLD_TIMBER),
    drawRect(-150, -118, 300, 9, OLD_TIMBER),
    drawBalustrade({ left: -148, right: 148, y: -118, height: 20, color: COLORS.paleWood }),
    drawCurvedRoof({ x: 0, y: -186, width: 340, topWidth: 180, height: 74, gableFraction: 0.36 }),
  );
}

/** A cable that climbs 600 to the right and 170 up, with its mast and one cabin. */
export function drawRopeway(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke(
      'M196 150L212 -62h12L240 150M200 110l34 -36l-26 -34l20 -34l-16 -34M198 -62h40',
      '#E8ECEA',
      3.5,
    ),
    drawStroke('M0 0L600 -170M0 7L600 -163', COLORS.steel, 1.6),
    drawRect(572, -184, 62, 44, COLORS.plaster),
    drawRect(572, -176, 28, 28, COLORS.steel),
    drawRect(564, -192, 78, 10, COLORS.brick, 2),
    [580, 620].map(x => drawScallopedEllipse({ x, y: -130, radius: 24 }, FOREST_COLORS[1])),
    placeAt(
      { x: 400, y: -112 },
      drawStroke('M-14 3L14 -5M0 0V26', COLORS.ink, 4),
      drawRect(-36, 24, 72, 52, COLORS.white, 10),
      drawRect(-36, 56, 72, 20, COLORS.vermilion, 7),
      [-30, -9, 12].map(x => drawRect(x, 32, 18, 20, COLORS.blue, 3)),
    ),
  );
}

/** Hasa: sheaves of rice drying over a rail, 170 wide and 70 high. */
export function drawRiceRack(placement: Placement): Markup {
  return placeAt(
    placement,
    mirrorHorizontally(drawStroke('M0 -58H88M66 0L82 -72M90 0L72 -72', COLORS.darkWood, 3)),
    repeatBetween(-70, 70, 14, (x, index) => [
      drawPath(`M${x - 5} -68h10l-1 9l7 42q-11 6 -22 0l7 -42z`, index % 2 ? '#E3B64E' : '#C9973A'),
      drawRect(x - 5, -60, 10, 3, COLORS.wood),
    ]),
  );
}

/** Rows of stubble, from `y` down to the street. */
export function drawStubbleField(span: Span): Markup {
  return placeAcross(span, width => [
    drawRect(0, 0, width, 110, '#E0CB8C'),
    [0, 38].map(y => drawRect(0, y, width, 6, '#A5B468')),
    [18, 30, 58, 74, 92].map(y =>
      repeatBetween(0, width, 14 + y / 8, x =>
        drawStroke(`M${x - 2} ${y - 5}l2 5l2 -5`, '#B79C56', 1.6),
      ),
    ),
  ]);
}

/** A scarecrow in a straw hat, 110 high. */
export function drawScarecrow(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M0 0V-80M-42 -66H42', COLORS.wood, 4),
    drawPath('M-34 -74H34v18H15l3 28H-18l3 -28H-34z', COLORS.indigo),
    drawCircle(0, -85, 12, COLORS.white),
    mirrorHorizontally(drawCircle(4, -84, 1.5, COLORS.ink)),
    drawPath('M-26 -89L0 -110L26 -89z', COLORS.gold),
  );
}
