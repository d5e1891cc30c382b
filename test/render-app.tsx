import { render, screen } from '@testing-library/react-native';

import { App } from '../src/app';
import { createTestDevice, type TestDevice } from './create-test-device';
import { flushPromises, openTab, pressButton } from './screen-actions';

/** Renders the whole app on `device`, or on a fresh install, and waits for the Lists screen. */
export async function renderApp(device?: TestDevice) {
  const renderedDevice = device ?? (await createTestDevice());
  const loadRuntime = async () => renderedDevice.runtime;
  render(<App loadRuntime={loadRuntime} />);
  await screen.findAllByText('Lists', { includeHiddenElements: true }, { timeout: 60_000 });
  await flushPromises();
  return renderedDevice;
}

/** Renders the app, opens the list and selects an entry of its menu. */
export async function openListScreen(device: TestDevice, menuEntry: string, name = 'Weekly shop') {
  await renderApp(device);
  await pressButton(new RegExp(name));
  await pressButton('List menu');
  await pressButton(menuEntry);
}

export async function openSettings(device?: TestDevice) {
  const renderedDevice = await renderApp(device);
  await openTab('Settings');
  return renderedDevice;
}
