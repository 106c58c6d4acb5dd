/** Picks plausible wrong choices and shuffles them in with the right one. */
import { joinSegmentTexts } from '../../data/segments';
import type { Item } from '../../data/types';
import { shuffleArray } from '../../lib/random';
import { listConfusedItemIds } from '../review/mistakes';
import { createPlainText, hasCollected, shouldShowRomaji } from './knowledge';
import { getMeaningLabel, hasOverlappingMeaning } from './meanings';
import type { ChoiceBody, JapaneseText, Prompt, QuestionChoice, QuestionContext } from './types';

export const DISTRACTOR_COUNT = 3;

/** A candidate's score is the sum of these. `similarity` and `random` scale a value in [0, 1]. */
const SCORE_WEIGHTS = { confused: 20, similarity: 6, collected: 2.5, random: 2 };

interface DistractorRule<Candidate> {
  /** From 0 to 1: how easily the candidate is mistaken for the item. */
  getSimilarity(candidate: Candidate): number;
  /** True if both could answer the same question. */
  isAmbiguous(first: Candidate, second: Candidate): boolean;
}

/** No two of the result are ambiguous with each other, and none is with `item`. */
export function selectDistractors<Candidate extends { id: string }>(
  item: Candidate,
  candidates: readonly Candidate[],
  { getSimilarity, isAmbiguous }: DistractorRule<Candidate>,
  context: QuestionContext,
): Candidate[] {
  const confusedIds = listConfusedItemIds(item.id, context.mistakes);
  const getScore = (candidate: Candidate): number =>
    (confusedIds.includes(candidate.id) ? SCORE_WEIGHTS.confused : 0) +
    (hasCollected(candidate.id, context) ? SCORE_WEIGHTS.collected : 0) +
    SCORE_WEIGHTS.similarity * getSimilarity(candidate) +
    SCORE_WEIGHTS.random * context.random();
  const ranking = candidates
    .filter(candidate => candidate.id !== item.id)
    .map(candidate => ({ candidate, score: getScore(candidate) }))
    .sort((first, second) => second.score - first.score);

  const distractors: Candidate[] = [];
  for (const { candidate } of ranking) {
    if (![item, ...distractors].some(other => isAmbiguous(other, candidate))) {
      distractors.push(candidate);
    }
    if (distractors.length === DISTRACTOR_COUNT) {
      break;
    }
  }
  return distractors;
}

export function createJapaneseChoice(
  japanese: JapaneseText,
  itemId: string | null = null,
): QuestionChoice {
  return { text: joinSegmentTexts(japanese.segments), japanese, itemId };
}

export function createGlyphChoice({ id, jp }: Pick<Item, 'id' | 'jp'>): QuestionChoice {
  return createJapaneseChoice(createPlainText(jp), id);
}

export function createMeaningChoice(item: Pick<Item, 'id' | 'meanings'>): QuestionChoice {
  return { text: getMeaningLabel(item), japanese: null, itemId: item.id };
}

export function hasAmbiguousMeaning(
  first: Pick<Item, 'meanings'>,
  second: Pick<Item, 'meanings'>,
): boolean {
  return hasOverlappingMeaning(first, second) || getMeaningLabel(first) === getMeaningLabel(second);
}

/** Keeps the romaji of every choice or of none, so that it never singles one out. */
function alignRomaji(choices: QuestionChoice[], context: QuestionContext): QuestionChoice[] {
  const isNeeded = choices
    .flatMap(choice => choice.japanese?.segments ?? [])
    .some(segment => shouldShowRomaji(segment.reading ?? segment.text, context));
  return isNeeded
    ? choices
    : choices.map(choice => ({
        ...choice,
        japanese: choice.japanese && { ...choice.japanese, romaji: '' },
      }));
}

/** The first of `choices` is the right one. */
export function createChoiceBody(
  prompt: Prompt,
  choices: QuestionChoice[],
  context: QuestionContext,
): ChoiceBody {
  const aligned = alignRomaji(choices, context);
  const shuffled = shuffleArray(aligned, context.random);
  return {
    format: 'choice',
    prompt,
    choices: shuffled,
    correctIndex: shuffled.indexOf(aligned[0]),
  };
}
