import { JwtService } from '@nestjs/jwt';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { RealtimeGateway } from '../src/realtime/realtime.gateway.js';
import { buildDelete, buildUpsert } from './support/changes.js';
import { setUpServer, startServer } from './support/test-server.js';
import { openSocket } from './support/test-socket.js';
import { createSharedList, createUser, createUserWithList, TestUser } from './support/test-user.js';

const server = await setUpServer();

async function startSecondServer() {
  const secondServer = await startServer(server.database);
  onTestFinished(() => secondServer.app.close());
  return secondServer;
}

type SharedList = Awaited<ReturnType<typeof createSharedList>>;

describe('notifications', () => {
  it.each<[string, (list: SharedList) => PromiseLike<unknown>]>([
    ['an item is added', ({ owner, listId }) => owner.createItem(listId)],
    [
      'the list is renamed',
      ({ owner, listId }) => owner.push(buildUpsert('list', listId, { name: 'Garden' })),
    ],
    ['the list is deleted', ({ owner, listId }) => owner.push(buildDelete('list', listId))],
    [
      'a display name changes',
      ({ owner }) => owner.push(buildUpsert('user', 'me', { displayName: 'Sam' })),
    ],
    ['somebody joins', async ({ code }) => (await createUser(server)).join(code)],
    ['that member is removed', ({ owner, member, listId }) => owner.removeMember(listId, member)],
    ["the owner's account is deleted", ({ owner }) => owner.request('delete', '/account')],
  ])('tells a member when %s', async (_description, changeList) => {
    const sharedList = await createSharedList(server);
    const { messages } = await openSocket(sharedList.member);

    await changeList(sharedList);

    await expect
      .poll(() => messages)
      .toContainEqual({ type: 'changed', listId: sharedList.listId });
  });

  it('tells a former member nothing about later changes', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const { messages } = await openSocket(member);
    await owner.removeMember(listId, member).expect(204);
    // Events arrive in order, so the event of a list of the member's own marks a point in time.
    const createMarker = async () => {
      const marker = { type: 'changed', listId: await member.createList() };
      await expect.poll(() => messages.at(-1)).toEqual(marker);
      return marker;
    };
    const firstMarker = await createMarker();

    await owner.createItem(listId);

    const secondMarker = await createMarker();
    expect(messages.slice(-2)).toEqual([firstMarker, secondMarker]);
  });

  it('reaches a socket on another instance', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const { messages } = await openSocket(member.connectTo(await startSecondServer()));

    await owner.createItem(listId);

    await expect.poll(() => messages).toContainEqual({ type: 'changed', listId });
  });
});

describe('after the LISTEN connection drops', () => {
  function terminateListeners() {
    return server.sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen%'`;
  }

  it('closes the sockets, so that their clients reconnect and pull', async () => {
    const { closeCode } = await openSocket(await createUser(server));

    await terminateListeners();

    expect(await closeCode).toBe(1012);
  });

  it('delivers notifications across instances again', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const remoteMember = member.connectTo(await startSecondServer());
    const firstSockets = [await openSocket(owner), await openSocket(remoteMember)];
    await terminateListeners();
    await Promise.all(firstSockets.map(({ closeCode }) => closeCode));
    const { messages } = await openSocket(remoteMember);

    await owner.createItem(listId);

    await expect.poll(() => messages).toContainEqual({ type: 'changed', listId });
  });
});

describe('socket lifetime', () => {
  it.each(['', 'not-a-token'])('closes with 4401 for the token %j', async (accessToken) => {
    const { closeCode } = await openSocket(new TestUser(server, '', accessToken));

    expect(await closeCode).toBe(4401);
  });

  it('closes with 4401 when the token expires', async () => {
    const { id } = await createUser(server);
    const accessToken = server.app.get(JwtService).sign({ sub: id }, { expiresIn: 2 });

    const { closeCode } = await openSocket(new TestUser(server, id, accessToken));

    expect(await closeCode).toBe(4401);
  });

  it('closes with 4401 when the account is deleted', async () => {
    const user = await createUser(server);
    const { closeCode } = await openSocket(user);

    await user.request('delete', '/account').expect(204);

    expect(await closeCode).toBe(4401);
  });

  it('closes with 4401 for the token of a deleted account', async () => {
    const user = await createUser(server);
    await user.request('delete', '/account').expect(204);

    const { closeCode } = await openSocket(user);

    expect(await closeCode).toBe(4401);
  });

  it('terminates a socket that does not answer a heartbeat', async () => {
    const { closeCode } = await openSocket(await createUser(server), { autoPong: false });
    const gateway = server.app.get(RealtimeGateway);

    gateway.sendHeartbeats();
    gateway.sendHeartbeats();

    expect(await closeCode).toBe(1006);
  });

  it('keeps a socket that answers a heartbeat', async () => {
    const { owner, listId } = await createUserWithList(server);
    const { socket, messages } = await openSocket(owner);
    const gateway = server.app.get(RealtimeGateway);
    gateway.sendHeartbeats();
    await once(socket, 'ping');
    // The reply to this ping proves that the server has read the pong that preceded it.
    socket.ping();
    await once(socket, 'pong');

    gateway.sendHeartbeats();
    await owner.createItem(listId);

    await expect.poll(() => messages).toContainEqual({ type: 'changed', listId });
  });
});
