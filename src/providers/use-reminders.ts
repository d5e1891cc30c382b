import { useSyncExternalStore } from 'react';

import { getReminder } from '../db/reminders';
import type { Reminder } from '../domain/reminder';
import type { ReminderStatus } from '../notifications/reminder-reconciler';
import { useRuntime } from './runtime-context';
import { useQuery } from './use-query';

export function useReminder(listId: string): Reminder {
  return useQuery('reminders', getReminder, listId);
}

export function useReminderStatus(): ReminderStatus {
  const { reminders } = useRuntime();
  return useSyncExternalStore(reminders.subscribe, reminders.getStatus);
}

/** Returns false while the permission is unknown or the system's prompt is open. */
export function useIsPermissionMissing(): boolean {
  const { permission, isRequestingPermission } = useReminderStatus();
  return permission !== null && permission !== 'granted' && !isRequestingPermission;
}
