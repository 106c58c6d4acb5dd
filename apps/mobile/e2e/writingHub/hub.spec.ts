import type { Page } from '@playwright/test';
import { getGlyph } from '../../src/data/glyphs';
import { listGroupKanji } from '../../src/game/writing/charts';
import { ORDER_RULES } from '../../src/game/writing/orderRules';
import { listCityGlyphItems } from '../../src/game/writing/sets';
import { collectItems } from '../../src/store/collection';
import { findPracticePosition } from '../../src/store/writing';
import { getButton, tapButton } from '../support/controls';
import { openAppWithSave, readSave } from '../support/save';
import { tapTab } from '../support/taps';
import { expect, test } from '../support/test';
import { writeGlyph, writeStrokes, writeWord } from '../support/writing';
import { openWritingHub, searchGlyph, tapGlyph } from '../support/writingHub';

function expectPracticeSet(page: Page, expectedGlyphs: string[]) {
  return expect
    .poll(async () => findPracticePosition(await readSave(page))?.glyphs)
    .toEqual(expectedGlyphs);
}

test.describe('charts', () => {
  test('a kana row continues where it was left, after a reload', async ({ page }) => {
    await openWritingHub(page);
    await tapButton(page, 'Practise the か row');
    await tapButton(page, 'Skip this character');
    await expect(page.getByRole('heading', { name: 'ki' })).toBeVisible();
    await page.reload();
    await tapButton(page, 'Writing');
    await tapButton(page, 'Continue: か row');
    await expect(page.getByRole('heading', { name: 'ki' })).toBeVisible();
  });

  test('the N1 grid scrolls to its last kanji without rendering them all', async ({ page }) => {
    const glyphs = listGroupKanji('N1');
    await openWritingHub(page);
    await tapTab(page, 'Kanji');
    await page.getByRole('radio', { name: 'N1' }).tap();
    const grid = page.getByTestId('glyph-grid').filter({ visible: true });
    await expect(grid.getByTestId(`glyph-${glyphs[0]}`)).toBeVisible();
    await grid.evaluate(element => {
      element.scrollTop = element.scrollHeight;
    });
    await expect(grid.getByTestId(`glyph-${glyphs.at(-1)}`)).toBeInViewport();
    expect(await grid.getByRole('button').count()).toBeLessThan(glyphs.length / 3);
  });
});

test.describe('search and detail', () => {
  test('practising a kanji earns stars and collects nothing', async ({ page }) => {
    await openWritingHub(page);
    await searchGlyph(page, ' ＨＩＴＯ ');
    await tapGlyph(page, '人');
    await tapButton(page, 'Practise');
    await tapTab(page, 'Trace');
    await writeGlyph(page, '人');
    await tapButton(page, 'Back');
    await expect(page.getByText('Level: Outline')).toBeVisible();
    expect((await readSave(page)).getKeys('items').size).toBe(0);
  });

  test('a search without a match says what to type', async ({ page }) => {
    await openWritingHub(page);
    await searchGlyph(page, '(\\%');
    await expect(page.getByText('No character matches')).toBeVisible();
  });

  test('a kana that was never written shows its printed-form note and no stars', async ({
    page,
  }) => {
    await openWritingHub(page);
    await tapGlyph(page, 'き');
    await expect(page.getByText(String(getGlyph('き').printedFormNote))).toBeVisible();
    await expect(page.getByText('Not written yet')).toBeVisible();
  });

  test('a look-alike opens its own detail', async ({ page }) => {
    await openWritingHub(page);
    await tapTab(page, 'Katakana');
    await tapGlyph(page, 'シ');
    await tapButton(page, /^ツ/);
    await expect(page.getByRole('heading', { name: 'tsu' })).toBeVisible();
  });
});

test.describe('sets', () => {
  test('the sets that need progress say how to fill them', async ({ page }) => {
    await openWritingHub(page);
    await tapTab(page, 'Sets');
    await expect(page.getByText(/^None yet\./)).toHaveCount(2);
  });

  test('a character with a missed stroke joins the weakest set', async ({ page }) => {
    await openWritingHub(page);
    await tapButton(page, 'Start: あ row');
    await tapTab(page, 'Trace');
    await writeStrokes(page, 'あ', [1, 0, 1, 2]);
    await expect(getButton(page, 'Next character')).toBeVisible();
    await tapButton(page, 'Back');
    await tapTab(page, 'Sets');
    await tapButton(page, /^My weakest/);
    await expectPracticeSet(page, ['あ']);
  });

  test('a city is a set of the characters that it teaches', async ({ page }) => {
    await openWritingHub(page);
    await tapTab(page, 'Sets');
    await tapButton(page, /^Tokyo/);
    await expectPracticeSet(
      page,
      listCityGlyphItems('tokyo').map(item => item.jp),
    );
  });

  test('a look-alike pair is a set', async ({ page }) => {
    await openWritingHub(page);
    await tapTab(page, 'Sets');
    await tapButton(page, /^Look-alikes/);
    await tapTab(page, 'Kanji');
    await tapButton(page, /^土 士/);
    await expectPracticeSet(page, ['土', '士']);
  });

  test('a collected word is written into its boxes', async ({ page }) => {
    await openWritingHub(page, save => collectItems(save, ['word:上']));
    await tapTab(page, 'Sets');
    await tapButton(page, /^My collected words/);
    await tapTab(page, 'Memory');
    await writeWord(page, 'うえ');
    await tapButton(page, 'Done');
    expect((await readSave(page)).getKeys('glyphInk')).toEqual(new Set('うえ'));
  });
});

test('the blank notebook gains a row when a character is written', async ({ page }) => {
  await openWritingHub(page);
  await tapButton(page, 'Notebook');
  await expect(page.getByText('Your notebook is blank')).toBeVisible();
  await tapButton(page, 'Start: あ row');
  await tapTab(page, 'Trace');
  await writeGlyph(page, 'あ');
  await expect(getButton(page, 'Next character')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByTestId('notebook-あ')).toContainText(/First.*Best/);
});

test('the stroke-order rules end in practice of their examples', async ({ page }) => {
  await openWritingHub(page);
  await tapButton(page, 'Stroke order');
  for (let ruleNumber = 1; ruleNumber < ORDER_RULES.length; ruleNumber++) {
    await tapButton(page, 'Next');
  }
  await tapButton(page, 'Try the rules');
  await expectPracticeSet(
    page,
    ORDER_RULES.map(({ examples }) => examples[0].glyph),
  );
});

test.describe('Kanjidex', () => {
  test('with nothing collected it says where the first kanji are', async ({ page }) => {
    await openAppWithSave(page);
    await tapTab(page, 'Kanjidex');
    await expect(page.getByText(/^No kanji yet.*Tokyo/)).toBeVisible();
  });

  test('a collected kanji opens its detail', async ({ page }) => {
    await openAppWithSave(page, save => collectItems(save, ['kanji:日']));
    await tapTab(page, 'Kanjidex');
    await tapGlyph(page, '日');
    await expect(page.getByText('Collected', { exact: true })).toBeVisible();
  });
});
