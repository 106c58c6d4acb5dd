// An HTTP client for the API, with defaults for the fields that a test does not care about.
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';

export type Client = ReturnType<typeof createClient>;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createUpload(data: unknown, version = 0, deviceId = 'device-a') {
  return { data, meta: { version, deviceId, lastSyncedAt: null, dirty: true } };
}

export function createClient(origin: string, defaultHeaders: Record<string, string> = {}) {
  async function sendRaw(method: string, path: string, body?: string | Buffer, headers = {}) {
    const response = await fetch(origin + path, {
      method,
      body,
      headers: { 'content-type': 'application/json', ...defaultHeaders, ...headers },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  function sendJson(method: string, path: string, body?: unknown) {
    return sendRaw(method, path, JSON.stringify(body));
  }

  return {
    sendRaw,
    sendJson,
    register: (fields = {}) =>
      sendJson('POST', '/auth/register', {
        email: createEmail(),
        password: PASSWORD,
        displayName: 'Hana',
        ...fields,
      }),
    logIn: (email: string, password = PASSWORD) =>
      sendJson('POST', '/auth/login', { email, password }),
    requestReset: (email: string) => sendJson('POST', '/auth/reset', { email }),
    confirmReset: (email: string, code: string, password: string) =>
      sendJson('POST', '/auth/reset/confirm', { email, code, password }),
    deleteAccount: (password = PASSWORD) => sendJson('DELETE', '/account', { password }),
    getHealth: () => sendJson('GET', '/health'),
    getSave: () => sendJson('GET', '/save'),
    putSave: (data: unknown, version = 0, deviceId?: string) =>
      sendJson('PUT', '/save', createUpload(data, version, deviceId)),
    deleteSave: () => sendJson('DELETE', '/save'),
    postScore: (score: unknown, fields = {}) =>
      sendJson('POST', '/scores', {
        id: randomUUID(),
        game: 'kana',
        score,
        at: new Date().toISOString(),
        ...fields,
      }),
    getLeaderboard: (game = 'kana') => sendJson('GET', `/leaderboard?game=${game}`),
  };
}

export function createSignedInClient(origin: string, token: string) {
  return createClient(origin, { authorization: `Bearer ${token}` });
}

export async function registerPlayer(origin: string, displayName = 'Hana') {
  const email = createEmail();
  const { body } = await createClient(origin).register({ email, displayName });
  const { token, userId }: { token: string; userId: string } = body;
  return { ...createSignedInClient(origin, token), email, token, userId };
}

export function listSortedStatuses(responses: { status: number }[]) {
  return responses.map(response => response.status).sort();
}

export function runConcurrently<T>(count: number, operation: (index: number) => Promise<T>) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}
