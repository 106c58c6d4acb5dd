/** Kamaboko Street at a soft noon: timber shops, an alley to the sea and the lantern workshop. */
import {
  COLORS,
  createSpots,
  drawBanner,
  drawCloud,
  drawClouds,
  drawFence,
  drawHills,
  drawMachiya,
  drawPaperLantern,
  drawSignboard,
  drawSteps,
  drawStorehouse,
  drawTree,
  drawTreeLine,
  drawWater,
  getFarWidth,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawFishingBoat, drawFlyingGull } from './parts/harbor';
import {
  drawDisplayTable,
  drawFishCake,
  drawMarquetryBox,
  drawNotebook,
  drawPlumJar,
  drawShopDoor,
} from './parts/kamabokoProps';
import {
  drawFishCakeShop,
  drawLanternWorkshop,
  drawSeaAlley,
  drawStationeryShop,
} from './parts/kamabokoStreet';
import { drawHydrangea, drawHydrangeaRow, drawIrisRow, drawWetPaving } from './parts/rainySeason';

const WIDTH = 2360;
const SHOP_X = 1090;
const SKY = { topColor: '#86B4DC', middleColor: '#CBE0EC', horizonColor: '#F7F5EA' };
const SIGN = { x: SHOP_X - 132, y: 284, width: 264, height: 72, inkColor: COLORS.ink };
const BOX_X = 400;
const FISH_CAKE_X = 1190;
const NOTEBOOK_X = 2270;
const TABLE_Y = 630;
const TABLE_TOP_Y = TABLE_Y - 56;

function drawFar(): Markup {
  const width = getFarWidth(WIDTH);
  return [
    drawClouds({ left: 0, right: width, y: 140 }),
    drawCloud({ x: 430, y: 350, scale: 0.9 }),
    drawHills({ left: 800, right: width, y: 350, height: 220, color: '#9DB8C8', peakSpacing: 210 }),
    drawWater({ x: 0, y: 350, width, height: 240 }, { color: '#B4D8DC', farColor: '#6FA2C2' }),
    drawFishingBoat({ x: 440, y: 392, scale: 0.2, flagColors: [COLORS.red] }),
    drawFlyingGull({ x: 450, y: 230, scale: 0.6 }),
  ];
}

function drawShops(): Markup {
  return [
    drawMachiya({
      left: -10,
      right: 280,
      upperFloor: 'slits',
      woodColor: '#7A5442',
      noren: { color: '#A83A52', text: '梅干し' },
      goods: [drawPlumJar],
    }),
    drawMachiya({
      left: 300,
      right: 570,
      wallColor: COLORS.ochre,
      doorSide: 'right',
      isLit: true,
      noren: { color: COLORS.pine, text: '寄木' },
    }),
    drawStorehouse({ left: 1330, right: 1500 }),
    drawFishCakeShop({ x: SHOP_X }),
    drawSignboard(SIGN, '#F3DDB0', COLORS.interior),
    drawStationeryShop({ x: 1765 }),
    drawLanternWorkshop({ left: 1930, right: 2350 }),
  ];
}

function drawStreet(): Markup {
  return [
    drawWetPaving(WIDTH, '#A9A8AC', '#D2E4F0'),
    drawSeaAlley({ x: 720 }),
    [
      [270, 310],
      [1300, 1940],
      [2340, WIDTH],
    ].map(([left, right]) => drawTreeLine({ left, right, height: 170, color: '#3F7458' })),
    drawTree({ x: 290, species: 'zelkova', foliage: 'summer', scale: 1.4 }),
    [270, 1890].map(left => drawFence({ left, right: left + 50, height: 130 })),
    drawTree({ x: 1560, species: 'maple', foliage: 'spring', scale: 1.45 }),
    drawFence({ left: 1500, right: 1630, height: 120 }),
    drawShops(),
    drawHydrangeaRow({ left: 1450, right: 1630, y: 594 }),
    [596, 846].map(x => drawHydrangea({ x, y: 594, scale: 0.85, color: '#6E93E0' })),
    drawBanner({ x: 1340, y: 598, color: COLORS.red, text: 'できたて' }),
    drawDisplayTable({ x: BOX_X, y: TABLE_Y, color: COLORS.pine }),
    drawDisplayTable({ x: FISH_CAKE_X, y: TABLE_Y, color: COLORS.indigo }),
    drawDisplayTable({ x: NOTEBOOK_X, y: TABLE_Y, color: COLORS.teal }),
    drawPaperLantern({
      x: NOTEBOOK_X + 34,
      y: TABLE_TOP_Y - 54,
      scale: 0.9,
      shape: 'cylinder',
      color: COLORS.paper,
    }),
    drawWater(
      { x: 0, y: 744, width: WIDTH, height: 56 },
      { color: '#7FB4C4', farColor: '#3F7080' },
    ),
    drawSteps({ left: 0, right: WIDTH, y: 748, stepCount: 2 }),
    drawIrisRow({ left: 0, right: WIDTH, y: 806 }),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: SHOP_X,
    spots: createSpots([80, 220, 296, 510, 790, 985, 1290, 1440, 1560, 1790, 1970, 2150]),
    sign: SIGN,
    sprites: {
      'fish-cake': { markup: drawFishCake({ x: FISH_CAKE_X, y: TABLE_TOP_Y }) },
      'wooden-box': { markup: drawMarquetryBox({ x: BOX_X, y: TABLE_TOP_Y }) },
      'shop-door': { markup: drawShopDoor({ x: 1685 }) },
      'old-notebook': { markup: drawNotebook({ x: NOTEBOOK_X - 16, y: TABLE_TOP_Y }) },
    },
  };
}
