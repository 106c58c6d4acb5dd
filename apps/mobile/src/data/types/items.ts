/** Built form of the collectable items: words, kana, kanji and grammar points. */
import type { ConjugationForm, RubySegment, Sentence, TilePuzzle } from './sentence';

export const JLPT_LEVELS = ['N5', 'N4'] as const;
export type JlptLevel = (typeof JLPT_LEVELS)[number];

export const PARTS_OF_SPEECH = [
  'noun',
  'pronoun',
  'number',
  'counter',
  'godan-verb',
  'ichidan-verb',
  'suru-verb',
  'kuru-verb',
  'i-adjective',
  'na-adjective',
  'adverb',
  'determiner',
  'conjunction',
  'suffix',
  'expression',
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** The topics that the dictionary filters words by. Other items are tagged with their script or kind. */
export const WORD_TAGS = [
  'greetings',
  'phrases',
  'questions',
  'pointing',
  'people',
  'family',
  'body',
  'health',
  'feelings',
  'food',
  'animals',
  'nature',
  'weather',
  'places',
  'directions',
  'travel',
  'home',
  'things',
  'clothes',
  'shopping',
  'school',
  'work',
  'leisure',
  'culture',
  'numbers',
  'time',
  'colours',
  'describing',
  'actions',
] as const;

interface ItemBase {
  /** `kana:あ`, `kanji:日`, `word:食べる` or `grammar:<key>`. Never changes. */
  id: string;
  jp: string;
  reading: string;
  romaji: string;
  meanings: string[];
  tags: string[];
  jlptLevel: JlptLevel;
  /** Picture name for `getPictureSvg`. */
  illustration: string | null;
  exampleIds: string[];
  lookAlikeIds: string[];
  conjugation: ConjugationTable | null;
  /** The city that teaches the item. */
  cityId: string;
  /** Clip path from the repository root. A kanji uses the clip of its first word. */
  audio: string | null;
}

export interface ConjugationTable {
  rows: { label: string; segments: RubySegment[]; romaji: string; en: string }[];
}

export interface WordItem extends ItemBase {
  kind: 'word';
  partOfSpeech: PartOfSpeech;
  /** `jp`, the ordinary spelling, split for furigana. */
  segments: RubySegment[];
  /** Readings other than `reading` that are also correct: なに for 何. */
  alternativeReadings?: string[];
}

export interface KanaItem extends ItemBase {
  kind: 'kana';
  script: 'hiragana' | 'katakana';
  /** Small kana and ー have no sound of their own, so no question asks for one. */
  variant: 'basic' | 'voiced' | 'semi-voiced' | 'small' | 'long-vowel';
  mnemonic: string;
  exampleWord: {
    jp: string;
    romaji: string;
    en: string;
    illustration: string | null;
    audio: string;
  };
}

export interface KanjiItem extends ItemBase {
  kind: 'kanji';
  onReadings: string[];
  /** A dot separates the okurigana: た.べる. */
  kunReadings: string[];
  mnemonic: string;
  /** Story words spelled with this kanji, in teaching order. */
  wordIds: string[];
}

/** A sentence with one token blanked. With its English shown, no distractor fits the gap. */
export interface GapDrill {
  sentence: Sentence;
  gapTokenIndex: number;
  distractors: string[];
}

export interface GrammarItem extends ItemBase {
  kind: 'grammar';
  /** For example "A は B です". */
  pattern: string;
  steps: string[];
  /** Conjugations that this point teaches, with the words that they apply to. */
  taughtForms: { form: ConjugationForm; partsOfSpeech: PartOfSpeech[] }[];
  gapDrills: GapDrill[];
  tileDrills: TilePuzzle[];
}

export type Item = WordItem | KanaItem | KanjiItem | GrammarItem;
export type ItemKind = Item['kind'];
