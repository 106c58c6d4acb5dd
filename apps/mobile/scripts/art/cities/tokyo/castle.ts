/** Edo Castle's moat at dusk: the Tatsumi turret, the stone bridge and the Ōtemon gate. */
import {
  applyHaze,
  applyLight,
  COLORS,
  createSpots,
  drawBicycle,
  drawBirdFlock,
  drawCastleGate,
  drawCastleTower,
  drawClouds,
  drawForegroundBed,
  drawGround,
  drawGroundShadow,
  drawPaperLantern,
  drawParkBench,
  drawParticles,
  drawPine,
  drawPlasterWall,
  drawRect,
  drawSkyline,
  drawSteps,
  drawStoneWall,
  drawStreetLamp,
  drawStroke,
  drawSun,
  drawSwan,
  drawTree,
  drawTreeLine,
  drawWater,
  drawWillow,
  getFarWidth,
  getGateRect,
  repeatBetween,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawStitchedBook, drawStoneBridge, drawWallStone } from './parts/castleProps';

const WIDTH = 2260;
const TURRET_X = 330;
const GATE = { x: 1990 };
const MOAT = { x: 0, y: 486, width: 1760, height: 96 };
const RAMPART_Y = 388;
const CHERRY = { species: 'cherry', foliage: 'blossom' } as const;
const DUSK_LIGHT = '#FFEEEC';

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawSun({ x: 690, y: 250 }),
    drawClouds({ ...span, y: 160, color: '#FFD9D2', shape: 'band' }),
    drawSkyline({
      left: 900,
      right: span.right,
      y: 420,
      height: 230,
      color: '#C9A5C2',
      windowColor: '#FBD9BE',
      towerWidth: 62,
    }),
    drawTreeLine({ ...span, height: 285, color: '#A398B0' }),
    drawTreeLine({ ...span, height: 245, color: '#718A8A' }),
    drawBirdFlock({ x: 440, y: 200, color: '#5E4E7C' }),
  ];
}

function drawRamparts(): Markup {
  return [
    [
      [20, 0.72],
      [545, 0.78],
      [1420, 0.74],
      [1700, 0.8],
    ].map(([x, scale], index) => drawPine({ x, y: RAMPART_Y, scale, flip: index % 2 === 1 })),
    [150, 740, 1560].map(x => drawTree({ ...CHERRY, x, y: RAMPART_Y + 8, scale: 0.6 })),
    applyHaze(
      '#D9A9C0',
      0.3,
      drawPlasterWall({ left: 1000, right: 1100, y: 340, height: 32 }),
      drawStoneWall({ left: 980, right: 1204, y: 370, height: 40, stoneSize: 10 }),
      drawCastleTower({ x: 1130, y: 330, width: 170, tierCount: 2, scale: 0.68 }),
      drawTreeLine({ left: 840, right: 1320, y: MOAT.y, height: 176, color: '#3C7A62' }),
    ),
    drawStoneBridge({ x: 1080, y: MOAT.y + 4 }),
    [
      [-40, 880],
      [1280, 1800],
    ].map(([left, right]) => [
      drawPlasterWall({
        left: left + 40,
        right: right - 40,
        y: RAMPART_Y,
        height: 38,
        hasLoopholes: true,
      }),
      drawStoneWall({ left, right, y: MOAT.y + 4, height: 102, stoneSize: 20 }),
    ]),
    drawStoneWall({
      left: TURRET_X - 170,
      right: TURRET_X + 170,
      y: MOAT.y + 14,
      height: 124,
      stoneSize: 22,
      color: '#C4BFB2',
    }),
    drawCastleTower({ x: TURRET_X, y: RAMPART_Y - 12, width: 200, tierCount: 2, scale: 1.12 }),
  ];
}

function drawStreet(): Markup {
  const ramparts = drawRamparts();
  return [
    applyLight(
      DUSK_LIGHT,
      drawWater(MOAT, { color: '#86C0AE', farColor: '#3B8478', reflection: ramparts }),
      ramparts,
      drawParticles('petals', { ...MOAT, y: 506, height: 70 }, 150),
      drawSwan({ x: 388, y: 538, scale: 0.8, flip: true }),
      drawGround({ left: 0, right: WIDTH, surface: 'gravel', color: '#D9CBBE' }),
      drawSteps({ left: 0, right: 1700, y: 586, stepCount: 1 }),
      repeatBetween(0, 1680, 84, x => [
        drawStroke(`M${x} 558q42 22 84 0`, COLORS.steel, 2),
        drawRect(x - 6, 550, 12, 32, COLORS.concrete, 4),
      ]),
      drawCastleGate(GATE),
      drawWillow({ x: 20, y: 598, scale: 1.05 }),
      drawParkBench({ x: 1210, y: 620 }),
      drawForegroundBed({
        left: 0,
        right: WIDTH,
        flowerColors: [COLORS.pink],
        grassColor: '#86AE72',
      }),
    ),
    [560, 1690].map(x => drawStreetLamp({ x, y: 600, isLit: true })),
    [-122, 122].map(offset =>
      drawPaperLantern({
        x: GATE.x + offset,
        y: 402,
        color: COLORS.paper,
        isLit: true,
        text: '大手門',
      }),
    ),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKIES.dusk,
    far: drawFar(),
    street: drawStreet(),
    startX: TURRET_X,
    spots: createSpots([110, 222, 460, 625, 960, 1040, 1116, 1320, 1560, 1640, 1855, 2130]),
    gate: getGateRect(GATE),
    sprites: {
      'pine-tree': {
        markup: [drawGroundShadow(786, 612, 110), drawPine({ x: 786, y: 612, scale: 0.86 })],
      },
      'wall-stone': { markup: drawWallStone({ x: 1748, y: 630 }) },
      book: { markup: drawStitchedBook({ x: 1210, y: 583, rotation: 5 }) },
      bicycle: {
        markup: drawBicycle({ x: 1440, y: 634, color: COLORS.orange, bagColor: COLORS.gold }),
      },
    },
  };
}
