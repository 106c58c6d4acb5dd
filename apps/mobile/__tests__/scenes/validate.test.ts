import { createSpots } from '../../scripts/art/geometry';
import { listSceneErrors } from '../../scripts/art/pipeline/validate';
import type { Scene } from '../../src/data/scenes';

const SPOTS = createSpots([100, 200, 300, 400, 500, 600, 700, 800, 900, 1000, 1100, 1200]);
const FREE_RECT = { x: 1500, y: 500, width: 80, height: 80 };
const RECT_AT_FIRST_SPOT = { ...FREE_RECT, x: 60 };
const SPRITE = { ...FREE_RECT, source: 'sprite-cat', pivot: { x: 0.5, y: 1 } };
const VALID_SCENE: Scene<string> = {
  width: 2000,
  height: 800,
  sky: { topColor: '#000000', horizonColor: '#FFFFFF' },
  layers: [],
  startX: 1300,
  walkLine: { y: 662, minX: 65, maxX: 1935 },
  spots: SPOTS,
  sprites: { cat: SPRITE },
  sign: null,
  gate: null,
};

test('accepts a scene whose targets are apart', () => {
  expect(listSceneErrors(VALID_SCENE)).toEqual([]);
});

test.each<[string, Partial<Scene<string>>, RegExp]>([
  [
    'a spot over a sprite',
    { sprites: { cat: { ...SPRITE, ...RECT_AT_FIRST_SPOT } } },
    /spot 0 .* overlaps cat/,
  ],
  [
    'a spot over the sign',
    { sign: { ...RECT_AT_FIRST_SPOT, inkColor: '#000000' } },
    /spot 0 .* overlaps sign/,
  ],
  ['a spot over the gate', { gate: RECT_AT_FIRST_SPOT }, /spot 0 .* overlaps gate/],
  ['overlapping sprites', { sprites: { cat: SPRITE, dog: SPRITE } }, /cat .* overlaps dog/],
  ['a small target', { sprites: { cat: { ...SPRITE, height: 61 } } }, /minimum tap size/],
  ['a target under the header', { sprites: { cat: { ...SPRITE, y: 109 } } }, /safe area/],
  ['a target under the quest panel', { sprites: { cat: { ...SPRITE, y: 591 } } }, /safe area/],
  ['a target past the right edge', { sprites: { cat: { ...SPRITE, x: 1921 } } }, /safe area/],
  ['a missing spot', { spots: SPOTS.slice(1) }, /expected 12 spots, found 11/],
  ['unordered spots', { spots: [...SPOTS].reverse() }, /not ordered/],
  ['a start on a spot', { startX: 110 }, /avatar at startX 110 overlaps/],
  ['a start off the walk line', { startX: 1990 }, /outside the walk line/],
])('rejects %s', (_, overrides, expectedError) => {
  expect(listSceneErrors({ ...VALID_SCENE, ...overrides })).toEqual([
    expect.stringMatching(expectedError),
  ]);
});
