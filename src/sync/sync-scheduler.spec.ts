import { createSharedList } from '../../test/create-shared-list';
import { advanceTime, installFakeTimeouts } from '../../test/fake-timers';
import { createErrorResponse } from '../../test/fakes/fake-server';
import { getTitles, MILK } from '../../test/list-factories';
import { interceptOnce, PULL, PUSH, waitForever } from '../../test/network-helpers';
import { addItems } from '../db/items';
import { getPendingCount } from '../db/sync/outbox-queries';
import { HOUR_MS } from '../domain/time';

installFakeTimeouts();

async function createStartedDevice() {
  const shared = await createSharedList();
  const device = shared.member;
  device.runtime.start();
  await advanceTime(0);
  device.requests.length = 0;
  return { ...shared, device };
}

/** Returns a device whose first push has just failed. */
async function createFailingDevice() {
  const started = await createStartedDevice();
  started.device.interceptRequest = async () => createErrorResponse(500, 'internal_error');
  addItems(started.device.store, started.listId, [MILK]);
  await advanceTime(0);
  started.device.requests.length = 0;
  return started;
}

describe('triggers', () => {
  it('syncs at launch', async () => {
    const { owner, member, listId } = await createSharedList();
    addItems(owner.store, listId, [MILK]);
    await owner.sync();

    member.runtime.start();
    await advanceTime(0);

    expect(getTitles(member.store, listId)).toEqual(['Milk']);
  });

  it('pushes a local write without a delay', async () => {
    const { device, listId } = await createStartedDevice();

    addItems(device.store, listId, [MILK]);
    await advanceTime(0);

    expect(getPendingCount(device.store)).toBe(0);
  });

  it('pulls every 60 s in the foreground', async () => {
    const { device } = await createStartedDevice();

    await advanceTime(120_000);

    expect(device.requests).toEqual([PULL, PULL]);
  });

  it('makes readers read again every 60 s, also offline', async () => {
    const { device } = await createStartedDevice();
    device.isConnected.set(false);
    const version = device.store.getVersion('lists');

    await advanceTime(60_000);

    expect(device.store.getVersion('lists')).toBeGreaterThan(version);
  });

  it('sends nothing in the background with an empty outbox', async () => {
    const { device } = await createStartedDevice();

    device.isForeground.set(false);
    await advanceTime(HOUR_MS);

    expect(device.requests).toEqual([]);
  });

  it('pushes at reconnect without waiting for a request on the lost network', async () => {
    const { device, listId } = await createStartedDevice();
    interceptOnce(device, PUSH, waitForever);
    addItems(device.store, listId, [MILK]);
    await advanceTime(0);

    device.isConnected.set(false);
    device.isConnected.set(true);
    await advanceTime(0);

    expect(getPendingCount(device.store)).toBe(0);
  });

  it('syncs in the background task without being started', async () => {
    const { member, listId } = await createSharedList();
    member.isForeground.set(false);
    addItems(member.store, listId, [MILK]);

    await member.runtime.runBackgroundSync();

    expect(getPendingCount(member.store)).toBe(0);
  });
});

describe('retry schedule', () => {
  it('retries after 5 s, 30 s, 2 min, and then every 10 min', async () => {
    const { device } = await createFailingDevice();

    for (const [retryCount, delayMs] of [5000, 30_000, 120_000, 600_000, 600_000].entries()) {
      await advanceTime(delayMs - 1);
      expect(device.requests).toHaveLength(retryCount);
      await advanceTime(1);
      expect(device.requests).toHaveLength(retryCount + 1);
    }
  });

  it('does not retry early for a local write', async () => {
    const { device, listId } = await createFailingDevice();

    addItems(device.store, listId, [MILK]);
    await advanceTime(4999);

    expect(device.requests).toEqual([]);
  });

  it('waits 5 s after a timeout, although a write was made during the request', async () => {
    const { device, listId } = await createStartedDevice();
    device.interceptRequest = waitForever;
    addItems(device.store, listId, [MILK]);
    await advanceTime(1000);
    addItems(device.store, listId, [MILK]);

    await advanceTime(14_000 + 4999);
    expect(device.requests).toEqual([PUSH]);
    await advanceTime(1);

    expect(device.requests).toEqual([PUSH, PUSH]);
  });

  it.each([
    ['a reconnect', (device) => [false, true].forEach((value) => device.isConnected.set(value))],
    [
      'the foreground',
      (device) => [false, true].forEach((value) => device.isForeground.set(value)),
    ],
    ['a socket connection', (device) => device.sockets.at(-1).emitOpen()],
    ['Sync now', (device) => void device.runtime.sync.syncNow()],
  ])('retries at once and restarts after %s', async (_name, trigger) => {
    const { device } = await createFailingDevice();
    await advanceTime(5000 + 30_000);
    device.requests.length = 0;

    trigger(device);
    await advanceTime(0);
    expect(device.requests).toContain(PUSH);
    device.requests.length = 0;
    await advanceTime(5000);

    expect(device.requests).toEqual([PUSH]);
  });

  it('flushes the outbox when the app goes to the background during a wait', async () => {
    const { device } = await createFailingDevice();
    device.interceptRequest = (_request, send) => send();

    device.isForeground.set(false);
    await advanceTime(0);

    expect(getPendingCount(device.store)).toBe(0);
  });
});

describe('stop', () => {
  it('leaves no timer and no socket, also with a request in flight', async () => {
    const { device, listId } = await createStartedDevice();
    device.interceptRequest = waitForever;
    addItems(device.store, listId, [MILK]);
    await advanceTime(0);

    device.runtime.stop();
    await advanceTime(0);

    expect(jest.getTimerCount()).toBe(0);
    expect(device.sockets.every((socket) => socket.readyState === 3)).toBe(true);
  });

  it('does not count the aborted request as a failure', async () => {
    const { device, listId } = await createStartedDevice();
    device.interceptRequest = waitForever;
    addItems(device.store, listId, [MILK]);
    await advanceTime(0);

    device.runtime.stop();
    await advanceTime(0);

    expect(device.runtime.sync.getStatus()).toMatchObject({ isSyncing: false, lastError: null });
  });

  it('syncs again after another start', async () => {
    const { device, listId } = await createStartedDevice();
    addItems(device.store, listId, [MILK]);

    device.runtime.stop();
    device.runtime.start();
    await advanceTime(0);

    expect(getPendingCount(device.store)).toBe(0);
  });
});
