/** Ranked search by spelling, by reading in kana or romaji, and by English meaning. */
import { listSpellings } from '../questions/typedAnswers';
import { normalizeMeaning, normalizeSpelling, parseSearchQuery, type SearchQuery } from './query';

/** Surrounds each key of a field. Normalised text never contains it. */
const DELIMITER = '\n';
/** Precedes each word of a meaning, the first too: "eat" must not find "weather". */
const WORD_START = ' ';

export interface SearchKeys {
  spellings: readonly string[];
  /** In hiragana or katakana. */
  readings: readonly string[];
  meanings: readonly string[];
}

type SearchField = keyof SearchKeys;

/** Each field is its normalised keys in one delimited string, so a test is one `includes`. */
export type SearchEntry<Value> = Record<SearchField, string> & { value: Value };

interface Pattern {
  field: SearchField;
  text: string;
}

function joinKeys(keys: readonly string[]): string {
  return DELIMITER + [...new Set(keys)].join(DELIMITER) + DELIMITER;
}

/** Create entries once, not for each keystroke. */
export function createSearchEntry<Value>(value: Value, keys: SearchKeys): SearchEntry<Value> {
  return {
    value,
    spellings: joinKeys(keys.spellings.map(normalizeSpelling)),
    readings: joinKeys(keys.readings.flatMap(listSpellings)),
    meanings: joinKeys(keys.meanings.map(meaning => WORD_START + normalizeMeaning(meaning))),
  };
}

/** The characters that a match in `entry` can start with, for a caller that indexes its entries. */
export function listEntryInitials({
  spellings,
  readings,
  meanings,
}: SearchEntry<unknown>): string[] {
  const wordInitials = meanings.split(WORD_START).map(word => word.charAt(0));
  const initials = new Set([...(spellings + readings).split(''), ...wordInitials]);
  return [...initials].filter(initial => initial !== DELIMITER);
}

/** An entry that matches `query` has at least one of these initials. */
export function listQueryInitials({ spelling, readings, meaning }: SearchQuery): string[] {
  return [...new Set([spelling, meaning, ...readings].map(text => text.charAt(0)))];
}

/** From the best kind of match to the worst. */
function listPatternsByRank(query: SearchQuery): Pattern[][] {
  const { spelling, readings, readingPrefixes, meaning } = query;
  const createPatterns = (
    field: SearchField,
    texts: string[],
    prefix = '',
    suffix = '',
  ): Pattern[] => texts.map(text => ({ field, text: prefix + text + suffix }));
  return [
    createPatterns('spellings', [spelling], DELIMITER, DELIMITER),
    [
      ...createPatterns('readings', readings, DELIMITER, DELIMITER),
      ...createPatterns('meanings', [meaning], DELIMITER + WORD_START, DELIMITER),
    ],
    [
      ...createPatterns('spellings', [spelling], DELIMITER),
      ...createPatterns('readings', readings, DELIMITER),
      ...createPatterns('meanings', [meaning], DELIMITER + WORD_START),
    ],
    [
      ...createPatterns('spellings', [spelling]),
      ...createPatterns('readings', readings),
      ...createPatterns('readings', readingPrefixes, DELIMITER),
      ...createPatterns('meanings', [meaning], WORD_START),
    ],
  ];
}

/** Every pattern contains one of these texts, so most entries are rejected without being ranked. */
function listCandidates<Value>(
  entries: readonly SearchEntry<Value>[],
  { spelling, readingPrefixes, meaning }: SearchQuery,
): SearchEntry<Value>[] {
  const wordPrefix = WORD_START + meaning;
  return entries.filter(
    entry =>
      entry.spellings.includes(spelling) ||
      entry.meanings.includes(wordPrefix) ||
      readingPrefixes.some(prefix => entry.readings.includes(prefix)),
  );
}

/** Best matches first, and in the order of `entries` within a rank. Blank input matches nothing. */
export function searchEntries<Value>(
  entries: readonly SearchEntry<Value>[],
  input: string,
): Value[] {
  const query = parseSearchQuery(input);
  if (!query) {
    return [];
  }
  const patternsByRank = listPatternsByRank(query);
  const valuesByRank = patternsByRank.map((): Value[] => []);
  for (const entry of listCandidates(entries, query)) {
    const rank = patternsByRank.findIndex(patterns =>
      patterns.some(({ field, text }) => entry[field].includes(text)),
    );
    if (rank !== -1) {
      valuesByRank[rank].push(entry.value);
    }
  }
  return valuesByRank.flat();
}
