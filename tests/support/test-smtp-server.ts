import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface TestSmtpServer {
  /** Returns the value for `SMTP_URL`. */
  getUrl: () => string;
  messages: { recipient?: string; text?: string }[];
}

/** Runs an SMTP server on a loopback port for the tests of the calling file. */
export function setUpTestSmtpServer(): TestSmtpServer {
  const messages: TestSmtpServer['messages'] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, finish) {
      simpleParser(stream).then(({ text }) => {
        messages.push({ recipient: envelope.rcptTo[0]?.address, text });
        finish();
      }, finish);
    },
  });

  beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return {
    getUrl: () => `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
  };
}
