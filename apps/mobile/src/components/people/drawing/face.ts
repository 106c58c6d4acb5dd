/** The head and its features. The origin is the centre of the head, which is 43 wide and 49 tall. */
import type { Expression, Look } from '../../../data/types/look';
import type { Appearance } from './appearance';
import { INK, WHITE, type SkinTone } from './palette';
import {
  drawPair,
  fillEllipse,
  fillPath,
  fillSymmetric,
  rotateShapes,
  strokePath,
  translateShapes,
  type Shape,
} from './shapes';

type Face = Look['face'];

const EYE_X = 9;
const EYE_Y = 4.5;
const LINE_WIDTH = 1.3;
const WRINKLE_WIDTH = 0.8;
const WATER_COLOR = '#8FCDEB';
const TONGUE_COLOR = '#EE8A80';

const JAW_WIDTHS: Record<Face, number> = {
  round: 14,
  gentle: 11,
  bright: 10.5,
  sharp: 8,
  sleepy: 13,
  freckled: 12,
};

const BROW_OUTLINES: Record<Expression, string> = {
  neutral: '5.8,-3.2! 9.2,-4.8 12.8,-3!',
  happy: '5.8,-3.8! 9.2,-6 12.8,-3.6!',
  surprised: '5.8,-5.4! 9.2,-8.2 12.8,-5!',
  worried: '5,-5.6! 8,-3 12.8,-2.8!',
  sad: '5,-4.2! 9,-1.8 13.2,-1!',
  stern: '4.6,-1.2! 9,-3 13.2,-4.6!',
};

/** The eye on the right of the picture, centred on the origin. */
const OPEN_EYES: Record<Face, Shape[]> = {
  round: [fillEllipse(INK, 0, 0, 2.7, 3.1), fillEllipse(WHITE.base, -0.7, -1.1, 0.9)],
  gentle: [
    fillEllipse(INK, 0, 0.4, 2.2, 2.4),
    strokePath(INK, LINE_WIDTH, '-2.8,-1! 0.4,-3 3.8,0.2!'),
    fillEllipse(WHITE.base, -0.6, -0.3, 0.65),
  ],
  bright: [
    fillEllipse(WHITE.base, 0.3, 0, 3.9, 3.7),
    fillEllipse(INK, -0.1, 0, 2.9, 3.6),
    strokePath(INK, LINE_WIDTH, '-3.2,-1.8! -1.6,-3.8 2.4,-3.8 4.2,-1!'),
    fillEllipse(WHITE.base, -1, -1.3, 1.1),
    fillEllipse(WHITE.base, 1, 1.6, 0.55),
  ],
  sharp: [
    fillPath(WHITE.base, '-3.6,0.4! -1,-2.2 4.4,-1.8! 3.4,2.4 -2,2.4'),
    fillEllipse(INK, 0, 0.2, 2.1),
    strokePath(INK, LINE_WIDTH, '-3.6,0! -1,-2 4.6,-2!'),
  ],
  sleepy: [
    fillSymmetric(INK, '2.5,0! 2.3,2.9'),
    strokePath(INK, LINE_WIDTH, '-3.4,0! 0,-0.6 3.8,0.3!'),
  ],
  freckled: [fillEllipse(INK, 0, 0, 2.1, 3.1), fillEllipse(WHITE.base, -0.5, -1.2, 0.75)],
};

const EXPRESSION_EYES: Partial<Record<Expression, Shape[]>> = {
  happy: [strokePath(INK, 1.7, '-3.2,1! -1.6,-1.8 1.6,-1.8 3.2,1!')],
  surprised: [
    fillEllipse(WHITE.base, 0, -0.2, 3.9, 4.3),
    fillEllipse(INK, -0.2, -0.1, 2.2, 2.6),
    strokePath(INK, LINE_WIDTH, '-3.4,-2.2! -1.8,-4.5 1.8,-4.5 3.6,-1.8!'),
  ],
  sad: [
    fillPath(INK, '-2.5,-1.4! 2.5,0! 2.4,3.4 -2.8,3.4'),
    strokePath(INK, LINE_WIDTH, '-2.8,-1.5! 0,-1.2 3.8,0.6!'),
    fillEllipse(WHITE.base, -0.6, 1.4, 0.8),
  ],
  stern: [
    fillPath(INK, '-2.4,-0.2! 2.4,-1.6! 2.7,2.9 -2.3,2.9'),
    strokePath(INK, LINE_WIDTH, '-3.4,0! 3.8,-1.9!'),
  ],
};

