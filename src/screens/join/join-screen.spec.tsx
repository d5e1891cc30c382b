import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createDeviceWithList } from '../../../test/account-helpers';
import { createTestDevice } from '../../../test/create-test-device';
import { countRequests, failOnce, holdResponse, JOIN } from '../../../test/network-helpers';
import { renderApp } from '../../../test/render-app';
import {
  enterText,
  flushPromises,
  getButton,
  openLink,
  pressButton,
  pressButtonTwice,
  setConnected,
} from '../../../test/screen-actions';
import { getLists } from '../../db/lists';
import { buildInviteMessage } from '../../domain/invite';
import { DAY_MS } from '../../domain/time';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function createInvitedDevice() {
  const { device: owner, listId, server } = await createDeviceWithList('Weekly shop');
  const { code } = await owner.runtime.sharing.createInvite(listId);
  return { owner, code, device: await createTestDevice({ server }) };
}

async function openJoin(device?, code = '') {
  await renderApp(device);
  await pressButton('Join with code');
  await enterText('Invite code', code);
}

describe('Join with code', () => {
  it('opens the joined list', async () => {
    const { device, code } = await createInvitedDevice();
    await openJoin(device, code.toLowerCase());

    await pressButton('Join');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
  });

  it('joins on Return', async () => {
    const { device, code } = await createInvitedDevice();
    await openJoin(device, code);

    fireEvent(screen.getByLabelText('Invite code'), 'submitEditing');
    await flushPromises();

    expect(getLists(device.store)).toHaveLength(1);
  });

  it('disables Join until the code is complete', async () => {
    await openJoin(undefined, 'K7MQ4');

    expect(getButton('Join')).toBeDisabled();
  });

  it('drops an ambiguous character and says why', async () => {
    await openJoin(undefined, 'k7o');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7');
    expect(screen.getByText(/never contain O, I, 0 or 1/)).toBeOnTheScreen();
  });

  it('pastes the code of an invite message', async () => {
    Clipboard.getStringAsync.mockResolvedValue(
      buildInviteMessage('MARKET', 'K7MQ4X', 'http://a.test'),
    );
    await openJoin();

    await pressButton('Paste');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ4X');
  });

  it('keeps the typed characters when the clipboard is empty', async () => {
    Clipboard.getStringAsync.mockResolvedValue('');
    await openJoin(undefined, 'K7');

    await pressButton('Paste');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7');
    expect(screen.getByText('There is no code in what you pasted.')).toBeOnTheScreen();
  });

  it('fills in the code of a link and waits for Join', async () => {
    const { device, code } = await createInvitedDevice();
    await openJoin(device, 'AB');

    await openLink(`tickback://join/${code}`);

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(code);
    expect(countRequests(device, JOIN)).toBe(0);
  });

  it('sends one request for a double tap', async () => {
    const { device, code } = await createInvitedDevice();
    await openJoin(device, code);

    await pressButtonTwice('Join');

    expect(countRequests(device, JOIN)).toBe(1);
  });

  it('shows progress while the request is running', async () => {
    const { device, code } = await createInvitedDevice();
    await openJoin(device, code);
    holdResponse(device, JOIN);

    await pressButton('Join');

    expect(getButton('Join')).toBeBusy();
  });

  it('stays on Lists when the response arrives after the screen was closed', async () => {
    const { device, code } = await createInvitedDevice();
    await openJoin(device, code);
    const response = holdResponse(device, JOIN);
    await pressButton('Join');
    await pressButton('Close');

    await act(async () => response.release());

    expect(getButton(/Weekly shop/)).toBeOnTheScreen();
  });

  it('shares the optional name with the owner', async () => {
    const { owner, device, code } = await createInvitedDevice();
    await openJoin(device, code);
    await enterText('Display name', ' Tom ');

    await pressButton('Join');

    expect(owner.server.state.users.get(device.tokenStore.tokens.userId).displayName).toBe('Tom');
  });

  it('refuses an expired code', async () => {
    const { device, code } = await createInvitedDevice();
    device.clock.advance(8 * DAY_MS);
    await openJoin(device, code);

    await pressButton('Join');

    expect(screen.getByText('Code not found or expired')).toBeOnTheScreen();
    expect(getLists(device.store)).toEqual([]);
  });

  it('clears the error when the code is edited', async () => {
    await openJoin(undefined, 'K7MQ4X');
    await pressButton('Join');

    await enterText('Invite code', 'K7MQ4');

    expect(screen.queryByText('Code not found or expired')).not.toBeOnTheScreen();
  });

  it('offers to open a list that the user is already in', async () => {
    const { owner, code } = await createInvitedDevice();
    await openJoin(owner, code);
    await pressButton('Join');
    expect(screen.getByText("You're already in this list")).toBeOnTheScreen();

    await pressButton('Open list');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    const { device, code } = await createInvitedDevice();
    await openJoin(device, code);
    await setConnected(device, false);

    await pressButton('Join');

    expect(screen.getByText('Connect to join')).toBeOnTheScreen();
  });

  it.each([
    [422, 'list_full', 'This list is full'],
    [422, 'list_limit_reached', 'You have too many lists'],
    [429, 'rate_limited', 'Too many attempts'],
    [500, 'internal_error', 'Couldn’t join'],
  ])('explains %d %s', async (status, errorCode, expectedTitle) => {
    const { device, code } = await createInvitedDevice();
    await openJoin(device, code);
    failOnce(device, JOIN, status, errorCode);

    await pressButton('Join');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
