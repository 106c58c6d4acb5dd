/** The Sumida River on a gold afternoon: Azuma Bridge, the embankment and the tea house. */
import {
  applyLight,
  COLORS,
  createSpots,
  drawBanner,
  drawBirdFlock,
  drawBoat,
  drawClouds,
  drawForegroundBed,
  drawGlow,
  drawGround,
  drawLanternString,
  drawMachiya,
  drawPaperLantern,
  drawParasol,
  drawParkBench,
  drawParticles,
  drawPath,
  drawPlanter,
  drawRailing,
  drawRect,
  drawSignboard,
  drawSkyline,
  drawStreetLamp,
  drawTeaBench,
  drawTower,
  drawTree,
  drawTreeLine,
  drawWater,
  getFarWidth,
  scatterItems,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawAzumaBridge, drawBridgePost } from './parts/azumaBridge';
import { drawSkytree } from './parts/skytree';
import { drawOldPhoto, drawTeaTray } from './parts/sumidaProps';
import { drawDango, drawSakuraMochi } from './parts/sweets';

const WIDTH = 2200;
const RIVER = { x: 0, y: 450, width: WIDTH, height: 132 };
const SIGN = { x: 1850, y: 292, width: 200, height: 74, inkColor: '#27573C' };
const CHERRY = { species: 'cherry', foliage: 'blossom' } as const;
const SUNLIGHT = '#FFF4E0';

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH), y: RIVER.y };
  return [
    drawGlow(700, 300, 330, '#FFF2C4'),
    drawClouds({ ...span, y: 150, color: '#FFF9EA' }),
    drawSkyline({ ...span, height: 190, color: '#E6C5AE', towerWidth: 52 }),
    drawSkytree({ x: 290, y: 440, scale: 0.84 }),
    drawSkyline({ ...span, height: 120, color: '#C2A9B4', windowColor: '#FBE3BC', towerWidth: 60 }),
    drawTower({ left: 160, right: 228, y: RIVER.y, height: 186, color: '#A79FBC' }),
    drawTower({ left: 352, right: 414, y: RIVER.y, height: 160, color: '#E2AC45' }),
    drawPath('M350 294v-22l12 -12h42l12 12v22z', COLORS.white),
    drawTreeLine({ ...span, height: 46, color: '#F5C0C4' }),
    drawBirdFlock({ x: 560, y: 220 }),
  ];
}

function drawRiver(): Markup {
  return [
    drawWater(RIVER, { color: '#3E93BE', farColor: '#A9DAE4' }),
    drawRect(0, RIVER.y - 6, WIDTH, 8, '#C9B9A4'),
    scatterItems({ ...RIVER, height: 70 }, 90, (x, y, random) =>
      drawRect(x, y, 16 + random() * 50, 2.5, '#FFF0BE', 1),
    ),
    drawBoat({ x: 1400, y: 470, scale: 0.36, hasCabin: true }),
    drawAzumaBridge(),
  ];
}

function drawTeaHouse(): Markup {
  return [
    drawMachiya({
      left: 1780,
      right: 2120,
      upperFloor: 'blank',
      noren: { color: '#4F7F4A' },
      goods: [drawDango, drawSakuraMochi, 'teapot'],
      wallColor: '#C5C592',
      doorSide: 'right',
    }),
    [1812, 2088].map(x => drawPaperLantern({ x, y: 286, color: COLORS.paper, text: '茶' })),
    drawBanner({ x: 2134, y: 598, color: '#E0708E', text: 'さくらもち' }),
    drawParasol({ x: 1706, y: 616 }),
    drawTeaBench({ x: 1740, y: 634 }),
  ];
}

function drawStreet(): Markup {
  return applyLight(
    SUNLIGHT,
    drawRiver(),
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#D6C0A4' }),
    drawRailing({ left: 190, right: 1780, y: 582, height: 44, color: '#4C6266' }),
    [
      [900, 1.16],
      [1500, 1.24],
      [2180, 1.3],
    ].map(([x, scale]) => drawTree({ ...CHERRY, x, y: 594, scale })),
    drawStreetLamp({ x: 1310, y: 598, scale: 0.96 }),
    [
      [906, 1310],
      [1310, 1500],
    ].map(([left, right]) =>
      drawLanternString({ left, right, y: 404, sag: 14, colors: [COLORS.pink, COLORS.white] }),
    ),
    drawTeaHouse(),
    drawParkBench({ x: 1060, y: 610 }),
    [620, 1400].map(x => drawPlanter({ x, y: 598, flowerColor: COLORS.gold })),
    drawForegroundBed({
      left: 0,
      right: WIDTH,
      flowerColors: [COLORS.gold, COLORS.white],
      foliage: 'spring',
    }),
    drawParticles('petals', { x: 500, y: 240, width: WIDTH - 500, height: 480 }, 150),
    drawSignboard(SIGN),
  );
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKIES.afternoon,
    far: drawFar(),
    street: drawStreet(),
    startX: 350,
    spots: createSpots([50, 460, 560, 700, 830, 970, 1350, 1450, 1590, 1860, 1960, 2070]),
    sign: SIGN,
    sprites: {
      'river-boat': { markup: drawBoat({ x: 1166, y: 524, hasCabin: true }) },
      teacup: { markup: drawTeaTray({ x: 1756, y: 591 }) },
      'bridge-post': { markup: drawBridgePost({ x: 214, y: 612 }) },
      'old-photo': { markup: drawOldPhoto({ x: 140, y: 590, rotation: -8 }) },
    },
  };
}
