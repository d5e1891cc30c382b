import { FakeServer } from '../../test/fakes/fake-server';
import { FakeTokenStore } from '../../test/fakes/fake-token-store';
import { Session } from './session';
import { pullChanges } from './sync-api';
import { Transport } from './transport';

async function createSession() {
  const server = new FakeServer();
  const tokenStore = new FakeTokenStore();
  const fetch = jest.fn(server.fetch);
  const session = new Session(new Transport({ apiUrl: server.url, fetch }), tokenStore, jest.fn());
  await session.openAccount();
  const countRefreshes = () =>
    fetch.mock.calls.filter(([request]) => request.url.endsWith('/auth/refresh')).length;
  return { server, tokenStore, fetch, session, countRefreshes };
}

it('shares one refresh between two requests that get 401 together', async () => {
  const { server, session, tokenStore, countRefreshes } = await createSession();
  const { userId } = tokenStore.tokens;
  server.expireAccessTokens();

  const pulls = await Promise.all([pullChanges(session, null), pullChanges(session, null)]);

  expect(countRefreshes()).toBe(1);
  expect(pulls.map((pull) => pull.user.id)).toEqual([userId, userId]);
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  const { server, session, fetch, countRefreshes } = await createSession();
  server.expireAccessTokens();
  fetch.mockImplementationOnce(async (request) => {
    const lateResponse = await server.fetch(request);
    await pullChanges(session, null);
    return lateResponse;
  });

  await pullChanges(session, null);

  expect(countRefreshes()).toBe(1);
});

it('stores the new access token beside the same refresh token', async () => {
  const { server, session, tokenStore } = await createSession();
  const previous = tokenStore.tokens;
  server.expireAccessTokens();

  await pullChanges(session, null);

  expect(tokenStore.tokens.accessToken).not.toBe(previous.accessToken);
  expect(tokenStore.tokens.refreshToken).toBe(previous.refreshToken);
});

it('keeps the tokens when the refresh is refused', async () => {
  const { server, session, tokenStore } = await createSession();
  const previous = tokenStore.tokens;
  server.revokeAllTokens();

  await expect(pullChanges(session, null)).rejects.toMatchObject({ reason: 'refreshRefused' });

  expect(tokenStore.tokens).toEqual(previous);
});
