import { act, render, screen } from '@testing-library/react-native';

import { App } from '../src/app';
import { createTestDevice, type TestDevice } from './create-test-device';

/** Renders the whole app on `device`, or on a fresh install, and waits for the Lists screen. */
export async function renderApp(device?: TestDevice) {
  const renderedDevice = device ?? (await createTestDevice());
  const loadRuntime = async () => renderedDevice.runtime;
  render(<App loadRuntime={loadRuntime} />);
  await screen.findAllByText('Lists', { includeHiddenElements: true }, { timeout: 60_000 });
  await flushPromises();
  return renderedDevice;
}

/** Lets pending promises, such as a sync cycle against the server fake, settle inside `act`. */
export async function flushPromises() {
  await act(async () => {});
}
