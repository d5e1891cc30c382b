import { applyReactivation } from '../../src/domain/item';
import { DAY_MS } from '../../src/domain/time';
import type { FakeServerState } from './fake-server-state';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export function pullChanges(state: FakeServerState, userId, since: string | null) {
  const serverTime = state.createStamp();
  const time = state.clock.getTime();
  const isSnapshot =
    since === null || since > serverTime || Date.parse(since) < time - TOMBSTONE_RETENTION_MS;
  const ownMemberships = state.findLiveMemberships((entry) => entry.userId === userId);
  const joinTimes = new Map(ownMemberships.map((entry) => [entry.listId, entry.joinedAt]));

  function isNew(record) {
    const isEnded = record.deletedAt ?? record.removedAt ?? record.revokedAt;
    return isSnapshot ? !isEnded : record.updatedAt >= since;
  }

  function isNewInList(record) {
    const joinedAt = joinTimes.get(record.listId ?? record.id);
    const isReactivated = record.reactivateAt > Date.parse(since) && record.reactivateAt <= time;
    return joinedAt && (isNew(record) || (!isSnapshot && (joinedAt >= since || isReactivated)));
  }

  return {
    serverTime,
    isSnapshot,
    user: state.users.get(userId),
    accessibleListIds: [...joinTimes.keys()],
    lists: [...state.lists.values()].filter(isNewInList),
    memberships: [...state.memberships.values()]
      .filter(isNewInList)
      .map((membership) => serializeMembership(state, membership)),
    items: [...state.items.values()]
      .filter(isNewInList)
      .map((item) => serializeItem(applyReactivation(item, time))),
    templates: [...state.templates.values()]
      .filter((template) => template.ownerId === userId && isNew(template))
      .map(serializeTemplate),
    inviteCodes: [...state.inviteCodes.values()]
      .filter((invite) => state.getRole(invite.listId, userId) === 'owner' && isNewInList(invite))
      .map(({ updatedAt, ...invite }) => invite),
  };
}

function serializeMembership(state, { updatedAt, ...membership }) {
  const displayName = membership.removedAt ? '' : state.users.get(membership.userId).displayName;
  return { ...membership, displayName };
}

function serializeRecurrence(recurrence) {
  return { recurrenceValue: recurrence?.value ?? null, recurrenceUnit: recurrence?.unit ?? null };
}

function serializeTime(time) {
  return time === null ? null : new Date(time).toISOString();
}

function serializeItem({ recurrence, doneAt, reactivateAt, ...item }) {
  return {
    ...item,
    ...serializeRecurrence(recurrence),
    status: doneAt === null ? 'active' : 'done',
    doneAt: serializeTime(doneAt),
    reactivateAt: serializeTime(reactivateAt),
  };
}

function serializeTemplate(template) {
  const items = template.items.map(({ recurrence, ...item }, position) => ({
    ...item,
    position,
    ...serializeRecurrence(recurrence),
  }));
  return { ...template, items };
}
