/** The drawings of whole figures and portraits. */
import fc from 'fast-check';
import svgpath from 'svgpath';
import { getAppearance } from '../../src/components/people/drawing/appearance';
import { drawBody } from '../../src/components/people/drawing/body';
import { drawFigure, drawPortrait, type Drawing } from '../../src/components/people/drawing/figure';
import { POSES } from '../../src/components/people/drawing/legs';
import {
  ACCESSORIES,
  BODY_TYPES,
  EXPRESSIONS,
  FACES,
  HAIR_COLORS,
  HAIR_STYLES,
  OUTFIT_COLORS,
  OUTFITS,
  SKIN_TONES,
  type Look,
} from '../../src/data/types/look';
import { BASE_LOOK, createLookArbitrary } from './looks';

const SAMPLING = { seed: 4, numRuns: 150 };

function countDistinct(drawings: Drawing[]) {
  return new Set(drawings.map(drawing => JSON.stringify(drawing.paths))).size;
}

function drawVariant(overrides: Partial<Look>) {
  return drawFigure({ ...BASE_LOOK, ...overrides });
}

/** Lists the end point of every path segment. */
function listPoints({ paths }: Drawing) {
  const points: { x: number; y: number }[] = [];
  svgpath(paths.map(path => path.d).join('')).iterate((_segment, _index, x, y) => {
    points.push({ x, y });
  });
  return points.slice(1);
}

function getTopY(drawing: Drawing) {
  return Math.min(...listPoints(drawing).map(point => point.y));
}

describe('every value has its own drawing', () => {
  test.each([
    ['body', BODY_TYPES],
    ['skin', SKIN_TONES],
    ['face', FACES],
    ['hair', HAIR_STYLES],
    ['hairColor', HAIR_COLORS],
    ['outfit', OUTFITS],
    ['outfitColor', OUTFIT_COLORS],
  ])('%s', (part, values) => {
    expect(countDistinct(values.map(value => drawVariant({ [part]: value })))).toBe(values.length);
  });

  test('accessories', () => {
    const drawings = ACCESSORIES.map(accessory => drawVariant({ accessories: [accessory] }));
    expect(countDistinct([drawFigure(BASE_LOOK), ...drawings])).toBe(ACCESSORIES.length + 1);
  });

  test('expressions on each face', () => {
    const drawings = FACES.flatMap(face =>
      EXPRESSIONS.map(expression => drawPortrait({ ...BASE_LOOK, face }, expression)),
    );
    expect(countDistinct(drawings)).toBe(FACES.length * EXPRESSIONS.length);
  });

  test('poses in each direction', () => {
    const drawings = POSES.flatMap(pose => [
      drawFigure(BASE_LOOK, 'neutral', 'left', pose),
      drawFigure(BASE_LOOK, 'neutral', 'right', pose),
    ]);
    expect(countDistinct(drawings)).toBe(POSES.length * 2);
  });
});

test.each([
  ['girl', 'woman'],
  ['boy', 'man'],
  ['older-woman', 'woman'],
  ['older-man', 'man'],
] as const)('%s is shorter than %s', (shorterBody, tallerBody) => {
  expect(getTopY(drawVariant({ body: shorterBody }))).toBeGreaterThan(
    getTopY(drawVariant({ body: tallerBody })),
  );
});

test('a kimono is not mirrored when its wearer faces left', () => {
  const look: Look = { ...BASE_LOOK, outfit: 'kimono' };
  const drawFacing = (direction: number) =>
    new Set(drawBody(getAppearance(look), look, 'stand', direction).back);
  expect(drawFacing(-1)).toEqual(drawFacing(1));
});

test('only one of two hats is drawn', () => {
  expect(drawVariant({ accessories: ['cap', 'helmet'] })).toEqual(
    drawVariant({ accessories: ['helmet'] }),
  );
});

test.each(HAIR_STYLES)('%s hair does not rise above a headscarf', hair => {
  const expectedTopY = getTopY(drawVariant({ hair: 'bald', accessories: ['headscarf'] }));
  expect(getTopY(drawVariant({ hair, accessories: ['headscarf'] }))).toBe(expectedTopY);
});

test('any figure stays inside its view box', () => {
  fc.assert(
    fc.property(createLookArbitrary(6), fc.constantFrom(...POSES), (look, pose) => {
      const drawing = drawFigure(look, 'neutral', 'right', pose);
      const [left, top, width, height] = drawing.viewBox.split(' ').map(Number);
      const outsidePoints = listPoints(drawing).filter(
        ({ x, y }) => !(x >= left && x <= left + width && y >= top && y <= top + height),
      );
      expect(outsidePoints).toEqual([]);
    }),
    SAMPLING,
  );
});

test('figures with up to two accessories average at most 35 paths', () => {
  const looks = fc.sample(createLookArbitrary(2), SAMPLING);
  const pathCount = looks.flatMap(look => drawFigure(look).paths).length;
  expect(pathCount / looks.length).toBeLessThanOrEqual(35);
});
