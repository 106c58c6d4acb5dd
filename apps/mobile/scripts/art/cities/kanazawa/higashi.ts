/** Higashi Chaya at a lamplit dusk: the tea-house street below Mount Utatsu, and the gold-leaf workshop. */
import {
  applyLight,
  COLORS,
  createSpots,
  drawFence,
  drawHills,
  drawMachiya,
  drawPlanks,
  drawRickshaw,
  drawSignboard,
  drawTreeLine,
  getFarWidth,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawSoftServe } from '../odawara/parts/castleProps';
import { drawDisplayTable } from '../odawara/parts/kamabokoProps';
import { drawGildedVase, drawGoldLeaf, drawSweetBox } from './parts/crafts';
import { drawTeaHouseLane } from './parts/lanes';
import {
  BENGARA_RED,
  drawBareWillow,
  drawDyedSilks,
  drawGasLamp,
  drawGoldWorkshop,
  drawTeaHouse,
  drawWindowLight,
} from './parts/teaDistrict';
import {
  drawCamellia,
  drawCamelliaBed,
  drawLowClouds,
  drawRopedPine,
  drawSnowfall,
  drawSnowyGround,
  SNOWY_ROOF,
} from './parts/winter';

const WIDTH = 2400;
const LANE_X = 420;
const WORKSHOP_X = 1370;
const SKY = { topColor: '#343C74', middleColor: '#7C76AC', horizonColor: '#E0AEB4' };
const SIGN = { x: WORKSHOP_X - 48, y: 250, width: 96, height: 88, inkColor: '#4A2A18' };
const DUSK_LIGHT = '#CFCCEC';
const TABLE_XS = { sweets: 1034, vase: 1810 };
const TABLE_Y = 634;
const TABLE_TOP_Y = TABLE_Y - 56;
const TEA_HOUSES = [
  { left: -30, right: 210, color: '#8A5C42' },
  {
    left: 630,
    right: 870,
    color: BENGARA_RED,
    noren: { color: COLORS.white, textColor: COLORS.ink, text: '茶屋' },
  },
  { left: 1630, right: 1880, color: BENGARA_RED, noren: { color: COLORS.pine, text: '九谷焼' } },
  { left: 2090, right: 2410, color: '#7A5848', noren: { color: COLORS.indigo, text: '友禅' } },
];

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawLowClouds(span, '#A8A0CC'),
    drawHills({ ...span, y: 460, height: 290, color: '#A7A4CE', peakSpacing: 470 }),
    drawTreeLine({ ...span, height: 290, color: '#6C72A0' }),
    drawTreeLine({ ...span, height: 220, color: '#505C88' }),
  ];
}

function drawStreet(): Markup {
  return [
    applyLight(
      DUSK_LIGHT,
      drawSnowyGround(WIDTH),
      drawRopedPine({ x: 1985, y: 550, scale: 1.02 }),
      drawFence({ left: 1880, right: 2090, height: 110, color: COLORS.darkWood }),
      [1940, 2036].map(x => drawCamellia({ x, y: 590 })),
      drawCamelliaBed(WIDTH),
    ),
    applyLight(
      '#EEE4F4',
      drawTeaHouseLane({ x: LANE_X }),
      TEA_HOUSES.map(drawTeaHouse),
      drawMachiya({
        ...SNOWY_ROOF,
        left: 876,
        right: 1124,
        upperFloor: 'slits',
        wallColor: '#D9B48C',
        isLit: true,
        noren: { color: '#C8607C', text: '和菓子' },
        goods: ['wrapped-gift', 'teapot'],
      }),
      drawRickshaw({ x: 96, y: 622 }),
    ),
    drawGoldWorkshop({ x: WORKSHOP_X }),
    drawPlanks({ x: WORKSHOP_X - 56, y: 556, width: 112, height: 40 }, COLORS.wood),
    [110, 750, 1000, 1214, 1526, 1760, 2250].map(x => drawWindowLight(x)),
    drawDyedSilks({ left: 2200, right: 2396, y: 426 }),
    drawBareWillow({ x: 256, y: 598, scale: 1.2 }),
    [584, 1985].map(x => drawGasLamp({ x, y: 604 })),
    drawSoftServe({ x: 800, y: 620, color: COLORS.gold }),
    Object.values(TABLE_XS).map(x => drawDisplayTable({ x, y: TABLE_Y, color: COLORS.indigo })),
    drawSnowfall(WIDTH, 260),
    drawSignboard(SIGN, '#F9E2A0', COLORS.wood),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: LANE_X,
    spots: createSpots([214, 516, 724, 924, 1170, 1270, 1480, 1600, 1704, 1920, 2140, 2330]),
    sign: SIGN,
    sprites: {
      'gold-leaf': { markup: drawGoldLeaf({ x: WORKSHOP_X, y: 556 }) },
      'sweet-box': { markup: drawSweetBox({ x: TABLE_XS.sweets, y: TABLE_TOP_Y }) },
      'gilded-vase': { markup: drawGildedVase({ x: TABLE_XS.vase, y: TABLE_TOP_Y }) },
    },
  };
}
