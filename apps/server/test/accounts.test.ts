// Registration, sessions and account deletion.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createEmail,
  createSignedInClient,
  listSortedStatuses,
  runConcurrently,
} from './support/client';
import { setUpServer } from './support/fixture';

describe('accounts', () => {
  const server = setUpServer();

  function backdateSessions(dayCount: number) {
    return server.database.query(
      'update sessions set last_used_at = last_used_at - make_interval(days => $1)',
      [dayCount],
    );
  }

  it('logs in to the registered account with a new token', async () => {
    const player = await server.registerPlayer();
    const { body } = await server.guest.logIn(player.email);
    assert.equal(body.userId, player.userId);
    assert.notEqual(body.token, player.token);
  });

  it('ignores the case, width and outer spaces of an email', async () => {
    await server.guest.register({ email: ' Hana@Example.com' });
    assert.equal((await server.guest.logIn('ｈａｎａ＠EXAMPLE.COM\u3000')).status, 200);
  });

  it('accepts a password in either Unicode composition', async () => {
    const email = createEmail();
    await server.guest.register({ email, password: 'contrase\u00f1a' });
    assert.equal((await server.guest.logIn(email, 'contrasen\u0303a')).status, 200);
  });

  it('gives an email to one of several simultaneous registrations', async () => {
    const email = createEmail();
    const responses = await runConcurrently(3, () => server.guest.register({ email }));
    assert.deepEqual(listSortedStatuses(responses), [200, 409, 409]);
  });

  for (const [field, value] of Object.entries({
    email: 'hana',
    password: 'short',
    displayName: 'shit',
  })) {
    it(`rejects an invalid ${field} and names the field`, async () => {
      const { status, body } = await server.guest.register({ [field]: value });
      assert.equal(status, 400);
      assert.match(body.message, new RegExp(field));
    });
  }

  it('gives the same 401 for a wrong password and an unknown email', async () => {
    const player = await server.registerPlayer();
    const wrongPassword = await server.guest.logIn(player.email, 'wrong');
    const unknownEmail = await server.guest.logIn(createEmail());
    assert.deepEqual([wrongPassword.status, unknownEmail.status], [401, 401]);
    assert.deepEqual(wrongPassword.body, unknownEmail.body);
  });

  it('hashes the password with argon2id', async () => {
    await server.registerPlayer();
    const [account] = await server.database.query('select password_hash from accounts');
    assert.match(account.password_hash, /^\$argon2id\$/);
  });

  it('does not store the token itself', async () => {
    const player = await server.registerPlayer();
    const [session] = await server.database.query('select * from sessions');
    assert.ok(!JSON.stringify(session).includes(player.token));
  });

  it('ends only the token that logs out', async () => {
    const player = await server.registerPlayer();
    const { body } = await server.guest.logIn(player.email);
    await player.sendJson('POST', '/auth/logout');
    assert.equal((await player.getLeaderboard()).status, 401);
    const otherDevice = createSignedInClient(server.origin, body.token);
    assert.equal((await otherDevice.getLeaderboard()).status, 200);
  });

  it('expires a token after 180 idle days', async () => {
    const player = await server.registerPlayer();
    await backdateSessions(181);
    assert.equal((await player.getLeaderboard()).status, 401);
  });

  it('extends a token each time it is used', async () => {
    const player = await server.registerPlayer();
    await backdateSessions(179);
    await player.getLeaderboard();
    await backdateSessions(179);
    assert.equal((await player.getLeaderboard()).status, 200);
  });

  it('deletes an account with everything that it owns', async () => {
    const player = await server.registerPlayer();
    await player.putSave({ format: 1 });
    await player.postScore(100);
    await server.requestResetCode(player.email);
    assert.equal((await player.deleteAccount()).status, 204);
    const tables = ['accounts', 'sessions', 'password_resets', 'saves', 'scores', 'best_scores'];
    for (const table of tables) {
      assert.deepEqual(await server.database.query(`select * from ${table}`), [], table);
    }
  });

  it('keeps the account and its session when deletion has the wrong password', async () => {
    const player = await server.registerPlayer();
    assert.equal((await player.deleteAccount('wrong')).status, 403);
    assert.equal((await player.getLeaderboard()).status, 200);
  });
});
