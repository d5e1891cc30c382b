import { act, fireEvent, screen } from '@testing-library/react-native';

import { durationMs } from '../src/theme/metrics';
import { createTestDevice } from './create-test-device';
import { seedList } from './list-factories';
import { renderApp } from './render-app';
import { flushPromises } from './screen-actions';

/** Opens a list on `device`, from the Lists screen. */
export async function openListDetail(device, name = 'Weekly shop') {
  await renderApp(device);
  fireEvent.press(screen.getByText(name));
  await screen.findByLabelText('Add an item');
  await flushPromises();
}

/** Opens a list with the given quick-add lines on a fresh device. */
export async function renderListDetail(lines) {
  const device = await createTestDevice();
  const list = seedList(device.store, lines);
  await openListDetail(device);
  return { device, store: device.store, ...list };
}

/** Completes or reopens an item, and waits until its row has moved. */
export async function toggleItem(title) {
  fireEvent.press(screen.getByRole('checkbox', { name: title }));
  await act(async () => jest.advanceTimersByTime(durationMs.long));
}

export function getDisplayedTitles({ checked = false } = {}) {
  return screen.queryAllByRole('checkbox', { checked }).map((row) => row.props.accessibilityLabel);
}
