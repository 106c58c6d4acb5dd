import type { DueCard } from '../../__tests__/review/dueCards';
import { putInBox } from '../../dev/putInBox';
import { listLineIdsUsingItem } from '../../src/data/items';
import { getLine } from '../../src/data/story';
import { DAY_MS, formatTimestamp, HOUR_MS, MINUTE_MS } from '../../src/lib/time';
import { getButton } from '../support/controls';
import { answerCorrectly, answerWrongly, readQuestion, typeAnswer } from '../support/questions';
import { readSave } from '../support/save';
import { doubleTap } from '../support/taps';
import { expect, test } from '../support/test';
import { readProgress, startCard, startReview } from './reviewPage';

const TYPING_CARD: DueCard = { type: 'word-typing', itemId: 'word:猫', box: 4 };
const WRITING_CARD: DueCard = { type: 'kana-writing', itemId: 'kana:い', box: 4 };
const LISTENING_CARD: DueCard = { type: 'kana-listening', itemId: 'kana:ね', box: 1 };

test('acceptance 3: a right answer in box 2 gives box 3, due in 3 days', async ({ page }) => {
  const now = Date.now() + HOUR_MS;
  await startCard(page, { type: 'kana-typing', itemId: 'kana:ぬ', box: 2 });
  await page.clock.setFixedTime(now);
  await typeAnswer(page, 'nu');
  await expect(page.getByTestId('feedback')).toContainText('Box 3 · Comes back in 3 days');
  expect(await readProgress(page, 'kana:ぬ')).toMatchObject({
    box: 3,
    dueAt: formatTimestamp(now + 3 * DAY_MS),
  });
});

test('acceptance 4: a wrong answer in box 4 gives box 1, due in 10 minutes', async ({ page }) => {
  const now = Date.now() + HOUR_MS;
  await startCard(page, TYPING_CARD);
  await page.clock.setFixedTime(now);
  await typeAnswer(page, 'inu');
  await expect(page.getByTestId('feedback')).toContainText('Box 1 · Comes back in 10 minutes');
  expect(await readProgress(page, TYPING_CARD.itemId)).toMatchObject({
    box: 1,
    dueAt: formatTimestamp(now + 10 * MINUTE_MS),
  });
});

test('a missed word shows both answers and the line that taught it', async ({ page }) => {
  await startCard(page, { type: 'word-picture', itemId: 'word:手紙', box: 2 });
  await answerWrongly(page);
  const line = getLine(listLineIdsUsingItem('word:手紙')[0]);
  await expect(page.getByTestId('comparison-chosen')).toBeInViewport();
  await expect(page.getByTestId('comparison-expected')).toContainText('tegami');
  await expect(page.getByTestId('teaching-line')).toContainText(line.en);
});

test('a missed character shows its stroke order', async ({ page }) => {
  await startCard(page, { type: 'kana-sound', itemId: 'kana:ぬ', box: 0 });
  await getButton(page, 'I don’t know').tap();
  await expect(page.getByRole('heading', { name: 'Stroke order' })).toBeInViewport();
});

test('typing fits above the keyboard of a 320×568 phone', async ({ page }) => {
  // What the status bar and the keyboard leave of the screen.
  await page.setViewportSize({ width: 320, height: 568 - 20 - 253 });
  await startCard(page, { ...TYPING_CARD, itemId: 'word:日本' });
  await page.getByRole('textbox').pressSequentially('niho');
  await expect(page.getByTestId('typed-kana')).toHaveText('にほ');
  for (const part of [
    page.getByTestId('question-prompt'),
    page.getByRole('textbox'),
    getButton(page, 'Check'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('an undone typo can be typed again and leaves no miss', async ({ page }) => {
  await startCard(page, TYPING_CARD);
  await typeAnswer(page, 'neki');
  await expect(page.getByTestId('difference')).toHaveText(['き', 'こ']);
  await getButton(page, 'Undo typo').tap();
  await typeAnswer(page, 'ねこ');
  expect(await readProgress(page, TYPING_CARD.itemId)).toMatchObject({
    box: 5,
    lastResults: [true],
  });
});

test('a miss after the free redraw can be overruled', async ({ page }) => {
  await startCard(page, WRITING_CARD);
  await answerWrongly(page);
  await getButton(page, 'I wrote it right').tap();
  expect(await readProgress(page, WRITING_CARD.itemId)).toMatchObject({
    box: 5,
    lastResults: [true],
  });
});

test('"Can’t write now" swaps the card, and box 5 waits for handwriting', async ({ page }) => {
  await startCard(page, WRITING_CARD);
  await getButton(page, 'Can’t write now').tap();
  await typeAnswer(page, 'i');
  await expect(page.getByTestId('feedback')).toContainText('Write it from memory to reach box 5');
  expect(await readProgress(page, WRITING_CARD.itemId)).toMatchObject({
    box: 4,
    lastResults: [true],
  });
});

test('"Can’t listen now" swaps the card at no cost', async ({ page }) => {
  await startCard(page, LISTENING_CARD);
  await getButton(page, 'Can’t listen now').tap();
  expect((await answerCorrectly(page)).type).toBe('kana-sound');
  expect(await readProgress(page, LISTENING_CARD.itemId)).toMatchObject({ box: 2, wrong: 0 });
});

test.describe('with broken clips', () => {
  test.use({ expectedProblem: /Crash report \(audio\)|Failed to load|no supported source/i });

  test('a listening card becomes a reading card at no cost', async ({ page }) => {
    await page.route('**/assets/voice/**', route => route.abort());
    await startCard(page, LISTENING_CARD);
    await expect.poll(async () => (await readQuestion(page)).type).toBe('kana-sound');
    expect((await readSave(page)).getKeys('reviewLogs').size).toBe(0);
  });
});

test.describe('with two cards', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await startReview(page, save =>
      ['word:すみません', 'word:ありがとう'].forEach(id => putInBox(save, id, 2)),
    );
  });

  test('a double tap on "I don’t know" stays on the feedback', async ({ page }) => {
    await doubleTap(getButton(page, 'I don’t know'));
    await expect(page.getByTestId('feedback')).toBeVisible();
  });

  test('double taps on a choice and on Continue give one answer', async ({ page }) => {
    await doubleTap(page.getByTestId('correct-choice'));
    await doubleTap(getButton(page, 'Continue'));
    const totals = (await readSave(page)).getTable('dailyTotals');
    expect([...totals.values()]).toEqual([{ correct: 1, wrong: 0 }]);
  });

  test('the summary shows what moved and leads to practising the miss', async ({ page }) => {
    for (const answer of [answerWrongly, answerCorrectly, answerCorrectly]) {
      await answer(page);
      await getButton(page, 'Continue').tap();
    }
    for (const text of ['50%', 'Box 2 → 3', 'Box 2 → 1']) {
      await expect(page.getByText(text)).toBeVisible();
    }
    await getButton(page, 'Practise the misses').tap();
    await expect(page.getByText('1 / 1')).toBeVisible();
  });
});
