import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { ObservableValue } from './observable-value';
import type { Observable } from './services';

/** Whether the phone has a network. An unknown state counts as connected; a request then decides. */
export function observeConnectivity(): Observable<boolean> {
  // NetInfo's reachability check would contact a third party.
  configure({ reachabilityShouldRun: () => false });

  const isConnected = new ObservableValue(true);
  addEventListener((state) => isConnected.set(state.isConnected !== false));
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void refreshConnectivity();
    }
  });
  return isConnected;
}

/** Reads the network state again, because a suspended app receives no network events. */
export async function refreshConnectivity(): Promise<void> {
  await refresh();
}
