import { ApiUser, buildChange, buildItemCreate } from '../api-user';
import { describeContract } from './contract-servers';

describeContract('sharing contract', (getServer) => {
  let owner;
  let member;
  let outsider;
  let listId;
  let code;

  beforeEach(async () => {
    owner = await ApiUser.create(getServer());
    member = await ApiUser.create(getServer());
    outsider = await ApiUser.create(getServer());
    listId = await owner.createList();
    code = await owner.createInviteCode(listId);
    await member.join(code);
  });

  function removeMember() {
    return owner.send('DELETE', `/lists/${listId}/members/${member.tokens.userId}`);
  }

  it('answers a join with the list id', async () => {
    expect(await outsider.join(code)).toEqual({ status: 200, body: { listId } });
  });

  it('returns the whole list in the delta after a join', async () => {
    await owner.createItem(listId, { title: 'Milk' });
    const { serverTime } = await outsider.pull();
    await outsider.join(code);

    expect((await outsider.pull(serverTime)).items).toMatchObject([{ title: 'Milk' }]);
  });

  it('answers a second join with 409 and the list id', async () => {
    expect(await member.join(code)).toMatchObject({
      status: 409,
      body: { errorCode: 'already_member', listId },
    });
  });

  it('answers a replaced code with 404', async () => {
    await owner.createInviteCode(listId);

    expect(await outsider.join(code)).toMatchObject({
      status: 404,
      body: { errorCode: 'invite_code_not_found' },
    });
  });

  it('answers the 21st member with 422', async () => {
    for (let memberCount = 2; memberCount < 20; memberCount += 1) {
      await (await ApiUser.create(getServer())).join(code);
    }

    expect(await outsider.join(code)).toMatchObject({
      status: 422,
      body: { errorCode: 'list_full' },
    });
  });

  it('returns the invite code to the owner only', async () => {
    expect((await owner.pull()).inviteCodes).toMatchObject([{ code, listId, revokedAt: null }]);
    expect((await member.pull()).inviteCodes).toEqual([]);
  });

  it('refuses an invite by a member', async () => {
    expect((await member.send('POST', `/lists/${listId}/invite`)).status).toBe(403);
  });

  it('refuses to let the owner leave', async () => {
    expect((await owner.send('POST', `/lists/${listId}/leave`)).status).toBe(403);
  });

  it('ends access when a member leaves', async () => {
    await member.send('POST', `/lists/${listId}/leave`);

    expect((await member.pull()).accessibleListIds).toEqual([]);
  });

  it("answers forbidden to a removed member's change", async () => {
    await removeMember();

    expect(await member.push(buildItemCreate(listId))).toEqual(['forbidden']);
  });

  it('revokes the code when a member is removed', async () => {
    await removeMember();

    expect((await member.join(code)).status).toBe(404);
  });

  it("returns a member's new display name in the owner's delta", async () => {
    const { serverTime } = await owner.pull();

    await member.push(buildChange('user', 'me', { displayName: 'Tom' }));

    expect((await owner.pull(serverTime)).memberships).toContainEqual(
      expect.objectContaining({ userId: member.tokens.userId, displayName: 'Tom' }),
    );
  });
});
