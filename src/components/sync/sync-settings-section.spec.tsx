import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSharedList } from '../../../test/create-shared-list';
import { createTestDevice } from '../../../test/create-test-device';
import { advanceTime } from '../../../test/fake-timers';
import { createErrorResponse } from '../../../test/fakes/fake-server';
import { getTitles } from '../../../test/list-factories';
import { holdResponse, PULL } from '../../../test/network-helpers';
import { renderWithRuntime } from '../../../test/render-component';
import { deleteItemRow } from '../../db/item-rows';
import { completeItem } from '../../db/items';
import { MINUTE_MS } from '../../domain/time';
import { SyncSettingsSection } from './sync-settings-section';

async function pressSyncNow() {
  fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));
  await act(() => advanceTime(0));
}

it('keeps the time of the last sync current', async () => {
  const { owner } = await createSharedList();
  await renderWithRuntime(owner, <SyncSettingsSection />);
  expect(screen.getByText('Last sync just now')).toBeOnTheScreen();

  owner.clock.advance(5 * MINUTE_MS);
  act(() => owner.store.invalidateAll());

  expect(screen.getByText('Last sync 5 min ago')).toBeOnTheScreen();
});

it('explains a first launch without a connection', async () => {
  const device = await createTestDevice();
  device.isConnected.set(false);

  await renderWithRuntime(device, <SyncSettingsSection />);

  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
});

it('shows the pending count and the last error in plain words', async () => {
  const { owner, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
  completeItem(owner.store, itemIds[0]);
  owner.interceptRequest = async () => createErrorResponse(500, 'internal_error');
  await renderWithRuntime(owner, <SyncSettingsSection />);

  await pressSyncNow();

  expect(screen.getByText('1 change pending')).toBeOnTheScreen();
  expect(screen.getByText(/^The server has a problem/)).toBeOnTheScreen();
});

it('repairs the local rows with Sync now', async () => {
  const { owner, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
  deleteItemRow(owner.store, itemIds[0]);
  await renderWithRuntime(owner, <SyncSettingsSection />);

  await pressSyncNow();

  expect(getTitles(owner.store, listId)).toEqual(['Milk']);
});

it('shows progress until the cycle ends', async () => {
  const { owner } = await createSharedList();
  const pull = holdResponse(owner, PULL);
  await renderWithRuntime(owner, <SyncSettingsSection />);

  await pressSyncNow();
  expect(screen.getByRole('button', { name: 'Syncing…' })).toBeDisabled();
  pull.release();
  await act(() => advanceTime(0));

  expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled();
});

it('offers Reconnect while sync is paused', async () => {
  const { owner, server } = await createSharedList();
  server.revokeAllTokens();
  await owner.sync();

  await renderWithRuntime(owner, <SyncSettingsSection />);

  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});
