// The development entry point: listens on loopback, prints mail, and allows the browser preview.
import { runServerProcess, startServer } from '../src/lifecycle';
import type { Mailer } from '../src/mail/mailer';
import { loadEnvironment, parseSettings } from '../src/settings';
import { PREVIEW_ORIGIN } from './previewOrigin';

const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};

void runServerProcess(async () => {
  const settings = parseSettings({ HOST: '127.0.0.1', LOG_LEVEL: 'warn', ...loadEnvironment() });
  const app = await startServer({
    settings,
    mailer: consoleMailer,
    originPatterns: [PREVIEW_ORIGIN],
  });
  console.log(`Server listening at ${app.listeningOrigin} (mail is printed here, not sent)`);
  return app;
});
