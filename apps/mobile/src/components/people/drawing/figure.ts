/** Assembles the parts of a look into the drawing of a whole figure or of a portrait. */
import type { Expression, Look } from '../../../data/types/look';
import { getAppearance } from './appearance';
import { drawArm } from './arms';
import { getBuild, getFigureY, getHeadY, getWidthScale } from './bodies';
import { drawFeatures, drawSkull } from './face';
import { drawLegs, type Pose } from './legs';
import { drawOutfit } from './outfits';
import { mergeShapes, type Bounds, type SvgPath } from './paths';
import { drawPair, fillSymmetric, transformShapes, type Shape } from './shapes';

export type Facing = 'left' | 'right';

export interface Drawing {
  viewBox: string;
  paths: SvgPath[];
}

const FIGURE_BOUNDS: Bounds = { left: -60, top: 0, right: 60, bottom: 240 };
export const FIGURE_ASPECT_RATIO = 0.5;

function drawShapes(look: Look, expression: Expression, facing: Facing, pose: Pose): Shape[] {
  const appearance = getAppearance(look);
  const { build, skin } = appearance;
  const outfit = drawOutfit(appearance, look.outfit);
  const body = [
    ...drawLegs(skin, outfit.legwear, outfit.footwear, pose, facing === 'right' ? 1 : -1),
    ...drawPair(...drawArm(skin, outfit.sleeve, 'open').upper),
    ...outfit.torso,
  ];
  const head = [
    ...drawSkull(appearance, look.face),
    ...drawFeatures(appearance, look.face, expression),
    fillSymmetric(appearance.hair.base, '14,-29 26,-14 21,4! 18,-12'),
  ];
  return [
    ...transformShapes(body, (x, y) => [x * getWidthScale(build, y), getFigureY(build, y)]),
    ...transformShapes(head, (x, y) => [
      x * build.headScale,
      getHeadY(build) + y * build.headScale,
    ]),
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
): Drawing {
  return createDrawing(drawShapes(look, expression, facing, pose), FIGURE_BOUNDS);
}

export function drawPortrait(look: Look, expression: Expression): Drawing {
  const headY = getHeadY(getBuild(look));
  return createDrawing(drawShapes(look, expression, 'right', 'stand'), {
    left: -49,
    right: 49,
    top: headY - 46,
    bottom: headY + 52,
  });
}
