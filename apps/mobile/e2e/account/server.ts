/** A worker fixture: the real server on a scratch database. Only these specs need PostgreSQL. */
import { test as base } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnServer } from '../../../server/test/support/serverProcess';
import type { Backend } from '../../src/api/backend';
import { createHttpBackend } from '../../src/api/httpBackend';

export interface TestServer {
  /** Opens the preview against this server. */
  appUrl: string;
  backend: Backend;
  readResetCode(email: string): string;
}

export const serverTest = base.extend<object, { server: TestServer }>({
  server: [
    async ({ playwright: _playwright }, runTests) => {
      const mailDirectory = mkdtempSync(path.join(tmpdir(), 'fudemichi-mail-'));
      const mailPath = path.join(mailDirectory, 'mail.jsonl');
      const serverProcess = spawnServer('test/serve.ts', {}, ['--mail-file', mailPath]);

      function readResetCode(email: string) {
        const messages = readFileSync(mailPath, 'utf8').trim().split('\n');
        const { text } = messages.map(line => JSON.parse(line)).findLast(({ to }) => to === email);
        return text.match(/\d{8}/)[0];
      }

      try {
        const origin = await serverProcess.waitForOrigin();
        await runTests({
          appUrl: `/?api=${origin}`,
          backend: createHttpBackend(origin),
          readResetCode,
        });
      } finally {
        await serverProcess.stop();
        rmSync(mailDirectory, { recursive: true });
      }
    },
    { scope: 'worker' },
  ],
});

/** Unique for each call, because the tests of a worker share one database. */
export function createLogin() {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}

export async function registerPlayer(backend: Backend, displayName = 'Robin') {
  const login = createLogin();
  return { login, ...(await backend.registerAccount({ ...login, displayName })) };
}
