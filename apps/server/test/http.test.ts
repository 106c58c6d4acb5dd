// What all routes share: authentication, errors for bad input, and CORS.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createClient, createSignedInClient, createUpload, PASSWORD } from './support/client';
import { setUpServer } from './support/fixture';

const PROTECTED_ROUTES = [
  ['POST', '/auth/logout'],
  ['PATCH', '/account'],
  ['DELETE', '/account'],
  ['GET', '/save'],
  ['PUT', '/save'],
  ['DELETE', '/save'],
  ['POST', '/scores'],
] as const;

const CREDENTIALS = { email: 'hana@example.com', password: PASSWORD };
const WELL_FORMED_REQUESTS = [
  ['POST', '/auth/register', { ...CREDENTIALS, displayName: 'Hana' }],
  ['POST', '/auth/login', CREDENTIALS],
  ['POST', '/auth/reset', { email: CREDENTIALS.email }],
  ['POST', '/auth/reset/confirm', { ...CREDENTIALS, code: '12345678' }],
  ['PATCH', '/account', { displayName: 'Hana' }],
  ['DELETE', '/account', { password: PASSWORD }],
  ['PUT', '/save', createUpload({})],
  ['POST', '/scores', { id: 'round-1', game: 'kana', score: 1, at: '2026-01-01T00:00:00Z' }],
] as const;

const FIELD_VALUES = [
  ...[undefined, null, '', 'a\0b', '\ud800', 'x'.repeat(5000), 1e308, [], {}],
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 1, numRuns: 10 }),
];

function assertError(response: { status: number; body: object }, expectedStatus: number) {
  assert.equal(response.status, expectedStatus);
  assert.deepEqual(Object.keys(response.body), ['message']);
}

describe('HTTP', () => {
  const server = setUpServer({ environment: { CORS_ORIGINS: 'https://preview.example.com' } });

  function sendPreflight(origin: string) {
    const headers = {
      origin,
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'content-encoding',
    };
    return createClient(server.origin, headers).sendJson('OPTIONS', '/save');
  }

  for (const [method, path] of PROTECTED_ROUTES) {
    it(`requires a valid token for ${method} ${path}`, async () => {
      assertError(await server.guest.sendJson(method, path), 401);
      assertError(await createSignedInClient(server.origin, 'unknown').sendJson(method, path), 401);
    });
  }

  for (const [method, path, body] of WELL_FORMED_REQUESTS) {
    it(`answers 400 to a malformed body on ${method} ${path}`, async () => {
      const player = await server.registerPlayer();
      for (const text of ['', '{', 'null', '[]', '{}', '{"__proto__":{}}']) {
        assertError(await player.sendRaw(method, path, text), 400);
      }
    });

    it(`never answers 5xx to an arbitrary field value on ${method} ${path}`, async () => {
      const player = await server.registerPlayer();
      for (const field of Object.keys(body)) {
        for (const value of FIELD_VALUES) {
          const { status } = await player.sendJson(method, path, { ...body, [field]: value });
          assert.ok(status < 500, `${field}=${JSON.stringify(value)} gave ${status}`);
        }
      }
    });
  }

  it('answers 400 to an unknown game', async () => {
    assertError(await server.guest.getLeaderboard('chess'), 400);
  });

  it('answers 400 to a malformed URL', async () => {
    assertError(await server.guest.sendJson('GET', '/%zz'), 400);
  });

  it('answers 404 to an unknown route', async () => {
    assertError(await server.guest.sendJson('GET', '/unknown'), 404);
  });

  it('answers 413 to a large body outside /save', async () => {
    assertError(await server.guest.logIn('x'.repeat(20_000)), 413);
  });

  it('answers 415 to a body that is not JSON', async () => {
    const client = createClient(server.origin, { 'content-type': 'application/xml' });
    assertError(await client.sendRaw('POST', '/auth/login', '<login/>'), 415);
  });

  it('forbids caching', async () => {
    assert.equal((await server.guest.register()).headers.get('cache-control'), 'no-store');
  });

  it('allows a compressed upload from an origin in CORS_ORIGINS', async () => {
    const { headers } = await sendPreflight('https://preview.example.com');
    assert.equal(headers.get('access-control-allow-origin'), 'https://preview.example.com');
    assert.equal(headers.get('access-control-allow-headers'), 'content-encoding');
    assert.match(headers.get('access-control-allow-methods') ?? '', /PUT/);
  });

  it('does not allow another origin', async () => {
    const { headers } = await sendPreflight('https://other.example.com');
    assert.equal(headers.get('access-control-allow-origin'), null);
  });
});
