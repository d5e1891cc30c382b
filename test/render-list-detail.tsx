import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from './create-test-device';
import { seedList } from './item-factories';
import { flushPromises, renderApp } from './render-app';

/** Opens a list on `device`, from the Lists screen. */
export async function openListDetail(device, name = 'Weekly shop') {
  await renderApp(device);
  fireEvent.press(screen.getByText(name));
  await screen.findByLabelText('Add an item');
  await flushPromises();
}

/** Opens a list with the given quick-add lines on a fresh device. Requires fake timers. */
export async function renderListDetail(lines) {
  const device = await createTestDevice();
  const list = seedList(device.store, lines);
  await openListDetail(device);
  return { device, store: device.store, ...list };
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

/** Ticks or unticks an item, and waits until its row has moved. */
export async function toggleItem(title) {
  fireEvent.press(screen.getByRole('checkbox', { name: title }));
  await advanceTimers(300);
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getDisplayedTitles({ checked = false } = {}) {
  return screen.queryAllByRole('checkbox', { checked }).map((row) => row.props.accessibilityLabel);
}
