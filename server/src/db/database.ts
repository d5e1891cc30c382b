import type { OnApplicationShutdown } from '@nestjs/common';
import postgres, { type Sql, type TransactionSql } from 'postgres';
import type { IsoTime } from '../domain/time.js';
import { connectToDatabase } from './connection.js';
import type { BoundQuery } from './define-query.js';

// With the cap on lists per user, this keeps the advisory locks within PostgreSQL's lock table.
const MAX_CONNECTION_COUNT = 20;
const SHUTDOWN_TIMEOUT_SECONDS = 5;
const TIMESTAMPTZ_OID = 1184;

type BatchEntry = BoundQuery<unknown> | null;
type BatchResults<Entries extends BatchEntry[]> = {
  [Index in keyof Entries]: NonNullable<NonNullable<Entries[Index]>['resultType']>;
};

export class QueryRunner<Client extends Sql | TransactionSql = Sql | TransactionSql> {
  constructor(protected readonly client: Client) {}

  async run<Result>(query: BoundQuery<Result>): Promise<Result> {
    return (await this.createStatement(query)) as Result;
  }

  /** Runs the queries in order, in one round trip. A null entry is skipped and yields no rows. */
  async runBatch<Entries extends BatchEntry[]>(
    entries: [...Entries],
  ): Promise<BatchResults<Entries>> {
    const statements = entries
      .filter((entry) => entry !== null)
      .map((query) => this.createStatement(query));
    const results: unknown[] = await this.client.batch(statements);
    return entries.map((entry) => (entry === null ? [] : results.shift())) as BatchResults<Entries>;
  }

  private createStatement({ text, values }: BoundQuery<unknown>) {
    return this.client.unsafe(text, values as postgres.ParameterOrJSON<never>[], {
      prepare: true,
      simple: false,
    });
  }
}

export type Transaction = QueryRunner;

export class Database extends QueryRunner<Sql> implements OnApplicationShutdown {
  static async connect(databaseUrl: string): Promise<Database> {
    const client = await connectToDatabase(databaseUrl, {
      max: MAX_CONNECTION_COUNT,
      transform: { column: { from: postgres.toCamel } },
      types: {
        isoTime: {
          to: TIMESTAMPTZ_OID,
          from: [TIMESTAMPTZ_OID],
          serialize: String,
          parse: parseTimestamp,
        },
      },
      connection: {
        application_name: 'tickback',
        TimeZone: 'UTC',
        DateStyle: 'ISO',
        // A stricter level takes its snapshot before it waits for the locks.
        default_transaction_isolation: 'read committed',
      },
    });
    return new Database(client);
  }

  async runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return await this.client.begin((client) => work(new QueryRunner(client)));
  }

  /** Listens on a dedicated connection. `onListen` runs at first and after every reconnection. */
  async listen(
    channel: string,
    onPayload: (payload: string) => void,
    onListen: () => void,
  ): Promise<void> {
    await this.client.listen(channel, onPayload, onListen);
  }

  async isReachable(): Promise<boolean> {
    try {
      await this.client`select 1`;
      return true;
    } catch {
      return false;
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.client.end({ timeout: SHUTDOWN_TIMEOUT_SECONDS });
  }
}

/** Converts `2026-03-10 08:00:00.25+00` to `2026-03-10T08:00:00.250Z`, dropping microseconds. */
function parseTimestamp(text: string): IsoTime {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}
