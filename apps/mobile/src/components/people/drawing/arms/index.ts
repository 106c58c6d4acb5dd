/** Chooses how a person holds their arms, so that a crowd does not stand to attention. */
import type { Look } from '../../../../data/types/look';
import type { Build } from '../builds';
import type { SkinTone } from '../palette';
import { drawBentArm, type BentGesture } from './bentArm';
import { hasDrape, type Arm, type Sleeve } from './sleeves';
import { drawStraightArm } from './straightArm';

/** A `hanging` arm has an open hand, and a `gripping` arm hangs with a closed one. */
export type Gesture = 'hanging' | 'gripping' | BentGesture;
type Stance = [leading: Gesture, trailing: Gesture];

const STANCES_BY_FACE: Record<Look['face'], Stance> = {
  round: ['hanging', 'hanging'],
  gentle: ['clasped', 'clasped'],
  bright: ['hanging', 'hip'],
  sharp: ['hip', 'hip'],
  sleepy: ['behind', 'behind'],
  freckled: ['hip', 'hanging'],
};

/** Returns the gestures of a standing person's free hands. */
export function getStance(
  look: Look,
  build: Build,
  sleeve: Sleeve,
  isHoldingItem: boolean,
): Stance {
  if (sleeve.cut === 'haori') {
    return ['hip', 'hip'];
  }
  if (hasDrape(sleeve)) {
    const gesture = build.gender === 'female' && !isHoldingItem ? 'clasped' : 'hanging';
    return [gesture, gesture];
  }
  if (isHoldingItem) {
    return ['hanging', build.age === 'elder' ? 'behind' : 'hanging'];
  }
  if (look.accessories.includes('backpack')) {
    return ['chest', 'hanging'];
  }
  if (build.age === 'elder') {
    return build.gender === 'female' ? ['clasped', 'clasped'] : ['behind', 'behind'];
  }
  return STANCES_BY_FACE[look.face];
}

export function drawArm(skin: SkinTone, sleeve: Sleeve, gesture: Gesture): Arm {
  return gesture === 'hanging' || gesture === 'gripping'
    ? drawStraightArm(skin, sleeve, gesture === 'gripping')
    : drawBentArm(skin, sleeve, gesture);
}
