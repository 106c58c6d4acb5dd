/** Tours of each kind of dialogue line, of a lesson and of the set pieces. */
import {
  CHOICE_LINE,
  FIRST_LINE,
  GRAMMAR_LINE,
  KEEPSAKE_LINE,
  LAST_LINE,
  LISTENING_LINE,
  TILE_LINE,
  WRITE_LINE,
} from '../../../__tests__/dialogue/storyLines';
import { completeStepsUntil, FULL_LESSON_ID } from '../../../__tests__/lesson/completeStepsUntil';
import {
  listAnswerTaps,
  listStoryRounds,
  STAGE_NAMES,
} from '../../../__tests__/setPieces/storyRounds';
import { EMPTY_LESSON_PROGRESS } from '../../../src/game/lesson/steps';
import { openLesson } from '../../lesson/openLesson';
import { getButton, tapButton } from '../../support/controls';
import {
  advanceDialogue,
  openLine,
  pickChoice,
  submitTiles,
  tapAllInDialogue,
} from '../../support/dialogue';
import { locateLessonStep, playLessonStep } from '../../support/lesson';
import { answerWrongly } from '../../support/questions';
import { tapAfterGuard } from '../../support/taps';
import { locateText, type Tour } from './tour';

const LESSON_ID = 'tokyo.a-row';

function createSetPieceTour(stage: (typeof STAGE_NAMES)[number]): Tour {
  return async (page, inspectScreen) => {
    const [storyRound] = listStoryRounds(stage);
    await openLine(page, storyRound);
    await advanceDialogue(page);
    const wrongTaps = listAnswerTaps(storyRound.round, 'wrong');
    await inspectScreen(stage, page.getByTestId(wrongTaps[0]));
    // Every stage shares the layout of a wrong answer, and the menu's has all of its parts.
    if (stage === 'menu') {
      await tapAllInDialogue(page, wrongTaps);
      await inspectScreen('set piece hint', getButton(page, 'Try again'));
    }
  };
}

export const DIALOGUE_TOURS: Record<string, Tour> = {
  'word tooltip': async (page, inspectScreen) => {
    await openLine(page, FIRST_LINE);
    await inspectScreen('first line', page.getByTestId('speech'));
    await tapAfterGuard(page.getByTestId('japanese-sentence').getByRole('button').first());
    await inspectScreen('word tooltip', getButton(page, 'Close'));
  },

  'dialogue choice': async (page, inspectScreen) => {
    await openLine(page, CHOICE_LINE);
    await advanceDialogue(page);
    await inspectScreen('choices', page.getByTestId('choices'));
    await pickChoice(page, CHOICE_LINE.value.correctChoice);
    await inspectScreen('correct choice', locateText(page, 'That’s right!'));
    await tapAfterGuard(getButton(page, 'Earlier lines'));
    await inspectScreen('transcript', page.getByRole('heading'));
  },

  'dialogue listening': async (page, inspectScreen) => {
    await openLine(page, LISTENING_LINE);
    await inspectScreen('listening line', getButton(page, 'Show text'));
  },

  'dialogue tiles': async (page, inspectScreen) => {
    await openLine(page, TILE_LINE);
    await advanceDialogue(page);
    await submitTiles(page, [0]);
    await inspectScreen('wrong tiles', getButton(page, 'Try again'));
  },

  'dialogue writing': async (page, inspectScreen) => {
    await openLine(page, WRITE_LINE);
    await advanceDialogue(page);
    await inspectScreen('written answer', page.getByTestId('writing-canvas'));
  },

  keepsake: async (page, inspectScreen) => {
    await openLine(page, KEEPSAKE_LINE);
    await advanceDialogue(page);
    await inspectScreen('keepsake', locateText(page, 'Yours to keep'));
  },

  'conversation summary': async (page, inspectScreen) => {
    await openLine(page, LAST_LINE);
    await advanceDialogue(page);
    await inspectScreen('conversation summary', getButton(page, 'Collect all'));
  },

  'grammar card': async (page, inspectScreen) => {
    await openLine(page, GRAMMAR_LINE);
    await inspectScreen('grammar card', locateText(page, 'New grammar'));
    while (await getButton(page, 'Next step').isVisible()) {
      await tapButton(page, 'Next step');
    }
    await tapButton(page, 'See it in use');
    await inspectScreen('grammar examples', getButton(page, 'Got it'));
  },

  lesson: async (page, inspectScreen) => {
    await openLesson(page, LESSON_ID, 'hard');
    await inspectScreen('lesson offer', getButton(page, 'Take the test'));
    await tapButton(page, 'Take the test');
    const { item } = await answerWrongly(page);
    await inspectScreen('lesson question', page.getByTestId('lesson-next'));
    await page.getByTestId('lesson-next').tap();
    await locateLessonStep(page, 'question', item.id).waitFor({ state: 'hidden' });

    const step = page.getByTestId(/^lesson-step\|/);
    while (await step.isVisible()) {
      const [, kind] = String(await step.getAttribute('data-testid')).split('|');
      if (kind !== 'question') {
        await inspectScreen(`lesson ${kind}`, step);
      }
      await playLessonStep(page, LESSON_ID);
    }
  },

  'lesson study': async (page, inspectScreen) => {
    // Leaves only the steps that a lesson's test does not lead to.
    await openLesson(page, FULL_LESSON_ID, 'normal', save => {
      completeStepsUntil(save, FULL_LESSON_ID, 'derived');
      const progress = save.getRecord('lessonProgress', FULL_LESSON_ID) ?? EMPTY_LESSON_PROGRESS;
      const completedStepKeys = progress.completedStepKeys.filter(key => key !== 'explanation');
      save.putRecord('lessonProgress', FULL_LESSON_ID, { ...progress, completedStepKeys });
    });
    for (const kind of ['explanation', 'derived'] as const) {
      await inspectScreen(`lesson ${kind}`, locateLessonStep(page, kind));
      await playLessonStep(page, FULL_LESSON_ID);
    }
    await tapAfterGuard(page.getByTestId('lesson-reveal'));
    await inspectScreen('lesson reading', page.getByTestId('reading-word'));
    await tapButton(page, 'Close');
    await inspectScreen('lesson line', page.getByTestId('start-lesson'));
  },

  ...Object.fromEntries(
    STAGE_NAMES.map(stage => [`${stage} set piece`, createSetPieceTour(stage)]),
  ),
};
