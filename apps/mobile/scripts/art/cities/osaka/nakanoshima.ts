/** Nakanoshima at sunset: offices, the rose garden, the Central Public Hall and Naniwa Bridge. */
import {
  applyLight,
  COLORS,
  createSpots,
  drawBirdFlock,
  drawCircle,
  drawClouds,
  drawGround,
  drawHedge,
  drawLeafMass,
  drawMachiya,
  drawOfficeBlock,
  drawPath,
  drawPlaque,
  drawRailing,
  drawRect,
  drawSignboard,
  drawSkyline,
  drawSun,
  drawTree,
  drawTreeLine,
  drawWater,
  getFarWidth,
  placeAcross,
  SHADOW,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawBrickWall } from '../nagoya/parts/coffeeHouse';
import { drawBulbRow, drawNeonSign, drawWaterfront, NEON } from './parts/nightStreet';
import { drawBridgeLion, drawNaniwaBridge, drawPublicHall } from './parts/publicHall';
import {
  drawBookSpines,
  drawFestivalBoat,
  drawFilmPoster,
  drawPublicPhone,
  drawRoseArch,
  drawWallCalendar,
} from './parts/riversideProps';

const WIDTH = 2400;
const HALL_X = 1380;
const SIGN = { x: 2220, y: 290, width: 90, height: 78, inkColor: COLORS.indigo };
const SUNSET_LIGHT = '#FFE9DC';
const RIVER = { color: '#B583A6', farColor: '#FFC9A0' };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH), y: 490 };
  return [
    drawClouds({ ...span, y: 140, shape: 'band', color: '#FFD6C0' }),
    drawSun({ x: 870, y: 232 }),
    drawSkyline({ ...span, height: 240, color: '#E5A59E' }),
    [
      [0, 790],
      [960, span.right],
    ].map(([left, right]) =>
      drawSkyline({
        ...span,
        left,
        right,
        height: 340,
        color: '#BC8AA0',
        windowColor: '#FFD9B0',
        towerWidth: 70,
      }),
    ),
    drawBirdFlock({ x: 800, y: 180 }),
  ];
}

function drawRiver(): Markup {
  const bridge = drawNaniwaBridge({ left: 1620, right: 2170, y: 486 });
  return [
    drawTreeLine({ left: 300, right: 1200, y: 484, height: 70, color: '#7E8A7E' }),
    drawWater({ x: 0, y: 480, width: WIDTH, height: 102 }, { ...RIVER, reflection: bridge }),
    bridge,
  ];
}

function drawCinema(): Markup {
  return placeAcross({ left: 860, right: 1120 }, width => [
    drawPath(`M0 0v-370h50v-24h40v-22h80v22h40v24h50V0z`, '#4F8088'),
    drawRect(width - 10, -370, 10, 370, SHADOW),
    drawNeonSign('シネマ', { x: width / 2, y: -330, size: 40, color: NEON.orange }),
    drawRect(-6, -278, width + 12, 34, COLORS.red, 4),
    [-270, -252].map(y => drawBulbRow({ left: 0, right: width, y })),
    drawRect(14, -234, 120, 154, COLORS.plaster, 3),
    drawPlaque('入口', { x: 196, y: -190, size: 20 }),
    [150, 197].map(x => [
      drawRect(x, -154, 45, 154, '#8E3038', 3),
      drawCircle(x + 22, -112, 13, COLORS.lamplight),
      drawRect(x + 6, -72, 33, 4, COLORS.gold),
    ]),
  ]);
}

function drawStreet(): Markup {
  return [
    applyLight(SUNSET_LIGHT, drawRiver()),
    drawFestivalBoat({ x: 1940, y: 558, scale: 0.92 }),
    applyLight(
      SUNSET_LIGHT,
      drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#D3B5AC' }),
      drawRailing({ left: 1640, right: 2130, y: 584, height: 22 }),
      drawLeafMass(
        [370, 430, 500].map(y => ({ x: 1684, y, radius: 70 })),
        'summer',
      ),
      drawTree({ x: 830, species: 'zelkova', foliage: 'summer', scale: 1.15 }),
      drawOfficeBlock({
        left: -10,
        right: 270,
        wallColor: '#D8C4B4',
        upperFloorCount: 4,
        name: '中之島商事',
        isLit: true,
      }),
      drawBrickWall({ x: 270, y: 250, width: 124, height: 330 }, '#A8786A'),
      drawRect(266, 242, 132, 12, COLORS.concrete),
      drawRect(278, 344, 108, 138, COLORS.pine, 3),
      drawHedge({ left: 410, right: 850, y: 590, flowerColor: '#F2788E' }),
      drawRoseArch({ x: 500, y: 596, color: '#EE5468' }),
      drawRoseArch({ x: 690, y: 590, scale: 0.85, color: '#FFD98A' }),
      drawPublicHall({ x: HALL_X, scale: 1.04 }),
      drawMachiya({
        left: 2130,
        right: WIDTH,
        upperFloor: 'blank',
        wallColor: '#A9BCA8',
        noren: { color: COLORS.indigo, text: '古書' },
        goods: [drawBookSpines],
        doorSide: 'right',
        isLit: true,
      }),
      drawBridgeLion({ x: 1700, y: 596 }),
    ),
    drawCinema(),
    drawSignboard(SIGN),
    drawWaterfront(WIDTH, RIVER.color, [RIVER.farColor, COLORS.lamplight]),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKIES.sunset,
    far: drawFar(),
    street: drawStreet(),
    startX: HALL_X,
    spots: createSpots([70, 200, 310, 415, 560, 700, 1060, 1500, 1600, 1785, 2100, 2335]),
    sign: SIGN,
    sprites: {
      calendar: { markup: drawWallCalendar({ x: 332, y: 352 }), pivot: 'top' },
      'public-phone': { markup: drawPublicPhone({ x: 810, y: 618 }) },
      'film-poster': { markup: drawFilmPoster({ x: 934, y: 355 }), pivot: 'top' },
    },
  };
}
