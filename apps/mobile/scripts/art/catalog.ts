/** A sample of each large kit part, shown by `npm run art:preview -- kit`. */
import * as kit from './kit';
import { COLORS, type Markup } from './kit';

const ROW_HEIGHT = 520;
const FISH = ['fish', 'squid', 'shrimp'];

function drawBuildings(): Markup {
  return [
    kit.drawMachiya({
      left: 20,
      right: 280,
      upperFloor: 'slits',
      noren: { color: COLORS.indigo, text: 'さかな' },
      goods: FISH,
    }),
    kit.drawMachiya({ left: 310, right: 560, woodColor: '#A8503C', isLit: true, hasSnow: true }),
    kit.drawStorehouse({ left: 595, right: 765 }),
    kit.drawStall({
      left: 800,
      right: 970,
      color: COLORS.red,
      text: 'たこやき',
      goods: ['octopus'],
    }),
    kit.drawModernShop({
      left: 1000,
      right: 1230,
      wallColor: COLORS.ochre,
      accentColor: COLORS.teal,
      name: 'ケーキ',
      goods: ['shortcake', 'custard'],
      upperFloorCount: 2,
    }),
    kit.drawHouse({ left: 1265, right: 1510, wallColor: COLORS.plaster }),
    kit.drawOfficeBlock({
      left: 1545,
      right: 1860,
      wallColor: COLORS.concrete,
      upperFloorCount: 3,
      name: '病院',
    }),
    kit.drawUtilityPole({ x: 1900, wireLength: 500 }),
    kit.drawVendingMachine({ x: 1960 }),
    kit.drawBus({ x: 2205, color: COLORS.pine }),
  ];
}

function drawLandmarks(): Markup {
  return [
    kit.drawCloud({ x: 150, y: 220 }),
    kit.drawCloudBand({ x: 420, y: 170 }),
    kit.drawShachihoko({ x: 740, y: 220, color: COLORS.gold, scale: 3 }),
    kit.drawTorii({ x: 150 }),
    kit.drawSacredRope({ left: 76, right: 224, y: 404 }),
    kit.drawTempleHall({
      x: 520,
      width: 290,
      timberColor: COLORS.wood,
      roofColor: COLORS.copper,
      hasPorchGable: true,
    }),
    kit.drawPagoda({ x: 860, tierCount: 3, timberColor: COLORS.darkWood, hasSnow: true }),
    kit.drawStoneWall({ left: 990, right: 1830, height: 40 }),
    kit.drawCastleTower({
      x: 1200,
      y: 540,
      width: 330,
      tierCount: 5,
      roofColor: COLORS.copper,
      ornamentColor: COLORS.gold,
    }),
    kit.drawCastleTower({ x: 1620, y: 540, width: 300, tierCount: 3, boardColor: '#34343F' }),
    kit.drawRect(1900, 130, 440, 190, kit.SKIES.night.topColor),
    kit.drawStars({ x: 1900, y: 130, width: 440, height: 190 }),
    kit.drawFirework({ x: 2120, y: 225, color: COLORS.gold }),
    kit.drawMountFuji({ x: 2120, y: 540, scale: 0.62 }),
    kit.drawHills({ left: 2000, right: 2260, height: 110, color: '#9DBBB0', peakSpacing: 130 }),
    kit.drawRooftops({ left: 1880, right: 2380, height: 64, color: '#8E9BB5' }),
  ];
}

function drawPlants(): Markup {
  return [
    kit.drawTree({ x: 170, species: 'maple', foliage: 'red' }),
    kit.drawTree({ x: 440, species: 'ginkgo', foliage: 'gold' }),
    kit.drawTree({ x: 690, species: 'zelkova', foliage: 'summer' }),
    kit.drawTree({ x: 980, species: 'cherry' }),
    kit.drawPine({ x: 1310, hasSnow: true }),
    kit.drawSnowRopes({ x: 1310 }),
    kit.drawWillow({ x: 1600 }),
    kit.drawBambooGrove({ left: 1780, right: 2060, height: 420 }),
    kit.drawBoat({ x: 2250 }),
    kit.drawPaperLantern({
      x: 2250,
      y: 380,
      shape: 'cylinder',
      color: COLORS.paper,
      text: '小田原',
      scale: 2,
    }),
  ];
}

const ROWS = [drawBuildings, drawLandmarks, drawPlants];

export const CATALOG_RECT = { x: 0, y: 0, width: 2400, height: ROWS.length * ROW_HEIGHT };

export function drawCatalog(): Markup {
  return [
    kit.drawRect(0, 0, CATALOG_RECT.width, CATALOG_RECT.height, kit.SKIES.overcast.middleColor),
    ROWS.map((drawRow, index) =>
      kit.placeAt({ x: 0, y: (index + 1) * ROW_HEIGHT - kit.GROUND_Y - 20 }, drawRow()),
    ),
  ];
}
