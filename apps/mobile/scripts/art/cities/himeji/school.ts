/** A crisp morning at the school, beside the red-brick museum with the white keep behind it. */
import {
  applyHaze,
  COLORS,
  createSpots,
  drawBicycle,
  drawGround,
  drawHills,
  drawMachiya,
  drawSignboard,
  drawStreetLamp,
  drawTree,
  drawTreeLine,
  getFarWidth,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawCosmosBed,
  drawCosmosRow,
  drawMackerelClouds,
  drawPersimmonTree,
} from './parts/midAutumn';
import {
  drawBrickMuseum,
  drawClassroomDoor,
  drawSchoolGate,
  drawSchoolhouse,
} from './parts/schoolBuildings';
import {
  drawEraser,
  drawHomeworkSheet,
  drawPencil,
  drawPencilCup,
  drawSchoolDesk,
  drawTitledBook,
} from './parts/schoolSupplies';
import { drawWhiteKeeps } from './parts/whiteKeeps';

const WIDTH = 2400;
const MUSEUM_X = 1700;
const SIGN = { x: 2114, y: 292, width: 252, height: 70, inkColor: COLORS.pine };

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawMackerelClouds(span),
    drawHills({ ...span, height: 260, color: '#B9CFE2' }),
    drawTreeLine({ ...span, height: 150, color: '#A3C2A8' }),
  ];
}

function drawMuseumGrounds(): Markup {
  return [
    applyHaze('#CFE4F4', 0.16, drawWhiteKeeps({ x: MUSEUM_X - 8, y: 366, scale: 0.62 })),
    drawTreeLine({ left: 1280, right: 2120, y: 540, height: 196, color: '#7FA982' }),
    drawGround({ left: 1260, right: 2120, y: 536, surface: 'grass' }),
    drawBrickMuseum({ x: MUSEUM_X, y: 552, scale: 0.94 }),
    [1340, 2060].map(x =>
      drawTree({ species: 'zelkova', foliage: 'spring', x, y: 574, scale: 1.1 }),
    ),
    [1520, 1900].map(x => drawStreetLamp({ x, y: 578, scale: 0.62 })),
    [1290, 1770].map(left => drawCosmosRow({ left, right: left + 340, y: 584, height: 46 })),
  ];
}

function drawStreet(): Markup {
  return [
    drawMuseumGrounds(),
    drawGround({ left: 0, right: 480, y: 510, surface: 'gravel' }),
    drawPersimmonTree({ x: 30, y: 540, scale: 1.15 }),
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#D2C6BE' }),
    drawSchoolhouse({ x: 870 }),
    drawTree({ species: 'zelkova', foliage: 'summer', x: 350, y: 586, scale: 1.3 }),
    drawSchoolGate({ x: 160, y: 590 }),
    drawCosmosRow({ left: 310, right: 540, y: 590 }),
    drawMachiya({
      left: 2090,
      right: 2390,
      upperFloor: 'blank',
      wallColor: '#CFE0D2',
      noren: { color: COLORS.pine, text: '文具' },
      goods: [drawPencilCup, 'notebook'],
      doorSide: 'right',
    }),
    drawBicycle({ x: 1980, y: 622, color: COLORS.red }),
    drawPencil({ x: 2092, y: 604, color: COLORS.gold }),
    [1010, 2200].map(x => drawSchoolDesk({ x, y: 650 })),
    drawCosmosBed({ left: 0, right: WIDTH }),
    drawSignboard(SIGN),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: { topColor: '#6AA9E2', middleColor: '#A9D2F0', horizonColor: '#EAF4F4' },
    far: drawFar(),
    street: drawStreet(),
    startX: MUSEUM_X,
    spots: createSpots([190, 420, 720, 820, 910, 1100, 1170, 1270, 1440, 1570, 1850, 2320]),
    sign: SIGN,
    sprites: {
      dictionary: {
        markup: drawTitledBook({
          x: 1006,
          y: 593,
          title: '辞書',
          color: COLORS.red,
          thickness: 18,
        }),
      },
      eraser: { markup: drawEraser({ x: 2202, y: 592, scale: 1.25 }) },
      'classroom-door': { markup: drawClassroomDoor({ x: 620 }) },
      'homework-sheet': {
        markup: drawHomeworkSheet({ x: 290, y: 340, rotation: -20 }),
        pivot: 'center',
      },
    },
  };
}
