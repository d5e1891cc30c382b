import { Injectable } from '@nestjs/common';
import { nanoid } from 'nanoid';
import { createHash, randomBytes } from 'node:crypto';
import { Database } from '../db/database.js';
import { insertRefreshToken, insertUser, selectRefreshToken } from '../db/queries/users.js';
import { ApiError } from '../http/api-error.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import type { AnonymousAccountResponse, RefreshResponse } from './auth.schemas.js';
import { TokenService } from './token.service.js';

const REFRESH_TOKEN_BYTES = 32;

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly tokenService: TokenService,
    private readonly rateLimitService: RateLimitService,
  ) {}

  async createAnonymousAccount(ipAddress: string): Promise<AnonymousAccountResponse> {
    await this.rateLimitService.consumeQuota('createAccount', { ipAddress });

    const userId = nanoid();
    const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
    await this.database.runBatch([
      insertUser({ userId }),
      insertRefreshToken({ userId, tokenHash: hashRefreshToken(refreshToken) }),
    ]);
    return { userId, accessToken: this.tokenService.createAccessToken(userId), refreshToken };
  }

  async refreshAccessToken(refreshToken: string): Promise<RefreshResponse> {
    const [row] = await this.database.run(
      selectRefreshToken({ tokenHash: hashRefreshToken(refreshToken) }),
    );
    if (!row) throw new ApiError('unauthorized');
    return { userId: row.userId, accessToken: this.tokenService.createAccessToken(row.userId) };
  }
}

// Not keyed with JWT_SECRET: changing that secret must not lock anonymous users out.
function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}
