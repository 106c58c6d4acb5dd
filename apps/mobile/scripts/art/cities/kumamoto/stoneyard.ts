/** The stone yard at noon: the Iidamaru turret on its one column of stones, and the rebuilding. */
import {
  applyHaze,
  clipToShape,
  COLORS,
  createSpots,
  drawClouds,
  drawEllipse,
  drawFence,
  drawGround,
  drawMachiya,
  drawPath,
  drawPlaque,
  drawRect,
  drawRock,
  drawShrub,
  drawSignboard,
  drawStall,
  drawStoneLantern,
  drawStoneWall,
  drawTree,
  drawTreeLine,
  getFarWidth,
  placeAt,
  repeatBetween,
  repeatTimes,
  scatterItems,
  SHADOW,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawCurvedRampart, drawGreatKeep, drawLongWall, drawSmallKeep } from './parts/blackKeeps';
import { drawGinkgoLeaves, drawMountAso, drawSteam, GINKGO, MAPLE } from './parts/lateAutumn';
import {
  drawCarvedPebble,
  drawConeBarrier,
  drawCrane,
  drawMasonTools,
  drawNumberedStone,
  drawScaffolding,
  drawStoneRows,
  drawTheodolite,
  drawToolRack,
} from './parts/masonry';

const WIDTH = 2400;
const TURRET_X = 330;
const LAWN_Y = 474;
const SIGN = { x: 1770, y: 292, width: 200, height: 72, inkColor: COLORS.ink };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawClouds({ ...span, y: 170 }),
    drawMountAso({ x: 1250, y: 470, scale: 0.8, color: '#9DBBDA' }),
    applyHaze(
      '#B7D8EC',
      0.4,
      drawSmallKeep({ x: 590, y: 350, scale: 0.5 }),
      drawGreatKeep({ x: 480, y: 340, scale: 0.55 }),
      drawCurvedRampart({ left: 370, right: 690, y: 460, height: 118 }),
    ),
    drawTreeLine({ ...span, height: 210, color: '#8DB59C' }),
  ];
}

/** The earthquakes left the turret's corner standing on its corner stones alone. */
function drawDamagedTurret(): Markup {
  return placeAt(
    { x: TURRET_X, y: LAWN_Y },
    drawPath('M-110 -126H56Q24 -60 78 0H-110z', '#6F5A4B'),
    drawPath('M-110 -126H56L44 -98H-110z', SHADOW),
    scatterItems({ x: -70, y: -84, width: 108, height: 80 }, 60, (x, y) =>
      drawEllipse(x, y, 4, 3, '#968A7E'),
    ),
    clipToShape(
      drawPath('M-340 -126H-66v32h14v32h20v30h26V0H-340z', COLORS.ink),
      drawStoneWall({
        left: -340,
        right: 0,
        y: 0,
        height: 126,
        slope: 0,
        stoneSize: 16,
        color: '#9B9992',
      }),
    ),
    repeatTimes(9, course =>
      drawRect(
        74 + course * course * 0.46,
        course * 14 - 126,
        course % 2 ? 24 : 32,
        13.4,
        course % 2 ? '#77757A' : '#9B968C',
        2,
      ),
    ),
    [-14, 22, 58, 4, 38].map((x, index) =>
      drawRock({ x, y: index < 3 ? 4 : -12, scale: 0.5, rotation: index * 9 - 16 }),
    ),
    drawLongWall({ left: -340, right: -96, y: -126 }),
    drawSmallKeep({ x: 12, y: -126, scale: 0.98 }),
  );
}

