/** The tea houses and workshops of Higashi Chaya. */
import type { SceneRect } from '../../../../../src/data/sceneTypes';
import {
  applyLight,
  clipToShape,
  COLORS,
  createRandomFrom,
  drawBalustrade,
  drawCircle,
  drawCrest,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawNoren,
  drawPath,
  drawPlanks,
  drawRect,
  drawShoji,
  drawStroke,
  drawTiledRoof,
  HIGHLIGHT,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  type ClothStyle,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';
import { SNOW_COLOR, SNOWY_ROOF } from './winter';

/** The iron-oxide red of the district's lattices. */
export const BENGARA_RED = '#A8453A';

/** Kimusuko: a lattice much finer than an ordinary townhouse's, lit from within. */
function drawFineLattice(rect: SceneRect, color: string): Markup {
  const { x, y, width, height } = rect;
  return [
    drawGradient(rect, ['#E89448', '#FFDC94']),
    repeatBetween(x, x + width, 5.5, barX => drawRect(barX - 1.7, y, 3.4, height, color)),
    repeatBetween(y, y + height, 40, railY => drawRect(x, railY, width, 2.5, shadeColor(color))),
  ];
}

/** A tea house with a tall, shuttered upper floor, 400 high. With `noren` it is a shop. */
export function drawTeaHouse({
  color,
  noren,
  ...span
}: Span & { color: string; noren?: ClothStyle }): Markup {
  const frameColor = shadeColor(color, 0.45);
  return placeAcross(span, width => [
    drawRect(0, -346, width, 346, frameColor),
    drawPlanks({ x: 7, y: -340, width: width - 14, height: 150 }, color),
    drawShoji({ x: 18, y: -316, width: width - 36, height: 66 }, frameColor, COLORS.lamplight),
    drawBalustrade({ left: 10, right: width - 10, y: -236, color: frameColor }),
    drawFineLattice({ x: 104, y: -152, width: width - 112, height: 122 }, color),
    drawRect(102, -26, width - 102, 26, '#8C8E9C'),
    drawShoji({ x: 10, y: -152, width: 86, height: 150 }, color, '#F6C478'),
    noren ? drawNoren({ x: 10, y: -154, width: 86, height: 58 }, noren) : [],
    drawTiledRoof({ ...SNOWY_ROOF, left: -6, right: width + 6, y: -174, height: 22 }),
    drawTiledRoof({ ...SNOWY_ROOF, left: -10, right: width + 10, y: -346, height: 42 }),
    drawGlow(100, -150, 56),
    drawCircle(100, -150, 11, '#FFF6DC'),
    drawRect(93, -166, 14, 7, COLORS.ink, 2),
  ]);
}

/** 500 wide and 450 high. The upper wall is free for the sign, and the middle bay for a sprite. */
export function drawGoldWorkshop(placement: Placement): Markup {
  const timberColor = '#40323A';
  const goldTones = ['#FFDE6E', '#F2BC3C', '#FFEBA0', '#E6A82E', '#FAD054'];
  return placeAt(
    placement,
    drawPlanks({ x: -240, y: -366, width: 480, height: 366 }, timberColor),
    mirrorHorizontally(
      drawFineLattice({ x: 84, y: -326, width: 136, height: 82 }, COLORS.darkWood),
      drawGlow(156, -90, 170),
      repeatBetween(-156, -12, 24, (y, row) =>
        repeatBetween(84, 228, 24, (x, column) =>
          drawRect(
            x - 11.6,
            y - 11.6,
            23.2,
            23.2,
            goldTones[(row * 2 + column * 3) % goldTones.length],
          ),
        ),
      ),
      drawRect(84, -104, 144, 5, timberColor),
      [110, 202].map(x => [
        drawCircle(x, -121, 17, COLORS.ink),
        drawCrest(x, -121, 11, COLORS.gold),
      ]),
      drawPath('M136 -124h40q-2 16 -13 17v3h-14v-3q-11 -1 -13 -17z', COLORS.red),
    ),
    drawRect(-72, -156, 144, 156, '#221C2C'),
    drawNoren(
      { x: -72, y: -166, width: 144, height: 38 },
      { color: COLORS.purple, text: '箔工房', textColor: COLORS.lamplight },
    ),
    applyLight(
      '#EEE4F4',
      drawTiledRoof({ ...SNOWY_ROOF, left: -250, right: 250, y: -178, height: 28 }),
      drawTiledRoof({ ...SNOWY_ROOF, left: -258, right: 258, y: -366, height: 62 }),
    ),
  );
}

/** A leafless willow, 220 wide and 340 high. */
export function drawBareWillow(placement: Placement): Markup {
  const random = createRandomFrom(placement.x);
  return placeAt(
    placement,
    drawPath('M-12 0Q6 -110 -6 -200L2 -222L10 -196Q20 -90 13 0z', '#44343C'),
    [
      [-62, -262],
      [-24, -304],
      [22, -326],
      [64, -276],
    ].map(([x, y]) => [
      drawStroke(`M2 -200Q${x * 0.3} ${y + 10} ${x} ${y}`, '#44343C', 4),
      repeatBetween(-44, 44, 6, offset =>
        drawStroke(
          `M${x} ${y}c${offset} ${-44 * random()} ${offset} 10 ${offset + 4} ${70 + random() * 60}`,
          random() < 0.4 ? '#E9E6F4' : '#D8B684',
          1.5,
        ),
      ),
    ]),
  );
}

/** A gas-style lamp with one head, 240 high. */
export function drawGasLamp(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, 8, 76, 12, '#FFD98A48'),
    drawGlow(0, -204, 84),
    drawPath('M-9 0l5 -50v-134h8V-50L9 0z', COLORS.ink),
    drawPath('M-10 -186l-7 -36h34l-7 36z', '#FFF0BC'),
    drawStroke('M-10 -186l-7 -36h34l-7 36zM0 -186v-36', COLORS.ink, 2.4),
    drawPath('M-22 -223Q0 -254 22 -223z', SNOW_COLOR),
  );
}

/** Lengths of Kaga yūzen silk, which hang 130 from `y`. */
export function drawDyedSilks(span: Span): Markup {
  const colors = [COLORS.indigo, '#B83A54', '#D9A441', '#5E9468', COLORS.purple];
  return placeAcross(span, width => [
    repeatBetween(0, width, 40, (x, index) => [
      drawRect(x - 17, 0, 34, 130 - (index % 2) * 10, colors[index % colors.length]),
      drawStroke(`M${x + 8} 8q-24 30 -6 52t-8 52`, HIGHLIGHT, 3),
      [
        [-6, 26],
        [6, 62],
        [-4, 98],
      ].map(([offset, y]) => drawCrest(x + offset, y, 9, COLORS.paper)),
    ]),
    drawRect(-6, -3, width + 12, 5, COLORS.paleWood, 2),
  ]);
}

/** The light that a shopfront centred on `x` throws on the snow. */
export function drawWindowLight(x: number): Markup {
  return placeAt(
    { x },
    clipToShape(
      drawPath('M-76 0H76l44 80H-120z', COLORS.lamplight),
      drawGradient({ x: -120, y: 0, width: 240, height: 80 }, ['#FFD98AB0', '#FFD98A00']),
    ),
  );
}
