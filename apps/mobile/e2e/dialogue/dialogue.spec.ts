import type { Page } from '@playwright/test';
import {
  CHOICE_LINE,
  findStoryLine,
  FIRST_LINE,
  GRAMMAR_LINE,
  LISTENING_LINE,
  TILE_LINE,
  WRITE_LINE,
} from '../../__tests__/dialogue/storyLines';
import { getExample, getItem } from '../../src/data/items';
import { getTokenText } from '../../src/game/dialogue/spelling';
import { insertWordJoiners } from '../../src/lib/japaneseRuns';
import { isConversationFinished } from '../../src/store/story';
import { getButton } from '../support/controls';
import {
  advanceDialogue,
  getStep,
  openLine,
  pickChoice,
  playConversation,
  submitTiles,
} from '../support/dialogue';
import { readSave } from '../support/save';
import { enterCity } from '../support/story';
import { doubleTap, tapAfterGuard, tapTab } from '../support/taps';
import { expect, test } from '../support/test';
import { writeWord } from '../support/writing';

function getSpokenSentence(page: Page) {
  return page.getByTestId('speech').getByTestId('japanese-sentence').filter({ visible: true });
}

test('acceptance 2: a word collected in Dialogue is in the Dictionary in box 0, and due in Review', async ({
  page,
}) => {
  await openLine(page, FIRST_LINE);
  expect((await readSave(page)).getTable('items').size).toBe(0);
  await tapAfterGuard(getButton(page, getTokenText(FIRST_LINE.value)));
  await getButton(page, 'Collect').tap();
  await expect(page.getByText('Collected', { exact: true })).toBeVisible();

  await getButton(page, 'Close').tap();
  await getButton(page, 'Leave the conversation').tap();
  await getButton(page, 'Back to the map').tap();
  await tapTab(page, 'Dictionary');
  await expect(page.getByTestId(`entry-${FIRST_LINE.value.itemId}`)).toContainText('Box 0');
  await tapTab(page, 'Review');
  await expect(page.getByText('1 item due')).toBeVisible();
});

test('a double tap advances one line', async ({ page }) => {
  await page.clock.install();
  await openLine(page, FIRST_LINE);
  await doubleTap(getButton(page, 'Next'));
  await expect(getStep(page, 1, 'line')).toBeVisible();
});

test('a reload resumes at the same line', async ({ page }) => {
  await openLine(page, FIRST_LINE);
  await advanceDialogue(page);
  await expect(getStep(page, 1, 'line')).toBeVisible();
  await page.reload();
  await enterCity(page, 'tokyo');
  await expect(getStep(page, 1, 'line')).toBeVisible();
});

test('a wrong choice plays out, gives its hint and allows a retry', async ({ page }) => {
  const { correctChoice, wrongChoice, reaction } = CHOICE_LINE.value;
  await openLine(page, CHOICE_LINE);
  await advanceDialogue(page);
  await pickChoice(page, wrongChoice);
  await expect(page.getByTestId('speech')).toContainText('Robin');
  await advanceDialogue(page);
  await expect(page.getByTestId('speech')).toContainText(reaction.en);
  await advanceDialogue(page);
  await expect(page.getByText(insertWordJoiners(wrongChoice.hint))).toBeVisible();
  await pickChoice(page, correctChoice);
  await expect(page.getByText('That’s right!')).toBeVisible();
});

test('a wrong order of tiles gives the hint and can be corrected', async ({ page }) => {
  const { puzzle, hint } = TILE_LINE.value;
  const [firstTileIndex, ...otherTileIndexes] = puzzle.acceptedOrders[0];
  await openLine(page, TILE_LINE);
  await advanceDialogue(page);
  await submitTiles(page, [firstTileIndex]);
  await expect(page.getByText(insertWordJoiners(hint))).toBeVisible();
  await tapAfterGuard(getButton(page, 'Try again'));
  await submitTiles(page, otherTileIndexes);
  await expect(page.getByText('That’s right!')).toBeVisible();
});

test('a listening line shows its text only once it is answered', async ({ page }) => {
  await openLine(page, LISTENING_LINE);
  await advanceDialogue(page);
  await expect(page.getByTestId('choices')).toBeVisible();
  await expect(getSpokenSentence(page)).toHaveCount(0);
  await pickChoice(page, LISTENING_LINE.value.correctChoice);
  await expect(getSpokenSentence(page)).toBeVisible();
});

test('an answer is written by hand', async ({ page }) => {
  await openLine(page, WRITE_LINE);
  await advanceDialogue(page);
  await writeWord(page, WRITE_LINE.value.glyphs.join(''));
  await getButton(page, 'Next').tap();
  await expect(page.getByText('That’s right!')).toBeVisible();
});

test('a new Grammar Card is read step by step, and then its line is shown', async ({ page }) => {
  await openLine(page, GRAMMAR_LINE);
  await expect(page.getByText('New grammar')).toBeVisible();
  while (await getButton(page, 'Next step').isVisible()) {
    await getButton(page, 'Next step').tap();
  }
  await getButton(page, 'See it in use').tap();
  const [exampleId] = getItem(GRAMMAR_LINE.value).exampleIds;
  await expect(page.getByText(getExample(exampleId).en).last()).toBeVisible();
  await getButton(page, 'Got it').tap();
  await expect(getStep(page, GRAMMAR_LINE.lineIndex, 'line')).toBeVisible();
});

test('playing a conversation to its end records it as finished', async ({ page }) => {
  await openLine(page, { ...CHOICE_LINE, lineIndex: 0 });
  await playConversation(page, CHOICE_LINE.conversationId);
  expect(isConversationFinished(await readSave(page), CHOICE_LINE.conversationId)).toBe(true);
});

test.describe('at 320 points wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a long line wraps between words, and no row starts with 。 or 、', async ({ page }) => {
    const longLine = findStoryLine(
      line => line.jp.length > 12 && !line.isListening && line.newItemIds.length === 0,
    );
    await openLine(page, longLine);
    const runs = await getSpokenSentence(page).evaluate(sentence =>
      Array.from(sentence.querySelectorAll('[dir]:not([aria-hidden])'), run => ({
        text: run.textContent,
        ...(run.getBoundingClientRect().toJSON() as DOMRect),
      })),
    );
    const rowStarts = runs.filter((run, index) => index === 0 || run.top >= runs[index - 1].bottom);
    expect(rowStarts.length).toBeGreaterThan(1);
    expect(rowStarts.filter(({ text }) => /^[。、]/.test(text))).toEqual([]);
    expect(runs.filter(run => run.right > 320 || run.height > runs[0].height)).toEqual([]);
  });
});

test.describe('when a clip fails', () => {
  test.use({ expectedProblem: /Crash report \(audio\)|no supported source/ });
  test.beforeEach(({ page }) =>
    page.route('**/voice/**/*.mp3', route => route.fulfill({ body: 'not audio' })),
  );

  test('the speaker-off icon appears, the failure is reported and play goes on', async ({
    page,
  }) => {
    const crashReport = page.waitForEvent('console', message =>
      message.text().includes('Crash report (audio)'),
    );
    await openLine(page, FIRST_LINE);
    await expect(page.getByRole('button', { name: /^Sound unavailable/ }).first()).toBeVisible();
    expect((await crashReport).text()).toContain(FIRST_LINE.line.audio);
    await advanceDialogue(page);
    await expect(getStep(page, 1, 'line')).toBeVisible();
  });

  test('a listening line shows its text', async ({ page }) => {
    await openLine(page, LISTENING_LINE);
    await expect(getSpokenSentence(page)).toBeVisible();
  });
});
