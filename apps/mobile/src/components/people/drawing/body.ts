/** Assembles everything below the head and stretches it from the template to a build. */
import type { Look } from '../../../data/types/look';
import { listHeldItems, type HeldItem } from './accessories/held';
import { drawBackpackBag, drawWornAccessories } from './accessories/worn';
import type { Appearance } from './appearance';
import { drawArm, type Sleeve } from './arms';
import { getFigureY, getWidthScale } from './builds';
import { drawLegs, type Pose } from './legs';
import { drawOutfit } from './outfits';
import { rotateShapes, transformShapes, type Shape } from './shapes';

const SHOULDER_X = 20;
const SHOULDER_Y = 90;
const ARM_SWING_DEGREES: Record<Pose, number> = { stand: 0, 'walk-1': -11, 'walk-2': 3 };

/** `side` is 1 for the arm on the right of the picture and -1 for the other. */
function drawFittedArm(
  appearance: Appearance,
  sleeve: Sleeve,
  pose: Pose,
  side: number,
  item: HeldItem | undefined,
): { back: Shape[]; front: Shape[] } {
  const { build, skin } = appearance;
  const [shoulderScale] = build.widths;
  const arm = drawArm(skin, sleeve, item?.grip ?? 'open');
  const fitToBuild = (shapes: Shape[]): Shape[] =>
    transformShapes(shapes, (x, y) => [x * side * shoulderScale, getFigureY(build, y)]);
  return {
    back: fitToBuild(
      rotateShapes(arm.upper, item ? 0 : ARM_SWING_DEGREES[pose], SHOULDER_X, SHOULDER_Y),
    ),
    front: fitToBuild([...arm.forearm, ...(item?.draw(appearance) ?? []), ...arm.fist]),
  };
}

/** `direction` is 1 to face right and -1 to face left. It never mirrors the clothes. */
export function drawBody(
  appearance: Appearance,
  look: Look,
  pose: Pose,
  direction: number,
): Shape[] {
  const { build, skin } = appearance;
  const { torso, sleeve, legwear, footwear } = drawOutfit(appearance, look.outfit);
  const heldItems = listHeldItems(look);
  const arms = [direction, -direction].map((side, index) =>
    drawFittedArm(appearance, sleeve, pose, side, heldItems[index]),
  );
  const fitToBuild = (shapes: Shape[]): Shape[] =>
    transformShapes(shapes, (x, y) => [x * getWidthScale(build, y), getFigureY(build, y)]);
  return [
    ...transformShapes(drawBackpackBag(appearance, look), (x, y) => [
      x * direction * build.widths[0],
      getFigureY(build, y),
    ]),
    ...arms.flatMap(arm => arm.back),
    ...fitToBuild([
      ...drawLegs(skin, legwear, footwear, pose, direction),
      ...torso,
      ...drawWornAccessories(appearance, look),
    ]),
    ...arms.flatMap(arm => arm.front),
  ];
}
