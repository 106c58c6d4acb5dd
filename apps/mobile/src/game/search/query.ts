/** Normalises what is typed into a search field, and the text that it is compared with. */
import { toHiraganaScript } from '../language';
import { listInterpretations, normalizeInput } from '../questions/typedAnswers';

const ASCII_SEPARATORS = /[\s!-/:-@[-`{-~]+/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Two or more kana, then the consonants of a syllable that is still being typed: けしg. */
const UNFINISHED_READING = /^([ぁ-ゖ]{2,})[a-z]{1,2}$/;

export interface SearchQuery {
  spelling: string;
  /** Every way to read the input as hiragana. */
  readings: string[];
  /** `readings` without a last, unfinished syllable. */
  readingPrefixes: string[];
  meaning: string;
}

/** Folds width, case and katakana, so that ﾊﾟﾝ, パン and ぱん are equal. */
export function normalizeSpelling(text: string): string {
  return toHiraganaScript(normalizeInput(text)).replace(/\s/g, '');
}

/** Lower-case words with one space between them, without accents or a verb's "to". */
export function normalizeMeaning(text: string): string {
  return normalizeInput(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(ASCII_SEPARATORS, ' ')
    .trim()
    .replace(/^to /, '');
}

/** Returns null when `input` holds nothing but spaces and punctuation. */
export function parseSearchQuery(input: string): SearchQuery | null {
  const meaning = normalizeMeaning(input);
  if (meaning === '') {
    return null;
  }
  const readings = [...new Set(listInterpretations(input))];
  return {
    spelling: normalizeSpelling(input),
    readings,
    readingPrefixes: readings.map(reading => reading.replace(UNFINISHED_READING, '$1')),
    meaning,
  };
}
