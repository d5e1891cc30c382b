import { requireCaller } from '../auth/require-caller.js';
import type { Transaction } from '../db/query-runner.js';
import { lockListsForPush, lockUser } from '../db/queries/locks.js';
import {
  selectMembershipsOfUser,
  stampMembershipsOfUser,
  upsertMemberships,
} from '../db/queries/memberships.js';
import {
  countTemplates,
  insertChangeResults,
  selectChangeResults,
  selectItems,
  selectListsWithMembers,
  selectTemplates,
  upsertItems,
  upsertLists,
  upsertTemplates,
} from '../db/queries/push.js';
import { selectUserAndClock, updateDisplayName } from '../db/queries/users.js';
import type { ChangeResultRow } from '../db/schema.js';
import type { Command } from './parse-change.js';
import { type PushState, RowSet } from './push-state.js';

/** Locks the caller and the lists that the commands affect, then loads the rows that they need. */
export async function loadPushState(
  transaction: Transaction,
  userId: string,
  changeIds: string[],
  commands: Command[],
): Promise<PushState> {
  const { listIds, itemIds, templateIds } = collectReferencedIds(commands);
  const hasDisplayNameChange = commands.some(({ type }) => type === 'updateUser');
  const hasListCreate = commands.some(({ type }) => type === 'createList');

  // The display name shows in every list of the caller. The user lock keeps that set from growing.
  if (hasDisplayNameChange) {
    const [, memberships] = await transaction.runBatch([
      lockUser({ userId }),
      selectMembershipsOfUser({ userId }),
    ]);
    listIds.push(...memberships.map(({ listId }) => listId));
  }

  const [, locks, callers, previousResults, lists, items, templates, templateCounts, memberships] =
    await transaction.runBatch([
      lockUser({ userId }),
      lockListsForPush({ listIds, itemIds }),
      selectUserAndClock({ userId }),
      selectChangeResults({ userId, changeIds }),
      selectListsWithMembers({ listIds, itemIds }),
      itemIds.length > 0 ? selectItems({ itemIds }) : null,
      templateIds.length > 0 ? selectTemplates({ templateIds }) : null,
      templateIds.length > 0 ? countTemplates({ userId }) : null,
      hasListCreate || hasDisplayNameChange ? selectMembershipsOfUser({ userId }) : null,
    ]);

  // An item that was created between the two statements brings a list that is not locked.
  const lockedListIds = new Set(locks.map(({ id }) => id));
  return {
    callerId: userId,
    now: requireCaller(callers).now,
    previousStatuses: new Map(previousResults.map(({ changeId, status }) => [changeId, status])),
    lists: new RowSet(lists.filter(({ id }) => lockedListIds.has(id))),
    items: new RowSet(items),
    templates: new RowSet(templates),
    accessibleListIds: new Set(memberships.map(({ listId }) => listId)),
    templateCount: templateCounts[0]?.templateCount ?? 0,
    newMemberships: [],
    newDisplayName: null,
  };
}

/** Writes each changed table once, and commits. */
export async function commitPushState(
  transaction: Transaction,
  state: PushState,
  newResults: ChangeResultRow[],
): Promise<void> {
  const { callerId: userId, now, newMemberships, newDisplayName: displayName } = state;
  const lists = state.lists.getChangedRows();
  const items = state.items.getChangedRows();
  const templates = state.templates.getChangedRows();
  await transaction.runBatchAndCommit([
    lists.length > 0 ? upsertLists({ rows: lists }) : null,
    newMemberships.length > 0 ? upsertMemberships({ rows: newMemberships }) : null,
    items.length > 0 ? upsertItems({ rows: items }) : null,
    templates.length > 0 ? upsertTemplates({ rows: templates }) : null,
    displayName !== null ? updateDisplayName({ userId, displayName }) : null,
    displayName !== null ? stampMembershipsOfUser({ userId, now }) : null,
    insertChangeResults({ rows: newResults }),
  ]);
}

function collectReferencedIds(commands: Command[]) {
  const listIds = new Set<string>();
  const itemIds = new Set<string>();
  const templateIds = new Set<string>();
  for (const command of commands) {
    if (command.type.endsWith('List')) listIds.add(command.entityId);
    if (command.type.endsWith('Item')) itemIds.add(command.entityId);
    if (command.type.endsWith('Template')) templateIds.add(command.entityId);
    if (command.type === 'createItem') listIds.add(command.payload.listId);
  }
  return { listIds: [...listIds], itemIds: [...itemIds], templateIds: [...templateIds] };
}
