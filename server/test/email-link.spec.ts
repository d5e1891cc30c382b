import { describe, expect, it } from 'vitest';
import { buildMany } from './support/changes.js';
import { confirmCode, createAddress, REJECTED_ADDRESS } from './support/mail-inbox.js';
import { findTablesContaining } from './support/table-dump.js';
import { setUpMailInbox, setUpServer } from './support/test-server.js';
import { createSharedList, createUser } from './support/test-user.js';

const inbox = await setUpMailInbox();
const server = await setUpServer({ SMTP_URL: inbox.url });

const WRONG_CODE = { statusCode: 400, errorCode: 'confirmation_code_wrong' };
const EXPIRED_CODE = { statusCode: 400, errorCode: 'confirmation_code_expired' };

async function createUserWithCode() {
  const user = await createUser(server);
  const email = createAddress();
  return { user, email, code: await inbox.requestCode(user, email) };
}

describe('requesting a code', () => {
  it('sends the code and its link as text and as HTML', async () => {
    const { email, code } = await createUserWithCode();

    const link = `https://tickback.test/link-email/${code}`;
    expect(inbox.mails.at(-1)).toMatchObject({
      to: { text: email },
      text: expect.stringContaining(link),
      html: expect.stringContaining(`href="${link}"`),
    });
  });

  it('does not store the code itself', async () => {
    const { code } = await createUserWithCode();

    expect(await findTablesContaining(server.database, code)).toEqual([]);
  });

  it.each([
    'sam',
    'a@example.test, b@example.test',
    'a@example.test\r\nBcc: b@example.test',
    'a\0@example.test',
  ])('answers 400 to the address %j', async (email) => {
    const user = await createUser(server);

    const { body } = await user.request('post', '/auth/link/start', { email });

    expect(body).toMatchObject({ statusCode: 400, errorCode: 'invalid_request' });
  });

  it('answers 503 when the SMTP server refuses the mail', async () => {
    const user = await createUser(server);

    const { body } = await user.request('post', '/auth/link/start', { email: REJECTED_ADDRESS });

    expect(body).toMatchObject({ statusCode: 503, errorCode: 'mail_unavailable' });
  });
});

describe('confirming a code', () => {
  it('links the address, trimmed and in lower case', async () => {
    const user = await createUser(server);
    const email = createAddress();

    const body = await inbox.linkAddress(user, ` ${email.toUpperCase()} `);

    expect(body).toMatchObject({ userId: user.id, email });
    expect((await user.pull()).user.email).toBe(email);
  });

  it('accepts the code in lower case with a space', async () => {
    const { user, code } = await createUserWithCode();

    const response = await confirmCode(user, `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());

    expect(response.status).toBe(200);
  });

  it('accepts the code on the fifth attempt', async () => {
    const { user, code } = await createUserWithCode();
    await Promise.all(buildMany(4, () => confirmCode(user, 'AAAAAAAA').expect(400)));

    expect((await confirmCode(user, code)).status).toBe(200);
  });

  it('reports the code as expired after five wrong attempts', async () => {
    const { user, code } = await createUserWithCode();
    await Promise.all(buildMany(5, () => confirmCode(user, 'AAAAAAAA').expect(400)));

    expect((await confirmCode(user, code)).body).toMatchObject(EXPIRED_CODE);
  });

  it('reports the code as expired after 15 minutes', async () => {
    const { user, code } = await createUserWithCode();
    await server.sql`update email_confirmations set expires_at = expires_at - interval '15 minutes' where user_id = ${user.id}`;

    expect((await confirmCode(user, code)).body).toMatchObject(EXPIRED_CODE);
  });

  it('refuses a code that was used', async () => {
    const { user, code } = await createUserWithCode();
    await confirmCode(user, code).expect(200);

    expect((await confirmCode(user, code)).body).toMatchObject(WRONG_CODE);
  });

  it('refuses a code that a newer one replaced', async () => {
    const { user, email, code } = await createUserWithCode();
    await inbox.requestCode(user, email);

    expect((await confirmCode(user, code)).body).toMatchObject(WRONG_CODE);
  });

  it('refuses a code that another user requested', async () => {
    const { email, code } = await createUserWithCode();
    const otherUser = await createUser(server);
    await inbox.requestCode(otherUser, email);

    expect((await confirmCode(otherUser, code)).body).toMatchObject(WRONG_CODE);
  });

  it("replaces the caller's address with an unused one", async () => {
    const user = await createUser(server);
    await inbox.linkAddress(user, createAddress());
    const email = createAddress();

    await inbox.linkAddress(user, email);

    expect((await user.pull()).user.email).toBe(email);
  });

  it("answers 409 to a linked caller who confirms another account's address", async () => {
    const [caller, holder, email] = [
      await createUser(server),
      await createUser(server),
      createAddress(),
    ];
    await inbox.linkAddress(holder, email);
    await inbox.linkAddress(caller, createAddress());

    const { body } = await confirmCode(caller, await inbox.requestCode(caller, email));

    expect(body).toMatchObject({ statusCode: 409, errorCode: 'email_in_use' });
  });

  it('does not reveal the address to other members', async () => {
    const { owner, member } = await createSharedList(server);
    const email = createAddress();

    await inbox.linkAddress(owner, email);

    expect(JSON.stringify(await member.pull())).not.toContain(email);
  });
});
