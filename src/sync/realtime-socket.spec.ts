import { createSharedList } from '../../test/create-shared-list';
import { advanceTime, installFakeTimeouts } from '../../test/fake-timers';
import { FakeSocket } from '../../test/fakes/fake-socket';
import { getTitles, MILK } from '../../test/list-factories';
import { loseResponse, PULL } from '../../test/network-helpers';
import { addItems } from '../db/items';
import { RealtimeSocket } from './realtime-socket';

installFakeTimeouts();

describe('backoff', () => {
  beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
  afterEach(() => jest.mocked(Math.random).mockRestore());

  function connectSocket() {
    const sockets = [];
    const openSocket = (url) => sockets[sockets.push(new FakeSocket(url)) - 1];
    const listener = { onOpen() {}, onMessage() {}, onClose() {} };
    new RealtimeSocket({ openSocket }, listener).setUrl('ws://api.test/ws');
    return sockets;
  }

  function measureReconnectDelayMs(sockets) {
    const closedAt = jest.now();
    sockets.at(-1).emitClose();
    jest.advanceTimersToNextTimer();
    return jest.now() - closedAt;
  }

  it('doubles the delay up to 60 s, although each socket opens briefly', () => {
    const sockets = connectSocket();

    const delaysMs = Array.from({ length: 8 }, () => {
      sockets.at(-1).emitOpen();
      return measureReconnectDelayMs(sockets);
    });

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
    expect(sockets).toHaveLength(9);
  });

  it('restarts after a connection that lasted', () => {
    const sockets = connectSocket();
    measureReconnectDelayMs(sockets);
    measureReconnectDelayMs(sockets);

    sockets.at(-1).emitOpen();
    jest.advanceTimersByTime(10_000);

    expect(measureReconnectDelayMs(sockets)).toBe(1000);
  });
});

describe('in the runtime', () => {
  async function createListeningMember() {
    const shared = await createSharedList();
    shared.member.runtime.start();
    await advanceTime(0);
    async function addMilkAsOwner() {
      addItems(shared.owner.store, shared.listId, [MILK]);
      await shared.owner.sync();
      await advanceTime(0);
    }
    return { ...shared, addMilkAsOwner };
  }

  const getOpenSockets = (device) => device.sockets.filter((socket) => socket.readyState === 1);

  it('pulls when another member changes the list', async () => {
    const { member, listId, addMilkAsOwner } = await createListeningMember();

    await addMilkAsOwner();

    expect(getTitles(member.store, listId)).toEqual(['Milk']);
  });

  it('closes the socket in the background', async () => {
    const { member } = await createListeningMember();

    member.isForeground.set(false);

    expect(getOpenSockets(member)).toEqual([]);
  });

  it('shows an edit that a silently dead socket missed on return to the foreground', async () => {
    const { member, listId, addMilkAsOwner } = await createListeningMember();
    member.sockets.at(-1).emitMessage = () => {};
    await addMilkAsOwner();
    expect(getTitles(member.store, listId)).toEqual([]);

    member.isForeground.set(false);
    member.isForeground.set(true);
    await advanceTime(0);

    expect(getTitles(member.store, listId)).toEqual(['Milk']);
  });

  it('replaces the socket after an outage that may have killed it', async () => {
    const { member, listId, addMilkAsOwner } = await createListeningMember();
    member.sockets.at(-1).emitMessage = () => {};
    loseResponse(member, PULL);
    await advanceTime(60_000 + 5000);

    await addMilkAsOwner();

    expect(getTitles(member.store, listId)).toEqual(['Milk']);
  });

  it('reconnects with a new access token when the old one expires', async () => {
    const { member, server, listId, addMilkAsOwner } = await createListeningMember();
    server.expireAccessTokens();
    member.sockets.at(-1).emitClose(4401);
    await advanceTime(0);

    await addMilkAsOwner();

    expect(getTitles(member.store, listId)).toEqual(['Milk']);
    expect(getOpenSockets(member)).toHaveLength(1);
  });

  it('opens no socket while sync is paused', async () => {
    const { member, server } = await createListeningMember();
    server.revokeAllTokens();

    member.sockets.at(-1).emitClose(4401);
    await advanceTime(120_000);

    expect(member.sockets).toHaveLength(1);
  });
});
