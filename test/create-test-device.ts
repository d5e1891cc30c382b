import { randomBytes } from 'node:crypto';

import { createRuntime } from '../src/runtime';
import { openMemoryDatabase } from './create-test-store';
import { FakeClock } from './fakes/fake-clock';
import { FakeNotifier } from './fakes/fake-notifier';
import { FakeObservable } from './fakes/fake-observable';
import { FakeServer } from './fakes/fake-server';
import { FakeTokenStore } from './fakes/fake-token-store';

/**
 * One installation of the app: the real runtime on fake services. Nothing syncs by itself until
 * `runtime.start()` is called; use `sync()` to run a cycle.
 */
export class TestDevice {
  runtime;
  readonly services;
  readonly notifier = new FakeNotifier();
  readonly tokenStore = new FakeTokenStore();
  readonly isConnected = new FakeObservable(true);
  readonly isForeground = new FakeObservable(true);
  /** "METHOD /path" of each request that the app has sent. */
  readonly requests: string[] = [];
  readonly sockets = [];
  readonly sharedTexts: string[] = [];
  systemSettingsOpenCount = 0;
  /** Replace this to fail, delay or alter requests. `send()` passes the request to the server. */
  interceptRequest = (request: Request, send: () => Promise<Response>) => send();

  constructor(
    readonly server,
    readonly clock: FakeClock,
    database,
    serviceOverrides,
  ) {
    this.services = {
      apiUrl: server.url,
      openDatabase: async () => database,
      tokenStore: this.tokenStore,
      notifier: this.notifier,
      isConnected: this.isConnected,
      isForeground: this.isForeground,
      fetch: (request) => this.sendRequest(request),
      openSocket: (url) => this.openSocket(url),
      getTime: clock.getTime,
      getRandomBytes: randomBytes,
      shareText: async (text) => void this.sharedTexts.push(text),
      openSystemSettings: async () => void (this.systemSettingsOpenCount += 1),
      TimePicker: () => null,
      ...serviceOverrides,
    };
  }

  get store() {
    return this.runtime.store;
  }

  sync() {
    return this.runtime.sync.runCycle();
  }

  /** Replaces the runtime, keeping the database and the tokens. */
  async relaunch() {
    this.runtime?.stop();
    this.runtime = await createRuntime(this.services);
  }

  private async sendRequest(request) {
    if (!this.isConnected.get()) {
      throw new TypeError('Network request failed');
    }
    this.requests.push(`${request.method} ${new URL(request.url).pathname}`);
    return this.interceptRequest(request, () => this.server.fetch(request.clone()));
  }

  private openSocket(url) {
    this.sockets.push(this.server.openSocket(url));
    return this.sockets.at(-1);
  }
}

/** Pass another device's `server` to share it. The clock is the server's unless one is given. */
export async function createTestDevice({
  server = new FakeServer(),
  clock = server.clock ?? new FakeClock(),
  services = {},
} = {}) {
  const device = new TestDevice(server, clock, await openMemoryDatabase(), services);
  await device.relaunch();
  return device;
}

/** Returns another synced device on the account of `device`. */
export async function createSecondDevice(device) {
  const secondDevice = await createTestDevice({ server: device.server });
  secondDevice.tokenStore.tokens = device.tokenStore.tokens;
  await secondDevice.sync();
  return secondDevice;
}
