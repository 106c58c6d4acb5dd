/** Waits for the content that a screen renders in the background, after its first frame. */
import type { Page } from '@playwright/test';

/** An animation can keep a busy machine from ever being idle. */
const IDLE_TIMEOUT_MS = 2000;

export async function waitForBackgroundRendering(page: Page): Promise<void> {
  await page.evaluate(
    timeout => new Promise(resolve => requestIdleCallback(resolve, { timeout })),
    IDLE_TIMEOUT_MS,
  );
}
