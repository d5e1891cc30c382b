import { MINUTE_MS } from '../../src/domain/time';
import { createId } from '../api-user';
import { FakeApiError, type FakeServerState } from './fake-server-state';

export function createAccount(state: FakeServerState) {
  const id = createId();
  state.users.set(id, { id, displayName: '', email: null, createdAt: state.createStamp() });
  const refreshToken = createId();
  state.refreshTokens.set(refreshToken, id);
  return { ...createSession(state, id), refreshToken };
}

export function refreshSession(state: FakeServerState, { refreshToken }) {
  return createSession(state, authenticate(state, state.refreshTokens, refreshToken));
}

/** Returns the id of the existing user that `tokens` maps `token` to. */
export function authenticate(state: FakeServerState, tokens, token) {
  const userId = tokens.get(token);
  if (!state.users.has(userId)) {
    throw new FakeApiError(401, 'unauthorized');
  }
  return userId;
}

export function startEmailLink(state: FakeServerState, userId, body) {
  const email = body.email.trim().toLowerCase();
  const confirmationCode = state.createCode(8);
  const expiresAt = state.clock.getTime() + 15 * MINUTE_MS;
  state.confirmations.set(userId, { email, confirmationCode, expiresAt });
  state.sentMails.push({ to: email, confirmationCode });
}

export function confirmEmailLink(state: FakeServerState, userId, { confirmationCode }) {
  const confirmation = state.confirmations.get(userId);
  if (confirmation?.confirmationCode !== confirmationCode) {
    throw new FakeApiError(400, 'confirmation_code_wrong');
  }
  if (confirmation.expiresAt <= state.clock.getTime()) {
    throw new FakeApiError(400, 'confirmation_code_expired');
  }
  const { email } = confirmation;
  const caller = state.users.get(userId);
  const account = [...state.users.values()].find((user) => user.email === email) ?? caller;
  if (account !== caller) {
    mergeAccounts(state, caller, account);
  }
  account.email = email;
  state.confirmations.delete(userId);
  return { ...createSession(state, account.id), email };
}

export function deleteAccount(state: FakeServerState, userId) {
  for (const membership of state.findLiveMemberships((entry) => entry.userId === userId)) {
    state.endMembership(membership);
    if (membership.role === 'owner') {
      state.updateRecord(state.lists.get(membership.listId), { deletedAt: state.createStamp() });
    }
  }
  state.users.delete(userId);
}

function createSession(state, userId) {
  const accessToken = createId();
  state.accessTokens.set(accessToken, userId);
  return { userId, accessToken };
}

function mergeAccounts(state, source, target) {
  if (source.email !== null) {
    throw new FakeApiError(409, 'email_in_use');
  }
  for (const membership of state.findLiveMemberships((entry) => entry.userId === source.id)) {
    const { listId, role } = membership;
    state.addMembership(
      listId,
      target.id,
      state.getRole(listId, target.id) === 'owner' ? 'owner' : role,
    );
    state.endMembership(membership);
  }
  for (const record of [...state.lists.values(), ...state.templates.values()]) {
    if (record.ownerId === source.id) {
      state.updateRecord(record, { ownerId: target.id });
    }
  }
  for (const [refreshToken, userId] of state.refreshTokens) {
    if (userId === source.id) {
      state.refreshTokens.set(refreshToken, target.id);
    }
  }
  target.displayName ||= source.displayName;
  state.users.delete(source.id);
}
