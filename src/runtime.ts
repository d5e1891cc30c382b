import { Session } from './api/session';
import { Transport } from './api/transport';
import { openStore, type Store } from './db/store';
import { ReminderReconciler } from './notifications/reminder-reconciler';
import type { Services } from './platform/services';
import { AccountActions } from './sync/account-actions';
import { followAccountMerge } from './sync/account-binding';
import { SharingActions } from './sync/sharing-actions';
import { SyncEngine } from './sync/sync-engine';
import { SyncScheduler } from './sync/sync-scheduler';

/** The app without its user interface. */
export interface Runtime {
  services: Services;
  store: Store;
  sync: Pick<SyncEngine, 'runCycle' | 'syncNow' | 'getStatus' | 'subscribe'>;
  sharing: SharingActions;
  account: AccountActions;
  reminders: ReminderReconciler;
  /** Starts the sync triggers, the WebSocket and the reminders. It can be called again after `stop`. */
  start(): void;
  /** Clears every timer, closes the WebSocket and aborts the requests in flight. */
  stop(): void;
  /** Runs one cycle and then updates the reminders, whether or not the runtime is started. */
  runBackgroundSync(): Promise<void>;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const { isConnected } = services;
  const store = await openStore(services);
  const transport = new Transport(services);
  const session = new Session(transport, services.tokenStore, (previousUserId, userId) =>
    followAccountMerge(store, previousUserId, userId),
  );
  const engine = new SyncEngine(store, session, transport, isConnected);
  const scheduler = new SyncScheduler({ services, store, session, transport, engine });
  const reminders = new ReminderReconciler(store, services);
  const actionDependencies = { store, session, engine, isConnected };

  return {
    services,
    store,
    sync: engine,
    sharing: new SharingActions(actionDependencies),
    account: new AccountActions(actionDependencies),
    reminders,
    start() {
      scheduler.start();
      reminders.start();
    },
    stop() {
      scheduler.stop();
      engine.cancelTasks();
      reminders.stop();
    },
    async runBackgroundSync() {
      await engine.runCycle();
      await reminders.reconcile();
    },
  };
}
