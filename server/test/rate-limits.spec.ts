import supertest from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { buildMany } from './support/changes.js';
import { confirmCode, createAddress } from './support/mail-inbox.js';
import { setUpMailInbox, setUpServer, startServer } from './support/test-server.js';
import { createSharedList, createUser, type TestUser } from './support/test-user.js';

const inbox = await setUpMailInbox();
const environment = { SMTP_URL: inbox.url, RATE_LIMIT_MULTIPLIER: '1' };
const server = await setUpServer(environment);

beforeEach(async () => {
  await server.sql`delete from rate_limit_windows`;
});

async function startSecondServer(overrides = {}) {
  const secondServer = await startServer(server.database, { ...environment, ...overrides });
  onTestFinished(() => secondServer.app.close());
  return secondServer;
}

/** Sends `requestCount` requests at once, and returns how many of them got 429. */
async function countLimited(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<{ status: number }>,
) {
  const responses = await Promise.all(buildMany(requestCount, sendRequest));
  return responses.filter(({ status }) => status === 429).length;
}

function failJoins(user: TestUser, requestCount: number) {
  return countLimited(requestCount, () => user.join('ZZZZZZ'));
}

function createAccountFrom({ url }: { url: string }, forwardedFor: string) {
  return supertest(url).post('/auth/anonymous').set('X-Forwarded-For', forwardedFor);
}

describe('account creation', () => {
  it('allows 100 accounts per address, whatever X-Forwarded-For claims', async () => {
    expect(await countLimited(101, (index) => createAccountFrom(server, `192.0.2.${index}`))).toBe(
      1,
    );
  });

  it('counts per forwarded address behind a trusted proxy', async () => {
    const proxiedServer = await startSecondServer({ TRUST_PROXY: '1' });

    expect(
      await countLimited(101, (index) => createAccountFrom(proxiedServer, `192.0.2.${index}`)),
    ).toBe(0);
  });
});

describe('joining', () => {
  it('allows 10 failures per user, also when they are concurrent', async () => {
    expect(await failJoins(await createUser(server), 15)).toBe(5);
  });

  it('allows 60 failures per address', async () => {
    for (let index = 0; index < 6; index++) await failJoins(await createUser(server), 10);

    expect(await failJoins(await createUser(server), 1)).toBe(1);
  });

  it('refuses a correct code while the limit holds, and says when to retry', async () => {
    const { code } = await createSharedList(server);
    const user = await createUser(server);
    await failJoins(user, 10);

    const response = await user.join(code);

    expect(response.body).toMatchObject({ statusCode: 429, errorCode: 'rate_limited' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('does not count successful joins', async () => {
    const { member, listId, code } = await createSharedList(server);
    for (let index = 0; index < 10; index++) {
      await member.request('post', `/lists/${listId}/leave`).expect(204);
      await member.join(code).expect(200);
    }

    expect(await failJoins(member, 10)).toBe(0);
  });

  it('starts over when the window has passed', async () => {
    const user = await createUser(server);
    await failJoins(user, 11);

    await server.sql`update rate_limit_windows set expires_at = expires_at - interval '15 minutes 1 second'`;

    expect(await failJoins(user, 11)).toBe(1);
  });

  it('shares the count between instances', async () => {
    const user = await createUser(server);
    await failJoins(user, 10);

    expect(await failJoins(user.connectTo(await startSecondServer()), 1)).toBe(1);
  });
});

describe('e-mail linking', () => {
  it('allows 10 mails per user', async () => {
    const user = await createUser(server);

    expect(
      await countLimited(11, () =>
        user.request('post', '/auth/link/start', { email: createAddress() }),
      ),
    ).toBe(1);
  });

  it('allows 10 mails per recipient', async () => {
    const email = createAddress();

    expect(
      await countLimited(11, async () =>
        (await createUser(server)).request('post', '/auth/link/start', { email }),
      ),
    ).toBe(1);
  });

  it('allows 20 confirmations per user', async () => {
    const user = await createUser(server);

    expect(await countLimited(21, () => confirmCode(user, 'AAAAAAAA'))).toBe(1);
  });
});
