/** Present-day street buildings: shops, houses and office blocks. */
import type { Markup } from '../types';
import { COLORS, SHADOW, shadeColor, tintColor } from './color';
import { drawShrub } from './foliage';
import { drawGlassWindow, drawPlanks } from './facades';
import { drawAwning, drawPlaque } from './signage';
import { drawShelves, type Goods } from './pictures';
import { drawTiledRoof, type RoofStyle } from './roofs';
import { drawRailing } from './streetFurniture';
import {
  drawCircle,
  drawPath,
  drawRect,
  placeAcross,
  repeatBetween,
  repeatTimes,
  type Span,
} from './svg';

interface BuildingOptions extends Span {
  wallColor: string;
  isLit?: boolean;
}

function drawHomeWindow(x: number, y: number, isLit = false): Markup {
  const room = [
    isLit && drawRect(x - 30, y, 60, 54, COLORS.lamplight),
    drawPath(`M${x - 30} ${y}h18q0 36 -12 54h-6zM${x + 30} ${y}h-18q0 36 12 54h6z`, COLORS.paper),
  ];
  return [
    drawGlassWindow({ x: x - 30, y, width: 60, height: 54 }, COLORS.white, room),
    drawRect(x - 1, y, 2, 54, COLORS.white),
    drawRect(x - 34, y + 57, 68, 4, SHADOW),
  ];
}

function drawAirConditioner(x: number, y: number): Markup {
  return [
    drawRect(x, y, 32, 22, COLORS.white, 2),
    drawCircle(x + 12, y + 11, 8, COLORS.stone),
    drawCircle(x + 12, y + 11, 2.5, COLORS.white),
  ];
}

function drawGlassDoor(x: number, frameColor: string): Markup {
  return [
    drawGlassWindow({ x, y: -146, width: 54, height: 142 }, frameColor, [
      drawRect(x, -146, 54, 142, '#F0CB8E'),
      drawRect(x, -36, 54, 32, tintColor(frameColor)),
    ]),
    drawRect(x + 44, -86, 3, 28, frameColor, 1),
  ];
}

interface ShopOptions extends BuildingOptions {
  accentColor: string;
  goods: Goods;
  name?: string;
  upperFloorCount?: number;
}

/** A shop with flats above, at least 180 wide: 235 high, plus 95 for each upper floor. */
export function drawModernShop(options: ShopOptions): Markup {
  const { wallColor, accentColor, goods, name, upperFloorCount = 1, isLit } = options;
  const height = 235 + upperFloorCount * 95;
  const frameColor = shadeColor(accentColor, 0.4);
  return placeAcross(options, width => {
    const display = { x: 84, y: -146, width: width - 100, height: 110 };
    return [
      drawRect(0, -height, width, height, wallColor),
      drawRect(width - 9, -height, 9, height, SHADOW),
      drawRect(0, 0, width, 9, SHADOW),
      drawRect(0, -height, width, 16, SHADOW),
      drawRect(-4, -height, width + 8, 10, tintColor(wallColor, 0.5)),
      repeatTimes(upperFloorCount, floor =>
        repeatBetween(8, width - 8, 92, (x, index) => {
          const y = -304 - floor * 95;
          return [
            drawHomeWindow(x, y, isLit),
            (index + floor) % 2
              ? drawAirConditioner(x + 2, y + 44)
              : drawShrub({ x: x - 14, y: y + 64, scale: 0.5, flowerColor: COLORS.pink }),
            drawRailing({ left: x - 38, right: x + 38, y: y + 70, height: 28, color: frameColor }),
          ];
        }),
      ),
      drawRect(0, -228, width, 46, tintColor(wallColor, 0.5)),
      drawRect(0, -28, width, 28, shadeColor(wallColor)),
      name
        ? drawPlaque(name, {
            x: width / 2,
            y: -205,
            size: 23,
            color: COLORS.white,
            textColor: frameColor,
            frameColor,
          })
        : [],
      drawGlassDoor(16, frameColor),
      drawGlassWindow(display, frameColor, drawShelves(display, goods)),
      drawAwning({ x: -2, y: -182, width: width + 4, height: 32 }, accentColor),
    ];
  });
}

/** A two-storey family house, at least 220 wide and 350 high. */
export function drawHouse(options: BuildingOptions & RoofStyle): Markup {
  const { wallColor, isLit } = options;
  return placeAcross(options, width => [
    drawRect(0, -292, width, 292, wallColor),
    repeatBetween(-290, -20, 14, y => drawRect(0, y, width, 1, shadeColor(wallColor, 0.07))),
    drawRect(0, -16, width, 16, COLORS.stone),
    drawRect(width - 12, -292, 12, 292, SHADOW),
    repeatBetween(8, width - 8, 105, x => drawHomeWindow(x, -264, isLit)),
    repeatBetween(110, width - 10, 90, x => drawHomeWindow(x, -126, isLit)),
    drawPlanks({ x: 22, y: -148, width: 62, height: 144 }, COLORS.wood),
    drawRect(32, -134, 9, 100, COLORS.lamplight),
    drawRect(73, -86, 3, 26, COLORS.ink),
    drawRect(92, -110, 12, 18, COLORS.steel, 2),
    drawAirConditioner(width - 56, -26),
    drawTiledRoof({ ...options, left: -10, right: width + 10, y: -166, height: 18 }),
    drawTiledRoof({ ...options, left: -18, right: width + 18, y: -292, height: 52, inset: 62 }),
  ]);
}

/** An office, school, hospital or station block: 190 high, plus 70 for each upper floor. */
export function drawOfficeBlock(
  options: BuildingOptions & { upperFloorCount: number; name?: string },
): Markup {
  const { wallColor, upperFloorCount, name, isLit = false } = options;
  const height = 190 + upperFloorCount * 70;
  const frameColor = shadeColor(wallColor, 0.35);
  return placeAcross(options, width => {
    const drawWindowRow = (y: number, rowHeight: number, floor: number): Markup =>
      repeatBetween(12, width - 16, 50, (x, index, size) =>
        drawGlassWindow(
          { x: x - size / 2 + 5, y, width: size - 10, height: rowHeight },
          frameColor,
          isLit &&
            (index + floor) % 3 > 0 &&
            drawRect(x - size / 2, y, size, rowHeight, COLORS.lamplight),
        ),
      );
    return [
      drawRect(0, -height, width, height, wallColor),
      drawRect(width - 10, -height, 10, height, SHADOW),
      drawRect(-4, -height - 6, width + 8, 10, tintColor(wallColor, 0.5)),
      repeatTimes(upperFloorCount, floor => [
        drawWindowRow(-244 - floor * 70, 40, floor),
        drawRect(0, -194 - floor * 70, width, 4, tintColor(wallColor, 0.5)),
      ]),
      drawWindowRow(-136, 100, 1),
      drawRect(width / 2 - 72, -156, 144, 156, frameColor),
      [-56, 2].map(offset => drawGlassDoor(width / 2 + offset, COLORS.steel)),
      drawRect(width / 2 - 86, -162, 172, 12, COLORS.white, 2),
      name
        ? drawPlaque(name, { x: width / 2, y: -180, size: 21, color: COLORS.white, frameColor })
        : [],
    ];
  });
}
