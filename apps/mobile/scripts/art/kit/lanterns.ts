/** Paper and stone lanterns. */
import type { Markup } from '../types';
import { COLORS, SHADOW, shadeColor, tintColor } from './color';
import { drawGroundShadow } from './ground';
import { drawLettering } from './lettering';
import {
  clipToShape,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  placeAcross,
  placeAt,
  repeatBetween,
  type Placement,
  type Span,
} from './svg';

interface PaperLanternOptions extends Placement {
  color?: string;
  text?: string;
  /** `cylinder` is the folding Odawara lantern. */
  shape?: 'round' | 'cylinder';
  isLit?: boolean;
}

/** Hangs from its placement: 38 wide and 60 long. */
export function drawPaperLantern(options: PaperLanternOptions): Markup {
  const { color = COLORS.vermilion, text, shape = 'round', isLit = false } = options;
  const shadowColor = shadeColor(color, 0.14);
  const body =
    shape === 'round'
      ? drawRect(-19, 9, 38, 48, shadowColor, 17)
      : drawRect(-14, 9, 28, 48, shadowColor, 2);
  const rimWidth = shape === 'round' ? 20 : 30;
  return placeAt(
    options,
    isLit && drawGlow(0, 33, 58),
    drawRect(-0.8, 0, 1.6, 9, COLORS.ink),
    body,
    clipToShape(
      body,
      drawEllipse(-4, 32, 16, 30, color),
      isLit && drawGlow(0, 34, 26, '#FFF3C4'),
      repeatBetween(10, 56, 6, y => drawRect(-19, y, 38, 0.7, SHADOW)),
    ),
    [6, 55].map(y => drawRect(-rimWidth / 2, y, rimWidth, 5, COLORS.ink, 1)),
    text
      ? drawLettering(text, {
          x: 0,
          y: 33,
          size: Math.min(22, 40 / text.length),
          isVertical: true,
          weight: 0.05,
        })
      : [],
  );
}

/** Small lanterns on a cord that sags by `sag` between two points at height `y`. */
export function drawLanternString(
  options: Span & { colors: readonly string[]; sag?: number; isLit?: boolean },
): Markup {
  const { colors, sag = 26, isLit } = options;
  return placeAcross(options, width => [
    drawStroke(`M0 0q${width / 2} ${sag * 2} ${width} 0`, COLORS.darkWood, 1.4),
    repeatBetween(6, width - 6, 42, (x, index) =>
      drawPaperLantern({
        x,
        y: (4 * sag * x * (width - x)) / width ** 2,
        scale: 0.56,
        color: colors[index % colors.length],
        isLit,
      }),
    ),
  ]);
}

/** 66 wide and 138 high. */
export function drawStoneLantern({
  color = COLORS.stone,
  isLit = false,
  ...placement
}: Placement & { color?: string; isLit?: boolean }): Markup {
  const body = drawPath('M-24 0v-9l14 -7V-60l-13 -9v-7h8v-26h30v26h8v7l-13 9V-16l14 7v9z', color);
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 64),
    body,
    clipToShape(body, drawRect(5, -104, 22, 104, SHADOW), drawRect(-24, -69, 48, 10, SHADOW)),
    drawRect(-12, -40, 24, 4, tintColor(color), 2),
    drawRect(-8, -96, 14, 15, isLit ? COLORS.lamplight : COLORS.interior, 1),
    isLit && drawGlow(0, -88, 40),
    drawPath('M-34 -110q20 2 29 -14h10q9 16 29 14l-5 9h-58z', shadeColor(color, 0.14)),
    drawPath('M0 -140q13 12 4 17h-8q-9 -5 4 -17z', color),
  );
}
