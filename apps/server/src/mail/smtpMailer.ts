// Sends mail through the SMTP server at SMTP_URL.
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: { name: 'Fudemichi', address: senderAddress } });
    },
  };
}
