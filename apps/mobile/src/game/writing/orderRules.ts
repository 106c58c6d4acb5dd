/** The general rules of stroke order, with the characters that show each one. */

export interface OrderExample {
  glyph: string;
  /** The strokes that the rule is about. */
  strokeIndices: readonly number[];
}

export const ORDER_RULES = [
  {
    name: 'topFirst',
    examples: [
      { glyph: '三', strokeIndices: [0] },
      { glyph: 'う', strokeIndices: [0] },
    ],
  },
  {
    name: 'leftFirst',
    examples: [
      { glyph: '川', strokeIndices: [0] },
      { glyph: 'い', strokeIndices: [0] },
    ],
  },
  {
    name: 'horizontalFirst',
    examples: [
      { glyph: '十', strokeIndices: [0] },
      { glyph: 'あ', strokeIndices: [0] },
    ],
  },
  {
    name: 'centerFirst',
    examples: [
      { glyph: '小', strokeIndices: [0] },
      { glyph: '水', strokeIndices: [0] },
    ],
  },
  {
    name: 'leftSweepFirst',
    examples: [
      { glyph: '人', strokeIndices: [0] },
      { glyph: '文', strokeIndices: [2] },
    ],
  },
  {
    name: 'closingLast',
    examples: [
      { glyph: '四', strokeIndices: [4] },
      { glyph: '国', strokeIndices: [7] },
    ],
  },
  {
    name: 'crossingLast',
    examples: [
      { glyph: '中', strokeIndices: [3] },
      { glyph: '母', strokeIndices: [4] },
    ],
  },
  {
    name: 'marksLast',
    examples: [
      { glyph: 'が', strokeIndices: [3, 4] },
      { glyph: '犬', strokeIndices: [3] },
    ],
  },
] as const satisfies readonly { name: string; examples: readonly OrderExample[] }[];
