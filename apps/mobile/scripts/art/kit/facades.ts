/** Windows, doors and boarding for the front of a building. Each fills a rectangle. */
import type { SceneRect } from '../../../src/data/sceneTypes';
import type { Markup } from '../types';
import { COLORS, HIGHLIGHT, shadeColor, SHADOW, tintColor } from './color';
import { clipToShape, drawPath, drawRect, repeatBetween } from './svg';

/** Kōshi: close wooden bars. Pass `COLORS.lamplight` as `backColor` for a lit room. */
export function drawLattice(
  { x, y, width, height }: SceneRect,
  color: string,
  backColor: string = COLORS.interior,
): Markup {
  return [
    drawRect(x, y, width, height, backColor),
    repeatBetween(x, x + width, 8, barX => drawRect(barX - 2.2, y, 4.4, height, color)),
    [0, 0.3, 1].map(fraction =>
      drawRect(x - 1, y + (height - 4) * fraction, width + 2, 4, shadeColor(color, 0.12)),
    ),
  ];
}

export function drawShoji(
  { x, y, width, height }: SceneRect,
  frameColor: string,
  paperColor: string = COLORS.paper,
): Markup {
  return [
    drawRect(x, y, width, height, frameColor),
    repeatBetween(x + 1.5, x + width - 1.5, 48, (panelX, _, panelWidth) =>
      repeatBetween(
        panelX - panelWidth / 2 + 1.5,
        panelX + panelWidth / 2 - 1.5,
        15,
        (cellX, __, cellWidth) =>
          repeatBetween(y + 3, y + height - 3, 19, (cellY, ___, cellHeight) =>
            drawRect(
              cellX - cellWidth / 2 + 0.6,
              cellY - cellHeight / 2 + 0.6,
              cellWidth - 1.2,
              cellHeight - 1.2,
              paperColor,
            ),
          ),
      ),
    ),
  ];
}

export function drawPlanks({ x, y, width, height }: SceneRect, color: string): Markup {
  return [
    drawRect(x, y, width, height, shadeColor(color)),
    repeatBetween(x, x + width, 14, (plankX, index, size) =>
      drawRect(
        plankX - size / 2 + 0.5,
        y,
        size - 1,
        height,
        tintColor(color, ((index * 7) % 3) * 0.04),
      ),
    ),
  ];
}

/** A framed pane with a reflection. `display` is drawn behind the glass. */
export function drawGlassWindow(
  { x, y, width, height }: SceneRect,
  frameColor: string,
  display: Markup = [],
): Markup {
  const pane = drawRect(x, y, width, height, COLORS.glass);
  return [
    drawRect(x - 3, y - 3, width + 6, height + 6, frameColor, 1),
    pane,
    clipToShape(
      pane,
      display,
      drawPath(
        `M${x + width * 0.45} ${y}h${width * 0.3}l${-height * 0.6} ${height}h${-width * 0.3}z`,
        HIGHLIGHT,
      ),
      drawRect(x, y, width, 5, SHADOW),
    ),
  ];
}
