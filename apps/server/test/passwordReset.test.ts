// The forgotten-password flow.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createClient, createEmail, listSortedStatuses, runConcurrently } from './support/client';
import { setUpServer } from './support/fixture';

const NEW_PASSWORD = 'a new password';

describe('password reset', () => {
  const server = setUpServer();

  async function startReset() {
    const player = await server.registerPlayer();
    const code = await server.requestResetCode(player.email);
    const wrongCode = code === '00000000' ? '00000001' : '00000000';
    const submitCode = (input: string) =>
      server.guest.confirmReset(player.email, input, NEW_PASSWORD);
    return { player, code, wrongCode, submitCode };
  }

  it('replaces the password', async () => {
    const { player, code, submitCode } = await startReset();
    await submitCode(code);
    assert.equal((await server.guest.logIn(player.email)).status, 401);
    assert.equal((await server.guest.logIn(player.email, NEW_PASSWORD)).status, 200);
  });

  it('ends existing sessions', async () => {
    const { player, code, submitCode } = await startReset();
    await submitCode(code);
    assert.equal((await player.getSave()).status, 401);
  });

  it('accepts a code typed with spaces', async () => {
    const { code, submitCode } = await startReset();
    assert.equal((await submitCode(` ${code.slice(0, 4)} ${code.slice(4)}`)).status, 204);
  });

  it('accepts a code once, even when it is sent simultaneously', async () => {
    const { code, submitCode } = await startReset();
    const responses = await runConcurrently(3, () => submitCode(code));
    assert.deepEqual(listSortedStatuses(responses), [204, 400, 400]);
  });

  it('accepts the code on the fifth attempt', async () => {
    const { code, wrongCode, submitCode } = await startReset();
    await runConcurrently(4, () => submitCode(wrongCode));
    assert.equal((await submitCode(code)).status, 204);
  });

  it('rejects the code after five wrong attempts', async () => {
    const { code, wrongCode, submitCode } = await startReset();
    await runConcurrently(5, () => submitCode(wrongCode));
    assert.equal((await submitCode(code)).status, 400);
  });

  it('rejects the code after 15 minutes', async () => {
    const { code, submitCode } = await startReset();
    await server.database.query(
      "update password_resets set expires_at = expires_at - interval '15 minutes'",
    );
    assert.equal((await submitCode(code)).status, 400);
  });

  it('rejects a code that a newer one replaced', async () => {
    const { player, code, submitCode } = await startReset();
    await server.requestResetCode(player.email);
    assert.equal((await submitCode(code)).status, 400);
  });

  it("rejects another account's code", async () => {
    const [own, other] = [await startReset(), await startReset()];
    assert.equal((await own.submitCode(other.code)).status, 400);
  });

  it('answers the same for any email, and mails only a registered one', async () => {
    const player = await server.registerPlayer();
    const responses = await Promise.all(
      [player.email, createEmail()].map(server.guest.requestReset),
    );
    assert.deepEqual(listSortedStatuses(responses), [204, 204]);
    assert.deepEqual(
      server.sentMessages.map(message => message.to),
      [player.email],
    );
  });

  it('answers the same when delivery fails', async () => {
    const player = await server.registerPlayer();
    const origin = await server.addInstance({
      mailer: { sendMail: () => Promise.reject(new Error('SMTP failure')) },
      environment: { LOG_LEVEL: 'silent' },
    });
    assert.equal((await createClient(origin).requestReset(player.email)).status, 204);
  });

  it('says that reset is unavailable without a mailer', async () => {
    const client = createClient(await server.addInstance({ mailer: null }));
    const { status, body } = await client.requestReset(createEmail());
    assert.equal(status, 501);
    assert.match(body.message, /unavailable/);
  });
});
