/** Sakae at a white noon: the television tower over its pool, the restaurant and the department store. */
import {
  COLORS,
  createSpots,
  drawAwning,
  drawDog,
  drawGround,
  drawHedge,
  drawOfficeBlock,
  drawPlanks,
  drawPlanter,
  drawPlaque,
  drawRect,
  drawSignboard,
  drawSkyline,
  drawSteps,
  drawStroke,
  drawTree,
  drawTreeLine,
  getFarWidth,
  mirrorHorizontally,
  placeAt,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import { drawCafeTable } from './parts/morningService';
import {
  drawJuiceGlass,
  drawMenuBoard,
  drawModelCurry,
  drawRestaurant,
  drawSilverSpoon,
} from './parts/restaurant';
import {
  drawFerrisWheel,
  drawIceCreamCart,
  drawParkPool,
  drawTelevisionTower,
  drawWaterRoof,
} from './parts/sakaeLandmarks';
import { drawSunflowerBed, drawSunflowerRow, drawThunderhead } from './parts/summer';

const WIDTH = 2400;
const TOWER_X = 280;
const RESTAURANT_X = 1400;
const SIGN = { x: RESTAURANT_X - 104, y: 274, width: 208, height: 72, inkColor: '#9C3A1E' };
const SKY = { ...SKIES.midsummer, topColor: '#1F6FCC', middleColor: '#4AA2E8' };
const ZELKOVA = { species: 'zelkova', foliage: 'summer' } as const;
const JUICE_X = 1604;

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    [-40, 520, 1010, 1600].map((x, index) =>
      drawThunderhead({ x, y: 470, scale: 1.05, flip: index % 2 === 0 }),
    ),
    drawSkyline({ ...span, height: 270, color: '#93BCE0' }),
  ];
}

function drawPark(): Markup {
  return [
    drawTreeLine({ left: 0, right: 1100, y: 504, height: 70, color: '#62A27C' }),
    drawRect(0, 498, 1100, 84, '#8CC462'),
    drawSteps({ left: 0, right: 1100, y: 588, stepCount: 1 }),
    drawParkPool({ x: TOWER_X }),
    drawTelevisionTower({ x: TOWER_X, y: 500, scale: 0.97 }),
    drawWaterRoof({ x: 830, y: 508 }),
    placeAt(
      { x: TOWER_X },
      mirrorHorizontally(
        drawTree({ ...ZELKOVA, x: 136, y: -64, scale: 0.46 }),
        drawTree({ ...ZELKOVA, x: 222, y: -14, scale: 0.76 }),
      ),
    ),
    drawHedge({ left: 540, right: 1090, y: 584 }),
    drawSunflowerRow({ left: 560, right: 860, y: 586 }),
    drawIceCreamCart({ x: 950, y: 616 }),
    drawDog({ x: 486, y: 644, scale: 0.85, flip: true }),
  ];
}

function drawStreet(): Markup {
  return [
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#DFDAD0' }),
    drawPark(),
    drawOfficeBlock({
      left: 1720,
      right: 1990,
      wallColor: '#DCCDB8',
      upperFloorCount: 2,
      name: '銀行',
    }),
    drawHedge({ left: 1730, right: 1980, y: 246, flowerColor: COLORS.pink }),
    drawOfficeBlock({
      left: 2000,
      right: WIDTH,
      wallColor: '#6E8CB4',
      upperFloorCount: 3,
      name: 'デパート',
    }),
    drawPlanks({ x: 2000, y: 184, width: 400, height: 196 }, '#39548C'),
    drawFerrisWheel({ x: 2210, y: 244, scale: 0.92 }),
    drawPlaque('夏のセール', {
      x: 2036,
      y: 276,
      size: 28,
      isVertical: true,
      color: COLORS.vermilion,
      textColor: COLORS.white,
      frameColor: COLORS.white,
    }),
    [2004, 2290].map(x => drawAwning({ x, y: 420, width: 106, height: 34 }, COLORS.gold)),
    drawRestaurant({ x: RESTAURANT_X }),
    drawSignboard(SIGN, COLORS.white),
    drawCafeTable({ x: JUICE_X, y: 626, color: COLORS.red }),
    drawStroke('M1712 624V452h56v10M1696 624h32', COLORS.ink, 5),
    drawPlanter({ x: 1996, y: 594, flowerColor: COLORS.gold }),
    drawSunflowerBed(WIDTH),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKY,
    far: drawFar(),
    street: drawStreet(),
    startX: TOWER_X,
    spots: createSpots([150, 410, 660, 846, 1070, 1372, 1440, 1516, 1866, 1950, 2110, 2300]),
    sign: SIGN,
    sprites: {
      'menu-board': { markup: drawMenuBoard({ x: 1768, y: 462 }), pivot: 'top' },
      'model-curry': { markup: drawModelCurry({ x: 1186, y: 534, scale: 1.15 }) },
      'juice-glass': { markup: drawJuiceGlass({ x: JUICE_X, y: 564 }) },
      'silver-spoon': { markup: drawSilverSpoon({ x: 1294, y: 502, rotation: 35 }) },
    },
  };
}
