/** Himeji Castle under the full moon: the Hishi gate, the moat, the white keeps and the night class. */
import {
  applyLight,
  COLORS,
  createSpots,
  drawGlow,
  drawGround,
  drawHills,
  drawPaperLantern,
  drawPine,
  drawRock,
  drawStall,
  drawStars,
  drawStoneWall,
  drawTeaBench,
  drawTree,
  drawTreeLine,
  drawWater,
  getFarWidth,
  getGateRect,
  repeatBetween,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawMackerelClouds, drawPampasGrass, drawPersimmonTree } from './parts/midAutumn';
import {
  drawFloorLamp,
  drawFullMoon,
  drawMoonDumplings,
  drawWhiteHeron,
} from './parts/moonViewing';
import { drawSchoolDesk, drawTitledBook } from './parts/schoolSupplies';
import {
  drawHishiGate,
  drawLongGallery,
  drawLoopholeWall,
  drawWhiteKeeps,
  drawWhiteTurret,
  MOONLIGHT,
} from './parts/whiteKeeps';

const WIDTH = 2400;
const KEEP_X = 1380;
const GATE = { x: 310, y: 584 };
const MOON = { x: KEEP_X - 128, y: 176 };
const MOAT = { x: 560, y: 536, width: WIDTH - 560, height: 50 };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawStars({ x: 0, y: 0, width: span.right, height: 360 }),
    drawMackerelClouds({ ...span, color: '#46568F' }),
    drawHills({ ...span, height: 250, color: '#364478' }),
    drawTreeLine({ ...span, height: 180, color: '#2A3A62' }),
  ];
}

function drawCitadel(): Markup {
  const keeps = applyLight('#F0F4FF', drawWhiteKeeps({ x: KEEP_X, y: 537, scale: 1.03 }));
  return [
    drawGlow(MOON.x, MOON.y, 170, '#C9D4FF'),
    applyLight(
      '#7484B8',
      drawPine({ x: 690, y: 480, scale: 1.05 }),
      drawPine({ x: 1080, y: 470, scale: 0.7, flip: true }),
      drawTree({ species: 'zelkova', foliage: 'summer', x: 1690, y: 470, scale: 0.8 }),
      drawPersimmonTree({ x: 2270, y: 490, scale: 1.05 }),
    ),
    drawLongGallery({ left: 1600, right: 1960, y: 420 }),
    applyLight(
      MOONLIGHT,
      [900, 2010].map(x => drawWhiteTurret({ x, y: 424, scale: 0.95 })),
      drawStoneWall({ left: 540, right: WIDTH, y: 538, height: 64, slope: 0, stoneSize: 18 }),
      drawLoopholeWall({ left: 540, right: WIDTH, y: 476 }),
    ),
    keeps,
    drawWater(MOAT, { color: '#2C3F76', farColor: '#5568A4', reflection: keeps }),
  ];
}

function drawStreet(): Markup {
  return [
    drawCitadel(),
    drawGround({ left: 0, right: WIDTH, surface: 'gravel', color: '#7C82A8' }),
    applyLight(
      '#BCC2E6',
      drawHishiGate(GATE),
      drawRock({ x: 1100, y: 604 }),
      drawTeaBench({ x: 690, y: 626, scale: 0.8 }),
    ),
    applyLight(
      '#8792C4',
      [620, 880, 1590, 1940, 2390].map(x => drawPampasGrass({ x, y: 592, scale: 0.55 })),
      drawGround({ left: 0, right: WIDTH, y: 728, surface: 'grass', color: '#6F9478' }),
      repeatBetween(0, WIDTH, 96, (x, index) =>
        drawPampasGrass({ x, y: 816, scale: 0.6 + (index % 3) * 0.08 }),
      ),
    ),
    [-120, 120].map(offset =>
      drawPaperLantern({
        x: GATE.x + offset,
        y: 410,
        color: COLORS.paper,
        text: '菱の門',
        isLit: true,
      }),
    ),
    drawMoonDumplings({ x: 690, y: 591, scale: 0.8 }),
    [-116, 116].map(offset => drawGlow(GATE.x + offset, 336, 44)),
    drawGlow(2080, 500, 170),
    drawStall({
      left: 2000,
      right: 2160,
      y: 596,
      color: '#A5382F',
      text: 'おでん',
      goods: ['oden'],
    }),
    drawPaperLantern({ x: 1984, y: 440, isLit: true }),
    drawSchoolDesk({ x: 1790, y: 646 }),
    [940, 1310, 1470, 1858].map(x => drawFloorLamp({ x, y: 606, scale: 0.8 })),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#131C46', middleColor: '#28387A', horizonColor: '#5668A8' },
    far: drawFar(),
    street: drawStreet(),
    startX: KEEP_X,
    spots: createSpots([160, 520, 790, 880, 1000, 1186, 1252, 1560, 1700, 1916, 2060, 2356]),
    gate: getGateRect(GATE),
    sprites: {
      'full-moon': { markup: drawFullMoon(MOON), pivot: 'center' },
      'white-heron': { markup: drawWhiteHeron({ x: 1102, y: 568 }) },
      'pampas-grass': { markup: drawPampasGrass({ x: 2240, y: 640, plumeColor: '#FFF8E2' }) },
      diary: {
        markup: drawTitledBook({
          x: 1792,
          y: 589,
          title: '日記',
          color: COLORS.orange,
          thickness: 6,
        }),
      },
    },
  };
}
