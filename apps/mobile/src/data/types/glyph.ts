/** Built form of the writing data: stroke models, dictionary facts and look-alikes. */

/** A position in the writing box: 0 to `GLYPH_SIZE` on both axes, y downwards. */
export interface Point {
  x: number;
  y: number;
}

export const STROKE_ENDINGS = ['stop', 'hook', 'sweep'] as const;
export type StrokeEnding = (typeof STROKE_ENDINGS)[number];

export interface GlyphStroke {
  /** SVG path of the stroke's centre line. */
  path: string;
  ending: StrokeEnding;
  /** Left end of the baseline of the stroke's number, at font size 8. */
  labelPosition: Point;
}

export interface GlyphComponent {
  element: string;
  strokeIndices: number[];
}

export interface Glyph {
  character: string;
  strokes: GlyphStroke[];
  /** Empty for kana, and for kanji that do not divide into named parts. */
  components: GlyphComponent[];
  /** How printed type differs from the handwritten form, in English. */
  printedFormNote: string | null;
}

/** A `Glyph` without field names, as the generated data stores it. */
export type PackedGlyph = [
  strokes: [path: string, ending: StrokeEnding, labelX: number, labelY: number][],
  components: [element: string, strokeIndices: number[]][],
  printedFormNote: string | null,
];

export const KANJI_JLPT_LEVELS = ['N5', 'N4', 'N3', 'N2', 'N1'] as const;
export type KanjiJlptLevel = (typeof KANJI_JLPT_LEVELS)[number];

export interface KanjiReference {
  character: string;
  /** In katakana. */
  onReadings: string[];
  /** A dot separates the okurigana (た.べる), and a hyphen marks a prefix or suffix (-び). */
  kunReadings: string[];
  meanings: string[];
  /** Primary school year 1 to 6, or 8 for secondary school. */
  grade: number;
  jlptLevel: KanjiJlptLevel;
}

export interface LookAlikeGroup {
  /** `tip` says in English what sets `character` apart from the other members. */
  members: { character: string; tip: string }[];
}
