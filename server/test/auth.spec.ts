import { JwtService } from '@nestjs/jwt';
import { describe, expect, it } from 'vitest';
import { findTablesContaining } from './support/table-dump.js';
import { setUpServer } from './support/test-server.js';
import { createUser, TestUser } from './support/test-user.js';

const server = await setUpServer();
const jwtService = server.app.get(JwtService);

describe('anonymous accounts', () => {
  it('starts with no name, address or list', async () => {
    const user = await createUser(server);

    expect(await user.pull()).toMatchObject({
      user: { id: user.id, displayName: '', email: null },
      accessibleListIds: [],
    });
  });

  it('issues an access token for 15 minutes', async () => {
    const { iat, exp } = jwtService.decode((await createUser(server)).accessToken);

    expect(exp - iat).toBe(15 * 60);
  });

  it('does not store the refresh token itself', async () => {
    const { refreshToken } = await createUser(server);

    expect(await findTablesContaining(server.database, refreshToken)).toEqual([]);
  });
});

describe('refresh', () => {
  it('accepts the same refresh token again', async () => {
    const user = await createUser(server);
    const refresh = () =>
      user.request('post', '/auth/refresh', { refreshToken: user.refreshToken }).expect(200);
    await refresh();

    const { body } = await refresh();

    expect((await new TestUser(server, body.userId, body.accessToken).pull()).user.id).toBe(
      user.id,
    );
  });

  it('answers 401 to an unknown refresh token', async () => {
    const user = await createUser(server);

    const { body } = await user.request('post', '/auth/refresh', { refreshToken: 'unknown' });

    expect(body).toMatchObject({ statusCode: 401, errorCode: 'unauthorized' });
  });
});

describe('access tokens', () => {
  const unsignedHeader = Buffer.from('{"alg":"none"}').toString('base64url');

  it.each<[string, (user: TestUser) => string]>([
    ['an expired token', ({ id }) => jwtService.sign({ sub: id }, { expiresIn: -1 })],
    [
      'a token signed with another secret',
      ({ id }) => jwtService.sign({ sub: id }, { secret: 'other' }),
    ],
    ['an unsigned token', ({ accessToken }) => `${unsignedHeader}.${accessToken.split('.')[1]}.`],
    ['a refresh token', ({ refreshToken }) => refreshToken],
  ])('answers 401 to %s', async (_description, createToken) => {
    const user = await createUser(server);

    const { body } = await new TestUser(server, user.id, createToken(user)).request(
      'get',
      '/sync/pull',
    );

    expect(body).toMatchObject({ statusCode: 401, errorCode: 'unauthorized' });
  });
});
