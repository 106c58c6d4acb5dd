/** The catch at the fish market, and what it is sold from. */
import {
  clipToShape,
  COLORS,
  drawCircle,
  drawCounter,
  drawCrest,
  drawEllipse,
  drawGroundShadow,
  drawPath,
  drawPlanks,
  drawPlaque,
  drawRect,
  drawStroke,
  HIGHLIGHT,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

/** A horse mackerel, 64 long and centred on its placement. */
function drawMackerel(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-20 0l-13 -10l4 10l-4 10zM-6 -8l8 -8l8 7z', '#C2B260'),
    drawPath('M-23 0Q8 -20 32 0Q8 18 -23 0z', '#C9D8E2'),
    drawPath('M-23 0Q8 -20 32 0Q8 -3 -23 0z', '#44749A'),
    drawStroke('M17 -5q-3 5 0 10', COLORS.steel, 1),
    drawCircle(23, -1, 3, COLORS.white),
    drawCircle(23, -1, 1.7, COLORS.ink),
  );
}

/** A dried fish, as `Goods`. */
export function drawDriedFish(): Markup {
  return [
    drawPath('M0 -28Q16 -17 2 -6l6 6H-8l6 -6Q-16 -17 0 -28z', '#C98F62'),
    drawPath('M0 -28Q-16 -17 -2 -6l-6 6h8z', '#DDE3E8'),
    drawStroke('M-5 -20q5 3 10 0', COLORS.darkWood, 0.8),
    drawCircle(-1, -23, 1.3, COLORS.ink),
  ];
}

/** A net frame of dried fish, 120 wide and 130 high. */
export function drawDryingNet(placement: Placement): Markup {
  return placeAt(
    placement,
    mirrorHorizontally(drawStroke('M52 -126L60 0', COLORS.wood, 5)),
    drawRect(-60, -130, 120, 100, COLORS.paleWood),
    drawRect(-55, -125, 110, 90, '#356690'),
    [-95, -66, -37].map(y => repeatBetween(-54, 54, 27, x => placeAt({ x, y }, drawDriedFish()))),
  );
}

export function drawCrateStack({
  crateCount,
  ...placement
}: Placement & { crateCount: number }): Markup {
  const colors = [COLORS.blue, '#E9EDF0', COLORS.blue, COLORS.gold];
  return placeAt(
    placement,
    repeatTimes(crateCount, index =>
      placeAt(
        { x: (index % 2) * 5, y: -index * 25 },
        drawRect(-34, -24, 68, 24, colors[(index + crateCount) % colors.length], 2),
        drawRect(20, -24, 14, 24, SHADOW),
        drawRect(-34, -24, 68, 4, HIGHLIGHT),
        drawRect(-16, -16, 20, 5, SHADOW, 2),
      ),
    ),
  );
}

/** A tilted crate of fish on ice, 112 wide and 116 high. */
export function drawFishCrate(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 116),
    drawPlanks({ x: -50, y: -40, width: 100, height: 40 }, COLORS.wood),
    drawRect(-56, -116, 112, 82, COLORS.blue, 5),
    drawRect(-50, -110, 100, 68, '#F4FAFC', 3),
    [-97, -76, -55].map((y, index) => drawMackerel({ x: 0, y, scale: 1.35, flip: index === 1 })),
  );
}

/** A staved tub, 96 wide and `height` high. */
export function drawWoodenTub({ height, ...placement }: Placement & { height: number }): Markup {
  const body = drawPath(`M-48 ${-height}h96L41 0h-82z`, COLORS.paleWood);
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 100),
    clipToShape(
      body,
      drawPlanks({ x: -48, y: -height, width: 96, height }, COLORS.paleWood),
      [0.78, 0.28].map(fraction => drawRect(-48, -height * fraction, 96, 6, COLORS.darkWood)),
      drawRect(26, -height, 22, height, SHADOW),
    ),
  );
}

/** 104 wide and 84 high. */
export function drawOctopus(placement: Placement): Markup {
  const color = '#DE5A48';
  return placeAt(
    placement,
    mirrorHorizontally(
      drawStroke('M12 -32Q40 -24 40 -44q2 -10 8 -5M8 -28Q16 -2 28 -4', shadeColor(color), 8),
      drawStroke('M12 -30Q28 -10 42 -14q8 -4 4 -11M4 -28Q2 -6 11 -2', color, 9),
      [
        [27, -15],
        [36, -12],
        [5, -9],
      ].map(([x, y]) => drawCircle(x, y, 1.8, COLORS.paper)),
    ),
    drawEllipse(0, -56, 27, 28, color),
    drawEllipse(-10, -70, 9, 6, HIGHLIGHT),
    [-10, 10].map(x => [
      drawCircle(x, -47, 6.5, COLORS.white),
      drawCircle(x + 2, -46, 3.2, COLORS.ink),
    ]),
  );
}

/** Three squid on a pole that hangs from its placement, 130 wide and 112 long. */
export function drawSquidLine(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-66, 0, 132, 5, COLORS.paleWood, 2),
    [-42, 0, 42].map(x =>
      placeAt(
        { x, y: 6 },
        drawPath('M0 0l19 24H-19z', '#EDBFAE'),
        drawPath('M0 2Q15 24 12 58H-12Q-15 24 0 2z', '#FFF3E6'),
        drawPath('M0 2Q15 24 12 58H6Q9 26 0 2z', '#F2D3C2'),
        drawRect(-9, 59, 18, 13, '#FFF3E6', 4),
        mirrorHorizontally(
          drawStroke('M2 70v22M5 70q3 10 1 20M8 70q9 14 4 34', '#FBE4D4', 3),
          drawCircle(6, 65, 2.4, COLORS.ink),
        ),
      ),
    ),
  );
}

/** The frame and dark windbreak behind `drawSquidLine`, 150 wide and 170 high. */
export function drawSquidFrame(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 160),
    drawRect(-70, -164, 140, 128, COLORS.indigo),
    drawStroke('M-72 0V-168H72V0M-72 -36H72', COLORS.wood, 6),
  );
}

/** Gamaguchi: a clasp purse, 52 wide. */
export function drawPurse(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 56),
    drawPath('M-18 -34H18Q38 0 12 0H-12Q-38 0 -18 -34z', COLORS.purple),
    drawCrest(0, -14, 9, COLORS.pink),
    drawStroke('M-20 -28q0 -9 9 -9h22q9 0 9 9', COLORS.gold, 4),
    mirrorHorizontally(drawCircle(4, -43, 4, COLORS.gold)),
  );
}

/** A table of iced trays under a price tag. */
export function drawFishTable({ price, ...span }: Span & { price: string }): Markup {
  return placeAcross(span, width => [
    drawRect(width / 2 - 2, -140, 4, 90, COLORS.wood),
    drawPlaque(price, {
      x: width / 2,
      y: -146,
      size: 17,
      color: COLORS.white,
      textColor: COLORS.red,
      frameColor: COLORS.paleWood,
    }),
    drawRect(2, -66, width - 4, 16, '#EAF4F8', 7),
    drawCounter({
      left: 0,
      right: width,
      y: 0,
      color: '#5C88A8',
      goods: ['shrimp', 'oyster', 'spiral-shell'],
    }),
  ]);
}
