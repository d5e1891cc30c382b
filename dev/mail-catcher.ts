import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './loopback';

export interface CaughtMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

export interface MailCatcher {
  smtpUrl: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that delivers nothing. A `port` of 0 selects a free port. */
export async function startMailCatcher(
  port: number,
  onMail: (mail: CaughtMail) => void,
): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        onMail({ recipients, subject, text, html: html || '' });
        acknowledge();
      }, acknowledge);
    },
  });
  const listener = smtpServer.listen(port, LOOPBACK_HOST);
  // A client that is killed resets its connection; that must not end this process.
  smtpServer.on('error', () => {});
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
