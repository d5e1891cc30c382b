import { isItemCreate, isListCreate, isTemplateCreate } from '../../src/domain/change';
import { applyItemUpdate } from '../../src/domain/item';
import type { FakeServerState } from './fake-server-state';

const CHANGE_HANDLERS = {
  list: applyListChange,
  item: applyItemChange,
  template: applyTemplateChange,
  user: applyUserChange,
};

/** Applies the access and deletion rules of `POST /sync/push`. It does not validate payloads. */
export function pushChanges(state: FakeServerState, userId, { changes }) {
  const results = changes.map((change) => {
    if (!state.changeStatuses.has(change.id)) {
      state.changeStatuses.set(change.id, CHANGE_HANDLERS[change.entity](state, userId, change));
    }
    return { id: change.id, status: state.changeStatuses.get(change.id) };
  });
  return { results };
}

function changeRecord(state, record, { op }, fields) {
  if (record.deletedAt !== null) {
    return op === 'delete' ? 'ok' : 'conflict';
  }
  state.updateRecord(record, op === 'delete' ? { deletedAt: state.createStamp() } : fields);
  return 'ok';
}

function createRecord(state, table, record) {
  table.set(record.id, record);
  state.updateRecord(record, { deletedAt: null });
  return 'ok';
}

function applyListChange(state, userId, change) {
  const { entityId: id, op, payload } = change;
  const list = state.lists.get(id);
  if (!list) {
    if (!isListCreate(payload)) {
      return 'conflict';
    }
    state.addMembership(id, userId, 'owner');
    return createRecord(state, state.lists, { ...payload, id, ownerId: userId });
  }
  const isMember = state.getMembership(id, userId)?.removedAt === null;
  if (!isMember || (op === 'delete' && list.ownerId !== userId)) {
    return 'forbidden';
  }
  return changeRecord(state, list, change, payload);
}

function applyItemChange(state, userId, change) {
  const { entityId: id, payload } = change;
  const item = state.items.get(id);
  if (!item && !(isItemCreate(payload) && state.lists.has(payload.listId))) {
    return 'conflict';
  }
  if (!state.getRole(item?.listId ?? payload.listId, userId)) {
    return 'forbidden';
  }
  if (change.op === 'delete') {
    Object.assign(item, { title: '', note: '' });
  }
  const current = item ?? { id, doneAt: null, createdBy: userId };
  const fields = applyItemUpdate(current, payload, Date.parse(change.createdAt));
  return item
    ? changeRecord(state, item, change, fields)
    : createRecord(state, state.items, fields);
}

function applyTemplateChange(state, userId, change) {
  const { entityId: id, payload } = change;
  const template = state.templates.get(id);
  if (!template) {
    return isTemplateCreate(payload)
      ? createRecord(state, state.templates, { ...payload, id, ownerId: userId })
      : 'conflict';
  }
  return template.ownerId === userId ? changeRecord(state, template, change, payload) : 'forbidden';
}

function applyUserChange(state, userId, { payload }) {
  state.users.get(userId).displayName = payload.displayName;
  for (const membership of state.findLiveMemberships((entry) => entry.userId === userId)) {
    state.updateRecord(membership, {});
  }
  return 'ok';
}
