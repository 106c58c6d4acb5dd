/** Gion's tea houses, the Kamo River and the view along Shijō Street. */
import {
  COLORS,
  drawBalustrade,
  drawLanternString,
  drawLattice,
  drawMachiya,
  drawPaperLantern,
  drawParasol,
  drawPath,
  drawPlasterWall,
  drawRailing,
  drawRect,
  drawSteps,
  drawStoneWall,
  drawStroke,
  drawTiledRoof,
  drawTree,
  drawWater,
  placeAcross,
  placeAt,
  repeatBetween,
  SHADOW,
  type MachiyaOptions,
  type Markup,
} from '../../../kit';
import { drawRecedingStreet } from './recedingStreet';
import { drawTowerGate, SHRINE_RED } from './shrine';

const RESTAURANT_STYLES = [
  { upperFloor: 'lattice', woodColor: COLORS.darkWood },
  { upperFloor: 'balcony', woodColor: '#8A4A38', roofColor: '#6E7482' },
  { upperFloor: 'slits', wallColor: COLORS.ochre },
] as const;

function drawBambooBlind(x: number, width: number): Markup {
  return [
    drawRect(x, -302, width, 72, '#D9B876'),
    repeatBetween(-302, -230, 5, y => drawRect(x, y, width, 1.2, '#B08C52')),
    [0.2, 0.8].map(fraction => drawRect(x + width * fraction, -302, 2, 72, COLORS.wood)),
    drawRect(x, -302, width, 10, SHADOW),
    drawRect(x - 1, -233, width + 2, 6, COLORS.wood, 3),
  ];
}

/** A machiya with bamboo blinds, a lantern and an inuyarai, the curved guard along its wall. */
export function drawGionHouse(options: MachiyaOptions): Markup {
  return [
    drawMachiya({ upperFloor: 'balcony', ...options }),
    placeAcross(options, width => [
      repeatBetween(16, width - 16, 72, (x, _index, size) =>
        drawBambooBlind(x - size / 2 + 2, size - 4),
      ),
      drawRect(114, -50, width - 122, 52, COLORS.darkWood),
      repeatBetween(116, width - 6, 6, x => drawStroke(`M${x} -52q0 30 -6 54`, '#CDB374', 3.6)),
      drawPaperLantern({ x: 126, y: -164, scale: 0.75 }),
    ]),
  ];
}

/** Restaurants with their dining decks on stilts, seen from Shijō Bridge. */
export function drawKamoRiver(width: number): Markup {
  const restaurants = repeatBetween(-10, width, 116, (x, index) =>
    placeAt(
      { x, y: 410, scale: 0.46 },
      index % 3 === 1 && drawMachiya({ left: -134, right: 134, y: -130, upperFloor: 'balcony' }),
      drawMachiya({
        left: -134,
        right: 134,
        y: 0,
        isLit: true,
        ...RESTAURANT_STYLES[index % RESTAURANT_STYLES.length],
      }),
      repeatBetween(-120, 120, 56, postX => drawRect(postX - 4, 10, 8, 116, COLORS.darkWood)),
      drawRect(-112, 66, 224, 6, COLORS.darkWood),
      index % 2 === 0 && drawParasol({ x: 30, y: 10, scale: 0.66 }),
      drawRect(-118, 2, 236, 16, COLORS.red),
      drawBalustrade({ left: -120, right: 120, y: 22, height: 46, color: COLORS.paper }),
      drawLanternString({ left: -120, right: 120, y: -160, colors: [COLORS.vermilion] }),
    ),
  );
  return [
    drawStoneWall({ left: -20, right: width + 20, y: 460, height: 52, stoneSize: 14 }),
    drawWater({ x: 0, y: 478, width, height: 104 }, { reflection: restaurants }),
    drawRect(0, 458, width, 22, COLORS.grass),
    restaurants,
    drawRailing({ left: 0, right: width, y: 584, height: 44, color: '#56705F' }),
  ];
}

/** Shijō Street, closed by the west gate of Yasaka Shrine: 420 wide. */
export function drawShijoStreet(x: number): Markup {
  return [
    [-150, 0, 150].map(offset =>
      drawTree({
        x: x + offset,
        y: 470 + Math.abs(offset) * 0.2,
        species: 'zelkova',
        foliage: 'summer',
      }),
    ),
    drawPlasterWall({ left: x - 220, right: x + 220, y: 474, height: 56, eaveColor: SHRINE_RED }),
    drawStoneWall({ left: x - 230, right: x + 230, y: 518, height: 46, stoneSize: 14 }),
    drawTowerGate({ x, y: 472, scale: 0.72, roofColor: COLORS.tile, roofShape: 'gabled' }),
    drawSteps({ left: x - 92, right: x + 92, y: 516, stepCount: 5 }),
    drawRecedingStreet({ x }, '#A5A2A4', depth => [
      drawRect(156, -200, 60, 200, depth % 2 ? COLORS.ochre : COLORS.plaster),
      drawLattice({ x: 156, y: -110, width: 60, height: 110 }, COLORS.wood),
      drawLattice({ x: 164, y: -180, width: 40, height: 36 }, COLORS.wood),
      [-200, -114].map(y => drawTiledRoof({ left: 140, right: 226, y, height: 18 })),
      drawPaperLantern({ x: 148, y: -108, scale: 0.55 }),
    ]),
    placeAt(
      { x },
      drawPath('M-124 0h248l130 160h-508z', '#A5A2A4'),
      repeatBetween(-136, 136, 38, stripeX =>
        drawPath(`M${stripeX - 10} 26h20L${stripeX * 1.36 + 14} 90h-28z`, COLORS.plaster),
      ),
    ),
  ];
}
