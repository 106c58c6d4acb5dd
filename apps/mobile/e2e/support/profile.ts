import type { Page } from '@playwright/test';

export function openProfile(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Profile' }).tap();
}
