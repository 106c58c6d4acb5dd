/** The objects of the Sumida embankment. */
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawStroke,
  placeAt,
  SHADOW,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawSakuraMochi } from './sweets';

/** Green tea and a sakura-mochi on a tray. */
export function drawTeaTray(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-31, -5, 62, 5, COLORS.ink, 2),
    drawPath('M-25 -34h28v17q0 12 -14 12t-14 -12z', COLORS.white),
    drawRect(-25, -23, 28, 5, COLORS.blue),
    drawEllipse(-11, -34, 14, 5, COLORS.white),
    drawEllipse(-11, -34, 11.5, 3.5, '#86B545'),
    drawStroke('M-15 -42q-4 -5 0 -9t0 -8M-6 -42q-4 -5 0 -9', '#FFFFFFD0', 2.2),
    placeAt({ x: 17, y: -3, scale: 0.9 }, drawSakuraMochi()),
  );
}

/** A faded print of a woman and a small boy, who holds the pencil. */
export function drawOldPhoto(placement: Placement): Markup {
  const sepia = '#6B4E3A';
  const drawSitter = (x: number, scale: number): Markup =>
    placeAt(
      { x, y: -8, scale },
      drawPath('M-8 0q0 -16 8 -16t8 16z', sepia),
      drawCircle(0, -21, 5.5, sepia),
      drawCircle(0, -19.5, 4, COLORS.paper),
    );
  return placeAt(
    placement,
    drawRect(-23, -38, 50, 40, SHADOW, 1),
    drawRect(-25, -41, 50, 40, COLORS.white, 1),
    drawRect(-21, -37, 42, 29, '#D2B486'),
    drawSitter(-8, 1),
    drawSitter(8, 0.74),
    drawStroke('M12 -13l5 -8', COLORS.ink, 1.4),
  );
}
