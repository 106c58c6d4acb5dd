/** Tō-ji at eight on a misty morning: the pagoda over its moat, the south gate and the bus stop. */
import {
  applyHaze,
  COLORS,
  createSpots,
  drawClouds,
  drawGround,
  drawLilyPads,
  drawMachiya,
  drawPlaque,
  drawSkyline,
  drawSteps,
  drawStoneWall,
  drawSun,
  drawTree,
  drawTreeLine,
  drawWater,
  getFarWidth,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawBusBay,
  drawCityBus,
  drawEasel,
  drawKyotoTower,
  drawSmallCar,
  drawTimetable,
} from './parts/busStop';
import {
  drawAzaleaBed,
  drawBasinHills,
  drawGreenMaple,
  drawLinedWall,
  drawWisteriaTrellis,
} from './parts/earlySummer';
import {
  drawBellTower,
  drawHeron,
  drawSouthGate,
  drawTempleBell,
  drawTojiPagoda,
} from './parts/tojiTemple';

const WIDTH = 2400;
const PAGODA_X = 320;
const BELL_X = 770;
const MIST = '#E9EEEA';
const MOAT = { x: 0, y: 536, width: 700, height: 48 };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawSun({ x: 110, y: 190 }),
    drawClouds({ ...span, y: 130, shape: 'band' }),
    drawBasinHills(span, '#D5E1EA'),
    drawClouds({ ...span, left: -80, y: 310, shape: 'band', color: MIST }),
    drawKyotoTower({ x: 716, y: 460, scale: 1.1 }),
    drawSkyline({ left: 560, right: span.right, height: 190, color: '#B9CBD2' }),
  ];
}

function drawPrecinct(): Markup {
  const wall = [
    drawLinedWall({ left: -10, right: 700, y: 524, height: 48 }),
    drawStoneWall({ left: -20, right: 720, y: 540, height: 18, stoneSize: 12 }),
  ];
  return [
    applyHaze(
      MIST,
      0.38,
      [70, 560, 930, 2330].map(x =>
        drawTree({ x, y: 530, species: 'zelkova', foliage: 'summer', scale: 1.05 }),
      ),
      drawTreeLine({ left: 0, right: 1750, height: 150, color: '#5E9A6C' }),
    ),
    drawTojiPagoda({ x: PAGODA_X, y: 476, scale: 0.93 }),
    [130, 510].map(x => drawGreenMaple({ x, y: 530, scale: 0.68, flip: x > PAGODA_X })),
    drawWater(MOAT, { color: '#7FB3A6', farColor: '#4F8A80', reflection: wall }),
    wall,
    drawLilyPads({ ...MOAT, y: 550, height: 24 }, 22),
    drawHeron({ x: 398, y: 570, flip: true }),

    drawLinedWall({ left: 860, right: 1760, height: 104 }),
  ];
}

function drawStreet(): Markup {
  return [
    drawPrecinct(),
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#CBC9C2' }),
    drawSteps({ left: 0, right: 660, y: 586, stepCount: 1 }),
    drawBusBay({ left: 1330, right: WIDTH, y: 606 }),
    drawSouthGate({ x: 1085, y: 584, scale: 1.1 }),
    drawBellTower({ x: BELL_X, y: 588, scale: 0.92 }),
    drawGreenMaple({ x: 1720, y: 586, scale: 1.2, flip: true }),
    drawWisteriaTrellis({ left: 1350, right: 1640, y: 592 }),

    drawPlaque('東寺前', {
      x: 1495,
      y: 378,
      size: 22,
      color: COLORS.pine,
      textColor: COLORS.white,
    }),
    drawMachiya({
      left: 1790,
      right: 2090,
      upperFloor: 'slits',
      noren: { color: COLORS.purple, text: '古道具' },
      goods: ['amphora', 'teapot', 'japanese-dolls'],
    }),
    drawMachiya({ left: 2082, right: 2410, wallColor: COLORS.ochre, woodColor: '#7A5842' }),
    drawEasel({ x: 1795, y: 604, scale: 0.86 }),
    drawAzaleaBed(WIDTH),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#8FB9DC', middleColor: '#D5E4E8', horizonColor: '#FFF1D8' },
    far: drawFar(),
    street: drawStreet(),
    startX: PAGODA_X,
    spots: createSpots([110, 205, 465, 555, 650, 940, 1200, 1368, 1650, 1735, 1880, 1990]),
    sprites: {
      'temple-bell': { markup: drawTempleBell({ x: BELL_X, y: 360, scale: 0.92 }), pivot: 'top' },
      timetable: { markup: drawTimetable({ x: 1285, y: 616 }) },
      'small-car': { markup: drawSmallCar({ x: 1510, y: 644 }) },
      'city-bus': { markup: drawCityBus({ x: 2206, y: 642 }) },
    },
  };
}
