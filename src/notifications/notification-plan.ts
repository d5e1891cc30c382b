import { formatReminderText, type ReminderSchedule } from '../domain/reminder';
import { getNextFiringTime } from '../domain/reminder-time';
import type { WeeklyNotification } from './notifier';

export interface ReminderSnapshot extends ReminderSchedule {
  listId: string;
  listName: string;
  activeItemCount: number;
  /** One time per done item that is reactivated before the list's last planned firing. */
  reactivationTimes: number[];
}

export interface NotificationPlan {
  notifications: WeeklyNotification[];
  /** The number of notifications that exceed the capacity. */
  omittedCount: number;
}

interface Firing {
  reminder: ReminderSnapshot;
  weekday: number;
  firingTime: number;
}

/**
 * Returns one notification per reminder and weekday. Beyond `capacity` it keeps each list's next
 * firing, so that every list is still notified, and then the soonest of the others.
 */
export function planNotifications(
  reminders: ReminderSnapshot[],
  now: number,
  capacity: number,
): NotificationPlan {
  const firingsByList = reminders.map((reminder) => getFirings(reminder, now));
  const nextFirings = firingsByList.flatMap((firings) => firings.slice(0, 1));
  const laterFirings = firingsByList.flatMap((firings) => firings.slice(1));
  const rankedFirings = [...sortByTime(nextFirings), ...sortByTime(laterFirings)];
  return {
    notifications: rankedFirings.slice(0, capacity).map(toNotification),
    omittedCount: Math.max(0, rankedFirings.length - capacity),
  };
}

function getFirings(reminder: ReminderSnapshot, now: number): Firing[] {
  return sortByTime(
    reminder.weekdays.map((weekday) => ({
      reminder,
      weekday,
      firingTime: getNextFiringTime(weekday, reminder.time, now),
    })),
  );
}

function sortByTime(firings: Firing[]): Firing[] {
  return [...firings].sort((first, second) => first.firingTime - second.firingTime);
}

function toNotification({ reminder, weekday, firingTime }: Firing): WeeklyNotification {
  const reactivatedCount = reminder.reactivationTimes.filter((time) => time <= firingTime).length;
  const text = formatReminderText(reminder.listName, reminder.activeItemCount + reactivatedCount);
  return { listId: reminder.listId, weekday, time: reminder.time, text };
}
