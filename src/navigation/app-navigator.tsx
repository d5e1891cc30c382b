import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { FLOATING_BUTTON_INSET } from '../components/floating-button';
import { OverlayHost } from '../components/overlay-host';
import { NotificationTapHandler } from '../components/reminders/notification-tap-handler';
import { SyncNotices } from '../components/sync/sync-notices';
import { ToastHost } from '../components/toast-host';
import { useListIds } from '../providers/use-list-ids';
import { size } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { LINKING } from './linking';
import type { StackParams } from './routes';
import { StackNavigator } from './stack-navigator';
import { useMissingListRedirect } from './use-missing-list-redirect';

export function AppNavigator({ onReady }: { onReady(): void }) {
  const navigation = useNavigationContainerRef<StackParams>();
  const navigationTheme = useNavigationTheme();
  useMissingListRedirect(navigation);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      linking={LINKING}
      onReady={onReady}
    >
      <OverlayHost>
        <StackNavigator />
        <SyncNotices />
      </OverlayHost>
      <RouteToastHost navigation={navigation} />
      <NotificationTapHandler />
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { colors, dark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, dark],
  );
}

/** Keeps toasts above the tab bar and the floating button, on the screens that have them. */
function RouteToastHost({ navigation }: { navigation: NavigationContainerRef<StackParams> }) {
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  const routeName = useSyncExternalStore<string | undefined>(subscribe, () =>
    navigation.isReady() ? navigation.getCurrentRoute()?.name : undefined,
  );
  const hasLists = useListIds().length > 0;

  const bottomInsets: Record<string, number> = {
    Lists: size.tabBar + (hasLists ? FLOATING_BUTTON_INSET : 0),
    Templates: size.tabBar,
    Settings: size.tabBar,
  };
  return <ToastHost bottomInset={bottomInsets[routeName ?? 'Lists'] ?? 0} />;
}
