/** The shipped kana, with the authored endings and notes that KanjiVG lacks for them. */
import { z } from 'zod';
import { STROKE_ENDINGS } from '../../src/data/types/glyph';
import type { StrokeEnding } from '../../src/data/types/glyph';
import { findFullSizeKana } from '../../src/game/language/smallKana';
import { createLazy } from '../../src/lib/lazy';
import { readYamlContent } from './readYamlContent';

export interface StrokeAnnotations {
  endings: StrokeEnding[];
  printedFormNote: string | null;
}

/** Keyed by the combining dakuten and handakuten. */
const VOICING_MARK_ENDINGS: Record<string, StrokeEnding[]> = {
  '\u3099': ['stop', 'stop'],
  '\u309a': ['stop'],
};

function listCharacterRange(first: string, last: string): string[] {
  const start = first.charCodeAt(0);
  const length = last.charCodeAt(0) - start + 1;
  return Array.from({ length }, (_, offset) => String.fromCharCode(start + offset));
}

export const KANA_CHARACTERS = [
  ...listCharacterRange('ぁ', 'ゖ'),
  ...listCharacterRange('ァ', 'ヺ'),
  'ー',
  '々',
];

const readKanaStrokes = createLazy(() =>
  readYamlContent(
    'kana-strokes.yaml',
    z.object({
      endings: z.record(z.string(), z.array(z.enum(STROKE_ENDINGS))),
      printedForms: z.record(z.string(), z.string()),
    }),
  ),
);

/** Voiced and small kana inherit from their plain, full-size form. */
export function readKanaAnnotations(character: string): StrokeAnnotations {
  const { endings, printedForms } = readKanaStrokes();
  const [unvoiced, voicingMark] = character.normalize('NFD');
  const base = findFullSizeKana(unvoiced) ?? unvoiced;
  return {
    endings: [...(endings[base] ?? []), ...(VOICING_MARK_ENDINGS[voicingMark] ?? [])],
    printedFormNote: printedForms[base] ?? null,
  };
}
