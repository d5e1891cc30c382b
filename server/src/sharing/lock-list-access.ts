import { requireCaller } from '../auth/require-caller.js';
import type { Transaction } from '../db/query-runner.js';
import { lockList, lockUser } from '../db/queries/locks.js';
import { selectMembershipsOfLists } from '../db/queries/memberships.js';
import { selectUserAndClock } from '../db/queries/users.js';

/**
 * Locks the caller and the list for writing, then reads the clock and the list's members.
 * A list that is deleted or unknown has no members, and `callerRole` is null without access.
 */
export async function lockListAccess(transaction: Transaction, callerId: string, listId: string) {
  const [, , callers, members] = await transaction.runBatch([
    lockUser({ userId: callerId }),
    lockList({ listId }),
    selectUserAndClock({ userId: callerId }),
    selectMembershipsOfLists({ listIds: [listId] }),
  ]);
  return {
    now: requireCaller(callers).now,
    memberIds: members.map(({ userId }) => userId),
    callerRole: members.find(({ userId }) => userId === callerId)?.role ?? null,
  };
}
