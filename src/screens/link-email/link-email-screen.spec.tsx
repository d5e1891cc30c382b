import { screen } from '@testing-library/react-native';

import { createDeviceWithList, EMAIL, linkEmail, requestCode } from '../../../test/account-helpers';
import { createTestDevice } from '../../../test/create-test-device';
import { failOnce, START_LINK } from '../../../test/network-helpers';
import { openSettings, renderApp } from '../../../test/render-app';
import {
  enterText,
  getButton,
  openLink,
  pressButton,
  pressButtonTwice,
  setConnected,
} from '../../../test/screen-actions';
import { getProfile } from '../../db/profile';
import { MINUTE_MS } from '../../domain/time';

async function enterAddress(address = EMAIL, device?) {
  const renderedDevice = await openSettings(device);
  await pressButton(/^Link e-mail/);
  await enterText('E-mail', address);
  return renderedDevice;
}

async function openCodeStep() {
  const device = await enterAddress();
  await pressButton('Send code');
  return device;
}

async function confirmCode(code) {
  await enterText('Confirmation code', code);
  await pressButton('Confirm');
}

async function signIn(device) {
  await renderApp(device);
  await pressButton('Sign in with e-mail');
  await enterText('E-mail', EMAIL);
  await pressButton('Send code');
  await confirmCode(device.server.getLastConfirmationCode());
}

describe('Link e-mail', () => {
  it('sends one mail for a double tap, and names its recipient', async () => {
    const { server } = await enterAddress(' Maya@Example.com ');

    await pressButtonTwice('Send code');

    expect(server.state.sentMails).toMatchObject([{ to: EMAIL }]);
    expect(screen.getByText(/sent to\s+maya@example\.com/)).toBeOnTheScreen();
  });

  it('refuses a malformed address without a request', async () => {
    const { server } = await enterAddress('maya@example');

    await pressButton('Send code');

    expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
    expect(server.state.sentMails).toEqual([]);
  });

  it('asks for a connection when offline', async () => {
    await setConnected(await enterAddress(), false);

    await pressButton('Send code');

    expect(screen.getByText('Connect to send a code')).toBeOnTheScreen();
  });

  it.each([
    [503, 'mail_unavailable', 'Couldn’t send the e-mail'],
    [429, 'rate_limited', 'Too many attempts'],
  ])('explains %d %s', async (status, errorCode, expectedTitle) => {
    failOnce(await enterAddress(), START_LINK, status, errorCode);

    await pressButton('Send code');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows the linked address in Settings', async () => {
    const { server } = await openCodeStep();
    await confirmCode(server.getLastConfirmationCode());

    await pressButton('Done');

    expect(getButton('Linked e-mail, maya@example.com')).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    await openCodeStep();

    await confirmCode('AAAAAAAA');

    expect(screen.getByText('That code isn’t right')).toBeOnTheScreen();
  });

  it('offers a new code in place of Confirm when the code has expired', async () => {
    const { server, clock } = await openCodeStep();
    clock.advance(15 * MINUTE_MS);

    await confirmCode(server.getLastConfirmationCode());

    expect(screen.getByText('That code has expired')).toBeOnTheScreen();
    expect(getButton('Send a new code')).toBeEnabled();
    expect(screen.queryByText('Confirm')).not.toBeOnTheScreen();
  });

  it('sends a new code and empties the field', async () => {
    const { server } = await openCodeStep();
    await confirmCode('AAAAAAAA');

    await pressButton('Send a new code');

    expect(server.state.sentMails).toHaveLength(2);
    expect(screen.getByLabelText('Confirmation code')).toHaveDisplayValue('');
  });

  it('returns to the typed address to correct it', async () => {
    await openCodeStep();

    await pressButton('Use a different address');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  it('accepts a code that was requested before the app was closed', async () => {
    const device = await createTestDevice();
    const code = await requestCode(device);
    await enterAddress('', device);
    await pressButton('I already have a code');

    await confirmCode(code);

    expect(screen.getByText('E-mail linked')).toBeOnTheScreen();
  });

  it('fills in the code of a link and waits for Confirm', async () => {
    const { server, store } = await openCodeStep();
    const code = server.getLastConfirmationCode();

    await openLink(`tickback://link-email/${code}`);

    expect(screen.getByLabelText('Confirmation code')).toHaveDisplayValue(code);
    expect(getProfile(store).email).toBeNull();
  });

  it('refuses to change to the address of another account', async () => {
    const { device: otherDevice, server } = await createDeviceWithList('Weekly shop');
    await linkEmail(otherDevice);
    const device = await createTestDevice({ server });
    await linkEmail(device, 'tom@example.com');
    await openSettings(device);
    await pressButton(/^Linked e-mail/);
    await enterText('E-mail', EMAIL);
    await pressButton('Send code');

    await confirmCode(server.getLastConfirmationCode());

    expect(screen.getByText('That address belongs to another account')).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  it('ends on the lists of the linked account', async () => {
    const { device: oldDevice, server } = await createDeviceWithList('Weekly shop');
    await linkEmail(oldDevice);
    await signIn(await createTestDevice({ server }));

    await pressButton('Done');

    expect(getButton(/Weekly shop/)).toBeOnTheScreen();
  });

  it('says when no account had the address', async () => {
    await signIn(await createTestDevice());

    expect(screen.getByText(/^No account had maya@example\.com/)).toBeOnTheScreen();
  });
});
