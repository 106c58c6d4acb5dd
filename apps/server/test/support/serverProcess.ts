// Runs an entry point in a child process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export function spawnServer(
  entryPath: string,
  environment: NodeJS.ProcessEnv,
  args: string[] = [],
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', join(__dirname, '../..', entryPath), ...args],
    {
      // This directory has no .env, so a developer's own settings stay out.
      cwd: __dirname,
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: '0',
        SMTP_URL: '',
        LOG_LEVEL: '',
        ...environment,
      },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const exitCode = once(child, 'close').then(([code]) => code);

  /** Resolves with the first match of `pattern` in the output. */
  async function waitForOutput(pattern: RegExp) {
    for (;;) {
      const match = output.match(pattern);
      if (match) {
        return match[0];
      }
      if (child.stdout.closed) {
        throw new Error(`${entryPath} exited before printing ${pattern}: ${output}`);
      }
      await Promise.race([once(child.stdout, 'data'), exitCode]);
    }
  }

  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,
    waitForOutput,
    waitForOrigin: () => waitForOutput(/http:\/\/127\.0\.0\.1:\d+/),
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
