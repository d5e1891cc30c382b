import { getLists } from '../../src/db/lists';
import { MINUTE_MS } from '../../src/domain/time';
import { FAULT_KINDS } from './simulated-device';
import { pickElement } from './user-commands';

// No difference of two offsets equals a recurrence interval, so that no outcome depends on how
// long a run takes.
const CLOCK_OFFSETS_MS = [-310, -100, 0, 100].map((minutes) => minutes * MINUTE_MS);
const ACTION_FAULT_KINDS = [null, null, null, 'lostResponse'];

function pickList(device, isOwner, choice) {
  return pickElement(
    getLists(device.store).filter((list) => list.isOwner === isOwner),
    choice,
  );
}

/** Runs a server action, which waits for the current cycle, and sometimes loses its response. */
async function runAction(device, path, choice, act) {
  await device.resumeCycle();
  device.fault = { path, kind: pickElement(ACTION_FAULT_KINDS, choice >> 4) };
  const result = await act(device.runtime.sharing);
  device.fault = null;
  return result;
}

async function runCycleWithFault(device, path, kind) {
  await device.resumeCycle();
  device.fault = { path, kind };
  await device.runCycle();
  device.fault = null;
}

export const NETWORK_COMMANDS = {
  sync: (device) => device.runCycle(),
  syncWithPushFault: (device, { choice }) =>
    runCycleWithFault(device, '/sync/push', pickElement(FAULT_KINDS, choice)),
  syncWithPullFault: (device, { choice }) =>
    runCycleWithFault(device, '/sync/pull', pickElement(FAULT_KINDS, choice)),
  syncWithLatePull: (device) => runCycleWithFault(device, '/sync/pull', 'lateResponse'),
  receiveLateResponse: (device) => device.resumeCycle(),
  deliverLateRequests: (device) => device.deliverLateRequests(),
  setConnection: (device, { choice }) => device.isConnected.set(choice % 3 !== 0),
  restart: (device) => device.launch(),

  skewClock(device, { choice }) {
    device.clockOffsetMs = pickElement(CLOCK_OFFSETS_MS, choice);
  },

  async inviteOtherDevice(device, { choice, otherDevice }) {
    const list = pickList(device, true, choice);
    const invite =
      list && (await runAction(device, '/invite', 0, (sharing) => sharing.createInvite(list.id)));
    if (invite?.status === 'ok') {
      await runAction(otherDevice, '/join', choice, (sharing) => sharing.joinList(invite.code));
    }
  },

  async leaveList(device, { choice }) {
    const list = pickList(device, false, choice);
    if (list) {
      await runAction(device, '/leave', choice, (sharing) => sharing.leaveList(list.id));
    }
  },

  async removeOtherDevice(device, { choice, otherDevice }) {
    const list = pickList(device, true, choice);
    const userId = otherDevice.tokenStore.tokens?.userId;
    if (list && userId) {
      await runAction(device, '/members', choice, (sharing) =>
        sharing.removeMember(list.id, userId),
      );
    }
  },
};
