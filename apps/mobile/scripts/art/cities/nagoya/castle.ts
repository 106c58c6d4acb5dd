/** Nagoya Castle at sunset: the keep above its dry moat, the food stalls, the palace and the main gate. */
import {
  applyLight,
  COLORS,
  createSpots,
  drawBalustrade,
  drawBirdFlock,
  drawCastleGate,
  drawCastleTower,
  drawForegroundBed,
  drawGradient,
  drawGround,
  drawPaperLantern,
  drawPine,
  drawPlasterWall,
  drawSkyline,
  drawStall,
  drawSteps,
  drawStoneWall,
  drawSun,
  drawTree,
  drawTreeLine,
  getFarWidth,
  getGateRect,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawDisplayTable } from '../odawara/parts/kamabokoProps';
import {
  COPPER_ROOF,
  drawGoldenShachihoko,
  drawHonmaruPalace,
  drawMoatDeer,
  drawNagoyaKeep,
} from './parts/castleGrounds';
import {
  drawChopsticks,
  drawMisoBarrel,
  drawNoodleBowl,
  drawPaintedPlate,
} from './parts/stallFood';
import { drawSunflowerRow, drawThunderhead } from './parts/summer';

const WIDTH = 2400;
const KEEP_X = 240;
const GATE = { x: 2170, scale: 0.94 };
const SKY = { topColor: '#54489C', middleColor: '#F58A50', horizonColor: '#FFD870' };
const SUNSET_LIGHT = '#FFF0DC';
const TABLE_XS = { chopsticks: 880, noodles: 1076, plate: 1194 };
const TABLE_Y = 640;
const TABLE_TOP_Y = TABLE_Y - 56;
const STALLS = [
  {
    left: 490,
    right: 650,
    color: COLORS.leaf,
    text: 'くだもの',
    goods: ['watermelon', 'peach', 'grapes'],
  },
  { left: 690, right: 850, color: '#D9922A', text: 'カレー', goods: ['curry-rice', 'hot-pepper'] },
  {
    left: 900,
    right: 1240,
    color: COLORS.indigo,
    text: '名物きしめん',
    goods: ['teacup-without-handle'],
  },
  { left: 1280, right: 1450, color: '#9C3F2A', text: '赤みそ', goods: ['oden'] },
];

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    [40, 780, 1400].map(x =>
      drawThunderhead({ x, y: 480, color: '#FFC48C', shadowColor: '#C8748A' }),
    ),
    drawSun({ x: 450, y: 220, scale: 1.2 }),
    drawBirdFlock({ x: 500, y: 160, color: '#6E4666' }),
    drawSkyline({ ...span, height: 250, color: '#D9948A', towerWidth: 56 }),
    drawTreeLine({ ...span, height: 180, color: '#8A8468' }),
  ];
}

function drawInnerWard(): Markup {
  return [
    [560, 1080, 1350].map((x, index) => drawPine({ x, y: 400, scale: 0.8, flip: index === 1 })),
    drawPlasterWall({ left: 470, right: 1500, y: 390, height: 40, hasLoopholes: true }),
    drawCastleTower({
      x: 830,
      y: 390,
      roofColor: COPPER_ROOF,
      width: 190,
      tierCount: 3,
      scale: 0.76,
    }),
    drawStoneWall({ left: 420, right: 1560, y: 530, height: 140, color: '#C9B69C' }),
    drawGradient({ x: 0, y: 510, width: 1600, height: 72 }, ['#6E9A52', '#A9C466']),
    drawNagoyaKeep({ x: KEEP_X, y: 540, scale: 0.93 }),
    drawMoatDeer({ x: 160, y: 562, scale: 0.7 }),
    drawMoatDeer({ x: 316, y: 556, scale: 0.6, flip: true }),
    drawBalustrade({ left: 0, right: 490, y: 584, color: COLORS.darkWood, height: 22 }),
  ];
}

function drawStreet(): Markup {
  return [
    applyLight(
      SUNSET_LIGHT,
      drawGround({ left: 0, right: WIDTH, surface: 'gravel' }),
      drawInnerWard(),
      drawTree({ x: 1930, species: 'zelkova', foliage: 'summer', scale: 1.25 }),
      drawPine({ x: 2390, y: 380, scale: 0.9, flip: true }),
      drawCastleGate({ ...GATE, roofColor: COPPER_ROOF, ornamentColor: COLORS.gold }),
      drawHonmaruPalace({ x: 1690 }),
      drawSteps({ left: 1876, right: 1984, y: 612, stepCount: 4 }),
      drawGoldenShachihoko({ x: 1934, y: 576, scale: 1.35 }),
      STALLS.map(stall => drawStall({ ...stall, y: 594 })),
      Object.values(TABLE_XS).map(x => drawDisplayTable({ x, y: TABLE_Y, color: COLORS.teal })),
      drawForegroundBed({ left: 0, right: WIDTH, flowerColors: [COLORS.orange, COLORS.white] }),
      drawSunflowerRow({ left: 60, right: 420, y: 850 }),
      drawSunflowerRow({ left: 1300, right: 1760, y: 850 }),
    ),
    [670, 875, 1260].map(x => drawPaperLantern({ x, y: 420, scale: 0.9, isLit: true })),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: KEEP_X,
    spots: createSpots([90, 400, 570, 760, 978, 1288, 1356, 1544, 1612, 1790, 2040, 2320]),
    gate: getGateRect(GATE),
    sprites: {
      'noodle-bowl': { markup: drawNoodleBowl({ x: TABLE_XS.noodles, y: TABLE_TOP_Y }) },
      'miso-barrel': { markup: drawMisoBarrel({ x: 1450, y: 638 }) },
      chopsticks: { markup: drawChopsticks({ x: TABLE_XS.chopsticks, y: TABLE_TOP_Y }) },
      'painted-plate': { markup: drawPaintedPlate({ x: TABLE_XS.plate, y: TABLE_TOP_Y }) },
    },
  };
}
