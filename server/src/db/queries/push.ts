import { and, count, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import {
  builder,
  defineQuery,
  getNewValue,
  insertRows,
  isAnyOf,
  type Placeholders,
  takeNewValues,
} from '../define-query.js';
import {
  type ChangeResultRow,
  changeResults,
  type ItemRow,
  items,
  type ListRow,
  lists,
  memberships,
  type TemplateRow,
  templates,
} from '../schema.js';
import { selectPushedListIds, type PushScope } from './push-scope.js';

/** One lookup per id. With `isAnyOf`, the planner may choose to read the user's whole history. */
export const selectChangeResults = defineQuery(
  ({ userId, changeIds }: Placeholders<{ userId: string; changeIds: string[] }>) => {
    const result = builder
      .select({ changeId: changeResults.changeId, status: changeResults.status })
      .from(changeResults)
      .where(and(eq(changeResults.userId, userId), eq(changeResults.changeId, sql`pushed_id`)))
      .limit(1)
      .as('result');
    return builder
      .select({ changeId: result.changeId, status: result.status })
      .from(sql`unnest(${changeIds}::text[]) as pushed_id`)
      .crossJoinLateral(result);
  },
);

export const selectListsWithMembers = defineQuery((scope: Placeholders<PushScope>) => {
  const memberIds = builder
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.listId, lists.id), isNull(memberships.removedAt)));
  return builder
    .select({
      ...getTableColumns(lists),
      memberIds: sql<string[]>`array${memberIds}`.as('memberIds'),
    })
    .from(lists)
    .where(sql`${lists.id} = any(array(${selectPushedListIds(scope)}))`);
});

export const selectItems = defineQuery(({ itemIds }: Placeholders<{ itemIds: string[] }>) =>
  builder.select().from(items).where(isAnyOf(items.id, itemIds)),
);

export const selectTemplates = defineQuery(
  ({ templateIds }: Placeholders<{ templateIds: string[] }>) =>
    builder.select().from(templates).where(isAnyOf(templates.id, templateIds)),
);

export const countTemplates = defineQuery(({ userId }: Placeholders<{ userId: string }>) =>
  builder
    .select({ templateCount: sql<number>`${count()}::integer`.as('templateCount') })
    .from(templates)
    .where(and(eq(templates.ownerId, userId), isNull(templates.deletedAt))),
);

export const upsertLists = defineQuery(({ rows }: Placeholders<{ rows: ListRow[] }>) =>
  insertRows(lists, rows).onConflictDoUpdate({ target: lists.id, set: takeNewValues(lists) }),
);

// No lock covers two users who create the same item or template id at once. `setWhere` keeps the
// second from overwriting the record of the first.
export const upsertItems = defineQuery(({ rows }: Placeholders<{ rows: ItemRow[] }>) =>
  insertRows(items, rows).onConflictDoUpdate({
    target: items.id,
    set: takeNewValues(items),
    setWhere: eq(items.listId, getNewValue(items.listId)),
  }),
);

export const upsertTemplates = defineQuery(({ rows }: Placeholders<{ rows: TemplateRow[] }>) =>
  insertRows(templates, rows).onConflictDoUpdate({
    target: templates.id,
    set: takeNewValues(templates),
    setWhere: eq(templates.ownerId, getNewValue(templates.ownerId)),
  }),
);

export const insertChangeResults = defineQuery(
  ({ rows }: Placeholders<{ rows: ChangeResultRow[] }>) => insertRows(changeResults, rows),
);
