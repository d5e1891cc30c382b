import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { getList } from '../../db/lists';
import { useRuntime } from '../../providers/runtime-context';

type Navigation = NavigationContainerRef<ParamListBase>;

/** Opens the list of a tapped notification. Mount it in the navigation container, after the navigator. */
export function NotificationTapHandler() {
  const { store, services } = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (!navigation) {
      throw new Error('NotificationTapHandler was rendered outside NavigationContainer');
    }
    return services.notifier.subscribeToTaps((listId) =>
      getList(store, listId) ? openList(navigation, listId) : openLists(navigation),
    );
  }, [navigation, store, services]);

  return null;
}

/** Returns to the list if it is in the stack. Otherwise pushes it, which keeps an open form's edits. */
function openList(navigation: Navigation, listId: string): void {
  const routes = navigation.getRootState()?.routes ?? [];
  const routeIndex = routes.findIndex(
    ({ name, params }) => name === 'ListDetail' && (params as { listId: string }).listId === listId,
  );
  if (routeIndex === -1) {
    navigation.dispatch(StackActions.push('ListDetail', { listId }));
  } else if (routeIndex < routes.length - 1) {
    navigation.dispatch(StackActions.pop(routes.length - 1 - routeIndex));
  }
}

function openLists(navigation: Navigation): void {
  navigation.dispatch(CommonActions.navigate('Tabs', { screen: 'Lists' }, { pop: true }));
}
