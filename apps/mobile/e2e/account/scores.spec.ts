import { tapButton } from '../support/controls';
import { playKanaRush } from '../support/games';
import { openAppWithSave, readSave } from '../support/save';
import { expect } from '../support/test';
import { openSignedIn, submitSignIn, test } from './fixtures';
import { registerPlayer } from './server';

const readBestScore = async page => (await readSave(page)).getRecord('scores', 'kana');
const readLastSyncTime = async page => (await readSave(page)).getMeta().lastSyncedAt;

async function reopenAndSync(page) {
  const previousSyncTime = await readLastSyncTime(page);
  await page.reload();
  await expect.poll(() => readLastSyncTime(page)).not.toBe(previousSyncTime);
}

test('acceptance 8: Post Score prompts for sign-in, and then the score is on the Leaderboard', async ({
  page,
  server,
}) => {
  const { login } = await registerPlayer(server.backend);
  await openAppWithSave(page, undefined, server.appUrl);
  await playKanaRush(page);
  await tapButton(page, 'Post Score');
  await expect(page.getByRole('heading', { name: 'Sign in to post your score' })).toBeVisible();

  await tapButton(page, 'Sign in');
  await submitSignIn(page, login);
  await expect(page.getByText(/is posted/)).toBeVisible();
  await tapButton(page, 'Leaderboard');

  const { score } = await readBestScore(page);
  const ownRow = page.getByTestId('rank-row').filter({ hasText: 'You' });
  await expect(ownRow).toHaveText(new RegExp(`Robin\\s*You\\s*${score}$`));
});

test('acceptance 9: a score queued offline is posted exactly once after reopening', async ({
  page,
  context,
  server,
}) => {
  const { token } = await openSignedIn(page, server);
  const postStatuses: number[] = [];
  context.on('response', response => {
    if (response.url().endsWith('/scores') && response.request().method() === 'POST') {
      postStatuses.push(response.status());
    }
  });
  await playKanaRush(page);
  await context.setOffline(true);
  await tapButton(page, 'Post Score');
  await expect(page.getByText(/^Score queued/)).toBeVisible();

  // The app closes while it is still offline, since leaving it also starts a sync.
  await page.close();
  await context.setOffline(false);
  const reopened = await context.newPage();
  await reopened.goto(server.appUrl);
  await expect.poll(async () => (await readSave(reopened)).getMeta().dirty).toBe(false);
  await reopenAndSync(reopened);

  expect(postStatuses).toEqual([204]);
  const { me } = await server.backend.getLeaderboard('kana', token);
  expect(await readBestScore(reopened)).toMatchObject({ score: me.score, posted: true });
});

test('the Leaderboard needs a connection', async ({ page, context, server }) => {
  await openSignedIn(page, server);
  await playKanaRush(page);
  await tapButton(page, 'Post Score');
  await expect(page.getByText(/is posted/)).toBeVisible();
  await context.setOffline(true);
  await tapButton(page, 'Leaderboard');
  await expect(page.getByText('Leaderboard needs a connection')).toBeVisible();
});
