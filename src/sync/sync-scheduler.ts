import type { Session } from '../api/session';
import { getSocketUrl } from '../api/socket-url';
import type { Transport } from '../api/transport';
import type { Store } from '../db/store';
import { getLastSequence, getPendingCount } from '../db/sync/outbox-queries';
import { getSyncState } from '../db/sync/sync-state';
import { isUnreachable } from '../domain/sync-error';
import type { Services } from '../platform/services';
import { RealtimeSocket } from './realtime-socket';
import type { SyncEngine } from './sync-engine';

const RETRY_DELAYS_MS = [5000, 30_000, 120_000, 600_000];
const POLL_INTERVAL_MS = 60_000;

interface SchedulerDependencies {
  services: Services;
  store: Store;
  session: Session;
  transport: Transport;
  engine: SyncEngine;
}

/** Decides when the engine runs a cycle: the triggers, the retry schedule and the socket. */
export class SyncScheduler {
  private readonly socket: RealtimeSocket;
  private unsubscribeFunctions: (() => void)[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private outboxVersion = 0;
  private lastSequence = 0;
  private wasUnreachable = false;

  constructor(private readonly dependencies: SchedulerDependencies) {
    const { services, engine } = dependencies;
    this.socket = new RealtimeSocket(services, {
      onOpen: () => void engine.retryNow(),
      onMessage: () => engine.requestCycle(),
      // The cycle renews an expired access token, or finds that the server is unreachable.
      onClose: () => engine.requestCycle(),
    });
  }

  start(): void {
    const { services, store, engine } = this.dependencies;
    this.stop();
    this.lastSequence = getLastSequence(store);
    this.unsubscribeFunctions = [
      store.subscribe(() => this.handleStoreChange()),
      engine.subscribe(() => this.handleStatusChange()),
      services.isConnected.subscribe(() => this.handleConnectivityChange()),
      services.isForeground.subscribe(() => this.handleForegroundChange()),
    ];
    this.updatePollTimer();
    this.updateSocket();
    void engine.retryNow();
  }

  stop(): void {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.unsubscribeFunctions = [];
    clearTimeout(this.retryTimer);
    clearInterval(this.pollTimer);
    this.socket.setUrl(null);
  }

  private handleStoreChange(): void {
    const { store, engine } = this.dependencies;
    if (store.getVersion('outbox') === this.outboxVersion) {
      return;
    }
    this.outboxVersion = store.getVersion('outbox');
    // The outbox also changes when a push empties it, which must not trigger another cycle.
    const sequence = getLastSequence(store);
    if (sequence > this.lastSequence) {
      this.lastSequence = sequence;
      engine.requestCycle();
    }
  }

  private handleStatusChange(): void {
    const { engine } = this.dependencies;
    const { isSyncing, lastError, failureCount } = engine.getStatus();
    clearTimeout(this.retryTimer);
    if (isSyncing) {
      return;
    }
    if (failureCount > 0) {
      const delayMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
      this.retryTimer = setTimeout(() => void engine.runCycle(), delayMs);
    }
    const hasRecovered = this.wasUnreachable && lastError === null;
    this.wasUnreachable = isUnreachable(lastError);
    if (hasRecovered) {
      // A socket that died in the outage gets no close event, and the app cannot see the pings.
      this.socket.setUrl(null);
    }
    this.updateSocket();
  }

  private handleConnectivityChange(): void {
    const { services, transport, engine } = this.dependencies;
    if (services.isConnected.get()) {
      void engine.retryNow();
    } else {
      // A request on the lost network would delay the next cycle until its timeout.
      transport.abortRequests();
    }
    this.updateSocket();
  }

  private handleForegroundChange(): void {
    const { services, store, engine } = this.dependencies;
    this.updatePollTimer();
    this.updateSocket();
    if (services.isForeground.get()) {
      store.invalidateAll();
      void engine.retryNow();
    } else if (getPendingCount(store) > 0) {
      void engine.runCycle();
    }
  }

  private updatePollTimer(): void {
    const { services, store, engine } = this.dependencies;
    clearInterval(this.pollTimer);
    if (services.isForeground.get()) {
      this.pollTimer = setInterval(() => {
        // Reactivation and relative times depend on the clock, and cause no write.
        store.invalidateAll();
        engine.requestCycle();
      }, POLL_INTERVAL_MS);
    }
  }

  private updateSocket(): void {
    const { services, store, session } = this.dependencies;
    const accessToken = session.getAccessToken();
    const shouldConnect =
      accessToken !== null &&
      services.isForeground.get() &&
      services.isConnected.get() &&
      !getSyncState(store).needsReconnect;
    this.socket.setUrl(shouldConnect ? getSocketUrl(services.apiUrl, accessToken) : null);
  }
}
