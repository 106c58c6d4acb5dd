/** The head and its features. The origin is the centre of the head, which is 43 wide and 50 tall. */
import type { Expression, Look } from '../../../data/types/look';
import type { Appearance } from './appearance';
import { isMan } from './builds';
import { drawEyes } from './eyes';
import { WHITE, type SkinTone } from './palette';
import {
  drawPair,
  fillEllipse,
  fillPath,
  fillSymmetric,
  strokePath,
  translateShapes,
  type Shape,
} from './shapes';

type Face = Look['face'];

const LIP_WIDTH = 1.3;
const WRINKLE_WIDTH = 0.8;
const MOUSTACHE_CLEARANCE = 1.4;
const SWEAT_COLOR = '#8FCDEB';
const TONGUE_COLOR = '#EE8A80';

const JAW_OUTLINES: Record<Face, [soft: string, angular: string]> = {
  round: ['22,14 10.6,24.2', '22,17 11.6,25.4'],
  gentle: ['21.4,13 12,22.6 2,24.8', '21,16 12,24 3,25.8'],
  bright: ['21.6,13 11,22.4 1.6,24.6', '21,15.6 11,23.6 3,25.8'],
  sharp: ['21,12 10,22 1.4,25.6', '21,12 18,18 8,25.4 2.6,26.4'],
  sleepy: ['21.4,14.6 9,24.6', '21,13 19.6,21 8,26'],
  freckled: ['21.8,13.4 8.6,24.4', '21,17 9,25.6'],
};

const SMILE_OUTLINES: Record<Face, string> = {
  round: '-3.8,15! 0,18.4 3.8,15!',
  gentle: '-3.4,15.4! 0,17.8 3.4,15.4!',
  bright: '-5,14.6! 0,19.4 5,14.6!',
  sharp: '-3.8,15.8! 0,17.6 3.8,15.6!',
  sleepy: '-3,15.8! 0,17.8 3,15.8!',
  freckled: '-3.8,15.6! 1,18.6 4.6,14.6!',
};

const WRINKLE_OUTLINES = [
  '6,12.6! 8,14.4 7.8,17.4!',
  '14.8,5.2! 16.8,5!',
  '14.2,7! 16,8!',
  '6.8,9! 9,9.9 11.2,9!',
  '0,-9.4! 3,-9.4 6,-8.8!',
  '0,-12! 2,-12 4,-11.7!',
];
const FRECKLE_POSITIONS = [
  [8.6, 10.6],
  [11.2, 12.4],
  [13.4, 10.4],
];

function drawMouth({ line }: SkinTone, face: Face, expression: Expression): Shape[] {
  switch (expression) {
    case 'neutral':
      return [strokePath(line, LIP_WIDTH, SMILE_OUTLINES[face])];
    case 'happy':
      return [
        fillSymmetric(line, '0,14.4! 5.4,13.8! 4.4,20.8'),
        fillSymmetric(WHITE.base, '0,14.7! 4.3,14.3! 3.6,16'),
        fillEllipse(TONGUE_COLOR, 0, 19.2, 2.5, 1.3),
      ];
    case 'surprised':
      return [fillEllipse(line, 0, 17.2, 2.5, 3), fillEllipse(TONGUE_COLOR, 0, 18.6, 1.6, 1.1)];
    case 'worried':
      return [
        strokePath(line, LIP_WIDTH, '-3.6,17! -1.6,15.6 1,17.2 3.4,16.4!'),
        fillPath(SWEAT_COLOR, '17,-5! 19.6,-0.6 18.4,1.4 15.6,1.4 14.6,-0.6'),
      ];
    case 'sad':
      return [strokePath(line, LIP_WIDTH, '-3.2,17.6! 0,15 3.2,17.6!')];
    case 'stern':
      return [strokePath(line, LIP_WIDTH, '-4,16.8! 0,16 4,16.8!')];
  }
}

function drawComplexion({ build, skin }: Appearance, face: Face): Shape[] {
  const hasBlush = !isMan(build) || face === 'round' || face === 'bright';
  return drawPair(
    ...(hasBlush ? [fillEllipse(skin.blush, 12.4, 11.6, 3.6, 2.3)] : []),
    ...(face === 'freckled'
      ? FRECKLE_POSITIONS.map(([x, y]) => fillEllipse(skin.line, x, y, 0.45))
      : []),
    ...(build.age === 'elder'
      ? WRINKLE_OUTLINES.map(outline => strokePath(skin.shadow, WRINKLE_WIDTH, outline))
      : []),
  );
}

export function drawFeatures(
  appearance: Appearance,
  { face, accessories }: Look,
  expression: Expression,
): Shape[] {
  const { build, skin } = appearance;
  const mouthOffsetY = accessories.includes('moustache') ? MOUSTACHE_CLEARANCE : 0;
  const nose = isMan(build) ? '1.2,8.6 3.2,11.2 1,12.4' : '0.9,9.4 2.1,11 0.7,11.9';
  return [
    ...drawComplexion(appearance, face),
    fillSymmetric(skin.shadow, nose),
    ...drawEyes(appearance, face, expression),
    ...translateShapes(drawMouth(skin, face, expression), 0, mouthOffsetY),
  ];
}

export function drawSkull({ build, skin }: Appearance, face: Face): Shape[] {
  const [softJaw, angularJaw] = JAW_OUTLINES[face];
  return [
    ...drawPair(fillEllipse(skin.base, 21.8, 6.5, 3.8, 4.8)),
    fillSymmetric(skin.base, `9.4,-25 21.8,-12 ${isMan(build) ? angularJaw : softJaw}`),
    ...drawPair(fillEllipse(skin.shadow, 22.6, 6.6, 1.5, 2.6)),
  ];
}
