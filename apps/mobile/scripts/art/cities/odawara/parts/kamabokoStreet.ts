/** The buildings of Kamaboko Street. */
import {
  COLORS,
  drawCrest,
  drawCurvedRoof,
  drawGable,
  drawGlassWindow,
  drawLattice,
  drawMachiya,
  drawNoren,
  drawPaperLantern,
  drawPath,
  drawPine,
  drawPlanks,
  drawPlaque,
  drawRect,
  drawShelves,
  drawShoji,
  drawSteps,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';
import { FISH_CAKE_GOODS } from './kamabokoProps';
import { drawHydrangea } from './rainySeason';

const TIMBER_COLOR = '#5E4338';

function drawFishCakeShopfront(): Markup {
  return [
    drawRect(-220, -180, 440, 180, COLORS.interior),
    drawShoji({ x: -80, y: -150, width: 160, height: 130 }, TIMBER_COLOR, '#E4B878'),
    mirrorHorizontally(
      drawShelves({ x: 92, y: -130, width: 116, height: 76 }, FISH_CAKE_GOODS),
      drawPlanks({ x: 88, y: -54, width: 124, height: 54 }, COLORS.wood),
      [80, 208].map(x => drawRect(x, -180, 13, 180, TIMBER_COLOR)),
    ),
    drawNoren(
      { x: -170, y: -170, width: 340, height: 48 },
      { color: COLORS.indigo, text: '小田原名物' },
    ),
    mirrorHorizontally(
      drawPaperLantern({ x: 194, y: -172, shape: 'cylinder', color: COLORS.paper }),
    ),
    drawSteps({ left: -226, right: 226, y: 4, stepCount: 1 }),
  ];
}

/** A merchant house with projecting eave beams and a roofed frame for its sign, 500 wide and 450 high. */
export function drawFishCakeShop(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPlanks({ x: -208, y: -360, width: 416, height: 180 }, TIMBER_COLOR),
    mirrorHorizontally(
      drawLattice({ x: 150, y: -312, width: 50, height: 76 }, COLORS.wood, COLORS.lamplight),
    ),
    drawFishCakeShopfront(),
    drawCurvedRoof({
      x: 0,
      y: -366,
      width: 510,
      topWidth: 330,
      height: 78,
      gableFraction: 0.35,
      eaveColor: COLORS.wood,
    }),
    repeatBetween(-206, 206, 32, x => [
      drawRect(x - 5, -353, 10, 17, COLORS.interior),
      drawRect(x - 5, -353, 10, 10, COLORS.plaster),
    ]),
    drawTiledRoof({ left: -248, right: 248, y: -180, height: 36, inset: 30 }),
    mirrorHorizontally(drawRect(104, -230, 10, 36, COLORS.darkWood)),
    drawTiledRoof({ left: -162, right: 162, y: -312, height: 14, roofColor: COLORS.copper }),
  );
}

/** A lane that runs away from the viewer to the beach, 280 wide. */
export function drawSeaAlley(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-150, -128, 300, 128, '#D5CBB6'),
    drawStroke('M-150 -128q25 -6 50 0t50 0t50 0t50 0t50 0t50 0', COLORS.white, 5),
    drawPath('M-112 0L-20 -116H20L112 0z', '#B4B4B8'),
    [18, 42, 62, 80, 94, 106].map(depth =>
      drawRect(depth * 0.79 - 112, -depth, 224 - depth * 1.58, 1, SHADOW),
    ),
    [-66, -22, 22, 66].map(x => drawStroke(`M${x} 0L${x * 0.18} -116`, SHADOW, 1)),
    drawPine({ x: -92, y: -90, scale: 1.1 }),
    mirrorHorizontally(
      drawPath('M150 0H116L40 -98v-34L150 -150z', '#8A6A52'),
      repeatBetween(42, 116, 11, x =>
        drawStroke(`M${x} ${-125 - x * 0.16}V${(x - 116) * 1.29}`, SHADOW, 2),
      ),
      drawStroke('M40 -132L150 -150', COLORS.tile, 6),
      drawHydrangea({ x: 56, y: -70, scale: 0.4, color: '#D793C8' }),
      drawHydrangea({ x: 84, y: -36, scale: 0.58, color: '#9A7FD6' }),
    ),
  );
}

/** A workshop hung with folding lanterns, at least 380 wide. */
export function drawLanternWorkshop(span: Span): Markup {
  const colors = [COLORS.paper, '#F0A0A0', COLORS.paper, '#9CC0EC', COLORS.gold];
  return placeAcross(span, width => [
    drawMachiya({
      left: 0,
      right: width,
      y: 0,
      upperFloor: 'blank',
      wallColor: '#6E5244',
      woodColor: '#7E5A44',
      noren: { color: COLORS.red, text: '提灯' },
    }),
    drawGable({ x: width / 2, y: -322, width: 250, shape: 'pointed', wallColor: COLORS.plaster }),
    drawPlaque('ちょうちん', { x: width / 2, y: -340, size: 19 }),
    drawRect(114, -152, width - 124, 112, COLORS.interior),
    drawShelves({ x: 114, y: -92, width: width - 124, height: 52 }, [
      'scroll',
      'candle',
      'paintbrush',
    ]),
    repeatBetween(16, width - 16, 52, (x, index) =>
      drawPaperLantern({
        x,
        y: -302,
        scale: 1.45,
        shape: 'cylinder',
        color: colors[index % colors.length],
        text: '小田原',
        isLit: true,
      }),
    ),
    repeatBetween(118, width - 14, 38, (x, index) =>
      drawPaperLantern({
        x,
        y: -158,
        scale: 0.85,
        shape: index % 2 ? 'round' : 'cylinder',
        color: index % 2 ? COLORS.vermilion : COLORS.paper,
      }),
    ),
  ]);
}

/** A shop with a copper false front, 270 wide and 390 high. Its doorway is centred 80 left of `x`. */
export function drawStationeryShop(placement: Placement): Markup {
  const display = { x: -22, y: -148, width: 140, height: 112 };
  return placeAt(
    placement,
    drawPath('M-135 0V-350h70q65 -76 130 0h70V0z', '#7FB0A0'),
    repeatBetween(-346, -180, 14, y => drawRect(-135, y, 270, 1.4, SHADOW)),
    drawStroke('M-137 -350h72q65 -76 130 0h72', '#4E8076', 9),
    drawCrest(0, -356, 14, COLORS.plaster),
    [-104, -26, 52].map(x =>
      drawShoji({ x, y: -322, width: 52, height: 72 }, COLORS.plaster, '#6F93AC'),
    ),
    drawRect(-135, -180, 270, 180, COLORS.plaster),
    drawRect(-139, -184, 278, 12, '#4E8076'),
    drawRect(-135, -24, 270, 24, COLORS.stone),
    drawRect(125, -348, 10, 348, SHADOW),
    drawPlaque('文房具', { x: 0, y: -214, size: 28 }),
    drawRect(-120, -158, 80, 158, COLORS.interior),
    drawGlassWindow(
      display,
      TIMBER_COLOR,
      drawShelves(display, ['pencil', 'scroll', 'paintbrush']),
    ),
  );
}
