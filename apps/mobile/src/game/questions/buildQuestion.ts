/** The question builder of Review, the Boss Fight, lesson tests and the minigames. */
import type { GrammarItem, Item, KanaItem, KanjiItem, WordItem } from '../../data/types';
import { buildConjugation } from './conjugationQuestion';
import { buildGrammarGap, buildGrammarMeaning, buildGrammarTiles } from './grammarQuestions';
import {
  buildKanaListening,
  buildKanaSound,
  buildKanaSpelling,
  buildKanaTyping,
} from './kanaQuestions';
import {
  buildKanjiLookAlike,
  buildKanjiMeaning,
  buildKanjiReading,
  buildKanjiTyping,
} from './kanjiQuestions';
import type { QuestionType } from './questionTypes';
import { buildWordReading } from './readingQuestions';
import type { ChoiceQuestion, Question, QuestionBody, QuestionContext } from './types';
import { buildWordGap } from './wordGapQuestion';
import {
  buildWordListening,
  buildWordMeaning,
  buildWordPicture,
  buildWordTyping,
} from './wordQuestions';
import { buildMissingStroke, buildWriting } from './writingQuestions';

type Builders<Subject> = Partial<
  Record<QuestionType, (item: Subject, context: QuestionContext) => QuestionBody | null>
>;

const KANA_BUILDERS: Builders<KanaItem> = {
  'kana-sound': buildKanaSound,
  'kana-listening': buildKanaListening,
  'kana-spelling': buildKanaSpelling,
  'kana-typing': buildKanaTyping,
  'kana-writing': buildWriting,
  'missing-stroke': buildMissingStroke,
};

const WORD_BUILDERS: Builders<WordItem> = {
  'word-meaning': buildWordMeaning,
  'word-picture': buildWordPicture,
  'word-listening': buildWordListening,
  'word-reading': buildWordReading,
  'word-typing': buildWordTyping,
  'word-gap': buildWordGap,
};

const KANJI_BUILDERS: Builders<KanjiItem> = {
  'kanji-meaning': buildKanjiMeaning,
  'kanji-reading': buildKanjiReading,
  'kanji-look-alike': buildKanjiLookAlike,
  'kanji-typing': buildKanjiTyping,
  'kanji-writing': buildWriting,
  'missing-stroke': buildMissingStroke,
};

const GRAMMAR_BUILDERS: Builders<GrammarItem> = {
  'grammar-meaning': buildGrammarMeaning,
  'grammar-gap': buildGrammarGap,
  'grammar-tiles': buildGrammarTiles,
  'grammar-conjugation': buildConjugation,
};

/** The types that are answered with one tap or one stroke, and so suit a timer. */
export const TIMED_QUESTION_TYPES = {
  reading: ['kana-sound', 'kana-spelling', 'word-reading', 'kanji-reading'],
  meaning: ['word-meaning', 'kanji-meaning', 'grammar-meaning'],
  listening: ['kana-listening', 'word-listening'],
  stroke: ['missing-stroke'],
} satisfies Record<string, QuestionType[]>;

/** Every item suits exactly one of these, whatever the player has collected. */
export const BASIC_TYPES: QuestionType[] = [
  'kana-sound',
  'kana-spelling',
  ...TIMED_QUESTION_TYPES.meaning,
];

function buildBody(
  item: Item,
  type: QuestionType,
  context: QuestionContext,
): QuestionBody | null | undefined {
  switch (item.kind) {
    case 'kana':
      return KANA_BUILDERS[type]?.(item, context);
    case 'word':
      return WORD_BUILDERS[type]?.(item, context);
    case 'kanji':
      return KANJI_BUILDERS[type]?.(item, context);
    case 'grammar':
      return GRAMMAR_BUILDERS[type]?.(item, context);
  }
}

/** Builds the first of `types` that suits the item and this player, or returns null. */
export function buildQuestion(
  item: Item,
  types: readonly QuestionType[],
  context: QuestionContext,
): Question | null {
  for (const type of types) {
    const body = buildBody(item, type, context);
    if (body) {
      return { ...body, type, item };
    }
  }
  return null;
}

/** Shows the item and asks for its sound or meaning. Needs no audio and nothing collected. */
export function buildBasicQuestion(item: Item, context: QuestionContext): ChoiceQuestion {
  const question = buildQuestion(item, BASIC_TYPES, context);
  if (question?.format !== 'choice') {
    throw new Error(`buildBasicQuestion: no basic type suits item "${item.id}"`);
  }
  return question;
}
