import { Injectable } from '@nestjs/common';
import { requireCaller } from '../auth/require-caller.js';
import { Database } from '../db/database.js';
import type { Transaction } from '../db/query-runner.js';
import {
  insertInviteCode,
  revokeInviteCode,
  selectInviteCode,
} from '../db/queries/invite-codes.js';
import { selectMembershipsOfUser, upsertMemberships } from '../db/queries/memberships.js';
import { selectUserAndClock } from '../db/queries/users.js';
import { generateCode, INVITE_CODE_LENGTH, parseCode } from '../domain/codes.js';
import { MAX_LISTS_PER_USER, MAX_MEMBERS_PER_LIST } from '../domain/limits.js';
import { addMilliseconds, DAY_MS, type IsoTime } from '../domain/time.js';
import { ApiError } from '../http/api-error.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import { EventBus } from '../realtime/event-bus.js';
import { lockListAccess } from './lock-list-access.js';
import type { InviteResponse, JoinResponse } from './sharing.schemas.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

@Injectable()
export class InviteService {
  constructor(
    private readonly database: Database,
    private readonly eventBus: EventBus,
    private readonly rateLimitService: RateLimitService,
  ) {}

  async createInvite(callerId: string, listId: string): Promise<InviteResponse> {
    const invite = await this.database.runTransaction(async (transaction) => {
      const { now, callerRole } = await lockListAccess(transaction, callerId, listId);
      if (callerRole !== 'owner') throw new ApiError('forbidden');

      await transaction.run(revokeInviteCode({ listId, now }));
      return insertUniqueCode(transaction, listId, callerId, now);
    });

    this.eventBus.publish([{ type: 'listChanged', listId, userIds: [callerId] }]);
    return invite;
  }

  async joinList(callerId: string, ipAddress: string, typedCode: string): Promise<JoinResponse> {
    // Counting first and refunding a success keeps concurrent guesses within the limit.
    const subjects = { userId: callerId, ipAddress };
    await this.rateLimitService.consumeQuota('failJoin', subjects);

    const code = parseCode(typedCode, INVITE_CODE_LENGTH) ?? '';
    const [callers, [invite]] = await this.database.runBatch([
      selectUserAndClock({ userId: callerId }),
      selectInviteCode({ code }),
    ]);
    requireCaller(callers);
    if (!invite) throw new ApiError('invite_code_not_found');

    const { listId } = invite;
    const userIds = await this.database.runTransaction((transaction) =>
      addMember(transaction, callerId, listId, code),
    );
    this.eventBus.publish([{ type: 'listChanged', listId, userIds }]);
    await this.rateLimitService.refundQuota('failJoin', subjects);
    return { listId };
  }
}

async function insertUniqueCode(
  transaction: Transaction,
  listId: string,
  createdBy: string,
  now: IsoTime,
): Promise<InviteResponse> {
  const code = generateCode(INVITE_CODE_LENGTH);
  const expiresAt = addMilliseconds(now, INVITE_LIFETIME_MS);
  const [invite] = await transaction.run(
    insertInviteCode({ code, listId, createdBy, expiresAt, now }),
  );
  return invite ?? insertUniqueCode(transaction, listId, createdBy, now);
}

/** Returns the ids of the list's members, the new one included. */
async function addMember(
  transaction: Transaction,
  userId: string,
  listId: string,
  code: string,
): Promise<string[]> {
  const { now, callerRole, memberIds } = await lockListAccess(transaction, userId, listId);
  // The code may have been revoked while this transaction waited for the lock.
  const [[invite], callerMemberships] = await transaction.runBatch([
    selectInviteCode({ code }),
    selectMembershipsOfUser({ userId }),
  ]);

  const isListLive = memberIds.length > 0;
  const isCodeLive = invite?.revokedAt === null && invite.expiresAt > now;
  if (!isListLive || !isCodeLive) throw new ApiError('invite_code_not_found');
  if (callerRole !== null) throw new ApiError('already_member', { listId });
  if (memberIds.length >= MAX_MEMBERS_PER_LIST) throw new ApiError('list_full');
  if (callerMemberships.length >= MAX_LISTS_PER_USER) throw new ApiError('list_limit_reached');

  await transaction.run(
    upsertMemberships({
      rows: [{ listId, userId, role: 'member', joinedAt: now, updatedAt: now, removedAt: null }],
    }),
  );
  return [...memberIds, userId];
}
