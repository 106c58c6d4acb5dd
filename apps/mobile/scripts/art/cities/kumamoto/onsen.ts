/** Kurokawa at dusk: woven lanterns over the river gorge, the inn of seven rooms and its rock bath. */
import {
  applyLight,
  COLORS,
  createSpots,
  drawArchedBridge,
  drawBambooGrove,
  drawBus,
  drawEllipse,
  drawFence,
  drawForegroundBed,
  drawGradient,
  drawGround,
  drawHills,
  drawPaperLantern,
  drawParticles,
  drawPlaque,
  drawRect,
  drawRock,
  drawSignboard,
  drawStars,
  drawStoneLantern,
  drawStoneWall,
  drawTiledRoof,
  drawTree,
  drawTreeLine,
  drawWater,
  getFarWidth,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  scatterItems,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawWoodenTub } from '../odawara/parts/seafood';
import {
  drawGorgeInn,
  drawHangingKimono,
  drawInnDoor,
  drawRockBath,
  drawSevenRoomInn,
  drawSoap,
  drawWovenLantern,
  drawWovenLanternRow,
} from './parts/hotSpring';
import { drawMountAso, drawSteam, MAPLE } from './parts/lateAutumn';

const WIDTH = 2400;
const GORGE_X = 540;
const DUSK_LIGHT = '#C9B0C6';
const SIGN = { x: 1085, y: 184, width: 130, height: 64, inkColor: COLORS.ink };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawStars({ x: 0, y: 0, width: span.right, height: 150 }),
    drawMountAso({ x: 340, y: 350, scale: 0.6, color: '#8877A8' }),
    drawHills({ ...span, height: 330, color: '#6A6294' }),
    drawTreeLine({ ...span, height: 290, color: '#4C557A' }),
    drawTreeLine({ ...span, height: 230, color: '#3B4A62' }),
  ];
}

function drawGorge(): Markup {
  return placeAt(
    { x: GORGE_X, y: 0 },
    applyLight(
      DUSK_LIGHT,
      [-70, 80].map(x => drawTree({ ...MAPLE, x, y: 410, scale: 0.46 })),
    ),
    drawWater(
      { x: -320, y: 400, width: 640, height: 184 },
      { color: '#34527A', farColor: '#8C8DB8' },
    ),
    [442, 490].map(y =>
      drawGradient({ x: -160, y, width: 320, height: 20 }, ['#E4E8FA90', '#E4E8FA00']),
    ),
    scatterItems({ x: -170, y: 505, width: 320, height: 70 }, 40, (x, y, random) =>
      drawRect(x, y, 12 + random() * 22, 2.6, '#FFD587B0', 1),
    ),
    mirrorHorizontally(
      drawStoneWall({ left: 56, right: 300, y: 440, height: 44, stoneSize: 11, color: '#5F6076' }),
      drawGorgeInn({ x: 128, y: 398, scale: 0.5 }),
      drawStoneWall({
        left: 124,
        right: 560,
        y: 582,
        height: 112,
        stoneSize: 19,
        color: '#6F6C7E',
      }),
    ),
    placeAt(
      { x: -124, y: 420, scale: 0.62 },
      drawArchedBridge({ left: 0, right: 400, y: 0, rise: 34, color: '#B8443A' }),
    ),
    drawGorgeInn({ x: -250, y: 472, scale: 0.92 }),
    drawGorgeInn({ x: 262, y: 472, scale: 1.05 }),
    [
      [-96, 530],
      [70, 506],
      [104, 566],
    ].map(([x, y]) => [
      drawRock({ x, y, scale: 0.6, color: '#64647A' }),
      drawSteam({ x, y: y - 14, scale: 0.8 }),
    ]),
    drawWovenLanternRow({ left: -162, right: 162, y: 420, scale: 0.54 }),
    drawWovenLanternRow({ left: -156, right: 156, y: 470, scale: 0.86 }),
  );
}

function drawBathGarden(): Markup {
  return [
    drawGorgeInn({ x: 2290, y: 470, scale: 1.05 }),
    applyLight(
      DUSK_LIGHT,
      drawBambooGrove({ left: 1620, right: 1800, height: 430 }),
      drawTree({ ...MAPLE, x: 2060, scale: 1.5, flip: true }),
      drawFence({ left: 1600, right: WIDTH, height: 150, color: '#A98A5C' }),
    ),
    [1824, 2068].map(x => drawRect(x, 370, 10, 214, COLORS.interior)),
    drawTiledRoof({ left: 1796, right: 2106, y: 372, height: 40, inset: 40, roofColor: '#5A4A48' }),
    [1836, 2066].map(x => drawRock({ x, y: 596, scale: 1.5, flip: x > 1950, color: '#6F6C7E' })),
    drawPlaque('露天風呂', { x: 1950, y: 404, size: 22 }),
    [1850, 2050].map(x => drawPaperLantern({ x, y: 380, text: 'ゆ', isLit: true, scale: 0.9 })),
    drawWovenLanternRow({ left: 1614, right: 1810, y: 352, scale: 0.86 }),
  ];
}

function drawStreet(): Markup {
  return [
    drawGorge(),
    drawBathGarden(),
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#726A80' }),
    applyLight(
      DUSK_LIGHT,
      drawTree({ ...MAPLE, x: 70, scale: 1.45 }),
      drawTree({ ...MAPLE, x: 930, y: 584, scale: 1.3 }),
      drawBus({ x: 20, y: 600, color: COLORS.teal }),
      drawForegroundBed({
        left: 0,
        right: WIDTH,
        flowerColors: [],
        foliage: 'red',
        grassColor: '#66805E',
      }),
    ),
    drawSevenRoomInn({ x: 1280 }),
    [1150, 1420, 1950].map(x => drawEllipse(x, 606, 130, 18, '#FFD58728')),
    [
      [270, 602],
      [304, 608],
      [286, 578],
    ].map(([x, y]) => drawWovenLantern({ x, y })),
    repeatBetween(0, WIDTH, 200, x => drawWovenLantern({ x, y: 762 })),
    [770, 2186].map(x =>
      drawStoneLantern({ x, y: 602, scale: 0.85, color: '#B0A6B0', isLit: true }),
    ),
    drawWoodenTub({ x: 1764, y: 636, height: 50, scale: 0.7 }),
    drawParticles('leaves', { x: 0, y: 590, width: WIDTH, height: 120 }, 150),
    drawSignboard(SIGN),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#3A3C7C', middleColor: '#E29A9C', horizonColor: '#FFC890' },
    far: drawFar(),
    street: drawStreet(),
    startX: GORGE_X,
    spots: createSpots([150, 372, 690, 860, 1040, 1250, 1318, 1560, 1680, 2130, 2240, 2340]),
    sign: SIGN,
    sprites: {
      'rock-bath': { markup: drawRockBath({ x: 1950, y: 630 }) },
      soap: { markup: drawSoap({ x: 1764, y: 600 }) },
      'inn-door': { markup: drawInnDoor({ x: 1150 }) },
      'hanging-kimono': {
        markup: drawHangingKimono({ x: 1424, y: 428, scale: 0.98 }),
        pivot: 'top',
      },
    },
  };
}
