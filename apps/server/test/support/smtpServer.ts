// A loopback SMTP server that captures the first message it receives.
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export async function startSmtpServer() {
  const inbox = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acknowledge) {
      inbox.emit('message', await text(stream));
      acknowledge();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    firstMessage: once(inbox, 'message').then(([message]) => String(message)),
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
