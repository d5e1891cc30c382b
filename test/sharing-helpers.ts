import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { TestDevice } from './create-test-device';
import { createErrorResponse } from './fakes/fake-server';
import { renderApp } from './render-app';
import { openTab, pressButton } from './screen-actions';
import { interceptOnce } from './sync-helpers';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Delivers both presses before the next render. */
export async function pressButtonTwice(name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function setConnected(device: TestDevice, isConnected: boolean) {
  await act(async () => device.isConnected.set(isConnected));
}

/** Delivers a deep link to the running app. */
export async function openLink(url: string) {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  await act(async () => listener({ url }));
}

/** Renders the app, opens "Weekly shop" and selects an entry of its menu. */
export async function openListScreen(device: TestDevice, menuEntry: string) {
  await renderApp(device);
  await pressButton(/Weekly shop/);
  await pressButton('List menu');
  await pressButton(menuEntry);
}

export async function openSettings(device?: TestDevice) {
  const renderedDevice = await renderApp(device);
  await openTab('Settings');
  return renderedDevice;
}

/** Answers the device's next request for `route` ("METHOD /path") with an API error. */
export function failOnce(device: TestDevice, route: string, status: number, errorCode: string) {
  interceptOnce(device, route, async () => createErrorResponse(status, errorCode));
}

export function countRequests(device: TestDevice, route: string) {
  return device.requests.filter((request) => request === route).length;
}
