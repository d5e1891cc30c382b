import { getPreviousFiringTime } from '../domain/reminder-time';
import { getNotificationId, type ScheduledNotification, type WeeklyNotification } from './notifier';

export interface NotificationDiff {
  idsToCancel: string[];
  notificationsToSchedule: WeeklyNotification[];
}

/** Returns the calls that turn the `scheduled` notifications into the `expected` ones. */
export function diffNotifications(
  scheduled: ScheduledNotification[],
  expected: WeeklyNotification[],
  now: number,
  maxDeliveryDelayMs: number,
): NotificationDiff {
  const scheduledById = new Map(scheduled.map((notification) => [notification.id, notification]));
  const expectedIds = new Set(expected.map(getExpectedId));

  function needsScheduling(notification: WeeklyNotification): boolean {
    const current = scheduledById.get(getExpectedId(notification));
    if (current?.time !== notification.time) {
      return true;
    }
    // Replacing a notification that is due but delayed would move it to next week.
    const timeSinceFiringMs = now - getPreviousFiringTime(current.weekday, current.time, now);
    if (timeSinceFiringMs < maxDeliveryDelayMs) {
      return false;
    }
    return current.isStale === true || current.text !== notification.text;
  }

  return {
    idsToCancel: [...scheduledById.keys()].filter((id) => !expectedIds.has(id)),
    notificationsToSchedule: expected.filter(needsScheduling),
  };
}

function getExpectedId({ listId, weekday }: WeeklyNotification): string {
  return getNotificationId(listId, weekday);
}
