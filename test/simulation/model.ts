// The expected state, written from the protocol's rules. It shares no code with the app or the
// server, and applies what the user did (an intent), not the payload that the app built from it.

const UNIT_MS = { hours: 3_600_000, days: 86_400_000, weeks: 604_800_000 };

function isDone(item, time) {
  const { doneAt, recurrence } = item;
  const intervalMs = recurrence ? recurrence.value * UNIT_MS[recurrence.unit] : Infinity;
  return doneAt !== null && time < doneAt + intervalMs;
}

export function compareIds(left, right) {
  return left.id < right.id ? -1 : 1;
}

export class Model {
  private lists = new Map();
  private items = new Map();
  private templates = new Map();
  private appliedIntents = new Map();

  hasAccess(userId, listId) {
    const list = this.lists.get(listId);
    return list !== undefined && !list.isDeleted && list.memberIds.has(userId);
  }

  ownsTemplate(userId, templateId) {
    return this.templates.get(templateId)?.ownerId === userId;
  }

  addMember(listId, userId) {
    this.lists.get(listId).memberIds.add(userId);
  }

  removeMember(listId, userId) {
    this.lists.get(listId)?.memberIds.delete(userId);
  }

  hasReceived(intent) {
    return this.appliedIntents.has(intent);
  }

  /** Applies an intent the first time it arrives. Returns whether the server must accept it. */
  receive(userId, intent) {
    if (!this.hasReceived(intent)) {
      this.appliedIntents.set(intent, this.applyIntent(userId, intent));
    }
    return this.appliedIntents.get(intent);
  }

  /** Returns what a synced device of `userId` shows at `time`. */
  getView(userId, time) {
    const lists = [...this.lists.values()]
      .filter((list) => this.hasAccess(userId, list.id))
      .map((list) => ({
        id: list.id,
        name: list.name,
        memberCount: list.memberIds.size,
        items: this.getItemViews(list.id, time),
      }));
    const templates = [...this.templates.values()]
      .filter((template) => template.ownerId === userId && !template.isDeleted)
      .map(({ id, name }) => ({ id, name }));
    return { lists: lists.sort(compareIds), templates: templates.sort(compareIds) };
  }

  private getItemViews(listId, time) {
    return [...this.items.values()]
      .filter((item) => item.listId === listId && !item.isDeleted)
      .sort((left, right) => left.position - right.position || compareIds(left, right))
      .map((item) => {
        const { id, title, note, recurrence } = item;
        return { id, title, note, recurrence, doneAt: isDone(item, time) ? item.doneAt : null };
      });
  }

  private applyIntent(userId, intent) {
    const { entity, action, id, fields } = intent;
    const table = { list: this.lists, item: this.items, template: this.templates }[entity];
    if (entity === 'item' && !this.hasAccess(userId, intent.listId)) {
      return false;
    }
    if (action === 'create') {
      table.set(id, { id, ownerId: userId, memberIds: new Set([userId]), ...fields });
      return true;
    }
    const record = table.get(id);
    if (!record || (entity === 'list' && !record.memberIds.has(userId))) {
      return false;
    }
    if (action === 'delete') {
      record.isDeleted = true;
      return true;
    }
    if (!record.isDeleted) {
      applyEdit(record, intent);
    }
    return !record.isDeleted;
  }
}

function applyEdit(record, { action, fields, time }) {
  if (action === 'complete') {
    record.doneAt = Math.max(record.doneAt ?? 0, time);
  } else if (action === 'reopen') {
    record.doneAt = record.doneAt > time ? record.doneAt : null;
  } else {
    if ('recurrence' in fields && !isDone(record, time)) {
      record.doneAt = null;
    }
    Object.assign(record, fields);
  }
}
