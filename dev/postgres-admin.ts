import postgres from 'postgres';

const CONNECT_TIMEOUT_SECONDS = 10;
const UNDEFINED_DATABASE_ERROR_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:port/database.');
  }
  try {
    await runStatement(databaseUrl, (sql) => sql`select 1`);
  } catch (error) {
    if ((error as postgres.PostgresError).code !== UNDEFINED_DATABASE_ERROR_CODE) {
      throw createConnectionError(databaseUrl, error);
    }
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      (sql) => sql`create database ${sql(getDatabaseName(databaseUrl))}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    (sql) => sql`drop database if exists ${sql(getDatabaseName(databaseUrl))} with (force)`,
  );
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runStatement(
  databaseUrl: string,
  execute: (sql: postgres.Sql) => Promise<unknown>,
): Promise<void> {
  const sql = postgres(databaseUrl, { max: 1, connect_timeout: CONNECT_TIMEOUT_SECONDS });
  try {
    await execute(sql);
  } finally {
    await sql.end();
  }
}

function createConnectionError(databaseUrl: string, cause: unknown): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  // Only the host is named, because the URL holds a password.
  return new Error(
    `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
      'Start PostgreSQL, or set DATABASE_URL to the address of a running server.',
  );
}
