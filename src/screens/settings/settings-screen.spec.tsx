import { screen } from '@testing-library/react-native';

import { createSharedList } from '../../../test/create-shared-list';
import { countRequests, DELETE_ACCOUNT, failOnce } from '../../../test/network-helpers';
import { openSettings } from '../../../test/render-app';
import {
  enterText,
  getButton,
  pressButton,
  pressButtonTwice,
  setConnected,
} from '../../../test/screen-actions';
import { getLists } from '../../db/lists';
import { getProfile } from '../../db/profile';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));

async function enterDisplayName(name) {
  const device = await openSettings();
  await pressButton(/^Display name/);
  await enterText('Display name', name);
  return device;
}

async function openDeleteDialog() {
  const device = await openSettings((await createSharedList()).owner);
  await pressButton('Delete my account and data');
  return device;
}

describe('Settings', () => {
  it('shows the version of the app configuration', async () => {
    await openSettings();

    expect(screen.getByText(/^Tickback 4\.5\.6 /)).toBeOnTheScreen();
  });

  it('saves the cleaned display name', async () => {
    await enterDisplayName('  Maya   Lind ');

    await pressButton('Save');

    expect(getButton('Display name, Maya Lind')).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'Enter a name'],
    ['a'.repeat(31), 'Use 30 characters or fewer'],
  ])('refuses the display name "%s"', async (name, expectedError) => {
    const { store } = await enterDisplayName(name);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getProfile(store).displayName).toBe('');
  });

  it('asks before discarding a typed name', async () => {
    await enterDisplayName('Maya');

    await pressButton('Dismiss');

    expect(screen.getByText('Discard this name?')).toBeOnTheScreen();
  });
});

describe('Account deletion', () => {
  it('states what other members will lose', async () => {
    await openDeleteDialog();

    expect(screen.getByText(/1 other person will lose “Weekly shop”/)).toBeOnTheScreen();
  });

  it('ends on an empty Lists screen, with one request for a double tap', async () => {
    const device = await openDeleteDialog();

    await pressButtonTwice('Delete everything');

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
    expect(countRequests(device, DELETE_ACCOUNT)).toBe(1);
  });

  it('keeps the data when offline', async () => {
    const device = await openDeleteDialog();
    await setConnected(device, false);

    await pressButton('Delete everything');

    expect(screen.getByText(/^Connect to delete your account/)).toBeOnTheScreen();
    expect(getLists(device.store)).toHaveLength(1);
  });

  it('keeps the data when the server fails', async () => {
    const device = await openDeleteDialog();
    failOnce(device, DELETE_ACCOUNT, 500, 'internal_error');

    await pressButton('Delete everything');

    expect(screen.getByText(/^Couldn’t delete your account/)).toBeOnTheScreen();
    expect(getLists(device.store)).toHaveLength(1);
  });
});
