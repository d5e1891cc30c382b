import { Injectable } from '@nestjs/common';
import { requireCaller } from '../auth/require-caller.js';
import { TokenService } from '../auth/token.service.js';
import { Database } from '../db/database.js';
import type { Transaction } from '../db/query-runner.js';
import {
  consumeConfirmation,
  recordConfirmationAttempt,
  upsertConfirmation,
} from '../db/queries/email-confirmations.js';
import { lockAddress, lockUser } from '../db/queries/locks.js';
import { selectUserAndClock, selectUserByEmail, updateEmail } from '../db/queries/users.js';
import {
  CONFIRMATION_CODE_LENGTH,
  CONFIRMATION_LIFETIME_MINUTES,
  generateCode,
  parseCode,
} from '../domain/codes.js';
import { addMilliseconds, MINUTE_MS } from '../domain/time.js';
import { ApiError } from '../http/api-error.js';
import { MailService } from '../mail/mail.service.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import { EventBus, type ServerEvent } from '../realtime/event-bus.js';
import type { LinkConfirmResponse } from './account.schemas.js';
import { lockAccounts } from './lock-accounts.js';
import { mergeAccounts } from './merge-accounts.js';

const MAX_CONFIRMATION_ATTEMPTS = 5;

interface Confirmation {
  userId: string;
  email: string;
  codeHash: string;
}

@Injectable()
export class EmailLinkService {
  constructor(
    private readonly database: Database,
    private readonly eventBus: EventBus,
    private readonly mailService: MailService,
    private readonly rateLimitService: RateLimitService,
    private readonly tokenService: TokenService,
  ) {}

  async startLink(userId: string, ipAddress: string, email: string): Promise<void> {
    await this.rateLimitService.consumeQuota('sendMail', { userId, ipAddress, email });

    const code = generateCode(CONFIRMATION_CODE_LENGTH);
    await this.database.runTransaction(async (transaction) => {
      const [, callers] = await transaction.runBatch([
        lockUser({ userId }),
        selectUserAndClock({ userId }),
      ]);
      const expiresAt = addMilliseconds(
        requireCaller(callers).now,
        CONFIRMATION_LIFETIME_MINUTES * MINUTE_MS,
      );
      await transaction.run(
        upsertConfirmation({ userId, email, codeHash: this.hashCode(userId, code), expiresAt }),
      );
    });
    await this.mailService.sendConfirmationCode(email, code);
  }

  async confirmLink(
    callerId: string,
    ipAddress: string,
    typedCode: string,
  ): Promise<LinkConfirmResponse> {
    await this.rateLimitService.consumeQuota('confirmEmail', { userId: callerId, ipAddress });

    const confirmation = await this.verifyCode(callerId, typedCode);
    const { userId, events } = await this.database.runTransaction((transaction) =>
      linkAddress(transaction, confirmation),
    );
    this.eventBus.publish(events);
    return {
      userId,
      accessToken: this.tokenService.createAccessToken(userId),
      email: confirmation.email,
    };
  }

  /** Runs outside the linking transaction, whose rollback would undo the count of attempts. */
  private async verifyCode(userId: string, typedCode: string): Promise<Confirmation> {
    const [callers, [confirmation]] = await this.database.runBatch([
      selectUserAndClock({ userId }),
      recordConfirmationAttempt({ userId }),
    ]);
    const { now } = requireCaller(callers);
    if (!confirmation) throw new ApiError('confirmation_code_wrong');
    if (confirmation.expiresAt <= now || confirmation.attemptCount > MAX_CONFIRMATION_ATTEMPTS) {
      throw new ApiError('confirmation_code_expired');
    }

    const code = parseCode(typedCode, CONFIRMATION_CODE_LENGTH);
    if (code === null || this.hashCode(userId, code) !== confirmation.codeHash) {
      throw new ApiError('confirmation_code_wrong');
    }
    return confirmation;
  }

  private hashCode(userId: string, code: string): string {
    return this.tokenService.hashWithSecret('confirmationCode', `${userId}:${code}`);
  }
}

/** Gives the address to the caller, or merges the caller into the account that has it. */
async function linkAddress(
  transaction: Transaction,
  { userId, email, codeHash }: Confirmation,
): Promise<{ userId: string; events: ServerEvent[] }> {
  // Under the address lock nobody else can acquire the address, but its holder can still give it
  // up, so the holder is read again once it is locked.
  const [, holders] = await transaction.runBatch([
    lockAddress({ email }),
    selectUserByEmail({ email }),
  ]);
  const accounts = await lockAccounts(
    transaction,
    userId,
    holders.map(({ id }) => id),
  );
  const [[holder], consumedConfirmations] = await transaction.runBatch([
    selectUserByEmail({ email }),
    consumeConfirmation({ userId, codeHash }),
  ]);
  if (consumedConfirmations.length === 0) throw new ApiError('confirmation_code_wrong');

  if (!holder || holder.id === userId) {
    await transaction.run(updateEmail({ userId, email }));
    return { userId, events: [] };
  }
  if (accounts.caller.email !== null) throw new ApiError('email_in_use');
  return { userId: holder.id, events: await mergeAccounts(transaction, accounts, holder) };
}
