/** Opens Calligraphy Practice on one character, through "continue where I left off". */
import type { Page } from '@playwright/test';
import { setPracticePosition } from '../../src/store/writing';
import { tapTab } from '../support/taps';
import { openWritingHub } from '../support/writingHub';

export async function openPractice(
  page: Page,
  glyph: string,
  level: 'Watch' | 'Trace' | 'Outline' | 'Memory' = 'Watch',
): Promise<void> {
  await openWritingHub(page, save => setPracticePosition(save, { glyphs: [glyph], startIndex: 0 }));
  await page.getByRole('button', { name: /^Continue/ }).tap();
  await tapTab(page, level);
}
