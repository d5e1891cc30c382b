import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Database } from '../db/database.js';
import { tryLockPurge } from '../db/queries/locks.js';
import { expiryPurges, tombstonePurges } from '../db/queries/purge.js';
import { addMilliseconds, DAY_MS, HOUR_MS, TOMBSTONE_RETENTION_MS } from '../domain/time.js';

// A pull that has just accepted a cursor at the retention limit must still find its tombstones.
const TOMBSTONE_MARGIN_MS = HOUR_MS;
// Until it is purged, an expired confirmation code is reported as expired instead of wrong.
const EXPIRED_ROW_RETENTION_MS = DAY_MS;

@Injectable()
export class PurgeService {
  constructor(private readonly database: Database) {}

  /** Every instance schedules this job. One that finds it running elsewhere skips that run. */
  @Cron(CronExpression.EVERY_HOUR)
  async purgeExpiredRows(): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      const [lock] = await transaction.run(tryLockPurge({}));
      if (!lock?.isLocked) return;

      const tombstoneCutoff = addMilliseconds(
        lock.now,
        -TOMBSTONE_RETENTION_MS - TOMBSTONE_MARGIN_MS,
      );
      const expiryCutoff = addMilliseconds(lock.now, -EXPIRED_ROW_RETENTION_MS);
      await transaction.runBatch([
        ...tombstonePurges.map((purge) => purge({ before: tombstoneCutoff })),
        ...expiryPurges.map((purge) => purge({ before: expiryCutoff })),
      ]);
    });
  }
}
