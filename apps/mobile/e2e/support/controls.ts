/** Finds and taps controls by their accessible name. */
import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).tap();
}
