/** Odawara Castle at blue dusk: the keep, painted lanterns, the iris moat and the Tokiwagi gate. */
import {
  applyLight,
  COLORS,
  createSpots,
  drawArchedBridge,
  drawCastleGate,
  drawCastleTower,
  drawClouds,
  drawGlow,
  drawHills,
  drawPaperLantern,
  drawPine,
  drawPlasterWall,
  drawStall,
  drawStars,
  drawStoneWall,
  drawSun,
  drawTree,
  drawTreeLine,
  drawWater,
  getFarWidth,
  getGateRect,
  repeatBetween,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawLanternRack,
  drawOdawaraKeep,
  drawPottedHydrangea,
  drawSoftServe,
  drawTicketStand,
} from './parts/castleProps';
import {
  drawHydrangeaBed,
  drawHydrangeaRow,
  drawIrisRow,
  drawWetPaving,
} from './parts/rainySeason';

const WIDTH = 2400;
const KEEP_X = 400;
const GATE = { x: 2110 };
const SKY = { topColor: '#2C3C80', middleColor: '#6C7FC4', horizonColor: '#E8BCCB' };
const DUSK_LIGHT = '#B9BDE8';
const FLOODLIGHT = '#F8F4FE';

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawStars({ x: 0, y: 0, width: span.right, height: 200 }),
    drawSun({ x: 720, y: 170, scale: 0.6, color: '#FBF4E0' }),
    drawClouds({ ...span, y: 190, color: '#A5A8DE', shape: 'band' }),
    drawHills({ ...span, height: 360, color: '#5C6BAE' }),
    drawTreeLine({ ...span, height: 250, color: '#3F5888' }),
  ];
}

function drawCastleHill(): Markup {
  return [
    applyLight(
      DUSK_LIGHT,
      [110, 700, 1180].map((x, index) => drawPine({ x, y: 450, scale: 0.95, flip: index === 1 })),
      drawTree({ x: 930, y: 500, species: 'zelkova', foliage: 'summer' }),
      drawTreeLine({ left: 0, right: 1270, height: 190, color: '#376A58' }),
    ),
    drawGlow(KEEP_X, 300, 290, '#C9D2FF'),
    applyLight(
      FLOODLIGHT,
      drawOdawaraKeep({ x: KEEP_X, y: 496, scale: 0.97 }),
      [506, 546, 586].map((y, row) =>
        drawHydrangeaRow({ left: -20 - row * 24, right: 1040, y, scale: 0.62 + row * 0.1 }),
      ),
    ),
  ];
}

function drawIrisMoat(): Markup {
  return [
    applyLight(
      DUSK_LIGHT,
      drawPine({ x: 1740, y: 410, scale: 0.9, flip: true }),
      drawPlasterWall({ left: 1270, right: 1860, y: 400, height: 40, hasLoopholes: true }),
      drawCastleTower({ x: 1400, y: 400, width: 170, tierCount: 2, scale: 0.82 }),
      drawStoneWall({ left: 1220, right: 1880, y: 500, height: 100, stoneSize: 20 }),
      drawWater(
        { x: 1220, y: 498, width: 660, height: 84 },
        { color: '#8FA8DC', farColor: '#3F6488' },
      ),
    ),
    drawArchedBridge({ left: 1260, right: 1800, y: 524, rise: 52 }),
    drawIrisRow({ left: 1240, right: 1820, y: 566 }),
    drawIrisRow({ left: 1226, right: 1830, y: 590 }),
  ];
}

function drawStreet(): Markup {
  return [
    drawCastleHill(),
    drawIrisMoat(),
    applyLight(DUSK_LIGHT, drawWetPaving(WIDTH, '#B9B4B8', '#E6DDF2'), drawHydrangeaBed(WIDTH)),
    applyLight(
      '#D6D2EE',
      drawPine({ x: 2370, y: 390, scale: 0.8 }),
      drawCastleGate(GATE),
      drawHydrangeaRow({ left: 2290, right: WIDTH + 20, y: 592, scale: 0.8 }),
    ),
    drawLanternRack({ left: 640, right: 980, y: 594, rowCount: 3 }),
    drawStall({
      left: 1040,
      right: 1220,
      y: 594,
      color: COLORS.blue,
      text: 'アイス',
      goods: ['shaved-ice', 'cup-with-straw'],
    }),
    drawGlow(1130, 490, 110),
    [-124, 124].map(offset =>
      drawPaperLantern({
        x: GATE.x + offset,
        y: 384,
        scale: 1.5,
        shape: 'cylinder',
        color: COLORS.paper,
        isLit: true,
        text: '常盤木門',
      }),
    ),
    repeatBetween(0, WIDTH, 170, x =>
      drawPaperLantern({ x, y: 736, shape: 'cylinder', color: '#FFE6AC', isLit: true }),
    ),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: KEEP_X,
    spots: createSpots([190, 295, 530, 720, 890, 1070, 1310, 1420, 1530, 1640, 1745, 2260]),
    gate: getGateRect(GATE),
    sprites: {
      hydrangea: { markup: drawPottedHydrangea({ x: 1862, y: 634 }) },
      'ice-cream': { markup: drawSoftServe({ x: 1190, y: 640, scale: 1.25, color: COLORS.white }) },
      'ticket-stand': { markup: drawTicketStand({ x: 82, y: 610 }) },
    },
  };
}
