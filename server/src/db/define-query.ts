import {
  type Column,
  fillPlaceholders,
  getTableColumns,
  type Query,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { drizzle } from 'drizzle-orm/postgres-js';

/** Builds SQL without a connection. `Database` runs it. */
export const builder = drizzle.mock();

/** A statement with its parameter values. `resultType` exists only for the type checker. */
export interface BoundQuery<Result> {
  text: string;
  values: unknown[];
  resultType?: Result;
}

export type Placeholders<Values> = { [Name in keyof Values]: SQL<Values[Name]> };

type DrizzleQuery<Result> = PromiseLike<Result> & { toSQL(): Query };

const placeholders = new Proxy(
  {},
  { get: (_target, name: string) => sql`${sql.placeholder(name)}` },
);

/**
 * Builds a Drizzle query once, and returns a function that binds values to its placeholders.
 * Drizzle's own `prepare()` is tied to one session, so it cannot be reused across transactions.
 *
 * A result row's keys are its column names in camel case. Give `.as(key)` to each selected field
 * that is an expression or whose key differs from its column's name.
 */
export function defineQuery<Values extends object, Result>(
  buildQuery: (placeholders: Placeholders<Values>) => DrizzleQuery<Result>,
): (values: Values) => BoundQuery<Result> {
  const { sql: text, params } = buildQuery(placeholders as Placeholders<Values>).toSQL();
  return (values) => ({
    text,
    values: fillPlaceholders(params, values as Record<string, unknown>),
  });
}

/** Like `inArray`, but with one parameter, so that the statement's text does not vary. */
export function isAnyOf(column: Column, values: SQL<string[]>): SQL {
  return sql`${column} = any(${values})`;
}

/** The source of a select that reads no table. */
export const singleRow = sql`(values (1)) as single_row`;

/** An insert of any number of whole rows, which are sent as one JSON parameter. */
export function insertRows<Table extends PgTable>(
  table: Table,
  rows: SQL<Table['$inferSelect'][]>,
) {
  const columnDefinitions = Object.entries(getTableColumns<PgTable>(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return builder
    .insert(table)
    .select(
      sql`select * from json_to_recordset(${rows}) as new_rows(${sql.join(columnDefinitions, sql`, `)})`,
    );
}

/** The `set` of an upsert that takes every column outside the primary key from the new row. */
export function takeNewValues(table: PgTable): Record<string, SQL> {
  const columns: [string, PgColumn][] = Object.entries(getTableColumns(table));
  return Object.fromEntries(
    columns
      .filter(([, column]) => !column.primary)
      .map(([key, column]) => [key, getNewValue(column)]),
  );
}

/** In an upsert, the value that the conflicting insert proposed for `column`. */
export function getNewValue(column: PgColumn): SQL {
  return sql`excluded.${sql.identifier(column.name)}`;
}
