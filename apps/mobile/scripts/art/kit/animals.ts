/** Animals in side view, facing right. */
import type { Markup } from '../types';
import { COLORS, shadeColor } from './color';
import { drawGroundShadow } from './ground';
import {
  clipToShape,
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  type Placement,
} from './svg';

/** A shiba, 76 long. */
export function drawDog({
  color = '#DE9548',
  ...placement
}: Placement & { color?: string }): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 66),
    drawStroke('M-14 -24l2 21M20 -24l3 21', shadeColor(color), 7),
    drawStroke('M-24 -38q-13 -8 -6 -17q9 -5 10 5', color, 9),
    drawStroke('M-28 -55q7 -2 8 5', COLORS.white, 5),
    drawStroke('M-16 -32H12', color, 25),
    drawStroke('M-8 -21H10', COLORS.paper, 5),
    drawStroke('M-21 -26l-3 22M13 -24v20', color, 8),
    drawStroke('M-24 -3h2M13 -3h2', COLORS.paper, 7.5),
    drawEllipse(20, -31, 7, 11, COLORS.paper),
    drawPath('M7 -43h27l-11 15z', COLORS.teal),
    placeAt(
      { x: 22, y: -53 },
      mirrorHorizontally(
        drawPath('M3 -11l10 -11q4 7 2 17z', color),
        drawPath('M8 -11l4 -6l1 8z', COLORS.pink),
      ),
      drawEllipse(0, 0, 17, 14.5, color),
      drawPath('M-15 5q8 -5 12 -2q4 -6 8 0q5 -3 11 1q-4 11 -15 11t-16 -10z', COLORS.paper),
      [-6, 8].map(x => [
        drawCircle(x, -2, 1.9, COLORS.ink),
        drawEllipse(x, -7, 2.2, 1.3, COLORS.paper),
      ]),
      drawEllipse(1.5, 10, 2.4, 3, '#E8707E'),
      drawEllipse(1.5, 3.4, 2.8, 2, COLORS.ink),
      drawStroke('M-3 7q3 2 4.5 -1q1.5 3 4.5 1', COLORS.ink, 0.9),
    ),
  );
}

/** A calico curled up asleep, 66 long. */
export function drawSleepingCat(placement: Placement): Markup {
  const body = drawPath(
    'M-30 -6Q-32 -32 -4 -32Q22 -32 24 -6Q24 0 14 0H-22q-8 0 -8 -6z',
    COLORS.white,
  );
  const head = drawPath(
    'M4 -12q0 -6 2 -9l0 -12l9 7h7l9 -7l1 12q2 3 2 9q0 11 -15 11t-15 -11z',
    COLORS.white,
  );
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 68),
    body,
    clipToShape(
      body,
      drawCircle(-18, -26, 14, COLORS.orange),
      drawCircle(2, -33, 9, '#4A4048'),
      drawCircle(17, -11, 16, '#E2D8CE'),
    ),
    head,
    clipToShape(head, drawCircle(7, -27, 11, COLORS.orange), drawCircle(32, -29, 9, '#4A4048')),
    drawStroke('M10 -13q3 3 6 0M23 -13q3 3 6 0', COLORS.ink, 1.3),
    drawPath('M17.5 -9h4l-2 2.5z', '#E8707E'),
    drawStroke('M-28 -6q4 6 26 2', COLORS.orange, 7),
  );
}

/** 50 long. With a white `color` it passes for a gull. */
export function drawPigeon({
  color = '#98A2B8',
  ...placement
}: Placement & { color?: string }): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 36),
    drawStroke('M-1 -9v8h4M6 -9v8h4', '#DB6A66', 1.6),
    drawPath('M-28 -15L2 -28q2 -14 11 -13q8 1 6 11q6 20 -14 23q-12 0 -18 -5z', color),
    drawPath('M3 -30q8 4 16 0l1.5 8q-10 5 -20 -2z', '#5E9C96'),
    drawPath('M-22 -17L2 -27q12 10 -2 15q-10 2 -22 -5z', shadeColor(color)),
    drawStroke('M-9 -21l2 7M-14 -19l2 4', COLORS.steel, 2),
    drawPath('M19 -37l6 3l-6 1z', COLORS.ochre),
    drawCircle(14, -36, 1.4, COLORS.ink),
  );
}

/** Afloat, 76 long. */
export function drawSwan(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, 1, 42, 3, '#FFFFFF58'),
    drawPath('M-38 -22q14 6 30 2q24 -2 36 6q4 10 -6 14H-20q-14 -6 -18 -22z', COLORS.white),
    drawStroke('M22 -10q6 -10 -2 -24q-5 -16 7 -16', COLORS.white, 8),
    drawPath('M-28 -28q30 -2 40 16q-26 14 -40 -16z', '#E3E0E6'),
    drawPath('M30 -53l10 8l-11 -1z', COLORS.orange),
    drawCircle(27.5, -51, 1.3, COLORS.ink),
  );
}
