/**
 * A part of the database that readers subscribe to:
 * - `lists`: which lists exist, and their names and colours
 * - `list:<id>`: anything of one list, including its items, members, invite code and reminder
 * - `item:<id>`: one item
 * - `outbox:<id>`: the pending changes of one list
 * - the other topics: the table of that name
 */
export type Topic =
  | 'lists'
  | `list:${string}`
  | `item:${string}`
  | 'templates'
  | 'reminders'
  | 'outbox'
  | `outbox:${string}`
  | 'notices'
  | 'profile'
  | 'syncState';

export function getListTopic(listId: string): Topic {
  return `list:${listId}`;
}

export function getItemTopic(itemId: string): Topic {
  return `item:${itemId}`;
}

export function getOutboxTopic(listId: string): Topic {
  return `outbox:${listId}`;
}
