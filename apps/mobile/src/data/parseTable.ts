/** Parses a generated table, in which each token is an index into one shared list. */

/** The fields that hold tokens: `Sentence.tokens` and `TilePuzzle.tiles`. */
interface SerializedNode {
  tokens?: unknown[];
  tiles?: unknown[][];
}

// A reviver would do the same, but it makes JSON.parse several times slower.
function resolveTokens(node: SerializedNode, parseToken: (index: unknown) => unknown): void {
  for (const child of Object.values(node)) {
    if (typeof child === 'object' && child !== null) {
      resolveTokens(child, parseToken);
    }
  }
  if (node.tokens) {
    node.tokens = node.tokens.map(parseToken);
  }
  if (node.tiles) {
    node.tiles = node.tiles.map(tile => tile.map(parseToken));
  }
}

export function parseTable<Table>(tableJson: string, tokenJson: readonly string[]): Table {
  const table = JSON.parse(tableJson);
  resolveTokens(table ?? {}, index => JSON.parse(tokenJson[Number(index)]));
  return table;
}
