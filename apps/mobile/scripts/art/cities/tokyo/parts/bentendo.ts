/** Shinobazu Pond's octagonal Bentendō hall, and its swan boats. */
import {
  COLORS,
  drawBalustrade,
  drawCurvedRoof,
  drawGable,
  drawGlow,
  drawPaperLantern,
  drawPath,
  drawRect,
  drawSteps,
  drawStroke,
  drawSwan,
  drawTempleWall,
  mirrorHorizontally,
  placeAt,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';

const ROOF = { x: 0, roofColor: '#5FA893', eaveColor: COLORS.vermilion };

/** The hips that divide a roof into the three visible faces of an octagon. */
function drawHips(eaveX: number, eaveY: number, topX: number, topY: number): Markup {
  return mirrorHorizontally(
    drawStroke(
      `M${eaveX} ${eaveY - 3}Q${topX + (eaveX - topX) * 0.4} ${eaveY - 14} ${topX} ${topY}`,
      shadeColor(ROOF.roofColor),
      4,
    ),
  );
}

export function drawBentendo(placement: Placement): Markup {
  return placeAt(
    placement,
    drawTempleWall(136, -150, 62, COLORS.vermilion),
    drawRect(24, -212, 46, 62, SHADOW),
    drawCurvedRoof({ ...ROOF, y: -210, width: 232, topWidth: 16, height: 72 }),
    drawHips(48, -210, 4, -281),
    drawRect(-14, -290, 28, 10, COLORS.gold, 2),
    drawRect(-6, -298, 12, 10, shadeColor(COLORS.gold, 0.12)),
    drawPath('M0 -330q20 24 7 33h-14q-13 -9 7 -33z', COLORS.gold),
    drawTempleWall(216, 0, 116, COLORS.vermilion),
    drawRect(72, -116, 38, 116, SHADOW),
    drawCurvedRoof({ ...ROOF, y: -116, width: 306, topWidth: 142, height: 38 }),
    drawHips(62, -116, 26, -153),
    drawBalustrade({ left: -80, right: 80, y: -151, height: 14, color: COLORS.vermilion }),
    drawRect(-52, -84, 104, 84, COLORS.interior),
    drawGlow(0, -36, 36),
    mirrorHorizontally(
      drawRect(46, -84, 8, 84, COLORS.vermilion),
      drawBalustrade({ left: 54, right: 138, y: 0, height: 20, color: COLORS.vermilion }),
    ),
    drawPath('M-46 -84h92v20q-30 6 -46 -10q-16 16 -46 10z', COLORS.purple),
    drawPaperLantern({ x: 0, y: -78, scale: 0.72, color: COLORS.paper, text: '弁天' }),
    drawGable({ ...ROOF, y: -85, width: 150, shape: 'arched', wallColor: COLORS.vermilion }),
    drawSteps({ left: -54, right: 54, y: 2, stepCount: 2 }),
  );
}

export function drawSwanBoat({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawRect(-26, -40, 38, 24, COLORS.white, 5),
    [-22, -6].map(x => drawRect(x, -35, 13, 12, '#58809A', 2)),
    drawRect(-29, -43, 44, 6, color, 3),
    drawSwan({ x: 0, y: 0 }),
    drawRect(-24, -4, 50, 4, color, 2),
  );
}
