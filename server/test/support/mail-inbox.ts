import { type ParsedMail, simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { TestUser } from './test-user.js';

export const REJECTED_ADDRESS = 'rejected@example.test';

/** Starts an SMTP server on loopback that keeps each mail. */
export async function startMailInbox() {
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
  const close = () => new Promise<void>((resolve) => smtpServer.close(resolve));

  function getLatestCode() {
    return mails.at(-1)!.text!.match(/^[A-Z2-9]{8}$/m)![0];
  }

  async function requestCode(user: TestUser, email: string) {
    await user.request('post', '/auth/link/start', { email }).expect(204);
    return getLatestCode();
  }

  async function linkAddress(user: TestUser, email: string) {
    return (await confirmCode(user, await requestCode(user, email)).expect(200)).body;
  }

  const url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return { url, mails, getLatestCode, requestCode, linkAddress, close };
}

export function confirmCode(user: TestUser, confirmationCode: string) {
  return user.request('post', '/auth/link/confirm', { confirmationCode });
}

export function createAddress() {
  return `${crypto.randomUUID()}@example.test`;
}
