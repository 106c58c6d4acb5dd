/** Fushimi Inari at eleven: the tower gate, the torii on the mountain and the shops at its foot. */
import {
  COLORS,
  createSpots,
  drawBanner,
  drawClouds,
  drawEllipse,
  drawGround,
  drawLattice,
  drawLeafMass,
  drawMachiya,
  drawRect,
  drawSacredRope,
  drawShrub,
  drawSignboard,
  drawSteps,
  drawStoneLantern,
  drawStoneWall,
  drawTempleHall,
  drawTiledRoof,
  drawTreeLine,
  getFarWidth,
  scatterItems,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawAzaleaBed, drawBasinHills, drawGreenMaple } from './parts/earlySummer';
import {
  drawToriiTrail,
  drawToriiTunnel,
  drawTowerGate,
  drawWoodedMountain,
  SHRINE_RED,
} from './parts/shrine';
import {
  drawFoxFace,
  drawFoxPedestal,
  drawOldPostcard,
  drawShrineBell,
  drawStoneFox,
  drawStoneStairway,
  drawVotiveRack,
} from './parts/shrineProps';

const WIDTH = 2400;
const GATE_X = 340;
const FOX_X = 490;
const HALL_X = 880;
const STAIRWAY_X = 1660;
const BARK_ROOF = '#6A5048';
const SIGN = { x: 2150, y: 296, width: 196, height: 70, inkColor: COLORS.indigo };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawClouds({ ...span, y: 130 }),
    drawBasinHills(span, '#B9DDE0'),
    drawTreeLine({ ...span, height: 220, color: '#6FA874' }),
  ];
}

function drawShrine(): Markup {
  return [
    [60, 620].map(x => drawGreenMaple({ x, y: 560, scale: 1.2, flip: x > GATE_X })),
    drawLattice({ x: 0, y: 456, width: 720, height: 90 }, SHRINE_RED, COLORS.white),
    drawTiledRoof({
      left: -20,
      right: 720,
      y: 456,
      height: 30,
      roofColor: BARK_ROOF,
      eaveColor: SHRINE_RED,
    }),
    drawStoneWall({ left: -20, right: 730, height: 38, stoneSize: 19 }),
    drawTowerGate({ x: GATE_X, y: 544, roofColor: BARK_ROOF, roofShape: 'hipped' }),
    drawSteps({ left: GATE_X - 130, right: GATE_X + 130, y: 588, stepCount: 5 }),
    drawTempleHall({
      x: HALL_X,
      y: 584,
      width: 270,
      scale: 1.08,
      timberColor: SHRINE_RED,
      roofColor: COLORS.copper,
      hasPorchGable: true,
    }),
    drawRect(HALL_X - 42, 392, 84, 152, COLORS.interior),
    drawSacredRope({ left: HALL_X - 146, right: HALL_X - 44, y: 424 }),
    drawSacredRope({ left: HALL_X + 44, right: HALL_X + 146, y: 424 }),
    drawLeafMass(
      [400, 460, 530].map(y => ({ x: FOX_X + 22, y, radius: 66 })),
      'summer',
    ),
    drawShrub({ x: FOX_X + 76, y: 604, scale: 1.2 }),
    drawFoxPedestal({ x: FOX_X, y: 610 }),
  ];
}

function drawShops(): Markup {
  return [
    drawGreenMaple({ x: 2290, y: 440, scale: 1.15, flip: true }),
    drawMachiya({
      left: 1850,
      right: 2090,
      upperFloor: 'none',
      noren: { color: COLORS.pine, text: '煎餅' },
      goods: [(): Markup => drawFoxFace('#E0A050')],
      doorSide: 'right',
    }),
    drawMachiya({
      left: 2090,
      right: WIDTH,
      upperFloor: 'blank',
      noren: { color: COLORS.indigo, text: 'きつね' },
      goods: ['steaming-bowl'],
    }),
    drawBanner({ x: 1826, y: 596, color: COLORS.red, text: 'いなり' }),
    drawSignboard(SIGN),
  ];
}

function drawStreet(): Markup {
  return [
    drawWoodedMountain({ x: 1620 }),
    drawToriiTrail({ x: STAIRWAY_X, y: 432 }),
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#D6CDBB' }),
    scatterItems({ x: 0, y: 604, width: WIDTH, height: 110 }, 110, (x, y, random) =>
      drawEllipse(x, y, 14 + random() * 30, 5, random() < 0.5 ? '#FFF8D860' : '#3D765620'),
    ),
    drawShrine(),
    drawGreenMaple({ x: 2010, y: 520, scale: 1.1 }),
    drawToriiTunnel({ x: 1340, y: 584 }),
    drawVotiveRack({ x: 1135, y: 592, scale: 0.95 }),
    drawShrub({ x: 1545, y: 590, flowerColor: '#E0609C' }),
    drawStoneLantern({ x: 1775, y: 590, scale: 1.15 }),
    drawShops(),
    drawAzaleaBed(WIDTH),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKIES.morning,
    far: drawFar(),
    street: drawStreet(),
    startX: GATE_X + 24,
    spots: createSpots([220, 660, 770, 1010, 1230, 1440, 1530, 1785, 1860, 1930, 2050, 2230]),
    sign: SIGN,
    sprites: {
      'stone-fox': { markup: drawStoneFox({ x: FOX_X, y: 483, flip: true }) },
      'old-postcard': {
        markup: drawOldPostcard({ x: FOX_X + 72, y: 584, rotation: 14, scale: 0.9 }),
      },
      'shrine-bell': { markup: drawShrineBell({ x: HALL_X, y: 390 }), pivot: 'top' },
      'stone-steps': { markup: drawStoneStairway({ x: STAIRWAY_X, y: 596 }) },
    },
  };
}
