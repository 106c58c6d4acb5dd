/** Hayakawa at sunrise: the lantern lighthouse, the fish market and the dried-fish shop. */
import {
  COLORS,
  createSpots,
  drawClouds,
  drawEllipse,
  drawHills,
  drawMachiya,
  drawModernShop,
  drawRect,
  drawSignboard,
  drawSleepingCat,
  drawSteps,
  drawSun,
  drawWater,
  getFarWidth,
  placeAt,
  repeatTimes,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawBreakwater,
  drawFishingBoat,
  drawFlyingGull,
  drawLanternLighthouse,
  drawMarketShed,
  drawQuayEdge,
} from './parts/harbor';
import { drawWetPaving } from './parts/rainySeason';
import {
  drawCrateStack,
  drawDriedFish,
  drawDryingNet,
  drawFishCrate,
  drawFishTable,
  drawOctopus,
  drawPurse,
  drawSquidFrame,
  drawSquidLine,
  drawWoodenTub,
} from './parts/seafood';

const WIDTH = 2400;
const LIGHTHOUSE_X = 220;
const HORIZON_Y = 390;
const SKY = { topColor: '#8AA3D4', middleColor: '#FBCDB4', horizonColor: '#FFE9A8' };
const SIGN = { x: 2190, y: 294, width: 150, height: 72, inkColor: COLORS.indigo };
const FISH_TABLES = [
  { left: 730, right: 880, price: 'タコ８６０円' },
  { left: 1020, right: 1150, price: 'イカ５５０円' },
  { left: 1390, right: 1570, price: 'エビ９００円' },
];

function drawFar(): Markup {
  const width = getFarWidth(WIDTH);
  return [
    drawSun({ x: 96, y: 372, scale: 1.3, color: '#FF9A62' }),
    drawClouds({ left: 0, right: width, y: 170, color: '#FFE6D6', shape: 'band' }),
    drawHills({ left: 560, right: width, y: HORIZON_Y, height: 150, color: '#B3A6C6' }),
    drawHills({
      left: 820,
      right: width,
      y: HORIZON_Y,
      height: 90,
      color: '#8C97B6',
      peakSpacing: 170,
    }),
    drawWater(
      { x: 0, y: HORIZON_Y, width, height: 200 },
      { color: '#5F93B8', farColor: '#D5D3DC' },
    ),
    repeatTimes(12, row =>
      drawRect(
        72 - row * 3 + (row % 3) * 7,
        HORIZON_Y + 3 + row * 13,
        40 + row * 5,
        4,
        '#FFF0C8',
        2,
      ),
    ),
  ];
}

function drawHarbor(): Markup {
  return [
    drawBreakwater({ left: -20, right: 330, y: 508 }),
    drawLanternLighthouse({ x: LIGHTHOUSE_X + 14, y: 470 }),
    drawFishingBoat({ x: 530, y: 556, flagColors: [COLORS.red, COLORS.blue, COLORS.orange] }),
    drawFishingBoat({
      x: 1730,
      y: 548,
      flagColors: [COLORS.purple, COLORS.vermilion, COLORS.teal],
    }),
    [
      [100, 200],
      [370, 170],
      [420, 240],
      [860, 140],
      [1440, 150],
      [1670, 180],
      [2080, 150],
    ].map(([x, y], index) =>
      drawFlyingGull({ x, y, scale: 0.8 - (index % 3) * 0.14, rotation: index % 2 ? 12 : -10 }),
    ),
  ];
}

function drawStreet(): Markup {
  return [
    drawHarbor(),
    drawWetPaving(WIDTH, '#B8AEB4', '#FAE0CC'),
    drawSteps({ left: 0, right: 1900, y: 584, stepCount: 1 }),
    [
      [40, 4],
      [950, 5],
      [1340, 6],
      [1650, 2],
    ].map(([x, crateCount]) => drawCrateStack({ x, y: 590, crateCount })),
    drawMarketShed({ left: 700, right: 1600, y: 586 }),
    FISH_TABLES.map(table => drawFishTable({ ...table, y: 596 })),
    drawWoodenTub({ x: 836, y: 636, height: 50 }),
    drawEllipse(836, 586, 47, 7, COLORS.water),
    drawSquidFrame({ x: 1236, y: 612 }),
    drawModernShop({
      left: 1890,
      right: 2120,
      wallColor: '#EBD6C0',
      accentColor: COLORS.blue,
      name: 'みなと食堂',
      goods: ['sushi', 'cooked-rice', 'fried-shrimp'],
      isLit: true,
    }),
    drawMachiya({
      left: 2130,
      right: WIDTH,
      upperFloor: 'blank',
      wallColor: '#8CA6B8',
      woodColor: '#8E7462',
      noren: { color: COLORS.blue, text: 'ひもの' },
      goods: [drawDriedFish],
    }),
    drawSignboard(SIGN),
    [2162, 2370].map(x => placeAt({ x, y: 360, scale: 2 }, drawDriedFish())),
    [1810, 2326].map(x => drawDryingNet({ x, y: 616 })),
    drawSleepingCat({ x: 1652, y: 541, scale: 0.8 }),
    drawQuayEdge(WIDTH),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: LIGHTHOUSE_X,
    spots: createSpots([340, 560, 740, 1000, 1066, 1132, 1345, 1540, 1700, 1910, 2040, 2200]),
    sign: SIGN,
    sprites: {
      octopus: { markup: drawOctopus({ x: 836, y: 604 }) },
      'squid-rack': { markup: drawSquidLine({ x: 1236, y: 452 }), pivot: 'top' },
      'fish-crate': { markup: drawFishCrate({ x: 1442, y: 638 }) },
      'lost-purse': { markup: drawPurse({ x: 926, y: 644 }) },
    },
  };
}
