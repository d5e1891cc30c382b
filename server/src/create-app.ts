import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Logger } from 'pino';
import { AppModule } from './app.module.js';
import type { Config } from './config/config.js';
import { MAX_BODY_BYTES } from './domain/limits.js';
import { ApiErrorFilter } from './http/api-error.filter.js';
import { ApiError } from './http/api-error.js';
import { disableCaching, setSecurityHeaders } from './http/security-headers.js';
import { StablePrototypeAdapter } from './http/stable-prototype-adapter.js';
import { createNestLogger, createRequestLogger } from './logging/logger.js';
import { SendOnlyWsAdapter } from './realtime/send-only-adapter.js';

// Longer than the app's pull interval and the usual 60 s idle timeout of a proxy.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SOCKET_CLOSE_TIMEOUT_MS = 2000;
const CORS_PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function createApp(config: Config, logger: Logger): Promise<NestExpressApplication> {
  // Nest would log a provider's failure with its stack. It is thrown to the caller instead.
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(config),
    new StablePrototypeAdapter(),
    {
      logger: false,
      abortOnError: false,
      bodyParser: false,
    },
  );
  app.useLogger(createNestLogger(logger));

  app.set('trust proxy', config.TRUST_PROXY);
  app.disable('etag');
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.use(createRequestLogger(logger), setSecurityHeaders, disableCaching);
  if (config.CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: config.CORS_ORIGINS,
      exposedHeaders: ['Retry-After'],
      maxAge: CORS_PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  app.useBodyParser('json', { limit: MAX_BODY_BYTES });

  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: ([issue]) =>
        new ApiError('invalid_request', {
          message: `${issue?.path?.map(String).join('.') || 'input'}: ${issue?.message}`,
        }),
    }),
  );
  app.useGlobalFilters(new ApiErrorFilter());
  app.useWebSocketAdapter(
    new SendOnlyWsAdapter(app, { gracefulShutdown: true, gracePeriod: SOCKET_CLOSE_TIMEOUT_MS }),
  );
  return app;
}
