import type { Route } from '@playwright/test';
import { exportSave } from '../../src/store/wholeSave';
import { openSignIn, submitSignIn, test } from '../account/fixtures';
import { registerPlayer } from '../account/server';
import { tapButton } from '../support/controls';
import { advanceDialogue, getStep } from '../support/dialogue';
import { openProfile } from '../support/profile';
import { openAppWithSave, readSave } from '../support/save';
import { enterCity } from '../support/story';
import { tapTab } from '../support/taps';
import { expect } from '../support/test';

test('playing and going back during an upload loses nothing', async ({ page, server }) => {
  const { login, token } = await registerPlayer(server.backend);
  const heldUploads: Route[] = [];
  await page.route('**/save', route =>
    route.request().method() === 'PUT' && heldUploads.length === 0
      ? heldUploads.push(route)
      : route.fallback(),
  );
  await openAppWithSave(page, undefined, server.appUrl);
  await openSignIn(page);
  await submitSignIn(page, login);
  await expect.poll(() => heldUploads.length).toBe(1);

  await tapTab(page, 'Map');
  await enterCity(page, 'tokyo');
  await advanceDialogue(page);
  await expect(getStep(page, 1, 'line')).toBeVisible();
  await tapButton(page, 'Leave the conversation');
  await heldUploads[0].continue();
  await tapButton(page, 'Back to the map');
  await openProfile(page);
  await tapButton(page, 'Sync now');

  await expect.poll(async () => (await readSave(page)).getMeta().dirty).toBe(false);
  expect((await server.backend.getSave(token))?.data).toMatchObject(
    exportSave(await readSave(page)),
  );
});
