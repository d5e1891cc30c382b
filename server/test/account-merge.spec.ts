import { describe, expect, it } from 'vitest';
import { buildUpsert } from './support/changes.js';
import { confirmCode, createAddress } from './support/mail-inbox.js';
import { setUpMailInbox, setUpServer } from './support/test-server.js';
import {
  createSharedList,
  createUser,
  createUserWithList,
  type TestUser,
} from './support/test-user.js';

const inbox = await setUpMailInbox();
const server = await setUpServer({ SMTP_URL: inbox.url });

async function mergeAccounts(source: TestUser, target: TestUser) {
  const email = createAddress();
  await inbox.linkAddress(target, email);
  return inbox.linkAddress(source, email);
}

describe('confirming the address of another account', () => {
  it('signs the caller in to that account', async () => {
    const [source, target] = [await createUser(server), await createUser(server)];

    expect(await mergeAccounts(source, target)).toMatchObject({ userId: target.id });
  });

  it("brings the caller's records to the account's other devices in a delta", async () => {
    const { owner: source, listId, code } = await createSharedList(server);
    await source.createItem(listId);
    await source.createTemplate();
    const target = await createUser(server);
    const cursor = await target.getCursor();

    await mergeAccounts(source, target);

    expect(await target.pull(cursor)).toMatchObject({
      lists: [{ id: listId, ownerId: target.id }],
      items: [{ title: 'Milk', createdBy: target.id }],
      templates: [{ name: 'Travel', ownerId: target.id }],
      inviteCodes: [{ code, createdBy: target.id }],
    });
  });

  it('shows other members the old membership ending and the new one starting', async () => {
    const { owner, member: source } = await createSharedList(server);
    const target = await createUser(server);
    const cursor = await owner.getCursor();

    await mergeAccounts(source, target);

    const { memberships } = await owner.pull(cursor);
    expect(
      Object.fromEntries(memberships.map(({ userId, removedAt }) => [userId, removedAt])),
    ).toEqual({
      [source.id]: expect.any(String),
      [target.id]: null,
    });
  });

  it.each([
    ['owner', 'member'],
    ['member', 'owner'],
  ] as const)(
    'keeps the owner role when the %s is merged into the %s',
    async (sourceRole, targetRole) => {
      const sharedList = await createSharedList(server);
      const target = sharedList[targetRole];

      await mergeAccounts(sharedList[sourceRole], target);

      expect(await target.pull()).toMatchObject({
        lists: [{ ownerId: target.id }],
        memberships: [{ userId: target.id, role: 'owner' }],
      });
    },
  );

  it.each([
    ['', 'New phone'],
    ['Sam', 'Sam'],
  ])('turns the display name %j into %j', async (displayName, expectedName) => {
    const [source, target] = [await createUser(server), await createUser(server)];
    await source.push(buildUpsert('user', 'me', { displayName: 'New phone' }));
    if (displayName) await target.push(buildUpsert('user', 'me', { displayName }));

    await mergeAccounts(source, target);

    expect((await target.pull()).user.displayName).toBe(expectedName);
  });

  it('leads a device that lost the response to the account through a refresh', async () => {
    const [source, target] = [await createUser(server), await createUser(server)];
    await mergeAccounts(source, target);

    await source.request('get', '/sync/pull').expect(401);
    const { body } = await source.request('post', '/auth/refresh', {
      refreshToken: source.refreshToken,
    });

    expect(body.userId).toBe(target.id);
  });

  it('does not apply again a change that the caller had pushed', async () => {
    const { owner: source, listId } = await createUserWithList(server);
    const rename = buildUpsert('list', listId, { name: 'Old name' });
    await source.push(rename, buildUpsert('list', listId, { name: 'New name' }));
    const target = await createUser(server);
    await mergeAccounts(source, target);

    await target.push(rename);

    expect((await target.pull()).lists).toMatchObject([{ name: 'New name' }]);
  });

  it('ends with one account when two devices confirm a new address at once', async () => {
    const [first, second, email] = [
      await createUser(server),
      await createUser(server),
      createAddress(),
    ];
    const firstCode = await inbox.requestCode(first, email);
    const secondCode = await inbox.requestCode(second, email);

    const [firstResponse, secondResponse] = await Promise.all([
      confirmCode(first, firstCode).expect(200),
      confirmCode(second, secondCode).expect(200),
    ]);

    expect(firstResponse.body.userId).toBe(secondResponse.body.userId);
  });
});
