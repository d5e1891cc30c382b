import { Injectable } from '@nestjs/common';
import { Database } from '../db/database.js';
import { revokeInviteCode } from '../db/queries/invite-codes.js';
import { endMemberships } from '../db/queries/memberships.js';
import { ApiError } from '../http/api-error.js';
import { EventBus } from '../realtime/event-bus.js';
import { lockListAccess } from './lock-list-access.js';

/** Both actions succeed without effect when the membership has ended, so a retry is safe. */
@Injectable()
export class MembershipService {
  constructor(
    private readonly database: Database,
    private readonly eventBus: EventBus,
  ) {}

  async leaveList(callerId: string, listId: string): Promise<void> {
    const userIds = await this.database.runTransaction(async (transaction) => {
      const { now, callerRole, memberIds } = await lockListAccess(transaction, callerId, listId);
      if (callerRole === 'owner') throw new ApiError('forbidden');
      if (callerRole === null) return [];

      await transaction.run(endMemberships({ userId: callerId, listIds: [listId], now }));
      return memberIds;
    });
    this.eventBus.publish([{ type: 'listChanged', listId, userIds }]);
  }

  async removeMember(callerId: string, listId: string, memberId: string): Promise<void> {
    const userIds = await this.database.runTransaction(async (transaction) => {
      const { now, callerRole, memberIds } = await lockListAccess(transaction, callerId, listId);
      if (callerRole !== 'owner' || memberId === callerId) throw new ApiError('forbidden');
      if (!memberIds.includes(memberId)) return [];

      await transaction.runBatch([
        endMemberships({ userId: memberId, listIds: [listId], now }),
        revokeInviteCode({ listId, now }),
      ]);
      return memberIds;
    });
    this.eventBus.publish([{ type: 'listChanged', listId, userIds }]);
  }
}
