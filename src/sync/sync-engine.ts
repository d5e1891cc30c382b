import { shallowEqual } from 'fast-equals';

import type { Session } from '../api/session';
import type { Transport } from '../api/transport';
import type { Store } from '../db/store';
import { getSyncState, updateSyncState } from '../db/sync/sync-state';
import type { SyncError } from '../domain/sync-error';
import type { Observable } from '../platform/services';
import { toSyncError } from './failures';
import { runSyncCycle } from './sync-cycle';

export interface SyncStatus {
  /** True while a cycle runs or is queued. */
  isSyncing: boolean;
  /** Null when the last cycle succeeded. */
  lastError: SyncError | null;
  /** The consecutive failed cycles since the retry schedule last restarted. */
  failureCount: number;
}

/** Each urgency includes the effects of those below it. */
const URGENCY = { unlessBackingOff: 0, now: 1, restartingSchedule: 2, snapshot: 3 };

interface QueuedCycle {
  urgency: number;
  promise: Promise<void>;
}

/** Runs one cycle inside an exclusive task. Rejects when the cycle fails. */
export type Synchronize = () => Promise<void>;

/** Runs sync cycles and server actions one at a time. It has no timers; see `SyncScheduler`. */
export class SyncEngine {
  private readonly listeners = new Set<() => void>();
  private status: SyncStatus;
  private queueTail: Promise<unknown> = Promise.resolve();
  private queuedCycle: QueuedCycle | null = null;
  private unfinishedCycleCount = 0;
  private cancellationCount = 0;

  constructor(
    private readonly store: Store,
    private readonly session: Session,
    private readonly transport: Transport,
    private readonly isConnected: Observable<boolean>,
  ) {
    this.status = { isSyncing: false, lastError: getSyncState(store).lastError, failureCount: 0 };
  }

  readonly getStatus = (): SyncStatus => this.status;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Queues a cycle, unless a failure is waiting for its retry. */
  requestCycle(): void {
    if (this.status.failureCount === 0) {
      void this.queueCycle(URGENCY.unlessBackingOff);
    }
  }

  /** Resolves when a cycle that started after this call has ended. Never rejects. */
  runCycle(): Promise<void> {
    return this.queueCycle(URGENCY.now);
  }

  /** Like `runCycle`, and restarts the retry schedule. */
  retryNow(): Promise<void> {
    return this.queueCycle(URGENCY.restartingSchedule);
  }

  /** Like `retryNow`, and pulls a snapshot. */
  syncNow(): Promise<void> {
    return this.queueCycle(URGENCY.snapshot);
  }

  /** Runs `task` between cycles. */
  runExclusive<Result>(task: (synchronize: Synchronize) => Promise<Result>): Promise<Result> {
    return this.enqueue((isCancelled) => task(() => this.executeCycle(false, isCancelled)));
  }

  clearFailure(): void {
    this.updateStatus({ lastError: null, failureCount: 0 });
  }

  /** Fails the requests of the running and the queued tasks. Later tasks run normally. */
  cancelTasks(): void {
    this.cancellationCount += 1;
    this.queuedCycle = null;
    this.transport.suspend();
  }

  private enqueue<Result>(task: (isCancelled: () => boolean) => Promise<Result>): Promise<Result> {
    const { cancellationCount } = this;
    const isCancelled = () => this.cancellationCount !== cancellationCount;
    const promise = this.queueTail.then(() => {
      if (!isCancelled()) {
        this.transport.resume();
      }
      return task(isCancelled);
    });
    this.queueTail = Promise.allSettled([promise]);
    return promise;
  }

  /** Requests that arrive before the queued cycle starts share it. */
  private queueCycle(urgency: number): Promise<void> {
    if (!this.isConnected.get()) {
      return Promise.resolve();
    }
    if (this.queuedCycle) {
      this.queuedCycle.urgency = Math.max(this.queuedCycle.urgency, urgency);
      return this.queuedCycle.promise;
    }
    const cycle: QueuedCycle = {
      urgency,
      promise: this.enqueue((isCancelled) => this.runQueuedCycle(cycle, isCancelled))
        .catch(ignoreRecordedFailure)
        .finally(() => this.countUnfinishedCycles(-1)),
    };
    this.queuedCycle = cycle;
    this.countUnfinishedCycles(1);
    return cycle.promise;
  }

  private async runQueuedCycle({ urgency }: QueuedCycle, isCancelled: () => boolean) {
    if (isCancelled()) {
      return;
    }
    this.queuedCycle = null;
    if (urgency >= URGENCY.restartingSchedule) {
      this.updateStatus({ failureCount: 0 });
    }
    if (urgency >= URGENCY.now || this.status.failureCount === 0) {
      await this.executeCycle(urgency === URGENCY.snapshot, isCancelled);
    }
  }

  private async executeCycle(isSnapshot: boolean, isCancelled: () => boolean): Promise<void> {
    try {
      await runSyncCycle(this.store, this.session, isSnapshot);
      this.clearFailure();
    } catch (error) {
      if (!isCancelled()) {
        this.recordFailure(toSyncError(error));
      }
      throw error;
    }
  }

  /** The status is updated first, because the write fails too when the storage is full. */
  private recordFailure(lastError: SyncError): void {
    this.updateStatus({ lastError, failureCount: this.status.failureCount + 1 });
    const fields = lastError === 'session' ? { lastError, needsReconnect: true } : { lastError };
    updateSyncState(this.store, fields);
  }

  private countUnfinishedCycles(difference: number): void {
    this.unfinishedCycleCount += difference;
    this.updateStatus({ isSyncing: this.unfinishedCycleCount > 0 });
  }

  private updateStatus(fields: Partial<SyncStatus>): void {
    const status = { ...this.status, ...fields };
    if (!shallowEqual(status, this.status)) {
      this.status = status;
      [...this.listeners].forEach((listener) => listener());
    }
  }
}

/** `executeCycle` has already put the failure in the status. */
function ignoreRecordedFailure(): void {}
