import * as fc from 'fast-check';

import { startRealServer } from '../start-real-server';
import { runScenario } from './run-scenario';

const SEED = Number(process.env.SEED ?? 1);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 30);
const TIMEOUT_PER_RUN_MS = 20_000;

const COMMAND_WEIGHTS = {
  addItem: 5,
  setTitle: 12,
  setNote: 3,
  setRecurrence: 4,
  setPosition: 2,
  toggleItem: 10,
  deleteItem: 2,
  createList: 1,
  renameList: 3,
  deleteList: 1,
  createTemplate: 1,
  renameTemplate: 2,
  deleteTemplate: 1,
  sync: 14,
  syncWithPushFault: 12,
  syncWithPullFault: 3,
  syncWithLatePull: 6,
  receiveLateResponse: 8,
  deliverLateRequests: 3,
  setConnection: 3,
  restart: 3,
  skewClock: 4,
  inviteOtherDevice: 4,
  leaveList: 1,
  removeOtherDevice: 2,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  // 60 is divisible by each device count.
  deviceIndex: fc.nat(59),
  otherDeviceIndex: fc.nat(59),
  choice: fc.nat(1023),
});

const scenarioArbitrary = fc.record({
  deviceCount: fc.integer({ min: 3, max: 5 }),
  hasSecondPhone: fc.boolean(),
  steps: fc.array(stepArbitrary, { maxLength: 150, size: 'max' }),
});

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.stop());

it(
  `keeps the sync guarantees in ${RUN_COUNT} scenarios from seed ${SEED}`,
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
      runScenario(server.url, scenario),
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      includeErrorInReport: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
