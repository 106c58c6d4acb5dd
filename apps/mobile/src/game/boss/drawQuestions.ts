/** Draws the questions of one fight from a boss's pool. */
import { getItem } from '../../data/items';
import type { Boss } from '../../data/types';
import { shuffleArray, type RandomSource } from '../../lib/random';
import {
  buildBasicQuestion,
  buildQuestion,
  TIMED_QUESTION_TYPES,
} from '../questions/buildQuestion';
import type { Question, QuestionContext } from '../questions/types';
import { getRecentAccuracy, isWeak } from '../review/schedule';

const QUESTION_COUNT = 10;
/** At most half of a fight is chosen by weakness, so that it still tests the whole city. */
const MAX_PRIORITY_COUNT = 5;

type QuestionKind = keyof typeof TIMED_QUESTION_TYPES;

const ALL_KINDS: QuestionKind[] = ['reading', 'meaning', 'listening', 'stroke'];
/** The shortest win takes seven questions, and must meet every kind. */
const OPENING_KINDS: QuestionKind[] = [...ALL_KINDS, 'reading', 'meaning', 'listening'];

function drawKinds(random: RandomSource): QuestionKind[] {
  const kinds = [...shuffleArray(OPENING_KINDS, random), ...shuffleArray(ALL_KINDS, random)];
  return kinds.slice(0, QUESTION_COUNT);
}

/** Weak items first, then recently missed ones, then the rest in random order. */
function rankItemIds(
  itemPool: readonly string[],
  { progress, random }: QuestionContext,
): Set<string> {
  const shuffledIds = shuffleArray(itemPool, random);
  const priorityIds = shuffledIds
    .flatMap(itemId => progress.get(itemId) ?? [])
    .filter(item => getRecentAccuracy(item) < 1)
    .sort(
      (first, second) =>
        Number(isWeak(second)) - Number(isWeak(first)) ||
        getRecentAccuracy(first) - getRecentAccuracy(second),
    )
    .slice(0, MAX_PRIORITY_COUNT)
    .map(item => item.itemId);
  return new Set([...priorityIds, ...shuffledIds]);
}

/** Falls back to a basic question when the collection allows none of `kind`, as without kanji. */
function buildFirstQuestion(
  itemIds: Set<string>,
  kind: QuestionKind,
  context: QuestionContext,
): Question {
  for (const itemId of itemIds) {
    const question = buildQuestion(getItem(itemId), TIMED_QUESTION_TYPES[kind], context);
    if (question) {
      return question;
    }
  }
  const [firstItemId] = itemIds;
  return buildBasicQuestion(getItem(firstItemId), context);
}

/** Ten questions, each on a different item. */
export function drawQuestions(boss: Boss, context: QuestionContext): Question[] {
  const unusedItemIds = rankItemIds(boss.itemPool, context);
  if (unusedItemIds.size < QUESTION_COUNT) {
    throw new RangeError(`drawQuestions: itemPool of "${boss.id}" has too few items`);
  }
  return drawKinds(context.random).map(kind => {
    const question = buildFirstQuestion(unusedItemIds, kind, context);
    unusedItemIds.delete(question.item.id);
    return question;
  });
}

/** A question on the same item that needs no audio. */
export function buildReadingReplacement({ item }: Question, context: QuestionContext): Question {
  return (
    buildQuestion(item, TIMED_QUESTION_TYPES.reading, context) ?? buildBasicQuestion(item, context)
  );
}
