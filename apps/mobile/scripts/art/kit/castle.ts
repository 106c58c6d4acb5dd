/** Castle turrets, keeps and gates. */
import type { SceneRect } from '../../../src/data/sceneTypes';
import { GROUND_Y } from '../geometry';
import type { Markup } from '../types';
import { COLORS, shadeColor, SHADOW } from './color';
import { drawPlanks } from './facades';
import { drawCurvedRoof, drawGable, drawTiledRoof, type RoofStyle } from './roofs';
import {
  drawCircle,
  drawRect,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  type Placement,
} from './svg';
import { drawStoneWall } from './walls';

interface CastleStyle extends RoofStyle {
  wallColor?: string;
  /** Boards over the lower part of each storey, as at Kumamoto. */
  boardColor?: string;
  ornamentColor?: string;
}

function drawStorey(
  width: number,
  y: number,
  height: number,
  { wallColor = COLORS.white, boardColor }: CastleStyle,
): Markup {
  const left = -width / 2;
  return [
    drawRect(left, y - height, width, height, wallColor),
    boardColor
      ? drawPlanks({ x: left, y: y - height + 24, width, height: height - 24 }, boardColor)
      : [22, 46].map(offset =>
          drawRect(left, y - height + offset, width, 2, shadeColor(wallColor, 0.12)),
        ),
    repeatBetween(left + 8, -left - 8, 42, x => [
      drawRect(x - 11, y - height + 25, 22, 20, shadeColor(wallColor, 0.06)),
      [-8, -2, 4].map(offset => drawRect(x + offset, y - height + 27, 4, 16, '#3C4152')),
    ]),
    drawRect(left, y - height, width, 19, SHADOW),
    drawRect(-left - width * 0.1, y - height, width * 0.1, height, SHADOW),
  ];
}

const TIER_HEIGHT = 82;
const STOREY_HEIGHT = 56;

/** A turret with two tiers, or a keep with up to five: 82 high a tier, plus 60. Stand it on a stone wall. */
export function drawCastleTower(
  options: Placement & CastleStyle & { width: number; tierCount: number },
): Markup {
  const {
    width,
    tierCount,
    roofColor,
    wallColor,
    hasSnow,
    eaveColor = COLORS.white,
    ornamentColor = COLORS.copper,
  } = options;
  const taper = Math.min(width * 0.2, (width * 0.58) / Math.max(1, tierCount - 1));
  return placeAt(
    options,
    repeatTimes(tierCount, indexFromTop => {
      const tier = tierCount - 1 - indexFromTop;
      const tierWidth = width - tier * taper;
      const eaveY = -tier * TIER_HEIGHT - STOREY_HEIGHT;
      const roof = { x: 0, y: eaveY, width: tierWidth + 60, roofColor, eaveColor, hasSnow };
      const gable = { x: 0, y: eaveY - 5, roofColor, wallColor };
      const gablesByTier = [
        drawGable({ ...gable, y: eaveY, shape: 'arched', width: Math.min(tierWidth * 0.5, 130) }),
        drawGable({ ...gable, shape: 'pointed', width: Math.min(tierWidth * 0.56, 124) }),
        mirrorHorizontally(
          drawGable({
            ...gable,
            x: tierWidth * 0.23,
            shape: 'pointed',
            width: Math.min(tierWidth * 0.38, 104),
          }),
        ),
      ];
      return [
        drawStorey(tierWidth, -tier * TIER_HEIGHT, STOREY_HEIGHT, options),
        indexFromTop === 0
          ? drawCurvedRoof({
              ...roof,
              topWidth: tierWidth * 0.8,
              height: 54,
              gableFraction: 0.4,
              ornamentColor,
            })
          : [
              drawCurvedRoof({
                ...roof,
                topWidth: tierWidth - taper,
                height: TIER_HEIGHT - STOREY_HEIGHT + 1,
              }),
              gablesByTier[indexFromTop % gablesByTier.length],
            ],
      ];
    }),
  );
}

const GATE_DOOR = { width: 170, height: 176 };

/** The doors of `drawCastleGate` at the same placement: a castle district's `gate`. */
export function getGateRect({ x, y = GROUND_Y, scale = 1 }: Placement): SceneRect {
  const [width, height] = [GATE_DOOR.width * scale, GATE_DOOR.height * scale];
  return { x: x - width / 2, y: y - height, width, height };
}

/** A gatehouse between two ramparts, 620 wide and 400 high. */
export function drawCastleGate(options: Placement & CastleStyle): Markup {
  const { roofColor, hasSnow, ornamentColor = COLORS.copper } = options;
  const timber = '#4A3530';
  return placeAt(
    options,
    drawRect(-310, 0, 620, 10, SHADOW),
    drawStoneWall({ left: -310, right: -80, y: 0, height: 214, slope: 0.16, stoneSize: 36 }),
    drawStoneWall({ left: 80, right: 310, y: 0, height: 214, slope: 0.16, stoneSize: 36 }),
    drawPlanks({ x: -136, y: -214, width: 272, height: 214 }, COLORS.darkWood),
    mirrorHorizontally(
      drawPlanks(
        { x: 1, y: -GATE_DOOR.height, width: GATE_DOOR.width / 2 - 1, height: GATE_DOOR.height },
        '#8C5E3E',
      ),
      [-156, -112, -36].map(y => [
        drawRect(1, y, 84, 11, '#38404A'),
        repeatBetween(4, 82, 15, x => drawCircle(x, y + 5.5, 2.3, COLORS.ochre)),
      ]),
      drawCircle(16, -72, 9, COLORS.gold),
      drawCircle(16, -71, 5, timber),
      drawRect(85, -200, 22, 200, timber),
      [-30, -164].map(y => drawRect(84, y, 24, 26, '#5B8A7E')),
    ),
    drawRect(-1, -176, 2, 176, COLORS.ink),
    drawRect(-85, -176, 170, 14, SHADOW),
    drawRect(-146, -200, 292, 24, timber),
    drawStorey(380, -212, 78, options),
    drawTiledRoof({ left: -160, right: 160, y: -204, height: 17, roofColor, hasSnow }),
    drawCurvedRoof({
      x: 0,
      y: -290,
      width: 460,
      topWidth: 340,
      height: 76,
      gableFraction: 0.42,
      eaveColor: COLORS.white,
      roofColor,
      hasSnow,
      ornamentColor,
    }),
  );
}
