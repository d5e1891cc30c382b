import { getItems } from '../../src/db/item-queries';
import { addItems, completeItem, deleteItem, reopenItem, updateItem } from '../../src/db/items';
import { createList, deleteList, getLists, updateList } from '../../src/db/lists';
import {
  createTemplate,
  deleteTemplate,
  getTemplates,
  updateTemplate,
} from '../../src/db/templates';

// What a user can do without the network. A command picks its target with `choice` among what the
// device shows, and does nothing when there is no target.

const RECURRENCES = [
  null,
  { value: 1, unit: 'hours' },
  { value: 2, unit: 'hours' },
  { value: 1, unit: 'days' },
];

export function pickElement(elements, choice) {
  return elements[choice % elements.length];
}

function getAllItems(store) {
  return getLists(store).flatMap((list) => getItems(store, list.id));
}

function defineCommand(entity, getTargets, act) {
  return (device, { choice, text }) => {
    const target = pickElement(getTargets(device.store), choice);
    if (target) {
      const { id, listId } = target;
      device.recordIntent(() => ({
        entity,
        id,
        listId,
        ...act(device.store, target, text, choice),
      }));
    }
  };
}

function defineItemEdit(buildFields) {
  return defineCommand('item', getAllItems, (store, item, text, choice) => {
    const fields = buildFields(text, choice >> 4);
    updateItem(store, item.id, fields);
    return { action: 'edit', fields };
  });
}

function defineDeletion(entity, getTargets, deleteRecord) {
  return defineCommand(entity, getTargets, (store, { id }) => {
    deleteRecord(store, id);
    return { action: 'delete' };
  });
}

function defineRename(entity, getTargets, updateRecord) {
  return defineCommand(entity, getTargets, (store, { id }, name) => {
    updateRecord(store, id, { name });
    return { action: 'edit', fields: { name } };
  });
}

function defineCreation(entity, createRecord) {
  return (device, { text: name }) =>
    device.recordIntent(() => ({
      entity,
      action: 'create',
      id: createRecord(device.store, name),
      fields: { name },
    }));
}

export const USER_COMMANDS = {
  createList: defineCreation('list', (store, name) => createList(store, { name, color: null })),
  renameList: defineRename('list', getLists, updateList),
  deleteList: defineDeletion(
    'list',
    (store) => getLists(store).filter((list) => list.isOwner),
    deleteList,
  ),

  createTemplate: defineCreation('template', (store, name) =>
    createTemplate(store, { name, items: [] }),
  ),
  renameTemplate: defineRename('template', getTemplates, updateTemplate),
  deleteTemplate: defineDeletion('template', getTemplates, deleteTemplate),

  addItem: defineCommand('item', getLists, (store, { id: listId }, title, choice) => {
    const recurrence = pickElement(RECURRENCES, choice >> 4);
    const [id] = addItems(store, listId, [{ title, recurrence }]);
    const { position } = getItems(store, listId).at(-1);
    const fields = { listId, title, note: '', position, recurrence, doneAt: null };
    return { action: 'create', id, listId, fields };
  }),
  setTitle: defineItemEdit((title) => ({ title })),
  setNote: defineItemEdit((note) => ({ note })),
  setRecurrence: defineItemEdit((_text, choice) => ({
    recurrence: pickElement(RECURRENCES, choice),
  })),
  setPosition: defineItemEdit((_text, choice) => ({ position: (choice % 6) / 2 })),
  toggleItem: defineCommand('item', getAllItems, (store, item) => {
    if (item.doneAt === null) {
      completeItem(store, item.id);
      return { action: 'complete' };
    }
    reopenItem(store, item.id);
    return { action: 'reopen', time: Math.max(store.getTime(), item.doneAt) };
  }),
  deleteItem: defineDeletion('item', getAllItems, deleteItem),
};
