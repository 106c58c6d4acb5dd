/** Opens the Writing hub and the screens behind it. */
import type { Page } from '@playwright/test';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { openAppWithSave } from './save';

export async function openWritingHub(
  page: Page,
  populateSave?: (save: SaveStore) => void,
): Promise<void> {
  await openAppWithSave(page, populateSave);
  await page.getByRole('button', { name: 'Writing' }).tap();
}

/** Starts on the Writing hub. */
export async function searchGlyph(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Search characters' }).tap();
  await page.getByRole('searchbox').fill(query);
}

/** Opens the detail of a character in the grid on screen. */
export function tapGlyph(page: Page, glyph: string): Promise<void> {
  return page.getByTestId(`glyph-${glyph}`).filter({ visible: true }).tap();
}
