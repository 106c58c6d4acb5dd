import { BackendError } from '../../src/api/errors';
import { updateProfile } from '../../src/store/profile';
import { findQueuedScore, queueBestScore, recordScore } from '../../src/store/scores';
import { createTestSave } from '../support/testSave';
import {
  createOutdatedDevice,
  createSyncedDevice,
  interceptResponse,
  loseNextResponse,
} from './TestDevice';

function queueScore({ save }, score: number) {
  recordScore(save, 'kana', score);
  queueBestScore(save, 'kana');
}

test('only a higher score replaces the best', () => {
  const { save } = createTestSave();
  const results = [100, 100, 120, 90].map(score => recordScore(save, 'kana', score));
  expect(results).toEqual([true, false, true, false]);
  expect(save.getRecord('scores', 'kana').score).toBe(120);
});

test('each game has its own best', () => {
  const { save } = createTestSave();
  recordScore(save, 'kana', 100);
  expect(recordScore(save, 'kanji', 12)).toBe(true);
});

test('only the score that the player asked to post is posted', async () => {
  const { backend, device } = await createSyncedDevice();
  queueScore(device, 100);
  recordScore(device.save, 'kana', 200);
  await device.runSync();
  expect(backend.scores).toMatchObject([{ score: 100 }]);
  expect(device.save.getRecord('scores', 'kana')).toMatchObject({ score: 200, posted: false });
});

test('a post whose response was lost counts once', async () => {
  const { backend, device } = await createSyncedDevice();
  queueScore(device, 100);
  loseNextResponse(backend, 'postScore');
  await device.runSync();
  await device.restartApp();
  await device.runSync();
  expect(backend.scores).toHaveLength(1);
  expect(device.save.getRecord('scores', 'kana').posted).toBe(true);
});

test('a score queued during a post stays queued', async () => {
  const { backend, device } = await createSyncedDevice();
  queueScore(device, 100);
  interceptResponse(backend, 'postScore', () => queueScore(device, 200));
  await device.runSync();
  expect(findQueuedScore(device.save, 'kana').score).toBe(200);
});

test('a refused score does not hold up the save', async () => {
  const { backend, device } = await createSyncedDevice();
  queueScore(device, 100);
  jest.spyOn(backend, 'postScore').mockRejectedValue(new BackendError('postScore', 500));
  expect(await device.runSync()).toBe('synced');
});

test('a queued score survives choosing the cloud save', async () => {
  const { backend, device } = await createOutdatedDevice();
  queueScore(device, 100);
  jest.spyOn(backend, 'postScore').mockRejectedValueOnce(new BackendError('postScore', 500));
  await device.runSync();
  await device.keepSide('cloud');
  expect(backend.scores).toMatchObject([{ score: 100 }]);
});

test('the leaderboard follows a change of the name', async () => {
  const { backend, device } = await createSyncedDevice();
  queueScore(device, 100);
  updateProfile(device.save, { displayName: 'さくら' });
  await device.runSync();
  expect((await backend.getLeaderboard('kana')).top[0].displayName).toBe('さくら');
});
