import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { playStory } from '../../dev/playStory';
import { putInBox } from '../../dev/putInBox';
import { DAY_MS, formatTimestamp } from '../../src/lib/time';
import { setAppState } from '../support/appState';
import { pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { createTestSave } from '../support/testSave';

jest.useFakeTimers();

function pressChoice(testId: string): void {
  fireEvent.press(within(screen.getAllByTestId(testId)[0]).getByRole('button'));
}

/** Starts a review of one item, after Tokyo, as a question of `skill`. */
async function startReview(itemId: string, box: number, skill: string): Promise<void> {
  const { save, storage, clock } = createTestSave();
  playStory(save, { until: { cityId: 'odawara' } });
  const dueAt = formatTimestamp(clock.getNow() + DAY_MS);
  [...save.getKeys('items')].forEach(id => putInBox(save, id, 2, { dueAt }));
  putInBox(save, itemId, box);
  save.putRecord('mistakes', itemId, { skillWeights: { [skill]: 1e6 }, confusionWeights: {} });
  renderApp({ storage, clock });
  fireEvent.press(await screen.findByText('Review'));
  fireEvent.press(await screen.findByText('Start review'));
}

test('the badge is current after returning to the app', async () => {
  const { save, storage, clock } = createTestSave();
  putInBox(save, 'kana:あ', 2, { dueAt: formatTimestamp(clock.getNow() + DAY_MS) });
  jest.mocked(AppState.addEventListener).mockClear();
  renderApp({ storage, clock });
  await screen.findByText('Review');
  await setAppState('background');
  clock.advanceTime(DAY_MS);
  await setAppState('active');
  expect(screen.getByTestId('due-badge')).toHaveTextContent('1');
});

test('an open question hides its solution', async () => {
  await startReview('kana:ぬ', 0, 'reading');
  expect(screen.queryByTestId('solution')).toBeNull();
});

test('an open question announces no verdict', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await startReview('kana:ぬ', 0, 'reading');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('an answer announces its verdict once', async () => {
  await startReview('kana:ぬ', 0, 'reading');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  pressChoice('correct-choice');
  expect(announce.mock.calls).toEqual([['Correct']]);
});

test('a finished session shows its summary', async () => {
  await startReview('word:駅', 1, 'listening');
  pressChoice('correct-choice');
  pressButton('Continue');
  expect(await screen.findByText('Box 1 → 2')).toBeOnTheScreen();
});

test('a wrong choice is set beside the right one', async () => {
  await startReview('kana:ぬ', 0, 'reading');
  pressChoice('wrong-choice');
  expect(await screen.findByTestId('comparison-expected')).toHaveTextContent(/ぬ/);
});

test('a wrongly typed answer shows the difference', async () => {
  await startReview('word:駅', 3, 'reading');
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'eko');
  pressButton('Check');
  expect(await screen.findByTestId('comparison-typed')).toHaveTextContent(/えこ/);
});

test.each([
  ['word:手紙', 2, 'meaning'],
  ['word:かばん', 4, 'usage'],
  ['grammar:no', 3, 'word-order'],
  ['kanji:日', 4, 'shape'],
])('"I don’t know" on %s in box %i shows the line that taught it', async (itemId, box, skill) => {
  await startReview(itemId, box, skill);
  pressButton('I don’t know');
  expect(await screen.findByTestId('teaching-line')).toBeOnTheScreen();
});
