/** Tsūtenkaku, and the street of lit signs that leads to it. */
import {
  COLORS,
  drawAwning,
  drawCrest,
  drawGlow,
  drawLattice,
  drawPaperLantern,
  drawPath,
  drawPlaque,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawClockFace } from '../../kyoto/parts/clocks';
import { drawRecedingStreet } from '../../kyoto/parts/recedingStreet';
import { drawBulbRow, drawLightPool, drawNeonTube, NEON } from './nightStreet';

const STEEL = '#E4E0F0';
const SHOP_SIGNS = [
  { color: COLORS.vermilion, wallColor: '#7A3050' },
  { color: NEON.yellow, wallColor: '#3E5A88' },
  { color: NEON.cyan, wallColor: '#8A5058' },
  { color: NEON.magenta, wallColor: '#5E5490' },
];

/** 150 wide and 400 high. */
function drawTsutenkaku(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGlow(0, -270, 170, '#FFC9A0'),
    drawPath('M-36 -100L-21 -290h42L36 -100z', '#6C6CA4'),
    mirrorHorizontally(
      drawPath('M76 0L44 -92H0v30Q40 -60 54 0z', STEEL),
      drawStroke('M66 -6L46 -36l12 -4L30 -62l18 -8L20 -84L6 -66', '#8C88B4', 2),
      repeatTimes(8, level =>
        drawStroke(
          `M${36 - level * 1.9} ${-100 - level * 24}H0m${36 - level * 1.9} 0L10 ${-124 - level * 24}`,
          STEEL,
          1.8,
        ),
      ),
      drawNeonTube('M38 -104L22 -288', NEON.orange),
    ),
    drawRect(-58, -110, 116, 24, STEEL, 3),
    drawLattice({ x: -53, y: -105, width: 106, height: 13 }, STEEL, COLORS.gold),
    drawPlaque('通天閣', {
      x: 0,
      y: -196,
      size: 24,
      isVertical: true,
      color: COLORS.white,
      textColor: COLORS.red,
      frameColor: STEEL,
    }),
    drawPath('M-22 -276l-22 -22h88l-22 22z', shadeColor(STEEL)),
    drawRect(-46, -322, 92, 26, STEEL, 3),
    drawRect(-46, -315, 92, 11, '#F0862E'),
    drawPath('M-36 -322l-5 -24h82l-5 24z', COLORS.lamplight),
    repeatBetween(-38, 38, 11, x => drawRect(x - 1, -346, 2, 24, '#8C88B4')),
    drawRect(-44, -351, 88, 7, STEEL, 2),
    drawRect(-22, -362, 44, 12, STEEL, 2),
    [NEON.orange, COLORS.white].map((color, index) =>
      drawRect(-11, -372 - index * 10, 22, 9, color, 3),
    ),
    drawStroke('M0 -382v-18', STEEL, 2.4),
    drawClockFace({ x: 0, y: -268, scale: 0.5 }, 7, NEON.orange),
  );
}

/** 420 wide. */
export function drawTowerStreet(x: number): Markup {
  return [
    drawTsutenkaku({ x, y: 516 }),
    drawRecedingStreet({ x }, '#A98A90', depth => {
      const { color, wallColor } = SHOP_SIGNS[depth];
      return [
        drawRect(150, -270, 70, 270, wallColor),
        drawLattice({ x: 156, y: -104, width: 60, height: 100 }, COLORS.wood, COLORS.lamplight),
        drawAwning({ x: 138, y: -132, width: 82, height: 24 }, color),
        drawRect(136, -256, 36, 108, color, 5),
        [-234, -202, -170].map(y => drawCrest(154, y, 12, COLORS.white)),
        drawBulbRow({ left: 146, right: 220, y: -270 }),
        drawPaperLantern({ x: 144, y: -104, scale: 0.66, isLit: true }),
      ];
    }),
    drawLightPool(x),
  ];
}
