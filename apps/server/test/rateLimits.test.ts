// Rate limits, and the client address behind a proxy.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getAddressKey } from '../src/rateLimits/service';
import { createClient, createEmail, listSortedStatuses, runConcurrently } from './support/client';
import { setUpServer } from './support/fixture';

const LIMIT = { maxRequests: 2, windowSeconds: 60 };

describe('rate limits', () => {
  const server = setUpServer({
    rateLimits: {
      loginsPerEmail: LIMIT,
      resetsPerEmail: LIMIT,
      deletionsPerAccount: LIMIT,
      writesPerAccount: LIMIT,
    },
  });

  async function logInFromThreeForwardedAddresses(environment: NodeJS.ProcessEnv) {
    const origin = await server.addInstance({ environment, rateLimits: { authPerAddress: LIMIT } });
    const responses = await runConcurrently(3, index =>
      createClient(origin, { 'x-forwarded-for': `192.0.2.${index}` }).logIn(createEmail()),
    );
    return listSortedStatuses(responses);
  }

  async function exhaustLogins() {
    const { email } = await server.registerPlayer();
    await runConcurrently(LIMIT.maxRequests, () => server.guest.logIn(email, 'wrong'));
    return email;
  }

  it('answers 429 with Retry-After after too many failed logins', async () => {
    const { status, headers } = await server.guest.logIn(await exhaustLogins());
    assert.equal(status, 429);
    assert.ok(Number(headers.get('retry-after')) > 0);
  });

  it('allows a login when the window has passed', async () => {
    const email = await exhaustLogins();
    await server.database.query('update rate_limit_counters set expire = expire - 60000');
    assert.equal((await server.guest.logIn(email)).status, 200);
  });

  it('allows a login straight after a password reset', async () => {
    const email = await exhaustLogins();
    await server.guest.confirmReset(email, await server.requestResetCode(email), 'new password');
    assert.equal((await server.guest.logIn(email, 'new password')).status, 200);
  });

  it('limits reset mail to one address', async () => {
    const email = createEmail();
    const responses = await runConcurrently(3, () => server.guest.requestReset(email));
    assert.deepEqual(listSortedStatuses(responses), [204, 204, 429]);
  });

  it('limits wrong passwords on account deletion', async () => {
    const player = await server.registerPlayer();
    const responses = await runConcurrently(3, () => player.deleteAccount('wrong'));
    assert.deepEqual(listSortedStatuses(responses), [403, 403, 429]);
  });

  it('limits the writes of each account separately', async () => {
    const [player, other] = [await server.registerPlayer(), await server.registerPlayer()];
    await runConcurrently(LIMIT.maxRequests, () => player.postScore(10));
    assert.equal((await player.putSave({})).status, 429);
    assert.equal((await other.putSave({})).status, 200);
  });

  it('ignores X-Forwarded-For by default', async () => {
    assert.deepEqual(await logInFromThreeForwardedAddresses({}), [401, 401, 429]);
  });

  it('uses X-Forwarded-For from a trusted proxy', async () => {
    const statuses = await logInFromThreeForwardedAddresses({ TRUSTED_PROXIES: '127.0.0.0/8' });
    assert.deepEqual(statuses, [401, 401, 401]);
  });
});

describe('getAddressKey', () => {
  it('groups IPv6 addresses by /64', () => {
    assert.equal(getAddressKey('2001:db8:0:1::1'), getAddressKey('2001:db8:0:1:ffff::2'));
    assert.notEqual(getAddressKey('2001:db8:0:1::1'), getAddressKey('2001:db8:0:2::1'));
  });

  it('treats an IPv4-mapped address as IPv4', () => {
    assert.equal(getAddressKey('::ffff:192.0.2.1'), '192.0.2.1');
  });
});
