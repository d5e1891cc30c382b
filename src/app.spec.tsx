import { act, render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Linking } from 'react-native';

import { createSharedList } from '../test/create-shared-list';
import { createTestDevice } from '../test/create-test-device';
import { renderApp } from '../test/render-app';
import { enterText, flushPromises, pressButton } from '../test/screen-actions';
import { App } from './app';
import { createList, deleteList } from './db/lists';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

afterEach(() => jest.mocked(hideSplashScreen).mockClear());

async function createDeviceWithList() {
  const device = await createTestDevice();
  createList(device.store, { name: 'Weekly shop', color: null });
  return device;
}

describe('launch', () => {
  it('keeps the splash screen while the database opens', async () => {
    render(<App loadRuntime={() => new Promise(() => {})} />);
    await flushPromises();

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  it('hides the splash screen once Lists shows', async () => {
    await renderApp();

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

describe('recovery', () => {
  let consoleError;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => consoleError.mockRestore());

  it('replaces the splash screen when the database does not open', async () => {
    render(<App loadRuntime={() => Promise.reject(new Error('unable to open database'))} />);
    await flushPromises();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('opens the database again on retry', async () => {
    const { runtime } = await createDeviceWithList();
    const loadRuntime = jest.fn().mockRejectedValueOnce(new Error('locked'));
    render(<App loadRuntime={loadRuntime.mockResolvedValue(runtime)} />);
    await flushPromises();

    await pressButton('Try again');

    expect(screen.getByText('Weekly shop')).toBeOnTheScreen();
  });

  it('shows the same lists after a render error and a retry', async () => {
    const device = await renderApp(await createDeviceWithList());
    const getVersion = jest.spyOn(device.store, 'getVersion').mockImplementation(() => {
      throw new Error('disk I/O error');
    });
    await pressButton(/Weekly shop/);
    getVersion.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /Weekly shop/ })).toBeOnTheScreen();
  });
});

describe('a list that is removed', () => {
  async function deleteOnOtherDevice({ owner, member, listId }) {
    await act(async () => {
      deleteList(owner.store, listId);
      await owner.sync();
      await member.sync();
    });
  }

  it('closes its screen together with an open sheet', async () => {
    const sharedList = await createSharedList();
    await renderApp(sharedList.member);
    await pressButton(/Weekly shop/);
    await pressButton('List menu');

    await deleteOnOtherDevice(sharedList);

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });

  it('closes an editor with unsaved edits', async () => {
    const sharedList = await createSharedList();
    await renderApp(sharedList.member);
    await pressButton(/Weekly shop/);
    await pressButton('List menu');
    await pressButton('Edit list');
    await enterText('List name', 'Big shop');

    await deleteOnOtherDevice(sharedList);

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });

  it('leaves the screen of another list open', async () => {
    const sharedList = await createSharedList();
    createList(sharedList.member.store, { name: 'Chores', color: null });
    await renderApp(sharedList.member);
    await pressButton(/Chores/);

    await deleteOnOtherDevice(sharedList);

    expect(screen.getByRole('heading', { name: 'Chores' })).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('opens Join with the code of an invite link', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('tickback://join/K7MQ4X');

    await renderApp();

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ4X');
  });

  it('has Lists under a linked screen', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('tickback://link-email/12345678');
    await renderApp();

    await pressButton(/^(Close|Back)$/);

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });

  it('opens Lists for an unknown link', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('tickback://unknown/path');

    await renderApp();

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });
});
