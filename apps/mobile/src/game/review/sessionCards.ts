/** Picks the cards of a session, and sorts its results. */
import { clampValue } from '../../lib/math';
import { shuffleArray, type RandomSource } from '../../lib/random';
import { compareTimestamps } from '../../lib/time';
import { BASIC_TYPES } from '../questions/buildQuestion';
import type { QuestionType } from '../questions/questionTypes';
import type { ItemMistakes } from './mistakes';
import { getRecentAccuracy, isWeak, type ItemProgress } from './schedule';
import { listDue, listWeakest } from './statistics';

export const MAX_SESSION_SIZE = 20;
const MIN_SMART_TEST_SIZE = 10;
/** Confused pairs may take this many cards of a smart test, however many items are weak. */
const MAX_PAIR_CARD_COUNT = 8;
const CARDS_PER_MINUTE = 6;

/** These put a confused item among the choices. */
const CONFUSION_TYPES: QuestionType[] = ['kanji-look-alike', ...BASIC_TYPES];

/** Only `review` moves boxes. `practice` saves nothing at all. */
export type SessionMode = 'review' | 'smart-test' | 'practice';

export interface ReviewCard {
  itemId: string;
  preferredTypes: QuestionType[];
  /** The second showing of a missed card, which is not graded. */
  isRetry: boolean;
}

export interface CardResult {
  itemId: string;
  questionType: QuestionType;
  isCorrect: boolean;
  previousBox: number;
  box: number;
}

export const RESULT_GROUPS = ['demoted', 'missed', 'promoted', 'kept'] as const;
export type ResultGroup = (typeof RESULT_GROUPS)[number];

function createCard(itemId: string, preferredTypes: QuestionType[] = []): ReviewCard {
  return { itemId, preferredTypes, isRetry: false };
}

/** Weak items first, then the longest overdue. */
export function selectDueCards(collection: readonly ItemProgress[], now: number): ReviewCard[] {
  const dueItems = listDue(collection, now).sort((first, second) =>
    compareTimestamps(first.dueAt, second.dueAt),
  );
  const otherItems = dueItems.filter(progress => !isWeak(progress));
  return [...dueItems.filter(isWeak), ...otherItems]
    .slice(0, MAX_SESSION_SIZE)
    .map(({ itemId }) => createCard(itemId));
}

/** Both sides of each confused pair and the weak items, topped up with the least secure others. */
export function selectSmartTestCards(
  collection: readonly ItemProgress[],
  mistakes: ReadonlyMap<string, ItemMistakes>,
  random: RandomSource,
): ReviewCard[] {
  const collectedIds = new Set(collection.map(progress => progress.itemId));
  const confusedIds = [...mistakes]
    .flatMap(([itemId, { confusionWeights }]) =>
      Object.entries(confusionWeights).map(([otherId, weight]) => ({ itemId, otherId, weight })),
    )
    .sort((first, second) => second.weight - first.weight)
    .flatMap(({ itemId, otherId }) => [itemId, otherId])
    .filter(itemId => collectedIds.has(itemId));
  const pairIds = [...new Set(confusedIds)].slice(0, MAX_PAIR_CARD_COUNT);
  const targetIds = new Set([...pairIds, ...listWeakest(collection).map(({ itemId }) => itemId)]);
  const leastSecureIds = shuffleArray(collection, random)
    .sort(
      (first, second) =>
        getRecentAccuracy(first) - getRecentAccuracy(second) || first.box - second.box,
    )
    .map(({ itemId }) => itemId);
  const size = clampValue(targetIds.size, MIN_SMART_TEST_SIZE, MAX_SESSION_SIZE);
  const itemIds = [...new Set([...targetIds, ...leastSecureIds])].slice(0, size);
  return shuffleArray(itemIds, random).map(itemId =>
    createCard(itemId, pairIds.includes(itemId) ? CONFUSION_TYPES : []),
  );
}

/** Asks a missed item again in the way that it was missed. */
export function createPracticeCard({ itemId, questionType }: CardResult): ReviewCard {
  return createCard(itemId, [questionType]);
}

export function getResultGroup({ isCorrect, previousBox, box }: CardResult): ResultGroup {
  if (isCorrect) {
    return box > previousBox ? 'promoted' : 'kept';
  }
  return box < previousBox ? 'demoted' : 'missed';
}

export function estimateMinutes(cardCount: number): number {
  return Math.ceil(cardCount / CARDS_PER_MINUTE);
}
