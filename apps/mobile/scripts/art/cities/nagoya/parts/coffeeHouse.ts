/** Mizuno's coffee house and its morning service. */
import type { SceneRect } from '../../../../../src/data/sceneTypes';
import {
  clipToShape,
  COLORS,
  createRandomFrom,
  drawArch,
  drawAwning,
  drawCircle,
  drawEllipse,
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
  HIGHLIGHT,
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

/** A pedestal table under a cloth, 100 wide and 62 high. */
export function drawCafeTable({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 90),
    drawStroke('M0 -44V-14M-22 -2Q0 -24 22 -2', COLORS.ink, 5),
    drawPath('M-46 -62h92l5 24H-51z', color),
    repeatBetween(-46, 46, 15, x => drawRect(x - 3.5, -62, 7, 24, HIGHLIGHT)),
    drawRect(-48, -53, 96, 7, HIGHLIGHT),
  );
}

function drawSaucer(): Markup {
  return drawPath('M-38 -8h76q-8 8 -22 8h-32q-14 0 -22 -8z', COLORS.white);
}

export function drawCoffeeCup(placement: Placement): Markup {
  return placeAt(
    placement,
    drawSaucer(),
    drawStroke('M22 -36q18 -2 14 11q-4 8 -18 7', COLORS.white, 5),
    drawPath('M-26 -44h52q0 36 -20 36h-12q-20 0 -20 -36z', COLORS.white),
    drawStroke('M-22 -27q22 7 44 0', COLORS.blue, 3),
    drawEllipse(0, -44, 26, 8, COLORS.white),
    drawEllipse(0, -44, 22, 6, '#4A2A1C'),
    drawStroke('M-8 -56q-6 -7 0 -12t0 -12M8 -56q-6 -7 0 -12t0 -12', '#FFFFFFD0', 3),
  );
}

export function drawThickToast(placement: Placement): Markup {
  const drawSlice = (x: number, y: number, scale: number, color: string): Markup =>
    placeAt({ x, y, scale }, drawPath('M-24 0V-36C-38 -62 38 -62 24 -36V0z', color));
  return placeAt(
    placement,
    drawSaucer(),
    drawSlice(8, -8, 1, '#B4702F'),
    drawSlice(-5, -8, 1, '#D38E3E'),
    drawSlice(-5, -12, 0.85, '#FCE9BC'),
    drawEllipse(-5, -34, 15, 16, '#F0C274'),
    drawRect(-12, -41, 15, 12, '#FFF07E', 2),
  );
}

export function drawBoiledEgg(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M0 -68C22 -68 32 -18 0 -18S-22 -68 0 -68z', '#EADCC8'),
    drawPath('M-1 -68C16 -66 20 -20 -4 -20C-30 -22 -21 -68 -1 -68z', '#FFFDF6'),
    drawPath('M-22 -30h44q-2 18 -17 21l10 9h-30l10 -9q-15 -3 -17 -21z', '#6FB0DC'),
    drawRect(-22, -31, 44, 4, COLORS.blue, 2),
  );
}

/** A newspaper on a reading stick, which hangs from its placement: 84 wide and 92 long. */
export function drawNewspaper(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-32, 4, 68, 88, COLORS.concrete),
    drawRect(-35, 2, 68, 87, COLORS.white),
    [12, 38, 64].map(y =>
      repeatBetween(-31, 30, 4.6, x => drawRect(x - 0.8, y, 1.6, 21, '#8C8C94')),
    ),
    drawPlaque('新聞', {
      x: 18,
      y: 34,
      size: 16,
      isVertical: true,
      color: COLORS.ink,
      textColor: COLORS.white,
      frameColor: COLORS.white,
    }),
    drawRect(-31, 36, 32, 25, COLORS.glass),
    drawPath('M-31 61l13 -18l8 10l4 -5l7 13z', COLORS.steel),
    drawRect(-42, 0, 84, 6, COLORS.paleWood, 3),
  );
}
