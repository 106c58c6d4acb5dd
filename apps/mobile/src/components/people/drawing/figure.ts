/** Assembles the parts of a look into the drawing of a whole figure or of a portrait. */
import type { Expression, Look } from '../../../data/types/look';
import type { BodyPart } from '../../../data/types/setPieces';
import { getAppearance } from './appearance';
import { drawBody } from './body';
import { getBuild, getFigureY, getHeadY, getClampedFraction, HIP_Y, type Build } from './builds';
import { drawHead } from './head';
import type { Pose } from './legs';
import { getBounds, mergeShapes, type Bounds, type SvgPath } from './paths';
import { rotateShapes, transformShapes, type Shape } from './shapes';

export type Facing = 'left' | 'right';

export interface Drawing {
  viewBox: string;
  paths: SvgPath[];
}

export const FIGURE_BOUNDS: Bounds = { left: -60, top: -3, right: 60, bottom: 237 };
export const FIGURE_ASPECT_RATIO =
  (FIGURE_BOUNDS.right - FIGURE_BOUNDS.left) / (FIGURE_BOUNDS.bottom - FIGURE_BOUNDS.top);

const PORTRAIT_SIZE = 94;
const PORTRAIT_TOP_MARGIN = 6;
const STOOP_DISTANCE = 8;
const WALK_LEAN_DISTANCE = 3;
const HEAD_TILT_DEGREES_PER_LEAN = 0.5;

/** Returns how far the head is ahead of the hips. */
export function getLean(build: Build, pose: Pose): number {
  return (build.age === 'elder' ? STOOP_DISTANCE : 0) + (pose === 'stand' ? 0 : WALK_LEAN_DISTANCE);
}

function drawShapes(
  look: Look,
  expression: Expression,
  facing: Facing,
  pose: Pose,
  indicatedPart?: BodyPart,
): Shape[] {
  const appearance = getAppearance(look);
  const { build } = appearance;
  const direction = facing === 'right' ? 1 : -1;
  const lean = getLean(build, pose);
  const headY = getHeadY(build);
  const hipY = getFigureY(build, HIP_Y);
  const head = drawHead(appearance, look, expression);
  const moveToNeck = (shapes: Shape[]): Shape[] =>
    transformShapes(rotateShapes(shapes, lean * HEAD_TILT_DEGREES_PER_LEAN, 0, 0), (x, y) => [
      direction * (x * build.headScale + lean),
      headY + y * build.headScale,
    ]);
  const body = drawBody(appearance, look, pose, direction, indicatedPart);
  const applyLean = (shapes: Shape[]): Shape[] =>
    transformShapes(shapes, (x, y) => [
      x + direction * lean * getClampedFraction(y, hipY, headY),
      y,
    ]);
  return [
    ...moveToNeck(head.back),
    ...applyLean(body.back),
    ...moveToNeck(head.front),
    ...applyLean(body.front),
  ];
}

function createDrawing(shapes: Shape[], bounds: Bounds): Drawing {
  const { left, top, right, bottom } = bounds;
  return {
    viewBox: `${left} ${top} ${right - left} ${bottom - top}`,
    paths: mergeShapes(shapes, bounds),
  };
}

export function drawFigure(
  look: Look,
  expression: Expression = 'neutral',
  facing: Facing = 'right',
  pose: Pose = 'stand',
  indicatedPart?: BodyPart,
): Drawing {
  return createDrawing(drawShapes(look, expression, facing, pose, indicatedPart), FIGURE_BOUNDS);
}

export function drawPortrait(look: Look, expression: Expression): Drawing {
  const shapes = drawShapes(look, expression, 'right', 'stand');
  const left = getLean(getBuild(look), 'stand') - PORTRAIT_SIZE / 2;
  const top =
    Math.round(Math.min(...shapes.map(shape => getBounds(shape).top))) - PORTRAIT_TOP_MARGIN;
  return createDrawing(shapes, {
    left,
    top,
    right: left + PORTRAIT_SIZE,
    bottom: top + PORTRAIT_SIZE,
  });
}
