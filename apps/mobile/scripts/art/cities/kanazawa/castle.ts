/** Kenrokuen on a clear morning: Kasumi Pond, the Kotoji lantern, the tea stall and the Ishikawa Gate. */
import {
  COLORS,
  createSpots,
  drawBalustrade,
  drawCastleGate,
  drawClouds,
  drawFence,
  drawHills,
  drawMachiya,
  drawParasol,
  drawPlaque,
  drawRect,
  drawRock,
  drawSignboard,
  drawTeaBench,
  drawTreeLine,
  drawWater,
  getFarWidth,
  getGateRect,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawIshikawaTurret,
  drawKotojiLantern,
  drawMallard,
  drawPlumBlossom,
  drawSlabBridge,
  drawTiledBand,
  LEAD_ROOF,
} from './parts/garden';
import {
  drawCamellia,
  drawRopedPine,
  drawSnowCap,
  drawSnowDrift,
  drawSnowyGround,
  drawSnowyTree,
  SNOW_COLOR,
  SNOWY_ROOF,
} from './parts/winter';

const WIDTH = 2400;
const LANTERN_X = 640;
const GATE = { x: 2180, scale: 0.92 };
const POND = { x: 0, y: 392, width: 1460, height: 170 };
const SKY = { topColor: '#3F8CDC', middleColor: '#8CC4F0', horizonColor: '#E4F2FA' };
const SIGN = { x: 1495, y: 296, width: 150, height: 68, inkColor: COLORS.darkWood };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawClouds({ ...span, y: 110, shape: 'band' }),
    drawHills({ ...span, y: 380, height: 210, color: '#D5E5F8', peakSpacing: 200 }),
    drawTreeLine({ ...span, y: 571, height: 330, color: '#EEF4FC' }),
    drawTreeLine({ ...span, height: 330, color: '#8FAED0' }),
    drawTreeLine({ ...span, y: 574, height: 262, color: '#C9DAEC' }),
    drawTreeLine({ ...span, height: 262, color: '#6689B0' }),
  ];
}

function drawPond(): Markup {
  const farShore = [
    [
      [250, 0.6],
      [500, 0.68],
      [790, 0.7],
      [1010, 0.56],
    ].map(([x, scale], index) => drawRopedPine({ x, y: POND.y + 6, scale, flip: index % 2 === 1 })),
    placeAt(
      { x: 1290, y: POND.y + 8, scale: 0.46 },
      drawMachiya({ ...SNOWY_ROOF, left: 0, right: 320, y: 0, upperFloor: 'none', isLit: true }),
    ),
  ];
  return [
    drawWater(POND, { color: '#3E7CA8', farColor: '#7FB4D4', reflection: farShore }),
    farShore,
    drawSnowDrift({ left: 0, right: POND.width, y: POND.y + 8 }),
    drawRect(0, 556, POND.width, 26, '#E9EFF8'),
    [400, 1140, 1380].map(x => [
      drawRock({ x, y: 556, color: '#747682' }),
      drawSnowCap({ left: x - 20, right: x + 22, y: 522 }),
    ]),
    drawSlabBridge({ x: LANTERN_X - 110, y: 552 }),
    drawSnowDrift({ left: 0, right: POND.width, y: 566 }),
    drawRock({ x: LANTERN_X + 140, y: 524, scale: 1.2, color: '#6C6E78' }),
    drawSnowCap({ left: LANTERN_X + 114, right: LANTERN_X + 166, y: 482 }),
  ];
}

function drawIshikawaGate(): Markup {
  return [
    drawIshikawaTurret({ x: 1850 }),
    drawCastleGate({ ...GATE, ...LEAD_ROOF }),
    placeAt(
      GATE,
      drawRect(-170, -374, 340, 30, SNOW_COLOR, 8),
      drawSnowCap({ left: -170, right: 170, y: -342 }),
      drawSnowCap({ left: -154, right: 154, y: -220 }),
      mirrorHorizontally(
        drawTiledBand({ left: 160, right: 190, y: -212, height: 33 }),
        drawSnowCap({ left: 192, right: 274, y: -214 }),
      ),
    ),
    drawSnowDrift({ left: 1720, right: 2040, y: 586 }),
  ];
}

function drawStreet(): Markup {
  return [
    drawSnowyGround(WIDTH),
    drawPond(),
    drawSnowyTree({ x: 70, y: 540, scale: 1.2 }),
    drawMachiya({
      ...SNOWY_ROOF,
      left: -20,
      right: 190,
      upperFloor: 'none',
      isLit: true,
      noren: { color: COLORS.purple, text: '受付' },
      doorSide: 'right',
    }),
    drawPlaque('兼六園', { x: 44, y: 484, size: 24, isVertical: true }),
    drawFence({ left: 1690, right: 1760, height: 130 }),
    drawIshikawaGate(),
    drawMachiya({
      ...SNOWY_ROOF,
      left: 1440,
      right: 1700,
      upperFloor: 'blank',
      wallColor: COLORS.ochre,
      noren: { color: COLORS.pine, text: '茶店' },
      goods: ['dango', 'teacup-without-handle'],
    }),
    drawSignboard(SIGN),
    drawParasol({ x: 1730, y: 612, scale: 0.9 }),
    drawTeaBench({ x: 1700, y: 622 }),
    drawBalustrade({ left: 0, right: WIDTH, y: 786, height: 52, color: '#B9A860' }),
    drawSnowCap({ left: 0, right: WIDTH, y: 732 }),
    drawSnowDrift({ left: 0, right: WIDTH, y: 796 }),
    repeatBetween(0, WIDTH, 330, x => drawCamellia({ x, y: 806, scale: 1.1 })),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: LANTERN_X,
    spots: createSpots([130, 240, 340, 860, 950, 1020, 1092, 1424, 1540, 1820, 1930, 2050]),
    sign: SIGN,
    gate: getGateRect(GATE),
    sprites: {
      'roped-pine': {
        markup: [
          drawRopedPine({ x: 1258, y: 606, scale: 0.88 }),
          drawSnowDrift({ left: 1190, right: 1330, y: 612 }),
          drawCamellia({ x: 1320, y: 620, scale: 0.6 }),
          drawRock({ x: 1200, y: 622, scale: 0.7 }),
        ],
      },
      'stone-lantern': { markup: drawKotojiLantern({ x: LANTERN_X, y: 514, scale: 1.4 }) },
      duck: { markup: drawMallard({ x: 430, y: 476 }) },
      'plum-blossom': { markup: drawPlumBlossom({ x: LANTERN_X + 152, y: 476 }) },
    },
  };
}
