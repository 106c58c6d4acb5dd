import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { waitForBackgroundRendering } from '../support/rendering';
import { expect, test } from '../support/test';
import { TOURS } from './tours';

/** react-native-element-dropdown accepts no label for its Modal. The list inside it has one. */
const DISABLED_RULES_BY_SCREEN: Record<string, string[]> = {
  'difficulty menu': ['aria-dialog-name'],
};

// The save recovery tour damages its save and its storage, which the app reports.
test.use({ expectedProblem: /^Crash report \(save\)|Storage refused a write/ });

async function listSeriousViolations(page: Page, screenName: string): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens for iframes, of which the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(DISABLED_RULES_BY_SCREEN[screenName] ?? [])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`${tourName}: axe finds nothing serious or critical`, async ({ page }) => {
    await runTour(page, async (screenName, landmark) => {
      await expect(landmark.filter({ visible: true }).first(), screenName).toBeVisible();
      await waitForBackgroundRendering(page);
      // Polling lets a fade-in end, during which text has less than its final contrast.
      await expect.poll(() => listSeriousViolations(page, screenName), screenName).toEqual([]);
    });
  });
}
