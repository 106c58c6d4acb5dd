/** The Nada festival in dusty gold light: the floats, the pom-pom poles and the shrine's gate. */
import {
  applyHaze,
  COLORS,
  createSpots,
  drawGround,
  drawGroundShadow,
  drawHills,
  drawMachiya,
  drawPaperLantern,
  drawPine,
  drawPlasterWall,
  drawRect,
  drawSignboard,
  drawTreeLine,
  getFarWidth,
  placeAt,
  scatterItems,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawFestivalFloat,
  drawPomPomPoles,
  drawRiceBale,
  drawRiceCakes,
  drawTaikoDrum,
} from './parts/festivalFloat';
import {
  drawFestivalCurtain,
  drawFloatHouse,
  drawHachimanGate,
  drawSpectatorStand,
} from './parts/hachimanShrine';
import { drawCosmosRow, drawMackerelClouds } from './parts/midAutumn';

const WIDTH = 2400;
const GATE_X = 1730;
const DUST_COLOR = '#F8DDA8';
const SIGN = { x: 1082, y: 290, width: 96, height: 78, inkColor: COLORS.red };
const POLE_GROUPS = [
  { left: 340, right: 490, height: 400, color: '#E2452F' },
  { left: 810, right: 960, height: 410, color: '#F08DB0' },
  { left: 1300, right: 1420, height: 400, color: '#F3C132' },
  { left: 1420, right: 1560, height: 330, color: '#E2452F' },
  { left: 1900, right: 2040, height: 340, color: '#3F9BD0' },
  { left: 2050, right: 2250, height: 440, color: '#F08A32' },
  { left: 2280, right: 2400, height: 390, color: '#62B064' },
];

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawMackerelClouds({ ...span, color: '#FFF3D6' }),
    drawHills({ ...span, height: 340, color: '#D6BE9C', peakSpacing: 420 }),
    drawTreeLine({ ...span, height: 230, color: '#B3AE80' }),
  ];
}

function drawStreet(): Markup {
  return [
    applyHaze(
      DUST_COLOR,
      0.52,
      drawPomPomPoles({ left: 480, right: 830, height: 330, color: COLORS.orange }),
      drawSpectatorStand({ left: 0, right: 1000 }),
    ),
    applyHaze(
      DUST_COLOR,
      0.3,
      [1490, 1970].map(x => drawPine({ x, y: 560, scale: 1.2, flip: x > GATE_X })),
    ),
    drawPlasterWall({ left: 1270, right: WIDTH, height: 110, wallColor: COLORS.plaster }),
    drawGround({ left: 0, right: WIDTH, surface: 'gravel', color: '#E6C78E' }),
    drawCosmosRow({ left: 1290, right: 1560, y: 584 }),
    drawFloatHouse({ x: 170 }),
    drawHachimanGate({ x: GATE_X }),
    POLE_GROUPS.map(group => drawPomPomPoles({ ...group, y: 586 })),
    drawMachiya({
      left: 980,
      right: 1280,
      upperFloor: 'blank',
      noren: { color: COLORS.indigo, text: 'もち' },
      goods: [drawRiceCakes],
    }),
    [1030, 1230].map(x => drawPaperLantern({ x, y: 290, text: '祭' })),
    applyHaze(
      DUST_COLOR,
      0.14,
      drawFestivalFloat({ x: 2170, y: 592, scale: 0.82, color: COLORS.teal, roofColor: '#7A2A2A' }),
    ),
    drawGroundShadow(650, 618, 310),
    drawFestivalCurtain({ left: 0, right: WIDTH, y: 800 }),
    POLE_GROUPS.map(({ left, color }) =>
      scatterItems({ x: left - 120, y: 600, width: 380, height: 110 }, 22, (x, y, random) =>
        placeAt({ x, y, rotation: random() * 80 - 40 }, drawRect(0, 0, 9, 3, color)),
      ),
    ),
    drawSignboard(SIGN),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#9DBBD8', middleColor: '#F6DCA6', horizonColor: '#F9C774' },
    far: drawFar(),
    street: drawStreet(),
    startX: GATE_X,
    spots: createSpots([70, 160, 360, 446, 856, 940, 1030, 1400, 1590, 1860, 2010, 2340]),
    sign: SIGN,
    sprites: {
      'taiko-drum': { markup: drawTaikoDrum({ x: 264, y: 640 }) },
      'festival-float': {
        markup: drawFestivalFloat({
          x: 650,
          y: 618,
          scale: 1.02,
          color: COLORS.vermilion,
          roofColor: COLORS.ink,
        }),
      },
      'rice-bale': { markup: drawRiceBale({ x: 1260, y: 634 }) },
    },
  };
}
