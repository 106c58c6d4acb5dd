/** Kumamoto Castle at sunrise: the two black keeps, the great ginkgo, eight cushions and the gate. */
import {
  applyLight,
  COLORS,
  createSpots,
  drawBanner,
  drawBirdFlock,
  drawCastleGate,
  drawClouds,
  drawEllipse,
  drawForegroundBed,
  drawGlow,
  drawGround,
  drawPath,
  drawPlaque,
  drawRect,
  drawStoneWall,
  drawStroke,
  drawSun,
  drawTree,
  drawTreeLine,
  getFarWidth,
  getGateRect,
  shadeColor,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  BLACK_CASTLE,
  drawCurvedRampart,
  drawGreatKeep,
  drawLongWall,
  drawSmallKeep,
} from './parts/blackKeeps';
import {
  drawCampCurtain,
  drawCushion,
  drawEnvelope,
  drawGreatGinkgo,
  drawHandkerchief,
} from './parts/ceremony';
import { drawGinkgoLeaf, drawGinkgoLeaves, drawMountAso, MAPLE } from './parts/lateAutumn';

const WIDTH = 2400;
const KEEP_X = 362;
const GATE = { x: 2150, y: 584 };
const CUSHION_XS = Array.from({ length: 8 }, (_, index) => 1010 + index * 96);
const SUNRISE_LIGHT = '#FFEFD8';

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawGlow(640, 250, 330, '#FFE9A8'),
    drawSun({ x: 640, y: 256, color: '#FFFBE6' }),
    drawClouds({ ...span, y: 160, shape: 'band', color: '#FFE7C0' }),
    drawMountAso({ x: 745, y: 400, scale: 0.72, color: '#BE9AA6' }),
    drawBirdFlock({ x: 760, y: 170 }),
    drawTreeLine({ ...span, height: 190, color: '#C9AE84' }),
  ];
}

function drawKeeps(): Markup {
  return [
    drawTree({ ...MAPLE, x: 40, y: 520, scale: 1.05 }),
    drawCurvedRampart({ left: 340, right: 640, y: 582, height: 128 }),
    drawSmallKeep({ x: 490, y: 454, scale: 0.9 }),
    drawCurvedRampart({ left: 140, right: 470, y: 582, height: 140 }),
    drawGreatKeep({ x: 305, y: 440, scale: 0.9 }),
  ];
}

function drawGrounds(): Markup {
  return [
    drawTree({ ...MAPLE, x: 1640, y: 440, scale: 0.75 }),
    drawTree({ ...MAPLE, x: 1030, y: 440, scale: 0.75 }),
    drawStoneWall({ left: -20, right: 1900, y: 582, height: 84, slope: 0, color: '#85837F' }),
    drawLongWall({ left: 0, right: 1000, y: 498 }),
    drawCurvedRampart({ left: 880, right: 2000, y: 582, height: 170 }),
    drawLongWall({ left: 960, right: 1900, y: 412 }),
    drawSmallKeep({ x: 1780, y: 412, scale: 0.95 }),
    drawGround({ left: 0, right: WIDTH, surface: 'gravel', color: '#E4CDA6' }),
    drawKeeps(),
    drawEllipse(790, 606, 170, 18, '#EDC85E'),
    drawGinkgoLeaves({ left: 590, right: 980, y: 588, depth: 44, count: 170 }),
    drawGreatGinkgo({ x: 790, y: 600 }),
    drawCastleGate({ ...GATE, ...BLACK_CASTLE }),
    drawPlaque('頬当御門', { x: GATE.x, y: 394, size: 17 }),
    [-176, 146].map(offset =>
      drawBanner({ x: GATE.x + offset, y: 596, color: COLORS.purple, text: '熊本城' }),
    ),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#8FA6CF', middleColor: '#FBCB94', horizonColor: '#FFE08C' },
    far: drawFar(),
    street: [
      applyLight(SUNRISE_LIGHT, drawGrounds(), drawCampCurtain({ left: 962, right: 1730, y: 586 })),
      drawPath('M966 586H1726L1746 654H946z', COLORS.red),
      drawRect(946, 654, 800, 4, shadeColor(COLORS.red)),
      CUSHION_XS.map(x => drawCushion({ x, y: 622 })),
      drawStroke('M1836 620V520M1924 620V520M1830 528H1930', '#7A6A3A', 5),
      drawForegroundBed({
        left: 0,
        right: WIDTH,
        flowerColors: [],
        foliage: 'gold',
        grassColor: '#B9B45E',
      }),
      drawGinkgoLeaves({ left: 0, right: WIDTH, y: 655, depth: 100, count: 260 }),
      drawGinkgoLeaves({ left: 560, right: 1020, y: 380, depth: 290, count: 70 }),
    ],
    startX: KEEP_X,
    spots: createSpots([190, 520, 700, 890, 1058, 1154, 1250, 1346, 1442, 1538, 1790, 2362]),
    gate: getGateRect(GATE),
    sprites: {
      'ginkgo-leaf': {
        markup: drawGinkgoLeaf({ x: 600, y: 560, rotation: 18, scale: 1.1, color: '#FFD93F' }),
        pivot: 'center',
      },
      envelope: { markup: drawEnvelope({ x: CUSHION_XS[7], y: 610, rotation: -7 }) },
      handkerchief: { markup: drawHandkerchief({ x: 1880, y: 528 }), pivot: 'top' },
    },
  };
}
