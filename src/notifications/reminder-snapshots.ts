import { getActiveItemCount } from '../db/item-queries';
import { getEnabledReminders, getReactivationTimes } from '../db/reminders';
import type { Store } from '../db/store';
import { DAY_MS } from '../domain/time';
import type { ReminderSnapshot } from './notification-plan';

/** Longer than any week, including one with a daylight-saving change. */
const PLANNING_HORIZON_MS = 8 * DAY_MS;

/** Reads the input of `planNotifications`. */
export function readReminderSnapshots(store: Store, now: number): ReminderSnapshot[] {
  return getEnabledReminders(store).map((reminder) => ({
    ...reminder,
    activeItemCount: getActiveItemCount(store, reminder.listId, now),
    reactivationTimes: getReactivationTimes(store, reminder.listId, now, now + PLANNING_HORIZON_MS),
  }));
}
