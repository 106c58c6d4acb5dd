/** The controls of a lesson. */
import { getItem } from '../../../src/data/items';
import { getLesson } from '../../../src/data/story';
import { EMPTY_LESSON_PROGRESS, type LessonStep } from '../../../src/game/lesson/steps';
import { updateProfile } from '../../../src/store/profile';
import { completeStepsUntil, FULL_LESSON_ID } from '../../lesson/completeStepsUntil';
import { writeGlyph } from '../../writing/drawOnCanvas';
import {
  createDeviceFactory,
  createLabelQuery,
  createTextQuery,
  getCorrectChoice,
  pressText,
  type Control,
  type ElementQuery,
} from './control';

const { itemIds, readingWords } = getLesson(FULL_LESSON_ID);
const TEST_PROGRESS = { ...EMPTY_LESSON_PROGRESS, testItemIds: itemIds };

function createStepControl(
  kind: LessonStep['kind'],
  getElement: ElementQuery,
  progress = EMPTY_LESSON_PROGRESS,
): Control {
  return {
    createDevice: createDeviceFactory(save => {
      updateProfile(save, { difficulty: 'hard' });
      save.putRecord('lessonProgress', FULL_LESSON_ID, progress);
      completeStepsUntil(save, FULL_LESSON_ID, kind);
    }),
    route: ['Lesson', { lessonId: FULL_LESSON_ID }],
    getElement,
  };
}

export const LESSON_CONTROLS: Record<string, Control> = {
  'lesson: Take the test': createStepControl('offer', createTextQuery('Take the test')),
  'lesson: Teach me instead': createStepControl('offer', createTextQuery('Teach me instead')),
  'lesson: Start': createStepControl('explanation', createTextQuery('Start')),
  'lesson: Test me': createStepControl('explanation', createTextQuery(/Test me$/)),
  'lesson: Trace it': createStepControl('introduction', createTextQuery('Trace it')),
  'lesson: Skip': createStepControl('trace', createLabelQuery('Skip this character')),
  'lesson: Continue from derived kana': createStepControl('derived', createTextQuery('Continue')),
  'lesson: Continue from the reading': {
    ...createStepControl('reading', createTextQuery('Continue')),
    prepareScreen: async () => {
      for (let wordIndex = 0; wordIndex < readingWords.length; wordIndex++) {
        await pressText('Hear it and check');
      }
    },
  },
  'lesson: Continue from the last tracing': {
    ...createStepControl('trace', createTextQuery('Continue'), {
      ...TEST_PROGRESS,
      missedItemIds: [itemIds[0]],
    }),
    prepareScreen: () => writeGlyph(getItem(itemIds[0]).jp),
  },
  'lesson test: a choice': createStepControl('question', getCorrectChoice, TEST_PROGRESS),
  'lesson test: I don’t know': createStepControl(
    'question',
    createTextQuery('I don’t know'),
    TEST_PROGRESS,
  ),
  'lesson test: Continue from the misses': createStepControl(
    'missed',
    createTextQuery('Continue'),
    {
      ...TEST_PROGRESS,
      missedItemIds: itemIds,
    },
  ),
};
