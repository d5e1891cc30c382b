import { MAX_MEMBER_COUNT } from '../../src/domain/limits';
import { DAY_MS } from '../../src/domain/time';
import { FakeApiError, type FakeServerState } from './fake-server-state';

export function createInvite(state: FakeServerState, userId, listId) {
  assertOwner(state, userId, listId);
  revokeInvites(state, listId);
  const code = state.createCode(6);
  const expiresAt = new Date(state.clock.getTime() + 7 * DAY_MS).toISOString();
  const invite = { code, listId, createdBy: userId, expiresAt };
  state.inviteCodes.set(code, invite);
  state.updateRecord(invite, { revokedAt: null });
  return { code, expiresAt };
}

export function joinList(state: FakeServerState, userId, { code }) {
  const invite = state.inviteCodes.get(code);
  const isLive = invite?.revokedAt === null && Date.parse(invite.expiresAt) > state.clock.getTime();
  if (!isLive || state.lists.get(invite.listId).deletedAt) {
    throw new FakeApiError(404, 'invite_code_not_found');
  }
  const { listId } = invite;
  if (state.getRole(listId, userId)) {
    throw new FakeApiError(409, 'already_member', { listId });
  }
  if (state.findLiveMemberships((entry) => entry.listId === listId).length >= MAX_MEMBER_COUNT) {
    throw new FakeApiError(422, 'list_full');
  }
  state.addMembership(listId, userId, 'member');
  return { listId };
}

export function leaveList(state: FakeServerState, userId, listId) {
  const role = state.getRole(listId, userId);
  if (role === 'owner') {
    throw new FakeApiError(403, 'forbidden');
  }
  if (role === 'member') {
    state.endMembership(state.getMembership(listId, userId));
  }
}

export function removeMember(state: FakeServerState, userId, listId, memberId) {
  assertOwner(state, userId, listId);
  if (state.getRole(listId, memberId)) {
    leaveList(state, memberId, listId);
    revokeInvites(state, listId);
  }
}

function assertOwner(state, userId, listId) {
  if (state.getRole(listId, userId) !== 'owner') {
    throw new FakeApiError(403, 'forbidden');
  }
}

function revokeInvites(state, listId) {
  for (const invite of state.inviteCodes.values()) {
    if (invite.listId === listId && invite.revokedAt === null) {
      state.updateRecord(invite, { revokedAt: state.createStamp() });
    }
  }
}
