import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tickback';

/** Server settings for development and tests. None of them is fit for production. */
export const DEVELOPMENT_SETTINGS = {
  JWT_SECRET: 'development-only-secret-development-only-secret',
  MAIL_FROM: 'Tickback <no-reply@tickback.test>',
  SMTP_URL: 'smtp://127.0.0.1:2525',
};
