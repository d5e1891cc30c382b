import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';
import { ThemeProvider } from '../theme/theme-provider';

/** The providers that need no database, so that the recovery screen has them too. */
export function AppProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* Preloading focuses a hidden input, which can flash the iOS keyboard at launch. */}
        <KeyboardProvider preload={false}>
          <ThemeProvider>
            <SystemAppearance />
            {children}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Themes the status bar, and the window background that shows during screen transitions. */
function SystemAppearance() {
  const { colors } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return <StatusBar style="auto" />;
}
