/** Ranked search by spelling, by reading in kana or romaji, and by English meaning. */
import { listSpellings } from '../questions/typedAnswers';
import { normalizeMeaning, normalizeSpelling, parseSearchQuery, type SearchQuery } from './query';

/** Surrounds each key of a field. Normalised text never contains it. */
const DELIMITER = '\n';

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
    meanings: joinKeys(keys.meanings.map(normalizeMeaning)),
  };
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
      ...createPatterns('meanings', [meaning], DELIMITER, DELIMITER),
    ],
    [
      ...createPatterns('spellings', [spelling], DELIMITER),
      ...createPatterns('readings', readings, DELIMITER),
      ...createPatterns('meanings', [meaning], DELIMITER),
    ],
    [
      ...createPatterns('spellings', [spelling]),
      ...createPatterns('readings', readings),
      ...createPatterns('readings', readingPrefixes, DELIMITER),
      // Only at the start of a word: "eat" must not find "weather".
      ...createPatterns('meanings', [meaning], ' '),
    ],
  ];
}

/** Every pattern contains one of these texts, so most entries are rejected without being ranked. */
function containsQuery(entry: SearchEntry<unknown>, query: SearchQuery): boolean {
  return (
    entry.spellings.includes(query.spelling) ||
    entry.meanings.includes(query.meaning) ||
    query.readingPrefixes.some(prefix => entry.readings.includes(prefix))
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
  for (const entry of entries.filter(candidate => containsQuery(candidate, query))) {
    const rank = patternsByRank.findIndex(patterns =>
      patterns.some(({ field, text }) => entry[field].includes(text)),
    );
    if (rank !== -1) {
      valuesByRank[rank].push(entry.value);
    }
  }
  return valuesByRank.flat();
}