function drawWorks(): Markup {
  return [
    drawTree({ ...MAPLE, x: 70, y: 360, scale: 0.75 }),
    drawTree({ ...GINKGO, x: 570, y: LAWN_Y, scale: 0.7 }),
    drawTree({ ...MAPLE, x: 1530, y: 330, scale: 0.7 }),
    drawGround({ left: 0, right: WIDTH, y: LAWN_Y - 4, surface: 'grass', color: '#B4C070' }),
    drawDamagedTurret(),
    drawPath(`M760 320H1400V${LAWN_Y}H760z`, '#94795F'),
    scatterItems({ x: 880, y: 328, width: 500, height: 100 }, 170, (x, y) =>
      drawEllipse(x, y, 5, 3.4, '#B3A490'),
    ),
    clipToShape(
      drawPath(`M580 290H900v40h50v32h70v32h90v16h130v-32h60v-32h120V${LAWN_Y}H580z`, COLORS.ink),
      drawCurvedRampart({ left: 590, right: 1500, y: LAWN_Y, height: 176 }),
    ),
    drawScaffolding({ left: 720, right: 1020, y: LAWN_Y + 2, levelCount: 4 }),
    drawPlaque('安全第一', {
      x: 870,
      y: 282,
      size: 26,
      color: COLORS.white,
      textColor: COLORS.pine,
      frameColor: COLORS.pine,
    }),
    drawStoneRows({ left: 0, right: 1700, y: 504 }),
  ];
}

function drawHutCorner(): Markup {
  return [
    drawFence({ left: 2000, right: WIDTH, color: '#5A4F4A' }),
    drawTree({ ...GINKGO, x: 2080, y: 586, scale: 1.32 }),
    drawTree({ ...MAPLE, x: 2370, scale: 1.2 }),
    drawMachiya({
      left: 1730,
      right: 2010,
      upperFloor: 'blank',
      wallColor: '#B99467',
      woodColor: '#7B5A42',
      roofColor: '#7C5C56',
      noren: { color: COLORS.indigo, text: '緒方' },
    }),
    drawStoneLantern({ x: 1690, y: 596 }),
    drawToolRack({ x: 1880, y: 622 }),
    drawStall({
      left: 2140,
      right: 2300,
      y: 592,
      color: COLORS.pine,
      text: 'だご汁',
      goods: ['pot-of-food', 'rice-ball'],
    }),
    drawSteam({ x: 2250, y: 512, scale: 0.5 }),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKIES.noon,
    far: drawFar(),
    street: [
      drawWorks(),
      drawGround({ left: 0, right: WIDTH, surface: 'gravel', color: '#D9C4A0' }),
      drawCrane({ x: 1050, y: 596 }),
      drawConeBarrier({ left: 10, right: 150, y: 594 }),
      drawTheodolite({ x: 700, y: 630 }),
      drawConeBarrier({ left: 1330, right: 1430, y: 604 }),
      drawHutCorner(),
      drawGround({ left: 0, right: WIDTH, y: 724, surface: 'grass', color: '#A7B668' }),
      repeatBetween(0, WIDTH, 230, (x, index) => [
        drawShrub({ x: x - 70, y: 806, scale: 1.1, foliage: index % 2 ? 'red' : 'summer' }),
        drawRock({ x, y: 790, scale: 1 + (index % 3) * 0.15 }),
        drawRock({ x: x + 50, y: 798, scale: 0.6, color: COLORS.stone }),
      ]),
      drawGinkgoLeaves({ left: 1600, right: WIDTH, y: 596, depth: 130, count: 130 }),
      drawSignboard(SIGN),
    ],
    startX: TURRET_X,
    spots: createSpots([90, 210, 560, 770, 880, 1180, 1280, 1490, 1780, 2050, 2160, 2340]),
    sign: SIGN,
    sprites: {
      'numbered-stone': {
        markup: drawNumberedStone({ x: 446, y: 640, scale: 1.15, label: '３０８' }),
      },
      'mason-tools': { markup: drawMasonTools({ x: 1880, y: 500 }), pivot: 'top' },
      'curved-wall': {
        markup: drawCurvedRampart({
          left: 1316,
          right: 1716,
          y: LAWN_Y,
          height: 216,
          color: '#ADA89C',
        }),
      },
      'carved-pebble': { markup: drawCarvedPebble({ x: 1962, y: 612 }) },
    },
  };
}
