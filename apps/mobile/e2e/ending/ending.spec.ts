import type { Page } from '@playwright/test';
import { completeConversation, completeEnding, playStory } from '../../dev/playStory';
import { getBoss, getCity, getEnding, getLetter } from '../../src/data/story';
import { getSealMessage, listSignsInReverse } from '../../src/game/story/ending';
import { findEndingRecord } from '../../src/store/ending';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { recordBossWin } from '../../src/store/story';
import { advanceDialogue, getStep, playConversation } from '../support/dialogue';
import { openAppWithSave, readSave } from '../support/save';
import { expect, test } from '../support/test';
import { writeWord } from '../support/writing';

const { cityId, ceremonyConversationId, replies } = getEnding();
const SIGNS = listSignsInReverse();

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name }).tap();
}

async function openEnding(page: Page, changeSave?: (save: SaveStore) => void) {
  await openAppWithSave(page, save => {
    playStory(save);
    changeSave?.(save);
  });
  await page.getByTestId('finale-banner').tap();
}

test('the last Master’s story leads to the letter', async ({ page }) => {
  test.slow();
  await openAppWithSave(page, save => {
    playStory(save, { until: { gateCityId: cityId } });
    recordBossWin(save, cityId);
  });
  await page.getByTestId('finale-banner').tap();
  await tapButton(page, 'Hear the story');
  await playConversation(page, getBoss(getCity(cityId).bossId).victoryConversationId);
  await tapButton(page, 'Open Fumi’s letter');
  await expect(page.getByTestId('letter')).toBeVisible();
});

test('the letter has no romaji or English until the player asks', async ({ page }) => {
  await openEnding(page);
  await expect(page.getByTestId('letter')).toHaveText(/^[^a-z]+$/i);
  await tapButton(page, 'Show English');
  await expect(page.getByText(getLetter().sentences[0].en)).toBeVisible();
});

test('the letter, the ceremony and a handwritten reply make a Grand Master', async ({ page }) => {
  test.slow();
  const { sentence, glyphs } = replies[1];
  await openEnding(page);
  await tapButton(page, 'I have read it');
  await playConversation(page, ceremonyConversationId);
  await tapButton(page, sentence.en);
  await writeWord(page, glyphs.join(''));
  await expect(page.getByTestId('seal-message')).toContainText(getSealMessage().en, {
    timeout: 20_000,
  });
  await tapButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Grand Master Robin' })).toBeVisible();
  expect(findEndingRecord(await readSave(page))).toMatchObject({
    replyIndex: 1,
    inks: glyphs.map(glyph => ({ glyph })),
  });
});

test('a reload during the ceremony resumes at the same line', async ({ page }) => {
  await openEnding(page);
  await tapButton(page, 'I have read it');
  await advanceDialogue(page);
  await expect(getStep(page, 1, 'line')).toBeVisible();
  await page.reload();
  await page.getByTestId('finale-banner').tap();
  await tapButton(page, 'I have read it');
  await expect(getStep(page, 1, 'line')).toBeVisible();
});

test('a finished ceremony resumes at the reply', async ({ page }) => {
  await openEnding(page, save => completeConversation(save, ceremonyConversationId));
  await expect(page.getByRole('heading', { name: 'What will you tell Fumi?' })).toBeVisible();
});

test('the road travels on by itself', async ({ page }) => {
  await openEnding(page, completeEnding);
  await tapButton(page, 'Walk the road home');
  await expect(page.getByTestId(`road-${SIGNS[1].id}`)).toBeVisible();
});

test.describe('with reduced motion', () => {
  // Reanimated announces the setting in a development build.
  test.use({ expectedProblem: /Reduced motion setting is enabled/ });

  test('the player steps past every sign, back to an open map', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openEnding(page, completeEnding);
    await tapButton(page, 'Walk the road home');
    await expect(page.getByRole('button', { name: 'Travel on' })).toBeVisible();
    for (const [index, sign] of SIGNS.entries()) {
      const mountedCount = index === 0 || index === SIGNS.length - 1 ? 2 : 3;
      await expect(page.getByTestId(`road-${sign.id}`)).toBeVisible();
      await expect(page.getByTestId('road-scene').getByTestId('sign-ink')).toHaveCount(
        mountedCount,
      );
      await tapButton(page, 'Next sign');
    }
    await tapButton(page, 'Back to the map');
    await expect(page.getByTestId('finale-banner')).toContainText('The road stays open');
  });
});

test('the Journal replays the ending from the letter', async ({ page }) => {
  await openEnding(page, completeEnding);
  await tapButton(page, 'Close');
  await tapButton(page, 'Journal');
  await tapButton(page, 'See the ending again');
  await expect(page.getByRole('button', { name: 'I have read it' })).toBeVisible();
});
