/** One suite for the stand-in and for the axios client with the real server. It needs no browser. */
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { MemoryBackend } from '../../dev/standIns/MemoryBackend';
import { createLogin, registerPlayer, serverTest, type TestServer } from './server';

type Target = Pick<TestServer, 'backend' | 'readResetCode'>;

function createStandInTarget(): Target {
  const codesByEmail = new Map<string, string>();
  return {
    backend: new MemoryBackend((email, code) => codesByEmail.set(email, code)),
    readResetCode: email => codesByEmail.get(email),
  };
}

const test = serverTest.extend<{ targetName: string; target: Target }>({
  targetName: ['server', { option: true }],
  target: ({ targetName, server }, runTest) =>
    runTest(targetName === 'server' ? server : createStandInTarget()),
});

const createUpload = (version: number, data = { format: 1, name: 'さくら𠮟' }) => ({
  data,
  meta: { version, deviceId: 'device-a', lastSyncedAt: null, dirty: true },
});

const createScore = (score: number) =>
  ({ id: randomUUID(), game: 'kanji', score, at: new Date().toISOString() }) as const;

const expectStatus = (call: Promise<unknown>, status: number) =>
  expect(call).rejects.toMatchObject({ status });

for (const targetName of ['stand-in', 'server']) {
  test.describe(`the ${targetName}`, () => {
    test.use({ targetName });

    test('ignores case and outer spaces in an email', async ({ target: { backend } }) => {
      const { login, userId } = await registerPlayer(backend);
      const email = ` ${login.email.toUpperCase()} `;
      expect(await backend.logIn({ ...login, email })).toMatchObject({ userId });
    });

    test('refuses a taken email', async ({ target: { backend } }) => {
      const { login } = await registerPlayer(backend);
      await expectStatus(backend.registerAccount({ ...login, displayName: 'Sam' }), 409);
    });

    test('refuses a wrong password and an unknown email alike', async ({ target: { backend } }) => {
      const { login } = await registerPlayer(backend);
      await expectStatus(backend.logIn({ ...login, password: 'wrong' }), 401);
      await expectStatus(backend.logIn(createLogin()), 401);
    });

    test('ends a token at logout', async ({ target: { backend } }) => {
      const { token } = await registerPlayer(backend);
      await backend.logOut(token);
      await expectStatus(backend.getLeaderboard('kanji', token), 401);
    });

    test('accepts a reset code once', async ({ target: { backend, readResetCode } }) => {
      const { email } = (await registerPlayer(backend)).login;
      await backend.requestPasswordReset(email);
      const request = { email, code: readResetCode(email), password: 'new password' };
      await backend.confirmPasswordReset(request);
      expect(await backend.logIn(request)).toHaveProperty('token');
      await expectStatus(backend.confirmPasswordReset(request), 400);
    });

    test('deletes an account only with its password', async ({ target: { backend } }) => {
      const { login, token } = await registerPlayer(backend);
      await expectStatus(backend.deleteAccount(token, 'wrong'), 403);
      await backend.deleteAccount(token, login.password);
      await expectStatus(backend.logIn(login), 401);
    });

    test('returns the save that was uploaded', async ({ target: { backend } }) => {
      const { token } = await registerPlayer(backend);
      const upload = createUpload(0);
      const stored = await backend.putSave(token, upload);
      const expected = {
        ...stored,
        earlierVersionIds: [],
        deviceId: 'device-a',
        data: upload.data,
      };
      expect(await backend.getSave(token)).toEqual(expected);
    });

    test('refuses an upload from an outdated version', async ({ target: { backend } }) => {
      const { token } = await registerPlayer(backend);
      await backend.putSave(token, createUpload(0));
      await expectStatus(backend.putSave(token, createUpload(0)), 409);
    });

    test('refuses an upload from another version id', async ({ target: { backend } }) => {
      const { token } = await registerPlayer(backend);
      const { version } = await backend.putSave(token, createUpload(0));
      const { data, meta } = createUpload(version);
      const upload = { data, meta: { ...meta, versionId: randomUUID() } };
      await expectStatus(backend.putSave(token, upload), 409);
    });

    test('lists the id of the replaced version', async ({ target: { backend } }) => {
      const { token } = await registerPlayer(backend);
      const { version, versionId } = await backend.putSave(token, createUpload(0));
      await backend.putSave(token, createUpload(version));
      expect((await backend.getSave(token)).earlierVersionIds).toEqual([versionId]);
    });

    test('repeats no version after the save is deleted', async ({ target: { backend } }) => {
      const { token } = await registerPlayer(backend);
      const { version } = await backend.putSave(token, createUpload(0));
      await backend.deleteSave(token);
      expect(await backend.getSave(token)).toBeNull();
      expect((await backend.putSave(token, createUpload(0))).version).toBeGreaterThan(version);
    });

    test('ignores a repeated score id', async ({ target: { backend } }) => {
      const { token } = await registerPlayer(backend);
      const score = createScore(10);
      await backend.postScore(token, score);
      await backend.postScore(token, { ...score, score: 20 });
      expect((await backend.getLeaderboard('kanji', token)).me.score).toBe(10);
    });

    test('refuses a score out of range', async ({ target: { backend } }) => {
      const { token } = await registerPlayer(backend);
      await expectStatus(backend.postScore(token, createScore(10_000)), 400);
    });

    test('ranks each player’s best, earlier ties first', async ({ target: { backend } }) => {
      const first = await registerPlayer(backend, 'First');
      const second = await registerPlayer(backend, 'Second');
      await backend.postScore(second.token, createScore(9000));
      await backend.postScore(first.token, createScore(9999));
      await backend.postScore(second.token, createScore(9999));
      const { top, me } = await backend.getLeaderboard('kanji', second.token);
      expect(top.filter(({ score }) => score >= 9000)).toEqual([
        { rank: 1, displayName: 'First', score: 9999 },
        { rank: 2, displayName: 'Second', score: 9999 },
      ]);
      expect(me).toEqual({ rank: 2, score: 9999 });
    });

    test('shows a new name to a signed-out reader', async ({ target: { backend } }) => {
      const { token } = await registerPlayer(backend);
      await backend.postScore(token, createScore(30));
      await backend.renameAccount(token, ' José ');
      const { top } = await backend.getLeaderboard('kanji');
      expect(top.map(entry => entry.displayName)).toContain('José');
    });
  });
}
