import fc from 'fast-check';
import { createSeededRandom } from '../../scripts/seededRandom';
import { getLine, listCities } from '../../src/data/story';
import type { Choice } from '../../src/data/types';
import {
  applyEvent,
  getCurrentUtterance,
  getTranscript,
  startFlow,
} from '../../src/game/dialogue/flow';
import type { FlowContext, FlowEvent } from '../../src/game/dialogue/flowTypes';
import { listStoryConversations } from '../../src/game/story/conversations';
import {
  CHOICE_LINE,
  FIRST_LINE,
  KEEPSAKE_LINE,
  LESSON_LINE,
  LISTENING_LINE,
  TILE_LINE,
  type StoryLine,
} from './storyLines';

const ADVANCE: FlowEvent = { type: 'advance' };

function createChoiceEvent({ correct, hint, sentence, reactionLineId }: Choice): FlowEvent {
  return { type: 'answer', answer: { isCorrect: correct, hint, sentence, reactionLineId } };
}

function createContext(
  lines: FlowContext['lines'],
  overrides: Partial<FlowContext> = {},
): FlowContext {
  return {
    lines,
    random: createSeededRandom(1),
    isLessonFinished: () => false,
    isCollected: () => false,
    ...overrides,
  };
}

function runFlow(
  { lines, lineIndex }: Pick<StoryLine, 'lines' | 'lineIndex'>,
  events: FlowEvent[],
  overrides?: Partial<FlowContext>,
) {
  const context = createContext(lines, overrides);
  return events.reduce(
    (state, event) => applyEvent(state, { ...event, stepId: state.stepId }, context),
    startFlow(context, lineIndex),
  );
}

describe('lines', () => {
  test('advancing shows the next line', () => {
    expect(runFlow(FIRST_LINE, [ADVANCE]).line.id).toBe(FIRST_LINE.line.next);
  });

  test('an event repeated from the same step is ignored', () => {
    const context = createContext(FIRST_LINE.lines);
    const event = { ...ADVANCE, stepId: 0 };
    const state = applyEvent(startFlow(context, 0), event, context);
    expect(applyEvent(state, event, context)).toBe(state);
  });

  test('a line that gives a keepsake is followed by that keepsake', () => {
    expect(runFlow(KEEPSAKE_LINE, [ADVANCE]).step).toEqual({
      kind: 'keepsake',
      keepsake: KEEPSAKE_LINE.value.keepsake,
    });
  });

  test('a resumed transcript holds the earlier lines and correct replies', () => {
    const { lines, lineIndex, value } = CHOICE_LINE;
    const transcript = getTranscript(runFlow({ lines, lineIndex: lineIndex + 1 }, []));
    expect(transcript.map(utterance => utterance.sentence)).toEqual([
      ...lines.slice(0, lineIndex + 1),
      value.correctChoice.sentence,
      lines[lineIndex + 1],
    ]);
  });
});

describe('lessons', () => {
  test('an unfinished lesson holds the conversation on its line', () => {
    expect(runFlow(LESSON_LINE, [ADVANCE]).step).toEqual({
      kind: 'line',
      pendingLessonId: LESSON_LINE.value.lessonId,
    });
  });

  test('a finished lesson is skipped', () => {
    const lines = [LESSON_LINE.line, FIRST_LINE.line];
    const state = runFlow({ lines, lineIndex: 0 }, [ADVANCE], { isLessonFinished: () => true });
    expect(state.lineIndex).toBe(1);
  });
});

