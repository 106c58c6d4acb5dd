/** Plays the minigames. */
import type { Locator, Page } from '@playwright/test';
import { OFFSET_KEY } from '../../dev/standIns/offsetClock';
import { ROUND_DURATION_SEC } from '../../src/game/minigames/scoring';
import { tapTab } from './taps';
import { expect } from './test';

type GameName = 'Kana Rush' | 'Kanji Match';

/** Moves the app's clock only. The browser's timers keep running in real time. */
export async function advanceAppClock(page: Page, durationSec: number): Promise<void> {
  await page.evaluate(
    ({ key, durationMs }) =>
      localStorage.setItem(key, String(Number(localStorage.getItem(key)) + durationMs)),
    { key: OFFSET_KEY, durationMs: durationSec * 1000 },
  );
}

export async function openGame(page: Page, name: GameName): Promise<void> {
  await tapTab(page, 'Minigames');
  await page.getByRole('button', { name: `Play ${name}` }).tap();
}

export async function startRound(page: Page, name: GameName): Promise<void> {
  await openGame(page, name);
  await page.getByRole('button', { name: 'Start', exact: true }).tap();
  await expect(page.getByRole('timer')).toBeVisible();
}

export async function finishRound(page: Page): Promise<void> {
  await advanceAppClock(page, ROUND_DURATION_SEC);
  await expect(page.getByTestId('final-score')).toBeVisible();
}

/** Matches only while the question is open, so a tap waits for the next kana. */
export function locateSound(page: Page, result: 'correct' | 'wrong'): Locator {
  return page.getByTestId(`${result}-choice`).getByRole('button', { disabled: false }).first();
}

/** From any tab: plays a round with one right answer, and stops on the results. */
export async function playKanaRush(page: Page): Promise<void> {
  await startRound(page, 'Kana Rush');
  await locateSound(page, 'correct').tap();
  await expect(page.getByTestId('score')).toHaveText('12');
  await finishRound(page);
  // The preview streams the closing bell, which would fail in a test that goes offline next.
  await expect(page.locator('video')).toHaveCount(0);
}
