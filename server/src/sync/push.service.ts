import { Injectable } from '@nestjs/common';
import { Database } from '../db/database.js';
import type { ChangeResultRow } from '../db/schema.js';
import { EventBus, type ListChangedEvent } from '../realtime/event-bus.js';
import { applyCommand } from './apply-command.js';
import { type Command, parseChange } from './parse-change.js';
import type { PushState } from './push-state.js';
import { commitPushState, loadPushState } from './push-store.js';
import type { Change, ChangeResult, PushResponse } from './push.schemas.js';

interface ParsedChange {
  id: string;
  command: Command | null;
}

@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    private readonly eventBus: EventBus,
  ) {}

  async pushChanges(callerId: string, changes: Change[]): Promise<PushResponse> {
    const parsedChanges = changes.map((change) => ({
      id: change.id,
      command: parseChange(change),
    }));
    const changeIds = changes.map(({ id }) => id);
    const commands = parsedChanges.flatMap(({ command }) => command ?? []);

    const { results, events } = await this.database.runTransaction(async (transaction) => {
      const state = await loadPushState(transaction, callerId, changeIds, commands);
      const { results, newResults } = applyChanges(state, parsedChanges);
      await commitPushState(transaction, state, newResults);
      return { results, events: getChangeEvents(state) };
    });

    this.eventBus.publish(events);
    return { results };
  }
}

function applyChanges(state: PushState, changes: ParsedChange[]) {
  const newResults: ChangeResultRow[] = [];
  const results = changes.map(({ id, command }): ChangeResult => {
    const previousStatus = state.previousStatuses.get(id);
    if (previousStatus) return { id, status: previousStatus };

    const status = command ? applyCommand(state, command) : 'conflict';
    state.previousStatuses.set(id, status);
    newResults.push({ userId: state.callerId, changeId: id, status });
    return { id, status };
  });
  return { results, newResults };
}

function getChangeEvents(state: PushState): ListChangedEvent[] {
  const changedListIds = new Set([
    ...state.lists.getChangedRows().map(({ id }) => id),
    ...state.items.getChangedRows().map(({ listId }) => listId),
    ...(state.newDisplayName === null ? [] : state.accessibleListIds),
  ]);
  return [...changedListIds].map((listId) => ({
    type: 'listChanged',
    listId,
    userIds: state.lists.get(listId)?.memberIds ?? [],
  }));
}
