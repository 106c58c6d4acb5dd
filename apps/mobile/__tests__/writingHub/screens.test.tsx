import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createSeededRandom } from '../../scripts/seededRandom';
import { getLesson } from '../../src/data/story';
import type { Difficulty } from '../../src/data/types';
import { ORDER_RULES } from '../../src/game/writing/orderRules';
import { ServicesContext } from '../../src/hooks/useServices';
import { SaveContext } from '../../src/hooks/useSave';
import { LessonScreen } from '../../src/screens/lesson/LessonScreen';
import type { Services } from '../../src/services';
import { collectItems } from '../../src/store/collection';
import { updateProfile } from '../../src/store/profile';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { isLessonFinished } from '../../src/store/story';
import { recordWritingAttempt } from '../../src/store/writing';
import { renderApp } from '../support/renderApp';
import { createTestSave } from '../support/testSave';
import { createAttempt, pickStrokes } from '../writing/fixtures';
import { renderExercise } from '../writing/renderExercise';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressText(text: string | RegExp) {
  fireEvent.press(screen.getByText(text));
}

async function openApp(populateSave?: (save: SaveStore) => void) {
  const { save, storage, clock } = createTestSave();
  populateSave?.(save);
  renderApp({ storage, clock });
  // The account session loads asynchronously.
  await act(async () => {});
}

describe('Lesson', () => {
  const lesson = getLesson('tokyo.voicing-mark');

  function renderLesson(difficulty: Difficulty, lessonId = lesson.id) {
    const { save } = createTestSave();
    updateProfile(save, { difficulty });
    renderExercise(
      <ServicesContext value={{ random: createSeededRandom(1) } as Services}>
        <SaveContext value={save}>
          <LessonScreen route={{ params: { lessonId } }} />
        </SaveContext>
      </ServicesContext>,
    );
    return save;
  }

  function advanceToReading() {
    pressText('Start');
    lesson.itemIds.forEach(() => {
      pressText('Trace it');
      fireEvent.press(screen.getByLabelText('Skip this character'));
    });
    pressText('Continue');
  }

  test('Easy offers no test', () => {
    renderLesson('easy');
    expect(screen.queryByTestId('lesson-test')).toBeNull();
  });

  test('a word shows its meaning only after the player checks it', () => {
    const [{ en }] = lesson.readingWords;
    renderLesson('easy');
    advanceToReading();
    expect(screen.queryByText(en)).toBeNull();
    pressText('Hear it and check');
    expect(screen.getByText(en)).toBeOnTheScreen();
  });

  test('the lesson is finished as soon as its summary is shown', () => {
    const save = renderLesson('easy');
    advanceToReading();
    lesson.readingWords.forEach(() => pressText('Hear it and check'));
    pressText('Continue');
    expect(isLessonFinished(save, lesson.id)).toBe(true);
  });

  test('a kanji is introduced inside a word', () => {
    renderLesson('easy', 'tokyo.first-kanji');
    pressText('Start');
    expect(screen.getByText(/^as in .*日/)).toBeOnTheScreen();
  });

  test('a test with only wrong answers leaves every item to learn', () => {
    const itemIds = [...lesson.itemIds, ...lesson.derivedItemIds];
    renderLesson('hard');
    pressText('Take the test');
    itemIds.forEach(() => {
      fireEvent.press(within(screen.getAllByTestId('wrong-choice')[0]).getByRole('button'));
      pressText('Continue');
    });
    expect(screen.getByText(`${itemIds.length} to learn`)).toBeOnTheScreen();
  });
});

describe('Writing hub', () => {
  async function openHub(populateSave?: (save: SaveStore) => void) {
    await openApp(populateSave);
    pressText('Writing');
  }

  function practiceWithMiss(save: SaveStore) {
    recordWritingAttempt(save, createAttempt('あ', 'trace', pickStrokes('あ', [0, 2, 1, 2])));
  }

  test('a chart cell announces its stars', async () => {
    await openHub(practiceWithMiss);
    expect(screen.getByLabelText('あ, a, 2 stars of 3')).toBeOnTheScreen();
  });

  test('the detail of a kana names its most-missed stroke', async () => {
    await openHub(practiceWithMiss);
    fireEvent.press(screen.getByTestId('glyph-あ'));
    expect(screen.getByText('Most missed: stroke 2')).toBeOnTheScreen();
  });

  test('the detail of a searched kanji lists its components', async () => {
    await openHub();
    fireEvent.press(screen.getByLabelText('Search characters'));
    fireEvent.changeText(screen.getByPlaceholderText('Sound or meaning'), '海');
    fireEvent.press(screen.getByTestId('glyph-海'));
    expect(screen.getByLabelText('氵, 3 strokes')).toBeOnTheScreen();
  });

  test('grade 1 has its 80 kanji', async () => {
    await openHub();
    pressText('Kanji');
    pressText('Grade 1');
    expect(screen.getByText('0 of 80 written')).toBeOnTheScreen();
  });

  test('the notebook lists a written character', async () => {
    await openHub(practiceWithMiss);
    pressText('Notebook');
    expect(screen.getByTestId('notebook-あ')).toHaveTextContent(/First.*Best/);
  });

  test('the last stroke-order rule offers practice', async () => {
    await openHub();
    pressText('Stroke order');
    ORDER_RULES.slice(1).forEach(() => pressText('Next'));
    expect(screen.getByText('Try the rules')).toBeOnTheScreen();
  });

  test('a word can be skipped', async () => {
    await openHub();
    pressText('Sets');
    pressText('Katakana words');
    fireEvent.press(screen.getByLabelText('Skip this word'));
    expect(screen.getByText('Word 2 of 5')).toBeOnTheScreen();
  });

  test('the look-alike sets start with hiragana', async () => {
    await openHub();
    pressText('Sets');
    pressText('Look-alikes');
    expect(screen.getByText('ぬ')).toBeOnTheScreen();
  });
});

test('the Kanjidex marks only uncollected kanji', async () => {
  await openApp(save => collectItems(save, ['kanji:日']));
  pressText('Kanjidex');
  expect(screen.getByLabelText('本, not collected')).toBeOnTheScreen();
  expect(screen.queryByLabelText('日, not collected')).toBeNull();
});
