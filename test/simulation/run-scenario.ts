import { Model } from './model';
import { NETWORK_COMMANDS } from './network-commands';
import { ObservedServer } from './observed-server';
import { SimulatedDevice } from './simulated-device';
import { USER_COMMANDS } from './user-commands';

const COMMANDS = { ...USER_COMMANDS, ...NETWORK_COMMANDS };
const STEP_DURATION_MS = 1000;

/** Runs the steps on new accounts, then reconnects all devices and compares them with the model. */
export async function runScenario(serverUrl, { deviceCount, hasSecondPhone, steps }) {
  const model = new Model();
  const server = new ObservedServer(serverUrl, model);
  const trueClock = { time: Date.now() };
  const devices = Array.from({ length: deviceCount }, () => new SimulatedDevice(server, trueClock));

  try {
    await setUpDevices(devices, hasSecondPhone);
    for (const [index, { name, deviceIndex, otherDeviceIndex, choice }] of steps.entries()) {
      const device = devices[deviceIndex % deviceCount];
      const otherDevice = devices[otherDeviceIndex % deviceCount];
      trueClock.time += STEP_DURATION_MS;
      await COMMANDS[name](device, { choice, otherDevice, text: `Step ${index}` });
      expect(server.violations).toEqual([]);
      assertNoChangeIsLost(device, model);
      assertPendingChangesAreShown(device);
    }

    await settleDevices(devices);
    expect(server.violations).toEqual([]);
    for (const device of devices) {
      expect(device.getOutboxChangeIds()).toEqual([]);
      assertNoChangeIsLost(device, model);
      expect(device.getView()).toEqual(
        model.getView(device.tokenStore.tokens.userId, trueClock.time),
      );
    }
  } finally {
    devices.forEach((device) => device.terminate());
  }
}

/**
 * All devices but the last share a list of two items. The last has never connected, or is a
 * second phone on the first device's account.
 */
async function setUpDevices(devices, hasSecondPhone) {
  const [owner, ...members] = devices.slice(0, -1);
  await owner.launch();
  COMMANDS.createList(owner, { text: 'Weekly shop' });
  COMMANDS.addItem(owner, { choice: 0, text: 'Milk' });
  COMMANDS.addItem(owner, { choice: 16, text: 'Water plants' });
  for (const member of members) {
    await member.launch();
    await COMMANDS.inviteOtherDevice(owner, { choice: 0, otherDevice: member });
    expect(member.getView().lists).toHaveLength(1);
  }
  await devices.at(-1).launch(hasSecondPhone ? owner.tokenStore.tokens : null);
}

/** The first round empties the outboxes, and the second pulls what the later devices pushed. */
async function settleDevices(devices) {
  for (const device of devices) {
    device.clockOffsetMs = 0;
    device.isConnected.set(true);
    await device.runCycle();
  }
  for (const device of devices) {
    await device.deliverLateRequests();
  }
  for (const device of devices) {
    await device.runCycle();
  }
}

function assertNoChangeIsLost(device, model) {
  const pendingIds = device.getOutboxChangeIds();
  const lostIntents = device.intents.filter(
    (intent) => !pendingIds.includes(intent.changeId) && !model.hasReceived(intent),
  );
  expect(lostIntents).toEqual([]);
}

/** The last pending change of each record must be visible, unless the record has been removed. */
function assertPendingChangesAreShown(device) {
  const pendingIds = device.getOutboxChangeIds();
  const pendingIntents = device.intents.filter((intent) => pendingIds.includes(intent.changeId));
  const { lists, templates } = device.getView();
  const records = [...lists, ...lists.flatMap((list) => list.items), ...templates];

  for (const intent of new Map(pendingIntents.map((intent) => [intent.id, intent])).values()) {
    const record = records.find(({ id }) => id === intent.id);
    const { listId, position, ...expectedFields } = intent.fields ?? {};
    const isListRemoved = listId && !lists.some((list) => list.id === listId);
    if (intent.action === 'delete') {
      expect(record).toBeUndefined();
    } else if (intent.action === 'complete' && record?.recurrence === null) {
      expect(record.doneAt).not.toBeNull();
    } else if (record || (intent.action === 'create' && !isListRemoved)) {
      expect(record).toMatchObject(expectedFields);
    }
  }
}
