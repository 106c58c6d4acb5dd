/** Odawara Station on a pearl morning: the giant lantern, the taxi rank and the Hifumi inn. */
import {
  applyHaze,
  COLORS,
  createSpots,
  drawBanner,
  drawBirdFlock,
  drawClouds,
  drawMachiya,
  drawPine,
  drawSignboard,
  drawStall,
  drawSun,
  drawTree,
  drawTreeLine,
  getFarWidth,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawHydrangea,
  drawHydrangeaBed,
  drawHydrangeaRow,
  drawMistyHills,
  drawWetPaving,
} from './parts/rainySeason';
import { drawStationHall } from './parts/stationHall';
import {
  drawInn,
  drawMountainRailway,
  drawSuitcase,
  drawTaxi,
  drawTaxiShelter,
  drawTownMap,
} from './parts/stationProps';

const WIDTH = 2400;
const HALL_X = 310;
const SKY = { topColor: '#A3B8D6', middleColor: '#E0DFEA', horizonColor: '#FBF1E6' };
const SIGN = { x: 2105, y: 294, width: 200, height: 72, inkColor: COLORS.indigo };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawSun({ x: 560, y: 140, color: '#FFFBF0' }),
    drawClouds({ ...span, y: 90, shape: 'band' }),
    drawMistyHills(span),
    drawBirdFlock({ x: 690, y: 150 }),
  ];
}

function drawStreet(): Markup {
  return [
    applyHaze(
      '#DDE6EA',
      0.18,
      drawMountainRailway({ left: 620, right: 1780 }),
      drawTreeLine({ left: 620, right: 1780, height: 110, color: '#4F8A68' }),
    ),
    drawWetPaving(WIDTH, '#AEB2BC', '#DCE6F2'),
    drawTree({ x: 1080, species: 'zelkova', foliage: 'spring', scale: 1.22 }),
    drawPine({ x: 1700, scale: 1.35, flip: true }),
    drawStationHall({ x: HALL_X }),
    [-176, 176].map(offset =>
      drawHydrangea({ x: HALL_X + offset, y: 594, scale: 0.8, color: '#7C82DA' }),
    ),
    drawHydrangeaRow({ left: 630, right: 1000, y: 584, scale: 0.8 }),
    drawHydrangeaRow({ left: 1190, right: 1730, y: 548, scale: 0.8 }),
    drawHydrangeaRow({ left: 1170, right: 1740, y: 588 }),
    drawTaxiShelter({ left: 650, right: 950, y: 592 }),
    drawStall({
      left: 990,
      right: 1170,
      y: 592,
      color: COLORS.teal,
      text: 'おべんとう',
      goods: ['bento-box', 'rice-ball', 'beverage-box'],
    }),
    drawMachiya({
      left: 1740,
      right: 2010,
      woodColor: '#B98A58',
      upperFloor: 'balcony',
      noren: { color: COLORS.indigo, text: 'お茶' },
      goods: ['teapot', 'teacup-without-handle', 'dango'],
    }),
    drawInn({ left: 2030, right: 2380 }),
    drawSignboard(SIGN),
    drawBanner({ x: 1682, y: 596, color: COLORS.indigo, text: '東海道' }),
    drawHydrangea({ x: 2390, y: 600, color: '#86B2EC' }),
    drawHydrangeaBed(WIDTH),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: HALL_X,
    spots: createSpots([190, 420, 520, 630, 1040, 1170, 1440, 1580, 1720, 1890, 2050, 2250]),
    sign: SIGN,
    sprites: {
      taxi: { markup: drawTaxi({ x: 812, y: 634, scale: 1.1 }) },
      'town-map': { markup: drawTownMap({ x: 1304, y: 614 }) },
      suitcase: { markup: drawSuitcase({ x: 2148, y: 644 }) },
    },
  };
}
