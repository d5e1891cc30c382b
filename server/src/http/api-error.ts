import { applyDecorators, HttpException } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

const ERRORS = {
  invalid_request: [400, 'The request is malformed.'],
  confirmation_code_wrong: [400, 'confirmationCode does not match the code sent for this user.'],
  confirmation_code_expired: [400, 'confirmationCode has expired or has no attempts left.'],
  unauthorized: [401, 'The token is missing, invalid or expired, or its account no longer exists.'],
  forbidden: [403, 'The caller lacks the role that this action requires.'],
  not_found: [404, 'No route matches the request.'],
  invite_code_not_found: [404, 'The invite code is unknown, revoked or expired.'],
  already_member: [409, 'The caller is already a member of the list.'],
  email_in_use: [409, 'The address belongs to another account, and the caller has its own.'],
  payload_too_large: [413, 'The request body exceeds the size limit.'],
  list_full: [422, 'The list has the maximum number of members.'],
  list_limit_reached: [422, 'The caller has the maximum number of lists.'],
  rate_limited: [429, 'Too many requests. Retry after the number of seconds in Retry-After.'],
  internal_error: [500, 'The server failed to process the request.'],
  mail_unavailable: [503, 'The SMTP server did not accept the message.'],
  database_unavailable: [503, 'The database is unreachable.'],
} as const;

export type ErrorCode = keyof typeof ERRORS;

const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    errorCode: z.enum(Object.keys(ERRORS) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    listId: z.string().optional().describe('Present when errorCode is already_member.'),
  })
  .meta({ id: 'ErrorResponse' });

interface ErrorDetails {
  message?: string;
  listId?: string;
}

export class ApiError extends HttpException {
  constructor(errorCode: ErrorCode, details: ErrorDetails = {}) {
    const [statusCode, message] = ERRORS[errorCode];
    super({ statusCode, errorCode, message, ...details }, statusCode);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited');
  }
}

/** Documents a route's errors in the OpenAPI file, one response per status. */
export function ApiErrors(...routeErrorCodes: ErrorCode[]) {
  const errorCodes: ErrorCode[] = [...routeErrorCodes, 'internal_error'];
  const statuses = new Set(errorCodes.map((errorCode) => ERRORS[errorCode][0]));
  return applyDecorators(
    ...[...statuses].map((status) =>
      ApiResponse({
        status,
        standardSchema: errorResponseSchema,
        description: errorCodes
          .filter((errorCode) => ERRORS[errorCode][0] === status)
          .map((errorCode) => `${errorCode}: ${ERRORS[errorCode][1]}`)
          .join(' '),
      }),
    ),
  );
}
