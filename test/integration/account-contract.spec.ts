import { ApiUser, createId } from '../api-user';
import { describeContract } from './contract-servers';

describeContract('account contract', (getServer) => {
  let user;
  let email;

  beforeEach(async () => {
    user = await ApiUser.create(getServer());
    email = `${createId().toLowerCase()}@example.com`;
  });

  async function linkEmail(caller, address) {
    await caller.send('POST', '/auth/link/start', { email: address });
    const confirmationCode = getServer().getLastConfirmationCode();
    return caller.send('POST', '/auth/link/confirm', { confirmationCode });
  }

  function refreshSession(caller) {
    return caller.send('POST', '/auth/refresh', { refreshToken: caller.tokens.refreshToken });
  }

  it('answers an unknown access token with 401', async () => {
    const stranger = new ApiUser(getServer(), { accessToken: 'unknown' });

    expect(await stranger.send('GET', '/sync/pull')).toMatchObject({
      status: 401,
      body: { statusCode: 401, errorCode: 'unauthorized' },
    });
  });

  it('returns an access token for a refresh token', async () => {
    expect(await refreshSession(user)).toEqual({
      status: 200,
      body: { userId: user.tokens.userId, accessToken: expect.any(String) },
    });
  });

  it('links an address to the caller', async () => {
    expect(await linkEmail(user, ` ${email.toUpperCase()} `)).toEqual({
      status: 200,
      body: { userId: user.tokens.userId, accessToken: expect.any(String), email },
    });
  });

  it('answers a wrong confirmation code with 400', async () => {
    await user.send('POST', '/auth/link/start', { email });

    const response = await user.send('POST', '/auth/link/confirm', {
      confirmationCode: 'AAAAAAAA',
    });

    expect(response).toMatchObject({ status: 400, body: { errorCode: 'confirmation_code_wrong' } });
  });

  it("merges the caller's lists into the account that has the address", async () => {
    await linkEmail(user, email);
    const newUser = await ApiUser.create(getServer());
    const listId = await newUser.createList();

    await linkEmail(newUser, email);

    expect((await user.pull()).lists).toMatchObject([{ id: listId, ownerId: user.tokens.userId }]);
  });

  it('returns the merged account for the old refresh token', async () => {
    await linkEmail(user, email);
    const newUser = await ApiUser.create(getServer());
    await linkEmail(newUser, email);

    expect((await refreshSession(newUser)).body.userId).toBe(user.tokens.userId);
  });

  it('refuses to merge an account that has its own address', async () => {
    await linkEmail(user, email);
    const otherUser = await ApiUser.create(getServer());
    await linkEmail(otherUser, `other-${email}`);

    expect(await linkEmail(otherUser, email)).toMatchObject({
      status: 409,
      body: { errorCode: 'email_in_use' },
    });
  });

  it('refuses a refresh after the account is deleted', async () => {
    await user.send('DELETE', '/account');

    expect((await refreshSession(user)).status).toBe(401);
  });
});
