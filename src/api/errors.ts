import type { components } from './schema.generated';

export type ErrorCode = components['schemas']['ErrorCode'];

/** The API answered with one of its documented errors. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly statusCode: number,
    readonly errorCode: string,
    readonly listId?: string,
  ) {
    super(`The API answered ${statusCode} ${errorCode}`);
  }
}

export function isApiError(error: unknown, errorCode: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.errorCode === errorCode;
}

/** The API's answer is unknown: the server may or may not have processed the request. */
export class TransportError extends Error {
  override name = 'TransportError';

  constructor(
    readonly reason: 'network' | 'timeout' | 'invalidResponse',
    options?: ErrorOptions,
  ) {
    super(`The request got no answer from the API: ${reason}`, options);
  }
}

/** The device has no valid credentials for the account that its rows belong to. */
export class SessionError extends Error {
  override name = 'SessionError';

  constructor(readonly reason: 'refreshRefused' | 'tokensMissing' | 'accountMismatch') {
    super(`The session is not valid: ${reason}`);
  }
}
