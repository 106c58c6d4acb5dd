/** An arm that bends at the elbow. Each bone is drawn along +y from the origin, then aligned. */
import type { SkinTone } from '../palette';
import {
  fillEllipse,
  fillPath,
  fillRect,
  fillSymmetric,
  rotateShapes,
  strokePath,
  translateShapes,
  type Shape,
} from '../shapes';
import { hasDrape, SHOULDER_X, SHOULDER_Y, type Arm, type Sleeve } from './sleeves';

type Joint = [x: number, y: number];

const JOINTS = {
  chest: { elbow: [29, 123], wrist: [16.6, 119] },
  clasped: { elbow: [27, 123], wrist: [8, 141] },
  hip: { elbow: [39, 116], wrist: [25, 133] },
  behind: { elbow: [30.6, 120], wrist: [12, 142] },
  // Each of these indicates the body part that it is named after.
  head: { elbow: [44, 72], wrist: [27, 44] },
  eye: { elbow: [32, 104], wrist: [17, 74] },
  ear: { elbow: [42, 98], wrist: [28, 71] },
  tooth: { elbow: [30, 112], wrist: [19, 83] },
  throat: { elbow: [31, 118], wrist: [12, 97] },
  stomach: { elbow: [34, 121], wrist: [14, 132] },
  hand: { elbow: [31, 121], wrist: [42, 100] },
  leg: { elbow: [29, 125], wrist: [19, 156] },
} satisfies Record<string, { elbow: Joint; wrist: Joint }>;

export type BentGesture = keyof typeof JOINTS;

const SHOULDER: Joint = [SHOULDER_X, SHOULDER_Y];
const DRAPE_DEPTH = 36;
const DRAPE_SHADOW_OFFSET_X = -2;

function drawBone(
  [startX, startY]: Joint,
  [endX, endY]: Joint,
  draw: (length: number) => Shape[],
): Shape[] {
  const degrees = (Math.atan2(startX - endX, endY - startY) * 180) / Math.PI;
  const shapes = draw(Math.hypot(endX - startX, endY - startY));
  return translateShapes(rotateShapes(shapes, degrees, 0, 0), startX, startY);
}

function drawTaper(color: string, length: number, startRadius: number, endRadius: number): Shape[] {
  return [
    fillEllipse(color, 0, 0, startRadius),
    fillSymmetric(color, `${startRadius},0! ${endRadius},${length}!`),
  ];
}

function drawUpperArm(skin: SkinTone, { cut, tone, stripeColor }: Sleeve, length: number): Shape[] {
  const sleeveLength = cut === 'short' ? length * 0.7 : length;
  const endRadius = cut === 'long' ? 5.8 : 7;
  return [
    ...drawTaper(skin.base, length, 5, 4.4),
    ...drawTaper(tone.base, sleeveLength, 6.8, endRadius),
    fillPath(tone.shadow, `-3,6! -2.6,${sleeveLength}! -${endRadius},${sleeveLength}! -6.8,6!`),
    ...(stripeColor ? [strokePath(stripeColor, 1.7, `4.4,-2! 3.4,${length}!`)] : []),
  ];
}

function drawForearm(skin: SkinTone, { cut, tone, cuffColor }: Sleeve, length: number): Shape[] {
  const bareForearm = drawTaper(skin.base, length + 1, 4.4, 3.2);
  if (cut === 'short') {
    return bareForearm;
  }
  const [sleeveLength, endRadius] = cut === 'long' ? [length, 4.8] : [length * 0.6, 7.6];
  const startRadius = cut === 'long' ? 5.8 : 7;
  return [
    ...bareForearm,
    fillSymmetric(tone.shadow, `${startRadius},1! ${endRadius + 0.9},${sleeveLength + 0.6}!`),
    ...drawTaper(tone.base, sleeveLength, startRadius, endRadius - 0.6),
    ...(cuffColor ? [fillRect(cuffColor, -5, length - 3.4, 10, 4)] : []),
  ];
}

/** The deep sleeve of a kimono hangs straight down from the forearm. */
function drawDrape({ tone }: Sleeve, [elbowX, elbowY]: Joint, [wristX, wristY]: Joint): Shape[] {
  const outerX = elbowX + 7;
  const hemY = wristY + DRAPE_DEPTH;
  const topEdge = `${wristX},${wristY - 5}! ${elbowX - 6},${elbowY + 2} ${elbowX - 5},${elbowY - 8}!`;
  const hem = `${wristX + 5},${hemY} ${wristX + 1},${hemY - 14}`;
  const outerEdge = `${elbowX + 3},${elbowY - 8}! ${outerX + 1},${elbowY - 1} ${outerX + 2},${hemY - 18} ${outerX - 2},${hemY}`;
  const shadow = fillPath(
    tone.shadow,
    `${topEdge} ${outerX},${elbowY + 10}! ${outerX},${hemY + 2} ${hem}`,
  );
  return [
    ...translateShapes([shadow], DRAPE_SHADOW_OFFSET_X, 0),
    fillPath(tone.base, `${topEdge} ${outerEdge} ${hem}`),
  ];
}

function drawHand(skin: SkinTone, forearmLength: number): Shape[] {
  const hand = [
    fillPath(
      skin.base,
      '-3.2,0.4! 3.2,0.4! 5.4,5 4.4,11.6 -1,12.6 -4,10 -4.4,7.4! -6.4,6.4 -5.6,3',
    ),
    fillPath(skin.shadow, '-1,7.6! -0.6,12! -1.5,11.7!'),
    fillPath(skin.shadow, '1.8,7.6! 2.4,11.9! 1.5,12.1!'),
  ];
  return translateShapes(hand, 0, forearmLength);
}

export function drawBentArm(skin: SkinTone, sleeve: Sleeve, gesture: BentGesture): Arm {
  const { elbow, wrist } = JOINTS[gesture];
  const innerSleeve = fillPath(
    sleeve.tone.shadow,
    `14,${SHOULDER_Y}! ${elbow.join()}! ${wrist.join()}! 14,140!`,
  );
  const upperArm = [
    ...(hasDrape(sleeve) ? [innerSleeve] : []),
    ...drawBone(SHOULDER, elbow, length => drawUpperArm(skin, sleeve, length)),
    fillPath(sleeve.tone.base, '12,83! 23,85 26.6,89.4! 16,98!'),
  ];
  const forearm = hasDrape(sleeve)
    ? drawDrape(sleeve, elbow, wrist)
    : drawBone(elbow, wrist, length => drawForearm(skin, sleeve, length));
  if (gesture === 'behind') {
    return { back: [...upperArm, ...forearm], forearm: [], hand: [] };
  }
  const hand = drawBone(elbow, wrist, length => drawHand(skin, length));
  return { back: upperArm, forearm, hand };
}
