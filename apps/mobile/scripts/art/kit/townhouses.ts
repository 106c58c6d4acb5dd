/** Traditional street buildings: machiya shops, storehouses and market stalls. */
import type { Markup } from '../types';
import { COLORS, SHADOW, shadeColor, tintColor } from './color';
import { drawLattice, drawPlanks, drawShoji } from './facades';
import { drawAwning, drawCrest, drawNoren, type ClothStyle } from './signage';
import { drawLettering } from './lettering';
import { drawCounter, drawShelves, type Goods } from './pictures';
import { drawTiledRoof, type RoofStyle } from './roofs';
import { clipToShape, drawRect, drawStroke, placeAcross, repeatBetween, type Span } from './svg';

export interface MachiyaOptions extends Span, RoofStyle {
  /** `blank` leaves the wall free for a signboard, 205 to 295 above the base. */
  upperFloor?: 'lattice' | 'slits' | 'balcony' | 'blank' | 'none';
  wallColor?: string;
  woodColor?: string;
  /** Hangs over an open door. Without it, the door is shut. */
  noren?: ClothStyle;
  /** Fills an open shopfront. Without it, the front is latticed. */
  goods?: Goods;
  doorSide?: 'left' | 'right';
  isLit?: boolean;
}

const DOOR_WIDTH = 96;

function drawUpperFloor(width: number, options: MachiyaOptions): Markup {
  const {
    upperFloor = 'lattice',
    wallColor = COLORS.plaster,
    woodColor = COLORS.wood,
    isLit,
  } = options;
  const frameColor = shadeColor(woodColor, 0.35);
  const roomColor = isLit ? COLORS.lamplight : undefined;
  return [
    drawRect(4, -315, width - 8, 140, wallColor),
    [4, width - 12].map(x => drawRect(x, -315, 8, 140, frameColor)),
    upperFloor === 'lattice' &&
      repeatBetween(14, width - 14, 115, x =>
        drawLattice({ x: x - 40, y: -284, width: 80, height: 60 }, woodColor, roomColor),
      ),
    upperFloor === 'slits' &&
      repeatBetween(14, width - 14, 120, x => [
        drawRect(x - 42, -280, 84, 52, shadeColor(wallColor, 0.1), 16),
        repeatBetween(x - 33, x + 33, 11, slitX =>
          drawRect(slitX - 2.6, -273, 5.2, 38, roomColor ?? COLORS.interior, 3),
        ),
      ]),
    upperFloor === 'balcony' && [
      drawShoji({ x: 22, y: -294, width: width - 44, height: 88 }, frameColor, roomColor),
      repeatBetween(14, width - 14, 17, x => drawRect(x - 2, -238, 4, 40, woodColor)),
      [-242, -228].map(y => drawRect(10, y, width - 20, 5, woodColor)),
    ],
    drawTiledRoof({ ...options, left: -10, right: width + 10, y: -315, height: 46 }),
  ];
}

function drawGroundFloor(width: number, options: MachiyaOptions): Markup {
  const { woodColor = COLORS.wood, noren, goods, doorSide = 'left', isLit } = options;
  const frameColor = shadeColor(woodColor, 0.35);
  const roomColor = isLit ? COLORS.lamplight : undefined;
  const doorX = doorSide === 'left' ? 10 : width - 10 - DOOR_WIDTH;
  const front = { x: doorSide === 'left' ? DOOR_WIDTH + 18 : 10, width: width - DOOR_WIDTH - 28 };
  return [
    drawRect(0, -176, width, 176, frameColor),
    noren
      ? [
          drawRect(doorX, -152, DOOR_WIDTH, 152, COLORS.interior),
          drawShoji({ x: doorX + 20, y: -130, width: 56, height: 104 }, COLORS.darkWood, '#C99A62'),
          drawRect(doorX, -24, DOOR_WIDTH, 24, '#6B5148'),
          drawNoren({ x: doorX, y: -152, width: DOOR_WIDTH, height: 56 }, noren),
        ]
      : drawLattice(
          { x: doorX, y: -152, width: DOOR_WIDTH, height: 150 },
          tintColor(woodColor),
          roomColor ?? COLORS.paper,
        ),
    goods
      ? [
          drawRect(front.x, -152, front.width, 152, COLORS.interior),
          drawShelves({ ...front, y: -154, height: 70 }, goods),
          drawCounter({
            left: front.x,
            right: front.x + front.width,
            y: 0,
            goods,
            color: woodColor,
          }),
        ]
      : [
          drawLattice({ ...front, y: -152, height: 112 }, woodColor, roomColor),
          drawPlanks({ ...front, y: -40, height: 40 }, woodColor),
        ],
    drawRect(-2, -5, width + 4, 7, COLORS.stone),
  ];
}

/** A wooden townhouse at least 200 wide: 367 high, or 240 without an upper floor. */
export function drawMachiya(options: MachiyaOptions): Markup {
  const hasUpperFloor = options.upperFloor !== 'none';
  return placeAcross(options, width => [
    drawRect(0, 0, width, 10, SHADOW),
    hasUpperFloor && drawUpperFloor(width, options),
    drawGroundFloor(width, options),
    drawTiledRoof({
      ...options,
      left: -10,
      right: width + 10,
      y: -172,
      height: hasUpperFloor ? 24 : 62,
    }),
  ]);
}

/** Kura: a plastered storehouse with a diagonal-tiled base, 320 high. */
export function drawStorehouse(options: Span & RoofStyle): Markup {
  return placeAcross(options, width => {
    const base = drawRect(0, -96, width, 96, '#474C5C');
    return [
      drawRect(0, -264, width, 264, COLORS.white),
      base,
      clipToShape(
        base,
        repeatBetween(-96, width, 32, x =>
          drawStroke(`M${x} 0l96 -96M${x} -96l96 96`, COLORS.white, 4),
        ),
      ),
      drawRect(-2, -102, width + 4, 7, COLORS.tile),
      drawRect(width - 18, -264, 18, 264, SHADOW),
      drawRect(width / 2 - 36, -194, 72, 52, COLORS.concrete, 2),
      drawLattice({ x: width / 2 - 18, y: -188, width: 36, height: 40 }, COLORS.steel),
      drawCrest(width / 2, -222, 14, COLORS.ink),
      drawTiledRoof({
        eaveColor: COLORS.concrete,
        ...options,
        left: -14,
        right: width + 14,
        y: -264,
        height: 52,
      }),
    ];
  });
}

/** A festival or market stall, 205 high. */
export function drawStall({
  goods,
  color,
  text,
  textColor = COLORS.white,
  ...span
}: Span & ClothStyle & { goods: Goods }): Markup {
  return placeAcross(span, width => [
    drawRect(-4, -3, width + 8, 9, SHADOW, 4),
    repeatBetween(4, width - 4, 20, (x, index, size) =>
      drawRect(
        x - size / 2,
        -160,
        size + 0.5,
        120,
        shadeColor(index % 2 ? COLORS.white : color, 0.3),
      ),
    ),
    [0, width - 6].map(x => drawRect(x, -170, 6, 170, COLORS.paleWood)),
    drawCounter({ left: 0, right: width, y: 0, goods }),
    drawAwning({ x: -12, y: -205, width: width + 24, height: 36 }, color),
    drawRect(-12, -177, width + 24, 38, color, 2),
    text
      ? drawLettering(text, { x: width / 2, y: -158, size: 28, color: textColor, weight: 0.03 })
      : drawCrest(width / 2, -158, 13, textColor),
  ]);
}
