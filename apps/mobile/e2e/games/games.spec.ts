import type { Page } from '@playwright/test';
import { playStory } from '../../dev/playStory';
import { getItem } from '../../src/data/items';
import { PAIR_COUNT } from '../../src/game/minigames/kanjiMatch';
import { MIN_POOL_SIZES } from '../../src/game/minigames/pool';
import { getMeaningLabel } from '../../src/game/questions/meanings';
import { recordScore } from '../../src/store/scores';
import { tapButton } from '../support/controls';
import {
  advanceAppClock,
  finishRound,
  locateSound,
  openGame,
  playKanaRush,
  startRound,
} from '../support/games';
import { openAppWithSave, readSave } from '../support/save';
import { tapTab } from '../support/taps';
import { expect, test } from '../support/test';
import { setVisibility } from '../support/visibility';

async function pairTiles(page: Page, glyph: string, meaningGlyph: string) {
  await tapButton(page, glyph);
  await tapButton(page, getMeaningLabel(getItem(`kanji:${meaningGlyph}`)));
}

test('the tab shows that neither game has a score yet', async ({ page }) => {
  await openAppWithSave(page);
  await tapTab(page, 'Minigames');
  await expect(page.getByText('No score yet')).toHaveCount(2);
});

test('with nothing collected, the characters of the round are shown first', async ({ page }) => {
  await openAppWithSave(page);
  await openGame(page, 'Kanji Match');
  await expect(page.getByTestId('new-item')).toHaveCount(MIN_POOL_SIZES.kanji);
});

test('Kana Rush scores streaks and ends on a new personal best', async ({ page }) => {
  await openAppWithSave(page);
  await startRound(page, 'Kana Rush');
  for (const result of ['correct', 'correct', 'wrong', 'correct'] as const) {
    await locateSound(page, result).tap();
  }
  await expect(page.getByTestId('score')).toHaveText('38');
  await finishRound(page);
  await expect(page.getByRole('heading', { name: 'New personal best!' })).toBeVisible();
  expect((await readSave(page)).getRecord('scores', 'kana')?.score).toBe(38);
});

test('Kanji Match deals a new board when every pair is found', async ({ page }) => {
  await openAppWithSave(page);
  await startRound(page, 'Kanji Match');
  const kanjiTiles = page.getByTestId('kanji-tile');
  for (const glyph of await kanjiTiles.allInnerTexts()) {
    await pairTiles(page, glyph, glyph);
  }
  await expect(kanjiTiles.and(page.getByRole('button', { disabled: false }))).toHaveCount(
    PAIR_COUNT,
  );
  await finishRound(page);
  await expect(page.getByTestId('final-score')).toHaveText('80');
});

test('Kanji Match marks both tiles of a wrong pair', async ({ page }) => {
  await openAppWithSave(page);
  await startRound(page, 'Kanji Match');
  const [firstGlyph, secondGlyph] = await page.getByTestId('kanji-tile').allInnerTexts();
  await pairTiles(page, firstGlyph, secondGlyph);
  await expect(page.getByRole('button', { name: /wrong pair/ })).toHaveCount(2);
});

test('the background stops the clock and hides the board until Resume', async ({ page }) => {
  await openAppWithSave(page);
  await startRound(page, 'Kana Rush');
  const kana = page.getByTestId('rush-kana');
  const glyph = await kana.innerText();
  await setVisibility(page, 'hidden');
  await expect(kana).toBeHidden();
  await advanceAppClock(page, 600);
  await setVisibility(page, 'visible');
  await tapButton(page, 'Resume');
  await expect(kana).toHaveText(glyph);
  await locateSound(page, 'correct').tap();
  await locateSound(page, 'correct').tap();
  await expect(page.getByTestId('score')).toHaveText('26');
});

test('a round that is quit leaves no score', async ({ page }) => {
  await openAppWithSave(page);
  await startRound(page, 'Kana Rush');
  await locateSound(page, 'correct').tap();
  await tapButton(page, 'Close');
  await tapButton(page, 'Quit round');
  await expect(page.getByRole('heading', { name: 'Minigames' })).toBeVisible();
  expect((await readSave(page)).getTable('scores').size).toBe(0);
});

test('a lower score keeps the personal best', async ({ page }) => {
  await openAppWithSave(page, save => recordScore(save, 'kana', 500));
  await playKanaRush(page);
  await expect(page.getByText('Personal best: 500')).toBeVisible();
});

test('Play again starts from zero', async ({ page }) => {
  await openAppWithSave(page);
  await playKanaRush(page);
  await tapButton(page, 'Play again');
  await expect(page.getByTestId('score')).toHaveText('0');
});

test('the results lead to the Leaderboard', async ({ page }) => {
  await openAppWithSave(page);
  await playKanaRush(page);
  await tapButton(page, 'Leaderboard');
  await expect(page.getByRole('heading', { name: 'Leaderboard' })).toBeVisible();
});

test('a tap just after the time is up presses nothing', async ({ page }) => {
  await page.clock.install();
  await openAppWithSave(page);
  await startRound(page, 'Kana Rush');
  await page.clock.pauseAt(Date.now() + 600_000);
  const playAgainButton = page.getByRole('button', { name: 'Play again' });
  await expect(playAgainButton).toBeVisible();
  await page.clock.runFor(600);
  await playAgainButton.tap({ force: true });
  await page.clock.resume();
  await playAgainButton.tap({ trial: true });
  await expect(page.getByTestId('final-score')).toBeVisible();
});

test('a round changes no box and no accuracy', async ({ page }) => {
  await openAppWithSave(page, save => playStory(save, { until: { cityId: 'odawara' } }));
  const expectedItems = (await readSave(page)).getTable('items');
  await playKanaRush(page);
  const save = await readSave(page);
  expect(save.getTable('items')).toEqual(expectedItems);
  expect(save.getKeys('dailyTotals').size).toBe(0);
});
