/** Osaka after dark: neon, bulbs, lit shopfronts and the water along the bottom edge. */
import type { SceneRect } from '../../../../../src/data/sceneTypes';
import {
  COLORS,
  createRandomFrom,
  drawAwning,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawLettering,
  drawNoren,
  drawPaperLantern,
  drawPlanks,
  drawRect,
  drawShelves,
  drawSteps,
  drawStroke,
  drawTiledRoof,
  drawWater,
  mixColors,
  placeAcross,
  placeAt,
  repeatBetween,
  serializeMarkup,
  shadeColor,
  tintColor,
  type ClothStyle,
  type Goods,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

export const NEON = {
  magenta: '#FF5FB4',
  cyan: '#52E4F0',
  yellow: '#FFE066',
  green: '#86F29A',
  orange: '#FF9A52',
} as const;
const PANEL = '#211A42';

/** A lit tube with its halo. */
export function drawNeonTube(pathData: string, color: string): Markup {
  return [
    drawStroke(pathData, `${color}30`, 11),
    drawStroke(pathData, color, 4),
    drawStroke(pathData, '#FFFFFFB0', 1.3),
  ];
}

/** Centred on its placement and sized to `text`. */
export function drawNeonSign(
  text: string,
  options: Placement & { size: number; color: string; isVertical?: boolean },
): Markup {
  const { size, color, isVertical } = options;
  const extents = [size * (text.length + 0.7), size * 1.55];
  const [width, height] = isVertical ? extents.toReversed() : extents;
  const lettering = { x: 0, y: 0, size, isVertical };
  return placeAt(
    options,
    drawRect(
      -width / 2 - 5,
      -height / 2 - 5,
      width + 10,
      height + 10,
      mixColors(PANEL, color, 0.14),
      6,
    ),
    drawNeonTube(`M${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`, color),
    drawLettering(text, { ...lettering, color: `${color}58`, weight: 0.17 }),
    drawLettering(text, { ...lettering, color: tintColor(color, 0.6) }),
  );
}

export function drawBulbRow(span: Span): Markup {
  return placeAcross(span, width =>
    repeatBetween(0, width, 17, x => [
      drawCircle(x, 0, 7, '#FFD98A48'),
      drawCircle(x, 0, 3.4, '#FFF3C4'),
    ]),
  );
}

/** The light that a shop or stall centred on `x` throws on the ground. */
export function drawLightPool(x: number, color?: string): Markup {
  return `<g transform="translate(${x} 616) scale(1 0.2)">${serializeMarkup(drawGlow(0, 0, 210, color))}</g>`;
}

interface NightShopOptions extends Span, ClothStyle {
  height: number;
  wallColor: string;
  /** Without it, the back wall is plain, for a sprite. */
  goods?: Goods;
}

/** An open counter under a curtain. The wall is free from 230 above the base. */
function drawShopCounter(options: NightShopOptions): Markup {
  const { left, right, height, wallColor, goods } = options;
  return [
    drawLightPool((left + right) / 2),
    placeAcross(options, width => [
      drawPlanks({ x: 0, y: -height, width, height }, wallColor),
      drawGradient({ x: 0, y: -height, width, height: height - 170 }, [
        '#1B164070',
        '#1B164010',
        '#FFC46A50',
      ]),

      drawGradient({ x: 12, y: -176, width: width - 24, height: 130 }, ['#F0A850', '#FFE9B0']),
      goods ? drawShelves({ x: 12, y: -128, width: width - 24, height: 78 }, goods) : [],
      drawPlanks({ x: 8, y: -50, width: width - 16, height: 52 }, COLORS.wood),
      drawRect(4, -54, width - 8, 8, COLORS.paleWood, 2),
      drawNoren({ x: 10, y: -178, width: width - 20, height: 44 }, options),
    ]),
  ];
}

/** The quay's edge, and water that reflects `lightColors`. */
export function drawWaterfront(
  width: number,
  color: string,
  lightColors: readonly string[],
): Markup {
  const rect = { x: 0, y: 724, width, height: 76 };
  return [
    drawWater(rect, { color, farColor: shadeColor(color, 0.4) }),
    drawReflectedLights(rect, lightColors),
    drawSteps({ left: -20, right: width + 20, y: 726, stepCount: 1, color: tintColor(color, 0.4) }),
  ];
}

export function drawReflectedLights(rect: SceneRect, colors: readonly string[]): Markup {
  const random = createRandomFrom(rect.x, rect.y);
  return repeatBetween(rect.x, rect.x + rect.width, 84, (x, index) =>
    repeatBetween(rect.y + 4, rect.y + rect.height - 4, 9, y =>
      drawEllipse(
        x + random() * 16 - 8,
        y,
        10 + random() * 20,
        2,
        `${colors[index % colors.length]}A0`,
      ),
    ),
  );
}

/** An older shop of the same plan, under a tiled roof and a striped awning. */
export function drawRetroShop(options: NightShopOptions): Markup {
  return [
    drawShopCounter(options),
    placeAcross(options, width => [
      drawTiledRoof({
        left: -8,
        right: width + 8,
        y: 12 - options.height,
        height: 26,
        roofColor: '#454C74',
      }),
      drawAwning({ x: 0, y: -226, width, height: 40 }, options.color, COLORS.paper),
      drawBulbRow({ left: 0, right: width, y: -229 }),
    ]),
  ];
}

/** A flat-topped shop under a row of lanterns. */
export function drawNightShop(options: NightShopOptions): Markup {
  const { height, color } = options;
  return [
    drawShopCounter(options),
    placeAcross(options, width => [
      drawRect(-3, -height - 6, width + 6, 14, shadeColor(color, 0.3)),
      drawBulbRow({ left: 0, right: width, y: 1 - height }),
      repeatBetween(6, width - 6, 34, (x, index) =>
        drawPaperLantern({
          x,
          y: -226,
          scale: 0.7,
          isLit: true,
          color: index % 2 ? COLORS.paper : COLORS.vermilion,
        }),
      ),
    ]),
  ];
}
