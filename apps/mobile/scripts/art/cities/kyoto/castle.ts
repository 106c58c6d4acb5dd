/** Nijō Castle just before four: the clock shop, the corner turret, the Karamon and the palace. */
import {
  applyHaze,
  applyLight,
  COLORS,
  createSpots,
  drawCastleTower,
  drawClouds,
  drawGround,
  drawLeafMass,
  drawMachiya,
  drawPath,
  drawPine,
  drawPlasterWall,
  drawRect,
  drawRock,
  drawShrub,
  drawSignboard,
  drawSteps,
  drawStoneWall,
  drawStroke,
  drawSun,
  drawWater,
  getFarWidth,
  getGateRect,
  repeatBetween,
  SHADOW,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawIrisRow } from '../odawara/parts/rainySeason';
import { drawClockFace, drawPendulumClock } from './parts/clocks';
import {
  drawAzaleaBed,
  drawBasinHills,
  drawGreenMaple,
  drawLinedWall,
  drawWisteriaTrellis,
} from './parts/earlySummer';
import {
  drawBushWarbler,
  drawKaramon,
  drawNightingaleFloor,
  drawPalaceHall,
} from './parts/nijoPalace';

const WIDTH = 2400;
const GATE = { x: 1290, y: 584 };
const TURRET_X = 740;
const MOAT = { x: 290, y: 516, width: 720, height: 66 };
const SIGN = { x: 60, y: 292, width: 84, height: 76, inkColor: COLORS.ink };
const GOLDEN_LIGHT = '#FFF1D6';
/** In the story, no two clocks in the shop agree. */
const WINDOW_CLOCK_HOURS = [12, 3, 7];

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawSun({ x: 250, y: 190 }),
    drawClouds({ ...span, y: 140, shape: 'band', color: '#FFF0CC' }),
    drawBasinHills({ ...span, y: 690 }, '#F3D9AC'),
  ];
}

function drawClockShop(): Markup {
  return [
    drawMachiya({ left: 0, right: 300, upperFloor: 'blank', noren: { color: COLORS.pine } }),
    drawRect(114, 428, 176, 112, COLORS.ochre),
    repeatBetween(118, 286, 56, (x, index) =>
      drawPendulumClock({ x, y: 432 + (index % 2) * 8 }, WINDOW_CLOCK_HOURS[index]),
    ),
    drawClockFace({ x: 220, y: 330, scale: 1.25 }, 4, COLORS.darkWood),
  ];
}

function drawMoat(): Markup {
  const rampart = [
    drawPlasterWall({ left: 290, right: 1010, y: 440, height: 40 }),
    drawStoneWall({ left: 260, right: 1030, y: 520, height: 82, stoneSize: 22 }),
    drawStoneWall({
      left: TURRET_X - 150,
      right: TURRET_X + 150,
      y: 528,
      height: 104,
      stoneSize: 26,
      color: '#CBC1AC',
    }),
  ];
  return [
    [590, 930].map(x => drawPine({ x, y: 450, scale: 0.76, flip: x > TURRET_X })),
    drawWater(MOAT, { color: '#9CBC92', farColor: '#4F8468', reflection: rampart }),
    rampart,
  ];
}

function drawPalace(): Markup {
  return [
    [1080, 1510].map(x => drawGreenMaple({ x, y: 540, scale: 1.1, flip: x > GATE.x })),
    drawLinedWall({ left: 1630, right: WIDTH, height: 150 }),
    applyHaze('#F3D9AC', 0.24, drawPalaceHall({ x: 2050, y: 500, scale: 0.92 })),
    drawPalaceHall({ x: 2220, scale: 0.98 }),
    drawPalaceHall({ x: 1840, y: 584, scale: 1.12 }),
    drawLinedWall({ left: 1000, right: 1630, y: 582, height: 150 }),
    drawKaramon(GATE),
    drawPine({ x: 1610, y: 598, scale: 0.8 }),
    drawWisteriaTrellis({ left: 2210, right: 2420, y: 604 }),
    drawRock({ x: 1660, y: 604 }),
  ];
}

function drawStreet(): Markup {
  return [
    applyLight(
      GOLDEN_LIGHT,
      drawMoat(),
      drawGround({ left: 0, right: WIDTH, surface: 'gravel' }),
      [
        [0, 300],
        [1000, 1400],
      ].map(([left, width]) => drawPath(`M${left} 580h${width}l110 34H${left + 110}z`, SHADOW)),
      drawSteps({ left: 290, right: 1010, y: 588, stepCount: 1 }),
      drawIrisRow({ left: 520, right: 860, y: 582 }),
      drawShrub({ x: 985, y: 596, flowerColor: '#E0609C' }),
      drawStroke('M296 372q60 -6 86 -24t70 -10', COLORS.darkWood, 5),
      drawGreenMaple({ x: 220, y: 480, scale: 1.05 }),
      drawLeafMass(
        [
          { x: 318, y: 356, radius: 34 },
          { x: 362, y: 362, radius: 20 },
          { x: 460, y: 344, radius: 13 },
        ],
        'spring',
      ),
      drawClockShop(),
      drawAzaleaBed(WIDTH),
      drawPalace(),
    ),
    drawSignboard(SIGN),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#9CBBD6', middleColor: '#FBDFA6', horizonColor: '#FFC670' },
    far: drawFar(),
    street: drawStreet(),
    startX: GATE.x,
    spots: createSpots([66, 340, 470, 900, 1030, 1150, 1440, 1560, 1710, 1980, 2090, 2290]),
    sign: SIGN,
    gate: getGateRect(GATE),
    sprites: {
      'bush-warbler': { markup: drawBushWarbler({ x: 428, y: 335 }) },
      'corner-turret': {
        markup: applyLight(
          GOLDEN_LIGHT,
          drawCastleTower({ x: TURRET_X, y: 425, width: 210, tierCount: 2, scale: 1.1 }),
        ),
      },
      floorboard: { markup: drawNightingaleFloor({ x: 1840, y: 578 }) },
    },
  };
}
