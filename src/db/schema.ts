import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Change } from '../domain/change';
import { LIST_COLORS } from '../domain/list';
import type { Notice } from '../domain/notice';
import { RECURRENCE_UNITS } from '../domain/recurrence';
import { SYNC_ERRORS } from '../domain/sync-error';
import type { TemplateItem } from '../domain/template';

// Integer times are milliseconds since the Unix epoch. A deleted record has no row: the outbox
// holds the deletion until the server has it.

/** The lists that the user owns or has joined. */
export const lists = sqliteTable('lists', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  color: text('color', { enum: LIST_COLORS }),
  isOwner: integer('is_owner', { mode: 'boolean' }).notNull(),
  createdAt: integer('created_at').notNull(),
});

function createListIdColumn() {
  return text('list_id')
    .notNull()
    .references(() => lists.id, { onDelete: 'cascade' });
}

/** A row keeps `doneAt` after `reactivateAt` has passed; queries derive the reactivation. */
export const items = sqliteTable(
  'items',
  {
    id: text('id').primaryKey(),
    listId: createListIdColumn(),
    title: text('title').notNull(),
    /** The title without case and accents. */
    searchKey: text('search_key').notNull(),
    note: text('note').notNull(),
    position: real('position').notNull(),
    recurrenceValue: integer('recurrence_value'),
    recurrenceUnit: text('recurrence_unit', { enum: RECURRENCE_UNITS }),
    doneAt: integer('done_at'),
    reactivateAt: integer('reactivate_at'),
  },
  (table) => [
    index('items_position').on(table.listId, table.position),
    index('items_done_at').on(table.listId, table.doneAt, table.position, table.id),
    index('items_reactivate_at').on(table.listId, table.reactivateAt),
    index('items_search_key').on(table.listId, table.searchKey),
  ],
);

/** The current members of each list. A list that was never synced has none. */
export const members = sqliteTable(
  'members',
  {
    listId: createListIdColumn(),
    userId: text('user_id').notNull(),
    displayName: text('display_name').notNull(),
    role: text('role', { enum: ['owner', 'member'] }).notNull(),
    joinedAt: integer('joined_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.listId, table.userId] })],
);

/** The unrevoked invite code of each list that the user owns. */
export const inviteCodes = sqliteTable('invite_codes', {
  listId: createListIdColumn().primaryKey(),
  code: text('code').notNull(),
  expiresAt: integer('expires_at').notNull(),
});

/** A template's items are one ordered array, because they are edited and synced as a whole. */
export const templates = sqliteTable('templates', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  lastUsedAt: integer('last_used_at'),
  // Last, because SQLite reads through a long value to reach the columns after it.
  items: text('items', { mode: 'json' }).$type<TemplateItem[]>().notNull(),
});

/** Reminder schedules, which stay on this device. `weekdays` are ISO weekdays, Monday being 1. */
export const reminders = sqliteTable('reminders', {
  listId: createListIdColumn().primaryKey(),
  isEnabled: integer('is_enabled', { mode: 'boolean' }).notNull(),
  weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
  time: text('time').notNull(),
});

/** The changes that the server has not answered yet, in `sequence` order. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    /** The list that the change affects; null for a template or the user. */
    listId: text('list_id'),
    change: text('change', { mode: 'json' }).$type<Change>().notNull(),
    attempts: integer('attempts').notNull().default(0),
  },
  (table) => [index('outbox_list_id').on(table.listId)],
);

/** The notices that the user has not seen yet, at most one per record. */
export const notices = sqliteTable('notices', {
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  recordId: text('record_id').notNull().unique(),
  /** Set for an item's notice, which is obsolete once its list is removed. */
  listId: text('list_id').references(() => lists.id, { onDelete: 'cascade' }),
  notice: text('notice', { mode: 'json' }).$type<Notice>().notNull(),
});

/** The primary key of the only row in `profile` and in `syncState`. */
export const SINGLE_ROW_ID = 1;

/** The account that the rows belong to. `userId` is null until the first connection. */
export const profile = sqliteTable('profile', {
  id: integer('id').primaryKey(),
  userId: text('user_id'),
  displayName: text('display_name').notNull().default(''),
  email: text('email'),
});

/** The outcome of the last sync cycle. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** The pull cursor: the last response's `serverTime`. Null requests a snapshot. */
  lastPulledAt: text('last_pulled_at'),
  /** The end of the last successful cycle, by the device's clock. */
  lastSyncedAt: integer('last_synced_at'),
  lastError: text('last_error', { enum: SYNC_ERRORS }),
  /** True while the device has no valid tokens for `profile.userId`. */
  needsReconnect: integer('needs_reconnect', { mode: 'boolean' }).notNull().default(false),
  /** A request to leave this list was sent since the last pull; its response may be lost. */
  leavingListId: text('leaving_list_id'),
  /** A request to delete the account was sent since the last pull; its response may be lost. */
  isDeletingAccount: integer('is_deleting_account', { mode: 'boolean' }).notNull().default(false),
});
