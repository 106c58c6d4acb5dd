/** Parasols, benches and mats for sitting outdoors. */
import type { Markup } from '../types';
import { COLORS, HIGHLIGHT, SHADOW, shadeColor, tintColor } from './color';
import { drawGroundShadow } from './ground';
import {
  clipToShape,
  drawCircle,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  type Placement,
} from './svg';

/** A tea house's standing parasol, 200 wide and 225 high. */
export function drawParasol({
  color = COLORS.vermilion,
  ...placement
}: Placement & { color?: string }): Markup {
  return placeAt(
    placement,
    drawRect(-2.5, -215, 5, 215, COLORS.darkWood),
    [-60, -30, 30, 60].map(x => drawStroke(`M0 -152L${x} -178`, COLORS.gold, 1.4)),
    drawPath('M-100 -180Q0 -164 100 -180L0 -200z', shadeColor(color, 0.3)),
    drawPath('M-100 -180Q-50 -208 0 -220Q50 -208 100 -180Q0 -174 -100 -180z', color),
    repeatBetween(-100, 100, 17, x =>
      drawStroke(`M0 -220Q${x * 0.5} -206 ${x} -179`, tintColor(color, 0.25), 1),
    ),
    drawRect(-5, -226, 10, 8, COLORS.ink, 2),
  );
}

/** An open paper umbrella seen from above, centred on its placement and 84 across. */
export function drawPaperUmbrella({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawCircle(2, 3, 40, SHADOW),
    drawCircle(0, 0, 38, color),
    repeatTimes(12, index =>
      placeAt({ x: 0, y: 0, rotation: index * 30 }, drawPath('M0 0H43Q37 10 37.2 21.5z', color)),
    ),
    drawCircle(0, 0, 24, tintColor(color, 0.75)),
    drawCircle(0, 0, 19, color),
    repeatTimes(6, index =>
      placeAt({ x: 0, y: 0, rotation: index * 60 }, drawPath('M0 0H43Q37 10 37.2 21.5z', SHADOW)),
    ),
    drawCircle(0, 0, 5, COLORS.ink),
  );
}

/** A bench under red felt, 140 wide; its seat is 44 high. */
export function drawTeaBench(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 150),
    mirrorHorizontally(drawRect(52, -30, 8, 30, COLORS.darkWood)),
    drawRect(-70, -41, 140, 22, shadeColor(COLORS.red, 0.1)),
    drawPath('M-70 -40l7 -10H63l7 10z', '#E5503F'),
  );
}

/** A checked sheet on the ground, 200 wide and 44 deep. */
export function drawPicnicSheet({ color, ...placement }: Placement & { color: string }): Markup {
  const sheet = drawPath('M-104 0l26 -44H96L84 0z', color);
  return placeAt(
    placement,
    drawRect(-103, 0, 188, 2.5, SHADOW),
    sheet,
    clipToShape(
      sheet,
      repeatBetween(-110, 90, 26, x => drawPath(`M${x} 0l20 -44h12l-20 44z`, HIGHLIGHT)),
      [-38, -25, -11].map(y => drawRect(-104, y, 200, 6, HIGHLIGHT)),
    ),
  );
}
