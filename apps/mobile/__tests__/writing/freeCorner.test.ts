import { findFreeCorner } from '../../src/game/writing/freeCorner';

const RADIUS = 14;
const TOP_RIGHT = { vertical: 'top', horizontal: 'right' };

test('the top right corner is chosen when it is free', () => {
  expect(findFreeCorner('一', RADIUS)).toEqual(TOP_RIGHT);
});

test.each([...'がざぜだばぱガパ'])('the corner that holds the mark of %s is avoided', glyph => {
  expect(findFreeCorner(glyph, RADIUS)).not.toEqual(TOP_RIGHT);
});
