/** Word pictures as props and as goods on display. */
import type { SceneRect } from '../../../src/data/sceneTypes';
import { readPictureSvg } from '../../pictures/pictureLibrary';
import type { Markup } from '../types';
import { COLORS, mixColors, SHADOW, tintColor } from './color';
import { drawRect, placeAcross, placeAt, repeatBetween, type Placement, type Span } from './svg';

/** Picture names, or functions that draw an item about 30 units square above the origin. */
export type Goods = readonly (string | (() => Markup))[];

/** Brings an icon's bright colours towards the scenery's warmer palette. */
function muteColors(svg: string): string {
  return svg.replace(/(?<=fill=")#[0-9a-f]{6}(?=")/gi, color => mixColors(color, '#C9A27E', 0.26));
}

/** Stands a Fluent Emoji icon, or a file of content/pictures, on its placement. */
export function drawPicture(
  name: string,
  { size, ...placement }: Placement & { size: number },
): Markup {
  const frame = `x="${-size / 2}" y="${-size * 0.94}" width="${size}" height="${size}"`;
  return placeAt(placement, muteColors(readPictureSvg(name).replace('<svg', `<svg ${frame}`)));
}

function drawGoodsRow(span: Span, goods: Goods, firstIndex: number): Markup {
  return placeAcross(span, width =>
    repeatBetween(0, width, 29, (x, index) => {
      const item = goods[(firstIndex + Math.floor(index / 2)) % goods.length];
      return typeof item === 'string'
        ? drawPicture(item, { x, y: 0, size: 27 })
        : placeAt({ x, y: 0 }, item());
    }),
  );
}

/** Lit shelves that fill `rect`. */
export function drawShelves({ x, y, width, height }: SceneRect, goods: Goods): Markup {
  return [
    drawRect(x, y, width, height, '#EDC78C'),
    repeatBetween(y, y + height, 38, (centerY, row, size) => [
      drawRect(x, centerY - size / 2, width, 6, SHADOW),
      drawGoodsRow(
        { left: x + 3, right: x + width - 3, y: centerY + size / 2 - 4 },
        goods,
        row + 1,
      ),
      drawRect(x, centerY + size / 2 - 4, width, 4, COLORS.wood),
    ]),
  ];
}

/** A counter 54 high, with goods on top. */
export function drawCounter({
  goods,
  color = COLORS.wood,
  ...span
}: Span & { goods: Goods; color?: string }): Markup {
  return placeAcross(span, width => [
    drawRect(0, -50, width, 50, color),
    repeatBetween(0, width, 20, x => drawRect(x - 0.7, -48, 1.4, 48, SHADOW)),
    drawRect(0, -48, width, 7, SHADOW),
    drawRect(-3, -54, width + 6, 7, tintColor(color, 0.35), 1),
    drawGoodsRow({ left: 2, right: width - 2, y: -54 }, goods, 0),
  ]);
}
