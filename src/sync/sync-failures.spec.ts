import { sql } from 'drizzle-orm';

import { createSharedList } from '../../test/create-shared-list';
import { createErrorResponse } from '../../test/fakes/fake-server';
import { getTitles } from '../../test/list-factories';
import { holdResponse, interceptOnce, PULL, PUSH, REFRESH } from '../../test/network-helpers';
import { updateItem } from '../db/items';
import { outbox } from '../db/schema';
import { getPendingCount } from '../db/sync/outbox-queries';
import { getSyncState } from '../db/sync/sync-state';

const createPage = (status) => () => new Response('<html>Sign in to Wi-Fi</html>', { status });

async function truncateBody(send) {
  const response = await send();
  return new Response((await response.text()).slice(0, -10), { status: response.status });
}

const FAILURES = [
  ['a page with status 200', 'invalidResponse', createPage(200)],
  ['a page with status 401', 'invalidResponse', createPage(401)],
  ['a page with status 403', 'invalidResponse', createPage(403)],
  ['a page with status 404', 'invalidResponse', createPage(404)],
  ['a page with status 502', 'invalidResponse', createPage(502)],
  ['an empty body', 'invalidResponse', () => new Response('', { status: 200 })],
  ['JSON of another shape', 'invalidResponse', () => Response.json({ results: [], lists: [] })],
  [
    'the JSON 401 of a gateway',
    'invalidResponse',
    () => Response.json({ message: 'Unauthorized' }, { status: 401 }),
  ],
  ['a truncated body', 'invalidResponse', truncateBody],
  ['a network error', 'network', () => Promise.reject(new TypeError('Network request failed'))],
  ['status 400', 'server', () => createErrorResponse(400, 'invalid_request')],
  ['status 429', 'rateLimited', () => createErrorResponse(429, 'rate_limited')],
  ['status 500', 'server', () => createErrorResponse(500, 'internal_error')],
];

async function createDeviceWithPendingEdit() {
  const shared = await createSharedList({ itemTitles: ['Milk'] });
  updateItem(shared.member.store, shared.itemIds[0], { title: 'Oat milk' });
  return { ...shared, device: shared.member };
}

describe.each(FAILURES)('%s', (_name, expectedError, respond) => {
  it('keeps the change when it answers a push', async () => {
    const { device } = await createDeviceWithPendingEdit();
    interceptOnce(device, PUSH, respond);

    await device.sync();

    expect(device.runtime.sync.getStatus().lastError).toBe(expectedError);
    expect(getPendingCount(device.store)).toBe(1);
  });

  it('keeps the list and the cursor when it answers a pull', async () => {
    const { device, listId } = await createDeviceWithPendingEdit();
    const { lastPulledAt } = getSyncState(device.store);
    interceptOnce(device, PULL, respond);

    await device.sync();

    expect(getTitles(device.store, listId)).toEqual(['Oat milk']);
    expect(getSyncState(device.store)).toMatchObject({ lastPulledAt, lastError: expectedError });
  });

  it('keeps the user signed in when it answers a refresh', async () => {
    const { device, server } = await createDeviceWithPendingEdit();
    server.expireAccessTokens();
    interceptOnce(device, REFRESH, respond);

    await device.sync();

    expect(getSyncState(device.store)).toMatchObject({
      needsReconnect: false,
      lastError: expectedError,
    });
  });
});

it('keeps the changes when a push response answers other change ids', async () => {
  const { device } = await createDeviceWithPendingEdit();
  interceptOnce(device, PUSH, () => Response.json({ results: [{ id: 'other', status: 'ok' }] }));

  await device.sync();

  expect(getPendingCount(device.store)).toBe(1);
});

it('counts the failed attempts of a change', async () => {
  const { device } = await createDeviceWithPendingEdit();
  device.interceptRequest = createPage(502);

  await device.sync();
  await device.sync();

  expect(device.store.database.select().from(outbox).all()).toMatchObject([{ attempts: 2 }]);
});

it('clears the error after a successful cycle', async () => {
  const { device } = await createDeviceWithPendingEdit();
  interceptOnce(device, PUSH, createPage(502));
  await device.sync();

  await device.sync();

  expect(device.runtime.sync.getStatus().lastError).toBeNull();
  expect(getSyncState(device.store).lastError).toBeNull();
});

it('still reports the last error after a relaunch', async () => {
  const { device } = await createDeviceWithPendingEdit();
  interceptOnce(device, PUSH, createPage(502));
  await device.sync();

  await device.relaunch();

  expect(device.runtime.sync.getStatus().lastError).toBe('invalidResponse');
});

it('completes a cycle whose access token expires between the push and the pull', async () => {
  const { device, server } = await createDeviceWithPendingEdit();
  device.requests.length = 0;

  await holdResponse(device, PUSH).runDuringCycle(() => server.expireAccessTokens());

  expect(device.requests).toEqual([PUSH, PULL, REFRESH, PULL]);
  expect(device.runtime.sync.getStatus().lastError).toBeNull();
});

it('reports a database that cannot be written, and recovers afterwards', async () => {
  const { device, owner, listId } = await createDeviceWithPendingEdit();
  device.store.database.run(sql`PRAGMA query_only = ON`);

  await device.sync();
  expect(device.runtime.sync.getStatus().lastError).toBe('storage');
  device.store.database.run(sql`PRAGMA query_only = OFF`);
  await device.sync();
  await owner.sync();

  expect(getPendingCount(device.store)).toBe(0);
  expect(getTitles(owner.store, listId)).toEqual(['Oat milk']);
});
