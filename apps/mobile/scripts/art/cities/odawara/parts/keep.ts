/** A keep whose storeys and gables are listed one by one, to match a real castle's elevation. */
import {
  COLORS,
  drawCurvedRoof,
  drawGable,
  drawPath,
  drawRect,
  placeAt,
  repeatBetween,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';

export interface KeepTier {
  width: number;
  wallHeight: number;
  roofHeight: number;
  gables: readonly { x: number; width: number; shape: 'pointed' | 'arched' }[];
}

interface KeepOptions extends Placement {
  /** From the bottom up. */
  tiers: readonly KeepTier[];
  roofColor: string;
}

function drawTierWall({ width, wallHeight }: KeepTier): Markup {
  return [
    drawRect(-width / 2, -wallHeight, width, wallHeight + 2, COLORS.white),
    repeatBetween(8 - width / 2, width / 2 - 8, 27, x =>
      [-7, 1].map(offset => drawRect(x + offset, 20 - wallHeight, 6, 13, '#454A60')),
    ),
    drawRect(-width / 2, 35 - wallHeight, width, 1.5, SHADOW),
    drawPath(
      `M${-width / 2} ${-wallHeight}h${width}V0h-16V${17 - wallHeight}H${-width / 2}z`,
      SHADOW,
    ),
  ];
}

export function drawKeep({ tiers, roofColor, ...placement }: KeepOptions): Markup {
  const [tier, ...upperTiers] = tiers;
  const { width, wallHeight, roofHeight, gables } = tier;
  const isTop = upperTiers.length === 0;
  const ridge = isTop
    ? { topWidth: width * 0.78, gableFraction: 0.4 }
    : { topWidth: upperTiers[0].width };
  return placeAt(
    placement,
    !isTop && drawKeep({ x: 0, y: -wallHeight - roofHeight, tiers: upperTiers, roofColor }),
    drawTierWall(tier),
    drawCurvedRoof({
      x: 0,
      y: -wallHeight,
      width: width + 52,
      height: roofHeight,
      roofColor,
      eaveColor: COLORS.white,
      ...ridge,
    }),
    gables.map(gable => drawGable({ ...gable, y: -wallHeight - 3, roofColor })),
  );
}
