import { z } from 'zod';

const MIN_JWT_SECRET_LENGTH = 32;

const databaseConfigSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const configSchema = databaseConfigSchema.extend({
  JWT_SECRET: z
    .string('is required')
    .min(MIN_JWT_SECRET_LENGTH, `must have at least ${MIN_JWT_SECRET_LENGTH} characters`),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  CORS_ORIGINS: z
    .string()
    .transform((origins) => origins.split(',').map((origin) => origin.trim()))
    .default([]),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  RATE_LIMIT_MULTIPLIER: z.coerce.number('must be a number').positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;
type Environment = Record<string, string | undefined>;

/** Injection token of the `Config`. */
export const CONFIG = Symbol('CONFIG');

/** A start-up failure that the operator can fix from its message, without a stack trace. */
export class StartupError extends Error {}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new StartupError(['Invalid configuration (see .env.example):', ...problems].join('\n'));
}
