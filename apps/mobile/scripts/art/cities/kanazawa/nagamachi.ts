/** Nagamachi under fresh snow: earthen walls, the Maeda house, the bathhouse and the Ōnoshō canal. */
import {
  COLORS,
  createSpots,
  drawFence,
  drawHills,
  drawPath,
  drawPine,
  drawPostbox,
  drawSignboard,
  drawStoneWall,
  drawStorehouse,
  drawStroke,
  drawWater,
  getFarWidth,
  mirrorHorizontally,
  placeAt,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawBathhouse, drawSweetPotatoCart } from './parts/bathhouse';
import { drawSamuraiLane } from './parts/lanes';
import {
  drawEarthenWall,
  drawGabledHouse,
  drawHouseGate,
  drawLatticeWindow,
  drawOldKey,
  drawWoodenChair,
} from './parts/samuraiQuarter';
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
  SNOW_COLOR,
  SNOWY_ROOF,
} from './parts/winter';

const WIDTH = 2400;
const LANE_X = 270;
const BATHHOUSE_X = 1700;
const CHAIR_X = 1050;
const VERANDA_Y = 556;
const SKY = { topColor: '#9CAAC2', middleColor: '#C2CBDA', horizonColor: '#EEF0F4' };
const SIGN = { x: BATHHOUSE_X - 44, y: 268, width: 88, height: 68, inkColor: COLORS.red };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawLowClouds(span, '#E4E8F0'),
    drawHills({ ...span, y: 440, height: 220, color: '#DAE0EB' }),
    drawSnowyRooftops({ ...span, y: 380, color: '#A9B2C4' }),
  ];
}

function drawCanal(): Markup {
  return [
    drawWater(
      { x: 0, y: 756, width: WIDTH, height: 44 },
      { color: '#5C8496', farColor: '#2F4C60' },
    ),
    drawStoneWall({
      left: 0,
      right: WIDTH,
      y: 760,
      height: 40,
      slope: 0,
      stoneSize: 19,
      color: '#8C909C',
    }),
    drawSnowCap({ left: 0, right: WIDTH, y: 722 }),
    [660, BATHHOUSE_X].map(x =>
      placeAt(
        { x, y: 800 },
        drawPath('M-104 0L-72 -88H72L104 0z', '#E2E9F4'),
        mirrorHorizontally(
          drawStroke('M74 -78v-30L108 -30V0M90 -70v32', COLORS.darkWood, 7),
          drawStroke('M74 -114L109 -36', SNOW_COLOR, 7),
        ),
      ),
    ),
  ];
}

function drawGardens(): Markup {
  return [
    drawSnowyTree({ x: 20, y: 510, scale: 1.1 }),
    drawPine({ x: 560, y: 460, hasSnow: true, scale: 1.05, flip: true }),
    drawSnowyTree({ x: 1210, y: 440 }),
    drawFence({ left: 1100, right: 1160, height: 150 }),
    drawRopedPine({ x: 1420, y: 470, scale: 0.86 }),
    drawSnowyTree({ x: 2020, y: 500, scale: 1.1 }),
    drawRopedPine({ x: 2280, y: 470, scale: 0.88, flip: true }),
    drawCamellia({ x: 2130, y: 392, scale: 1.1 }),
    drawStorehouse({ ...SNOWY_ROOF, left: 1140, right: 1310 }),
  ];
}

function drawStreet(): Markup {
  return [
    drawSnowyGround(WIDTH),
    drawGardens(),
    drawSamuraiLane({ x: LANE_X }),
    drawGabledHouse({ x: 870 }),
    [
      [-10, 60],
      [480, 620],
      [1310, 1530],
      [1870, WIDTH],
    ].map(([left, right]) => [
      drawEarthenWall({ left, right }),
      drawSnowDrift({ left, right, y: 588 }),
    ]),
    drawStroke(`M${CHAIR_X - 56} 588V${VERANDA_Y + 4}m-10 0h132m-10 0V588`, COLORS.wood, 8),
    drawBathhouse({ x: BATHHOUSE_X }),
    drawCamellia({ x: 1320, y: 596 }),
    drawPostbox({ x: 1900, y: 604 }),
    drawSnowCap({ left: 1882, right: 1918, y: 500 }),
    drawSweetPotatoCart({ x: 2146, y: 618 }),
    drawCanal(),
    drawSnowfall(WIDTH, 520),
    drawSignboard(SIGN, COLORS.white),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: LANE_X,
    spots: createSpots([140, 520, 820, 940, 1150, 1260, 1420, 1790, 1966, 2040, 2270, 2350]),
    sign: SIGN,
    sprites: {
      'lattice-window': { markup: drawLatticeWindow({ x: 926, y: 486, scale: 0.84 }) },
      'wooden-chair': { markup: drawWoodenChair({ x: CHAIR_X, y: VERANDA_Y }) },
      'house-gate': { markup: drawHouseGate({ x: 670, y: 586 }) },
      'old-key': { markup: drawOldKey({ x: CHAIR_X, y: 590, scale: 0.85, rotation: -10 }) },
    },
  };
}
