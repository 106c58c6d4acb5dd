/** Sakae's Western-style restaurant and its model dishes. */
import {
  COLORS,
  drawArch,
  drawAwning,
  drawCircle,
  drawCrest,
  drawEllipse,
  drawGlow,
  drawLettering,
  drawPath,
  drawPlanks,
  drawRect,
  drawScallopedEllipse,
  drawShelves,
  drawShoji,
  drawShrub,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawBrickWall } from './coffeeHouse';

const TRIM_COLOR = '#FFFAEE';
const VELVET_COLOR = '#2B5450';

function drawShutteredWindow(x: number): Markup {
  return placeAt(
    { x, y: -236 },
    mirrorHorizontally(drawPlanks({ x: 26, y: -76, width: 18, height: 76 }, COLORS.teal)),
    drawShoji({ x: -25, y: -76, width: 50, height: 76 }, TRIM_COLOR, '#6E9EC0'),
    drawShrub({ x: 0, y: 6, scale: 0.66, flowerColor: COLORS.vermilion }),
    drawRect(-32, -2, 64, 12, COLORS.darkWood, 2),
  );
}

/** 620 wide and 440 high. The display window's lower shelf, 44 above the base, is free for sprites. */
export function drawRestaurant(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-310, -344, 620, 344, '#F5DFB4'),
    drawBrickWall({ x: -310, y: -200, width: 620, height: 200 }, '#C98660'),
    drawPath('M-322 -344l30 -72H292l30 72z', '#A8443C'),
    repeatBetween(-412, -346, 13, y => drawRect(-292, y, 584, 1.5, SHADOW)),
    [-220, 220].map(x => [
      drawArch(x - 26, -406, 52, 62, TRIM_COLOR),
      drawArch(x - 17, -397, 34, 46, '#6E9EC0'),
    ]),
    drawPath('M-130 -344v-40Q0 -490 130 -384v40z', TRIM_COLOR),
    drawLettering('レストラン', { x: 0, y: -378, size: 36, color: '#A8443C', weight: 0.05 }),
    drawRect(-310, -340, 620, 12, SHADOW),
    drawRect(-324, -348, 648, 11, TRIM_COLOR),
    [-220, 220].map(drawShutteredWindow),
    drawRect(-298, -176, 262, 140, COLORS.darkWood),
    drawRect(-292, -170, 250, 126, VELVET_COLOR),
    drawShelves({ x: -292, y: -164, width: 250, height: 44 }, [
      'spaghetti',
      'hamburg-steak',
      'green-salad',
      'shortcake',
      'sandwich',
    ]),
    drawRect(-24, -170, 108, 170, COLORS.darkWood),
    [-16, 34].map(x =>
      drawShoji({ x, y: -156, width: 42, height: 104 }, COLORS.darkWood, COLORS.lamplight),
    ),
    drawRect(102, -176, 196, 150, COLORS.darkWood),
    drawRect(108, -170, 184, 138, VELVET_COLOR),
    placeAt(
      { x: 200, y: -170 },
      drawGlow(0, 26, 50),
      drawPath('M-1 0h2v14q14 2 16 16h-34q2 -14 16 -16z', COLORS.lamplight),
      mirrorHorizontally(drawPath('M92 0H40q8 56 52 76z', TRIM_COLOR)),
    ),
    drawAwning({ x: -316, y: -212, width: 632, height: 40 }, COLORS.red),
    drawRect(-310, 0, 620, 10, SHADOW),
  );
}

/** Curry and rice, 104 wide. */
export function drawModelCurry(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, -26, 52, 26, '#C9D6E2'),
    drawEllipse(0, -29, 52, 26, '#EAF0F6'),
    drawEllipse(4, -28, 40, 19, '#A45E22'),
    drawScallopedEllipse({ x: -19, y: -36, radius: 23 }, '#FFFFFF'),
    drawStroke('M-30 -38l3 -1M-18 -45l3 1M-14 -33l3 -1M-24 -29l3 1', COLORS.concrete, 1.5),
    [
      [14, -41],
      [24, -26],
      [-4, -19],
    ].map(([x, y]) => [
      drawRect(x, y, 9, 8, '#F08432', 2),
      drawRect(x + 11, y - 1, 9, 8, '#EFC868', 3),
    ]),
    drawCrest(-34, -22, 6, COLORS.red),
  );
}

/** 70 long, centred on its placement. */
export function drawSilverSpoon(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-2 -8h4l3 38q-5 9 -10 0z', '#DCE4EC'),
    drawEllipse(0, -20, 11.5, 16, '#F2F6FA'),
    drawEllipse(1, -19, 8, 12, '#AEBCCC'),
    drawStroke('M-3 -26q-3 5 -1 10', '#FFFFFF', 2),
  );
}

/** Orange juice with a straw and a slice of orange, 84 high. */
export function drawJuiceGlass(placement: Placement): Markup {
  return placeAt(
    placement,
    drawCircle(-19, -60, 13, COLORS.orange),
    drawCrest(-19, -60, 11, '#FFE09A'),
    drawPath('M-20 -62h40L15 0h-30z', '#E4F3F8'),
    drawStroke('M3 -40l6 -34l14 -8', COLORS.vermilion, 4),
    drawPath('M-17 -52h34L13 -5h-26z', '#FFA826'),
    [
      [-11, -49],
      [1, -40],
    ].map(([x, y]) => drawRect(x, y, 11, 11, '#FFFFFF80', 2)),
  );
}

/** A chalkboard that hangs from its placement, 96 wide and 130 long. */
export function drawMenuBoard(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-30 16L0 0l30 16', COLORS.ink, 2),
    drawRect(-48, 14, 96, 116, COLORS.paleWood, 4),
    drawRect(-43, 19, 86, 106, '#2E3A3A', 2),
    drawLettering('メニュー', { x: 0, y: 36, size: 19, color: COLORS.lamplight, weight: 0.05 }),
    ['ハンバーグ', 'サラダ', 'ケーキ'].map((dish, index) =>
      drawLettering(dish, { x: 0, y: 65 + index * 22, size: 15, color: COLORS.white }),
    ),
  );
}
