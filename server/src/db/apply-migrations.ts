import { drizzle } from 'drizzle-orm/postgres-js';
import { migrate } from 'drizzle-orm/postgres-js/migrator';
import { fileURLToPath } from 'node:url';
import { connectToDatabase } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await connectToDatabase(databaseUrl, { max: 1 });
  try {
    // Serializes instances that start together. The lock ends with the connection.
    await client`select pg_advisory_lock(hashtext('migrations'))`;
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
