import type { ChangeStatus } from '../domain/enums.js';
import { createItem, deleteItem, updateItem } from './apply-item-change.js';
import { createList, deleteList, updateList } from './apply-list-change.js';
import { createTemplate, deleteTemplate, updateTemplate } from './apply-template-change.js';
import type { Command } from './parse-change.js';
import type { PushState } from './push-state.js';

/** Applies one command to `state`. A status other than `ok` leaves `state` unchanged. */
export function applyCommand(state: PushState, command: Command): ChangeStatus {
  switch (command.type) {
    case 'createList':
      return createList(state, command);
    case 'updateList':
      return updateList(state, command);
    case 'deleteList':
      return deleteList(state, command);
    case 'createItem':
      return createItem(state, command);
    case 'updateItem':
      return updateItem(state, command);
    case 'deleteItem':
      return deleteItem(state, command);
    case 'createTemplate':
      return createTemplate(state, command);
    case 'updateTemplate':
      return updateTemplate(state, command);
    case 'deleteTemplate':
      return deleteTemplate(state, command);
    case 'updateUser':
      state.newDisplayName = command.payload.displayName;
      return 'ok';
  }
}
