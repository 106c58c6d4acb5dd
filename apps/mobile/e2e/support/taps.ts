/** Taps that take the double-tap guard into account. */
import type { Locator, Page } from '@playwright/test';

const DOUBLE_TAP_INTERVAL_MS = 150;
/** `clock.pauseAt` rejects a time that has passed before the call arrives. */
const PAUSE_LEAD_MS = 3000;

/** Polls each frame. Playwright's own retries on a covered element take twice as long. */
export async function waitForGuardRelease(page: Page): Promise<void> {
  await page.waitForFunction(() => !document.querySelector('[data-testid="double-tap-guard"]'));
}

export async function tapAfterGuard(target: Locator): Promise<void> {
  await waitForGuardRelease(target.page());
  await target.tap();
}

export function tapTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}

/** Taps one point twice, a fixed interval apart on the page's clock. Needs `page.clock.install`. */
export async function doubleTap(target: Locator): Promise<void> {
  const page = target.page();
  await waitForGuardRelease(page);
  await target.hover({ trial: true });
  const box = await target.evaluate(element => element.getBoundingClientRect().toJSON());
  const tapCenter = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
  await tapCenter();
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await tapCenter();
  await page.clock.resume();
  await waitForGuardRelease(page);
}

/** Skips the timeouts of under a second, such as the double-tap guard: a city has hundreds. */
export async function skipShortTimeouts(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const nativeSetTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        nativeSetTimeout(handler, delayMs < 1000 ? 0 : delayMs, ...args),
    });
  });
}
