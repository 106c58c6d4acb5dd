import { putInBox } from '../../dev/putInBox';
import { DAY_MS, formatTimestamp, HOUR_MS } from '../../src/lib/time';
import { getButton } from '../support/controls';
import { answerCorrectly } from '../support/questions';
import { openAppWithSave, readSave } from '../support/save';
import { expect, test } from '../support/test';
import { openReviewTab } from './reviewPage';
import type { Page } from '@playwright/test';

const KANA_IDS = Array.from('あいうえお', glyph => `kana:${glyph}`);

async function openWithOverdueKana(page: Page): Promise<void> {
  await openAppWithSave(page, save =>
    KANA_IDS.forEach(itemId => putInBox(save, itemId, 0, { dueAt: formatTimestamp(0) })),
  );
  await openReviewTab(page);
}

async function answerOneCardAt(page: Page, time: number): Promise<void> {
  await page.clock.setSystemTime(time);
  await getButton(page, 'Start review').tap();
  await answerCorrectly(page);
  await getButton(page, 'Close').tap();
}

test('with nothing collected, the tab says where items come from', async ({ page }) => {
  await openAppWithSave(page);
  await openReviewTab(page);
  await expect(page.getByRole('heading', { name: 'Nothing to review yet' })).toBeVisible();
});

test.describe('with one item due in an hour', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openAppWithSave(page, save =>
      putInBox(save, 'kana:あ', 1, { dueAt: formatTimestamp(save.getNow() + HOUR_MS) }),
    );
    await openReviewTab(page);
    await expect(page.getByText(/^Nothing due — next review at \d+:\d\d/)).toBeVisible();
  });

  test('the count and the badge appear as time passes', async ({ page }) => {
    // The badge mounts in the background, no later than the forecast does.
    await expect(page.getByRole('heading', { name: 'Next seven days' })).toBeVisible();
    await page.clock.fastForward(2 * HOUR_MS);
    await expect(page.getByText('1 item due')).toBeVisible();
    await expect(page.getByTestId('due-badge')).toHaveText('1');
  });

  test('a smart test moves no box', async ({ page }) => {
    await getButton(page, 'Take a smart test').tap();
    await answerCorrectly(page);
    expect((await readSave(page)).getRecord('items', 'kana:あ')).toMatchObject({
      box: 1,
      correct: 1,
    });
  });
});

test('five days of reviews in Tokyo are a streak of five in Berlin', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await openWithOverdueKana(page);
  // 06:00 and 22:00 by turns, which is only three different dates in Berlin.
  const firstMorning = Date.parse('2027-03-01T06:00+09:00');
  for (let day = 0; day < 5; day++) {
    await answerOneCardAt(page, firstMorning + day * DAY_MS + (day % 2) * 16 * HOUR_MS);
  }
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' });
  await page.reload();
  await openReviewTab(page);
  await expect(page.getByText('5-day streak')).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('00:30 and 23:30 on the 25-hour day are one day', async ({ page }) => {
    await openWithOverdueKana(page);
    await answerOneCardAt(page, Date.parse('2026-11-01T00:30-04:00'));
    await answerOneCardAt(page, Date.parse('2026-11-01T23:30-05:00'));
    await expect(page.getByText('1-day streak')).toBeVisible();
  });
});
