/** Silhouettes for the far layer. Stack two or three, the palest at the back. */
import type { Markup } from '../types';
import { mixColors, shadeColor, tintColor } from './color';
import { drawScallopedEllipse } from './foliage';
import {
  clipToShape,
  createRandomFrom,
  drawPath,
  drawRect,
  placeAcross,
  placeAt,
  repeatBetween,
  type Placement,
  type Span,
} from './svg';

interface SilhouetteOptions extends Span {
  height: number;
  color: string;
}

interface TowerOptions extends SilhouetteOptions {
  windowColor?: string;
}

/** One office tower. Its crown and window pattern vary with its position. */
export function drawTower(options: TowerOptions): Markup {
  const { height, color, windowColor = tintColor(color, 0.4) } = options;
  const random = createRandomFrom(options.left, height);
  return placeAcross(options, width => {
    const faceWidth = width * 0.76;
    const patterns = [
      () =>
        repeatBetween(5, faceWidth - 5, 9, x =>
          drawRect(x - 1.5, 14 - height, 3, height - 14, windowColor),
        ),
      () =>
        repeatBetween(10 - height, 0, 13, y => drawRect(5, y, faceWidth - 10, 4.5, windowColor)),
      () =>
        repeatBetween(8 - height, 0, 15, y =>
          repeatBetween(
            5,
            faceWidth - 5,
            12,
            x => random() < 0.8 && drawRect(x - 3.5, y, 7, 7, windowColor),
          ),
        ),
    ];
    return [
      random() < 0.4 && drawRect(width * 0.4, -height - 38, 2, 38, color),
      drawRect(
        width * 0.18,
        -height - 4 - random() * 14,
        width * (0.3 + random() * 0.35),
        20,
        shadeColor(color, 0.05),
      ),
      drawRect(0, -height, width, height + 20, color),
      drawRect(faceWidth, -height, width - faceWidth, height + 20, shadeColor(color, 0.08)),
      patterns[Math.floor(random() * patterns.length)](),
    ];
  });
}

/** A row of towers up to `height`. */
export function drawSkyline(options: TowerOptions & { towerWidth?: number }): Markup {
  const { left, right, height, color, towerWidth = 80 } = options;
  const random = createRandomFrom(left, right, height);
  return repeatBetween(left, right, towerWidth, x => {
    const halfWidth = towerWidth * (0.38 + random() * 0.22);
    return drawTower({
      ...options,
      left: x - halfWidth,
      right: x + halfWidth,
      height: height * (0.55 + random() * 0.45),
      color: tintColor(color, random() * 0.18),
    });
  });
}

/** A ridge of hills or mountains; `peakSpacing` sets how broad they are. */
export function drawHills(options: SilhouetteOptions & { peakSpacing?: number }): Markup {
  const { left, height, color, peakSpacing = 260 } = options;
  const random = createRandomFrom(left, height);
  return placeAcross(options, width =>
    repeatBetween(0, width, peakSpacing, (x, _, size) => {
      const top = -height * (0.7 + random() * 0.3);
      const slope = `C${x + size * 0.25} ${top} ${x + size * 0.6} ${top * 0.55} ${x + size * 1.6} 20`;
      return [
        drawPath(
          `M${x - size * 1.6} 20C${x - size * 0.6} ${top * 0.55} ${x - size * 0.25} ${top} ${x} ${top}${slope}z`,
          color,
        ),
        drawPath(
          `M${x} ${top}${slope}H${x + size * 0.4}Q${x - size * 0.1} ${top * 0.45} ${x + size * 0.12} ${top * 0.72}z`,
          shadeColor(color, 0.05),
        ),
      ];
    }),
  );
}

/** 900 wide and 330 high. */
export function drawMountFuji({
  color = '#8FA6CE',
  hasSnow = true,
  ...placement
}: Placement & { color?: string; hasSnow?: boolean }): Markup {
  const cone = drawPath('M-450 0Q-170 -130 -42 -326l20 4l18 -6l22 6l22 -4Q170 -130 450 0z', color);
  return placeAt(
    placement,
    cone,
    clipToShape(
      cone,
      hasSnow &&
        drawPath(
          'M-150 -340H150V-200l-62 -38l-6 30l-34 -38l-16 42l-26 -44l-28 46l-14 -44l-38 40l-4 -34l-72 46z',
          mixColors(color, '#FFFFFF', 0.9),
        ),
      drawPath('M14 -330Q50 -140 190 0H460V-330z', '#3A407818'),
    ),
  );
}

/** Wooded ground, or blossom with a pink `color`. */
export function drawTreeLine(options: SilhouetteOptions): Markup {
  const { left, height, color } = options;
  const random = createRandomFrom(left, height);
  const radius = Math.min(height * 0.5, 44);
  return placeAcross(options, width => [
    drawRect(0, radius * 1.4 - height, width, height - radius * 1.4, color),
    repeatBetween(0, width, radius * 1.2, x => {
      const y = radius * (0.7 + random() * 0.7) - height;
      const size = radius * (0.8 + random() * 0.3);
      return [
        drawScallopedEllipse({ x, y, radius: size }, tintColor(color, 0.2)),
        drawScallopedEllipse({ x: x + size * 0.1, y: y + size * 0.24, radius: size }, color),
      ];
    }),
  ]);
}

/** Low houses with tiled roofs in `color`. */
export function drawRooftops(options: SilhouetteOptions): Markup {
  const { left, height, color } = options;
  const random = createRandomFrom(left, height);
  return placeAcross(options, width =>
    repeatBetween(0, width, 74, x => {
      const top = -height * (0.7 + random() * 0.3);
      return [
        drawRect(x - 37, top + 20, 74, -top, tintColor(color, 0.35 + random() * 0.25)),
        drawPath(`M${x - 46} ${top + 24}l20 -24h52l20 24z`, color),
        repeatBetween(x - 28, x + 28, 19, windowX =>
          drawRect(windowX - 5, top + 33, 10, 11, color),
        ),
      ];
    }),
  );
}
