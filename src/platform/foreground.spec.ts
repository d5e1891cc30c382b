import { AppState } from 'react-native';

import { observeForeground } from './foreground';

function observeFromState(appState) {
  AppState.currentState = appState;
  return observeForeground();
}

function emitAppState(appState) {
  AppState.addEventListener.mock.lastCall[1](appState);
}

it('starts in the background when the system launches the app for a task', () => {
  expect(observeFromState('background').get()).toBe(false);
});

it('follows the app into the background', () => {
  const isForeground = observeFromState('active');

  emitAppState('background');

  expect(isForeground.get()).toBe(false);
});

it('stays in the foreground under a system dialog', () => {
  const isForeground = observeFromState('active');

  emitAppState('inactive');

  expect(isForeground.get()).toBe(true);
});
