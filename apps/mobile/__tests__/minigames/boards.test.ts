import fc from 'fast-check';
import { createSeededRandom } from '../../scripts/seededRandom';
import { listItems } from '../../src/data/items';
import { drawTurn } from '../../src/game/minigames/kanaRush';
import {
  dealBoard,
  getTileState,
  PAIR_COUNT,
  tapTile,
  type Tile,
} from '../../src/game/minigames/kanjiMatch';
import { MIN_POOL_SIZES, selectPool } from '../../src/game/minigames/pool';
import { createContext, KANA_IDS } from '../questions/fixtures';
import { createWord } from '../support/items';

const KANJI_IDS = listItems()
  .filter(item => item.kind === 'kanji')
  .map(item => item.id);

describe('the pool', () => {
  const listGlyphs = (collectedIds: string[]) =>
    selectPool('kana', createContext(collectedIds)).map(item => item.jp);

  test.each(['kana', 'kanji'] as const)('of %s is filled with nothing collected', game => {
    expect(selectPool(game, createContext([]))).toHaveLength(MIN_POOL_SIZES[game]);
  });

  test('keeps the few characters that are collected', () => {
    expect(listGlyphs(['kana:ン'])).toContain('ン');
  });

  test('holds only collected characters once there are enough', () => {
    const collectedIds = KANJI_IDS.slice(-20);
    expect(selectPool('kanji', createContext(collectedIds)).map(item => item.id)).toEqual(
      collectedIds,
    );
  });

  test('leaves out the kana that have no sound', () => {
    expect(listGlyphs(KANA_IDS).join('')).not.toMatch(/[っゃァー]/);
  });
});

describe('Kana Rush', () => {
  function drawGlyphs(turnCount: number) {
    const context = createContext([]);
    const pool = selectPool('kana', context);
    const turns = [drawTurn(pool, context)];
    while (turns.length < turnCount) {
      turns.push(drawTurn(pool, context, turns.at(-1)));
    }
    return turns.map(turn => turn.question.item.jp);
  }

  test('asks every kana before any repeats', () => {
    expect(new Set(drawGlyphs(MIN_POOL_SIZES.kana)).size).toBe(MIN_POOL_SIZES.kana);
  });

  test('never asks a kana twice in a row', () => {
    expect(drawGlyphs(500).join('')).not.toMatch(/(.)\1/);
  });
});

describe('Kanji Match', () => {
  const pool = selectPool('kanji', createContext(KANJI_IDS));
  const board = dealBoard(pool, createSeededRandom(1));
  const [first, second] = board.columns.kanji;
  const firstKanji: Tile = { side: 'kanji', item: first };
  const firstMeaning: Tile = { side: 'meaning', item: first };
  const secondKanji: Tile = { side: 'kanji', item: second };

  function tapTiles(firstTile: Tile, ...otherTiles: Tile[]) {
    return otherTiles.reduce(
      (result, tile) => tapTile(result.board, tile),
      tapTile(board, firstTile),
    );
  }

  test('every collection gives a full board with no repeated meaning', () => {
    fc.assert(
      fc.property(fc.nat(KANJI_IDS.length), fc.nat(), (collectedCount, seed) => {
        const context = createContext(KANJI_IDS.slice(0, collectedCount));
        const { columns } = dealBoard(selectPool('kanji', context), createSeededRandom(seed));
        const meanings = columns.meaning.flatMap(item => item.meanings);
        return columns.meaning.length === PAIR_COUNT && new Set(meanings).size === meanings.length;
      }),
      { seed: 1 },
    );
  });

  test('synonyms are never on one board', () => {
    const synonyms = [createWord('言', 'げん', 'say'), createWord('話', 'わ', 'talk')];
    expect(dealBoard(synonyms, createSeededRandom(1)).columns.kanji).toHaveLength(1);
  });

  test('the next board has other kanji', () => {
    const { columns } = dealBoard(pool, createSeededRandom(1), board);
    expect(columns.kanji.filter(item => board.columns.kanji.includes(item))).toEqual([]);
  });

  test('a pair can be started from its meaning', () => {
    expect(tapTiles(firstMeaning, firstKanji).isCorrect).toBe(true);
  });

  test('the meaning of another kanji is a wrong answer', () => {
    expect(tapTiles(secondKanji, firstMeaning).isCorrect).toBe(false);
  });

  test('a tap in the same column moves the selection', () => {
    expect(tapTiles(firstKanji, secondKanji)).toMatchObject({
      board: { selectedTile: secondKanji },
      isCorrect: null,
    });
  });

  test('a second tap clears the selection', () => {
    expect(getTileState(tapTiles(firstKanji, firstKanji).board, firstKanji)).toBe('open');
  });

  test('a pair scores only once', () => {
    expect(tapTiles(firstKanji, firstMeaning, firstKanji, firstMeaning).isCorrect).toBeNull();
  });
});
