/** Shinsekai's figures. The cat's paw and the daruma's eye are separate, so that each is a sprite. */
import {
  clipToShape,
  COLORS,
  drawArch,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroundShadow,
  drawLettering,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  scatterItems,
  type Markup,
  type Placement,
} from '../../../kit';

/** A beckoning cat without its raised paw, 100 wide and 140 high. */
export function drawLuckyCat(placement: Placement): Markup {
  return placeAt(
    placement,
    drawArch(-42, -90, 84, 90, COLORS.white),
    drawEllipse(0, -96, 42, 34, COLORS.white),
    mirrorHorizontally(
      drawPath('M10 -124l26 -18l4 36z', COLORS.white),
      drawPath('M20 -123l13 -10l2 18z', COLORS.red),
      drawStroke('M10 -100q8 -9 16 0M0 -90q4 9 11 3M24 -89l12 -2M24 -84l11 2', COLORS.ink, 2),
      drawEllipse(28, -6, 16, 8, COLORS.concrete),
    ),
    drawCircle(0, -92, 3, COLORS.pink),
    drawStroke('M-30 -70q30 16 60 0', COLORS.red, 6),
    drawEllipse(0, -30, 19, 27, COLORS.gold),
    drawLettering('福', { x: 0, y: -30, size: 25 }),
  );
}

/** A raised paw with its pads forward, 46 wide and 90 high. */
export function drawLuckyCatPaw(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M-14 -12q18 -6 16 -46', COLORS.white, 27),
    drawCircle(2, -66, 23, COLORS.white),
    drawEllipse(2, -59, 10, 8, '#EE7F98'),
    [
      [-12, -70],
      [-4, -79],
      [8, -79],
      [16, -70],
    ].map(([x, y]) => drawCircle(x, y, 4.4, '#EE7F98')),
  );
}

/** A daruma with blank eyes at x ±26, y -96: 140 wide and 156 high. */
export function drawDaruma(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-42 0C-92 -30 -76 -156 0 -156S92 -30 42 0z', '#DE3A30'),
    drawRect(-52, -132, 104, 80, '#F6CFA4', 36),
    mirrorHorizontally(
      drawCircle(26, -96, 18, COLORS.white),
      drawStroke('M8 -118q18 -14 36 -2M14 -68q14 -8 24 2', COLORS.ink, 5),
      drawStroke('M30 -42q4 16 -4 30M46 -46q4 16 -6 32', COLORS.gold, 5),
    ),
    drawStroke('M-10 -62q10 -8 20 0', COLORS.red, 3),
    drawLettering('笑', { x: 0, y: -26, size: 34, color: COLORS.gold }),
  );
}

/** Centred on its placement, 42 across. */
export function drawDarumaEye(placement: Placement): Markup {
  return placeAt(
    placement,
    drawCircle(0, 0, 21, COLORS.ink),
    drawCircle(0, 1, 18, COLORS.white),
    drawCircle(0, 1, 11, COLORS.ink),
    drawCircle(-4, -3, 3.4, COLORS.white),
  );
}

/** A shōgi piece, 90 wide and 110 high. */
export function drawShogiPiece(text: string, placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-40 2l10 -94l35 -17l36 17L52 2z', COLORS.wood),
    drawPath('M-45 0l10 -94l35 -16l35 16L45 0z', '#F6D596'),
    drawLettering(text, { x: 0, y: -48, size: 40, isVertical: true, weight: 0.04 }),
  );
}

/** A pufferfish lantern, 130 long, centred on its placement. */
export function drawPufferfishLantern(placement: Placement): Markup {
  const body = drawEllipse(0, 0, 50, 38, '#FFF3D2');
  return placeAt(
    placement,
    drawGlow(0, 0, 90),
    drawPath('M-42 0l-34 -22q8 22 0 44z', COLORS.orange),
    body,
    clipToShape(
      body,
      drawEllipse(-8, -32, 62, 30, '#5A7290'),
      repeatBetween(-40, 24, 13, (x, index) =>
        drawCircle(x, index % 2 ? -26 : -14, 3.4, COLORS.paper),
      ),
    ),
    drawCircle(28, -8, 9, COLORS.white),
    drawCircle(29, -8, 5, COLORS.ink),
    drawEllipse(50, 6, 5, 7, COLORS.vermilion),
    drawPath('M6 8l-22 -8v22z', COLORS.orange),
  );
}

/** A board with a game in progress, 96 wide and 80 high. */
export function drawShogiTable(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 100),
    mirrorHorizontally(drawRect(28, -26, 12, 26, COLORS.darkWood, 5)),
    drawRect(-48, -44, 96, 22, COLORS.wood),
    drawPath('M-48 -44l12 -36h72l12 36z', COLORS.ochre),
    repeatTimes(10, line =>
      drawStroke(
        `M${line * 10 - 45} -45L${line * 7.6 - 34} -79M${line * 1.2 - 45} ${-45 - line * 3.8}H${45 - line * 1.2}`,
        COLORS.wood,
        0.7,
      ),
    ),
    scatterItems({ x: -32, y: -74, width: 60, height: 28 }, 14, (x, y) =>
      drawPath(`M${x} ${y}l1 -5l2 -2l2 2l1 5z`, COLORS.white),
    ),
  );
}
