/** Assembles everything below the head and stretches it from the template to a build. */
import type { Look } from '../../../data/types/look';
import type { BodyPart } from '../../../data/types/setPieces';
import { listHeldItems } from './accessories/held';
import { drawBackpackBag, drawWornAccessories } from './accessories/worn';
import type { Appearance } from './appearance';
import { drawArm, getStance } from './arms';
import { SHOULDER_X, SHOULDER_Y, type Arm, type Sleeve } from './arms/sleeves';
import { getFigureY, getWidthScale, type Build } from './builds';
import { drawLegs, type Pose } from './legs';
import { drawOutfit } from './outfits';
import { fillPath, rotateShapes, transformShapes, type Shape } from './shapes';

const ARM_SWING_DEGREES: Record<Pose, number> = { stand: 0, 'walk-1': -9, 'walk-2': 2 };
const STOOPED_BACK = '4,72! -12,71 -24,79 -28,95! 0,100! 24,88! 17,77';

/** Scales `shapes` by the width of the shoulders alone. A `side` of -1 mirrors them. */
function fitToShoulders(shapes: Shape[], build: Build, side: number): Shape[] {
  const [shoulderScale] = build.widths;
  return transformShapes(shapes, (x, y) => [x * side * shoulderScale, getFigureY(build, y)]);
}

function drawArms(
  appearance: Appearance,
  look: Look,
  sleeve: Sleeve,
  pose: Pose,
  direction: number,
  indicatedPart?: BodyPart,
): Arm[] {
  const { build, skin } = appearance;
  const heldItems = listHeldItems(look);
  const stance = getStance(look, build, sleeve, heldItems.length > 0);
  return [direction, -direction].map((side, index) => {
    const indicatingGesture = index === 0 ? indicatedPart : undefined;
    const item = indicatingGesture ? undefined : heldItems.at(index);
    const freeGesture = pose === 'stand' ? stance[index] : 'hanging';
    const arm = drawArm(skin, sleeve, indicatingGesture ?? item?.gesture ?? freeGesture);
    const swingDegrees = item ? 0 : ARM_SWING_DEGREES[pose];
    const fitLayer = (shapes: Shape[]): Shape[] =>
      fitToShoulders(rotateShapes(shapes, swingDegrees, SHOULDER_X, SHOULDER_Y), build, side);
    return {
      back: fitLayer(arm.back),
      forearm: fitLayer(arm.forearm),
      hand: fitLayer([...(item?.draw(appearance) ?? []), ...arm.hand]),
    };
  });
}

/**
 * `direction` is 1 to face right and -1 to face left. It never mirrors the clothes.
 * `front` is the forearm that shows `indicatedPart`, and goes over the head.
 */
export function drawBody(
  appearance: Appearance,
  look: Look,
  pose: Pose,
  direction: number,
  indicatedPart?: BodyPart,
): { back: Shape[]; front: Shape[] } {
  const { build, skin } = appearance;
  const { torso, sleeve, legwear, footwear } = drawOutfit(appearance, look.outfit);
  const arms = drawArms(appearance, look, sleeve, pose, direction, indicatedPart);
  const back = [
    ...drawBackpackBag(appearance, look),
    ...(build.age === 'elder' ? [fillPath(sleeve.tone.base, STOOPED_BACK)] : []),
  ];
  const trunk = [
    ...drawLegs(skin, legwear, footwear, pose, direction),
    ...torso,
    ...drawWornAccessories(appearance, look),
  ];
  const shapes = [
    ...fitToShoulders(back, build, direction),
    ...arms.flatMap(arm => arm.back),
    ...transformShapes(trunk, (x, y) => [x * getWidthScale(build, y), getFigureY(build, y)]),
    ...arms.flatMap(arm => arm.forearm),
    ...arms.flatMap(arm => arm.hand),
  ];
  return { back: shapes, front: indicatedPart ? [...arms[0].forearm, ...arms[0].hand] : [] };
}
