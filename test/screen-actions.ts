import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { TestDevice } from './create-test-device';

// Each action also lets the promises that it started settle, such as a form's validation.

/** Lets pending promises, such as a sync cycle against the server fake, settle inside `act`. */
export async function flushPromises() {
  await act(async () => {});
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Returns the accessible names of the buttons whose name matches `pattern`, in screen order. */
export function getButtonNames(pattern) {
  const buttons = screen.queryAllByRole('button', { name: pattern });
  return buttons.map((button) => button.props.accessibilityLabel ?? button.props['aria-label']);
}

export async function pressControl(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Delivers both presses before the next render. */
export async function pressButtonTwice(name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function openTab(name) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function setConnected(device: TestDevice, isConnected: boolean) {
  await act(async () => device.isConnected.set(isConnected));
}

/** Delivers a deep link to the running app. */
export async function openLink(url: string) {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  await act(async () => listener({ url }));
}
