/** Odawara Station's glazed concourse and its giant lantern. */
import {
  clipToShape,
  COLORS,
  drawCircle,
  drawGlassWindow,
  drawGlow,
  drawGradient,
  drawLattice,
  drawLettering,
  drawPath,
  drawPlaque,
  drawRect,
  drawShelves,
  drawStroke,
  drawTiledRoof,
  HIGHLIGHT,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';

const FRAME_COLOR = '#EEF1F2';

function drawConcourseLantern(): Markup {
  return [
    drawGlow(0, -262, 180, '#FFE9B8'),
    drawStroke('M-46 -378L0 -432L46 -378', COLORS.steel, 3),
    drawRect(-62, -364, 124, 204, '#FFF7E2', 6),
    drawRect(38, -364, 24, 204, '#EFDDBC'),
    repeatBetween(-362, -162, 9, y => drawRect(-63, y, 126, 1.2, '#DCC7A0')),
    drawLettering('小田原', { x: -1, y: -262, size: 62, isVertical: true, weight: 0.06 }),
    [-384, -164].map(y => [
      drawRect(-67, y, 134, 24, '#38303A', 3),
      drawRect(-58, y, 14, 24, HIGHLIGHT),
      repeatBetween(-60, 60, 24, x => drawCircle(x, y + 12, 2.6, COLORS.gold)),
    ]),
  ];
}

function drawWing(): Markup {
  return [
    drawRect(170, -350, 150, 350, '#DDD8D0'),
    drawRect(166, -358, 160, 12, COLORS.tile),
    [-326, -256].map(y => drawLattice({ x: 196, y, width: 108, height: 48 }, '#B99670', '#7FA4B8')),
    drawGlassWindow(
      { x: 198, y: -140, width: 104, height: 112 },
      COLORS.steel,
      drawShelves({ x: 198, y: -140, width: 104, height: 112 }, ['bento-box', 'rice-ball']),
    ),
    drawTiledRoof({ left: 178, right: 328, y: -160, height: 20 }),
    drawRect(170, -18, 150, 18, COLORS.stone),
  ];
}

/** 650 wide and 470 high. */
export function drawStationHall(placement: Placement): Markup {
  const opening = drawPath('M-172 0V-384Q0 -500 172 -384V0z', '#8FB2C2');
  return placeAt(
    placement,
    drawRect(-320, 0, 640, 10, SHADOW),
    mirrorHorizontally(drawWing()),
    opening,
    clipToShape(
      opening,
      drawGradient({ x: -172, y: -450, width: 344, height: 450 }, [
        '#B4D2DC',
        '#628CA4',
        '#48687F',
      ]),
      repeatBetween(-260, 260, 52, x =>
        drawStroke(`M${x} -460L${x * 0.55} -270V-140`, '#D5E5EA90', 2.4),
      ),
      [-356, -322, -290, -258].map(y =>
        drawStroke(`M-172 ${y}Q0 ${y - 96} 172 ${y}`, '#DCE9ED', 4),
      ),
      drawRect(-172, -196, 344, 3, HIGHLIGHT),
      drawGradient({ x: -172, y: -128, width: 344, height: 128 }, ['#C9AE88', '#FBEBC8']),
      drawRect(-172, -30, 344, 30, '#C4B8A8'),
      drawRect(-172, -136, 344, 16, COLORS.steel),
      repeatBetween(-168, 168, 56, x => [
        drawRect(x - 16, -112, 32, 13, COLORS.indigo, 2),
        drawStroke(`M${x - 10} -105h14`, COLORS.lamplight, 2),
        drawRect(x - 21, -40, 42, 13, COLORS.orange, 3),
        drawRect(x - 9, -58, 18, 58, '#8794A2', 4),
        drawCircle(x, -36, 4, '#9BE0B0'),
        drawRect(x - 9, -58, 18, 10, COLORS.blue, 4),
      ]),
    ),
    drawConcourseLantern(),
    mirrorHorizontally(
      drawRect(164, -386, 20, 386, FRAME_COLOR),
      drawRect(178, -386, 6, 386, SHADOW),
    ),
    drawStroke('M-194 -372Q0 -508 194 -372', FRAME_COLOR, 18),
    drawStroke('M-202 -378Q0 -522 202 -378', COLORS.tile, 8),
    drawPlaque('小田原駅', {
      x: -124,
      y: -216,
      size: 24,
      isVertical: true,
      color: COLORS.indigo,
      textColor: COLORS.white,
      frameColor: FRAME_COLOR,
    }),
    drawCircle(122, -196, 25, COLORS.indigo),
    drawCircle(122, -196, 21, COLORS.white),
    drawStroke('M122 -212v16l-10 6', COLORS.ink, 2.4),
  );
}
