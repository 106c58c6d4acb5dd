/** Resolves a number with an optional counter: 三百円, 300円, 四時, 何本. */
import { COUNTERS, readNumber, type Counter } from '../../../src/game/language';
import type { Lexeme, Vocabulary, WordEntry } from '../lexicon/types';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { getWrittenForm, type Chunk } from './splitSentence';

const NUMBER_WITH_COUNTER = /^(\d+|[一二三四五六七八九十百千万]+|何(?=.))(.*)$/;
const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_UNITS = Object.entries({ 万: 10_000, 千: 1000, 百: 100, 十: 10 });

function parseKanjiNumeral(numeral: string): number {
  const unitEntry = KANJI_UNITS.find(([glyph]) => numeral.includes(glyph));
  if (!unitEntry) {
    return numeral.length > 1 ? NaN : KANJI_DIGITS.indexOf(numeral);
  }
  const [glyph, unit] = unitEntry;
  const unitIndex = numeral.indexOf(glyph);
  const multiplier = unitIndex === 0 ? 1 : parseKanjiNumeral(numeral.slice(0, unitIndex));
  return multiplier * unit + parseKanjiNumeral(numeral.slice(unitIndex + 1));
}

function findWord(
  vocabulary: Vocabulary,
  spelling: string,
  key: string | null,
): WordEntry | undefined {
  return vocabulary.words.find(word => word.spelling === spelling && word.key === key);
}

/** 何 changes the sound of a counter as 三 does: さんぼん, なんぼん. */
function readQuestion(counter: Counter): string | null {
  const { reading } = readNumber(3, counter);
  return reading.startsWith('さん') ? reading.replace('さん', 'なん') : null;
}

/** Returns null for a counter whose sound changes are not known, so the author gives the reading. */
function deriveReading(value: number | null, suffix: string): string | null {
  const counter = COUNTERS.find(candidate => candidate === suffix);
  if (value === null) {
    return counter ? readQuestion(counter) : null;
  }
  return counter || suffix === '' ? readNumber(value, counter).reading : null;
}

function parseNumeral(numeral: string): number | null {
  if (numeral === '何') {
    return null;
  }
  return /\d/.test(numeral) ? Number(numeral) : parseKanjiNumeral(numeral);
}

/** Returns one lexeme, or none when `chunk` is not a number. */
export function resolveNumber(node: OutlineNode, chunk: Chunk, vocabulary: Vocabulary): Lexeme[] {
  const [, numeral, suffix] = NUMBER_WITH_COUNTER.exec(chunk.text) ?? [];
  const word = findWord(vocabulary, suffix, 'counter') ?? null;
  if (!numeral || (suffix !== '' && !word)) {
    return [];
  }
  const value = parseNumeral(numeral);
  try {
    const numeralSpelling = value === null ? numeral : readNumber(value).spelling;
    const numeralIds = Array.from(numeralSpelling).flatMap(glyph => {
      const numeralWord = findWord(vocabulary, glyph, null);
      if (!numeralWord) {
        reportError(node, `"${chunk.text}" needs the word ${glyph}, which is not taught yet.`);
      }
      return numeralWord?.id ?? [];
    });
    const reading = chunk.reading ?? deriveReading(value, suffix);
    const form = getWrittenForm(node, { ...chunk, text: numeralSpelling + suffix, reading });
    const gloss = value?.toLocaleString('en-US') ?? 'how many; which';
    return [{ ...form, kind: 'number', word, forms: [], gloss, numeralIds }];
  } catch (error) {
    reportError(node, `"${chunk.text}" is not a valid number. ${error}`);
    return [];
  }
}
