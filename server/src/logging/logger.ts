import type { LoggerService } from '@nestjs/common';
import type { RequestHandler } from 'express';
import { type DestinationStream, type Level, type Logger, pino } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs a request by its route pattern. Its URL, headers and body can hold tokens and codes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = Date.now();
    response.on('close', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const { statusCode, writableEnded } = response;
      logger.info(
        { method: request.method, route, statusCode, durationMs: Date.now() - startTime },
        writableEnded ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}

/** Sends the messages of Nest's `Logger` to pino. */
export function createNestLogger(logger: Logger): LoggerService {
  const createMethod =
    (level: Level) =>
    (message: unknown, ...parameters: unknown[]) => {
      const context = parameters.at(-1);
      if (message instanceof Error) logger[level]({ context, err: message }, message.name);
      else logger[level]({ context }, String(message));
    };
  return { log: createMethod('info'), warn: createMethod('warn'), error: createMethod('error') };
}

/** Omits the other properties: a PostgreSQL error's `detail` quotes the values of the row. */
function serializeError(error: NodeJS.ErrnoException) {
  return { code: error.code, stack: error.stack };
}
