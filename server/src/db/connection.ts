import postgres, { type Options, type Sql } from 'postgres';
import { StartupError } from '../config/config.js';

const CONNECT_TIMEOUT_SECONDS = 5;

/** Opens a pool, and throws a `StartupError` if the database does not answer. */
export async function connectToDatabase(
  databaseUrl: string,
  options: Options<Record<string, postgres.PostgresType>>,
): Promise<Sql> {
  const client = postgres(databaseUrl, {
    connect_timeout: CONNECT_TIMEOUT_SECONDS,
    onnotice: () => {},
    ...options,
  });
  try {
    await client`select 1`;
    return client;
  } catch (error) {
    await client.end({ timeout: 0 });
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to the database in DATABASE_URL (${message || code}). Start PostgreSQL, or correct DATABASE_URL.`,
    );
  }
}
