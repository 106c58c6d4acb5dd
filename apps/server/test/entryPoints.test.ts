// The entry points, each run as a real process.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it, type TestContext } from 'node:test';
import { createClient, createEmail, PASSWORD, registerPlayer } from './support/client';
import { setUpServer } from './support/fixture';
import { spawnServer } from './support/serverProcess';
import { startSmtpServer } from './support/smtpServer';

describe('entry points', { timeout: 180_000 }, () => {
  const server = setUpServer();

  async function startEntry(context: TestContext, path: string, environment = {}, args?: string[]) {
    const child = spawnServer(path, { DATABASE_URL: server.database.url, ...environment }, args);
    context.after(child.stop);
    return { ...child, origin: await child.waitForOrigin() };
  }

  async function assertStartFails(environment: NodeJS.ProcessEnv, expectedMessage: RegExp) {
    const child = spawnServer('src/main.ts', { DATABASE_URL: server.database.url, ...environment });
    assert.equal(await child.exitCode, 1);
    assert.match(child.getOutput(), /^Cannot start the server: .+\n$/);
    assert.match(child.getOutput(), expectedMessage);
  }

  it('stops with one line when DATABASE_URL is missing', () =>
    assertStartFails({ DATABASE_URL: '' }, /DATABASE_URL must be set/));

  it('stops with one line when the database does not exist', () => {
    const url = new URL(server.database.url);
    url.pathname += '_missing';
    return assertStartFails({ DATABASE_URL: url.href }, /DATABASE_URL is not usable/);
  });

  it('stops with one line when PORT is taken', () =>
    assertStartFails({ PORT: new URL(server.origin).port }, /PORT.+EADDRINUSE/));

  it('finishes an open request on SIGTERM, then exits with 0', async context => {
    const child = await startEntry(context, 'src/main.ts');
    const registration = request(`${child.origin}/auth/register`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
    });
    registration.flushHeaders();
    await child.waitForOutput(/incoming request/);
    const exitCode = child.stop();
    registration.end(
      JSON.stringify({ email: createEmail(), password: PASSWORD, displayName: 'Hana' }),
    );
    const [response] = await once(registration, 'response');
    assert.equal(response.statusCode, 200);
    assert.equal(await exitCode, 0);
  });

  it('logs no secrets, even when a query fails', async context => {
    const child = await startEntry(context, 'src/main.ts');
    const player = await registerPlayer(child.origin);
    await server.database.query("alter table saves add check (device_id <> 'failing-device')");
    await player.putSave({ text: 'private text' }, 0, 'failing-device');
    await child.stop();
    assert.match(child.getOutput(), /violates check constraint/);
    for (const secret of [PASSWORD, player.email, player.token, 'private text']) {
      assert.ok(!child.getOutput().includes(secret), `the log contains ${secret}`);
    }
  });

  it('sends the reset code through SMTP_URL', async context => {
    const smtp = await startSmtpServer();
    context.after(smtp.stop);
    const child = await startEntry(context, 'src/main.ts', {
      SMTP_URL: smtp.url,
      MAIL_FROM: 'no-reply@example.com',
    });
    const player = await registerPlayer(child.origin);
    await player.requestReset(player.email);
    const message = await smtp.firstMessage;
    assert.ok(message.includes(`To: ${player.email}`));
    assert.match(message, /Your code is \d{8}/);
  });

  it('prints the reset code in development', async context => {
    const child = await startEntry(context, 'dev/main.ts');
    const player = await registerPlayer(child.origin);
    await player.requestReset(player.email);
    const code = await child.waitForOutput(/(?<=Your code is )\d{8}/);
    assert.equal((await player.confirmReset(player.email, code, PASSWORD)).status, 204);
  });

  for (const [path, isAllowed] of Object.entries({ 'dev/main.ts': true, 'src/main.ts': false })) {
    it(`${isAllowed ? 'allows' : 'does not allow'} the preview's origin in ${path}`, async context => {
      const child = await startEntry(context, path);
      const client = createClient(child.origin, { origin: 'http://localhost:5173' });
      const { headers } = await client.getHealth();
      assert.equal(headers.has('access-control-allow-origin'), isAllowed);
    });
  }

  it('writes mail to --mail-file in the test entry', async context => {
    const directory = await mkdtemp(join(tmpdir(), 'fudemichi-mail-'));
    context.after(() => rm(directory, { recursive: true }));
    const mailFile = join(directory, 'mail.jsonl');
    const child = await startEntry(context, 'test/serve.ts', {}, ['--mail-file', mailFile]);
    const player = await registerPlayer(child.origin);
    await player.requestReset(player.email);
    assert.equal(JSON.parse(await readFile(mailFile, 'utf8')).to, player.email);
  });

  it("drops the test entry's database on exit", async context => {
    const applicationName = `test-entry-${process.pid}`;
    const child = await startEntry(context, 'test/serve.ts', { PGAPPNAME: applicationName });
    await createClient(child.origin).getHealth();
    const { query } = server.database;
    const [{ datname }] = await query(
      'select datname from pg_stat_activity where application_name = $1',
      [applicationName],
    );
    await child.stop();
    assert.deepEqual(await query('select 1 from pg_database where datname = $1', [datname]), []);
  });
});
