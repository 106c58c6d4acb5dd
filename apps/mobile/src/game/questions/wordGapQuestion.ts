/** Blanks a word in a line that the player has met. The line's English decides the answer. */
import { listLineIdsUsingItem } from '../../data/items';
import type { ConjugationForm, Sentence, WordItem } from '../../data/types';
import { shuffleArray } from '../../lib/random';
import { getTokenText } from '../dialogue/spelling';
import { alignFurigana, toPronunciation, toRomaji } from '../language';
import { createChoiceBody, createJapaneseChoice, DISTRACTOR_COUNT } from './choices';
import { conjugateWord, isIdiomaticForm } from './idiomaticForms';
import {
  createPlainText,
  hasCollectedGlyphs,
  isShownWithKanji,
  listItemsOfKind,
} from './knowledge';
import { extractSentenceKeywords, hasAnyKeyword, hasWholeMeaning } from './meanings';
import { findMetLine } from './metLines';
import type { ChoiceBody, QuestionChoice, QuestionContext } from './types';
import { pickWordDistractors } from './wordQuestions';

/** A longer line leaves no room for the choices on a small phone. */
const MAX_TOKEN_COUNT = 12;

function findGapIndex(word: WordItem, { tokens }: Sentence): number {
  return tokens.findIndex(token => token.kind === 'word' && token.itemId === word.id);
}

function canBlankWord(word: WordItem, sentence: Sentence, context: QuestionContext): boolean {
  const gapIndex = findGapIndex(word, sentence);
  if (gapIndex === -1 || sentence.tokens.length > MAX_TOKEN_COUNT) {
    return false;
  }
  const gapToken = sentence.tokens[gapIndex];
  const otherTokens = sentence.tokens.filter((_, index) => index !== gapIndex);
  const isRepeated = otherTokens.some(
    token =>
      token.itemId === word.id ||
      token.reading === gapToken.reading ||
      getTokenText(token) === word.jp,
  );
  return (
    !isRepeated &&
    otherTokens.some(token => token.kind === 'word') &&
    gapToken.reading === conjugateWord(word, gapToken.forms).reading &&
    hasWholeMeaning(word, extractSentenceKeywords(sentence.en)) &&
    hasCollectedGlyphs('kanji', sentence.jp, context)
  );
}

function getWordClass({ partOfSpeech }: WordItem): string {
  return partOfSpeech.endsWith('-verb') ? 'verb' : partOfSpeech;
}

function createFormChoice(
  word: WordItem,
  forms: readonly ConjugationForm[],
  context: QuestionContext,
): QuestionChoice {
  const { spelling, reading } = conjugateWord(word, forms);
  const segments = isShownWithKanji(word, context)
    ? alignFurigana(spelling, reading)
    : createPlainText(reading).segments;
  const romaji = toRomaji(toPronunciation(reading, false));
  return createJapaneseChoice({ segments, romaji }, word.id);
}

export function buildWordGap(word: WordItem, context: QuestionContext): ChoiceBody | null {
  const sentence = findMetLine(
    shuffleArray(listLineIdsUsingItem(word.id), context.random),
    context.finishedConversationIds,
    line => canBlankWord(word, line, context),
  );
  if (!sentence) {
    return null;
  }
  const tokenIndex = findGapIndex(word, sentence);
  const { forms } = sentence.tokens[tokenIndex];
  const englishKeywords = extractSentenceKeywords(sentence.en);
  const candidates = listItemsOfKind('word', context).filter(
    other =>
      getWordClass(other) === getWordClass(word) &&
      forms.every(form => isIdiomaticForm(other, form)) &&
      !sentence.itemIds.includes(other.id) &&
      !hasAnyKeyword(other, englishKeywords),
  );
  const options = [word, ...pickWordDistractors(word, candidates, context)];
  // Different verbs can share a form: いって is from both 行く and 言う.
  const readings = new Set(options.map(option => conjugateWord(option, forms).reading));
  if (readings.size <= DISTRACTOR_COUNT) {
    return null;
  }
  const choices = options.map(option => createFormChoice(option, forms, context));
  const prompt = { gap: { sentence, tokenIndex }, english: sentence.en };
  return { ...createChoiceBody(prompt, choices, context), sentence };
}
