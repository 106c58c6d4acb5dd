/** Ōsu Kannon's hall, the beckoning cat of the arcade, and the arcade's shopfronts. */
import {
  COLORS,
  drawAwning,
  drawBalustrade,
  drawCircle,
  drawCurvedRoof,
  drawEllipse,
  drawGable,
  drawGlassWindow,
  drawGlow,
  drawLettering,
  drawPaperLantern,
  drawPath,
  drawPicture,
  drawPlanks,
  drawRect,
  drawShelves,
  drawSteps,
  drawStroke,
  drawTempleWall,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  type Goods,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

/** The two-roofed hall on its high podium, 520 wide and 455 high. */
export function drawKannonHall(placement: Placement): Markup {
  const eaveColor = COLORS.vermilion;
  return placeAt(
    placement,
    drawTempleWall(230, -304, 64, eaveColor),
    drawCurvedRoof({
      x: 0,
      y: -366,
      width: 360,
      topWidth: 210,
      height: 76,
      gableFraction: 0.42,
      eaveColor,
      ornamentColor: COLORS.gold,
    }),
    drawTempleWall(390, -108, 156, eaveColor),
    drawCurvedRoof({ x: 0, y: -262, width: 520, topWidth: 240, height: 48, eaveColor }),
    drawRect(-236, -108, 472, 108, COLORS.plaster),
    repeatBetween(-250, 250, 62, x => drawRect(x - 6, -108, 12, 108, eaveColor)),
    drawRect(-244, -112, 488, 14, shadeColor(eaveColor)),
    drawRect(-70, -256, 140, 148, COLORS.interior),
    drawGlow(0, -150, 70),
    drawSteps({ left: -128, right: 128, y: 0, stepCount: 12 }),
    mirrorHorizontally(
      drawBalustrade({ left: 84, right: 244, y: -112, color: eaveColor }),
      drawRect(66, -258, 15, 150, eaveColor),
      drawStroke('M84 -110v-28L130 -32V-2M107 -84v28', eaveColor, 6),
    ),
    drawGable({ x: 0, y: -256, width: 210, shape: 'arched', wallColor: shadeColor(eaveColor) }),
    drawPaperLantern({ x: 0, y: -258, scale: 2.1, color: '#E8432E' }),
    drawLettering('観音', {
      x: 0,
      y: -189,
      size: 36,
      isVertical: true,
      color: COLORS.white,
      weight: 0.05,
    }),
  );
}

/** A maneki-neko statue on a plinth, 190 wide and 340 high. */
export function drawBeckoningCat(placement: Placement): Markup {
  return placeAt(
    placement,
    drawSteps({ left: -110, right: 110, y: 0, stepCount: 2 }),
    drawPlanks({ x: -88, y: -92, width: 176, height: 74 }, COLORS.red),
    drawRect(-98, -108, 196, 20, COLORS.purple, 10),
    drawEllipse(0, -168, 72, 66, '#E9E0DA'),
    drawEllipse(-8, -168, 62, 64, COLORS.white),
    drawStroke('M-52 -186Q-96 -206 -88 -262', '#F3ECE4', 36),
    drawStroke('M-94 -272v10M-83 -273v10', COLORS.red, 2),
    drawStroke('M-48 -212Q0 -186 48 -212', COLORS.red, 12),
    mirrorHorizontally(
      drawPath('M16 -308L58 -342q12 26 6 58z', COLORS.white),
      drawPath('M32 -308l22 -19q5 15 3 30z', COLORS.vermilion),
      drawEllipse(42, -114, 28, 14, COLORS.white),
    ),
    drawEllipse(0, -262, 72, 56, COLORS.white),
    drawPath('M8 -318q36 2 54 28q-42 14 -54 -28z', COLORS.orange),
    mirrorHorizontally(
      drawStroke('M16 -266q13 -16 27 0', COLORS.ink, 4),
      drawStroke('M0 -248q6 17 19 6M40 -248l22 -4M40 -240l20 4', COLORS.ink, 2),
    ),
    drawPath('M-7 -255H7l-7 8z', COLORS.vermilion),
    drawCircle(-14, -192, 11, COLORS.gold),
    drawRect(2, -190, 52, 78, COLORS.gold, 25),
    drawLettering('招福', { x: 28, y: -150, size: 27, isVertical: true, weight: 0.05 }),
    drawEllipse(60, -176, 17, 14, COLORS.white),
  );
}

/** Triangular flags on a cord between two points at height `y`. */
export function drawBunting(span: Span): Markup {
  const colors = [COLORS.vermilion, COLORS.white, COLORS.gold, COLORS.teal, COLORS.pink];
  return placeAcross(span, width => [
    drawStroke(`M0 0q${width / 2} 56 ${width} 0`, COLORS.steel, 1.2),
    repeatBetween(0, width, 24, (x, index) =>
      drawPath(
        `M${x - 10} ${112 * (x / width) * (1 - x / width)}h20l-10 24z`,
        colors[index % colors.length],
      ),
    ),
  ]);
}

interface BazaarShopOptions extends Span {
  height: number;
  wallColor: string;
  accentColor: string;
  /** The lettering on the fascia. An empty name leaves it free for a signboard. */
  name: string;
  /** The picture in the roundel on the parapet. */
  emblem: string;
  goods: Goods;
}

/** An open-fronted shop with a painted fascia. Its left half is a plain backdrop for a sprite. */
export function drawBazaarShop({
  height,
  wallColor,
  accentColor,
  name,
  emblem,
  goods,
  ...span
}: BazaarShopOptions): Markup {
  return placeAcross(span, width => [
    drawRect(0, -height, width, height, wallColor),
    drawRect(-3, -height - 4, width + 6, 11, accentColor),
    drawCircle(width / 2, 4 - height, 47, accentColor),
    drawCircle(width / 2, 4 - height, 40, COLORS.white),
    drawPicture(emblem, { x: width / 2, y: 29 - height, size: 56 }),
    repeatBetween(10, width - 14, 52, x =>
      drawGlassWindow({ x: x - 18, y: 58 - height, width: 36, height: height - 356 }, COLORS.white),
    ),
    drawRect(8, -286, width - 20, 78, accentColor, 8),
    [-279, -215].map(y =>
      repeatBetween(14, width - 18, 16, x => drawCircle(x, y, 2.6, COLORS.lamplight)),
    ),
    drawLettering(name, { x: width / 2 - 2, y: -247, size: 44, color: COLORS.white, weight: 0.05 }),
    drawRect(width - 8, -height, 8, height, SHADOW),
    drawPlanks({ x: 10, y: -170, width: width - 22, height: 170 }, '#3F4660'),
    drawShelves({ x: width * 0.54, y: -156, width: width * 0.46 - 14, height: 150 }, goods),
    drawAwning({ x: 0, y: -202, width: width - 2, height: 36 }, accentColor),
    drawRect(0, 0, width, 12, SHADOW),
  ]);
}
