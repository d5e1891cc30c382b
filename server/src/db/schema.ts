import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import {
  CHANGE_STATUSES,
  LIST_COLORS,
  RECURRENCE_UNITS,
  type RecurrenceUnit,
  ROLES,
} from '../domain/enums.js';

function isoTime(name: string) {
  return timestamp(name, { withTimezone: true, precision: 3, mode: 'string' });
}

function userReference(name: string) {
  return text(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

function listReference() {
  return text('list_id')
    .notNull()
    .references(() => lists.id, { onDelete: 'cascade' });
}

/** An account. It is anonymous until `email` (lower case) is confirmed. */
export const users = pgTable('users', {
  id: text('id').primaryKey(),
  displayName: text('display_name').notNull().default(''),
  email: text('email').unique(),
  createdAt: isoTime('created_at').notNull().defaultNow(),
});

/** One device's credential, which neither rotates nor expires. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  { tokenHash: text('token_hash').primaryKey(), userId: userReference('user_id') },
  (table) => [index().on(table.userId)],
);

/** The latest confirmation code that a user requested for an address. */
export const emailConfirmations = pgTable(
  'email_confirmations',
  {
    userId: userReference('user_id').primaryKey(),
    email: text('email').notNull(),
    codeHash: text('code_hash').notNull(),
    attemptCount: integer('attempt_count').notNull(),
    expiresAt: isoTime('expires_at').notNull(),
  },
  (table) => [index().on(table.email)],
);

/** A list. `liveItemCount` lets a push enforce the item cap without counting rows. */
export const lists = pgTable(
  'lists',
  {
    id: text('id').primaryKey(),
    ownerId: userReference('owner_id'),
    name: text('name').notNull(),
    color: text('color', { enum: LIST_COLORS }),
    liveItemCount: integer('live_item_count').notNull(),
    createdAt: isoTime('created_at').notNull(),
    updatedAt: isoTime('updated_at').notNull(),
    deletedAt: isoTime('deleted_at'),
  },
  (table) => [index().on(table.ownerId)],
);

/** A user's access to a list. `userId` has no foreign key: the tombstone outlives the account. */
export const memberships = pgTable(
  'memberships',
  {
    listId: listReference(),
    userId: text('user_id').notNull(),
    role: text('role', { enum: ROLES }).notNull(),
    joinedAt: isoTime('joined_at').notNull(),
    updatedAt: isoTime('updated_at').notNull(),
    removedAt: isoTime('removed_at'),
  },
  (table) => [primaryKey({ columns: [table.listId, table.userId] }), index().on(table.userId)],
);

/** An item. Its status is derived from `doneAt` and `reactivateAt` when it is read. */
export const items = pgTable(
  'items',
  {
    id: text('id').primaryKey(),
    listId: listReference(),
    title: text('title').notNull(),
    note: text('note').notNull(),
    position: doublePrecision('position').notNull(),
    doneAt: isoTime('done_at'),
    recurrenceValue: integer('recurrence_value'),
    recurrenceUnit: text('recurrence_unit', { enum: RECURRENCE_UNITS }),
    reactivateAt: isoTime('reactivate_at'),
    createdBy: text('created_by'),
    updatedAt: isoTime('updated_at').notNull(),
    deletedAt: isoTime('deleted_at'),
  },
  (table) => [
    index().on(table.listId, table.updatedAt),
    index()
      .on(table.listId, table.reactivateAt)
      .where(sql`${table.reactivateAt} is not null`),
    index().on(table.createdBy),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
  ],
);

export interface TemplateItem {
  id: string;
  title: string;
  position: number;
  recurrenceValue: number | null;
  recurrenceUnit: RecurrenceUnit | null;
}

/** A template, private to its owner. Its items are always read and written as a whole. */
export const templates = pgTable(
  'templates',
  {
    id: text('id').primaryKey(),
    ownerId: userReference('owner_id'),
    name: text('name').notNull(),
    items: jsonb('items').$type<TemplateItem[]>().notNull(),
    updatedAt: isoTime('updated_at').notNull(),
    deletedAt: isoTime('deleted_at'),
  },
  (table) => [index().on(table.ownerId)],
);

/** An invite code. A list has at most one that is not revoked. */
export const inviteCodes = pgTable(
  'invite_codes',
  {
    code: text('code').primaryKey(),
    listId: listReference(),
    createdBy: text('created_by').notNull(),
    expiresAt: isoTime('expires_at').notNull(),
    updatedAt: isoTime('updated_at').notNull(),
    revokedAt: isoTime('revoked_at'),
  },
  (table) => [
    index().on(table.listId),
    uniqueIndex('invite_codes_unrevoked_index')
      .on(table.listId)
      .where(sql`${table.revokedAt} is null`),
  ],
);

/** The result of every change that a user has pushed, so that a retry is not applied twice. */
export const changeResults = pgTable(
  'change_results',
  {
    userId: userReference('user_id'),
    changeId: text('change_id').notNull(),
    status: text('status', { enum: CHANGE_STATUSES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.changeId] })],
);

/** A fixed-window request counter, shared by all instances. `key` is a keyed hash. */
export const rateLimitWindows = pgTable('rate_limit_windows', {
  key: text('key').primaryKey(),
  hitCount: integer('hit_count').notNull(),
  expiresAt: isoTime('expires_at').notNull(),
});

export type ListRow = typeof lists.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
export type ItemRow = typeof items.$inferSelect;
export type TemplateRow = typeof templates.$inferSelect;
export type ChangeResultRow = typeof changeResults.$inferSelect;
