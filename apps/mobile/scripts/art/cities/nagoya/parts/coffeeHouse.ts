/** Mizuno's brick coffee house. */
import type { SceneRect } from '../../../../../src/data/sceneTypes';
import {
  clipToShape,
  COLORS,
  createRandomFrom,
  drawArch,
  drawAwning,
  drawCircle,
  drawGlassWindow,
  drawGlow,
  drawGradient,
  drawGroundShadow,
  drawLeafMass,
  drawPath,
  drawPlanks,
  drawPlaque,
  drawRect,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';

const GLASS_COLORS = ['#E8A93C', '#4E9C8C', '#D2584A', '#F6E2A8', '#5480C0'];

export function drawBrickWall(rect: SceneRect, color: string): Markup {
  const wall = drawRect(rect.x, rect.y, rect.width, rect.height, tintColor(color, 0.25));
  const random = createRandomFrom(rect.width, rect.height);
  return [
    wall,
    clipToShape(
      wall,
      repeatBetween(rect.y, rect.y + rect.height, 13, (y, row) =>
        repeatBetween(rect.x - 30, rect.x + rect.width, 30, (x, _, size) =>
          drawRect(x - (row % 2) * 15, y - 6, size - 1.6, 11.6, shadeColor(color, random() * 0.14)),
        ),
      ),
    ),
  ];
}

function drawStainedGlass({ x, y, width, height }: SceneRect): Markup {
  const pane = drawArch(x, y, width, height, COLORS.interior);
  return [
    pane,
    clipToShape(
      pane,
      repeatTimes(Math.ceil(height / 13) + 1, row =>
        repeatTimes(Math.ceil(width / 18) + 1, column =>
          drawPath(
            `M${x + column * 18 - (row % 2) * 9} ${y + row * 13 - 12}l8 12l-8 12l-8 -12z`,
            GLASS_COLORS[(row * 2 + column) % GLASS_COLORS.length],
          ),
        ),
      ),
    ),
  ];
}

function drawBoothWindow(x: number): Markup {
  const pane = { x: x - 66, y: -168, width: 132, height: 100 };
  return drawGlassWindow(pane, COLORS.darkWood, [
    drawGradient(pane, ['#8A5A3C', '#E0AC68']),
    placeAt(
      { x, y: -68 },
      drawGlow(0, -58, 46),
      drawPath('M-1 -100h2v28q14 2 16 16h-34q2 -14 16 -16z', COLORS.lamplight),
      mirrorHorizontally(
        drawRect(38, -40, 22, 50, '#962F38', 8),
        drawPath('M66 -100H40q2 50 26 66z', COLORS.paper),
      ),
    ),
  ]);
}

/** 620 wide and 385 high. The door is 170 left of `x`, and the wall above it is free for the sign. */
export function drawCoffeeHouse(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-310, 0, 620, 10, SHADOW),
    drawBrickWall({ x: -310, y: -350, width: 620, height: 350 }, '#AC523C'),
    drawTiledRoof({ left: -316, right: 316, y: -346, height: 32, roofColor: '#3F7466' }),
    [50, 140, 230].map(x => [
      drawArch(x - 33, -322, 66, 96, COLORS.plaster),
      drawStainedGlass({ x: x - 27, y: -316, width: 54, height: 84 }),
    ]),
    drawArch(-226, -192, 112, 192, COLORS.plaster),
    drawArch(-216, -182, 92, 182, COLORS.darkWood),
    drawStainedGlass({ x: -203, y: -169, width: 66, height: 122 }),
    drawRect(-134, -88, 4, 30, COLORS.gold, 2),
    drawPlanks({ x: -94, y: -66, width: 396, height: 66 }, COLORS.darkWood),
    [-22, 104, 230].map(drawBoothWindow),
    drawAwning({ x: -102, y: -208, width: 410, height: 42 }, '#2F6E58', COLORS.paper),
    drawPlaque('喫茶みずの', {
      x: -268,
      y: -122,
      size: 22,
      isVertical: true,
      color: COLORS.darkWood,
      textColor: COLORS.lamplight,
      frameColor: COLORS.gold,
    }),
    drawLeafMass(
      [
        [296, -330],
        [286, -296],
        [300, -262],
        [258, -338],
      ].map(([x, y]) => ({ x, y, radius: 24 })),
      'summer',
    ),
  );
}

/** The revolving yellow lamp that shows a Nagoya coffee house is open, 190 high. */
export function drawRevolvingLamp(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 60),
    drawStroke('M0 -30V-2m-20 0h40', COLORS.steel, 5),
    drawGlow(0, -172, 62, '#FFD23C'),
    mirrorHorizontally(drawPath('M0 -172l56 -16v32z', '#FFE68070')),
    drawArch(-12, -188, 24, 30, '#FFC81E'),
    drawCircle(-2, -173, 5, COLORS.white),
    drawRect(-15, -160, 30, 8, COLORS.steel, 2),
    drawPlaque('モーニング', {
      x: 0,
      y: -90,
      size: 22,
      isVertical: true,
      color: COLORS.white,
      textColor: COLORS.darkWood,
    }),
  );
}
