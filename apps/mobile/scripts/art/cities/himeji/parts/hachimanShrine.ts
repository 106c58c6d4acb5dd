/** Matsubara Hachiman Shrine's two-storey gate, a float house and the spectators' stands. */
import {
  applyHaze,
  COLORS,
  createRandomFrom,
  drawArch,
  drawBalustrade,
  drawBrackets,
  drawCircle,
  drawCrest,
  drawCurvedRoof,
  drawEllipse,
  drawLattice,
  drawPaperLantern,
  drawPath,
  drawPlanks,
  drawPlaque,
  drawRect,
  drawSacredRope,
  drawSteps,
  drawStroke,
  drawTempleHall,
  drawTempleWall,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

const GATE_TIMBER = '#8A5F40';

/** 390 wide and 440 high. */
export function drawHachimanGate(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-60, -190, 120, 190, '#F3DDB0'),
    applyHaze(
      '#F3DDB0',
      0.3,
      drawTempleHall({
        x: 0,
        y: -24,
        width: 240,
        scale: 0.36,
        timberColor: GATE_TIMBER,
        hasPorchGable: true,
      }),
    ),
    mirrorHorizontally(
      drawRect(56, -190, 84, 190, COLORS.plaster),
      drawLattice({ x: 66, y: -140, width: 66, height: 92 }, GATE_TIMBER),
      drawPlanks({ x: 60, y: -48, width: 76, height: 48 }, GATE_TIMBER),
      [52, 130].map(x => drawRect(x, -190, 15, 190, shadeColor(GATE_TIMBER))),
    ),
    drawRect(-152, -186, 304, 14, GATE_TIMBER),
    drawBrackets({ x: -150, y: -214, width: 300, height: 28 }, GATE_TIMBER),
    drawTempleWall(236, -250, 88, GATE_TIMBER),
    drawCurvedRoof({ x: 0, y: -218, width: 384, topWidth: 250, height: 36 }),
    drawBalustrade({ left: -138, right: 138, y: -252, color: COLORS.wood }),
    drawCurvedRoof({ x: 0, y: -342, width: 376, topWidth: 210, height: 80, gableFraction: 0.4 }),
    drawPlaque('八幡宮', {
      x: 0,
      y: -294,
      size: 19,
      isVertical: true,
      color: COLORS.ink,
      textColor: COLORS.gold,
      frameColor: COLORS.gold,
    }),
    drawSacredRope({ left: -60, right: 60, y: -170 }),
    [-99, 99].map(x =>
      drawPaperLantern({ x, y: -176, color: COLORS.white, text: '祭', scale: 1.2 }),
    ),
    drawSteps({ left: -166, right: 166, y: 10, stepCount: 2 }),
  );
}

/** The tall white storehouse in which a village keeps its float, 300 wide and 410 high. */
export function drawFloatHouse(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-130 0V-330L0 -398L130 -330V0z', COLORS.white),
    drawPath('M-130 -330L0 -398L130 -330V0H114V-316L0 -376L-130 -308z', SHADOW),
    drawStroke('M-148 -324L0 -402L148 -324', COLORS.tile, 17),
    drawRect(-98, -288, 196, 288, COLORS.darkWood),
    mirrorHorizontally(
      drawPlanks({ x: 2, y: -280, width: 88, height: 280 }, COLORS.wood),
      [-250, -60].map(y => drawRect(40, y, 52, 9, COLORS.ink, 3)),
      drawCrest(46, -190, 22, COLORS.gold),
    ),
    drawPlaque('屋台蔵', { x: 0, y: -320, size: 22 }),
  );
}

/** A stand of three terraces hung with red and white cloth, 190 high. */
export function drawSpectatorStand(span: Span): Markup {
  const coatColors = [COLORS.indigo, COLORS.white, COLORS.teal, COLORS.orange, COLORS.purple];
  const random = createRandomFrom(span.left);
  return placeAcross(span, width => [
    drawPlanks({ x: 0, y: -160, width, height: 160 }, COLORS.darkWood),
    [-164, -116, -68].map(y => [
      repeatBetween(6, width - 6, 24, x =>
        placeAt(
          { x: x + random() * 8 - 4, y: y + random() * 4 },
          drawArch(-9, -14, 18, 16, coatColors[Math.floor(random() * coatColors.length)]),
          drawCircle(0, -20, 6.5, COLORS.interior),
          drawEllipse(0, -18, 5.4, 4.8, '#EDC29A'),
        ),
      ),
      repeatBetween(0, width, 18, (x, index, size) =>
        drawRect(x - size / 2, y, size, 22, index % 2 ? COLORS.white : COLORS.red),
      ),
    ]),
  ]);
}

/** The red and white festival curtain along the bottom edge of the scene, 66 high. */
export function drawFestivalCurtain(span: Span): Markup {
  return placeAcross(span, width => [
    drawRect(0, -58, width, 58, COLORS.plaster),
    repeatBetween(0, width, 76, x => drawRect(x - 19, -58, 38, 58, COLORS.red)),
    drawRect(0, -58, width, 8, SHADOW),
    drawRect(0, -66, width, 9, '#8FA052'),
  ]);
}
