/** Ōsu on a bright afternoon: the Kannon hall, the second-hand shops and the beckoning cat. */
import {
  COLORS,
  createSpots,
  drawBanner,
  drawBirdFlock,
  drawEllipse,
  drawGround,
  drawLanternString,
  drawMachiya,
  drawPigeon,
  drawPlanks,
  drawShelves,
  drawSignboard,
  drawSkyline,
  drawStroke,
  drawTree,
  getFarWidth,
  repeatBetween,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawHangingShirt,
  drawOldCamera,
  drawShoes,
  drawSunHat,
  drawTripod,
} from './parts/osuGoods';
import {
  drawBazaarShop,
  drawBeckoningCat,
  drawBunting,
  drawKannonHall,
} from './parts/osuLandmarks';
import { drawMorningGlories, drawSunflowerRow, drawThunderhead } from './parts/summer';

const WIDTH = 2400;
const HALL_X = 300;
const CAT_X = 1730;
const SKY = { topColor: '#3487D8', middleColor: '#86C6EE', horizonColor: '#FBF0CE' };
const SIGN = { x: 1898, y: 299, width: 210, height: 68, inkColor: COLORS.indigo };
const SHOPS = [
  {
    left: 640,
    right: 880,
    height: 390,
    wallColor: '#F2E4C4',
    accentColor: COLORS.teal,
    name: '台所用品',
    emblem: 'fork-and-knife',
    goods: ['teapot', 'cooking', 'fork-and-knife'],
  },
  {
    left: 880,
    right: 1140,
    height: 416,
    wallColor: '#F7CE5C',
    accentColor: COLORS.purple,
    name: '古着',
    emblem: 'jeans',
    goods: ['dress', 'jeans', 'socks', 'kimono'],
  },
  {
    left: 1140,
    right: 1365,
    height: 384,
    wallColor: '#F4BFC2',
    accentColor: '#C8466C',
    name: 'ぼうし',
    emblem: 'top-hat',
    goods: ['billed-cap', 'top-hat', 'sunglasses'],
  },
  {
    left: 1365,
    right: 1590,
    height: 408,
    wallColor: '#B4DCCB',
    accentColor: '#D8702C',
    name: 'くつ',
    emblem: 'womans-boot',
    goods: ['mans-shoe', 'womans-boot', 'thong-sandal'],
  },
  {
    left: 1870,
    right: 2140,
    height: 412,
    wallColor: '#C4D8EC',
    accentColor: COLORS.indigo,
    name: '',
    emblem: 'film-frames',
    goods: ['film-projector', 'film-frames', 'framed-picture'],
  },
];

function drawFar(): Markup {
  const right = getFarWidth(WIDTH);
  return [
    repeatBetween(160, right, 440, (x, index) =>
      drawThunderhead({ x, y: 420 + (index % 2) * 50, flip: index % 2 === 1 }),
    ),
    drawSkyline({ left: 0, right, height: 300, color: '#A9C8E2', towerWidth: 66 }),
    drawBirdFlock({ x: 60, y: 150 }),
  ];
}

function drawTempleYard(): Markup {
  return [
    [10, 610].map(x => drawTree({ x, species: 'ginkgo', foliage: 'summer', scale: 1.05 })),
    drawKannonHall({ x: HALL_X }),
    [10, 64, 118, 440, 494, 548].map((x, index) =>
      drawBanner({
        x,
        y: 594,
        text: '南無観世音菩薩',
        color: index % 2 ? COLORS.white : COLORS.red,
        textColor: index % 2 ? COLORS.red : COLORS.white,
      }),
    ),
    [60, 112].map((x, index) =>
      drawPigeon({ x, y: 640 + index * 12, scale: 0.7, flip: index === 1 }),
    ),
  ];
}

function drawStreet(): Markup {
  return [
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#D8C2B4' }),
    drawTempleYard(),
    drawTree({ x: CAT_X, species: 'zelkova', foliage: 'summer', scale: 1.35 }),
    drawMorningGlories({ left: 1590, right: 1870, height: 200 }),
    drawBeckoningCat({ x: CAT_X, y: 594 }),
    drawLanternString({
      left: 1590,
      right: 1870,
      y: 180,
      colors: [COLORS.vermilion, COLORS.white],
    }),
    SHOPS.map(drawBazaarShop),
    drawBunting({ left: 884, right: 1134, y: 216 }),
    drawLanternString({
      left: 1368,
      right: 1586,
      y: 222,
      sag: 14,
      colors: [COLORS.vermilion, COLORS.gold],
    }),
    drawShelves({ x: 654, y: 424, width: 108, height: 150 }, [
      'pot-of-food',
      'spoon',
      'kitchen-knife',
    ]),
    drawMachiya({
      left: 2150,
      right: WIDTH,
      upperFloor: 'balcony',
      woodColor: '#7A5442',
      noren: { color: COLORS.pine, text: '古道具' },
      goods: ['amphora', 'mantelpiece-clock', 'japanese-dolls', 'radio'],
    }),
    drawSignboard(SIGN),
    drawTripod({ x: 1946, y: 612 }),
    drawStroke('M1206 486V596m-18 0h36M900 434h112', COLORS.concrete, 4),
    drawEllipse(1206, 488, 15, 18, COLORS.concrete),
    drawPlanks({ x: 1380, y: 552, width: 102, height: 50 }, COLORS.paleWood),
    repeatBetween(0, WIDTH, 300, x => [
      drawMorningGlories({ left: x - 140, right: x, y: 806, height: 84 }),
      drawSunflowerRow({ left: x + 16, right: x + 146, y: 848 }),
      drawPlanks({ x: x + 12, y: 786, width: 136, height: 14 }, COLORS.wood),
    ]),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: HALL_X,
    spots: createSpots([196, 410, 570, 706, 850, 1070, 1310, 1536, 1630, 1820, 2070, 2250]),
    sign: SIGN,
    sprites: {
      'hanging-shirt': { markup: drawHangingShirt({ x: 955, y: 432, scale: 1.1 }), pivot: 'top' },
      'sun-hat': { markup: drawSunHat({ x: 1206, y: 500, rotation: -12 }) },
      shoes: { markup: drawShoes({ x: 1430, y: 552 }) },
      'old-camera': { markup: drawOldCamera({ x: 1946, y: 520 }) },
    },
  };
}
