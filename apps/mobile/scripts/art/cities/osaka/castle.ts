/** Osaka Castle on the night of the Tenjin Festival: stalls, fireworks, the keep and the Sakura gate. */
import {
  applyLight,
  applyOpacity,
  COLORS,
  createSpots,
  drawBanner,
  drawFirework,
  drawForegroundBed,
  drawGlow,
  drawGround,
  drawLanternString,
  drawPaperLantern,
  drawPlasterWall,
  drawSkyline,
  drawStall,
  drawStars,
  drawStoneWall,
  drawStroke,
  drawTree,
  getFarWidth,
  getGateRect,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawFoxFace } from '../kyoto/parts/shrineProps';
import { drawOsakaKeep, drawSakuraGate } from './parts/castleKeep';
import {
  drawCarvedStone,
  drawDrumTower,
  drawFestivalMask,
  drawWillowFirework,
} from './parts/festivalProps';
import { drawBulbRow, drawLightPool, NEON } from './parts/nightStreet';

const WIDTH = 2400;
const KEEP_X = 1200;
const GATE = { x: 2090, y: 584, scale: 1.1 };
const NIGHT_LIGHT = '#7C80BC';
const LANTERN_LIGHT = '#D8C4D0';
const FIREWORK_COLORS = [NEON.magenta, NEON.cyan, NEON.orange, NEON.green];
const STALLS = [
  { left: 30, right: 240, color: COLORS.blue, text: 'かき氷', goods: ['shaved-ice'] },
  { left: 280, right: 490, color: COLORS.red, text: 'りんごあめ', goods: ['red-apple'] },
  {
    left: 530,
    right: 750,
    color: COLORS.orange,
    text: 'お面',
    goods: [(): Markup => drawFoxFace(COLORS.white)],
  },
];

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawStars({ x: 0, y: 0, width: span.right, height: 340 }),
    applyOpacity(
      0.75,
      [
        [90, 200],
        [230, 140],
        [340, 240],
        [460, 150],
        [940, 150],
        [1060, 100],
        [1240, 190],
        [1450, 130],
        [1700, 170],
      ].map(([x, y], index) =>
        drawWillowFirework({
          x,
          y,
          scale: 0.85 - (index % 3) * 0.15,
          color: FIREWORK_COLORS[index % FIREWORK_COLORS.length],
        }),
      ),
    ),
    drawSkyline({ ...span, height: 290, color: '#3E4280', windowColor: '#B8A0A8' }),
  ];
}

function drawRamparts(): Markup {
  return [
    drawGlow(KEEP_X, 320, 290, '#B8D8F0'),
    applyLight(
      NIGHT_LIGHT,
      [120, 480, 820, 970, 1440, 1790, 2330].map(x =>
        drawTree({ x, y: 560, species: 'zelkova', foliage: 'summer', scale: 0.82 }),
      ),
      drawPlasterWall({ left: 0, right: 1760, y: 450, height: 36, hasLoopholes: true }),
      drawStoneWall({ left: -40, right: 1800, height: 132, stoneSize: 58 }),
    ),
    drawStoneWall({
      left: KEEP_X - 180,
      right: KEEP_X + 180,
      height: 108,
      slope: 0.42,
      stoneSize: 28,
      color: '#CFC6B8',
    }),
    drawOsakaKeep({ x: KEEP_X, y: 472 }),
  ];
}

function drawFestival(): Markup {
  return [
    [
      [10, 500],
      [500, 1000],
      [1400, 1740],
    ].map(([left, right]) => [
      drawStroke(`M${left} 590V336M${right} 590V336`, COLORS.wood, 5),
      drawLanternString({
        left,
        right,
        y: 338,
        sag: 14,
        isLit: true,
        colors: [COLORS.vermilion, COLORS.paper],
      }),
    ]),
    [135, 385, 640, 890, KEEP_X, 1545, GATE.x].map(x => drawLightPool(x)),
    STALLS.map(stall => [
      drawStall({ ...stall, y: 594 }),
      drawGlow((stall.left + stall.right) / 2, 490, 100),
      drawBulbRow({ ...stall, y: 458 }),
    ]),
    drawDrumTower({ x: 1545, y: 610, scale: 0.95 }),
    drawBanner({ x: 1760, y: 598, color: COLORS.purple, text: '天神祭', scale: 1.15 }),
    [-112, 112].map(offset =>
      drawPaperLantern({
        x: GATE.x + offset,
        y: 376,
        scale: 1.2,
        color: COLORS.paper,
        text: '桜門',
        isLit: true,
      }),
    ),
  ];
}

function drawStreet(): Markup {
  return [
    drawRamparts(),
    drawGround({ left: 0, right: WIDTH, surface: 'gravel', color: '#857CA0' }),
    applyLight(LANTERN_LIGHT, drawSakuraGate(GATE)),
    drawFestival(),
    applyLight(
      NIGHT_LIGHT,
      drawForegroundBed({ left: 0, right: WIDTH, flowerColors: [COLORS.white] }),
    ),
  ];
}

export function drawDistrict(): DistrictArt {
  const burst = { x: 1570, y: 222 };
  return {
    width: WIDTH,
    sky: SKIES.night,
    far: drawFar(),
    street: drawStreet(),
    startX: KEEP_X,
    spots: createSpots([70, 260, 400, 740, 985, 1075, 1330, 1420, 1660, 1820, 1900, 2260]),
    gate: getGateRect(GATE),
    sprites: {
      firework: {
        markup: [
          drawFirework({ ...burst, scale: 1.35, color: NEON.yellow }),
          drawFirework({ ...burst, scale: 0.7, rotation: 7.5, color: NEON.magenta }),
        ],
        pivot: 'center',
      },
      'festival-mask': { markup: drawFestivalMask({ x: 630, y: 462 }), pivot: 'top' },
      'carved-stone': { markup: drawCarvedStone({ x: 875, y: 616 }) },
    },
  };
}
