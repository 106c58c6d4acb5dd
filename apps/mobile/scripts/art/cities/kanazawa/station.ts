/** Kanazawa Station in sleet: the Tsuzumi Gate, the glass dome and the plaza's roped pines. */
import {
  COLORS,
  createSpots,
  drawFence,
  drawMachiya,
  drawModernShop,
  drawPaperUmbrella,
  drawPicture,
  drawPlanks,
  drawPlaque,
  drawSkyline,
  drawStreetLamp,
  drawStroke,
  drawTiledRoof,
  getFarWidth,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawMitten,
  drawSnowman,
  drawSprinklerRoad,
  drawUmbrellaRack,
  drawWeatherBoard,
  drawWinterCoat,
} from './parts/plazaProps';
import { drawGlassDome, drawTsuzumiGate } from './parts/tsuzumiGate';
import {
  drawCamellia,
  drawLowClouds,
  drawRopedPine,
  drawSnowCap,
  drawSnowDrift,
  drawSnowfall,
  drawSnowyGround,
  drawSnowyRooftops,
  drawSnowyTree,
  SNOWY_ROOF,
} from './parts/winter';

const WIDTH = 2400;
const GATE_X = 330;
const SKY = { topColor: '#76849F', middleColor: '#A9B5C8', horizonColor: '#DDE1E8' };
const COAT_X = 1130;

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawLowClouds(span, '#C2CAD9'),
    drawSkyline({ ...span, height: 370, color: '#98A6BE', windowColor: '#D9D4C8' }),
    drawSnowyRooftops({ ...span, y: 430, color: '#8490A8' }),
  ];
}

function drawPlaza(): Markup {
  return [
    drawSnowyTree({ x: 810, scale: 1.15 }),
    drawRopedPine({ x: 1710, y: 560, scale: 0.92, flip: true }),
    drawRopedPine({ x: 1410, y: 570, scale: 1.1 }),
    [
      [750, 900],
      [1210, 1900],
    ].map(([left, right]) => [
      drawFence({ left, right, height: 96, color: '#5E4C48' }),
      drawSnowCap({ left, right, y: 484 }),
      drawSnowDrift({ left, right, y: 586 }),
    ]),
    [1296, 1800].map(x => drawCamellia({ x, y: 592 })),
    drawStreetLamp({ x: 1830, y: 598, isLit: true }),
  ];
}

function drawShops(): Markup {
  return [
    drawModernShop({
      left: 890,
      right: 1210,
      wallColor: '#B98A78',
      accentColor: COLORS.pine,
      name: '洋服店',
      goods: ['scarf', 'sweater', 'socks'],
      isLit: true,
    }),
    drawTiledRoof({ ...SNOWY_ROOF, left: 876, right: 1224, y: 254, height: 54 }),
    drawSnowCap({ left: 898, right: 1202, y: 404 }),
    drawPlanks({ x: COAT_X - 66, y: 446, width: 132, height: 150 }, '#39445A'),
    drawStroke(`M${COAT_X - 66} 610V446h132V610`, COLORS.paleWood, 5),
    drawMachiya({
      ...SNOWY_ROOF,
      left: 1890,
      right: 2160,
      upperFloor: 'blank',
      noren: { color: COLORS.red, text: 'かに' },
      goods: ['crab', 'shrimp'],
    }),
    drawPicture('crab', { x: 2062, y: 370, size: 88 }),
    drawPlaque('鮮魚', { x: 1956, y: 326, size: 28 }),
    drawMachiya({
      ...SNOWY_ROOF,
      left: 2176,
      right: 2410,
      wallColor: COLORS.ochre,
      isLit: true,
      noren: { color: COLORS.indigo, text: '貸し傘' },
    }),
    drawPaperUmbrella({ x: 2344, y: 464, color: COLORS.red, scale: 0.85 }),
    drawUmbrellaRack({ x: 2336, y: 624 }),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: [
      drawSnowyGround(WIDTH),
      drawGlassDome({ x: GATE_X }),
      drawTsuzumiGate({ x: GATE_X, y: 586, scale: 0.9 }),
      drawPlaza(),
      drawShops(),
      drawSprinklerRoad(WIDTH),
      drawSnowfall(WIDTH, 420),
    ],
    startX: GATE_X,
    spots: createSpots([110, 550, 640, 880, 1000, 1240, 1330, 1530, 1760, 1880, 2020, 2226]),
    sprites: {
      snowman: { markup: drawSnowman({ x: 1634, y: 636 }) },
      'red-mitten': { markup: drawMitten({ x: 1436, y: 492 }), pivot: 'top' },
      'weather-board': { markup: drawWeatherBoard({ x: 760, y: 616 }) },
      'winter-coat': { markup: drawWinterCoat({ x: COAT_X, y: 448 }), pivot: 'top' },
    },
  };
}
