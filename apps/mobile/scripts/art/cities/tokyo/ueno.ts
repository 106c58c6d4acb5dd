/** Ueno Park in full blossom: Shinobazu Pond, the picnic avenue and the umbrella shop. */
import {
  applyHaze,
  clipToShape,
  COLORS,
  createSpots,
  drawArchedBridge,
  drawClouds,
  drawDog,
  drawFence,
  drawForegroundBed,
  drawGround,
  drawLanternString,
  drawLilyPads,
  drawParticles,
  drawPath,
  drawPicnicSheet,
  drawPicture,
  drawReeds,
  drawRock,
  drawShrub,
  drawSignboard,
  drawSkyline,
  drawSleepingCat,
  drawStall,
  drawStoneLantern,
  drawStoneWall,
  drawTree,
  drawTreeLine,
  drawWater,
  drawWillow,
  getFarWidth,
  placeAt,
  repeatBetween,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawBentendo, drawSwanBoat } from './parts/bentendo';
import { drawDango, drawSakuraMochi } from './parts/sweets';
import {
  drawCherryBranch,
  drawLunchBox,
  drawRestingUmbrella,
  drawUmbrellaShop,
} from './parts/uenoProps';

const WIDTH = 2200;
const HALL_X = 340;
const POND = { x: 0, y: 470, width: 860, height: 112 };
const SIGN = { x: 1905, y: 292, width: 160, height: 74, inkColor: COLORS.indigo };
const CHERRY = { species: 'cherry', foliage: 'blossom' } as const;

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawClouds({ ...span, y: 150 }),
    drawSkyline({ ...span, y: 480, height: 250, color: '#BBD5E6', towerWidth: 64 }),
    drawTreeLine({ ...span, height: 225, color: '#A5C9A6' }),
    drawTreeLine({ ...span, height: 180, color: '#F5CBD6' }),
  ];
}

function drawPond(): Markup {
  const island = [
    [-175, 180].map(offset =>
      drawTree({ ...CHERRY, x: HALL_X + offset, y: 462, scale: 0.42, flip: offset > 0 }),
    ),
    drawBentendo({ x: HALL_X, y: 458 }),
    drawStoneWall({
      left: HALL_X - 225,
      right: HALL_X + 225,
      y: 482,
      height: 24,
      stoneSize: 12,
      color: COLORS.stone,
    }),
    placeAt(
      { x: HALL_X + 212, y: 476, scale: 0.56 },
      drawArchedBridge({ left: 0, right: 440, y: 0, rise: 20 }),
    ),
  ];
  return [
    drawWater(POND, { reflection: island, waterlineY: 482 }),
    island,
    drawLilyPads({ x: 10, y: 520, width: 800, height: 52 }, 44),
    drawSwanBoat({ x: 610, y: 540, color: COLORS.pink }),
  ];
}

function drawAvenue(): Markup {
  const lawn = drawPath(`M720 582Q790 540 770 468H${WIDTH}V582z`, COLORS.grass);
  return [
    clipToShape(
      lawn,
      drawGround({ left: 720, right: WIDTH, y: 468, surface: 'grass', color: '#B2CF82' }),
    ),
    applyHaze(
      '#FBE9EC',
      0.4,
      [1060, 1280, 1500, 1690, 2190].map((x, index) =>
        drawTree({ ...CHERRY, x, y: 500, scale: 0.55, flip: index % 2 === 0 }),
      ),
    ),
    [
      [786, 484],
      [778, 516],
      [764, 550],
    ].map(([x, y]) => drawShrub({ x, y, scale: 0.6, foliage: 'spring' })),
    drawPicnicSheet({ x: 1010, y: 548, scale: 0.6, color: COLORS.gold }),
    drawPicture('basket', { x: 1010, y: 540, size: 30 }),
    drawTree({ ...CHERRY, x: 1140, y: 584, scale: 1.42, flip: true }),
    drawTree({ ...CHERRY, x: 1700, y: 584, scale: 1.24, flip: true }),
    drawTree({ ...CHERRY, x: 820, y: 592, scale: 1.3 }),
    drawTree({ ...CHERRY, x: 1420, y: 590, scale: 1.34 }),
    [
      [826, 1140],
      [1140, 1420],
    ].map(([left, right]) =>
      drawLanternString({ left, right, y: 428, sag: 20, colors: [COLORS.vermilion, COLORS.white] }),
    ),
    drawStall({
      left: 1490,
      right: 1650,
      y: 590,
      color: '#D9587E',
      text: 'だんご',
      goods: [drawDango],
    }),
  ];
}

function drawStreet(): Markup {
  return [
    drawPond(),
    drawGround({ left: 0, right: WIDTH, surface: 'gravel' }),
    repeatBetween(0, 760, 40, (x, index) =>
      drawRock({
        x,
        y: 586,
        scale: 0.4 + (index % 3) * 0.1,
        flip: index % 2 === 0,
        color: COLORS.stone,
      }),
    ),
    [160, 286, 500, 700].map(x => drawReeds({ x, y: 584 })),
    drawWillow({ x: 30, y: 596, scale: 1.2 }),
    drawRock({ x: 560, y: 618, scale: 1.1 }),
    drawAvenue(),
    drawFence({ left: 1730, right: WIDTH }),
    drawUmbrellaShop({ left: 1820, right: 2150 }),
    drawStoneLantern({ x: 752, y: 598 }),
    drawPicnicSheet({ x: 1030, y: 650, color: '#5B9BD5' }),
    drawPicture('teapot', { x: 1088, y: 630, size: 28 }),
    placeAt({ x: 972, y: 640 }, drawSakuraMochi()),
    drawForegroundBed({
      left: 0,
      right: WIDTH,
      flowerColors: [COLORS.pink, COLORS.gold, COLORS.white],
      foliage: 'spring',
    }),
    drawParticles('petals', { x: 0, y: 140, width: WIDTH, height: 580 }, 200),
    drawSignboard(SIGN),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKIES.morning,
    far: drawFar(),
    street: drawStreet(),
    startX: HALL_X,
    spots: createSpots([110, 232, 450, 680, 830, 912, 1150, 1340, 1450, 1690, 1880, 2130]),
    sign: SIGN,
    sprites: {
      'cherry-branch': { markup: drawCherryBranch({ x: 640, y: 340, scale: 0.9 }), pivot: 'top' },
      'paper-umbrella': { markup: drawRestingUmbrella({ x: 2014, y: 640 }) },
      dog: { markup: drawDog({ x: 1244, y: 646 }) },
      'lunch-box': { markup: drawLunchBox({ x: 1030, y: 638 }) },
      'sleeping-cat': { markup: drawSleepingCat({ x: 560, y: 584, scale: 0.9 }) },
    },
  };
}
