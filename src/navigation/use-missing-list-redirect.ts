import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { getList } from '../db/lists';
import type { Store } from '../db/store';
import { useStore } from '../providers/runtime-context';
import { useListIds } from '../providers/use-list-ids';
import type { StackParams } from './routes';

type Navigation = NavigationContainerRef<StackParams>;

/** Returns to Lists when the list of any open screen is deleted or access to it ends. */
export function useMissingListRedirect(navigation: Navigation): void {
  const store = useStore();
  const listIds = useListIds();

  useEffect(() => {
    redirectIfListIsMissing(navigation, store);
    return navigation.addListener('state', () => redirectIfListIsMissing(navigation, store));
  }, [navigation, store, listIds]);
}

function redirectIfListIsMissing(navigation: Navigation, store: Store): void {
  const routes = navigation.isReady() ? (navigation.getRootState()?.routes ?? []) : [];
  const isListMissing = routes.some(({ params }) => {
    const listId = (params as { listId?: string } | undefined)?.listId;
    return listId !== undefined && getList(store, listId) === undefined;
  });
  if (isListMissing) {
    // A reset passes the editors' discard guards. Reusing the key keeps the tabs mounted.
    const tabsRoute = { key: routes[0]?.key, name: 'Tabs', params: { screen: 'Lists' } };
    navigation.dispatch(CommonActions.reset({ index: 0, routes: [tabsRoute] }));
  }
}
