import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { LimitError } from '../domain/limits';
import { DEFAULT_REMINDER, type Reminder, type ReminderSchedule } from '../domain/reminder';
import { defineStatement } from './database';
import { items, lists, reminders } from './schema';
import type { Store } from './store';
import { getListTopic } from './topics';

export interface ListReminder extends ReminderSchedule {
  listId: string;
  listName: string;
}

const selectReminder = defineStatement((database) =>
  database
    .select({ isEnabled: reminders.isEnabled, weekdays: reminders.weekdays, time: reminders.time })
    .from(reminders)
    .where(eq(reminders.listId, sql.placeholder('listId')))
    .prepare(),
);

const selectEnabledReminders = defineStatement((database) =>
  database
    .select({
      listId: lists.id,
      listName: lists.name,
      weekdays: reminders.weekdays,
      time: reminders.time,
    })
    .from(reminders)
    .innerJoin(lists, eq(lists.id, reminders.listId))
    .where(eq(reminders.isEnabled, true))
    .orderBy(lists.createdAt, lists.id)
    .prepare(),
);

const selectReactivationTimes = defineStatement((database) =>
  database
    .select({ reactivateAt: sql<number>`${items.reactivateAt}` })
    .from(items)
    .where(
      and(
        eq(items.listId, sql.placeholder('listId')),
        gt(items.reactivateAt, sql.placeholder('startTime')),
        lte(items.reactivateAt, sql.placeholder('endTime')),
      ),
    )
    .prepare(),
);

/** Returns the disabled default for a list that never had a reminder. Topic: `reminders`. */
export function getReminder(store: Store, listId: string): Reminder {
  return selectReminder(store.database).get({ listId }) ?? DEFAULT_REMINDER;
}

/** Returns the reminders in the order of their lists. Topics: `reminders` and `lists`. */
export function getEnabledReminders(store: Store): ListReminder[] {
  return selectEnabledReminders(store.database).all();
}

/** Returns one time per item that is reactivated after `startTime` and no later than `endTime`. */
export function getReactivationTimes(
  store: Store,
  listId: string,
  startTime: number,
  endTime: number,
): number[] {
  const rows = selectReactivationTimes(store.database).all({ listId, startTime, endTime });
  return rows.map((row) => row.reactivateAt);
}

/** Reminders stay on this device, so the write has no outbox entry. */
export function updateReminder(store: Store, listId: string, fields: Partial<Reminder>): void {
  const reminder = { ...getReminder(store, listId), ...fields };
  if (reminder.weekdays.length === 0) {
    throw new LimitError('Keep at least one day, or turn the reminder off.');
  }
  store.write(() => {
    store.database
      .insert(reminders)
      .values({ ...reminder, listId })
      .onConflictDoUpdate({ target: reminders.listId, set: reminder })
      .run();
    store.markChanged('reminders', getListTopic(listId));
  });
}

/** Refuses more reminders than `notificationCapacity`, because each needs at least one notification. */
export function enableReminder(store: Store, listId: string, notificationCapacity: number): void {
  const otherReminders = getEnabledReminders(store).filter((other) => other.listId !== listId);
  if (otherReminders.length >= notificationCapacity) {
    throw new LimitError(
      `This phone can remind you of ${notificationCapacity} lists. Turn another reminder off first.`,
    );
  }
  updateReminder(store, listId, { isEnabled: true });
}
