import { requireCaller } from '../auth/require-caller.js';
import type { Transaction } from '../db/query-runner.js';
import { lockListsOfUsers, lockUsers } from '../db/queries/locks.js';
import { selectMembershipsOfLists } from '../db/queries/memberships.js';
import { selectUserAndClock } from '../db/queries/users.js';
import type { ListChangedEvent } from '../realtime/event-bus.js';

export type LockedAccounts = Awaited<ReturnType<typeof lockAccounts>>;

/** Locks the users and every list that holds their memberships or items, then reads the clock. */
export async function lockAccounts(
  transaction: Transaction,
  callerId: string,
  otherUserIds: string[] = [],
) {
  const userIds = [callerId, ...otherUserIds];
  const [, locks, callers] = await transaction.runBatch([
    lockUsers({ userIds }),
    lockListsOfUsers({ userIds }),
    selectUserAndClock({ userId: callerId }),
  ]);
  const { now, ...caller } = requireCaller(callers);
  const listIds = locks.map(({ id }) => id);
  const memberships = await transaction.run(selectMembershipsOfLists({ listIds }));
  return { caller, now, listIds, memberships };
}

/** One event per list, addressed to the users that `memberships` has for it. */
export function toListChangedEvents(
  memberships: { listId: string; userId: string }[],
): ListChangedEvent[] {
  const events = new Map<string, ListChangedEvent>();
  for (const { listId, userId } of memberships) {
    const event = events.get(listId) ?? { type: 'listChanged', listId, userIds: [] };
    event.userIds.push(userId);
    events.set(listId, event);
  }
  return [...events.values()];
}
