/** Legs and footwear on the template body, standing or in a walking frame. */
import { getClampedFraction, HIP_Y } from './builds';
import { LEATHER, WHITE, type SkinTone, type Tone } from './palette';
import {
  drawPair,
  fillPath,
  fillRect,
  mirrorShapes,
  strokePath,
  transformShapes,
  translateShapes,
  type Shape,
} from './shapes';

export const POSES = ['stand', 'walk-1', 'walk-2'] as const;
export type Pose = (typeof POSES)[number];

export interface Legwear {
  /** `bare` is for a skirt, and `robe` for a long or narrow garment that shortens the stride. */
  cut: 'trousers' | 'shorts' | 'cropped' | 'hakama' | 'socks' | 'bare' | 'robe';
  tone: Tone;
  stripeColor?: string;
}

export interface Footwear {
  kind: 'sneakers' | 'shoes' | 'boots' | 'zori' | 'geta';
  tone: Tone;
}

const LEG_X = 9.6;
const ANKLE_Y = 222;

interface LegOffsets {
  footX: number;
  kneeX: number;
  lift: number;
  /** The slope of the sole; a positive value points the toes down. */
  tilt: number;
}

/** The rear and the front leg of a figure that walks to the right. */
const WALK_OFFSETS: Record<Exclude<Pose, 'stand'>, LegOffsets[]> = {
  'walk-1': [
    { footX: -14, kneeX: 3, lift: 4.6, tilt: 0.4 },
    { footX: 11, kneeX: 3, lift: 1, tilt: -0.25 },
  ],
  'walk-2': [
    { footX: 0, kneeX: 11, lift: 11, tilt: 0.5 },
    { footX: -5, kneeX: 0, lift: 0, tilt: 0 },
  ],
};

function drawFoot(skin: SkinTone, { kind, tone }: Footwear): Shape[] {
  const sandalFoot = '-4,220! 4,220! 4.6,226 9.6,229.6 9.4,232.6! -5.4,232.6! -5.6,228';
  const thong = strokePath(tone.shadow, 1.7, '-4.4,230! -1,226.4 2,231.4! 4,227 7.6,229.6!');
  const upper = '-4.8,223! 0,226 4.8,223! 7,226.4 12,229 12,234! -6.2,234! -6.6,228';
  const sole = '-6.4,232.8! 12.2,232.8! 12.6,236 9,236! -6.2,236!';
  switch (kind) {
    case 'sneakers':
      return [
        fillPath(tone.base, upper),
        fillPath(WHITE.base, sole),
        fillPath(WHITE.base, '3.6,233! 5,228.4 10.6,228.4 12.2,233!'),
      ];
    case 'shoes':
      return [fillPath(tone.base, upper), fillPath(tone.shadow, sole)];
    case 'boots':
      return [
        fillPath(tone.base, '-7.4,207! 7.6,207! 6,225! 12,228.6 12,234! -6.4,234!'),
        fillPath(tone.shadow, sole),
        fillRect(tone.shadow, -7.8, 206, 15.8, 3.4),
      ];
    case 'zori':
      return [fillPath(WHITE.base, sandalFoot), fillPath(tone.shadow, sole), thong];
    case 'geta':
      return [
        fillPath(skin.base, sandalFoot),
        fillPath(
          LEATHER.base,
          '-6.6,231.6! 11,231.6! 11,234! 8,234! 8,236.6! 5,236.6! 5,234! -1,234! -1,236.6! -4,236.6! -4,234! -6.6,234!',
        ),
        thong,
      ];
  }
}

function drawLegwear({ cut, tone, stripeColor }: Legwear): Shape[] {
  switch (cut) {
    case 'trousers':
      return [
        fillPath(
          tone.base,
          '-10,138! 9.4,138! 10.2,156 7.8,190 6.4,225! -6,225! -7,190 -8.6,163! -10,161!',
        ),
        fillPath(tone.shadow, '-9.6,160! -5,166 -3.6,190 -3,225! -6,225! -7,190 -8.6,163!'),
        ...(stripeColor ? [strokePath(stripeColor, 1.7, '7.6,154! 5.6,190 4.2,221!')] : []),
      ];
    case 'shorts':
      return [
        fillPath(tone.base, '-10,138! 9.4,138! 10.4,156 10,187! -7.8,188! -8.6,163! -10,161!'),
        fillPath(tone.shadow, '-8,184! 10.2,183! 10.2,188! -7.8,189!'),
      ];
    case 'cropped':
      return [
        fillPath(
          tone.base,
          '-10,138! 9.4,138! 11,160 10.6,204 5.6,216! -5.4,216! -9,204 -8.6,163! -10,161!',
        ),
        fillPath(
          tone.shadow,
          '-9,162! -4.4,170 -4.6,204 -2,213! 6.4,213! 5.4,217! -5.4,217! -9,204',
        ),
      ];
    case 'hakama':
      return [
        fillPath(tone.base, '-10,140! 10.6,140! 19.6,223! 6,226 -10,224!'),
        fillPath(tone.shadow, '4,142! 12,224.4! 8.6,224.8!'),
        fillPath(tone.shadow, '-3,142! 2,225! -1.2,224.8!'),
        fillPath(tone.shadow, '-9.6,142! -6.6,224.3! -9.6,224!'),
      ];
    case 'socks':
      return [fillPath(tone.base, '-5.6,201! 6,201! 4,218 4.4,224! 0,226 -4.4,224! -4,218')];
    case 'bare':
    case 'robe':
      return [];
  }
}

/** One leg in `clothing`, centred on x = 0, with its toes to the right. */
function drawLeg(skin: SkinTone, clothing: Shape[], footwear: Footwear): Shape[] {
  const bareLeg = fillPath(
    skin.base,
    '-5,174! 6,174! 5.4,192 6,203 3.6,219 4,227! -4,227! -3.6,219 -5.6,203 -5,192',
  );
  const foot = drawFoot(skin, footwear);
  return footwear.kind === 'boots'
    ? [bareLeg, ...clothing, ...foot]
    : [bareLeg, ...foot, ...clothing];
}

/** `direction` is 1 for a figure that faces right and -1 for one that faces left. */
export function drawLegs(
  skin: SkinTone,
  legwear: Legwear,
  footwear: Footwear,
  pose: Pose,
  direction: number,
): Shape[] {
  const clothing = drawLegwear(legwear);
  const leg = drawLeg(skin, clothing, footwear);
  if (pose === 'stand') {
    return drawPair(...translateShapes(leg, LEG_X, 0));
  }
  const rearLeg = drawLeg(skin, mirrorShapes(clothing), footwear);
  const strideScale = legwear.cut === 'robe' || legwear.cut === 'hakama' ? 0.4 : 1;
  return WALK_OFFSETS[pose].flatMap(({ footX, kneeX, lift, tilt }, index) =>
    transformShapes(index === 0 ? rearLeg : leg, (x, y) => {
      const hipX = index === 0 ? -LEG_X : LEG_X;
      const progress = getClampedFraction(y, HIP_Y, ANKLE_Y);
      const offsetX = footX * progress + kneeX * Math.sin(progress * Math.PI);
      return [
        direction * (hipX + x + offsetX * strideScale),
        y + (x * tilt - lift) * progress * strideScale,
      ];
    }),
  );
}
