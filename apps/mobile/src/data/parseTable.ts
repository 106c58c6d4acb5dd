/** Parses generated JSON, in which a sentence's tokens and item ids are indexes into one shared pool. */
import { deriveSentenceText } from './sentenceText';
import type { Sentence } from './types';

/** The fields that hold indexes: those of a `Sentence`, and `TilePuzzle.tiles`. */
interface SerializedNode {
  tokens?: unknown[];
  itemIds?: unknown[];
  tiles?: unknown[][];
}

function resolveIndexes(node: SerializedNode, parseValue: (index: unknown) => unknown): void {
  for (const child of Object.values(node)) {
    if (typeof child === 'object' && child !== null) {
      resolveIndexes(child, parseValue);
    }
  }
  if (node.tokens) {
    node.tokens = node.tokens.map(parseValue);
    node.itemIds = node.itemIds?.map(parseValue);
    Object.assign(node, deriveSentenceText(node as Sentence));
  }
  if (node.tiles) {
    node.tiles = node.tiles.map(tile => tile.map(parseValue));
  }
}

export function parseTable<Table>(tableJson: string, poolJson: readonly string[]): Table {
  const table = JSON.parse(tableJson);
  // The walk takes longer than the parse, and most tables hold no sentence.
  if (tableJson.includes('"tokens":')) {
    resolveIndexes(table, index => JSON.parse(poolJson[Number(index)]));
  }
  return table;
}
