/** A `test` whose pages are served by the root's `npm run dev`, started with a cold Vite cache. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { test as appTest, expect } from '../support/test';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../../..');
const START_TIMEOUT_MS = 180_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export const test = appTest.extend({
  async baseURL({ playwright: _playwright }, runTest) {
    const port = await findFreePort();
    const url = `http://localhost:${port}`;
    // `--force` discards Vite's dependency cache. `detached` starts a process group to stop later.
    const child = spawn('npm', ['run', 'dev', '--', '--port', String(port), '--force'], {
      cwd: REPOSITORY_DIRECTORY,
      detached: true,
      env: { ...process.env, DATABASE_URL: undefined, FORCE_COLOR: undefined, NO_COLOR: '1' },
    });
    const closeEvent = once(child, 'close');
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (output += chunk));
    }
    try {
      await expect.poll(() => output, { timeout: START_TIMEOUT_MS }).toContain(url);
      await runTest(url);
    } finally {
      if (child.exitCode === null) {
        process.kill(-Number(child.pid));
      }
      await closeEvent;
    }
  },
});
