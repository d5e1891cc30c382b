import { Injectable } from '@nestjs/common';
import { requireCaller } from '../auth/require-caller.js';
import { Database } from '../db/database.js';
import { lockListsForPull, lockUserForPull } from '../db/queries/locks.js';
import { selectMembershipsOfUser } from '../db/queries/memberships.js';
import {
  type PullScope,
  selectPulledInviteCodes,
  selectPulledItems,
  selectPulledLists,
  selectPulledMemberships,
  selectPulledTemplates,
} from '../db/queries/pull.js';
import { selectUserAndClock } from '../db/queries/users.js';
import type { ItemRow, MembershipRow } from '../db/schema.js';
import { isReactivated } from '../domain/recurrence.js';
import { addMilliseconds, type IsoTime, TOMBSTONE_RETENTION_MS } from '../domain/time.js';
import type { PullResponse } from './pull.schemas.js';

const EPOCH: IsoTime = new Date(0).toISOString();

@Injectable()
export class PullService {
  constructor(private readonly database: Database) {}

  pullChanges(userId: string, since: IsoTime = EPOCH): Promise<PullResponse> {
    return this.database.runTransaction(async (transaction) => {
      const [, , callers, callerMemberships] = await transaction.runBatch([
        lockUserForPull({ userId }),
        lockListsForPull({ userId }),
        selectUserAndClock({ userId }),
        selectMembershipsOfUser({ userId }),
      ]);
      const { now, ...user } = requireCaller(callers);

      const scope = getPullScope(userId, callerMemberships, since, now);
      const [lists, memberships, items, templates, inviteCodes] = await transaction.runBatch([
        selectPulledLists(scope),
        selectPulledMemberships(scope),
        selectPulledItems(scope),
        selectPulledTemplates(scope),
        selectPulledInviteCodes(scope),
      ]);

      return {
        serverTime: now,
        isSnapshot: scope.isSnapshot,
        user,
        accessibleListIds: callerMemberships.map(({ listId }) => listId),
        lists,
        memberships,
        items: items.map((item) => toPulledItem(item, now)),
        templates,
        inviteCodes,
      };
    });
  }
}

function getPullScope(
  userId: string,
  memberships: Pick<MembershipRow, 'listId' | 'joinedAt'>[],
  cursor: IsoTime,
  now: IsoTime,
): PullScope {
  const isSnapshot = cursor < addMilliseconds(now, -TOMBSTONE_RETENTION_MS) || cursor > now;
  const since = isSnapshot ? EPOCH : cursor;
  return {
    userId,
    wholeListIds: memberships
      .filter(({ joinedAt }) => joinedAt >= since)
      .map(({ listId }) => listId),
    deltaListIds: memberships
      .filter(({ joinedAt }) => joinedAt < since)
      .map(({ listId }) => listId),
    since,
    now,
    isSnapshot,
  };
}

function toPulledItem(item: ItemRow, now: IsoTime): PullResponse['items'][number] {
  if (isReactivated(item, now))
    return { ...item, status: 'active', doneAt: null, reactivateAt: null };
  return { ...item, status: item.doneAt === null ? 'active' : 'done' };
}
