import fc from 'fast-check';
import { createSeededRandom } from '../../scripts/seededRandom';
import type { TilePuzzle } from '../../src/data/types';
import { getBuiltSentence, isAcceptedOrder, shuffleTiles } from '../../src/game/dialogue/tiles';
import { buildToken } from './fixtures';
import { TILE_LINE } from './storyLines';

function buildPuzzle(texts: string[], acceptedOrders: number[][]): TilePuzzle {
  return {
    ...TILE_LINE.value.puzzle,
    tiles: texts.map(text => [buildToken(text)]),
    acceptedOrders,
  };
}

const PUZZLE = buildPuzzle(
  ['わたしは', 'きょう', 'いきます', 'あした'],
  [
    [0, 1, 2],
    [1, 0, 2],
  ],
);

test.each([
  ['the first order', [0, 1, 2], true],
  ['another listed order', [1, 0, 2], true],
  ['an unlisted order', [2, 1, 0], false],
  ['an incomplete answer', [0, 1], false],
  ['an answer followed by a distractor', [0, 1, 2, 3], false],
])('%s, %j, is accepted: %s', (_, order, expected) => {
  expect(isAcceptedOrder(PUZZLE, order)).toBe(expected);
});

test('identical tiles are interchangeable', () => {
  const puzzle = buildPuzzle(['わたし', 'の', 'ねこ', 'の', 'なまえ'], [[0, 1, 2, 3, 4]]);
  expect(isAcceptedOrder(puzzle, [0, 3, 2, 1, 4])).toBe(true);
});

describe('the built sentence', () => {
  const tokens = [
    buildToken('きょう'),
    buildToken('、', '、', { kind: 'punctuation' }),
    buildToken('わたしは'),
    buildToken('いきます'),
  ];
  const alternative = { ...PUZZLE.sentence, tokens };
  const activity = { ...TILE_LINE.value, puzzle: PUZZLE, alternatives: [alternative] };

  test('is the alternative that the order spells', () => {
    expect(getBuiltSentence(activity, [1, 0, 2])).toBe(alternative);
  });

  test("is the puzzle's own sentence for the first order", () => {
    expect(getBuiltSentence(activity, [0, 1, 2])).toBe(PUZZLE.sentence);
  });
});

const anyBank = fc.nat().map(seed => shuffleTiles(PUZZLE, createSeededRandom(seed)));

test('the bank holds each tile once', () => {
  const property = fc.property(anyBank, bank => {
    expect([...bank].sort()).toEqual([0, 1, 2, 3]);
  });
  fc.assert(property, { seed: 1 });
});

test('the bank never starts with an answer', () => {
  const property = fc.property(anyBank, bank => {
    expect(isAcceptedOrder(PUZZLE, bank.slice(0, 3))).toBe(false);
  });
  fc.assert(property, { seed: 1 });
});
