import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { observeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

function emitNetworkState(state) {
  addEventListener.mock.lastCall[0](state);
}

beforeEach(() => jest.clearAllMocks());

it('turns off the reachability check, which would contact a third party', () => {
  observeConnectivity();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('configures NetInfo before subscribing, because configuring removes subscriptions', () => {
  observeConnectivity();

  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

it('counts as connected before the first network state', () => {
  expect(observeConnectivity().get()).toBe(true);
});

it.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
])('maps the network state %j to %s', (state, expectedValue) => {
  const isConnected = observeConnectivity();

  emitNetworkState(state);

  expect(isConnected.get()).toBe(expectedValue);
});

it('reads the network state again on return to the foreground', () => {
  observeConnectivity();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
