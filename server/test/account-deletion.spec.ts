import { describe, expect, it } from 'vitest';
import { buildDelete, buildListCreate, buildUpsert } from './support/changes.js';
import { createAddress } from './support/mail-inbox.js';
import { dumpTables, findTablesContaining } from './support/table-dump.js';
import { setUpMailInbox, setUpServer } from './support/test-server.js';
import { createSharedList, createUser } from './support/test-user.js';

const inbox = await setUpMailInbox();
const server = await setUpServer({ SMTP_URL: inbox.url });

describe('account deletion', () => {
  it("leaves none of the user's lists, templates, memberships, name or address", async () => {
    const { owner, member, listId } = await createSharedList(server);
    const [email, pendingEmail] = [createAddress(), createAddress()];
    const itemId = await member.createItem(listId);
    const templateId = await owner.createTemplate();
    const deletedListId = await owner.createList();
    await owner.push(
      buildDelete('list', deletedListId),
      buildUpsert('user', 'me', { displayName: 'Deleted Person' }),
    );
    await inbox.linkAddress(owner, email);
    await inbox.requestCode(owner, pendingEmail);
    await inbox.requestCode(await createUser(server), email);

    await owner.request('delete', '/account').expect(204);

    const dump = JSON.stringify(await dumpTables(server.database));
    const traces = [
      owner.id,
      listId,
      deletedListId,
      itemId,
      templateId,
      email,
      pendingEmail,
      'Deleted Person',
    ];
    expect(traces.filter((trace) => dump.includes(trace))).toEqual([]);
  });

  it("leaves only a membership tombstone in another owner's list", async () => {
    const { owner, member, listId } = await createSharedList(server);
    await member.createItem(listId);
    const cursor = await owner.getCursor();

    await member.request('delete', '/account').expect(204);

    expect(await findTablesContaining(server.database, member.id)).toEqual(['memberships']);
    expect((await owner.pull(cursor)).memberships).toMatchObject([
      { userId: member.id, removedAt: expect.any(String) },
    ]);
  });

  it('keeps the items added to a list that the user had left, without their author', async () => {
    const { owner, member, listId } = await createSharedList(server);
    await member.createItem(listId);
    await member.request('post', `/lists/${listId}/leave`).expect(204);
    const cursor = await owner.getCursor();

    await member.request('delete', '/account').expect(204);

    expect((await owner.pull(cursor)).items).toMatchObject([{ title: 'Milk', createdBy: null }]);
  });

  it("takes the user's lists from their members", async () => {
    const { owner, member } = await createSharedList(server);

    await owner.request('delete', '/account').expect(204);

    expect((await member.pull()).accessibleListIds).toEqual([]);
  });

  it("answers 401 to the account's tokens on every route", async () => {
    const { member, listId, code } = await createSharedList(server);
    await member.request('delete', '/account').expect(204);

    const responses = await Promise.all([
      member.request('post', '/auth/refresh', { refreshToken: member.refreshToken }),
      member.request('post', '/auth/link/start', { email: createAddress() }),
      member.request('post', '/auth/link/confirm', { confirmationCode: 'AAAAAAAA' }),
      member.request('post', '/sync/push', { changes: [buildListCreate()] }),
      member.request('get', '/sync/pull'),
      member.join(code),
      member.request('post', `/lists/${listId}/invite`),
      member.request('post', `/lists/${listId}/leave`),
      member.removeMember(listId, member),
      member.request('delete', '/account'),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(401));
  });
});
