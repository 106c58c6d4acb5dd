/** A coffee house's morning service: coffee, toast, an egg and the newspaper. */
import {
  COLORS,
  drawEllipse,
  drawGroundShadow,
  drawPath,
  drawPlaque,
  drawRect,
  drawStroke,
  HIGHLIGHT,
  placeAt,
  repeatBetween,
  type Markup,
  type Placement,
} from '../../../kit';

/** A pedestal table under a cloth, 100 wide and 62 high. */
export function drawCafeTable({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 90),
    drawStroke('M0 -44V-14M-22 -2Q0 -24 22 -2', COLORS.ink, 5),
    drawPath('M-46 -62h92l5 24H-51z', color),
    repeatBetween(-46, 46, 15, x => drawRect(x - 3.5, -62, 7, 24, HIGHLIGHT)),
    drawRect(-48, -53, 96, 7, HIGHLIGHT),
  );
}

function drawSaucer(): Markup {
  return drawPath('M-38 -8h76q-8 8 -22 8h-32q-14 0 -22 -8z', COLORS.white);
}

export function drawCoffeeCup(placement: Placement): Markup {
  return placeAt(
    placement,
    drawSaucer(),
    drawStroke('M22 -36q18 -2 14 11q-4 8 -18 7', COLORS.white, 5),
    drawPath('M-26 -44h52q0 36 -20 36h-12q-20 0 -20 -36z', COLORS.white),
    drawStroke('M-22 -27q22 7 44 0', COLORS.blue, 3),
    drawEllipse(0, -44, 26, 8, COLORS.white),
    drawEllipse(0, -44, 22, 6, '#4A2A1C'),
    drawStroke('M-8 -56q-6 -7 0 -12t0 -12M8 -56q-6 -7 0 -12t0 -12', '#FFFFFFD0', 3),
  );
}

export function drawThickToast(placement: Placement): Markup {
  const drawSlice = (x: number, y: number, scale: number, color: string): Markup =>
    placeAt({ x, y, scale }, drawPath('M-24 0V-36C-38 -62 38 -62 24 -36V0z', color));
  return placeAt(
    placement,
    drawSaucer(),
    drawSlice(8, -8, 1, '#B4702F'),
    drawSlice(-5, -8, 1, '#D38E3E'),
    drawSlice(-5, -12, 0.85, '#FCE9BC'),
    drawEllipse(-5, -34, 15, 16, '#F0C274'),
    drawRect(-12, -41, 15, 12, '#FFF07E', 2),
  );
}

export function drawBoiledEgg(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M0 -68C22 -68 32 -18 0 -18S-22 -68 0 -68z', '#EADCC8'),
    drawPath('M-1 -68C16 -66 20 -20 -4 -20C-30 -22 -21 -68 -1 -68z', '#FFFDF6'),
    drawPath('M-22 -30h44q-2 18 -17 21l10 9h-30l10 -9q-15 -3 -17 -21z', '#6FB0DC'),
    drawRect(-22, -31, 44, 4, COLORS.blue, 2),
  );
}

/** A newspaper on a reading stick, which hangs from its placement: 84 wide and 92 long. */
export function drawNewspaper(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-32, 4, 68, 88, COLORS.concrete),
    drawRect(-35, 2, 68, 87, COLORS.white),
    [12, 38, 64].map(y =>
      repeatBetween(-31, 30, 4.6, x => drawRect(x - 0.8, y, 1.6, 21, '#8C8C94')),
    ),
    drawPlaque('新聞', {
      x: 18,
      y: 34,
      size: 16,
      isVertical: true,
      color: COLORS.ink,
      textColor: COLORS.white,
      frameColor: COLORS.white,
    }),
    drawRect(-31, 36, 32, 25, COLORS.glass),
    drawPath('M-31 61l13 -18l8 10l4 -5l7 13z', COLORS.steel),
    drawRect(-42, 0, 84, 6, COLORS.paleWood, 3),
  );
}

/** Brown eggs, as `Goods`. */
export function drawEggCarton(): Markup {
  return [
    [-8, 0, 8].map(x => drawEllipse(x, -12, 4, 6, '#B9703E')),
    drawRect(-13, -10, 26, 10, COLORS.white, 2),
  ];
}
