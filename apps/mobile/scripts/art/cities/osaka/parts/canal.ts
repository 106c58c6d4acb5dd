/** The Dōtonbori canal: its wall of neon and Ebisu Bridge. Every advertisement is invented. */
import {
  clipToShape,
  COLORS,
  drawBoat,
  drawCircle,
  drawGlow,
  drawLanternString,
  drawLettering,
  drawPath,
  drawPlaque,
  drawRect,
  drawStoneWall,
  drawStroke,
  drawWater,
  mirrorHorizontally,
  mixColors,
  placeAt,
  repeatBetween,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawOsakaKeep } from './castleKeep';
import { drawBulbRow, drawNeonSign, drawNeonTube, drawReflectedLights, NEON } from './nightStreet';

const BANK_Y = 486;

/** The castle over waves, 150 wide and 190 high, centred on its placement. */
function drawWaveBillboard(placement: Placement): Markup {
  const panel = drawRect(-75, -95, 150, 190, '#1F56C4', 4);
  return placeAt(
    placement,
    drawGlow(0, 0, 170, '#4C9CFF'),
    panel,
    clipToShape(
      panel,
      [92, 70, 50].map((radius, index) =>
        drawCircle(0, -26, radius, mixColors('#2C74E0', NEON.cyan, index * 0.35)),
      ),
      drawOsakaKeep({ x: 0, y: 18, scale: 0.3 }),
      [28, 42].map(y => drawNeonTube(`M-80 ${y}q13 -14 26 0t26 0t26 0t26 0t26 0t26 0`, NEON.cyan)),
      drawRect(-75, 54, 150, 42, COLORS.white),
    ),
    drawLettering('おおきに', { x: 0, y: 74, size: 31, color: COLORS.red, weight: 0.05 }),
    drawBulbRow({ left: -78, right: 78, y: -96 }),
  );
}

function drawNeonWall(): Markup {
  const blocks = [
    [0, 150, 160],
    [150, 150, 130],
    [300, 200, 108],
    [500, 140, 140],
    [640, 210, 170],
    [850, 240, 126],
  ];
  return [
    blocks.map(([x, width, y], index) => [
      drawRect(x, y, width, BANK_Y - y, index % 2 ? '#43306A' : '#2E2A5E'),
      repeatBetween(y + 10, BANK_Y - 20, 30, (windowY, row) =>
        repeatBetween(x + 6, x + width - 6, 24, (windowX, column) =>
          drawRect(
            windowX - 7,
            windowY - 8,
            14,
            16,
            (row * 3 + column * 5 + index) % 4 ? '#FFFFFF12' : '#FFD98A90',
          ),
        ),
      ),
    ]),
    drawWaveBillboard({ x: 400, y: 222, scale: 1.08 }),
    drawNeonSign('道頓堀', { x: 262, y: 234, size: 46, color: NEON.magenta, isVertical: true }),
    drawNeonSign('カラオケ', { x: 534, y: 236, size: 35, color: NEON.yellow, isVertical: true }),
    drawNeonSign('ホテル', { x: 76, y: 206, size: 33, color: NEON.cyan }),
    drawNeonSign('喫茶', { x: 76, y: 292, size: 44, color: NEON.orange }),
    drawPlaque('うどん', {
      x: 184,
      y: 240,
      size: 36,
      isVertical: true,
      color: NEON.yellow,
      frameColor: COLORS.red,
    }),
    drawPlaque('くすり', {
      x: 604,
      y: 250,
      size: 34,
      isVertical: true,
      color: '#1FA982',
      textColor: COLORS.white,
      frameColor: NEON.green,
    }),
    placeAt(
      { x: 745, y: 264 },
      drawRect(-94, -84, 188, 140, '#8E1F4C', 6),
      drawNeonTube('M-58 -14h116q-4 40 -36 50v8h-44v-8q-32 -10 -36 -50z', NEON.yellow),
      drawNeonTube('M-20 -16q-10 -20 0 -42M-4 -16q-10 -20 0 -44M12 -16q-10 -20 0 -46', NEON.orange),
      drawNeonTube('M-44 -56L70 -74M-44 -48L72 -60', NEON.cyan),
    ),
    drawNeonSign('ラーメン', { x: 745, y: 358, size: 38, color: NEON.green }),
    drawNeonSign('大阪名物', { x: 962, y: 182, size: 42, color: NEON.cyan }),
    drawPlaque('食いだおれ', {
      x: 962,
      y: 266,
      size: 35,
      color: '#E23E8E',
      textColor: COLORS.white,
      frameColor: NEON.yellow,
    }),
    drawNeonSign('すし', { x: 912, y: 346, size: 34, color: NEON.orange }),
    drawNeonSign('焼肉', { x: 1020, y: 346, size: 34, color: NEON.magenta }),
    [412, 446].map(y =>
      drawLanternString({
        left: 0,
        right: 1080,
        y,
        sag: 0,
        isLit: true,
        colors: [COLORS.paper, COLORS.paper, COLORS.vermilion],
      }),
    ),
  ];
}

/** 520 wide and 190 high, with a landing under its right end. */
function drawEbisuBridge(placement: Placement): Markup {
  const stone = '#B4A6CC';
  return placeAt(
    placement,
    drawPath('M-210 -40Q-190 -116 0 -116T210 -40z', '#1D1A44'),
    drawRect(20, -14, 200, 14, '#85709A'),
    drawPath('M-260 0v-132Q0 -164 260 -132V0h-50Q206 -114 0 -114T-210 0z', stone),
    mirrorHorizontally(
      drawStoneWall({
        left: 214,
        right: 264,
        y: 2,
        height: 134,
        slope: 0,
        stoneSize: 20,
        color: stone,
      }),
      [70, 120, 170].map(x => drawCircle(x, x * 0.12 - 135, 4, COLORS.lamplight)),
    ),
    drawNeonTube('M-210 -4Q-206 -114 0 -114T210 -4', NEON.cyan),
    repeatBetween(-260, 260, 11, x => drawRect(x - 1.5, (x / 65) ** 2 - 178, 3, 32, '#DCD4EC')),
    [-164, -132].map(y => drawStroke(`M-260 ${y}q260 -32 520 0`, '#EFE6F4', 6)),
    drawPlaque('戎橋', {
      x: 0,
      y: -138,
      size: 20,
      color: COLORS.indigo,
      textColor: COLORS.white,
      frameColor: COLORS.gold,
    }),
  );
}

/** The left 1,090 units of the scene. */
export function drawNeonCanal(bridgeX: number): Markup {
  const canal = { x: 0, y: BANK_Y, width: 1090, height: 96 };
  return [
    drawNeonWall(),
    drawWater(canal, { color: '#39418E', farColor: '#1D1A44' }),
    drawReflectedLights(canal, Object.values(NEON)),
    drawEbisuBridge({ x: bridgeX, y: 526 }),
    drawBoat({ x: 850, y: 540, color: COLORS.gold, hasCabin: true, scale: 0.9 }),
  ];
}
