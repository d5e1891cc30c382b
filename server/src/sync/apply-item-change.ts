import type { ItemRow } from '../db/schema.js';
import type { ChangeStatus } from '../domain/enums.js';
import { MAX_ITEMS_PER_LIST } from '../domain/limits.js';
import { applyCompletionChange } from '../domain/recurrence.js';
import type { CommandOf } from './parse-change.js';
import type { ListWithMembers, PushState } from './push-state.js';

type ItemUpdate = Omit<CommandOf<'updateItem'>, 'type'>;

export function createItem(state: PushState, command: CommandOf<'createItem'>): ChangeStatus {
  const { entityId: id, payload } = command;
  const list = state.lists.get(payload.listId);
  if (!list) return 'conflict';
  if (!canAccess(state, list)) return 'forbidden';

  const existingItem = state.items.get(id);
  if (existingItem)
    return existingItem.listId === list.id ? updateItem(state, command) : 'conflict';
  if (list.liveItemCount >= MAX_ITEMS_PER_LIST) return 'conflict';

  const blankItem: ItemRow = {
    id,
    listId: list.id,
    title: '',
    note: '',
    position: 0,
    doneAt: null,
    recurrenceValue: null,
    recurrenceUnit: null,
    reactivateAt: null,
    createdBy: state.callerId,
    updatedAt: state.now,
    deletedAt: null,
  };
  saveUpdatedItem(state, blankItem, command);
  state.lists.save({ ...list, liveItemCount: list.liveItemCount + 1 });
  return 'ok';
}

export function updateItem(state: PushState, command: ItemUpdate): ChangeStatus {
  const item = state.items.get(command.entityId);
  const list = item && state.lists.get(item.listId);
  if (!item || !list) return 'conflict';
  if (!canAccess(state, list)) return 'forbidden';
  if (item.deletedAt) return 'conflict';

  saveUpdatedItem(state, item, command);
  return 'ok';
}

export function deleteItem(state: PushState, command: CommandOf<'deleteItem'>): ChangeStatus {
  const item = state.items.get(command.entityId);
  const list = item && state.lists.get(item.listId);
  if (!item || !list) return 'conflict';
  if (!canAccess(state, list)) return 'forbidden';
  if (item.deletedAt) return 'ok';

  // The text is erased, because members who join later receive the tombstone too.
  state.items.save({ ...item, title: '', note: '', updatedAt: state.now, deletedAt: state.now });
  state.lists.save({ ...list, liveItemCount: list.liveItemCount - 1 });
  return 'ok';
}

function canAccess(state: PushState, list: ListWithMembers): boolean {
  return list.deletedAt === null && list.memberIds.includes(state.callerId);
}

function saveUpdatedItem(
  state: PushState,
  item: ItemRow,
  { payload, createdAt }: ItemUpdate,
): void {
  state.items.save({
    ...item,
    ...applyCompletionChange(item, payload, createdAt),
    title: payload.title ?? item.title,
    note: payload.note ?? item.note,
    position: payload.position ?? item.position,
    updatedAt: state.now,
  });
}
