import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

export interface AuthenticatedRequest extends Request {
  callerId: string;
}

export const IS_PUBLIC_ROUTE = Symbol('IS_PUBLIC_ROUTE');

/** Exempts a route from the global `AccessTokenGuard`. */
export function PublicRoute() {
  return applyDecorators(SetMetadata(IS_PUBLIC_ROUTE, true), ApiSecurity({}));
}

/** The user id in the request's access token. */
export const CallerId = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().callerId,
);
