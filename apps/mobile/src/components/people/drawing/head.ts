/** Assembles a head that looks a little to the right, centred on the origin. */
import type { Expression, Look } from '../../../data/types/look';
import { drawBeard, drawGlasses, drawMoustache } from './accessories/facewear';
import { drawHairOrnaments, drawHat } from './accessories/headwear';
import type { Appearance } from './appearance';
import { drawFeatures, drawSkull } from './face';
import { drawHair } from './hair';
import { translateShapes, type Shape } from './shapes';

const FEATURE_OFFSET_X = 1.5;

/** `back` goes behind the body and `front` over it. */
export function drawHead(
  appearance: Appearance,
  look: Look,
  expression: Expression,
): { back: Shape[]; front: Shape[] } {
  const hat = drawHat(appearance, look);
  const hair = drawHair(look.hair, appearance.hair, hat.length > 0);
  const features = [
    ...drawFeatures(appearance, look.face, expression),
    ...drawMoustache(appearance, look),
  ];
  return {
    back: hair.back,
    front: [
      ...drawSkull(appearance, look.face),
      ...translateShapes(features, FEATURE_OFFSET_X, 0),
      ...drawBeard(appearance, look),
      ...hair.front,
      ...translateShapes(drawGlasses(look), FEATURE_OFFSET_X, 0),
      ...hat,
      ...drawHairOrnaments(appearance, look),
    ],
  };
}
