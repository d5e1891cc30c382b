import type { TestDatabase } from './test-database.js';

/** Returns every row of every table, as JSON text by table name. */
export async function dumpTables({ sql }: TestDatabase): Promise<Record<string, string>> {
  const tables = await sql`select tablename from pg_tables where schemaname = 'public'`;
  const dump: Record<string, string> = {};
  for (const { tablename } of tables) {
    const rows = await sql`select to_json(t)::text as json from ${sql(tablename)} t order by 1`;
    dump[tablename] = rows.map(({ json }) => json).join('\n');
  }
  return dump;
}

export async function findTablesContaining(
  database: TestDatabase,
  text: string,
): Promise<string[]> {
  const dump = await dumpTables(database);
  return Object.keys(dump).filter((tableName) => dump[tableName]?.includes(text));
}
