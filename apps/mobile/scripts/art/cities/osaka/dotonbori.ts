/** Dōtonbori at night: neon over Ebisu Bridge, and food shops under giant models. */
import {
  COLORS,
  createSpots,
  drawGround,
  drawRailing,
  drawSignboard,
  drawSkyline,
  drawSleepingCat,
  getFarWidth,
  repeatBetween,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawNeonCanal } from './parts/canal';
import {
  drawLightPool,
  drawNeonSign,
  drawNeonTube,
  drawNightShop,
  drawWaterfront,
  NEON,
} from './parts/nightStreet';
import { drawAcousticGuitar } from './parts/stageProps';
import {
  drawGiantDumplings,
  drawGiantOctopus,
  drawGiantSpatulas,
  drawGrillSteam,
  drawOkonomiyaki,
  drawSakeBarrel,
  drawSakeBottle,
  drawTakoyakiPan,
} from './parts/streetFood';

const WIDTH = 2400;
const BRIDGE_X = 400;
const SIGN = { x: 1150, y: 280, width: 260, height: 64, inkColor: '#B02A22' };

function drawFar(): Markup {
  return drawSkyline({
    left: 0,
    right: getFarWidth(WIDTH),
    height: 500,
    color: '#4A3480',
    windowColor: '#A06CB4',
  });
}

function drawFoodShops(): Markup {
  return [
    drawNightShop({
      left: 1080,
      right: 1480,
      height: 400,
      wallColor: '#2C4A8C',
      color: COLORS.red,
      text: '名物やきたて',
    }),
    drawNightShop({
      left: 1480,
      right: 1800,
      height: 450,
      wallColor: '#9A2C48',
      color: COLORS.indigo,
      text: 'お好み焼き',
    }),
    drawNightShop({
      left: 1800,
      right: 2110,
      height: 410,
      wallColor: '#1F7A7C',
      color: COLORS.orange,
      text: 'ぎょうざ',
      goods: [(): Markup => drawGiantDumplings({ x: 0, y: -10, scale: 0.13 }), 'steaming-bowl'],
    }),
    drawNightShop({
      left: 2110,
      right: WIDTH,
      height: 440,
      wallColor: '#6A4658',
      color: COLORS.purple,
      text: '酒谷酒店',
      goods: [COLORS.pine, COLORS.darkWood, COLORS.blue].map(
        color => (): Markup => drawSakeBottle(color),
      ),
    }),
    [1196, 1366, 1564, 1748].map(x => drawGrillSteam({ x, y: 516 })),
    drawGiantOctopus({ x: 1280, y: 272 }),
    drawSignboard(SIGN, COLORS.paper, COLORS.gold),
    drawGiantSpatulas({ x: 1640, y: 248 }),
    drawGiantDumplings({ x: 1955, y: 264, rotation: -8 }),
    drawNeonSign('日本酒', { x: 2342, y: 246, size: 42, color: NEON.cyan, isVertical: true }),
    drawNeonTube(
      'M2168 180h32q-14 22 6 48q26 44 4 88h-52q-22 -44 4 -88q20 -26 6 -48z',
      NEON.magenta,
    ),
    drawNeonTube('M2236 284h52q-2 20 -18 24v8h-16v-8q-16 -4 -18 -24z', NEON.yellow),
  ];
}

function drawStreet(): Markup {
  return [
    drawNeonCanal(BRIDGE_X),

    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#7A6C9C' }),
    repeatBetween(0, 1080, 270, (x, index) =>
      drawLightPool(x, index % 2 ? NEON.cyan : NEON.magenta),
    ),
    drawRailing({ left: 0, right: 1080, y: 584, height: 36, color: '#B4A6CC' }),
    drawFoodShops(),
    drawWaterfront(WIDTH, '#39418E', Object.values(NEON)),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#231A56', middleColor: '#7A3488', horizonColor: '#E0609C' },
    far: drawFar(),
    street: drawStreet(),
    startX: BRIDGE_X,
    spots: createSpots([270, 690, 780, 960, 1050, 1150, 1410, 1525, 1790, 1950, 2160, 2350]),
    sign: SIGN,
    sprites: {
      guitar: {
        markup: [
          drawAcousticGuitar({ x: BRIDGE_X + 156, y: 490, rotation: -88, scale: 0.85 }),
          drawSleepingCat({ x: BRIDGE_X + 126, y: 473, scale: 0.7 }),
        ],
      },
      'takoyaki-pan': { markup: drawTakoyakiPan({ x: 1280, y: 530 }) },
      okonomiyaki: { markup: drawOkonomiyaki({ x: 1655, y: 528 }) },
      'sake-barrel': { markup: drawSakeBarrel({ x: 2256, y: 626 }) },
    },
  };
}
