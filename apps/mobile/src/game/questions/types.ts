/** The shape of a question. It is plain data, and holds everything that its card shows. */
import type {
  ConjugationForm,
  Difficulty,
  Item,
  RubySegment,
  Sentence,
  TilePuzzle,
  WordItem,
} from '../../data/types';
import type { RandomSource } from '../../lib/random';
import type { ItemMistakes } from '../review/mistakes';
import type { ProgressTable } from '../review/schedule';
import type { QuestionType } from './questionTypes';

export interface QuestionContext {
  /** Every item that a question may draw on. */
  catalog: readonly Item[];
  /** By item id. */
  progress: ProgressTable;
  /** By item id. */
  mistakes: ReadonlyMap<string, ItemMistakes>;
  finishedConversationIds: ReadonlySet<string>;
  difficulty: Difficulty;
  random: RandomSource;
}

/** A builder leaves out the furigana and the romaji where they would give the answer away. */
export interface JapaneseText {
  segments: RubySegment[];
  /** Empty when none is shown. */
  romaji: string;
}

export interface Prompt {
  japanese?: JapaneseText;
  gap?: { sentence: Pick<Sentence, 'tokens' | 'isSpaced'>; tokenIndex: number };
  /** A sound in romaji, to be spelled or written. */
  sound?: string;
  english?: string;
  /** A kanji's readings in romaji, which tell it from others with the same `english`. */
  readings?: string;
  picture?: { name: string; description: string };
  /** Set only on listening questions. */
  clip?: string;
  /** The form to conjugate `japanese` to. */
  form?: ConjugationForm;
}

export interface QuestionChoice {
  text: string;
  /** Null when `text` is English or romaji. */
  japanese: JapaneseText | null;
  /** The item that the choice stands for, if any. */
  itemId: string | null;
}

export interface ChoiceBody {
  format: 'choice';
  prompt: Prompt;
  choices: QuestionChoice[];
  correctIndex: number;
  /** The whole sentence of a gap-fill. */
  sentence?: Sentence;
  /** The word that a kanji is read in. */
  word?: WordItem;
}

export interface TypingBody {
  format: 'typing';
  prompt: Prompt;
  /** In kana. The first is shown as the answer. */
  acceptedReadings: string[];
  /** What typed romaji turns into. `romaji` leaves it alone. */
  script: 'hiragana' | 'katakana' | 'romaji';
}

export interface TilesBody {
  format: 'tiles';
  prompt: Prompt;
  puzzle: TilePuzzle;
}

export interface WritingBody {
  format: 'writing';
  prompt: Prompt;
  glyph: string;
  missingStrokeIndex?: number;
}

export type QuestionBody = ChoiceBody | TypingBody | TilesBody | WritingBody;

export type Question<Body extends QuestionBody = QuestionBody> = Body & {
  type: QuestionType;
  item: Item;
};

export type ChoiceQuestion = Question<ChoiceBody>;

/** `none` is "I don't know" or a timeout. */
export type QuestionResponse =
  | { format: 'choice'; choiceIndex: number }
  | { format: 'typing'; text: string }
  | { format: 'tiles'; order: readonly number[] }
  | { format: 'writing'; isClean: boolean }
  | { format: 'none' };
