/** A tour loads the app once, and calls `inspectScreen` on each screen or state that it reaches. */
import type { Locator, Page } from '@playwright/test';

/** Waits until `landmark` is visible, then inspects the page under `name`. */
export type InspectScreen = (name: string, landmark: Locator) => Promise<void>;

export type Tour = (page: Page, inspectScreen: InspectScreen) => Promise<void>;

export function locateText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Keeps a countdown from running out during an inspection. Timers still fire. */
export function freezeDate(page: Page): Promise<void> {
  return page.clock.setFixedTime(Date.now());
}
