/** Assembles a head that looks a little to the right, centred on the origin. */
import type { Expression, Look } from '../../../data/types/look';
import { clampValue } from '../../../lib/math';
import { drawBeard, drawGlasses, drawMoustache } from './accessories/facewear';
import { drawHairOrnaments, drawHat } from './accessories/headwear';
import type { Appearance } from './appearance';
import { drawFeatures, drawSkull } from './face';
import { drawHair } from './hair';
import { transformShapes, translateShapes, type Shape } from './shapes';

const FEATURE_OFFSET_X = 1.5;

const FRINGE_SHADOW_DEPTH = 1.8;
const FOREHEAD_HALF_WIDTH = 19;
const FOREHEAD_TOP_Y = -16;

/** The shadow is the hair's own outline, lowered and clamped to the forehead. */
function drawFringeShadow(fringe: Shape[], color: string): Shape[] {
  return transformShapes(
    fringe.map(shape => ({ ...shape, color })),
    (x, y) => [
      clampValue(x, -FOREHEAD_HALF_WIDTH, FOREHEAD_HALF_WIDTH),
      clampValue(y + FRINGE_SHADOW_DEPTH, FOREHEAD_TOP_Y, 0),
    ],
  );
}

/** `back` goes behind the body and `front` over it. */
export function drawHead(
  appearance: Appearance,
  look: Look,
  expression: Expression,
): { back: Shape[]; front: Shape[] } {
  const hat = drawHat(appearance, look);
  const hair = drawHair(look.hair, appearance.hair, hat.length > 0);
  const fringe = look.hair === 'receding' ? [] : hair.front.slice(0, 1);
  const features = [
    ...drawFeatures(appearance, look, expression),
    ...drawMoustache(appearance, look),
  ];
  return {
    back: hair.back,
    front: [
      ...drawSkull(appearance, look.face),
      ...drawFringeShadow(fringe, appearance.skin.shadow),
      ...translateShapes(features, FEATURE_OFFSET_X, 0),
      ...drawBeard(appearance, look),
      ...hair.front,
      ...translateShapes(drawGlasses(look), FEATURE_OFFSET_X, 0),
      ...hat,
      ...drawHairOrnaments(appearance, look),
    ],
  };
}
