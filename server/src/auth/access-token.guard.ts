import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../http/api-error.js';
import { type AuthenticatedRequest, IS_PUBLIC_ROUTE } from './auth.decorators.js';
import { TokenService } from './token.service.js';

/** Verifies only the token. Each service checks that the account exists, after it has locked. */
@Injectable()
export class AccessTokenGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokenService: TokenService,
  ) {}

  canActivate(context: ExecutionContext): boolean {
    if (this.reflector.get<boolean>(IS_PUBLIC_ROUTE, context.getHandler())) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const claims = token ? this.tokenService.verifyAccessToken(token) : null;
    if (!claims) throw new ApiError('unauthorized');

    request.callerId = claims.sub;
    return true;
  }
}
