import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createDeviceWithList, linkEmail } from '../../../test/account-helpers';
import { createSharedList } from '../../../test/create-shared-list';
import { countRequests, failOnce, holdResponse } from '../../../test/network-helpers';
import { openListScreen } from '../../../test/render-app';
import {
  enterText,
  getButton,
  pressButton,
  pressButtonTwice,
  setConnected,
} from '../../../test/screen-actions';
import { getInviteCode } from '../../db/members';
import { getProfile, setDisplayName } from '../../db/profile';
import { DAY_MS } from '../../domain/time';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function createOwner() {
  const { device, listId } = await createDeviceWithList('Weekly shop');
  const getCode = () => getInviteCode(device.store, listId)?.code;
  return { device, listId, getCode, inviteRoute: `POST /lists/${listId}/invite` };
}

function expectShownCode(code) {
  expect(screen.getByLabelText(`Invite code ${[...code].join(' ')}`)).toBeOnTheScreen();
}

describe('Share', () => {
  it('creates the first code and shows it with its expiry', async () => {
    const { device, getCode } = await createOwner();

    await openListScreen(device, 'Share');

    expectShownCode(getCode());
    expect(screen.getByText(/^Expires in 7 days, on /)).toBeOnTheScreen();
  });

  it('shows progress while the code is being created', async () => {
    const { device, inviteRoute } = await createOwner();
    holdResponse(device, inviteRoute);

    await openListScreen(device, 'Share');

    expect(screen.getByText('Making a code…')).toBeOnTheScreen();
  });

  it('shows an existing code offline', async () => {
    const { device, listId } = await createOwner();
    const { code } = await device.runtime.sharing.createInvite(listId);
    device.isConnected.set(false);

    await openListScreen(device, 'Share');

    expectShownCode(code);
  });

  it('creates the code once the device is back online', async () => {
    const { device, getCode } = await createOwner();
    device.isConnected.set(false);
    await openListScreen(device, 'Share');
    expect(screen.getByText('Connect to create a code')).toBeOnTheScreen();

    await setConnected(device, true);

    expectShownCode(getCode());
  });

  it('retries on request after a failure', async () => {
    const { device, getCode, inviteRoute } = await createOwner();
    failOnce(device, inviteRoute, 500, 'internal_error');
    await openListScreen(device, 'Share');
    expect(screen.getByText('Couldn’t create a code')).toBeOnTheScreen();

    await pressButton('Try again');

    expectShownCode(getCode());
  });

  it('replaces an expired code on request', async () => {
    const { device, listId, getCode } = await createOwner();
    await device.runtime.sharing.createInvite(listId);
    await openListScreen(device, 'Share');
    device.clock.advance(7 * DAY_MS);
    act(() => device.store.invalidateAll());
    expect(screen.getByText('Your code has expired')).toBeOnTheScreen();

    await pressButton('Make a new code');

    expectShownCode(getCode());
  });

  it('copies the code', async () => {
    const { device, getCode } = await createOwner();
    await openListScreen(device, 'Share');

    await pressButton('Copy code');

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(getCode());
  });

  it('shares a message with the link', async () => {
    const { device, getCode } = await createOwner();
    await openListScreen(device, 'Share');

    await pressButton('Share invite');

    expect(device.sharedTexts).toEqual([
      expect.stringContaining(`http://api.test/invite/${getCode()}`),
    ]);
  });

  it('replaces the code once for a double tap on Revoke', async () => {
    const { device, getCode, inviteRoute } = await createOwner();
    await openListScreen(device, 'Share');
    const firstCode = getCode();
    await pressButton('Revoke and make new');

    await pressButtonTwice('Revoke');

    expect(getCode()).not.toBe(firstCode);
    expect(countRequests(device, inviteRoute)).toBe(2);
  });

  it('asks for a connection to revoke the code', async () => {
    const { device } = await createOwner();
    await openListScreen(device, 'Share');
    await setConnected(device, false);
    await pressButton('Revoke and make new');

    await pressButton('Revoke');

    expect(screen.getByText(/^Connect to create a code/)).toBeOnTheScreen();
  });

  it('offers Reconnect in place of a code while sync is paused', async () => {
    const { device } = await createOwner();
    device.server.revokeAllTokens();

    await openListScreen(device, 'Share');

    expect(getButton('Reconnect')).toBeOnTheScreen();
  });

  it('saves the optional name when the user goes back', async () => {
    const { device } = await createOwner();
    await openListScreen(device, 'Share');
    await enterText('Display name', 'Maya');

    await pressButton('Back');

    expect(getProfile(device.store).displayName).toBe('Maya');
  });

  it('has no name field for a user who has a name', async () => {
    const { device } = await createOwner();
    setDisplayName(device.store, 'Maya');

    await openListScreen(device, 'Share');

    expect(screen.queryByLabelText('Display name')).not.toBeOnTheScreen();
  });

  it('suggests linking an e-mail once the list has a second member', async () => {
    const { owner } = await createSharedList();

    await openListScreen(owner, 'Share');

    expect(getButton(/^Link e-mail/)).toBeOnTheScreen();
  });

  it('does not suggest linking while the owner is the only member', async () => {
    await openListScreen((await createOwner()).device, 'Share');

    expect(screen.queryByText('Link e-mail')).not.toBeOnTheScreen();
  });

  it('does not suggest linking to an owner who has linked', async () => {
    const { owner } = await createSharedList();
    await linkEmail(owner);

    await openListScreen(owner, 'Share');

    expect(screen.queryByText('Link e-mail')).not.toBeOnTheScreen();
  });
});
