import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { ApiError, RateLimitError } from './api-error.js';

/** Gives every failure, the framework's included, the body `{ statusCode, errorCode, message }`. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const error = this.toApiError(exception);
    if (error instanceof RateLimitError) response.setHeader('Retry-After', error.retryAfterSeconds);
    response.status(error.getStatus()).json(error.getResponse());
  }

  private toApiError(exception: unknown): ApiError {
    if (exception instanceof ApiError) return exception;

    const status = getHttpStatus(exception);
    if (status === 404) return new ApiError('not_found');
    if (status === 413) return new ApiError('payload_too_large');
    if (status >= 400 && status < 500) return new ApiError('invalid_request');

    this.logger.error(exception);
    return new ApiError('internal_error');
  }
}

/** Nest throws `HttpException`, while Express middleware throws errors with a `status`. */
function getHttpStatus(exception: unknown): number {
  if (exception instanceof HttpException) return exception.getStatus();
  return exception instanceof Error && 'status' in exception ? Number(exception.status) : 500;
}
