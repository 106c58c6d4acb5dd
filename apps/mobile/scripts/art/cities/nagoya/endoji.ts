/** Endōji on an amber morning: the arcade, Mizuno's coffee house and the storehouses of Shikemichi. */
import {
  applyLight,
  COLORS,
  createSpots,
  drawFence,
  drawGround,
  drawMachiya,
  drawModernShop,
  drawPlanks,
  drawRooftops,
  drawSignboard,
  drawSkyline,
  drawStoneWall,
  drawStorehouse,
  drawStroke,
  drawSun,
  drawTree,
  getFarWidth,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawArcadeEntrance, drawArcadeRoof, drawClog, drawRoofShrine } from './parts/arcade';
import { drawCoffeeHouse, drawRevolvingLamp } from './parts/coffeeHouse';
import {
  drawBoiledEgg,
  drawCafeTable,
  drawCoffeeCup,
  drawEggCarton,
  drawNewspaper,
  drawThickToast,
} from './parts/morningService';
import { drawMorningGlories, drawSunflowerRow, drawThunderhead } from './parts/summer';

const WIDTH = 2400;
const ENTRANCE_X = 400;
const SKY = { topColor: '#5FA4DE', middleColor: '#CFE0DC', horizonColor: '#FFD48C' };
const SIGN = { x: 900, y: 286, width: 256, height: 72, inkColor: '#5A2E1E' };
const TABLE_XS = { toast: 860, coffee: 1170, egg: 1390 };
const TABLE_Y = 640;
const TABLE_TOP_Y = TABLE_Y - 62;
const NEWSPAPER_X = 2226;

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawSun({ x: 110, y: 150, color: '#FFE9AE' }),
    [480, 860, 1500].map(x =>
      drawThunderhead({ x, y: 450, color: '#FFF6E0', shadowColor: '#F3D6BC' }),
    ),
    drawSkyline({ ...span, height: 330, color: '#C9C4CC' }),
    drawRooftops({ ...span, height: 210, color: '#A89A9C' }),
  ];
}

function drawShikemichi(): Markup {
  return [
    drawTree({ x: 1730, y: 520, species: 'zelkova', foliage: 'summer', scale: 1.15 }),
    drawFence({ left: 1480, right: 1960, y: 530, height: 110, color: COLORS.darkWood }),
    drawStorehouse({ left: 1510, right: 1670, y: 528 }),
    drawStorehouse({ left: 1780, right: 1940, y: 566 }),
    drawPlanks({ x: 1778, y: 432, width: 164, height: 100 }, '#3C3A44'),
    drawPlanks({ x: 1508, y: 410, width: 164, height: 120 }, '#3C3A44'),
    drawStoneWall({ left: 1480, right: 1970, height: 54, slope: 0 }),
    drawSunflowerRow({ left: 1660, right: 1820, y: 588 }),
    drawMachiya({
      left: 1950,
      right: 2180,
      upperFloor: 'blank',
      noren: { color: COLORS.orange, text: 'たまご' },
      goods: [drawEggCarton],
    }),
    drawRoofShrine({ x: 2065, y: 382 }),
    drawModernShop({
      left: 2192,
      right: WIDTH,
      wallColor: '#C9D6CE',
      accentColor: COLORS.blue,
      name: '新聞店',
      goods: ['books', 'open-book'],
    }),
    drawPlanks({ x: NEWSPAPER_X - 48, y: 486, width: 96, height: 116 }, COLORS.darkWood),
    drawStroke(`M${NEWSPAPER_X - 48} 626V484h96V626`, COLORS.wood, 6),
  ];
}

function drawStreet(): Markup {
  return applyLight(
    '#FFF5E2',
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#D3AC8C' }),
    drawShikemichi(),
    drawMachiya({
      left: -20,
      right: 212,
      noren: { color: COLORS.indigo, text: 'げた' },
      goods: [drawClog],
    }),
    drawModernShop({
      left: 596,
      right: 860,
      wallColor: '#F3DDB0',
      accentColor: COLORS.orange,
      name: 'ベーカリー',
      goods: ['baguette-bread', 'croissant', 'bagel'],
    }),
    drawCoffeeHouse({ x: 1170 }),
    drawArcadeRoof([596, 860, 1484]),
    drawArcadeEntrance({ x: ENTRANCE_X }),
    drawMorningGlories({ left: 140, right: 216, y: 594, height: 170 }),
    drawSignboard(SIGN),
    drawRevolvingLamp({ x: 1530, y: 606 }),
    Object.values(TABLE_XS).map(x => drawCafeTable({ x, y: TABLE_Y, color: '#3F8468' })),
    drawMorningGlories({ left: 0, right: WIDTH, y: 826, height: 104 }),
  );
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: ENTRANCE_X,
    spots: createSpots([80, 280, 730, 960, 1076, 1280, 1478, 1600, 1730, 1870, 2050, 2330]),
    sign: SIGN,
    sprites: {
      'coffee-cup': { markup: drawCoffeeCup({ x: TABLE_XS.coffee, y: TABLE_TOP_Y }) },
      'thick-toast': { markup: drawThickToast({ x: TABLE_XS.toast, y: TABLE_TOP_Y }) },
      'boiled-egg': { markup: drawBoiledEgg({ x: TABLE_XS.egg, y: TABLE_TOP_Y }) },
      'newspaper-rack': { markup: drawNewspaper({ x: NEWSPAPER_X, y: 496 }), pivot: 'top' },
    },
  };
}
