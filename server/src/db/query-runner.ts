import type postgres from 'postgres';
import type { BoundQuery } from './define-query.js';

type BatchEntry = BoundQuery<unknown> | null;
type BatchResults<Entries extends BatchEntry[]> = {
  [Index in keyof Entries]: NonNullable<NonNullable<Entries[Index]>['resultType']>;
};

const BEGIN = { text: 'begin isolation level read committed', values: [] };
const COMMIT = { text: 'commit', values: [] };

export class QueryRunner<Client extends postgres.ISql> {
  constructor(protected readonly client: Client) {}

  async run<Result extends object>(query: BoundQuery<Result>): Promise<Result> {
    const [result] = await this.runBatch([query]);
    return result;
  }

  /** Runs the queries in order, in one round trip. A null entry is skipped and yields no rows. */
  async runBatch<Entries extends BatchEntry[]>(
    entries: [...Entries],
  ): Promise<BatchResults<Entries>> {
    const results = await this.send(entries.filter((entry) => entry !== null));
    return entries.map((entry) => (entry === null ? [] : results.shift())) as BatchResults<Entries>;
  }

  protected send(queries: BoundQuery<unknown>[]): Promise<unknown[]> {
    return this.client.batch(
      queries.map(({ text, values }) =>
        this.client.unsafe(text, values as postgres.ParameterOrJSON<never>[], {
          prepare: true,
          simple: false,
        }),
      ),
    );
  }
}

/**
 * A READ COMMITTED transaction: a stricter level takes its snapshot before it waits for the locks.
 * BEGIN is sent with the first batch and COMMIT can be sent with the last, which halves the round
 * trips of a push or a pull.
 */
export class Transaction extends QueryRunner<postgres.ReservedSql> {
  private isOpen = false;

  async runBatchAndCommit<Entries extends BatchEntry[]>(
    entries: [...Entries],
  ): Promise<BatchResults<Entries>> {
    const results = await this.runBatch<BatchEntry[]>([...entries, COMMIT]);
    this.isOpen = false;
    return results.slice(0, -1) as BatchResults<Entries>;
  }

  async commitIfOpen(): Promise<void> {
    if (this.isOpen) await this.runBatchAndCommit([]);
  }

  /** A failure means that the connection is gone, and its transaction with it. */
  async rollBack(): Promise<void> {
    await this.client`rollback`.catch(() => {});
  }

  protected override async send(queries: BoundQuery<unknown>[]): Promise<unknown[]> {
    if (this.isOpen) return super.send(queries);
    this.isOpen = true;
    return (await super.send([BEGIN, ...queries])).slice(1);
  }
}
