/** Plays through the conversation, lesson and boss rules, and makes mistakes on the way. */
import type { StoryPlayer } from '../../dev/playStory';
import { getItem } from '../../src/data/items';
import { getBoss, getConversation, getLesson, getLine } from '../../src/data/story';
import type { City, Lesson } from '../../src/data/types';
import { advanceFight, getCurrentQuestion, getScore } from '../../src/game/boss/fight';
import { applyEvent, getCurrentUtterance, isSolved, startFlow } from '../../src/game/dialogue/flow';
import type { Answer, FlowContext, FlowEvent, FlowState } from '../../src/game/dialogue/flowTypes';
import { isAcceptedOrder } from '../../src/game/dialogue/tiles';
import { getLessonMode } from '../../src/game/difficulty';
import { buildBasicQuestion } from '../../src/game/questions/buildQuestion';
import { createAnswer } from '../../src/game/questions/grading';
import { pickRandom, type RandomSource } from '../../src/lib/random';
import { startFight, submitResponse } from '../../src/store/boss';
import { collectItems, isCollected } from '../../src/store/collection';
import {
  completeLessonStep,
  readLessonPosition,
  recordTestAnswer,
  startLessonTest,
} from '../../src/store/lesson';
import { getProfile } from '../../src/store/profile';
import { readQuestionContext } from '../../src/store/questionContext';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { finishConversation, isLessonFinished, readCityProgress } from '../../src/store/story';
import { createResponse } from '../support/responses';

const ACCURACY = 0.75;
const MAX_STEP_COUNT = 500;

/** Throws instead of looping forever when the rules allow no progress. */
function repeatUntil(id: string, isDone: () => boolean, runStep: () => void) {
  for (let stepCount = 0; !isDone(); stepCount++) {
    if (stepCount === MAX_STEP_COUNT) {
      throw new Error(`"${id}" is not finished after ${MAX_STEP_COUNT} steps`);
    }
    runStep();
  }
}

function playLesson(save: SaveStore, lesson: Lesson, random: RandomSource) {
  const mode = getLessonMode(getProfile(save).difficulty);
  if (mode === 'test-first' || (mode === 'test-optional' && pickRandom([true, false], random))) {
    startLessonTest(save, lesson, random);
  }
  repeatUntil(
    lesson.id,
    () => isLessonFinished(save, lesson.id),
    () => {
      const { step } = readLessonPosition(save, lesson);
      if (step.kind !== 'question') {
        completeLessonStep(save, lesson, step);
        return;
      }
      const question = buildBasicQuestion(getItem(step.itemId), readQuestionContext(save, random));
      const response = createResponse(question, random() < ACCURACY);
      recordTestAnswer(save, lesson, createAnswer(question, response, 1));
    },
  );
}

/** Tries the choices in their shuffled order. Handwriting and set pieces are taken as correct. */
function getNextAnswer({ line, choiceOrder, answers }: FlowState): Answer {
  if (line.choices) {
    const { correct, sentence, reactionLineId } = line.choices[choiceOrder[answers.length]];
    return { isCorrect: correct, sentence, reactionLineId };
  }
  if (line.activity?.kind === 'tiles') {
    const { puzzle } = line.activity;
    return {
      isCorrect: isAcceptedOrder(puzzle, puzzle.acceptedOrders[0]),
      sentence: puzzle.sentence,
    };
  }
  return { isCorrect: true };
}

/** Collects only what the screen offers: a line's new grammar, and the words of the summary. */
function playStep(save: SaveStore, state: FlowState, random: RandomSource): FlowEvent {
  const { step } = state;
  const { newItemIds } = getCurrentUtterance(state);
  collectItems(
    save,
    newItemIds.filter(id => getItem(id).kind === 'grammar'),
  );
  if (step.kind === 'summary') {
    collectItems(
      save,
      step.words.map(word => word.id),
    );
  }
  if (step.kind === 'line' && step.pendingLessonId !== null) {
    playLesson(save, getLesson(step.pendingLessonId), random);
  }
  return step.kind === 'question' && !isSolved(state)
    ? { type: 'answer', answer: getNextAnswer(state) }
    : { type: 'advance' };
}

/** `getEvent` plays each step, and returns the event that ends it. */
export function runConversation(
  save: SaveStore,
  conversationId: string,
  random: RandomSource,
  getEvent: (state: FlowState) => FlowEvent,
): void {
  const context: FlowContext = {
    lines: getConversation(conversationId).lineIds.map(getLine),
    random,
    isLessonFinished: lessonId => isLessonFinished(save, lessonId),
    isCollected: itemId => isCollected(save, itemId),
  };
  let state = startFlow(context, 0);
  repeatUntil(
    conversationId,
    () => state.isFinished,
    () => {
      state = applyEvent(state, { ...getEvent(state), stepId: state.stepId }, context);
    },
  );
  finishConversation(save, conversationId);
}

function playFight(save: SaveStore, city: City, random: RandomSource) {
  const boss = getBoss(city.bossId);
  let fight = startFight(save, boss, random);
  repeatUntil(
    boss.id,
    () => getScore(fight).outcome !== null,
    () => {
      const response = createResponse(getCurrentQuestion(fight), random() < ACCURACY);
      fight = advanceFight(submitResponse(save, boss, fight, response, 1));
    },
  );
}

export function createRulesPlayer(random: RandomSource): StoryPlayer {
  return {
    playConversation: (save, conversationId) =>
      runConversation(save, conversationId, random, state => playStep(save, state, random)),
    winFight: (save, city) =>
      repeatUntil(
        city.id,
        () => readCityProgress(save, city.id).sealEarned,
        () => playFight(save, city, random),
      ),
  };
}