describe('questions', () => {
  const { correctChoice, wrongChoice, reaction } = CHOICE_LINE.value;
  const answerWrongly = [ADVANCE, createChoiceEvent(wrongChoice)];
  const answerCorrectly = [ADVANCE, createChoiceEvent(correctChoice)];

  test('an unanswered question cannot be skipped', () => {
    expect(runFlow(CHOICE_LINE, [ADVANCE, ADVANCE, ADVANCE]).step.kind).toBe('question');
  });

  test('the player says a Japanese answer', () => {
    expect(getCurrentUtterance(runFlow(CHOICE_LINE, answerCorrectly))).toMatchObject({
      speakerId: 'player',
      sentence: correctChoice.sentence,
    });
  });

  test('a correct reply leads to the next line', () => {
    expect(runFlow(CHOICE_LINE, [...answerCorrectly, ADVANCE]).line.id).toBe(CHOICE_LINE.line.next);
  });

  test('a wrong reply is followed by its reaction line', () => {
    expect(getCurrentUtterance(runFlow(CHOICE_LINE, [...answerWrongly, ADVANCE])).sentence).toBe(
      reaction,
    );
  });

  test('a reaction is followed by the same question with the hint', () => {
    expect(runFlow(CHOICE_LINE, [...answerWrongly, ADVANCE, ADVANCE])).toMatchObject({
      step: { kind: 'question' },
      lineIndex: CHOICE_LINE.lineIndex,
      choiceOrder: runFlow(CHOICE_LINE, []).choiceOrder,
      answers: [{ hint: wrongChoice.hint }],
    });
  });

  test('a wrong answer with no reply or reaction stays on the question', () => {
    const state = runFlow(TILE_LINE, [ADVANCE, { type: 'answer', answer: { isCorrect: false } }]);
    expect(state.step.kind).toBe('question');
  });

  test('a second answer after the correct one is ignored', () => {
    expect(
      runFlow(CHOICE_LINE, [...answerCorrectly, createChoiceEvent(wrongChoice)]).answers,
    ).toHaveLength(1);
  });

  test('each choice can come first', () => {
    const firstChoices = Array.from(
      { length: 40 },
      (_, seed) => runFlow(CHOICE_LINE, [], { random: createSeededRandom(seed) }).choiceOrder[0],
    );
    expect(new Set(firstChoices).size).toBe(CHOICE_LINE.line.choices?.length);
  });
});

describe('listening', () => {
  const { correctChoice, wrongChoice } = LISTENING_LINE.value;

  test('the text stays hidden after a wrong answer', () => {
    expect(
      runFlow(LISTENING_LINE, [ADVANCE, createChoiceEvent(wrongChoice), ADVANCE]).isTextHidden,
    ).toBe(true);
  });

  test('the correct answer shows the text before the next line', () => {
    expect(runFlow(LISTENING_LINE, [ADVANCE, createChoiceEvent(correctChoice)])).toMatchObject({
      step: { kind: 'question' },
      isTextHidden: false,
    });
  });

  test('the transcript omits the line until it is answered', () => {
    const sentences = getTranscript(runFlow(LISTENING_LINE, [ADVANCE])).map(
      ({ sentence }) => sentence,
    );
    expect(sentences).not.toContain(LISTENING_LINE.line);
  });
});

describe('the end', () => {
  const oneLine = { lines: [FIRST_LINE.line], lineIndex: 0 };

  test('the summary lists the uncollected words', () => {
    expect(runFlow(oneLine, [ADVANCE]).step).toMatchObject({
      kind: 'summary',
      words: FIRST_LINE.line.itemIds.map(id => ({ id })),
    });
  });

  test('there is no summary when every word is collected', () => {
    expect(runFlow(oneLine, [ADVANCE], { isCollected: () => true }).isFinished).toBe(true);
  });

  test('every story conversation can be finished after any events, each line spoken once', () => {
    const correctAnswer: FlowEvent = { type: 'answer', answer: { isCorrect: true } };
    const anyEvent = fc.constantFrom<FlowEvent>(
      ADVANCE,
      correctAnswer,
      { type: 'answer', answer: { isCorrect: false } },
      { type: 'reveal-text' },
    );
    for (const { lineIds } of listCities().flatMap(city => listStoryConversations(city.id))) {
      const lines = lineIds.map(getLine);
      const finishingEvents = lines.flatMap(() => [ADVANCE, correctAnswer, ADVANCE, ADVANCE]);
      const property = fc.property(fc.array(anyEvent), events => {
        const state = runFlow({ lines, lineIndex: 0 }, [...events, ...finishingEvents], {
          isLessonFinished: () => true,
        });
        expect(state.isFinished).toBe(true);
        expect(state.utterances.map(({ sentence }) => sentence.jp)).toEqual(
          lines.map(line => line.jp),
        );
      });
      fc.assert(property, { seed: 1, numRuns: 10 });
    }
  });
});
