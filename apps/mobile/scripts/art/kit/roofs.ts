/** Tiled roofs. A roof's `y` is its eave line; draw it after the wall below. */
import type { Markup } from '../types';
import { COLORS, SHADOW, shadeColor, tintColor } from './color';
import {
  clipToShape,
  drawCircle,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  type Placement,
  type Span,
} from './svg';

const SNOW = '#F8FAFD';

export interface RoofStyle {
  roofColor?: string;
  /** The underside: wood, vermilion, or white plaster on a castle. */
  eaveColor?: string;
  hasSnow?: boolean;
}

/** A straight roof or pent roof; `inset` slopes its ends. */
export function drawTiledRoof(
  options: Span & RoofStyle & { height: number; inset?: number },
): Markup {
  const {
    height,
    inset = 8,
    roofColor = COLORS.tile,
    eaveColor = COLORS.darkWood,
    hasSnow = false,
  } = options;
  return placeAcross(options, width => {
    const slope = drawPath(`M0 0L${inset} ${-height}H${width - inset}L${width} 0z`, roofColor);
    return [
      drawRect(10, 0, width - 20, 18, SHADOW),
      drawRect(4, 0, width - 8, 7, eaveColor),
      slope,
      clipToShape(
        slope,
        repeatBetween(-height, 0, 11, y => drawRect(0, y, width, 1.2, shadeColor(roofColor))),
        repeatBetween(0, width, 13, x =>
          drawRect(x - 2, -height, 4, height, tintColor(roofColor, 0.16)),
        ),
      ),
      drawRect(0, -3, width, 4, shadeColor(roofColor)),
      repeatBetween(0, width, 13, x => drawCircle(x, -1, 3, tintColor(roofColor, 0.3))),
      drawRect(inset - 3, -height - 6, width - inset * 2 + 6, 8, shadeColor(roofColor), 2),
      hasSnow && [
        drawRect(inset - 5, -height - 11, width - inset * 2 + 10, height * 0.6 + 11, SNOW, 8),
        repeatBetween(inset, width - inset, 22, (x, index) =>
          drawCircle(x, -height * 0.4 - 6, 12 + (index % 3), SNOW),
        ),
      ],
    ];
  });
}

export interface CurvedRoofOptions extends Placement, RoofStyle {
  width: number;
  /** The width of the ridge, or of the storey above. */
  topWidth: number;
  height: number;
  /** The upright part of a hip-and-gable roof, as a fraction of `height`. It adds the ridge. */
  gableFraction?: number;
  /** Adds a pair of shachihoko to the ridge. */
  ornamentColor?: string;
}

/** The fish that guards a castle's ridge, 32 high and facing left. */
export function drawShachihoko({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawPath('M-11 0q-3 -10 7 -11q5 -3 1 -10l-8 -7l9 2l4 -8l2 11q10 12 3 23z', color),
    drawCircle(-5, -6, 1.2, COLORS.ink),
  );
}

function drawRidge({
  topWidth,
  height,
  roofColor = COLORS.tile,
  ornamentColor,
}: CurvedRoofOptions): Markup {
  const end = topWidth / 2;
  return [
    drawRect(-end - 3, -height - 8, topWidth + 6, 10, shadeColor(roofColor, 0.25)),
    drawRect(-end - 3, -height - 9, topWidth + 6, 2.5, tintColor(roofColor, 0.3)),
    mirrorHorizontally(
      ornamentColor
        ? drawShachihoko({ x: end - 5, y: -height - 8, color: ornamentColor, scale: 0.8 })
        : drawPath(`M${end - 6} ${4 - height}v-15l14 -7l-2 22z`, shadeColor(roofColor, 0.25)),
    ),
  ];
}

/** A temple or castle roof with upturned corners. */
export function drawCurvedRoof(options: CurvedRoofOptions): Markup {
  const {
    width,
    topWidth,
    height,
    gableFraction = 0,
    roofColor = COLORS.tile,
    eaveColor = COLORS.darkWood,
    hasSnow = false,
  } = options;
  const [half, top] = [width / 2, topWidth / 2];
  const lift = Math.min(width * 0.055, height * 0.45);
  const hipY = -height * (1 - gableFraction);
  const [bendX, bendY] = [top + (half - top) * 0.35, -lift + (hipY + lift) * 0.15];
  const eaveLine = `M${-half} ${-lift}Q${-half * 0.72} 0 ${-half * 0.25} 0H${half * 0.25}Q${half * 0.72} 0 ${half} ${-lift}`;
  const hipLine = `Q${bendX} ${bendY} ${top} ${hipY}V${-height}`;
  const slope = drawPath(
    `${eaveLine}${hipLine}H${-top}V${hipY}Q${-bendX} ${bendY} ${-half} ${-lift}z`,
    hasSnow ? SNOW : roofColor,
  );
  const underside = drawPath(
    `${eaveLine}Q${half * 0.92} 6 ${half * 0.72} 13H${-half * 0.72}Q${-half * 0.92} 6 ${-half} ${-lift}z`,
    shadeColor(eaveColor, 0.3),
  );
  return placeAt(
    options,
    underside,
    clipToShape(
      underside,
      repeatBetween(-half, half, 9, x => drawRect(x - 2.2, -lift, 4.4, lift + 9, eaveColor)),
    ),
    slope,
    !hasSnow &&
      clipToShape(
        slope,
        repeatBetween(-half, half, 10, x =>
          drawStroke(
            `M${x} 0Q${x * 0.92} ${-height * 0.3} ${x * 0.9} ${-height}`,
            tintColor(roofColor, 0.18),
            3,
          ),
        ),
        drawPath(
          `M${half * 0.7} 0Q${top * 0.8} ${-height * 0.3} ${top * 0.7} ${-height}H${half}V0z`,
          SHADOW,
        ),
      ),
    mirrorHorizontally(drawStroke(`M${half} ${-lift}${hipLine}`, shadeColor(roofColor), 4)),
    drawStroke(eaveLine, shadeColor(roofColor, 0.28), 4.5),
    gableFraction > 0 && drawRidge(options),
  );
}

interface GableOptions extends Placement {
  width: number;
  /** `pointed` is a chidori-hafu, and `arched` a kara-hafu. */
  shape: 'pointed' | 'arched';
  roofColor?: string;
  wallColor?: string;
}

/** A gable that faces the viewer, to set on a roof. */
export function drawGable(options: GableOptions): Markup {
  const { width, shape, roofColor = COLORS.tile, wallColor = COLORS.white } = options;
  const half = width / 2;
  const height = width * (shape === 'pointed' ? 0.42 : 0.22);
  const outline =
    shape === 'pointed'
      ? `M${-half} 0Q${-half * 0.4} ${-height * 0.3} 0 ${-height}Q${half * 0.4} ${-height * 0.3} ${half} 0`
      : `M${-half} 0C${-half * 0.45} 0 ${-half * 0.5} ${-height} 0 ${-height}S${half * 0.45} 0 ${half} 0`;
  const face = drawPath(`${outline}v3H${-half}z`, wallColor);
  return placeAt(
    options,
    face,
    clipToShape(face, drawStroke(outline, SHADOW, 17)),
    drawStroke(outline, shadeColor(roofColor), 7),
    drawRect(-3, -height - 10, 6, 10, shadeColor(roofColor), 2),
    drawPath(`M0 ${9 - height}l5 6l-5 6l-5 -6z`, shape === 'pointed' ? roofColor : COLORS.gold),
  );
}
