import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';

import { ICON_FONTS } from './components/icon';
import { AppNavigator } from './navigation/app-navigator';
import type { RuntimeLoader } from './platform/runtime-loader';
import { AppProviders } from './providers/app-providers';
import { RuntimeProvider } from './providers/runtime-provider';
import { RecoveryScreen } from './screens/recovery/recovery-screen';
import { TEXT_FONTS } from './theme/typography';

const FONTS = { ...TEXT_FONTS, ...ICON_FONTS };

export function App({ loadRuntime }: { loadRuntime: RuntimeLoader }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app is still usable, in the system's font.
  if (!areFontsLoaded && fontError === null) {
    return null;
  }

  return (
    <AppProviders>
      <ErrorBoundary FallbackComponent={RecoveryScreen} onError={() => hideSplashScreen()}>
        <RuntimeProvider loadRuntime={loadRuntime}>
          <AppNavigator onReady={hideSplashScreen} />
        </RuntimeProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
