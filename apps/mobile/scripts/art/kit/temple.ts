/** Shrine and temple architecture. */
import type { SceneRect } from '../../../src/data/sceneTypes';
import type { Markup } from '../types';
import { COLORS, SHADOW, shadeColor, tintColor } from './color';
import { drawLattice } from './facades';
import { drawSteps } from './ground';
import { drawCurvedRoof, drawGable, type RoofStyle } from './roofs';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  type Placement,
  type Span,
} from './svg';

interface TempleStyle extends RoofStyle {
  timberColor?: string;
}

/** 270 wide and 270 high. */
export function drawTorii({
  color = COLORS.vermilion,
  capColor = COLORS.ink,
  ...placement
}: Placement & { color?: string; capColor?: string }): Markup {
  return placeAt(
    placement,
    mirrorHorizontally(
      drawPath('M76 0L68 -236h19L98 0z', color),
      drawPath('M91 0L81 -236h6L98 0z', SHADOW),
      drawRect(73, -26, 28, 26, capColor, 2),
    ),
    drawRect(-114, -198, 228, 16, color),
    drawRect(-9, -236, 18, 40, shadeColor(color)),
    drawPath('M-124 -252Q0 -236 124 -252l-5 19Q0 -220 -119 -233z', color),
    drawPath('M-136 -270Q0 -246 136 -270l-7 19Q0 -234 -129 -251z', capColor),
  );
}

/** Shimenawa: a straw rope with paper streamers, hung at `y`. */
export function drawSacredRope(span: Span): Markup {
  return placeAcross(span, width => [
    repeatBetween(10, width - 10, 34, x =>
      drawPath(
        `M${x} ${(48 * x * (width - x)) / width ** 2}h6l-2 10h6l-2 10h5l-3 12h-7l2 -9h-6l2 -10h-4z`,
        COLORS.white,
      ),
    ),
    drawStroke(`M0 0q${width / 2} 24 ${width} 0`, COLORS.ochre, 8),
  ]);
}

/** The band of stepped brackets under a temple's eaves. */
export function drawBrackets({ x, y, width, height }: SceneRect, color: string): Markup {
  const step = height / 4;
  return [
    drawRect(x, y, width, height, shadeColor(COLORS.plaster, 0.12)),
    repeatBetween(x, x + width, height * 1.15, centerX =>
      repeatTimes(3, level =>
        drawRect(
          centerX - step * (2 - level * 0.7),
          y + level * step,
          step * (4 - level * 1.4),
          step + 0.5,
          shadeColor(color, 0.25 - level * 0.1),
          1,
        ),
      ),
    ),
    drawRect(x - 4, y + height - step, width + 8, step, color),
  ];
}

/** Pillars and plaster bays with a door in the middle, centred on x = 0 with the base at `y`. */
export function drawTempleWall(width: number, y: number, height: number, color: string): Markup {
  const bayCount = width > 260 ? 5 : 3;
  const bayWidth = width / bayCount;
  const post = Math.max(4, width / 34);
  const left = -width / 2;
  return [
    drawRect(left, y - height, width, height, COLORS.plaster),
    repeatTimes(bayCount, bay =>
      bay === (bayCount - 1) / 2
        ? drawLattice(
            { x: -bayWidth / 2, y: y - height * 0.68, width: bayWidth, height: height * 0.68 },
            shadeColor(color, 0.25),
          )
        : drawLattice(
            {
              x: left + (bay + 0.24) * bayWidth,
              y: y - height * 0.58,
              width: bayWidth * 0.52,
              height: height * 0.32,
            },
            '#4F9079',
          ),
    ),
    drawRect(left, y - height * 0.24, (width - bayWidth) / 2, post * 0.7, color),
    drawRect(bayWidth / 2, y - height * 0.24, (width - bayWidth) / 2, post * 0.7, color),
    repeatTimes(bayCount + 1, index =>
      drawRect(left + index * bayWidth - post / 2, y - height, post, height, color),
    ),
    drawBrackets({ x: left, y: y - height + 8, width, height: height * 0.32 - 8 }, color),
  ];
}

/** A low wooden balustrade. */
export function drawBalustrade({
  color,
  height = 26,
  ...span
}: Span & { color: string; height?: number }): Markup {
  return placeAcross(span, width => [
    [1, 0.6, 0.14].map(fraction =>
      drawRect(0, -height * fraction, width, height * 0.14, tintColor(color, 0.08)),
    ),
    repeatBetween(0, width, height, x =>
      drawRect(x - height * 0.07, -height, height * 0.14, height, shadeColor(color, 0.1)),
    ),
  ]);
}

/** A main hall about 340 high; its roof overhangs `width` by 70 on each side. */
export function drawTempleHall(
  options: Placement & TempleStyle & { width: number; hasPorchGable?: boolean },
): Markup {
  const {
    width,
    timberColor = COLORS.vermilion,
    roofColor,
    hasSnow,
    hasPorchGable = false,
  } = options;
  return placeAt(
    options,
    drawRect(-width / 2 - 26, -36, width + 52, 36, shadeColor(COLORS.stone, 0.1)),
    drawRect(-width / 2 - 29, -37, width + 58, 6, COLORS.concrete),
    drawTempleWall(width, -36, 156, timberColor),
    mirrorHorizontally(
      drawBalustrade({ left: 70, right: width / 2 + 24, y: -36, color: timberColor }),
    ),
    drawSteps({ left: -82, right: 82, y: 0, stepCount: 4 }),
    drawCurvedRoof({
      x: 0,
      y: -192,
      width: width + 140,
      topWidth: width * 0.74,
      height: 140,
      gableFraction: 0.42,
      roofColor,
      eaveColor: timberColor,
      hasSnow,
    }),
    hasPorchGable &&
      drawGable({ x: 0, y: -190, width: 160, shape: 'arched', roofColor, wallColor: timberColor }),
  );
}

/** 210 wide; 66 high a tier, plus a spire of 130. */
export function drawPagoda(options: Placement & TempleStyle & { tierCount?: number }): Markup {
  const { tierCount = 5, timberColor = COLORS.vermilion, roofColor, hasSnow } = options;
  const spireY = -tierCount * 66 - 18;
  return placeAt(
    options,
    drawRect(-2, spireY - 104, 4, 110, COLORS.gold),
    repeatTimes(9, ring =>
      drawRect(-9 + ring * 0.45, spireY - 20 - ring * 7, 18 - ring * 0.9, 3.6, COLORS.gold, 2),
    ),
    drawPath(`M0 ${spireY - 104}q12 16 0 24q-12 -8 0 -24z`, COLORS.gold),
    drawCircle(0, spireY - 108, 3.6, COLORS.gold),
    drawRect(-11, spireY - 9, 22, 14, COLORS.gold, 4),
    repeatTimes(tierCount, indexFromTop => {
      const tier = tierCount - 1 - indexFromTop;
      const width = 112 - tier * 10;
      const y = -10 - tier * 66;
      const peak =
        indexFromTop === 0 ? { topWidth: 14, height: 32 } : { topWidth: width - 4, height: 22 };
      return [
        drawTempleWall(width, y, 46, timberColor),
        drawBalustrade({
          left: -width / 2 - 10,
          right: width / 2 + 10,
          y: y - 1,
          height: 13,
          color: timberColor,
        }),
        drawCurvedRoof({
          x: 0,
          y: y - 45,
          width: width + 98,
          ...peak,
          roofColor,
          eaveColor: timberColor,
          hasSnow,
        }),
      ];
    }),
    drawRect(-78, -10, 156, 10, COLORS.stone),
  );
}
