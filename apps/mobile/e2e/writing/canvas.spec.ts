import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';
import { connectTouchscreen, drawStroke, sampleGlyph, writeStrokes } from '../support/writing';
import { openPractice } from './openPractice';

const RESTING_FINGER = { id: 1, x: 95, y: 95 };
const [[START, ...PATH]] = sampleGlyph('十');

function getLiveInkWidth(page: Page) {
  return page
    .getByTestId('live-ink')
    .locator('path')
    .evaluate((path: SVGPathElement) => path.getBBox().width);
}

/** Any attempt that had been counted before would cost the third star. */
async function expectFlawlessFinish(page: Page, strokeIndices: number[]) {
  await writeStrokes(page, '十', strokeIndices);
  await expect(page.getByTestId('teacher-note').getByLabel('3 stars of 3')).toBeVisible();
}

test.beforeEach(({ page }) => openPractice(page, '十', 'Trace'));

test('ink follows the finger before it lifts', async ({ page }) => {
  const { sendTouch } = await connectTouchscreen(page);
  await sendTouch('touchStart', [{ x: 20, y: 50 }]);
  await sendTouch('touchMove', [{ x: 80, y: 50 }]);
  await expect.poll(() => getLiveInkWidth(page)).toBeGreaterThan(60);
});

test('a tap counts no attempt', async ({ page }) => {
  await drawStroke(page, [{ x: 90, y: 90 }]);
  await expectFlawlessFinish(page, [0, 1]);
});

test('a finger that rests from before the stroke counts no attempt', async ({ page }) => {
  const { sendTouch } = await connectTouchscreen(page);
  await sendTouch('touchStart', [RESTING_FINGER]);
  await sendTouch('touchStart', [RESTING_FINGER, START]);
  for (const [index, point] of PATH.entries()) {
    await sendTouch('touchMove', [{ ...RESTING_FINGER, x: RESTING_FINGER.x - index / 2 }, point]);
  }
  await sendTouch('touchEnd', PATH.slice(-1));
  await sendTouch('touchEnd');
  await expectFlawlessFinish(page, [1]);
});

test('a finger that lands and lifts during the stroke does not end it', async ({ page }) => {
  const { sendTouch } = await connectTouchscreen(page);
  await sendTouch('touchStart', [START]);
  await sendTouch('touchMove', [PATH[0]]);
  await sendTouch('touchStart', [PATH[0], RESTING_FINGER]);
  await sendTouch('touchEnd', [RESTING_FINGER]);
  for (const point of PATH.slice(1)) {
    await sendTouch('touchMove', [point]);
  }
  await sendTouch('touchEnd');
  await expectFlawlessFinish(page, [1]);
});

test('a touch that the system cancels counts no attempt', async ({ page }) => {
  const { sendTouch } = await connectTouchscreen(page);
  await sendTouch('touchStart', [START]);
  await sendTouch('touchMove', [PATH[4]]);
  await sendTouch('touchCancel');
  await expect.poll(() => getLiveInkWidth(page)).toBe(0);
  await expectFlawlessFinish(page, [0, 1]);
});

for (const tool of ['Undo', 'Clear']) {
  test(`${tool} takes a stroke back`, async ({ page }) => {
    await writeStrokes(page, '十', [0]);
    await page.getByRole('button', { name: tool, exact: true }).tap();
    await expect(page.getByLabel('Stroke 1: write it now')).toBeVisible();
  });
}

test('the paper and its tools fit a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByTestId('writing-canvas')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Hint' })).toBeInViewport({ ratio: 1 });
  await expectFlawlessFinish(page, [0, 1]);
});
