/** The small drawings that stand on the map's land, each with its base at the origin. */
import type { RandomSource } from '../../src/lib/random';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  FOLIAGE_TONES,
  shadeColor,
  type Foliage,
  type Markup,
} from '../art/kit';
import { MAP_RECT } from './geography';

const GROUND_SHADOW = '#3E6B4A26';

export function drawMountain(hasSnow: boolean): Markup {
  const color = hasSnow ? '#8FA9A8' : '#7FAE78';
  return [
    drawEllipse(2, 0, 31, 5, GROUND_SHADOW),
    drawPath('M-28 0L-16 -19 -12 -17 -2 -35Q0 -37 2 -35L28 0Q0 5 -28 0z', color),
    drawPath('M0 -36L2 -35 28 0Q16 2 5 2.5L8 -9 1 -17 4 -25z', shadeColor(color, 0.18)),
    hasSnow && drawPath('M-2 -35Q0 -37 2 -35L11.5 -22 5 -24 1 -19 -3 -24 -10 -21z', '#F8FBFD'),
  ];
}

export function drawFuji(): Markup {
  return [
    drawEllipse(2, 0, 66, 8, GROUND_SHADOW),
    drawPath('M-62 0Q-26 -24 -11 -70h22Q26 -24 62 0Q0 11 -62 0z', '#7C97C8'),
    drawPath('M4 -70h7Q26 -24 62 0Q42 4 20 5Q8 -30 4 -70z', '#667EB3'),
    drawPath(
      'M-11 -70l6 -2 5 2 6 -2 5 2Q15 -56 23 -42l-9 -4 -4 10 -7 -9 -6 11 -5 -11 -8 7v-9l-7 5Q-15 -56 -11 -70z',
      '#FFFFFF',
    ),
    drawPath('M6 -72l5 2Q15 -56 23 -42l-9 -4 -4 10Q5 -54 6 -72z', '#DCE5F5'),
  ];
}

function drawConifer(): Markup {
  const { base, shadow } = FOLIAGE_TONES.summer;
  return [
    drawRect(-1, -4, 2, 4, '#7A5B45'),
    drawPath('M0 -20L5 -11H3L7 -3H-7L-3 -11H-5z', base),
    drawPath('M0 -20L5 -11H3L7 -3H0z', shadow),
  ];
}

function drawRoundTree(foliage: Foliage): Markup {
  const { base, shadow, light } = FOLIAGE_TONES[foliage];
  return [
    drawRect(-1, -6, 2, 6, '#7A5B45'),
    drawCircle(0, -11, 7.4, shadow),
    drawCircle(-1, -12, 6, base),
    drawCircle(-2.6, -14, 2.6, light),
  ];
}

function drawFarmhouse(): Markup {
  return [
    drawRect(-6, -6, 12, 6, '#FBF3E0'),
    drawRect(-1.5, -4.5, 3, 4.5, '#7A5B45'),
    drawPath('M-9 -6L-5 -13H5L9 -6z', '#59627C'),
  ];
}

/** The journey starts in spring in the east, and ends in autumn in the west. */
function pickGroveMember(x: number, random: RandomSource): Markup {
  const roll = random();
  if (roll < 0.08) {
    return drawFarmhouse();
  }
  if (roll < 0.5) {
    return drawConifer();
  }
  if (roll < 0.68) {
    return drawRoundTree('spring');
  }
  const autumnFoliage = roll < 0.84 ? 'gold' : 'red';
  return drawRoundTree(x > MAP_RECT.width / 2 ? 'blossom' : autumnFoliage);
}

export function drawGroveMember(x: number, random: RandomSource): Markup {
  return [drawEllipse(1, 0, 7, 2, GROUND_SHADOW), pickGroveMember(x, random)];
}
