import { type ParsedMail, simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';
import type { TestUser } from './test-user.js';

export const REJECTED_ADDRESS = 'rejected@example.test';

/** Starts an SMTP server on loopback, for all tests of the calling file. */
export async function setUpMailInbox() {
  const mails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REJECTED_ADDRESS ? new Error(`No mailbox for ${address}`) : null),
    onData: (stream, _session, callback) =>
      simpleParser(stream, (error, mail) => {
        mails.push(mail);
        callback(error);
      }),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  async function requestCode(user: TestUser, email: string) {
    await user.request('post', '/auth/link/start', { email }).expect(204);
    return mails.at(-1)!.text!.match(/^[A-Z2-9]{8}$/m)![0];
  }

  async function linkAddress(user: TestUser, email: string) {
    return (await confirmCode(user, await requestCode(user, email)).expect(200)).body;
  }

  const url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return { url, mails, requestCode, linkAddress };
}

export function confirmCode(user: TestUser, confirmationCode: string) {
  return user.request('post', '/auth/link/confirm', { confirmationCode });
}

export function createAddress() {
  return `${crypto.randomUUID()}@example.test`;
}
