import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { getItems } from '../../src/db/item-queries';
import { getLists, getMemberCount } from '../../src/db/lists';
import { outbox } from '../../src/db/schema';
import { getTemplates } from '../../src/db/templates';
import { TestDevice } from '../create-test-device';
import { compareIds } from './model';
import type { ObservedServer } from './observed-server';

export const FAULT_KINDS = [
  'lostRequest',
  'lateRequest',
  'lostResponse',
  'truncatedResponse',
  'lateResponse',
];

/** The app's real runtime behind a network that fails on command. */
export class SimulatedDevice {
  readonly intents = [];
  clockOffsetMs = 0;
  /** Applies to the next request whose path contains `path`. */
  fault = null;
  private app: TestDevice;
  private sqlite;
  private lateRequests = [];
  private suspendedCycle = null;
  private onSuspend = () => {};

  constructor(
    private readonly server: ObservedServer,
    private readonly trueClock,
  ) {}

  get runtime() {
    return this.app.runtime;
  }

  get store() {
    return this.app.store;
  }

  get tokenStore() {
    return this.app.tokenStore;
  }

  get isConnected() {
    return this.app.isConnected;
  }

  getTime = () => this.trueClock.time + this.clockOffsetMs;

  /** Starts a new process on a copy of the storage. A response in flight is never received. */
  async launch(tokens = this.app?.tokenStore.tokens ?? null) {
    const storedBytes = this.sqlite?.export();
    this.terminate();
    this.sqlite = new (await initSqlJs()).Database(storedBytes);
    this.app = new TestDevice(this.server, { getTime: this.getTime }, drizzle(this.sqlite));
    this.app.tokenStore.tokens = tokens;
    this.app.interceptRequest = (request) => this.sendRequest(request);
    await this.app.relaunch();
  }

  terminate() {
    this.app?.runtime.stop();
    this.sqlite?.close();
    this.suspendedCycle = null;
  }

  /** Resolves when the cycle has ended, or is suspended on a late response. */
  async runCycle() {
    await this.resumeCycle();
    const suspension = new Promise((resolve) => (this.onSuspend = resolve));
    const cycle = this.runtime.sync.runCycle();
    const resume = await Promise.race([suspension, cycle.then(() => null)]);
    this.suspendedCycle = resume && { cycle, resume };
  }

  async resumeCycle() {
    const { cycle, resume } = this.suspendedCycle ?? {};
    this.suspendedCycle = null;
    resume?.();
    await cycle;
  }

  async deliverLateRequests() {
    for (const deliver of this.lateRequests.splice(0)) {
      await deliver();
    }
  }

  /** Runs a user's action, and associates its one outbox entry with the intent that it returns. */
  recordIntent(act) {
    const intent = { time: this.getTime(), ...act() };
    intent.changeId = this.getOutboxChangeIds().at(-1);
    expect(this.server.intentsByChangeId.has(intent.changeId)).toBe(false);
    this.server.intentsByChangeId.set(intent.changeId, intent);
    this.intents.push(intent);
  }

  getOutboxChangeIds() {
    const entries = this.store.database.select().from(outbox).orderBy(outbox.sequence).all();
    return entries.map((entry) => entry.change.id);
  }

  /** Returns what the screens would show, in the form of `Model.getView`. */
  getView() {
    const lists = getLists(this.store).map(({ id, name }) => ({
      id,
      name,
      memberCount: getMemberCount(this.store, id),
      items: getItems(this.store, id).map(({ listId, position, reactivateAt, ...item }) => item),
    }));
    const templates = getTemplates(this.store).map(({ id, name }) => ({ id, name }));
    return { lists: lists.sort(compareIds), templates: templates.sort(compareIds) };
  }

  private async sendRequest(request: Request) {
    const { url, method, headers } = request;
    const body = (await request.text()) || undefined;
    const userId = this.tokenStore.tokens?.userId;
    const deliver = () => this.server.deliver(userId, { url, method, headers, body });
    const faultKind = this.takeFaultKind(new URL(url).pathname);

    if (faultKind === 'lateRequest') {
      this.lateRequests.push(deliver);
    }
    if (faultKind === 'lateRequest' || faultKind === 'lostRequest') {
      throw new TypeError('Network request failed');
    }
    const { status, text } = await deliver();
    if (faultKind === 'lostResponse') {
      throw new TypeError('Network request failed');
    }
    if (faultKind === 'lateResponse') {
      await new Promise((resume) => this.onSuspend(resume));
    }
    const receivedText = faultKind === 'truncatedResponse' ? text.slice(0, text.length / 2) : text;
    return new Response(receivedText || null, {
      status,
      headers: { 'Content-Type': 'application/json' },
    });
  }

  private takeFaultKind(pathname) {
    if (!this.fault || !pathname.includes(this.fault.path)) {
      return null;
    }
    const { kind } = this.fault;
    this.fault = null;
    return kind;
  }
}
