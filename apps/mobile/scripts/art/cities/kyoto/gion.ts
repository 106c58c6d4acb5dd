/** Gion at two: the Kamo River, the crossroads below Yasaka Shrine and a row of tea houses. */
import {
  applyHaze,
  COLORS,
  createSpots,
  drawBirdFlock,
  drawClouds,
  drawFence,
  drawGround,
  drawHedge,
  drawMachiya,
  drawPagoda,
  drawPlaque,
  drawPostbox,
  drawSignboard,
  drawSleepingCat,
  drawTeaBench,
  drawWillow,
  getFarWidth,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawAzaleaBed, drawBasinHills, drawGreenMaple } from './parts/earlySummer';
import {
  drawFoldingFan,
  drawGridMap,
  drawPoliceBox,
  drawStoneSignpost,
  drawTrafficLight,
} from './parts/gionProps';
import { drawGionHouse, drawKamoRiver, drawShijoStreet } from './parts/gionStreet';

const WIDTH = 2400;
const CROSSROADS_X = 930;
const SIGN = { x: 2192, y: 294, width: 146, height: 72, inkColor: '#7A2E2A' };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawClouds({ ...span, y: 96, color: '#FFF8E8' }),
    drawBasinHills({ ...span, y: 510 }, '#D6E2D2'),
    drawBirdFlock({ x: 250, y: 140 }),
  ];
}

function drawTeaHouses(): Markup {
  return [
    applyHaze(
      '#E4E6D4',
      0.16,
      drawPagoda({ x: 1775, y: 480, scale: 0.76, timberColor: COLORS.darkWood }),
    ),
    drawGreenMaple({ x: 1680, scale: 0.8 }),
    drawHedge({ left: 1660, right: 1900, y: 496, foliage: 'spring', flowerColor: '#E0609C' }),
    drawFence({ left: 1650, right: 1900, height: 96, color: '#6B4A3A' }),
    drawGreenMaple({ x: 1400, y: 420 }),
    drawGionHouse({
      left: 1140,
      right: 1400,
      wallColor: '#C2553C',
      woodColor: '#7C3A2E',
      noren: { color: COLORS.red },
    }),
    drawGionHouse({
      left: 1392,
      right: 1660,
      wallColor: COLORS.ochre,
      noren: { color: COLORS.purple, text: '旅館' },
    }),
    drawGionHouse({
      left: 1890,
      right: 2138,
      woodColor: '#6B4A3A',
      noren: { color: COLORS.paper, text: '京料理', textColor: COLORS.ink },
    }),
    drawMachiya({
      left: 2130,
      right: WIDTH,
      upperFloor: 'blank',
      wallColor: '#D9DDBC',
      noren: { color: COLORS.teal, text: '地図' },

      doorSide: 'right',
    }),
    drawGridMap({ x: 2213, y: 536 }),
    drawSignboard(SIGN),
    drawPostbox({ x: 1640, y: 606 }),
  ];
}

function drawStreet(): Markup {
  return [
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#CDBFAE' }),
    drawKamoRiver(720),
    drawShijoStreet(CROSSROADS_X),
    drawTeaHouses(),
    drawWillow({ x: 500, y: 592, scale: 1.35 }),
    drawPlaque('鴨川', {
      x: 90,
      y: 556,
      size: 20,
      color: COLORS.steel,
      textColor: COLORS.white,
      frameColor: COLORS.stone,
    }),
    drawTeaBench({ x: 436, y: 622 }),
    drawSleepingCat({ x: 398, y: 579, scale: 0.8 }),
    drawAzaleaBed(WIDTH),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#7DB6DE', middleColor: '#CFE4E2', horizonColor: '#FFEBC0' },
    far: drawFar(),
    street: drawStreet(),
    startX: CROSSROADS_X,
    spots: createSpots([230, 785, 856, 1250, 1440, 1575, 1700, 1850, 1920, 1995, 2110, 2330]),
    sign: SIGN,
    sprites: {
      'folding-fan': { markup: drawFoldingFan({ x: 470, y: 581, scale: 0.8, rotation: 8 }) },
      'police-box': { markup: drawPoliceBox({ x: 636, y: 596 }) },
      'traffic-light': { markup: drawTrafficLight({ x: 1108, y: 622 }) },
      'stone-signpost': { markup: drawStoneSignpost({ x: 1775, y: 622 }) },
    },
  };
}
