/** Stroke models of every kana and jōyō kanji. A character is parsed on its first use. */
import packedGlyphs from './generated/glyphs.json';
import type { Glyph, PackedGlyph } from './types/glyph';

export type { GlyphComponent, Point, StrokeEnding } from './types/glyph';

/** Side of the writing box, in KanjiVG units. */
export const GLYPH_SIZE = 109;

const PACKED_GLYPHS: Record<string, string> = packedGlyphs;
const glyphCache = new Map<string, Glyph>();

export function hasGlyph(character: string): boolean {
  return typeof PACKED_GLYPHS[character] === 'string';
}

/** Hiragana, katakana, ー and 々, then the kanji by school grade and frequency. */
export function listGlyphCharacters(): string[] {
  return Object.keys(PACKED_GLYPHS);
}

export function getGlyph(character: string): Glyph {
  const glyph = glyphCache.get(character) ?? parseGlyph(character);
  glyphCache.set(character, glyph);
  return glyph;
}

function parseGlyph(character: string): Glyph {
  if (!hasGlyph(character)) {
    throw new RangeError(`getGlyph: no stroke data for character "${character}"`);
  }
  const [strokes, components, printedFormNote]: PackedGlyph = JSON.parse(PACKED_GLYPHS[character]);
  return {
    character,
    strokes: strokes.map(([path, ending, x, y]) => ({ path, ending, labelPosition: { x, y } })),
    components: components.map(([element, strokeIndices]) => ({ element, strokeIndices })),
    printedFormNote,
  };
}
