/** Asakusa at noon: the Thunder Gate, the Nakamise shops and Sensō-ji. */
import {
  applyHaze,
  COLORS,
  createSpots,
  drawBirdFlock,
  drawClouds,
  drawForegroundBed,
  drawGround,
  drawHedge,
  drawMachiya,
  drawPagoda,
  drawPaperLantern,
  drawParticles,
  drawPigeon,
  drawPine,
  drawPlasterWall,
  drawRickshaw,
  drawSignboard,
  drawSkyline,
  drawStoneLantern,
  drawTempleHall,
  drawTree,
  drawTreeLine,
  getFarWidth,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawBlossomSpray,
  drawCandyRabbit,
  drawCandyStand,
  drawFortuneRack,
  drawFortuneSlip,
  drawIncenseBurner,
  drawNakamiseShop,
} from './parts/nakamise';
import { drawGiantLantern, drawThunderGate } from './parts/thunderGate';

const WIDTH = 2300;
const GATE = { x: 440, scale: 0.94 };
const CHERRY = { species: 'cherry', foliage: 'blossom' } as const;
const SIGN = { x: 1045, y: 330, width: 140, height: 68, inkColor: '#A82A24' };
const SHOPS = [
  { left: 740, right: 980, color: COLORS.indigo, text: 'せんべい', goods: ['rice-cracker'] },
  { left: 980, right: 1250, color: '#E0708E', goods: ['lollipop', 'candy'] },
  {
    left: 1250,
    right: 1490,
    color: COLORS.teal,
    text: 'おみやげ',
    goods: ['folding-hand-fan', 'wind-chime', 'japanese-dolls', 'kimono'],
  },
];

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawClouds({ ...span, y: 130 }),
    drawSkyline({ ...span, height: 380, color: '#B4D5EA' }),
    drawTreeLine({ left: 380, right: span.right, height: 280, color: '#B2D6C2' }),
    drawTreeLine({ ...span, height: 230, color: '#F3CBD8' }),
    drawBirdFlock({ x: 1000, y: 170 }),
  ];
}

function drawCourtyard(): Markup {
  return [
    drawPagoda({ x: 1660, y: 528, scale: 0.98 }),
    drawPlasterWall({ left: 1490, right: WIDTH, height: 70, eaveColor: COLORS.vermilion }),
    drawPine({ x: 1545, y: 588, scale: 0.6 }),
    drawTempleHall({ x: 2070, width: 330, scale: 1.22 }),
    drawPaperLantern({ x: 2070, y: 356, scale: 1.6 }),
    drawIncenseBurner({ x: 1950, y: 606, scale: 0.9 }),
    drawFortuneRack({ x: 1770, y: 610 }),
    drawStoneLantern({ x: 2266, y: 602 }),
  ];
}

function drawStreet(): Markup {
  return [
    drawGround({ left: 0, right: WIDTH, surface: 'paving' }),
    drawMachiya({
      left: -40,
      right: 200,
      upperFloor: 'balcony',
      noren: { color: COLORS.indigo, text: 'そば' },
      doorSide: 'right',
    }),
    applyHaze(
      SKIES.noon.horizonColor,
      0.2,
      [930, 1390].map(x =>
        drawTree({ x, y: 480, species: 'zelkova', foliage: 'spring', scale: 0.94 }),
      ),
    ),
    drawTree({ ...CHERRY, x: 1150, y: 500, scale: 0.94, flip: true }),
    drawTree({ ...CHERRY, x: 690, scale: 1.14 }),
    [
      [200, 286],
      [594, 740],
    ].map(([left, right]) =>
      drawPlasterWall({ left, right, height: 110, eaveColor: COLORS.vermilion }),
    ),
    drawThunderGate(GATE),
    drawHedge({ left: 630, right: 730, y: 588 }),
    drawCourtyard(),
    SHOPS.map(drawNakamiseShop),
    [740, 980, 1250, 1490].map(x => drawBlossomSpray({ x, y: 346 })),
    drawSignboard(SIGN),
    drawCandyStand({ x: 1160, y: 622 }),
    drawRickshaw({ x: 100, y: 624 }),
    drawForegroundBed({ left: 0, right: WIDTH, flowerColors: [COLORS.pink] }),
    drawParticles('petals', { x: 0, y: 590, width: WIDTH, height: 110 }, 70),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKIES.noon,
    far: drawFar(),
    street: drawStreet(),
    startX: GATE.x,
    spots: createSpots([232, 340, 545, 750, 880, 1050, 1290, 1420, 1540, 1650, 2070, 2190]),
    sign: SIGN,
    sprites: {
      'giant-lantern': { markup: drawGiantLantern({ ...GATE, y: 337 }), pivot: 'top' },
      pigeon: { markup: drawPigeon({ x: 650, y: 640, scale: 1.1 }) },
      'candy-animal': { markup: drawCandyRabbit({ x: 1160, y: 572, color: COLORS.white }) },
      'fortune-slip': { markup: drawFortuneSlip({ x: 1770, y: 456 }), pivot: 'top' },
    },
  };
}