function drawEyes({ build }: Appearance, face: Face, expression: Expression): Shape[] {
  const eye = EXPRESSION_EYES[expression] ?? OPEN_EYES[face];
  const lashes =
    build.gender === 'female' ? [fillPath(INK, '1.6,-1.6! 3.6,-1.2 5.6,-2.8! 4.8,0.2 2,0.4!')] : [];
  return drawPair(...translateShapes([...lashes, ...eye], EYE_X, EYE_Y));
}

function drawDroplet(x: number, y: number): Shape[] {
  return translateShapes(
    rotateShapes([fillSymmetric(WATER_COLOR, '0,-3.4! 2.4,0.6 1.4,2.6')], -8, 0, 0),
    x,
    y,
  );
}

function drawMouth({ line }: SkinTone, expression: Expression): Shape[] {
  switch (expression) {
    case 'neutral':
      return [strokePath(line, LINE_WIDTH, '-3.8,15! 0,18.2 3.8,15!')];
    case 'happy':
      return [
        fillSymmetric(line, '0,14.4! 5.4,13.8! 4.4,20.8'),
        fillSymmetric(WHITE.base, '0,14.7! 4.3,14.3! 3.6,16'),
        fillEllipse(TONGUE_COLOR, 0, 19.2, 2.5, 1.3),
      ];
    case 'surprised':
      return [fillEllipse(line, 0, 17.2, 2.5, 3.2), fillEllipse(TONGUE_COLOR, 0, 18.8, 1.6, 1.1)];
    case 'worried':
      return [
        strokePath(line, LINE_WIDTH, '-3.8,17! -1.8,15.2 1,17.6 3.6,16.2!'),
        ...drawDroplet(16.4, 0),
      ];
    case 'sad':
      return [
        strokePath(line, LINE_WIDTH, '-3.4,17.8! 0,14.6 3.4,17.8!'),
        ...drawDroplet(-11, 11.4),
      ];
    case 'stern':
      return [strokePath(line, LINE_WIDTH, '-4,16.9! 0,15.7 4,16.9!')];
  }
}

function drawAgeLines({ build, skin }: Appearance): Shape[] {
  const outlines = {
    child: [],
    young: [],
    adult: build.gender === 'male' ? ['7,9.2! 9,9.9 11.2,9.2!'] : [],
    elder: [
      '5,11.6! 8,14 7.8,18!',
      '14.4,5! 16.6,4.6!',
      '14,7! 16,8!',
      '6.6,8.8! 9,10 11.6,8.8!',
      '0,-8.4! 3,-8.4 6,-7.8!',
      '0,-11! 4,-11 7.5,-10.3!',
    ],
  }[build.age];
  return drawPair(...outlines.map(outline => strokePath(skin.shadow, WRINKLE_WIDTH, outline)));
}

function drawCheeks({ build, skin }: Appearance, face: Face): Shape[] {
  const isGrownMan = build.gender === 'male' && (build.age === 'adult' || build.age === 'elder');
  const blush = isGrownMan ? [] : [fillEllipse(skin.blush, 12.6, 11.6, 3.7, 2.4)];
  const frecklePositions =
    face === 'freckled'
      ? [
          [8.4, 10.6],
          [11.2, 12.2],
          [13.4, 10.2],
          [5.6, 9.4],
        ]
      : [];
  return drawPair(...blush, ...frecklePositions.map(([x, y]) => fillEllipse(skin.line, x, y, 0.5)));
}

export function drawFeatures(appearance: Appearance, face: Face, expression: Expression): Shape[] {
  const { build, skin, hair } = appearance;
  const isMan = build.gender === 'male' && build.age !== 'child';
  return [
    ...drawCheeks(appearance, face),
    ...drawAgeLines(appearance),
    fillSymmetric(skin.shadow, isMan ? '1.2,8.6 3.2,11.2 1,12.4' : '0.9,9.4 2.1,11 0.7,11.9'),
    ...drawEyes(appearance, face, expression),
    ...drawPair(strokePath(hair.brow, isMan ? 2.2 : LINE_WIDTH, BROW_OUTLINES[expression])),
    ...drawMouth(skin, expression),
  ];
}

export function drawSkull({ build, skin }: Appearance, face: Face): Shape[] {
  const hasSquareJaw = build.gender === 'male' && build.age !== 'child';
  const jaw = `${hasSquareJaw ? '20.6,18.5' : '21.4,15'} ${JAW_WIDTHS[face]},${hasSquareJaw ? 25.4 : 24}`;
  return [
    ...drawPair(fillEllipse(skin.base, 21.8, 6.5, 3.8, 4.8)),
    fillSymmetric(skin.base, `11,-24.5 21.8,-13 ${jaw}`),
    ...drawPair(fillEllipse(skin.shadow, 22.6, 6.6, 1.5, 2.6)),
  ];
}
