/** Compares English meanings, so that no wrong choice means what the right one does. */
import type { Item } from '../../data/types';

type HasMeanings = Pick<Item, 'meanings'>;

/** A label that would be longer keeps only its first meanings. */
const MAX_FULL_LABEL_LENGTH = 32;
const SHORT_LABEL_MEANING_COUNT = 2;
const NOTE_PATTERN = /\s*\([^)]*\)/g;
const JAPANESE_PATTERN = /[～々ぁ-ー一-鿿]+/g;
const JAPANESE_NOTE_PATTERN = /\s*\([^)]*[ぁ-ー一-鿿][^)]*\)/g;

const STOP_WORDS = new Set(
  'a an the to of for in on at be it one thing things something someone counter'.split(' '),
);

/** Words that can translate the same Japanese, and irregular forms. The first names its group. */
const SYNONYM_GROUPS = [
  'oh ah um er wow huh hmm hey',
  'yes yeah',
  'ok okay fine alright well',
  'good nice great amazing',
  'like love favourite',
  'dislike hate unpleasant',
  'big large',
  'small little few',
  'many much lot',
  'fast quick quickly',
  'beautiful pretty lovely',
  'delicious tasty',
  'happy glad pleased',
  'difficult hard tough',
  'very really',
  'but however though although',
  'say speak talk tell said told',
  'see look watch saw seen',
  'hear listen heard',
  'return back',
  'start begin',
  'end finish',
  'fix repair mend',
  'study learn',
  'shop store',
  'road street way path',
  'house home',
  'photo picture',
  'person people',
  'child children kid',
  'meal food rice',
  'ahead previous front before',
  'strong strength',
  'family clan',
  'grandfather grandpa',
  'evening night tonight',
  'student pupil',
  'hotel inn',
  'feeling heart mood',
  'sweets candy',
  'fun funny',
  'surely certainly',
  'answer reply',
  'send deliver',
  'make build',
  'character kanji',
];

/** A crude stem: it only has to be equal for the regular forms of one word. */
function getStem(word: string): string {
  return word.replace(/^(.{3,}?)(ing|ed|es|e|s)$/, '$1').replace(/(.)\1$/, '$1');
}

const GROUP_NAMES_BY_STEM = new Map(
  SYNONYM_GROUPS.flatMap(group => {
    const stems = group.split(' ').map(getStem);
    return stems.map(stem => [stem, stems[0]] as const);
  }),
);

function splitWords(english: string): string[] {
  return english.toLowerCase().match(/[a-zÀ-ſ0-9]+/g) ?? [];
}

function getKeyword(word: string): string {
  const stem = getStem(word);
  return GROUP_NAMES_BY_STEM.get(stem) ?? stem;
}

/** The stems of the words that carry the meaning of `english`. */
export function extractKeywords(english: string): string[] {
  const words = splitWords(english);
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return (contentWords.length > 0 ? contentWords : words).map(getKeyword);
}

/** Keeps stop words, because one such as "one" or "thing" can be a word's whole meaning. */
export function extractSentenceKeywords(english: string): string[] {
  return splitWords(english).map(getKeyword);
}

const sensesCache = new WeakMap<HasMeanings, string[][]>();

/** The keywords of each meaning, without its bracketed note. */
function getSenses(entry: HasMeanings): string[][] {
  const senses =
    sensesCache.get(entry) ??
    entry.meanings.map(meaning => extractKeywords(meaning.replace(NOTE_PATTERN, '') || meaning));
  sensesCache.set(entry, senses);
  return senses;
}

export function hasAnyKeyword(entry: HasMeanings, keywords: readonly string[]): boolean {
  return getSenses(entry).some(sense => sense.some(keyword => keywords.includes(keyword)));
}

/** Whether `keywords` include the whole of one of the meanings. */
export function hasWholeMeaning(entry: HasMeanings, keywords: readonly string[]): boolean {
  return getSenses(entry).some(sense => sense.every(keyword => keywords.includes(keyword)));
}

/** Errs towards true: one shared keyword is enough. */
export function hasOverlappingMeaning(first: HasMeanings, second: HasMeanings): boolean {
  return hasAnyKeyword(first, getSenses(second).flat());
}

export function hasIdenticalMeaning(first: HasMeanings, second: HasMeanings): boolean {
  return getSenses(first).some(sense =>
    getSenses(second).some(
      other => other.length === sense.length && other.every(keyword => sense.includes(keyword)),
    ),
  );
}

/** The meaning as a card shows it, without quoted Japanese, which could give the answer away. */
export function getMeaningLabel({ meanings }: HasMeanings): string {
  const isShort = meanings.join('; ').length <= MAX_FULL_LABEL_LENGTH;
  return (isShort ? meanings : meanings.slice(0, SHORT_LABEL_MEANING_COUNT))
    .join('; ')
    .replace(JAPANESE_NOTE_PATTERN, '')
    .replace(JAPANESE_PATTERN, '…');
}
