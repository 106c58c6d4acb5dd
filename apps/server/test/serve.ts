// The entry point for the app's browser and contract tests: the real server on a scratch
// database, which is dropped on SIGINT or SIGTERM.
//
//   node --import tsx test/serve.ts --port 3100 --mail-file /tmp/mail.jsonl
import { appendFileSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { runServerProcess } from '../src/lifecycle';
import type { Mailer } from '../src/mail/mailer';
import { startInstance } from './support/instance';
import { createScratchDatabase } from './support/scratchDatabase';

/** Appends each message as a line of JSON, before the request that caused it is answered. */
function createFileMailer(path: string): Mailer {
  return {
    async sendMail(message) {
      mkdirSync(dirname(path), { recursive: true });
      appendFileSync(path, `${JSON.stringify(message)}\n`);
    },
  };
}

void runServerProcess(async () => {
  const { port, 'mail-file': mailFile } = parseArgs({
    options: { port: { type: 'string', default: '0' }, 'mail-file': { type: 'string' } },
  }).values;
  const database = await createScratchDatabase();
  try {
    const mailer = mailFile === undefined ? null : createFileMailer(mailFile);
    const app = await startInstance(database.url, { environment: { PORT: port }, mailer });
    console.log(`Server listening at ${app.listeningOrigin}`);
    return { close: () => app.close().finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
});
