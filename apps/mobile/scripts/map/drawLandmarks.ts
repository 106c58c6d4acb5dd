/** The picture in each city's node, in that city's season. The app crops it to a circle. */
import type { SceneRect } from '../../src/data/sceneTypes';
import { drawGiantLantern } from '../art/cities/tokyo/parts/thunderGate';
import {
  drawCastleTower,
  drawCircle,
  drawCloud,
  drawEllipse,
  drawFirework,
  drawGradient,
  drawLeafMass,
  drawPagoda,
  drawPaperLantern,
  drawPath,
  drawPine,
  drawRect,
  drawShrub,
  drawSnowRopes,
  drawStoneWall,
  drawStroke,
  placeAt,
  scatterItems,
  type Foliage,
  type Markup,
} from '../art/kit';

export const LANDMARK_RECT: SceneRect = { x: 0, y: 0, width: 100, height: 100 };

function drawCornerFoliage(foliage: Foliage): Markup {
  const clusters = [
    { x: 30, y: 280, radius: 62 },
    { x: 85, y: 345, radius: 58 },
    { x: 370, y: 280, radius: 62 },
    { x: 315, y: 345, radius: 58 },
  ];
  return placeAt({ x: 0, y: 4, scale: 0.25 }, drawLeafMass(clusters, foliage));
}

function drawKeep(style: { roofColor: string; boardColor?: string }): Markup {
  return placeAt(
    { x: 50, y: 100, scale: 0.235 },
    drawStoneWall({ left: -150, right: 150, y: 0, height: 70, stoneSize: 34 }),
    drawCastleTower({ x: 0, y: -70, width: 230, tierCount: 3, ...style }),
  );
}

/** The golden roof ornament of Nagoya Castle: a fish with a tiger's head and its tail in the air. */
function drawShachihoko(): Markup {
  const [gold, darkGold] = ['#F7CB45', '#D9962B'];
  return [
    drawPath('M70 72l12 -2 -6 -7 10 -6 -10 -4 7 -9 -11 -1 3 -9 -12 3z', darkGold),
    drawPath('M58 38Q40 34 36 17Q48 18 55 27Q54 15 63 8Q71 22 66 38z', darkGold),
    drawStroke('M57 34Q47 29 42 22M62 32Q61 23 63 16', gold, 2),
    drawPath('M20 63Q27 52 41 56Q58 56 56 35H66Q82 54 70 72Q63 80 48 80H24L22 75 31 71z', gold),
    drawStroke('M55 61q4 2 2 7M62 56q5 1 4 6M62 66q4 1 3 5M62 46q5 0 6 5', darkGold, 1.6),
    drawPath('M42 72Q46 60 53 56Q55 68 48 76z', darkGold),
    drawPath('M22 64l2 5 2 -3 2 4 2 -1z', '#FFFFFF'),
    drawCircle(34, 62, 3.6, '#FFFFFF'),
    drawCircle(33.4, 62, 1.8, '#2B2A33'),
  ];
}

function drawTsutenkaku(): Markup {
  return [
    drawPath('M32 100L44 44H56L68 100H59Q50 80 41 100z', '#F1EBF5'),
    drawPath('M46.5 47h7l2 30h-11z', '#F0588C'),
    drawRect(34, 78, 32, 5, '#55D0E0', 1.5),
    drawPath('M37 29H63L59 44H41z', '#F1EBF5'),
    drawRect(40, 33, 20, 5, '#FFC95C', 1),
    drawRect(43, 21, 14, 8, '#D2C8E2', 1),
    drawRect(45, 15, 10, 6, '#55D0E0', 3),
    drawStroke('M50 15V7', '#F1EBF5', 1.5),
  ];
}

function drawSkyFill(topColor: string, horizonColor: string): Markup {
  return drawGradient(LANDMARK_RECT, [topColor, horizonColor]);
}

/** By city id. */
export const LANDMARKS: Record<string, Markup> = {
  tokyo: [
    drawSkyFill('#8CC6EE', '#F1F4E8'),
    drawGiantLantern({ x: 50, y: 13, scale: 0.44 }),
    drawRect(0, 0, 100, 15, '#B92823'),
    drawRect(0, 0, 100, 9, '#4D566E'),
    drawCornerFoliage('blossom'),
  ],
  odawara: [
    drawSkyFill('#6C8FC4', '#F8D9B8'),
    drawRect(0, 64, 100, 36, '#4F93B8'),
    drawPaperLantern({
      x: 50,
      y: 0,
      scale: 1.32,
      shape: 'cylinder',
      color: '#FFF3D2',
      text: '小田原',
    }),
    drawShrub({ x: 18, y: 98, scale: 0.62, flowerColor: '#9C8FE0' }),
    drawShrub({ x: 82, y: 98, scale: 0.62, flowerColor: '#86ABF0' }),
  ],
  nagoya: [
    drawSkyFill('#2F74C4', '#8EC8F0'),
    drawCloud({ x: 18, y: 50, scale: 0.26 }),
    drawRect(0, 79, 100, 21, '#5FAE98'),
    drawRect(0, 79, 100, 5, '#3F8977'),
    drawShachihoko(),
  ],
  kanazawa: [
    drawSkyFill('#66799F', '#C4CFE2'),
    scatterItems(LANDMARK_RECT, 36, (x, y) => drawCircle(x, y, 1.1, '#FFFFFF')),
    drawEllipse(50, 102, 70, 18, '#F6F9FD'),
    drawPine({ x: 50, y: 89, scale: 0.23, hasSnow: true }),
    drawSnowRopes({ x: 50, y: 89, scale: 0.23 }),
  ],
  kyoto: [
    drawSkyFill('#F6C98F', '#FFF1D6'),
    drawEllipse(50, 92, 80, 30, '#A9C9A0'),
    drawPagoda({ x: 50, y: 96, scale: 0.28, tierCount: 3 }),
    drawCornerFoliage('spring'),
  ],
  osaka: [
    drawSkyFill('#35306E', '#D9709A'),
    drawFirework({ x: 21, y: 44, scale: 0.22, color: '#FFD36B' }),
    drawFirework({ x: 80, y: 54, scale: 0.18, color: '#8BE6F0' }),
    drawTsutenkaku(),
  ],
  himeji: [
    drawSkyFill('#5FA8E2', '#D6ECF7'),
    drawKeep({ roofColor: '#9AA3B2' }),
    drawCornerFoliage('summer'),
  ],
  kumamoto: [
    drawSkyFill('#F2A679', '#FCE9C4'),
    drawKeep({ roofColor: '#4A4E5C', boardColor: '#2B2A33' }),
    drawCornerFoliage('gold'),
  ],
};
