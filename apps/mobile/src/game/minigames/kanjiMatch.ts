/** Kanji Match: a column of kanji and a column of their meanings, to be paired. */
import type { Item } from '../../data/types';
import { shuffleArray, type RandomSource } from '../../lib/random';
import { hasAmbiguousMeaning } from '../questions/choices';

export const PAIR_COUNT = 5;
export const TILE_SIDES = ['kanji', 'meaning'] as const;

type TileSide = (typeof TILE_SIDES)[number];

export type TileState = 'open' | 'selected' | 'matched' | 'mismatched';

export interface Tile {
  side: TileSide;
  item: Item;
}

export interface MatchBoard {
  columns: Record<TileSide, Item[]>;
  matchedIds: string[];
  selectedTile: Tile | null;
  /** The last wrong pair, until the next tap. */
  mismatchedTiles: Tile[];
}

interface TapResult {
  board: MatchBoard;
  /** Null when the tap did not complete a pair. */
  isCorrect: boolean | null;
}

function isAmbiguous(first: Item, second: Item): boolean {
  const hasSamePicture = first.illustration !== null && first.illustration === second.illustration;
  return hasSamePicture || hasAmbiguousMeaning(first, second);
}

/** Each meaning fits one kanji only. The kanji of `previous` are used last. */
export function dealBoard(
  pool: readonly Item[],
  random: RandomSource,
  previous?: MatchBoard,
): MatchBoard {
  const previousItems = previous?.columns.kanji ?? [];
  const otherItems = pool.filter(item => !previousItems.includes(item));
  const items: Item[] = [];
  for (const candidate of [...shuffleArray(otherItems, random), ...previousItems]) {
    if (items.length < PAIR_COUNT && !items.some(item => isAmbiguous(item, candidate))) {
      items.push(candidate);
    }
  }
  return {
    columns: { kanji: items, meaning: shuffleArray(items, random) },
    matchedIds: [],
    selectedTile: null,
    mismatchedTiles: [],
  };
}

export function getTileState(board: MatchBoard, { side, item }: Tile): TileState {
  const isThisTile = (tile: Tile | null): boolean => tile?.side === side && tile.item === item;
  if (board.matchedIds.includes(item.id)) {
    return 'matched';
  }
  if (isThisTile(board.selectedTile)) {
    return 'selected';
  }
  return board.mismatchedTiles.some(isThisTile) ? 'mismatched' : 'open';
}

/** A tap in the column of the selected tile moves or clears the selection, and is not an answer. */
export function tapTile(board: MatchBoard, tile: Tile): TapResult {
  const { selectedTile, matchedIds } = board;
  const state = getTileState(board, tile);
  if (state === 'matched') {
    return { board, isCorrect: null };
  }
  if (selectedTile === null || selectedTile.side === tile.side) {
    const nextSelectedTile = state === 'selected' ? null : tile;
    return {
      board: { ...board, selectedTile: nextSelectedTile, mismatchedTiles: [] },
      isCorrect: null,
    };
  }
  const isCorrect = selectedTile.item === tile.item;
  const changes = isCorrect
    ? { matchedIds: [...matchedIds, tile.item.id] }
    : { mismatchedTiles: [selectedTile, tile] };
  return { board: { ...board, ...changes, selectedTile: null }, isCorrect };
}

export function isBoardCleared({ columns, matchedIds }: MatchBoard): boolean {
  return matchedIds.length === columns.kanji.length;
}
