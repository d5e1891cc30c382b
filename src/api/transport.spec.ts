import { waitForever } from '../../test/network-helpers';
import { createAnonymousAccount } from './auth-api';
import { REQUEST_TIMEOUT_MS, Transport } from './transport';

const TOKENS = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };

function createTransport(respond) {
  const fetch = jest.fn(respond);
  return { transport: new Transport({ apiUrl: 'http://api.test', fetch }), fetch };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('aborts a request that has no response after 15 s', async () => {
  const { transport, fetch } = createTransport(waitForever);
  const failure = createAnonymousAccount(transport).catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(fetch.mock.calls[0][0].signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(await failure).toMatchObject({ reason: 'timeout' });
  expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
});

it('times out a response whose body stalls', async () => {
  const { transport } = createTransport(async () =>
    Object.assign(Response.json(TOKENS, { status: 201 }), { text: waitForever, json: waitForever }),
  );
  const failure = createAnonymousAccount(transport).catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ reason: 'timeout' });
});

it('clears the timeout of an answered request', async () => {
  const { transport } = createTransport(async () => Response.json(TOKENS, { status: 201 }));

  await expect(createAnonymousAccount(transport)).resolves.toEqual(TOKENS);

  expect(jest.getTimerCount()).toBe(0);
});

it('sends nothing while suspended', async () => {
  const { transport, fetch } = createTransport(waitForever);
  transport.suspend();

  await expect(createAnonymousAccount(transport)).rejects.toMatchObject({ reason: 'network' });

  expect(fetch).not.toHaveBeenCalled();
});
