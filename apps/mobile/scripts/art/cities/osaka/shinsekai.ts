/** Shinsekai at seven in the evening: Tsūtenkaku, skewer shops, a shōgi parlour and the comedy hall. */
import {
  COLORS,
  createSpots,
  drawBanner,
  drawCircle,
  drawClouds,
  drawFence,
  drawGlow,
  drawGradient,
  drawGround,
  drawLanternString,
  drawPlanks,
  drawPlaque,
  drawRect,
  drawShoji,
  drawSignboard,
  drawSkyline,
  drawStars,
  drawStroke,
  getFarWidth,
  placeAt,
  repeatBetween,
  repeatTimes,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawDaruma,
  drawDarumaEye,
  drawLuckyCat,
  drawLuckyCatPaw,
  drawPufferfishLantern,
  drawShogiPiece,
  drawShogiTable,
} from './parts/luckyCharms';
import { drawLightPool, drawNeonSign, drawRetroShop, NEON } from './parts/nightStreet';
import { drawComedyHall, drawOldRadio, drawStandMicrophone } from './parts/stageProps';
import { drawSkewers } from './parts/streetFood';
import { drawTowerStreet } from './parts/tsutenkaku';

const WIDTH = 2400;
const TOWER_X = 900;
const HALL_X = 1690;
const CAT = { x: 140, y: 604 };
const DARUMA = { x: 316, y: 604 };
const SIGN = { x: HALL_X - 84, y: 264, width: 168, height: 76, inkColor: '#A82A24' };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawStars({ x: 0, y: 0, width: span.right, height: 200 }),
    drawClouds({ ...span, y: 230, shape: 'band', color: '#7C84BC' }),
    drawSkyline({ ...span, height: 230, color: '#6A669C', windowColor: '#F0C8A0' }),
  ];
}

function drawShops(): Markup {
  return [
    drawRetroShop({
      left: 0,
      right: 410,
      height: 370,
      wallColor: '#2E7468',
      color: COLORS.purple,
      text: 'えんぎもの',
    }),
    drawPlaque('商売繁盛', {
      x: 205,
      y: 284,
      size: 56,
      color: COLORS.gold,
      frameColor: COLORS.red,
    }),
    drawRect(76, 448, 322, 158, COLORS.indigo),
    drawRect(70, 602, 334, 16, COLORS.red, 3),
    drawLuckyCat(CAT),
    drawDaruma(DARUMA),
    drawRetroShop({
      left: 410,
      right: 696,
      height: 450,
      wallColor: '#B0342E',
      color: COLORS.indigo,
      text: '二度づけ禁止',
      goods: [drawSkewers],
    }),
    drawCircle(508, 244, 84, COLORS.ink),
    placeAt({ x: 508, y: 322, scale: 4.8 }, drawSkewers()),
    drawPlaque('串かつ', {
      x: 646,
      y: 244,
      size: 48,
      isVertical: true,
      color: NEON.yellow,
      frameColor: COLORS.ink,
    }),
    drawRetroShop({
      left: 1104,
      right: 1410,
      height: 400,
      wallColor: '#3C5690',
      color: COLORS.pine,
      text: '将棋クラブ',
    }),
    ['飛車', '角行', '王将'].map((name, index) =>
      drawShogiPiece(name, {
        x: [1162, 1350, 1255][index],
        y: 334,
        scale: [0.85, 0.85, 1.2][index],
      }),
    ),
    drawShoji({ x: 1118, y: 448, width: 278, height: 78 }, COLORS.wood, COLORS.lamplight),
    drawShogiTable({ x: 1255, y: 630 }),
    drawRetroShop({
      left: 2070,
      right: WIDTH,
      height: 430,
      wallColor: '#C2782E',
      color: COLORS.teal,
      text: 'しゃてき',
      goods: ['teddy-bear', 'wrapped-gift', 'robot'],
    }),
    repeatTimes(5, ring =>
      drawCircle(2180, 254, 80 - ring * 17, ring % 2 ? COLORS.white : COLORS.red),
    ),
    drawNeonSign('射的', { x: 2332, y: 254, size: 54, color: NEON.green, isVertical: true }),
  ];
}

function drawStreet(): Markup {
  return [
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#A0848C' }),
    drawTowerStreet(TOWER_X),
    drawFence({ left: 1400, right: 2080, height: 150, color: '#54405A' }),
    [250, 320].map(y =>
      drawLanternString({
        left: 1400,
        right: 2080,
        y,
        isLit: true,
        colors: [COLORS.gold, COLORS.vermilion],
      }),
    ),
    drawShops(),
    drawStroke('M696 196h90v30', COLORS.ink, 3),
    drawPufferfishLantern({ x: 788, y: 250, scale: 0.8 }),
    drawLightPool(HALL_X),
    drawComedyHall({ x: HALL_X }),
    drawSignboard(SIGN, COLORS.white, COLORS.red),
    drawBanner({ x: 1428, y: 590, color: COLORS.teal, text: 'お笑い', scale: 1.3 }),
    drawBanner({ x: 2030, y: 590, color: '#D8488C', text: '新世界', scale: 1.3 }),
    drawGlow(1969, 536, 70),
    drawPlanks({ x: 1934, y: 562, width: 70, height: 42 }, COLORS.paleWood),
    drawGradient({ x: 0, y: 670, width: WIDTH, height: 130 }, ['#2A204A00', '#2A204AC0']),
    repeatBetween(0, WIDTH, 400, x =>
      drawLanternString({
        left: x - 200,
        right: x + 200,
        y: 738,
        sag: 16,
        isLit: true,
        colors: [COLORS.vermilion, COLORS.gold, COLORS.paper],
      }),
    ),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#1C3068', middleColor: '#4F62A8', horizonColor: '#F2A890' },
    far: drawFar(),
    street: drawStreet(),
    startX: TOWER_X,
    spots: createSpots([48, 550, 780, 1170, 1340, 1500, 1600, 1790, 1880, 2110, 2190, 2320]),
    sign: SIGN,
    sprites: {
      'lucky-cat-paw': { markup: drawLuckyCatPaw({ x: CAT.x + 62, y: CAT.y - 36 }) },
      'daruma-eye': {
        markup: drawDarumaEye({ x: DARUMA.x + 26, y: DARUMA.y - 96 }),
        pivot: 'center',
      },
      'stand-microphone': { markup: drawStandMicrophone({ x: HALL_X, y: 564 }) },
      'old-radio': { markup: drawOldRadio({ x: 1969, y: 562, scale: 0.85 }) },
    },
  };
}
