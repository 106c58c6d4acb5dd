/** Eyes and eyebrows, relative to the centre of the head. */
import type { Expression, Look } from '../../../data/types/look';
import type { Appearance } from './appearance';
import { isMan } from './builds';
import { WHITE } from './palette';
import { drawPair, fillEllipse, fillPath, strokePath, translateShapes, type Shape } from './shapes';

const EYE_X = 9;
const EYE_Y = 4.5;
const EYE_COLOR = '#251B1F';

const BROW_OUTLINES: Record<Expression, string> = {
  neutral: '6,-3.8! 9.2,-5 12.6,-3.2!',
  happy: '5.8,-4! 9.2,-6 12.8,-3.6!',
  surprised: '5.8,-5.4! 9.2,-7.8 12.8,-5!',
  worried: '5,-5.6! 8,-3 12.8,-2.8!',
  sad: '5.2,-4.4! 9,-2.4 13,-1.4!',
  stern: '4.8,-1.8! 9,-3.4 13,-4!',
};

/** Draws a dark eye with a sliver of white on its outer side, which shows on dark skin. */
function drawEye(outline: string, highlightY: number): Shape[] {
  return [
    ...translateShapes([fillPath(WHITE.base, outline)], 0.7, 0.2),
    fillPath(EYE_COLOR, outline),
    fillEllipse(WHITE.base, -0.6, highlightY, 0.85),
  ];
}

/** The eye on the right of the picture, centred on the origin. */
const EYES_BY_FACE: Record<Look['face'], Shape[]> = {
  round: drawEye('-2.7,-3.1 2.7,-3.1 2.7,3.1 -2.7,3.1', -1.1),
  gentle: [
    ...drawEye('-2.3,-2.3 2.3,-2.3 2.3,2.7 -2.3,2.7', -0.6),
    fillPath(EYE_COLOR, '-2,-1.6! 0.6,-3.6 3.2,-1.8 4.2,0.6! 1.6,-1.6'),
  ],
  bright: [
    fillPath(EYE_COLOR, '-3.8,-0.6! -2.6,-4.6 3,-4.6 4.8,-0.4!'),
    fillEllipse(WHITE.base, 0.3, 0.2, 3.7, 3.4),
    fillEllipse(EYE_COLOR, -0.2, 0, 3, 3.6),
    fillEllipse(WHITE.base, -1, -1.3, 1.1),
    fillEllipse(WHITE.base, 0.9, 1.6, 0.5),
  ],
  sharp: [
    fillPath(EYE_COLOR, '-3.8,0.4! -2,-3.2 2,-3 5,-2.2! 3.6,0!'),
    fillPath(WHITE.base, '-3.2,0.4! -1.4,-1.8 3.8,-1.5! 3.4,2.6 -2,2.8'),
    fillEllipse(EYE_COLOR, 0, 0, 2.3, 2.6),
    fillEllipse(WHITE.base, -0.7, -0.8, 0.7),
  ],
  sleepy: [
    ...drawEye('-2.5,-0.8! 2.5,-0.4! 2.5,3 -2.5,3', 0.7),
    fillPath(EYE_COLOR, '-3.6,-0.4! -1,-2 2.6,-1.4 4.4,0.8! 0,-0.8'),
  ],
  freckled: drawEye('-2.1,-3.1 2.1,-3.1 2.1,3.1 -2.1,3.1', -1.2),
};

const EYES_BY_EXPRESSION: Partial<Record<Expression, Shape[]>> = {
  happy: [strokePath(EYE_COLOR, 1.7, '-3.2,1! -1.6,-1.8 1.6,-1.8 3.2,1!')],
  surprised: [
    fillEllipse(EYE_COLOR, 0, -0.8, 3.8, 4),
    fillEllipse(WHITE.base, 0, 0.1, 3.8, 4),
    fillEllipse(EYE_COLOR, -0.2, 0, 2.6, 3.1),
    fillEllipse(WHITE.base, -0.9, -1.1, 0.85),
  ],
  sad: drawEye('-2.4,-2.2! 0,-2 2.8,-0.2! 2.6,3.4 -2.9,3.4', 0.2),
  stern: [
    ...drawEye('-2.5,-0.8! 2.5,-1.8! 2.7,2.9 -2.4,2.9', 0.4),
    fillPath(EYE_COLOR, '-3.6,-0.2! -3,-1.4! 4.2,-2.6! 3.8,-1.2!'),
  ],
};

export function drawEyes(
  { build, browColor }: Appearance,
  face: Look['face'],
  expression: Expression,
): Shape[] {
  const eye = EYES_BY_EXPRESSION[expression] ?? EYES_BY_FACE[face];
  const lashes =
    build.gender === 'female'
      ? [fillPath(EYE_COLOR, '1.2,-2! 3.4,-1.2 5.2,-2.2! 4.4,0 2,-0.2!')]
      : [];
  return drawPair(
    ...translateShapes([...eye, ...lashes], EYE_X, EYE_Y),
    strokePath(browColor, isMan(build) ? 2 : 1.3, BROW_OUTLINES[expression]),
  );
}
