import type { Page } from '@playwright/test';
import { GLYPH_SIZE } from '../../src/data/glyphs';
import { resampleStroke, transformStroke, type Stroke } from '../../src/game/strokes';
import { readSave } from '../support/save';
import { expect, test } from '../support/test';
import { drawStroke, drawStrokes, sampleGlyph, writeGlyph, writeStrokes } from '../support/writing';
import { openPractice } from './openPractice';

function getNote(page: Page) {
  return page.getByTestId('teacher-note');
}

function straightenStroke(stroke: Stroke) {
  return resampleStroke([stroke[0], stroke[stroke.length - 1]], 10);
}

test('acceptance 7: a 3-stroke kana in the wrong order fails on the stroke drawn out of order', async ({
  page,
}) => {
  await openPractice(page, 'あ', 'Trace');
  await writeStrokes(page, 'あ', [0, 2]);
  await expect(page.getByLabel('Stroke 1: passed')).toBeVisible();
  await expect(page.getByLabel('Stroke 2: failed')).toBeVisible();
  await expect(page.getByTestId('failed-badge')).toBeVisible();
  await expect(getNote(page)).toContainText('That is stroke 3. Stroke 2 comes first.');
});

for (const glyph of ['ぐ', 'じ', 'で']) {
  test(`${glyph} with its two small strokes swapped fails on the early one`, async ({ page }) => {
    await openPractice(page, glyph, 'Outline');
    await writeStrokes(page, glyph, [0, 2]);
    await expect(getNote(page)).toContainText('That is stroke 3. Stroke 2 comes first.');
  });
}

test('十 with a ruler-straight second stroke is clean', async ({ page }) => {
  await openPractice(page, '十', 'Outline');
  const [first, second] = sampleGlyph('十');
  await drawStrokes(page, [first, straightenStroke(second)]);
  await expect(getNote(page).getByLabel(/stars? of 3/)).toBeVisible();
});

test('月 with stroke 3 drawn 5 % low passes', async ({ page }) => {
  await openPractice(page, '月', 'Outline');
  const [first, second, third] = sampleGlyph('月');
  const lowered = third.map(({ x, y }) => ({ x, y: y + 0.05 * GLYPH_SIZE }));
  await drawStrokes(page, [first, second, lowered]);
  await expect(page.getByLabel('Stroke 3: passed')).toBeVisible();
});

test('月 with stroke 4 drawn third fails as out of order', async ({ page }) => {
  await openPractice(page, '月', 'Outline');
  await writeStrokes(page, '月', [0, 1, 3]);
  await expect(getNote(page)).toContainText('That is stroke 4. Stroke 3 comes first.');
});

for (const glyph of ['一', 'シ']) {
  test(`the first stroke of ${glyph} drawn backwards fails on its direction`, async ({ page }) => {
    await openPractice(page, glyph, 'Outline');
    await drawStroke(page, sampleGlyph(glyph)[0].reverse());
    await expect(page.getByLabel('Stroke 1: failed')).toBeVisible();
    await expect(getNote(page)).toContainText('Wrong direction');
  });
}

for (const [written, expected] of ['ツシ', 'ンソ', 'ろる', '士土', '末未']) {
  test(`${written} written for ${expected} is named and shown beside it`, async ({ page }) => {
    await openPractice(page, expected, 'Memory');
    await writeGlyph(page, written);
    await expect(getNote(page)).toContainText(`You wrote ${written}.`);
    await expect(page.getByLabel(`What to write: ${expected}`)).toBeVisible();
  });
}

test('の as a straight line between its ends gets a form note', async ({ page }) => {
  await openPractice(page, 'の', 'Outline');
  await drawStroke(page, straightenStroke(sampleGlyph('の')[0]));
  await expect(page.getByLabel('Stroke 1: passed, with a note on its shape')).toBeVisible();
  await expect(getNote(page)).toContainText('Stroke 1 should curve.');
});

test('one miss shows the start, and a second demonstrates the stroke', async ({ page }) => {
  await openPractice(page, '十', 'Outline');
  await writeStrokes(page, '十', [1]);
  await expect(page.getByTestId('start-marker')).toBeVisible();
  await expect(page.getByTestId('demonstration')).toHaveCount(0);
  await writeStrokes(page, '十', [1]);
  await expect(page.getByTestId('demonstration').locator('path')).toBeVisible();
});

for (const [glyph, strokeCount] of Object.entries({ り: 2, き: 4, さ: 3 })) {
  test(`${glyph} has its handwritten stroke count and a note on print`, async ({ page }) => {
    await openPractice(page, glyph, 'Watch');
    await expect(page.getByRole('button', { name: /^Show stroke/ })).toHaveCount(strokeCount);
    await expect(page.getByText(/print/i).filter({ visible: true })).toBeVisible();
  });
}

test('small, off-centre writing from memory is clean', async ({ page }) => {
  await openPractice(page, 'あ', 'Memory');
  const transform = { scaleX: 0.65, scaleY: 0.65, offsetX: 8, offsetY: 25 };
  await drawStrokes(
    page,
    sampleGlyph('あ').map(stroke => transformStroke(stroke, transform)),
  );
  await expect(getNote(page).getByLabel(/stars? of 3/)).toBeVisible();
});

test('Check names a missing stroke', async ({ page }) => {
  await openPractice(page, 'あ', 'Memory');
  await writeStrokes(page, 'あ', [0, 2]);
  await page.getByRole('button', { name: 'Check' }).tap();
  await expect(page.getByLabel('Stroke 2: missing')).toBeVisible();
  await expect(getNote(page)).toContainText('Stroke 2 is missing.');
});

test('three stars earn a hanamaru, which returns after a replay', async ({ page }) => {
  await openPractice(page, 'あ', 'Trace');
  await writeGlyph(page, 'あ');
  const hanamaru = page.getByTestId('paper-area').getByTestId('hanamaru');
  await expect(hanamaru.locator('path')).toBeVisible();
  const firstHanamaru = await hanamaru.elementHandle();
  await page.getByRole('button', { name: 'Replay my strokes' }).tap();
  await firstHanamaru?.waitForElementState('hidden');
  await expect(hanamaru.locator('path')).toBeVisible();
});

test('clean writing is saved with its level and its ink', async ({ page }) => {
  await openPractice(page, '十', 'Trace');
  await writeGlyph(page, '十');
  await page.getByRole('button', { name: 'Use the outline' }).tap();
  const save = await readSave(page);
  expect(save.getRecord('glyphProgress', '十')?.level).toBe('outline');
  expect(save.getRecord('glyphInk', '十')?.best.stars).toBe(3);
});

test('the stroke order plays to its last stroke, and then steps back', async ({ page }) => {
  await openPractice(page, '十', 'Watch');
  await expect(page.getByRole('button', { name: 'Play the strokes' })).toBeVisible();
  await expect(page.getByText('Stroke 2 of 2').filter({ visible: true })).toBeVisible();
  await page.getByRole('button', { name: 'Previous stroke' }).tap();
  await expect(page.getByText('Stroke 1 of 2').filter({ visible: true })).toBeVisible();
});
