// The production entry point.
import { runServerProcess, startServer } from './lifecycle';
import { createSmtpMailer } from './mail/smtpMailer';
import { loadEnvironment, parseSettings } from './settings';

void runServerProcess(async () => {
  const settings = parseSettings(loadEnvironment());
  const { SMTP_URL, MAIL_FROM } = settings;
  const mailer = SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : null;
  return startServer({ settings, mailer });
});
