import type { ChangeStatus } from '../domain/enums.js';
import { MAX_LISTS_PER_USER } from '../domain/limits.js';
import type { CommandOf } from './parse-change.js';
import type { PushState } from './push-state.js';

export function createList(state: PushState, command: CommandOf<'createList'>): ChangeStatus {
  const { callerId, now } = state;
  const { entityId: id, payload } = command;
  if (state.lists.get(id)) {
    return updateList(state, {
      entityId: id,
      payload: { name: payload.name, color: payload.color },
    });
  }
  if (state.accessibleListIds.size >= MAX_LISTS_PER_USER) return 'conflict';

  state.lists.save({
    ...payload,
    id,
    ownerId: callerId,
    liveItemCount: 0,
    updatedAt: now,
    deletedAt: null,
    memberIds: [callerId],
  });
  state.newMemberships.push({
    listId: id,
    userId: callerId,
    role: 'owner',
    joinedAt: now,
    updatedAt: now,
    removedAt: null,
  });
  state.accessibleListIds.add(id);
  return 'ok';
}

export function updateList(
  state: PushState,
  command: Pick<CommandOf<'updateList'>, 'entityId' | 'payload'>,
): ChangeStatus {
  const list = state.lists.get(command.entityId);
  if (!list) return 'conflict';
  if (!list.memberIds.includes(state.callerId)) return 'forbidden';
  if (list.deletedAt) return 'conflict';

  state.lists.save({ ...list, ...command.payload, updatedAt: state.now });
  return 'ok';
}

export function deleteList(state: PushState, command: CommandOf<'deleteList'>): ChangeStatus {
  const list = state.lists.get(command.entityId);
  if (!list) return 'conflict';
  if (list.ownerId !== state.callerId) return 'forbidden';
  if (list.deletedAt) return 'ok';

  state.lists.save({ ...list, updatedAt: state.now, deletedAt: state.now });
  state.accessibleListIds.delete(list.id);
  return 'ok';
}
