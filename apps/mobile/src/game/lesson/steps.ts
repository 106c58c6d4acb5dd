/** The steps of a lesson, studied in full or tested out of, and where the player is in them. */
import type { Lesson } from '../../data/types';
import { pickRandom, shuffleArray, type RandomSource } from '../../lib/random';
import { listLaterKanaLessons } from './laterLessons';

/** Enough for a whole kana row and two of the kana that follow from it. */
export const MAX_QUESTION_COUNT = 7;

export type LessonStep =
  | { kind: 'offer' | 'explanation' | 'reading' | 'summary' }
  | { kind: 'question' | 'introduction' | 'trace'; itemId: string }
  | { kind: 'missed' | 'derived'; itemIds: string[] };

export interface LessonProgress {
  /** In the order that they are asked. Null unless the player chose the test. */
  testItemIds: string[] | null;
  missedItemIds: string[];
  /** Keys, not an index, so that progress survives an edit of the lesson. */
  completedStepKeys: string[];
}

export interface LessonPosition {
  step: LessonStep;
  /** The share of the lesson that is done, from 0 to 1. */
  fraction: number;
}

export const EMPTY_LESSON_PROGRESS: LessonProgress = {
  testItemIds: null,
  missedItemIds: [],
  completedStepKeys: [],
};

export const FINAL_POSITION: LessonPosition = { step: { kind: 'summary' }, fraction: 1 };

export function listLessonItemIds({ itemIds, derivedItemIds }: Lesson): string[] {
  return [...itemIds, ...derivedItemIds];
}

/** Shuffled, because the order of a kana row would give its sounds away. */
export function drawTestItemIds(lesson: Lesson, random: RandomSource): string[] {
  return shuffleArray(listLessonItemIds(lesson).slice(0, MAX_QUESTION_COUNT), random);
}

/** One item from each of the later kana lessons. */
export function drawLaterItemIds(lesson: Lesson, random: RandomSource): string[] {
  return listLaterKanaLessons(lesson).map(later => pickRandom(listLessonItemIds(later), random));
}

export function getStepKey(step: LessonStep): string {
  return 'itemId' in step ? `${step.kind}|${step.itemId}` : step.kind;
}

function listTeachingSteps(itemIds: string[], derivedItemIds: string[]): LessonStep[] {
  const steps = itemIds.flatMap((itemId): LessonStep[] => [
    { kind: 'introduction', itemId },
    { kind: 'trace', itemId },
  ]);
  return derivedItemIds.length > 0
    ? [...steps, { kind: 'derived', itemIds: derivedItemIds }]
    : steps;
}

function listStudySteps(lesson: Lesson, isTestOfferedFirst: boolean): LessonStep[] {
  const steps: LessonStep[] = [
    { kind: 'explanation' },
    ...listTeachingSteps(lesson.itemIds, lesson.derivedItemIds),
  ];
  if (isTestOfferedFirst && listLessonItemIds(lesson).length > 0) {
    steps.unshift({ kind: 'offer' });
  }
  if (lesson.readingWords.length > 0) {
    steps.push({ kind: 'reading' });
  }
  return steps;
}

function listTestSteps(
  lesson: Lesson,
  testItemIds: string[],
  missedItemIds: string[],
): LessonStep[] {
  const lessonItemIds = listLessonItemIds(lesson);
  const isMissed = (itemId: string): boolean => missedItemIds.includes(itemId);
  // The first wrong answer drops the questions on later lessons.
  const laterItemIds =
    missedItemIds.length === 0 ? listLaterKanaLessons(lesson).flatMap(listLessonItemIds) : [];
  const questions = testItemIds
    .filter(itemId => lessonItemIds.includes(itemId) || laterItemIds.includes(itemId))
    .map((itemId): LessonStep => ({ kind: 'question', itemId }));
  if (!lessonItemIds.some(isMissed)) {
    return questions;
  }
  return [
    ...questions,
    { kind: 'missed', itemIds: lessonItemIds.filter(isMissed) },
    ...listTeachingSteps(lesson.itemIds.filter(isMissed), lesson.derivedItemIds.filter(isMissed)),
  ];
}

/** The first step that is not completed, or the summary. */
export function getLessonPosition(
  lesson: Lesson,
  { testItemIds, missedItemIds, completedStepKeys }: LessonProgress,
  isTestOfferedFirst: boolean,
): LessonPosition {
  const steps = testItemIds
    ? listTestSteps(lesson, testItemIds, missedItemIds)
    : listStudySteps(lesson, isTestOfferedFirst);
  const index = steps.findIndex(step => !completedStepKeys.includes(getStepKey(step)));
  return index === -1 ? FINAL_POSITION : { step: steps[index], fraction: index / steps.length };
}
