import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/domain/time.js';
import {
  buildDelete,
  buildItemCreate,
  buildListCreate,
  buildMany,
  buildUpsert,
} from './support/changes.js';
import { setUpServer } from './support/test-server.js';
import { createSharedList, createUser, createUserWithList } from './support/test-user.js';

const server = await setUpServer();
const CODE_NOT_FOUND = { statusCode: 404, errorCode: 'invite_code_not_found' };

describe('invite codes', () => {
  it('creates six unambiguous characters that are valid for seven days', async () => {
    const { owner, listId } = await createUserWithList(server);

    const { body } = await owner.request('post', `/lists/${listId}/invite`).expect(201);

    expect(body.code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect((Date.parse(body.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(7, 1);
  });

  it('returns the revoked code and its replacement in the next delta', async () => {
    const { owner, listId, code } = await createSharedList(server);
    const cursor = await owner.getCursor();

    const newCode = await owner.createInviteCode(listId);

    const { inviteCodes } = await owner.pull(cursor);
    expect(
      Object.fromEntries(inviteCodes.map((invite) => [invite.code, invite.revokedAt])),
    ).toEqual({
      [code]: expect.any(String),
      [newCode]: null,
    });
  });

  it('leaves one live code after concurrent requests', async () => {
    const { owner, listId } = await createUserWithList(server);

    await Promise.all(buildMany(5, () => owner.createInviteCode(listId)));

    expect((await owner.pull()).inviteCodes).toHaveLength(1);
  });

  it('does not send the code to a member', async () => {
    const { member } = await createSharedList(server);

    expect((await member.pull()).inviteCodes).toEqual([]);
  });
});

describe('joining', () => {
  it('adds the caller as a member', async () => {
    const { owner, listId } = await createUserWithList(server);
    const newcomer = await createUser(server);

    await newcomer.join(await owner.createInviteCode(listId)).expect(200, { listId });

    expect((await owner.pull()).memberships).toContainEqual(
      expect.objectContaining({ userId: newcomer.id, role: 'member' }),
    );
  });

  it('accepts a code in lower case with spaces and a dash', async () => {
    const { listId, code } = await createSharedList(server);
    const newcomer = await createUser(server);

    const response = await newcomer.join(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());

    expect(response.body).toEqual({ listId });
  });

  it.each(['ZZZZZZ', 'OI01OI', '', 'AB\0CDE'])('answers 404 to the code %j', async (code) => {
    const user = await createUser(server);

    expect((await user.join(code)).body).toMatchObject(CODE_NOT_FOUND);
  });

  it('answers 404 to a replaced code', async () => {
    const { owner, listId, code } = await createSharedList(server);
    await owner.createInviteCode(listId);

    expect((await (await createUser(server)).join(code)).body).toMatchObject(CODE_NOT_FOUND);
  });

  it('answers 404 to an expired code', async () => {
    const { code } = await createSharedList(server);
    await server.sql`update invite_codes set expires_at = now() - interval '1 second' where code = ${code}`;

    expect((await (await createUser(server)).join(code)).body).toMatchObject(CODE_NOT_FOUND);
  });

  it('answers 404 to the code of a deleted list', async () => {
    const { owner, listId, code } = await createSharedList(server);
    await owner.push(buildDelete('list', listId));

    expect((await (await createUser(server)).join(code)).body).toMatchObject(CODE_NOT_FOUND);
  });

  it('answers 409 with the list id to a second join', async () => {
    const { member, listId, code } = await createSharedList(server);

    expect((await member.join(code)).body).toMatchObject({
      statusCode: 409,
      errorCode: 'already_member',
      listId,
    });
  });

  it('admits exactly 20 members under concurrent joins', async () => {
    const { owner, listId } = await createUserWithList(server);
    const code = await owner.createInviteCode(listId);
    const newcomers = await Promise.all(buildMany(25, () => createUser(server)));

    const responses = await Promise.all(newcomers.map((newcomer) => newcomer.join(code)));

    const errors = responses.filter(({ ok }) => !ok).map(({ body }) => body);
    expect(errors).toMatchObject(Array(6).fill({ statusCode: 422, errorCode: 'list_full' }));
    expect((await owner.pull()).memberships).toHaveLength(20);
  });

  it('answers 422 to a caller who has 200 lists', async () => {
    const { code } = await createSharedList(server);
    const user = await createUser(server);
    await user.push(...buildMany(100, () => buildListCreate()));
    await user.push(...buildMany(100, () => buildListCreate()));

    expect((await user.join(code)).body).toMatchObject({
      statusCode: 422,
      errorCode: 'list_limit_reached',
    });
  });
});

describe('ending a membership', () => {
  it('takes the list from a member who leaves', async () => {
    const { member, listId } = await createSharedList(server);

    await member.request('post', `/lists/${listId}/leave`).expect(204);

    expect((await member.pull()).accessibleListIds).toEqual([]);
  });

  it('sends the others a tombstone without the display name', async () => {
    const { owner, member, listId } = await createSharedList(server);
    await member.push(buildUpsert('user', 'me', { displayName: 'Sam' }));
    const cursor = await owner.getCursor();

    await owner.removeMember(listId, member).expect(204);

    expect((await owner.pull(cursor)).memberships).toMatchObject([
      { userId: member.id, displayName: '', removedAt: expect.any(String) },
    ]);
  });

  it("does not apply a removed member's pending changes", async () => {
    const { owner, member, listId } = await createSharedList(server);
    await owner.removeMember(listId, member).expect(204);

    expect(await member.push(buildItemCreate(listId))).toEqual(['forbidden']);
    expect(await owner.getItemTitles()).toEqual([]);
  });

  it('revokes the code with which a removed member could rejoin', async () => {
    const { owner, member, listId, code } = await createSharedList(server);

    await owner.removeMember(listId, member).expect(204);

    expect((await member.join(code)).body).toMatchObject(CODE_NOT_FOUND);
  });

  it('keeps a newer code when a removal is repeated', async () => {
    const { owner, member, listId } = await createSharedList(server);
    await owner.removeMember(listId, member).expect(204);
    const code = await owner.createInviteCode(listId);

    await owner.removeMember(listId, member).expect(204);

    expect((await owner.pull()).inviteCodes).toMatchObject([{ code }]);
  });

  it('sends the whole list to a member who rejoins', async () => {
    const { owner, member, listId, code } = await createSharedList(server);
    await owner.createItem(listId);
    await member.request('post', `/lists/${listId}/leave`).expect(204);
    const cursor = await member.getCursor();

    await member.join(code).expect(200);

    expect(await member.getItemTitles(cursor)).toEqual(['Milk']);
  });

  it('does not let the owner remove themselves', async () => {
    const { owner, listId } = await createSharedList(server);

    expect((await owner.removeMember(listId, owner)).status).toBe(403);
  });
});
