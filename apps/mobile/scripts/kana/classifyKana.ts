/** Derives the script, variant and romaji of a kana from the character itself. */
import { isHiragana } from 'wanakana';
import type { KanaItem } from '../../src/data/types';
import { toRomaji } from '../../src/game/language';
import { findFullSizeKana } from '../../src/game/language/smallKana';

export type KanaClassification = Pick<KanaItem, 'script' | 'variant' | 'romaji'>;

const LONG_VOWEL_MARK = 'ー';
const COMBINING_VOICED_MARK = '\u3099';
const COMBINING_SEMI_VOICED_MARK = '\u309A';

function getVoicing(glyph: string): KanaItem['variant'] {
  const decomposed = glyph.normalize('NFD');
  if (decomposed.endsWith(COMBINING_VOICED_MARK)) {
    return 'voiced';
  }
  return decomposed.endsWith(COMBINING_SEMI_VOICED_MARK) ? 'semi-voiced' : 'basic';
}

/** Small kana and ー have no sound of their own, so their `romaji` is their usual name. */
export function classifyKana(glyph: string): KanaClassification {
  if (glyph === LONG_VOWEL_MARK) {
    return { script: 'katakana', variant: 'long-vowel', romaji: 'long vowel' };
  }
  const script = isHiragana(glyph) ? 'hiragana' : 'katakana';
  const fullSizeGlyph = findFullSizeKana(glyph);
  if (fullSizeGlyph !== undefined) {
    return { script, variant: 'small', romaji: `small ${toRomaji(fullSizeGlyph)}` };
  }
  return { script, variant: getVoicing(glyph), romaji: toRomaji(glyph) };
}
