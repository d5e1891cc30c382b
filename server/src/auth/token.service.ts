import { Inject, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { createHmac } from 'node:crypto';
import { CONFIG, type Config } from '../config/config.js';

export interface AccessTokenClaims {
  /** The user id. */
  sub: string;
  /** The expiry, in seconds since the epoch. */
  exp: number;
}

@Injectable()
export class TokenService {
  constructor(
    private readonly jwtService: JwtService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  createAccessToken(userId: string): string {
    return this.jwtService.sign({ sub: userId });
  }

  /** Returns null for a token that is malformed, forged or expired. */
  verifyAccessToken(token: string): AccessTokenClaims | null {
    try {
      return this.jwtService.verify<AccessTokenClaims>(token);
    } catch {
      return null;
    }
  }

  /** A keyed hash, for stored values that are short enough to recover from a plain hash. */
  hashWithSecret(purpose: string, value: string): string {
    return createHmac('sha256', this.config.JWT_SECRET)
      .update(`${purpose}:${value}`)
      .digest('base64url');
  }
}
