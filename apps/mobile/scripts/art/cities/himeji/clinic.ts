/** A mild noon below Mount Shosha: the clinic, the cut rice fields and the chemist's. */
import {
  applyHaze,
  COLORS,
  createSpots,
  drawGround,
  drawHedge,
  drawHills,
  drawParkBench,
  drawPlanter,
  drawSignboard,
  drawTeaBench,
  drawTree,
  getFarWidth,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawBellCricket,
  drawChemistShop,
  drawClinic,
  drawMedicineBag,
  drawReceptionBell,
  drawThermometer,
} from './parts/clinicStreet';
import {
  drawCosmosBed,
  drawCosmosRow,
  drawMackerelClouds,
  drawPampasGrass,
  drawPersimmonTree,
} from './parts/midAutumn';
import {
  drawManiden,
  drawMountShosha,
  drawRiceRack,
  drawRopeway,
  drawScarecrow,
  drawStubbleField,
} from './parts/mountShosha';
import { drawSchoolDesk } from './parts/schoolSupplies';

const WIDTH = 2400;
const HALL_X = 1490;
const SIGN = { x: 2052, y: 290, width: 96, height: 78, inkColor: COLORS.ink };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawMackerelClouds(span),
    drawHills({ ...span, height: 330, color: '#B0CAD8', peakSpacing: 380 }),
    drawHills({ ...span, height: 230, color: '#98BCB0' }),
  ];
}

function drawCountryside(): Markup {
  return [
    applyHaze('#D5E8EE', 0.18, drawMountShosha({ x: 1440, y: 490 })),
    drawRopeway({ x: 720, y: 410 }),
    applyHaze(
      '#D5E8EE',
      0.1,
      drawManiden({ x: HALL_X, y: 408, scale: 0.84 }),
      drawHedge({ left: 1350, right: 1630, y: 446 }),
    ),
    [-156, 160].map(offset =>
      drawTree({ species: 'maple', foliage: 'spring', x: HALL_X + offset, y: 490, scale: 0.42 }),
    ),
    drawHedge({ left: 1340, right: 1640, y: 490 }),
    drawStubbleField({ left: 0, right: WIDTH, y: 484 }),
    [1010, 1230, 1720].map((x, index) =>
      drawRiceRack({ x, y: 530 + (index % 2) * 22, scale: 0.85 }),
    ),
    drawScarecrow({ x: 1576, y: 560, scale: 0.8 }),
  ];
}

function drawStreet(): Markup {
  return [
    drawCountryside(),
    drawGround({ left: 0, right: WIDTH, surface: 'gravel', color: '#D8C7AE' }),
    drawCosmosRow({ left: 780, right: 1920, y: 588, height: 40 }),
    drawPersimmonTree({ x: 790, y: 590, scale: 1.35 }),
    drawPersimmonTree({ x: 1850, y: 590, scale: 1.3 }),
    drawPersimmonTree({ x: 2350, scale: 1.25, flip: true }),
    drawPampasGrass({ x: 30, y: 588, scale: 0.8 }),
    drawClinic({ x: 420 }),
    drawChemistShop({ x: 2100 }),
    drawParkBench({ x: 806, y: 610 }),
    drawSchoolDesk({ x: 530, y: 636, scale: 0.8 }),
    [276, 668].map(x => drawPlanter({ x, y: 590, flowerColor: COLORS.gold })),
    drawTeaBench({ x: 2050, y: 630, scale: 0.8 }),
    drawCosmosBed({ left: 0, right: WIDTH }),
    drawSignboard(SIGN, COLORS.ochre),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKIES.morning,
    far: drawFar(),
    street: drawStreet(),
    startX: HALL_X,
    spots: createSpots([90, 320, 620, 710, 890, 980, 1120, 1330, 1650, 1780, 1900, 2180]),
    sign: SIGN,
    sprites: {
      'medicine-bag': { markup: drawMedicineBag({ x: 2050, y: 596 }) },
      'reception-bell': { markup: drawReceptionBell({ x: 190, y: 514 }) },
      thermometer: { markup: drawThermometer({ x: 516, y: 590, rotation: 24 }) },
      'bell-cricket': { markup: drawBellCricket({ x: 2320, y: 632 }) },
    },
  };
}
