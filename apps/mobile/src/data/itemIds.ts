/** Ids that follow from a character. The content build uses this too, so it imports no generated data. */
export function getGlyphItemId(kind: 'kana' | 'kanji', glyph: string): string {
  return `${kind}:${glyph}`;
}
