import { Injectable } from '@nestjs/common';
import { Database } from '../db/database.js';
import { transferItems } from '../db/queries/account-transfer.js';
import { deleteConfirmationsOfAddress } from '../db/queries/email-confirmations.js';
import { endMemberships } from '../db/queries/memberships.js';
import { deleteUser } from '../db/queries/users.js';
import { EventBus } from '../realtime/event-bus.js';
import { lockAccounts, toListChangedEvents } from './lock-accounts.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly eventBus: EventBus,
  ) {}

  async deleteAccount(userId: string): Promise<void> {
    const formerMemberships = await this.database.runTransaction(async (transaction) => {
      const { caller, now, listIds, memberships } = await lockAccounts(transaction, userId);
      // The cascade goes first, so that the other statements touch only other people's lists.
      await transaction.runBatch([
        deleteUser({ userId }),
        endMemberships({ userId, listIds, now }),
        transferItems({ sourceId: userId, targetId: null, now }),
        caller.email === null ? null : deleteConfirmationsOfAddress({ email: caller.email }),
      ]);
      return memberships;
    });
    this.eventBus.publish([
      { type: 'accountRemoved', userId },
      ...toListChangedEvents(formerMemberships),
    ]);
  }
}
