import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createSharedList } from '../../../test/create-shared-list';
import { createTestDevice } from '../../../test/create-test-device';
import { advanceTime } from '../../../test/fake-timers';
import { createErrorResponse } from '../../../test/fakes/fake-server';
import { holdResponse, PUSH } from '../../../test/network-helpers';
import { renderWithRuntime } from '../../../test/render-component';
import { REQUEST_TIMEOUT_MS } from '../../api/transport';
import { getItem } from '../../db/item-queries';
import { completeItem } from '../../db/items';
import { createList } from '../../db/lists';
import { PENDING_GRACE_PERIOD_MS } from '../../providers/use-sync-phase';
import { SyncIndicator } from './sync-indicator';

async function renderIndicator(variant = 'card') {
  const {
    owner: device,
    listId,
    itemIds,
  } = await createSharedList({ itemTitles: ['Milk', 'Tea'] });
  const onRender = jest.fn();
  await renderWithRuntime(
    device,
    <Profiler id="indicator" onRender={onRender}>
      <SyncIndicator listId={listId} variant={variant} />
    </Profiler>,
  );
  const completeItems = () => act(() => itemIds.forEach((id) => completeItem(device.store, id)));
  return { device, itemIds, completeItems, onRender };
}

it('adds the member count in the header', async () => {
  await renderIndicator('header');

  expect(screen.getByText('Synced · 2 members')).toBeOnTheScreen();
});

it('counts the pending changes while offline', async () => {
  const { device, completeItems } = await renderIndicator('header');

  act(() => device.isConnected.set(false));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  completeItems();

  expect(screen.getByText('Offline · 2 pending')).toBeOnTheScreen();
});

it('ignores the pending changes of another list', async () => {
  const { device } = await renderIndicator();

  act(() => void createList(device.store, { name: 'Plants', color: null }));
  await act(() => advanceTime(PENDING_GRACE_PERIOD_MS));

  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

it('stays Synced while an online write completes', async () => {
  const { device, completeItems } = await renderIndicator();

  completeItems();
  await act(() => advanceTime(PENDING_GRACE_PERIOD_MS - 1));
  expect(screen.getByText('Synced')).toBeOnTheScreen();
  await act(() => device.sync());
  await act(() => advanceTime(PENDING_GRACE_PERIOD_MS));

  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

it('shows Pending until a slow push is answered', async () => {
  const { device, completeItems } = await renderIndicator();
  const push = holdResponse(device, PUSH);
  completeItems();
  const cycle = device.sync();

  await act(() => advanceTime(PENDING_GRACE_PERIOD_MS));
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  await act(async () => {
    push.release();
    await cycle;
  });

  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

it('keeps the completions and shows Offline when every request times out', async () => {
  const { device, itemIds, completeItems } = await renderIndicator();
  device.interceptRequest = () => new Promise(() => {});
  completeItems();

  void device.sync();
  await act(() => advanceTime(REQUEST_TIMEOUT_MS));

  expect(screen.getByText('Offline · 2 pending')).toBeOnTheScreen();
  expect(getItem(device.store, itemIds[0]).doneAt).not.toBeNull();
});

it('is not Synced while the server fails, even without pending changes', async () => {
  const { device } = await renderIndicator();
  device.interceptRequest = async () => createErrorResponse(500, 'internal_error');

  await act(() => device.sync());

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('is not Synced before the first sync', async () => {
  const device = await createTestDevice();
  const listId = createList(device.store, { name: 'Plants', color: null });

  await renderWithRuntime(device, <SyncIndicator listId={listId} />);

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('shows Paused after a refused refresh', async () => {
  const { device } = await renderIndicator();
  device.server.revokeAllTokens();

  await act(() => device.sync());

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('does not render for a pull that changes nothing', async () => {
  const { device, onRender } = await renderIndicator();
  onRender.mockClear();
  device.clock.advance(1000);

  await act(() => device.runtime.sync.syncNow());

  expect(onRender).not.toHaveBeenCalled();
});
