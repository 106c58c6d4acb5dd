/** Suizenji Garden on a frosty morning: the tram and shops, then the pond and its grass Fuji. */
import {
  applyHaze,
  COLORS,
  createSpots,
  drawBanner,
  drawBirdFlock,
  drawClouds,
  drawEllipse,
  drawFence,
  drawForegroundBed,
  drawGround,
  drawMachiya,
  drawParticles,
  drawPine,
  drawPostbox,
  drawRect,
  drawRock,
  drawSacredRope,
  drawShrub,
  drawSignboard,
  drawStoneLantern,
  drawSun,
  drawTeaBench,
  drawTorii,
  drawTree,
  drawTreeLine,
  drawWater,
  getFarWidth,
  repeatBetween,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawTeaTray } from '../tokyo/parts/sumidaProps';
import {
  drawGardenBridge,
  drawGrassFuji,
  drawGrassMound,
  drawSpringBasin,
  drawThatchedTeaHouse,
} from './parts/garden';
import {
  drawGiftBox,
  drawIkinariDango,
  drawLeapingCarp,
  drawPostageStamp,
  drawTram,
} from './parts/gardenApproach';
import { drawGinkgoLeaves, drawMountAso, GINKGO, MAPLE } from './parts/lateAutumn';

const WIDTH = 2400;
const FUJI_X = 1330;
const POND = { x: 1000, y: 474, width: WIDTH - 1000, height: 112 };
const SIGN = { x: 810, y: 290, width: 90, height: 78, inkColor: COLORS.indigo };
const GIFT_BOXES = [COLORS.leaf, COLORS.white, COLORS.purple].map(
  color => (): Markup => drawGiftBox({ x: 0, y: 0, scale: 0.42, color }),
);

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawSun({ x: 540, y: 180, scale: 0.7 }),
    drawBirdFlock({ x: 720, y: 200 }),
    drawClouds({ ...span, y: 150, shape: 'band' }),
    drawMountAso({ x: 900, y: 400, scale: 0.5, color: '#B7CBE2', flip: true }),
    drawTreeLine({ ...span, height: 225, color: '#B4CCC4' }),
    drawTreeLine({ ...span, height: 180, color: '#8FB3A0' }),
  ];
}

function drawGarden(): Markup {
  const farBank = [
    applyHaze(
      '#E4EEF0',
      0.25,
      [1090, 1560, 1700, 2080, 2300].map((x, index) =>
        drawTree({ ...(index % 2 ? GINKGO : MAPLE), x, y: 462, scale: 0.6 }),
      ),
    ),
    drawGrassFuji({ x: FUJI_X, y: 470 }),
    [1090, 1570, 1800, 2040, 2290].map(x => drawGrassMound({ x, y: 474, scale: 0.85 })),
    drawRect(POND.x, 466, POND.width, 10, '#AEBE6A'),
    [1180, 1478, 1590].map((x, index) =>
      drawPine({ x, y: 472, scale: 0.42 - index * 0.05, flip: index === 1 }),
    ),
    [1236, 1262, 1420, 1530].map(x => drawShrub({ x, y: 476, scale: 0.42 })),
  ];
  return [
    drawWater(POND, { color: '#58AEB4', reflection: farBank }),
    farBank,
    repeatBetween(POND.x, WIDTH, 74, (x, index) =>
      drawRock({ x, y: 481, scale: 0.22 + (index % 3) * 0.08 }),
    ),
    drawEllipse(1900, 548, 230, 24, '#AEBE6A'),
    drawEllipse(2230, 552, 230, 34, '#AEBE6A'),
    drawRock({ x: 1264, y: 540, scale: 0.5 }),
    drawPine({ x: 1264, y: 524, scale: 0.24 }),
    drawRock({ x: 1502, y: 546, scale: 0.7 }),
    drawGardenBridge({ x: 1606, y: 542, scale: 0.9 }),
    drawTree({ ...GINKGO, x: 2090, y: 540, scale: 1.05 }),
    drawThatchedTeaHouse({ x: 1880, y: 540 }),
    drawTree({ ...MAPLE, x: 2340, y: 550, scale: 1.3 }),
    drawTorii({ x: 2190, y: 572, scale: 0.95, color: '#C9C4BA', capColor: '#8B8C90' }),
    drawSacredRope({ left: 2115, right: 2265, y: 392 }),
  ];
}

function drawApproach(): Markup {
  return [
    drawFence({ left: 0, right: 1050, height: 120 }),
    [70, 630].map(x => drawTree({ ...GINKGO, x, scale: 1.2 })),
    drawTree({ ...MAPLE, x: 1020, y: 586, scale: 1.3 }),
    drawTram({ x: 76, y: 594 }),
    drawMachiya({
      left: 280,
      right: 560,
      upperFloor: 'slits',
      noren: { color: COLORS.red, text: 'みやげ' },
      goods: GIFT_BOXES,
    }),
    drawMachiya({
      left: 720,
      right: 990,
      upperFloor: 'blank',
      wallColor: COLORS.ochre,
      woodColor: COLORS.darkWood,
      noren: { color: COLORS.teal, text: 'お茶' },
      goods: [drawIkinariDango],
    }),
    drawBanner({ x: 1004, y: 598, color: COLORS.purple, text: 'だんご' }),
    drawTeaBench({ x: 920, y: 622, scale: 0.9 }),
    drawTeaTray({ x: 920, y: 582, scale: 0.6 }),
    drawTeaBench({ x: 456, y: 640, scale: 0.7 }),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#86BCE6', middleColor: '#CBE3F2', horizonColor: '#FFF3DC' },
    far: drawFar(),
    street: [
      drawGarden(),
      drawGround({ left: 0, right: WIDTH, surface: 'gravel', color: '#DDD8CE' }),
      repeatBetween(1060, WIDTH, 46, (x, index) =>
        drawRock({ x, y: 588, scale: 0.35 + (index % 4) * 0.06, flip: index % 3 === 0 }),
      ),
      drawApproach(),
      drawStoneLantern({ x: 1800, y: 604, scale: 0.8 }),
      drawSpringBasin({ x: 2262, y: 620 }),
      drawForegroundBed({
        left: 0,
        right: WIDTH,
        flowerColors: [COLORS.white, '#E4688A'],
        grassColor: '#C9D3A8',
      }),
      drawGinkgoLeaves({ left: 0, right: 620, y: 600, depth: 110, count: 70 }),
      drawParticles('leaves', { x: 900, y: 490, width: 1500, height: 220 }, 130),
      drawSignboard(SIGN),
    ],
    startX: FUJI_X,
    spots: createSpots([166, 330, 560, 800, 1090, 1200, 1520, 1710, 1960, 2090, 2166, 2346]),
    sign: SIGN,
    sprites: {
      carp: { markup: drawLeapingCarp({ x: 1426, y: 560 }) },
      'souvenir-box': { markup: drawGiftBox({ x: 456, y: 610, color: COLORS.gold }) },
      postbox: { markup: drawPostbox({ x: 640, y: 596 }) },
      'old-stamp': { markup: drawPostageStamp({ x: 652, y: 652, rotation: -14 }), pivot: 'center' },
    },
  };
}
