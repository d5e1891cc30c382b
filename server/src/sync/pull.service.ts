import { Injectable } from '@nestjs/common';
import { requireCaller } from '../auth/require-caller.js';
import { Database } from '../db/database.js';
import { lockListsForPull, lockUserForPull } from '../db/queries/locks.js';
import { selectMembershipsOfUser } from '../db/queries/memberships.js';
import {
  type PullScope,
  selectPulledInviteCodes,
  selectPulledItemsJson,
  selectPulledLists,
  selectPulledMemberships,
  selectPulledTemplates,
} from '../db/queries/pull.js';
import { selectUserAndClock } from '../db/queries/users.js';
import type { MembershipRow } from '../db/schema.js';
import { addMilliseconds, type IsoTime, TOMBSTONE_RETENTION_MS } from '../domain/time.js';
import type { PullResponse } from './pull.schemas.js';

const EPOCH: IsoTime = new Date(0).toISOString();

@Injectable()
export class PullService {
  constructor(private readonly database: Database) {}

  /** Returns the JSON text of a `PullResponse`. */
  pullChanges(userId: string, since: IsoTime = EPOCH): Promise<string> {
    return this.database.runTransaction(async (transaction) => {
      const [, , callers, callerMemberships] = await transaction.runBatch([
        lockUserForPull({ userId }),
        lockListsForPull({ userId }),
        selectUserAndClock({ userId }),
        selectMembershipsOfUser({ userId }),
      ]);
      const { now, ...user } = requireCaller(callers);

      const scope = getPullScope(userId, callerMemberships, since, now);
      const [lists, memberships, [items], templates, inviteCodes] =
        await transaction.runBatchAndCommit([
          selectPulledLists(scope),
          selectPulledMemberships(scope),
          selectPulledItemsJson(scope),
          selectPulledTemplates(scope),
          selectPulledInviteCodes(scope),
        ]);

      const response: Omit<PullResponse, 'items'> = {
        serverTime: now,
        isSnapshot: scope.isSnapshot,
        user,
        accessibleListIds: callerMemberships.map(({ listId }) => listId),
        lists,
        memberships,
        templates,
        inviteCodes,
      };
      return appendJsonProperty(response, 'items', items?.json ?? '[]');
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

/** Serializes a non-empty object with one more property, whose value is already JSON text. */
function appendJsonProperty(object: object, key: string, valueJson: string): string {
  return `${JSON.stringify(object).slice(0, -1)},"${key}":${valueJson}}`;
}
