import { customRandom, urlAlphabet } from 'nanoid';

import type { Services } from '../platform/services';
import { migrateDatabase, type Database } from './database';
import type { Topic } from './topics';

const ID_LENGTH = 21;

type StoreServices = Pick<Services, 'openDatabase' | 'getTime' | 'getRandomBytes'>;

/** The local database, with transactions and change notifications. */
export class Store {
  readonly getTime: () => number;
  readonly createId: () => string;

  private readonly listeners = new Set<() => void>();
  private readonly topicVersions = new Map<Topic, number>();
  private baseVersion = 0;
  private latestVersion = 0;
  private isWriting = false;

  constructor(
    readonly database: Database,
    services: StoreServices,
  ) {
    this.getTime = () => services.getTime();
    this.createId = customRandom(urlAlphabet, ID_LENGTH, (size) => services.getRandomBytes(size));
  }

  /**
   * Runs the synchronous `mutate` in one transaction, then notifies the listeners once.
   * A nested call joins the outer transaction.
   */
  write<Result>(mutate: () => Result): Result {
    if (this.isWriting) {
      return mutate();
    }
    const result = this.runTransaction(mutate);
    this.notifyListeners();
    return result;
  }

  /** Records, inside `write`, that readers of these topics must read again. */
  markChanged(...topics: Topic[]): void {
    this.latestVersion += 1;
    for (const topic of topics) {
      this.topicVersions.set(topic, this.latestVersion);
    }
  }

  /** Makes every reader read again: after a bulk write, or because time has passed. */
  invalidateAll(): void {
    this.latestVersion += 1;
    this.baseVersion = this.latestVersion;
    this.topicVersions.clear();
    if (!this.isWriting) {
      this.notifyListeners();
    }
  }

  /** Returns a number that increases whenever the topic changes. */
  getVersion(topic: Topic): number {
    return this.topicVersions.get(topic) ?? this.baseVersion;
  }

  /** Calls `listener` after each write and invalidation. Returns the unsubscribe function. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private runTransaction<Result>(mutate: () => Result): Result {
    this.isWriting = true;
    try {
      return this.database.transaction(mutate);
    } finally {
      this.isWriting = false;
    }
  }

  private notifyListeners(): void {
    for (const listener of [...this.listeners]) {
      listener();
    }
  }
}

export async function openStore(services: StoreServices): Promise<Store> {
  const database = await services.openDatabase();
  await migrateDatabase(database);
  return new Store(database, services);
}
