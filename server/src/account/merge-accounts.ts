import type { Transaction } from '../db/query-runner.js';
import {
  copyChangeResults,
  transferInviteCodes,
  transferItems,
  transferLists,
  transferRefreshTokens,
  transferTemplates,
} from '../db/queries/account-transfer.js';
import {
  endMemberships,
  stampMembershipsOfUser,
  upsertMemberships,
} from '../db/queries/memberships.js';
import { deleteUser, updateDisplayName } from '../db/queries/users.js';
import type { MembershipRow } from '../db/schema.js';
import type { ServerEvent } from '../realtime/event-bus.js';
import { type LockedAccounts, toListChangedEvents } from './lock-accounts.js';

/** Moves everything of the caller to `target`, deletes the caller, and returns the events. */
export async function mergeAccounts(
  transaction: Transaction,
  { caller: source, now, listIds, memberships }: LockedAccounts,
  target: { id: string; displayName: string },
): Promise<ServerEvent[]> {
  const targetRoles = new Map(
    memberships
      .filter(({ userId }) => userId === target.id)
      .map(({ listId, role }) => [listId, role]),
  );
  // The new joinedAt makes the target's devices pull each of these lists whole.
  const movedMemberships = memberships
    .filter(({ userId }) => userId === source.id)
    .map(({ listId, role }): MembershipRow => ({
      listId,
      userId: target.id,
      role: targetRoles.get(listId) === 'owner' ? 'owner' : role,
      joinedAt: now,
      updatedAt: now,
      removedAt: null,
    }));

  const transfer = { sourceId: source.id, targetId: target.id, now };
  const shouldAdoptDisplayName = target.displayName === '' && source.displayName !== '';
  await transaction.runBatch([
    transferInviteCodes(transfer),
    transferLists(transfer),
    transferItems(transfer),
    transferTemplates(transfer),
    transferRefreshTokens(transfer),
    copyChangeResults(transfer),
    upsertMemberships({ rows: movedMemberships }),
    endMemberships({ userId: source.id, listIds, now }),
    shouldAdoptDisplayName
      ? updateDisplayName({ userId: target.id, displayName: source.displayName })
      : null,
    shouldAdoptDisplayName ? stampMembershipsOfUser({ userId: target.id, now }) : null,
    deleteUser({ userId: source.id }),
  ]);

  return [
    { type: 'accountRemoved', userId: source.id },
    ...toListChangedEvents([...memberships, ...movedMemberships]),
  ];
}
