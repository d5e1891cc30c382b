import { AppState } from 'react-native';

import { ObservableValue } from './observable-value';
import type { Observable } from './services';

/** iOS reports `inactive` under a system dialog or the app switcher, while the app is visible. */
export function observeForeground(): Observable<boolean> {
  const isForeground = new ObservableValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', (appState) => isForeground.set(appState !== 'background'));
  return isForeground;
}
