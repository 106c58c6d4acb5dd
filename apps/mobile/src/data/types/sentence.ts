/** Built form of a Japanese sentence. Every field is derived from one authored line. */

export const CONJUGATION_FORMS = [
  'dictionary',
  'negative',
  'past',
  'past-negative',
  'polite',
  'polite-negative',
  'polite-past',
  'polite-past-negative',
  'polite-volitional',
  'stem',
  'te',
  'tai',
  'tara',
  'tari',
  'nagara',
  'nakereba',
  'progressive',
  'potential',
  'volitional',
  'adverbial',
  'attributive',
] as const;

export type ConjugationForm = (typeof CONJUGATION_FORMS)[number];

/** Stands for the player's name in `Sentence.en`. In the Japanese it is a `player-name` token. */
export const PLAYER_NAME_PLACEHOLDER = '{name}';

/** A run of text. `reading` is its furigana, and is null for kana and punctuation. */
export interface RubySegment {
  text: string;
  reading: string | null;
}

/** One tap target. A conjugated word is one token, ending included. */
export interface Token {
  kind: 'word' | 'name' | 'number' | 'player-name' | 'punctuation';
  /** Displayed spelling: kana until the story has taught the word's kanji. */
  segments: RubySegment[];
  reading: string;
  romaji: string;
  /** The word item, or the grammar item of a particle or copula. */
  itemId: string | null;
  /** Conjugations applied to the dictionary form, in order: 読めます is potential, polite. */
  forms: ConjugationForm[];
  /** Grammar items that explain `forms`, or the pattern that this token is part of. */
  grammarIds: string[];
  /** Tooltip text of a name or a filler, or a number's digits (its `itemId` is the counter). */
  gloss: string | null;
  /** A row may break before this token; a spaced sentence also puts a gap there. */
  startsPhrase: boolean;
}

export interface Sentence {
  jp: string;
  /** The whole sentence in kana. */
  furigana: string;
  en: string;
  /** Clip path from the repository root. */
  audio: string;
  tokens: Token[];
  itemIds: string[];
  isSpaced: boolean;
}

export interface Example extends Sentence {
  id: string;
}

/** Word tiles to put in order. */
export interface TilePuzzle {
  sentence: Sentence;
  tiles: Token[][];
  /** Every correct order, as indexes into `tiles`. A tile in no order is a distractor. */
  acceptedOrders: number[][];
}
