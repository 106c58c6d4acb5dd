import type { Page } from '@playwright/test';
import { tapTab } from './taps';

export function openProfile(page: Page): Promise<void> {
  return tapTab(page, 'Profile');
}
