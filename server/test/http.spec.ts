import { createHash } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../src/openapi/create-document.js';
import { confirmCode, createAddress, REJECTED_ADDRESS } from './support/mail-inbox.js';
import { setUpMailInbox, setUpServer } from './support/test-server.js';
import { openSocket } from './support/test-socket.js';
import { createSharedList, createUser } from './support/test-user.js';

const inbox = await setUpMailInbox();
const server = await setUpServer({
  SMTP_URL: inbox.url,
  CORS_ORIGINS: 'https://a.test, https://b.test',
});

function get(path: string) {
  return supertest(server.url).get(path);
}

describe('pages', () => {
  it.each([
    ['/invite/k7m2qx', 'tickback://join/K7M2QX'],
    ['/link-email/K7M2QX9B', 'tickback://link-email/K7M2QX9B'],
  ])('%s links to %s', async (path, expectedUrl) => {
    const response = await get(path).expect(200).expect('Content-Type', /html/);

    expect(response.text).toContain(`href="${expectedUrl}"`);
  });

  it('renders a live invite code like an unknown one', async () => {
    const { code } = await createSharedList(server);

    const [livePage, unknownPage] = [await get(`/invite/${code}`), await get('/invite/ZZZZZZ')];

    expect(livePage.text.replaceAll(code, 'ZZZZZZ')).toBe(unknownPage.text);
  });

  it('does not use up a confirmation code', async () => {
    const user = await createUser(server);
    const code = await inbox.requestCode(user, createAddress());

    await get(`/link-email/${code}`).expect(200);

    expect((await confirmCode(user, code)).status).toBe(200);
  });

  it('answers a malformed code with a page that does not repeat it', async () => {
    const response = await get(`/invite/${encodeURIComponent('<marquee>')}`).expect(404);

    expect(response.text).toContain('This link is incomplete');
    expect(response.text).not.toMatch(/marquee/i);
  });

  it('allows the stylesheet in the Content-Security-Policy', async () => {
    const { text, headers } = await get('/invite/K7M2QX');

    const stylesheet = text.match(/<style>(.*)<\/style>/s)![1]!;
    expect(headers['content-security-policy']).toContain(
      createHash('sha256').update(stylesheet).digest('base64'),
    );
  });
});

describe('responses', () => {
  it('carry the security headers', async () => {
    expect((await get('/health')).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.any(String),
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['https://b.test', 'https://b.test'],
    ['https://other.test', undefined],
  ])('to the origin %s allow the origin %s', async (origin, expectedOrigin) => {
    const { headers } = await get('/health').set('Origin', origin);

    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  });

  it('have the error body for an unknown route', async () => {
    expect((await get('/unknown')).body).toEqual({
      statusCode: 404,
      errorCode: 'not_found',
      message: expect.any(String),
    });
  });
});

describe('logs', () => {
  it('describe a request by its route pattern', async () => {
    await get('/invite/K7M2QX');

    await expect
      .poll(() => server.logLines.map((line) => JSON.parse(line)))
      .toContainEqual(
        expect.objectContaining({ method: 'GET', route: '/invite/:code', statusCode: 200 }),
      );
  });

  it('hold no token, code or address', async () => {
    const { owner, code: inviteCode } = await createSharedList(server);
    const email = createAddress();
    const confirmationCode = await inbox.requestCode(owner, email);
    await openSocket(owner);
    await get(`/invite/${inviteCode}`);
    await get(`/unknown/${inviteCode}`);
    await get(`/ws?token=${owner.accessToken}`);
    await get(`/link-email/${confirmationCode}`);
    await confirmCode(owner, confirmationCode).expect(200);
    await owner
      .request('post', '/auth/refresh')
      .type('json')
      .send(`{"refreshToken":"${owner.refreshToken}`);
    await owner.request('post', '/auth/link/start', { email: REJECTED_ADDRESS }).expect(503);

    const log = server.logLines.join('');
    const secrets = [
      owner.accessToken,
      owner.refreshToken,
      inviteCode,
      confirmationCode,
      email,
      REJECTED_ADDRESS,
    ];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});

it('openapi.json is up to date', () => {
  expect(createOpenApiDocument(server.app)).toEqual(openApiDocument);
});
