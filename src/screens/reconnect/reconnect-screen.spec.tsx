import { screen } from '@testing-library/react-native';

import {
  createDeviceWithList,
  EMAIL,
  getListNames,
  linkEmail,
} from '../../../test/account-helpers';
import { renderApp } from '../../../test/render-app';
import {
  enterText,
  getButton,
  pressButton,
  pressButtonTwice,
  setConnected,
} from '../../../test/screen-actions';

async function openReconnect({ hasEmail = false } = {}) {
  const { device, server } = await createDeviceWithList('Weekly shop');
  if (hasEmail) {
    await linkEmail(device);
  }
  server.revokeAllTokens();
  await device.sync();
  await renderApp(device);
  await pressButton('Reconnect');
  return device;
}

async function confirmMailedCode(server) {
  await pressButton('Send code');
  await enterText('Confirmation code', server.getLastConfirmationCode());
  await pressButton('Confirm');
}

function expectListsWithoutBanner() {
  expect(getButton(/Weekly shop/)).toBeOnTheScreen();
  expect(screen.queryByText('Sync is paused')).not.toBeOnTheScreen();
}

describe('Reconnect', () => {
  it('signs in with the linked address, which is filled in', async () => {
    const { server } = await openReconnect({ hasEmail: true });
    await pressButton('Sign in with e-mail');
    await confirmMailedCode(server);

    await pressButton('Done');

    expectListsWithoutBanner();
  });

  it('says that shared lists became copies when the address leads to another account', async () => {
    const { server } = await openReconnect();
    await pressButton('Sign in with e-mail');
    await enterText('E-mail', EMAIL);

    await confirmMailedCode(server);

    expect(screen.getByText(/Those you shared are private copies/)).toBeOnTheScreen();
  });

  it('copies the lists to a new account once for a double tap', async () => {
    const device = await openReconnect();
    await pressButton('Continue on a new account');

    await pressButtonTwice('Continue');

    expectListsWithoutBanner();
    expect(device.server.state.users.size).toBe(2);
  });

  it('keeps the lists when a new account is requested offline', async () => {
    const device = await openReconnect();
    await setConnected(device, false);
    await pressButton('Continue on a new account');

    await pressButton('Continue');

    expect(screen.getByText(/^Connect to make a new account/)).toBeOnTheScreen();
    expect(getListNames(device)).toEqual(['Weekly shop']);
  });
});
